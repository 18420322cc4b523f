import type { Page, Route } from '@playwright/test';

import { apiBaseUrl } from './environment';

/** An API path, optionally after a method: `/catalogue` or `POST /orders/*`. `*` matches one segment; the query is ignored. */
type RequestPattern = string;

/** Ends the interception. Held and later requests then reach the server. */
type RestoreRequests = () => Promise<void>;

interface Problem {
  status: number;
  code: string;
  field?: string;
  parameters?: Record<string, unknown>;
}

async function interceptRequests(
  page: Page,
  pattern: RequestPattern,
  handleRoute: (route: Route) => Promise<void>,
): Promise<RestoreRequests> {
  const [path = '', method] = pattern.split(' ').reverse();
  const pathPattern = new RegExp(`^${path.replaceAll('*', '[^/]+')}$`);
  let isActive = true;
  await page.route(
    url => url.origin === apiBaseUrl && pathPattern.test(url.pathname),
    route =>
      isActive && (!method || route.request().method() === method)
        ? handleRoute(route)
        : route.fallback(),
  );
  return async () => {
    isActive = false;
  };
}

/** Leaves matching requests unanswered, for a loading or busy state. */
export async function holdRequests(
  page: Page,
  pattern: RequestPattern,
): Promise<RestoreRequests> {
  const heldRoutes: Route[] = [];
  const restore = await interceptRequests(page, pattern, async route => {
    heldRoutes.push(route);
  });
  return async () => {
    await restore();
    await Promise.all(heldRoutes.splice(0).map(route => route.fallback()));
  };
}

/** Answers matching requests with `problem`, or drops the connection without one. */
export function failRequests(
  page: Page,
  pattern: RequestPattern,
  problem?: Problem,
): Promise<RestoreRequests> {
  return interceptRequests(page, pattern, route =>
    problem
      ? route.fulfill({ status: problem.status, json: problem })
      : route.abort(),
  );
}

/** Replaces the server's JSON body, for a state that would disturb other tests' data. */
export function rewriteResponses<Body>(
  page: Page,
  pattern: RequestPattern,
  rewriteBody: (body: Body) => Body,
): Promise<RestoreRequests> {
  return interceptRequests(page, pattern, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: rewriteBody(await response.json()) });
  });
}

/** Like `rewriteResponses`, for the `items` of a list. */
export function rewriteItems<Item>(
  page: Page,
  pattern: RequestPattern,
  rewriteList: (items: Item[]) => Item[],
): Promise<RestoreRequests> {
  return rewriteResponses<{ items: Item[] }>(page, pattern, body => ({
    ...body,
    items: rewriteList(body.items),
  }));
}
