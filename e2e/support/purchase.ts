import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getTokyoDate } from '../../src/i18n/format';
import type { components } from '../../src/services/generated/api';
import type { Account } from './accounts';
import { saveDemoQuote } from './quotes';

type Schemas = components['schemas'];
export type Order = Schemas['OrderDetail'];
export type Payment = Schemas['PaymentDetail'];

const SIGNATURE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200"><path d="M60 140C140 10 150 190 210 110S300 40 310 130 420 70 540 90" fill="none" stroke="#0F172A" stroke-width="5"/></svg>';

export const DELIVERY = {
  address: {
    postcode: '1000001',
    prefecture: '東京都',
    city: '千代田区',
    street: '千代田1-1',
  },
  band: 'pm',
  phone: '090-1234-5678',
};

export async function getOrder(customer: Account, id: string): Promise<Order> {
  return (await customer.api.get(`/orders/${id}`)).json();
}

export async function getReferralCode(customer: Account): Promise<string> {
  return (await (await customer.api.get('/me')).json()).referralCode;
}

export function createChassisNumber(): string {
  return `RM1-${randomUUID().slice(0, 8).toUpperCase()}`;
}

export async function confirmPayment(
  customer: Account,
  orderId: string,
  kind: Payment['kind'],
  data: Schemas['ConfirmPaymentRequest'],
): Promise<Payment> {
  const response = await customer.api.post('/payments', {
    data: { orderId, kind, idempotencyKey: randomUUID() },
  });
  const { id } = await response.json();
  return (await customer.api.post(`/payments/${id}/confirm`, { data })).json();
}

export function startTransfer(
  customer: Account,
  orderId: string,
  kind: Payment['kind'],
): Promise<Payment> {
  return confirmPayment(customer, orderId, kind, { method: 'bank_transfer' });
}

/** Records money that arrived today for `transfer`. */
export async function recordReceipt(
  operator: Account,
  transfer: Payment,
  amountJpy: number,
): Promise<void> {
  await operator.api.post(`/operator/payments/${transfer.id}/receipts`, {
    data: {
      idempotencyKey: randomUUID(),
      amountJpy,
      receivedDate: getTokyoDate(new Date()),
    },
  });
}

export async function signContract(
  customer: Account,
  order: Order,
): Promise<void> {
  const contract = await customer.api.get(`/orders/${order.id}/contract`);
  const buffer = await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer();
  await customer.api.post(`/orders/${order.id}/signature`, {
    multipart: {
      contractHash: (await contract.json()).hash,
      signedName: order.buyer.nameKanji,
      signature: { name: 'signature.png', mimeType: 'image/png', buffer },
    },
  });
}

/** Saves the delivery address, with the first offered date if there is one. */
export async function setUpDelivery(
  customer: Account,
  order: Order,
): Promise<Order> {
  const data = { ...DELIVERY, date: order.offeredDeliveryDates[0] };
  return (
    await customer.api.put(`/orders/${order.id}/delivery`, { data })
  ).json();
}

/** Takes the order to its next status. */
export async function advanceOrder(
  customer: Account,
  operator: Account,
  order: Order,
): Promise<unknown> {
  const path = `/operator/orders/${order.id}`;
  const card = { method: 'card', paymentToken: 'test_succeeded' } as const;
  switch (order.status) {
    case 'awaiting_signature':
      return signContract(customer, order);
    case 'awaiting_deposit':
      return confirmPayment(customer, order.id, 'deposit', card);
    case 'confirmed':
      return operator.api.post(`${path}/registration`, {
        data: { chassisNumber: createChassisNumber() },
      });
    case 'balance_due':
      return confirmPayment(customer, order.id, 'balance', card);
    case 'paid_in_full': {
      const { version, deliveryDate } = await setUpDelivery(customer, order);
      return operator.api.post(`${path}/schedule`, {
        data: { version, date: deliveryDate, band: DELIVERY.band },
      });
    }
    default:
      return operator.api.post(`${path}/handover`);
  }
}

/** Orders the demo build through the API, and takes the order to `status`. */
export async function createOrder(
  customer: Account,
  operator: Account,
  status: Exclude<Order['status'], 'cancelled'>,
  { referralCode }: { referralCode?: string } = {},
): Promise<Order> {
  const quote = await saveDemoQuote(customer);
  const data = {
    quoteId: quote.id,
    expectedTotalJpy: quote.totalJpy,
    referralCode,
  };
  let order: Order = await (
    await customer.api.post('/orders', { data })
  ).json();
  while (order.status !== status) {
    await advanceOrder(customer, operator, order);
    order = await getOrder(customer, order.id);
  }
  return order;
}
