import type { AxiosError } from 'axios';

interface ApiErrorDetails {
  status: number | null;
  code: string;
  detail?: string;
  field?: string | null;
  parameters?: Record<string, unknown> | null;
}

/** A failed request: the server's problem response, or a `timeout` or `network_error`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** `null` when no response arrived, in which case the request may still have taken effect. */
  readonly status: number | null;
  readonly code: string;
  readonly field: string | null;
  readonly parameters: Record<string, unknown>;

  constructor({ status, code, detail, field, parameters }: ApiErrorDetails) {
    super(detail ?? code);
    this.status = status;
    this.code = code;
    this.field = field ?? null;
    this.parameters = parameters ?? {};
  }
}

export function toApiError({
  code,
  message,
  response,
}: AxiosError<Partial<ApiErrorDetails> | undefined>): ApiError {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError({
      status: null,
      code: isTimeout ? 'timeout' : 'network_error',
      detail: message,
    });
  }
  // A proxy's error page is not a problem document.
  const problem = response.data?.code ? response.data : { detail: message };
  return new ApiError({
    code: 'unexpected_response',
    ...problem,
    status: response.status,
  });
}

export function hasErrorCode(
  error: unknown,
  ...codes: string[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
