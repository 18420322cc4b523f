import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { Account } from './accounts';
import { consoleUrl } from './environment';

const OPERATOR_TOKEN_KEY = 'ruri.operatorToken';

/** Opens `path` of the console in a desktop-sized context of its own, signed in as `operator`. */
export async function openConsolePage(
  browser: Browser,
  operator: Account,
  path: string,
  contextOptions: BrowserContextOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 1440, height: 900 },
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
