import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { en } from '../../i18n/resources';
import {
  createDeferredResponse,
  createPayment,
  createProblem,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';
import {
  cap,
  createShopOrder,
  mockShop,
  mockShopOrders,
  mug,
  storeCart,
} from '../../testing/shopFixture';
import { createAddress, createUser } from '../../testing/userFixture';

jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

function renderCheckout(options = {}) {
  return renderApp({
    route: { name: 'Checkout' },
    isSignedIn: true,
    ...options,
  });
}

function mockAddresses() {
  mockApi
    .onGet('/addresses')
    .reply(200, { items: [createAddress()], nextCursor: null });
}

function listRequestValues(name: string) {
  return getRequestBodies('post', '/shop-orders').map(
    body => (body as Record<string, unknown>)[name],
  );
}

function waitForOrderScreen() {
  return waitFor(() => expect(getCurrentRoute().name).toBe('ShopOrderDetail'));
}

function refuseOnce(code: string, parameters: Record<string, unknown>) {
  mockApi
    .onPost('/shop-orders')
    .replyOnce(...createProblem(409, code, { parameters }));
}

function acceptOrder() {
  mockApi.onPost('/shop-orders').replyOnce(200, createShopOrder());
}

beforeEach(() => {
  mockShop();
  mockShopOrders(createShopOrder());
  mockApi.onGet('/me').reply(200, createUser());
  mockAddresses();
  mockApi.onPost('/payments').reply(200, createPayment({ kind: 'shop' }));
  return storeCart([mug, 2], [cap, 1]);
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/addresses').reply(createDeferredResponse().reply);

  await renderCheckout();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test.each(['/me', '/addresses', '/shop-terms'])(
  'shows the cause when %s fails',
  async path => {
    mockApi.onGet(path).networkError();

    await renderCheckout();

    expect(await screen.findByText(/Could not reach Ruri/)).toBeOnTheScreen();
  },
);

test('Retry repeats every failed request', async () => {
  mockApi.onGet('/addresses').networkError();
  mockApi.onGet('/shop-terms').networkError();
  await renderCheckout();
  await screen.findByText('Could not load this');
  mockAddresses();
  mockShop();

  await pressButton('Retry');

  expect(await screen.findByText('Place order')).toBeOnTheScreen();
});

test('shows the offline state', async () => {
  await renderCheckout({ isOnline: false });

  expect(screen.getByText(en.common.offline.message)).toBeOnTheScreen();
});

test('invites a signed-out shopper to sign in', async () => {
  await renderCheckout({ isSignedIn: false });

  expect(screen.getByText('Sign in to place your order')).toBeOnTheScreen();
});

test('opens the payment sheet after ordering', async () => {
  acceptOrder();
  await renderCheckout();

  await pressButton('Place order');

  expect(await screen.findByText('Get transfer details')).toBeOnTheScreen();
});

test('orders to the saved address with the displayed total', async () => {
  acceptOrder();
  await renderCheckout();

  await pressButton('Place order');

  await waitForOrderScreen();
  expect(getRequestBodies('post', '/shop-orders')).toMatchObject([
    {
      items: [
        { productId: 'mug', quantity: 2 },
        { productId: 'cap', quantity: 1 },
      ],
      recipientName: '見本 太郎',
      address: { street: '千代田1-1' },
      expectedTotalJpy: 7660,
    },
  ]);
});

test('shows the terms of sale', async () => {
  await renderCheckout();

  expect(await screen.findByText('Within 5 business days')).toBeOnTheScreen();
});

test('requires the fields of a new address', async () => {
  await renderCheckout();
  fireEvent.press(await screen.findByRole('radio', { name: /A new address/ }));

  await pressButton('Place order');

  expect(await screen.findAllByText('This field is required')).not.toEqual([]);
  expect(listRequestValues('address')).toEqual([]);
});

test('ignores the empty address fields after a saved address is chosen again', async () => {
  acceptOrder();
  await renderCheckout();
  fireEvent.press(await screen.findByRole('radio', { name: /A new address/ }));
  await pressButton('Place order');
  fireEvent.press(screen.getByRole('radio', { name: /千代田/ }));

  await pressButton('Place order');

  await waitForOrderScreen();
});

test('a shortfall removes the item, and the customer confirms the new total', async () => {
  refuseOnce('stock_shortfall', { productIds: ['cap'] });
  acceptOrder();
  await renderCheckout();

  await pressButton('Place order');
  await screen.findByText(/we removed Cap from your cart/);
  await pressButton('Place order');

  await waitForOrderScreen();
  expect(listRequestValues('expectedTotalJpy')).toEqual([7660, 4660]);
});

test('a shortfall of every item explains the empty cart', async () => {
  refuseOnce('stock_shortfall', { productIds: ['mug', 'cap'] });
  await renderCheckout();

  await pressButton('Place order');

  expect(await screen.findByText(/we removed Mug, Cap/)).toBeOnTheScreen();
  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
});

test('a changed price and shipping fee are shown before ordering again', async () => {
  refuseOnce('shop_total_changed', { totalJpy: 8880 });
  acceptOrder();
  await renderCheckout();
  await screen.findByText('Place order');
  mockShop([{ ...mug, priceJpy: 2500 }, cap], 880);

  await pressButton('Place order');
  await screen.findByText(/The total has changed to ¥8,880/);
  await pressButton('Place order');

  await waitForOrderScreen();
  expect(listRequestValues('expectedTotalJpy')).toEqual([7660, 8880]);
});

test('repeats the idempotency key after a lost response and a restart', async () => {
  mockApi.onPost('/shop-orders').networkErrorOnce();
  acceptOrder();
  await renderCheckout();
  await pressButton('Place order');
  await screen.findByText(/Could not reach Ruri/);

  screen.unmount();
  await renderCheckout();
  await pressButton('Place order');

  await waitForOrderScreen();
  const [firstKey, secondKey] = listRequestValues('idempotencyKey');
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test.each(['cancelled', 'paid'] as const)(
  'places a new order when the repeated key’s order is %s',
  async status => {
    mockApi
      .onPost('/shop-orders')
      .replyOnce(200, createShopOrder({ id: 'earlier', status }));
    acceptOrder();
    await renderCheckout();

    await pressButton('Place order');

    await waitForOrderScreen();
    expect(getCurrentRoute().params).toMatchObject({
      shopOrderId: 'shop-order-1',
    });
  },
);

test('explains the limit of unpaid orders', async () => {
  refuseOnce('too_many_unpaid_shop_orders', { maxCount: 3 });
  await renderCheckout();

  await pressButton('Place order');

  expect(await screen.findByText(/You have 3 unpaid orders/)).toBeOnTheScreen();
});

test('the limit of unpaid orders leads to Shop Orders', async () => {
  refuseOnce('too_many_unpaid_shop_orders', { maxCount: 3 });
  await renderCheckout();
  await pressButton('Place order');

  await pressButton('View shop orders');

  expect(getCurrentRoute().name).toBe('ShopOrders');
});

test('cannot order offline', async () => {
  await renderCheckout();
  const button = await screen.findByRole('button', { name: 'Place order' });

  await setOnline(false);

  expect(button).toBeDisabled();
});
