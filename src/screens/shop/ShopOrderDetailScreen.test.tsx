import { screen } from '@testing-library/react-native';

import { CART_STORAGE_KEY } from '../../context/CartContext';
import type { ShopOrder } from '../../hooks/useShopOrders';
import {
  createPayment,
  createProblem,
  getRequestBodies,
  mockApi,
  pressButton,
  renderApp,
} from '../../testing';
import {
  cap,
  createShopOrder,
  mockShop,
  mockShopOrders,
  mug,
  storeCart,
} from '../../testing/shopFixture';
import { readStoredJson } from '../../utils/storage';

const CANCEL_PATH = '/shop-orders/shop-order-1/cancel';

function renderOrder(overrides: Partial<ShopOrder> = {}) {
  mockShopOrders(createShopOrder(overrides));
  return renderApp({
    isSignedIn: true,
    route: { name: 'ShopOrderDetail', params: { shopOrderId: 'shop-order-1' } },
  });
}

const declinedPayment = createPayment({
  method: 'card',
  status: 'failed',
  failureReason: 'declined',
});
const transfer = createPayment({
  method: 'bank_transfer',
  remainingJpy: 660,
  dueAt: '2027-04-08T03:00:00Z',
});

test.each<[string, Partial<ShopOrder>, RegExp]>([
  ['unpaid', {}, /Start your payment by 12:30/],
  [
    'declined',
    { payments: [declinedPayment, createPayment()] },
    /Payment not completed/,
  ],
  [
    'card pending',
    { payments: [createPayment({ method: 'card' })] },
    /no need to pay again/,
  ],
  ['transfer pending', { payments: [transfer] }, /transfer ¥660 by 8 Apr 2027/],
  ['paid', { status: 'paid' }, /Thank you for your order/],
  ['delivered', { status: 'delivered' }, /Your order has arrived/],
  [
    'expired',
    { status: 'cancelled', cancelledBy: 'system' },
    /This order has expired/,
  ],
  [
    'cancelled',
    { status: 'cancelled', cancelledReason: 'Damaged' },
    /Reason: Damaged/,
  ],
])('describes the %s state', async (_, overrides, expectedText) => {
  await renderOrder(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a shipped order shows its tracking number', async () => {
  await renderOrder({
    status: 'shipped',
    shipment: { carrier: '見本運輸', trackingNumber: '123456789012' },
  });

  expect(await screen.findByText('123456789012')).toBeOnTheScreen();
});

test('a shipped order cannot be cancelled', async () => {
  await renderOrder({ status: 'shipped' });

  await screen.findByText('Your order is on its way');
  expect(screen.queryByText('Cancel this order')).toBeNull();
});

test('resumes the payment of an unpaid order', async () => {
  mockApi.onPost('/payments').reply(() => {
    mockShopOrders(createShopOrder({ status: 'paid' }));
    return [200, createPayment({ kind: 'shop', status: 'succeeded' })];
  });
  await renderOrder();

  await pressButton('Pay now');

  expect(await screen.findByText('Thank you for your order')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/payments')).toMatchObject([
    { orderId: 'shop-order-1', kind: 'shop' },
  ]);
});

describe('resuming the payment of an order of two mugs', () => {
  async function resumePayment() {
    mockApi.onPost('/payments').reply(200, createPayment({ kind: 'shop' }));
    await renderOrder();
    await pressButton('Pay now');
  }

  test('empties a cart with exactly those items', async () => {
    await storeCart([mug, 2]);

    await resumePayment();

    expect(await readStoredJson(CART_STORAGE_KEY)).toEqual([]);
  });

  test.each<[string, Parameters<typeof storeCart>]>([
    ['quantity', [[mug, 1]]],
    ['product', [[cap, 1]]],
  ])('keeps a cart with another %s', async (_, lines) => {
    await storeCart(...lines);

    await resumePayment();

    expect(await readStoredJson(CART_STORAGE_KEY)).toHaveLength(1);
  });
});

test('a cancelled order’s items can be added to the cart again', async () => {
  mockShop();
  await renderOrder({ status: 'cancelled' });

  await pressButton('Add to cart again');

  expect(await screen.findByLabelText('Quantity: 2')).toBeOnTheScreen();
});

test('states the refund before cancelling a paid order', async () => {
  await renderOrder({ status: 'paid', paidJpy: 4660 });

  await pressButton('Cancel this order');

  expect(await screen.findByText(/refund of the ¥4,660/)).toBeOnTheScreen();
});

test('cancels after a confirmation', async () => {
  mockApi
    .onPost(CANCEL_PATH)
    .reply(200, createShopOrder({ status: 'cancelled' }));
  await renderOrder({ status: 'paid', paidJpy: 4660 });

  await pressButton('Cancel this order');
  await pressButton('Cancel order');

  expect(await screen.findByText('This order is cancelled')).toBeOnTheScreen();
});

test('explains a refused cancellation of an order that has just shipped', async () => {
  mockApi.onPost(CANCEL_PATH).reply(() => {
    mockShopOrders(createShopOrder({ status: 'shipped' }));
    return createProblem(409, 'invalid_shop_order_status');
  });
  await renderOrder({ status: 'paid' });

  await pressButton('Cancel this order');
  await pressButton('Cancel order');

  await screen.findByText('Your order is on its way');
  expect(screen.getByText(/has already shipped/)).toBeOnTheScreen();
});
