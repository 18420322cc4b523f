import { screen } from '@testing-library/react-native';

import {
  getCurrentRoute,
  mockApi,
  pressButton,
  renderApp,
} from '../../testing';
import {
  cap,
  createShopOrder,
  mockShopOrders,
  mug,
} from '../../testing/shopFixture';
import { createCartLine } from '../../utils/cart';

const route = { name: 'ShopOrders' } as const;

test('invites a signed-out shopper to sign in', async () => {
  await renderApp({ route });

  expect(screen.getByText('Sign in to see your shop orders')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  mockShopOrders();

  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByText('No shop orders yet')).toBeOnTheScreen();
});

test('shows the error state', async () => {
  mockApi.onGet('/shop-orders').networkError();

  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('names the first product and counts the other items', async () => {
  const items = [createCartLine(cap, 1), createCartLine(mug, 2)];
  mockShopOrders(createShopOrder({ items }));

  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByText('Cap')).toBeOnTheScreen();
  expect(screen.getByText('and 2 more items')).toBeOnTheScreen();
});

test('opens a listed order', async () => {
  mockShopOrders(createShopOrder({ status: 'paid' }));
  await renderApp({ route, isSignedIn: true });

  await pressButton('Preparing to ship');

  expect(getCurrentRoute()).toEqual({
    name: 'ShopOrderDetail',
    params: { shopOrderId: 'shop-order-1' },
  });
});
