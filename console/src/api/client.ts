import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import type { components, paths } from '../../../src/services/generated/api';
import { getAuthorizationHeaders, markTokenExpired } from '../session/token';
import { createApiError, NetworkError } from './errors';

export type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 30 * 60_000;

/** Rejects with `ApiError` or `NetworkError`, so a resolved call has succeeded. */
export const client = createFetchClient<paths>();

client.use({
  onRequest({ request, options }) {
    Object.entries(getAuthorizationHeaders()).forEach(([name, value]) =>
      request.headers.set(name, value),
    );
    // The signal also aborts the response body, which takes minutes for a large export.
    const timeout = AbortSignal.timeout(
      options.parseAs === 'blob' ? DOWNLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    return new Request(request, {
      signal: AbortSignal.any([request.signal, timeout]),
    });
  },
  async onResponse({ response }) {
    if (!response.ok) {
      throw handleErrorResponse(response.status, await response.text());
    }
  },
  onError: ({ error }) => new NetworkError(error),
});

/** TanStack Query hooks: `api.useQuery('get', '/operator/orders/{id}', {params})`. */
export const api = createQueryHooks(client);

/** Options of `api.useInfiniteQuery` for a route that returns `{items, nextCursor}`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null =>
    page.nextCursor,
};

export function handleErrorResponse(status: number, body: string): Error {
  if (status === 401) {
    markTokenExpired();
  }
  return createApiError(status, body);
}

/** Narrows a resolved call of `client`, whose type also allows an error. */
export async function getData<Data>(
  call: Promise<{ data?: Data }>,
): Promise<Data> {
  return (await call).data as Data;
}
