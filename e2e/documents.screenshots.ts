import { en } from '../src/i18n/documents/en';
import { ja } from '../src/i18n/documents/ja';
import { signInAccount } from './support/accounts';
import type { Account } from './support/accounts';
import { openApp } from './support/app';
import { captureConsolePage } from './support/console';
import {
  getDocumentHtml,
  listDocuments,
  openDocument,
  printToPdf,
  RARE_KANJI_NAME,
  postTransferReceipt,
  saveName,
} from './support/documents';
import { test } from './support/fixtures';
import { createOrder, startTransfer } from './support/purchase';
import type { Order } from './support/purchase';
import { saveDemoQuote } from './support/quotes';
import { defineScreenshots } from './support/screenshots';
import { findProduct, payShopOrder, placeShopOrder } from './support/shop';

const TEXTS = { ja, en };

async function signInBuyer(language: string): Promise<Account> {
  const customer = await signInAccount('customer');
  await saveName(customer, RARE_KANJI_NAME);
  await customer.api.put('/me/language', { data: { language } });
  return customer;
}

async function createOrderWithVoidReceipt(
  customer: Account,
  operator: Account,
): Promise<Order> {
  const order = await createOrder(customer, operator, 'balance_due');
  const payment = await startTransfer(customer, order.id, 'balance');
  const entryId = await postTransferReceipt(operator, payment.id, 2_000_000);
  await operator.api.post(`/operator/ledger-entries/${entryId}/reversal`, {
    data: { reason: 'Paid by another customer' },
  });
  return order;
}

defineScreenshots('order documents', async ({ page, language, capture }) => {
  const text = TEXTS[language];
  const account = await signInBuyer(language);
  const order = await createOrderWithVoidReceipt(
    account,
    await signInAccount('operator'),
  );
  await openApp(page, { path: `/orders/${order.id}`, account });
  await page
    .getByText(text.receipts.deposit)
    .evaluate(row => row.scrollIntoView({ block: 'center' }));
  await capture('documents-list');

  const contract = await openDocument(page, text.kinds.contract);
  await capture('documents-contract');
  await contract.locator('code').scrollIntoViewIfNeeded();
  await capture('documents-signature');
  await page.goBack();
  await openDocument(page, text.receipts.balance);
  await capture('documents-void-receipt');

  await page.route('**/documents/*', route => route.abort());
  await page.getByRole('radio', { checked: false }).click();
  await page.getByRole('button', { name: /Retry|再試行/ }).waitFor();
  await capture('documents-error');
});

defineScreenshots('saved quote', async ({ page, language, capture }) => {
  const { savedQuote } = TEXTS[language];
  const account = await signInBuyer(language);
  const quote = await saveDemoQuote(account);
  await openApp(page, { path: `/quotes/${quote.id}`, account });
  await page
    .getByText(savedQuote.description)
    .evaluate(row => row.scrollIntoView({ block: 'center' }));
  await capture('documents-quote-row');
  const quoteDocument = await openDocument(page, savedQuote.description);
  await capture('documents-quote');
  await quoteDocument.locator('.totals').scrollIntoViewIfNeeded();
  await capture('documents-quote-totals');
});

defineScreenshots('PDF files', async ({ page, language }) => {
  const customer = await signInBuyer(language);
  const operator = await signInAccount('operator');
  const shopOrder = await placeShopOrder(
    customer,
    await findProduct(customer, 'Mug'),
  );
  await payShopOrder(customer, shopOrder, 'card');
  const orders = {
    car: await createOrder(customer, operator, 'delivered'),
    shop: shopOrder,
  };
  for (const [orderName, order] of Object.entries(orders)) {
    const summaries = await listDocuments(customer, order.id);
    for (const [index, { id, kind }] of summaries.entries()) {
      await printToPdf(
        page,
        await getDocumentHtml(
          customer,
          `/documents/${id}?language=${language}`,
        ),
        `screenshots/documents-${orderName}-${index + 1}-${kind}-${language}.pdf`,
      );
    }
  }
});

test('console documents', async ({ operator, openConsole }) => {
  const order = await createOrderWithVoidReceipt(
    await signInBuyer('ja'),
    operator,
  );
  const page = await openConsole(`/orders/${order.id}`);
  await captureConsolePage(page, 'documents', { fullPage: true });
  await openDocument(page, `${order.orderNumber}-1`);
  await captureConsolePage(page, 'document-drawer');
});
