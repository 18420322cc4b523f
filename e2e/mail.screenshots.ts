import sharp from 'sharp';

import { getTokyoDate } from '../src/i18n/format';
import { signInAccount, type Account } from './support/accounts';
import {
  createShippedShopOrder,
  postTransferReceipt,
  signInBuyer,
} from './support/documents';
import { expect } from './support/fixtures';
import { listMails, type Mail } from './support/inbox';
import {
  changeDeliveryWindow,
  markDocumentsSent,
  receiveDocuments,
  resolveDefects,
} from './support/orderProgress';
import { createOrder, getOrder, startTransfer } from './support/purchase';
import { defineScreenshots } from './support/screenshots';
import type { ScreenshotContext } from './support/screenshots';
import { findProduct, placeShopOrder } from './support/shop';

const MAILS_PER_ROW = 5;
const INSPECTION_ITEMS = [
  'paint',
  'glass',
  'wheels',
  'interior',
  'accessories',
  'keys',
  'documents',
];
const NOTES = {
  ja: '担当者またはお客様が入力した文章です。長い場合は、このように複数の行にわたります。',
  en: 'An operator or the customer typed this note. A long one takes several lines.',
};

/** Writes one mail per subject, at a phone's width, to `screenshots/mail-<name>-<language>.png`. */
async function captureMails(
  { page, language }: ScreenshotContext,
  name: string,
  customer: Account,
  subjectCount: number,
): Promise<void> {
  let mails: Mail[] = [];
  await expect
    .poll(async () => {
      const allMails = await listMails(customer.email);
      mails = [...new Map(allMails.map(mail => [mail.subject, mail])).values()];
      return mails.map(mail => mail.subject);
    })
    .toHaveLength(subjectCount);

  const screenshots: Buffer[] = [];
  for (const { html } of mails) {
    await page.setContent(html);
    screenshots.push(await page.locator('html').screenshot());
  }
  await sharp(screenshots, {
    join: {
      across: Math.min(MAILS_PER_ROW, subjectCount),
      shim: 24,
      background: 'slategray',
    },
  }).toFile(`screenshots/mail-${name}-${language}.png`);
}

defineScreenshots('order mail', async context => {
  const note = NOTES[context.language];
  const customer = await signInBuyer(context.language);
  const operator = await signInAccount('operator');
  const { id } = await createOrder(customer, operator, 'delivered');
  const results = INSPECTION_ITEMS.map((item, index) => ({
    item,
    hasDefect: index < 2,
    note: index < 2 ? note : null,
  }));
  await customer.api.post(`/orders/${id}/inspection`, { data: { results } });
  await resolveDefects(customer, operator, id, note);
  await captureMails(context, 'order', customer, 11);
});

defineScreenshots('registration mail', async context => {
  const note = NOTES[context.language];
  const customer = await signInBuyer(context.language);
  const operator = await signInAccount('operator');
  const order = await createOrder(customer, operator, 'confirmed');
  await changeDeliveryWindow(operator, order, 21, note);
  await markDocumentsSent(customer, order);
  await operator.api.post(
    `/operator/orders/${order.id}/registration-documents/seal_certificate/return`,
    { data: { reason: note } },
  );
  await markDocumentsSent(customer, order);
  await receiveDocuments(operator, order);
  await captureMails(context, 'registration', customer, 7);
});

defineScreenshots('payment mail', async context => {
  const reason = NOTES[context.language];
  const customer = await signInBuyer(context.language);
  const operator = await signInAccount('operator');
  const { id } = await createOrder(customer, operator, 'awaiting_deposit');
  const payment = await startTransfer(customer, id, 'deposit');
  const entryId = await postTransferReceipt(operator, payment.id, 10_000);
  await operator.api.post(`/operator/ledger-entries/${entryId}/reversal`, {
    data: { reason },
  });
  await postTransferReceipt(operator, payment.id, 20_000);
  await operator.api.post(`/operator/orders/${id}/cancellation`, {
    data: { reason },
  });
  const refundPath = `/operator/refunds/${(await getOrder(customer, id)).refunds[0]?.id}`;
  await operator.api.post(`${refundPath}/decision`, {
    data: { expectedAmountJpy: 20_000, approvedJpy: 20_000 },
  });
  await operator.api.post(`${refundPath}/payout`, {
    data: { paidDate: getTokyoDate(new Date()) },
  });
  await captureMails(context, 'payment', customer, 9);
});

defineScreenshots('shop and sign-in mail', async context => {
  const { language } = context;
  const customer = await signInBuyer(language);
  const { email } = customer;
  const operator = await signInAccount('operator', email);
  for (const path of ['/auth/email-link', '/auth/operator/email-link']) {
    await customer.api.post(path, { data: { email, language } });
  }
  const { id } = await createShippedShopOrder(customer, operator);
  await operator.api.post(`/operator/shop-orders/${id}/delivery`);
  const unpaidOrder = await placeShopOrder(
    customer,
    await findProduct(customer, 'Mug'),
  );
  await customer.api.post(`/shop-orders/${unpaidOrder.id}/cancel`);
  await captureMails(context, 'shop', customer, 6);
});
