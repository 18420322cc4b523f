import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import { openApp, setOffline } from './app';
import type { ScreenshotContext } from './screenshots';

/** Matches a part of the name, because a row's name includes its value. */
export function pressRow(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export async function openMyPage(page: Page, account?: Account): Promise<void> {
  await openApp(page, { path: '/my-page', account });
  await page.getByRole('tablist').waitFor();
}

/** Opens a row of My Page for the first time while offline, so that nothing is cached. */
export async function captureOfflineRow(
  { page, capture }: ScreenshotContext,
  name: string,
  rowName: string,
): Promise<void> {
  await setOffline(page, true);
  await pressRow(page, rowName);
  await capture(`${name}-offline`);
  await setOffline(page, false);
}
