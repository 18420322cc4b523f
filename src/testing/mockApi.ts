import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '../services/httpClient';

/** Answers the app's requests. A route without a handler answers 404. Reset after each test. */
export const mockApi = new MockAdapter(httpClient);

afterEach(() => mockApi.reset());

interface ProblemOptions {
  field?: string;
  parameters?: Record<string, unknown>;
}

/** @example mockApi.onPost('/quotes').reply(...createProblem(422, 'postcode_not_found')) */
export function createProblem(
  status: number,
  code: string,
  { field, parameters = {} }: ProblemOptions = {},
): [status: number, body: object] {
  return [
    status,
    {
      status,
      title: code,
      code,
      detail: code,
      field: field ?? null,
      parameters,
    },
  ];
}

/** The JSON bodies sent so far to `url`, oldest first. */
export function getRequestBodies(
  method: 'post' | 'put',
  url: string,
): unknown[] {
  return mockApi.history[method]
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data ?? 'null'));
}

type MockResponse = [status: number, body?: unknown];

interface DeferredResponse {
  /** The handler to pass to `reply`. */
  reply: () => Promise<MockResponse>;
  resolve: (response: MockResponse) => void;
}

/** A response that stays pending until the test resolves it. */
export function createDeferredResponse(): DeferredResponse {
  let resolve!: DeferredResponse['resolve'];
  const promise = new Promise<MockResponse>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { reply: () => promise, resolve };
}
