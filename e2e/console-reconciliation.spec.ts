import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getRow, selectFilterTab, submitDialog } from './support/console';
import { expect, test } from './support/fixtures';
import { createOrder, getOrder, startTransfer } from './support/purchase';
import { chooseStatement, createStatementRow } from './support/statements';

// One test changes the statement format, which the others read.
test.describe.configure({ mode: 'default' });

function createPayerName() {
  return `PAYER ${randomUUID().replace(/[\d-]/g, '')}`;
}

async function importStatement(page: Page, row: string) {
  await chooseStatement(page, [row]);
  await page.getByRole('button', { name: 'Import 1 transfer' }).click();
  await expect(page.getByText('Imported 1 transfer')).toBeVisible();
}

test('a transfer with a reference number is credited once', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'awaiting_deposit');
  const { referenceNumber } = await startTransfer(
    customer,
    order.id,
    'deposit',
  );
  const row = createStatementRow(`${referenceNumber}ﾐﾎﾝ ﾀﾛｳ`, 50_000);
  const page = await openConsole('/reconciliation');
  await importStatement(page, row);
  expect((await getOrder(customer, order.id)).status).toBe('confirmed');

  await chooseStatement(page, [row]);
  await expect(getRow(page, referenceNumber!)).toContainText(
    'Already imported',
  );
  await expect(
    page.getByRole('button', { name: 'Import 0 transfers' }),
  ).toBeDisabled();
});

test('a transfer is assigned by hand and then reversed', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'awaiting_deposit');
  await startTransfer(customer, order.id, 'deposit');
  const payerName = createPayerName();
  const page = await openConsole('/reconciliation');
  await importStatement(page, createStatementRow(payerName, 50_001));

  await getRow(page, payerName).getByRole('button', { name: 'Assign' }).click();
  await page.getByRole('searchbox').fill(order.orderNumber);
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await getRow(page, order.orderNumber).getByRole('radio').check();
  await submitDialog(page);
  expect((await getOrder(customer, order.id)).status).toBe('confirmed');

  await selectFilterTab(page, 'Matched');
  await getRow(page, payerName)
    .getByRole('button', { name: 'Reverse' })
    .click();
  await page.getByLabel('Reason').fill('Wrong order');
  await submitDialog(page);
  expect((await getOrder(customer, order.id)).status).toBe('awaiting_deposit');
});

test('an ignored transfer shows its reason', async ({ openConsole }) => {
  const payerName = createPayerName();
  const page = await openConsole('/reconciliation');
  await importStatement(page, createStatementRow(payerName, 12));
  await getRow(page, payerName).getByRole('button', { name: 'Ignore' }).click();
  await page.getByLabel('Reason').fill('Interest');
  await submitDialog(page);
  await selectFilterTab(page, 'Ignored');
  await expect(getRow(page, payerName)).toContainText('Interest');
});

test('an unreadable file names the row and the cause', async ({
  openConsole,
}) => {
  const page = await openConsole('/reconciliation');
  await chooseStatement(page, [createStatementRow('ﾐﾎﾝ', '5万')]);
  await expect(page.getByRole('alert')).toContainText(
    'Row 2: “5万” is not an amount in whole yen.',
  );
});

test('mapping a column makes another bank’s file readable', async ({
  operator,
  openConsole,
}) => {
  const path = '/operator/statement-format';
  const format = await (await operator.api.get(path)).json();
  const page = await openConsole('/reconciliation');
  await chooseStatement(
    page,
    [createStatementRow('ﾐﾎﾝ', 1)],
    '日付,摘要,お預入れ,お引出し,残高,メモ',
  );
  await expect(page.getByRole('alert')).toContainText(
    'No header row has these columns: 入金金額',
  );

  await page.getByRole('button', { name: 'Statement format' }).click();
  await page.getByLabel('UTF-8').check();
  await page.getByLabel('Incoming amount column').click();
  await page.getByTitle('お預入れ').click();
  await submitDialog(page);
  await operator.api.put(path, {
    data: { ...format, version: format.version + 1 },
  });
  await expect(getRow(page, 'ミホン')).toContainText('Unmatched');
});
