import { readFile } from 'node:fs/promises';

import {
  expect,
  type Browser,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';

import type { Account } from './accounts';
import { consoleUrl } from './environment';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
export const OPERATOR_TOKEN_KEY = 'ruri.operatorToken';

/** Opens `path` of the console in a desktop-sized context of its own, signed in as `operator`. */
export async function openConsolePage(
  browser: Browser,
  operator: Account,
  path: string,
  contextOptions: BrowserContextOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: DESKTOP_VIEWPORT,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: new URL(consoleUrl).origin,
          localStorage: [{ name: OPERATOR_TOKEN_KEY, value: operator.token }],
        },
      ],
    },
    ...contextOptions,
  });
  await page.goto(consoleUrl + path);
  return page;
}

export async function clickDialogSubmit(page: Page): Promise<void> {
  const dialog = page.getByRole('dialog');
  // The opening animation can start between the press and the release, which loses the click.
  await expect(dialog).not.toHaveClass(/ant-zoom/);
  await dialog.locator('button[type=submit]').click();
}

/** Submits the open form, and waits until it has succeeded. */
export async function submitDialog(page: Page): Promise<void> {
  await clickDialogSubmit(page);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function getRow(page: Page, text: string): Locator {
  return page.getByRole('row').filter({ hasText: text });
}

/** Selects an option of a segmented control, whose radio inputs are invisible. */
export async function selectFilterTab(page: Page, name: string): Promise<void> {
  await page.getByRole('radiogroup').getByText(name, { exact: true }).click();
}

export async function readDownload(
  page: Page,
  button: Locator,
): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button.click(),
  ]);
  return readFile(await download.path(), 'utf8');
}
