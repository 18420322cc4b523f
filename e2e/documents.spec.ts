import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import {
  createShippedShopOrder,
  getDocumentHtml,
  listDocuments,
  openDocument,
  printToPdf,
  RARE_KANJI_NAME,
  postTransferReceipt,
  saveName,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { createOrder, signContract, startTransfer } from './support/purchase';
import { saveDemoQuote } from './support/quotes';

/** Resolves to the title of the first frame that is printed. */
async function waitForPrint(page: Page): Promise<string> {
  const message = await page.waitForEvent('console', event =>
    event.text().startsWith('print '),
  );
  return message.text().replace('print ', '');
}

test('a customer reads the signed contract with its signature', async ({
  page,
  customer,
  operator,
}) => {
  await saveName(customer, RARE_KANJI_NAME);
  const order = await createOrder(customer, operator, 'confirmed');
  await openApp(page, { path: `/orders/${order.id}`, account: customer });

  const contract = await openDocument(page, /Signed contract/);

  await expect(
    contract.getByRole('row', { name: '署名者 𠮷田 髙志' }),
  ).toBeVisible();
  await expect(contract.getByRole('img')).toHaveJSProperty('naturalWidth', 600);
});

test('a customer shares the invoice in Japanese', async ({
  page,
  customer,
  operator,
}) => {
  const order = await createOrder(customer, operator, 'delivered');
  await page.addInitScript(() =>
    addEventListener('beforeprint', () =>
      console.info('print', document.title),
    ),
  );
  await openApp(page, { path: `/orders/${order.id}`, account: customer });
  const invoice = await openDocument(page, /Qualified invoice/);
  await page.getByRole('radio', { name: '日本語' }).click();
  await invoice.getByText('登録番号 T1234567890123').waitFor();

  const printedTitle = waitForPrint(page);
  await page.getByRole('button', { name: 'Share PDF' }).click();

  expect(await printedTitle).toBe(`適格請求書_${order.orderNumber}-5`);
});

test('a receipt appears when the operator records a transfer', async ({
  page,
  customer,
  operator,
}) => {
  const order = await createOrder(customer, operator, 'awaiting_signature');
  await signContract(customer, order);
  const payment = await startTransfer(customer, order.id, 'deposit');
  await openApp(page, { path: `/orders/${order.id}`, account: customer });
  await page.getByRole('button', { name: /Signed contract/ }).waitFor();

  await postTransferReceipt(operator, payment.id, 20_000);

  const receipt = await openDocument(page, /Deposit receipt/);
  await expect(receipt.getByText('¥20,000')).toBeVisible();
});

test('a saved quote shows markup in a name as text', async ({
  page,
  customer,
}) => {
  await saveName(customer, '<b>Smith</b> & Co');
  const quote = await saveDemoQuote(customer);
  await openApp(page, { path: `/quotes/${quote.id}`, account: customer });

  const quoteDocument = await openDocument(page, /Quote document/);

  await expect(quoteDocument.getByText('<b>Smith</b> & Co')).toBeVisible();
});

test('a shipped shop order has an invoice with its tax', async ({
  page,
  customer,
  operator,
}) => {
  const order = await createShippedShopOrder(customer, operator);
  await openApp(page, { path: `/shop-orders/${order.id}`, account: customer });

  const invoice = await openDocument(page, /Qualified invoice/);

  await expect(
    invoice.getByText('Consumption tax included (10%)'),
  ).toBeVisible();
});

test('the invoice prints on one A4 page', async ({
  page,
  customer,
  operator,
}) => {
  const order = await createOrder(customer, operator, 'delivered');
  const invoice = (await listDocuments(customer, order.id)).at(-1)!;

  const pdf = await printToPdf(
    page,
    await getDocumentHtml(customer, `/documents/${invoice.id}`),
  );

  expect(
    pdf.toString('latin1').match(/MediaBox \[0 0 59[45][\d.]* 84[12]/g),
  ).toHaveLength(1);
});

test('an operator prints a receipt from the order page', async ({
  customer,
  operator,
  openConsole,
}) => {
  const { id, orderNumber } = await createOrder(
    customer,
    operator,
    'confirmed',
  );
  const page = await openConsole(`/orders/${id}`);
  const receipt = await openDocument(page, `Open ${orderNumber}-3`);
  // The frame runs no script of its own, so the listener is added from the console's page.
  await receipt
    .owner()
    .evaluate((frame: HTMLIFrameElement) =>
      frame.contentWindow?.addEventListener('beforeprint', () =>
        console.info('print', frame.contentDocument?.title),
      ),
    );

  const printedTitle = waitForPrint(page);
  await page.getByRole('button', { name: 'Print or save as PDF' }).click();

  expect(await printedTitle).toBe(`Receipt_${orderNumber}-3`);
});
