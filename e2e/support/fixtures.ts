import {
  test as base,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { signInAccount, type Account } from './accounts';
import { openConsolePage } from './console';

interface Fixtures {
  /** A new customer with a complete profile and no other data. */
  customer: Account;
  operator: Account;
  openConsole(path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  customer: async ({}, provide) => {
    const account = await signInAccount('customer');
    await provide(account);
    await account.api.dispose();
  },
  operator: async ({}, provide) => {
    const account = await signInAccount('operator');
    await provide(account);
    await account.api.dispose();
  },
  openConsole: async ({ browser, operator }, provide) => {
    const pages: Page[] = [];
    await provide(async (path = '/', options) => {
      const page = await openConsolePage(browser, operator, path, options);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

export { expect } from '@playwright/test';
