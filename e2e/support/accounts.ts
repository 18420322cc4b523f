import { randomUUID } from 'node:crypto';

import { request, type APIRequestContext } from '@playwright/test';

import { createDevSession, type TestLogin } from '../../dev/devApi';
import { apiBaseUrl } from './environment';

export interface Account {
  email: string;
  token: string;
  /** Calls the API with this account's session, for a test's setup. */
  api: APIRequestContext;
}

export function createUniqueEmail(): string {
  return `e2e-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in as `email`, which defaults to a new account with a complete profile. */
export async function signInAccount(
  role: TestLogin['role'],
  email = createUniqueEmail(),
): Promise<Account> {
  const token = await createDevSession(apiBaseUrl, email, role);
  const api = await request.newContext({
    baseURL: apiBaseUrl,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
  return { email, token, api };
}
