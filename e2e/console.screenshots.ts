import type { Page } from '@playwright/test';

import { signInAccount } from './support/accounts';
import { captureConsolePage } from './support/console';
import { consoleUrl } from './support/environment';
import { test } from './support/fixtures';
import { createOrder, setUpDelivery, startTransfer } from './support/purchase';
import { chooseStatement, createStatementRow } from './support/statements';

const LIST_PATHS = {
  'work-queue': '/',
  orders: '/orders',
  transfers: '/transfers',
  refunds: '/refunds',
  rewards: '/rewards',
  seller: '/settings',
  'bank-account': '/settings?section=bankAccount',
  terms: '/settings?section=terms',
  'closed-days': '/settings?section=closedDays',
  operators: '/operators',
  'audit-log': '/audit-log',
};

function clickButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

for (const [language, locale] of Object.entries({ ja: 'ja-JP', en: 'en-US' })) {
  const capture = (page: Page, name: string): Promise<void> =>
    captureConsolePage(page, `${name}-${language}`, {
      fullPage: name === 'order',
    });

  test.describe(() => {
    test.use({ locale, viewport: { width: 1440, height: 900 } });

    test(`console sign-in (${language})`, async ({ page }) => {
      await page.goto(`${consoleUrl}/`);
      await capture(page, 'sign-in');
    });

    test(`console order (${language})`, async ({
      customer,
      operator,
      openConsole,
    }) => {
      const order = await createOrder(customer, operator, 'balance_due');
      await setUpDelivery(customer, order);
      await startTransfer(customer, order.id, 'balance');
      const page = await openConsole(`/orders/${order.id}`);
      await capture(page, 'order');
      await clickButton(page, /Record transfer|入金を記録/);
      await capture(page, 'record-transfer');

      await customer.api.post(`/orders/${order.id}/cancel`, { data: {} });
      await page.reload();
      await capture(page, 'order-cancelled');
      await clickButton(page, /Decide|判断する/);
      await page.getByRole('radio').nth(1).check();
      await capture(page, 'decide-refund');
    });

    test(`console reconciliation (${language})`, async ({
      customer,
      operator,
      openConsole,
    }) => {
      const payments = [];
      for (const payer of [customer, await signInAccount('customer')]) {
        const { id } = await createOrder(payer, operator, 'awaiting_deposit');
        payments.push(await startTransfer(payer, id, 'deposit'));
      }
      const page = await openConsole('/reconciliation');
      await chooseStatement(page, [createStatementRow('ﾐﾎﾝ', '5万')]);
      await capture(page, 'statement-refused');
      await clickButton(page, /Choose another|別のファイル/);
      await chooseStatement(page, [
        createStatementRow(`${payments[0]?.referenceNumber} ﾐﾎﾝ ﾀﾛｳ`, 49_560),
        createStatementRow('ﾐﾎﾝ ﾀﾛｳ', 50_000),
        createStatementRow('利息', 12),
      ]);
      await capture(page, 'statement-preview');
      await clickButton(page, /^Import|件を取り込む/);
      await capture(page, 'reconciliation');
      await clickButton(page, /Assign|割り当てる/);
      await capture(page, 'assign-transfer');
    });

    test(`console lists (${language})`, async ({ openConsole }) => {
      const page = await openConsole();
      for (const [name, path] of Object.entries(LIST_PATHS)) {
        await page.goto(consoleUrl + path);
        await capture(page, name);
      }
    });
  });
}
