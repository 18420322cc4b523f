import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import { previewUrl } from './environment';

export interface OpenAppOptions {
  /** A deep-link path. Defaults to the Showroom. */
  path?: string;
  /** Defaults to signed out. */
  account?: Account;
}

export async function openApp(
  page: Page,
  { path = '/', account }: OpenAppOptions = {},
): Promise<void> {
  const url = new URL(path, previewUrl);
  if (account) {
    url.searchParams.set('session', account.token);
  }
  await page.goto(url.href);
  await page.locator('#root > *').first().waitFor();
}

/** Chromium's offline emulation omits the connection event that NetInfo listens to. */
export async function setOffline(
  page: Page,
  isOffline: boolean,
): Promise<void> {
  // A font that is still downloading would never arrive.
  await page.evaluate('document.fonts.ready.then(() => {})');
  await page.context().setOffline(isOffline);
  await page.waitForFunction(
    expected => navigator.onLine !== expected,
    isOffline,
  );
  await page.evaluate(
    "navigator.connection.dispatchEvent(new Event('change'))",
  );
}
