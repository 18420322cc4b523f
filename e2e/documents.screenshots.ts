import { signInAccount } from './support/accounts';
import type { Account } from './support/accounts';
import { openApp, setOffline } from './support/app';
import {
  createShippedShopOrder,
  getDocumentHtml,
  listDocuments,
  openDocument,
  printToPdf,
  postTransferReceipt,
  signInBuyer,
} from './support/documents';
import { captureLoadStates } from './support/loadStates';
import { getText, scrollToCenter } from './support/locators';
import { getButton } from './support/order';
import { createOrder, startTransfer } from './support/purchase';
import type { Order } from './support/purchase';
import { listQuotes, QUOTES_EMAIL, saveDemoQuote } from './support/quotes';
import { failRequests, holdRequests } from './support/requests';
import { defineScreenshots, scrollToTop } from './support/screenshots';
import { rejectSession } from './support/sessionRejection';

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

defineScreenshots('order documents', async context => {
  const { page, language, text, capture } = context;
  const { kinds, receipts, title } = text.documents;
  const account = await signInBuyer(language);
  const order = await createOrderWithVoidReceipt(
    account,
    await signInAccount('operator'),
  );
  const stopFailing = await failRequests(page, '/documents');
  const stopHolding = await holdRequests(page, '/documents');
  await openApp(page, { path: `/orders/${order.id}`, account });
  await scrollToTop(getText(page, title));
  await capture('documents-list-loading');

  await stopHolding();
  await getButton(page, text.common.retry).waitFor();
  await capture('documents-list-error');

  await stopFailing();
  await getButton(page, text.common.retry).click();
  await getText(page, receipts.deposit).waitFor();
  await scrollToTop(getText(page, title));
  await capture('documents-list');

  const contract = await openDocument(page, kinds.contract);
  await capture('document-contract');
  await contract.locator('code').scrollIntoViewIfNeeded();
  await capture('document-signature');

  await page.goBack();
  await openDocument(page, receipts.balance);
  await capture('document-void-receipt');
});

defineScreenshots('document states', async context => {
  const { page, language, text, capture } = context;
  const { kinds, print, printFailed, share, shareFailed } = text.documents;
  const account = await signInBuyer(language);
  const operator = await signInAccount('operator');
  const order = await createOrder(account, operator, 'delivered');
  await openApp(page, { path: `/orders/${order.id}`, account });
  await captureLoadStates(context, 'document', '/documents/*', () =>
    page.getByRole('button', { name: kinds.invoice }).click(),
  );
  await page
    .frameLocator('iframe[title]')
    .getByRole('heading', { level: 1 })
    .waitFor();
  await capture('document-invoice');

  // The preview makes a PDF by printing a new frame.
  await page.evaluate(() => {
    document.body.append = () => {
      throw new Error('printing is disabled');
    };
  });
  await getButton(page, share).click();
  await getText(page, shareFailed).waitFor();
  await capture('document-share-error');

  await getButton(page, print).click();
  await getText(page, printFailed).waitFor();
  await capture('document-print-error');

  await setOffline(page, true);
  await page.getByRole('radio', { checked: false }).click();
  await getText(page, text.common.offline.message).waitFor();
  await capture('document-offline');

  await rejectSession(context, '/documents/*', () => setOffline(page, false));
  await capture('document-signed-out');
});

defineScreenshots('shop order documents', async context => {
  const { page, language, text, capture } = context;
  const { kinds, title } = text.documents;
  const account = await signInBuyer(language);
  const { orderNumber } = await createShippedShopOrder(
    account,
    await signInAccount('operator'),
  );
  await openApp(page, { path: '/shop-orders', account });
  const orderButton = getButton(page, new RegExp(orderNumber));
  await orderButton.waitFor();
  await setOffline(page, true);
  await orderButton.click();
  await scrollToTop(getText(page, title));
  await capture('documents-list-offline');

  await setOffline(page, false);
  await getText(page, kinds.invoice).waitFor();
  await scrollToTop(getText(page, title));
  await capture('documents-list-shop');

  const invoice = await openDocument(page, kinds.invoice);
  await capture('document-shop-invoice');
  await invoice.locator('.totals').scrollIntoViewIfNeeded();
  await capture('document-shop-invoice-totals');
});

defineScreenshots('quote document', async context => {
  const { page, language, text, capture } = context;
  const { description } = text.documents.savedQuote;
  const account = await signInBuyer(language);
  const quote = await saveDemoQuote(account);
  await openApp(page, { path: `/quotes/${quote.id}`, account });
  await scrollToCenter(getText(page, description));
  await capture('documents-quote-row');

  const quoteDocument = await openDocument(page, description);
  await capture('document-quote');
  await quoteDocument.locator('.totals').scrollIntoViewIfNeeded();
  await capture('document-quote-totals');

  const seededAccount = await signInAccount('customer', QUOTES_EMAIL);
  const expiredQuote = (await listQuotes(seededAccount)).find(
    ({ status }) => status === 'expired',
  );
  await openApp(page, {
    path: `/quotes/${expiredQuote?.id}`,
    account: seededAccount,
  });
  await openDocument(page, description);
  await capture('document-quote-expired');
});

defineScreenshots('PDF files', async ({ page, language }) => {
  const customer = await signInBuyer(language);
  const operator = await signInAccount('operator');
  const orders = {
    car: await createOrder(customer, operator, 'delivered'),
    shop: await createShippedShopOrder(customer, operator),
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
