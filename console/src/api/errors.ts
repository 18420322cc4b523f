import type { components } from '../../../src/services/generated/api';

type Problem = components['schemas']['Problem'];

export class ApiError extends Error {
  readonly status: number;
  readonly code: Problem['code'];
  readonly field: Problem['field'];
  readonly parameters: Problem['parameters'];

  constructor(problem: Problem) {
    super(problem.detail);
    this.status = problem.status;
    this.code = problem.code;
    this.field = problem.field;
    this.parameters = problem.parameters;
  }
}

/** The request did not reach the API, or its response did not arrive in time. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super('the API did not respond', { cause });
  }
}

export function createApiError(status: number, body: string): Error {
  try {
    return new ApiError(JSON.parse(body) as Problem);
  } catch {
    // A body that is not JSON comes from a proxy in front of the API.
    return new NetworkError(`HTTP status ${status}`);
  }
}

/** Whether the API rejected the request itself, so that a retry would fail too. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}

export function hasErrorCode(error: unknown, code: Problem['code']): boolean {
  return error instanceof ApiError && error.code === code;
}
