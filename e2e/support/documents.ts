import { randomUUID } from 'node:crypto';

import type { FrameLocator, Page } from '@playwright/test';

import type { components } from '../../src/services/generated/api';
import { signInAccount, type Account } from './accounts';
import {
  findProduct,
  payShopOrder,
  placeShopOrder,
  type ShopOrder,
} from './shop';

export const RARE_KANJI_NAME = '𠮷田 髙志';

export async function saveName(
  customer: Account,
  nameKanji: string,
): Promise<void> {
  await customer.api.put('/me/profile', {
    data: { nameKanji, nameKana: 'ヨシダ タカシ', phone: '090-1234-5678' },
  });
}

/** A new customer named `RARE_KANJI_NAME`, whose mail and contracts are in `language`. */
export async function signInBuyer(language: string): Promise<Account> {
  const customer = await signInAccount('customer');
  await saveName(customer, RARE_KANJI_NAME);
  await customer.api.put('/me/language', { data: { language } });
  return customer;
}

export async function listDocuments(
  customer: Account,
  orderId: string,
): Promise<components['schemas']['DocumentSummary'][]> {
  const response = await customer.api.get(`/documents?orderId=${orderId}`);
  return (await response.json()).documents;
}

export async function getDocumentHtml(
  customer: Account,
  path: string,
): Promise<string> {
  return (await (await customer.api.get(path)).json()).html;
}

/** Presses the button named `name`, and returns the document once it has loaded. */
export async function openDocument(
  page: Page,
  name: string | RegExp,
): Promise<FrameLocator> {
  await page.getByRole('button', { name }).click();
  const frame = page.frameLocator('iframe[title]');
  await frame.getByRole('heading', { level: 1 }).waitFor();
  return frame;
}

export async function printToPdf(
  page: Page,
  html: string,
  path?: string,
): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ path, preferCSSPageSize: true });
}

/** Records a transfer that arrived today, and returns the id of its ledger entry. */
export async function postTransferReceipt(
  operator: Account,
  paymentId: string,
  amountJpy: number,
): Promise<string> {
  const receivedDate = new Date().toLocaleDateString('en-CA', {
    timeZone: 'Asia/Tokyo',
  });
  const response = await operator.api.post(
    `/operator/payments/${paymentId}/receipts`,
    {
      data: { idempotencyKey: randomUUID(), amountJpy, receivedDate },
    },
  );
  return (await response.json()).id;
}

/** Orders a mug, pays by card and ships it, which issues the receipt and the invoice. */
export async function createShippedShopOrder(
  customer: Account,
  operator: Account,
): Promise<ShopOrder> {
  const order = await placeShopOrder(
    customer,
    await findProduct(customer, 'Mug'),
  );
  await payShopOrder(customer, order, 'card');
  const path = `/operator/shop-orders/${order.id}`;
  const { version } = await (await operator.api.get(path)).json();
  const shipment = { carrier: '見本運輸', trackingNumber: '123456789012' };
  await operator.api.put(`${path}/shipment`, { data: { version, shipment } });
  return order;
}
