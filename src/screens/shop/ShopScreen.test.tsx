import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDeferredResponse,
  createProblem,
  getCurrentRoute,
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

test.each([
  ['price', mug, /¥2,000/],
  ['low stock', { ...mug, stock: 5 }, /Only 5 left/],
  ['sold-out state', { ...mug, stock: 0 }, /Sold out/],
])('shows a product’s %s', async (_, product, expectedText) => {
  mockShop([product]);

  await renderApp({ tab: 'Shop' });

  expect(await screen.findByRole('button', { name: /Mug/ })).toHaveTextContent(
    expectedText,
  );
});

test('includes the products of later pages', async () => {
  mockApi
    .onGet('/products')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [cap], nextCursor: null }
        : { items: [mug], nextCursor: 'mug' },
    ]);

  await renderApp({ tab: 'Shop' });

  expect(await screen.findByText('Cap')).toBeOnTheScreen();
  expect(screen.getByText('Mug')).toBeOnTheScreen();
});

test('filters by category', async () => {
  mockShop();
  await renderApp({ tab: 'Shop' });

  fireEvent.press(await screen.findByText('Apparel'));

  expect(screen.getByText('Cap')).toBeOnTheScreen();
  expect(screen.queryByText('Mug')).toBeNull();
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/products').reply(createDeferredResponse().reply);

  await renderApp({ tab: 'Shop' });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  mockShop([]);

  await renderApp({ tab: 'Shop' });

  expect(
    await screen.findByText('Nothing is on sale right now'),
  ).toBeOnTheScreen();
});

test('Retry loads the products after a failure', async () => {
  mockApi
    .onGet('/products')
    .reply(...createProblem(503, 'service_unavailable'));
  await renderApp({ tab: 'Shop' });
  await screen.findByText('Could not load this');
  mockShop();

  await pressButton('Retry');

  expect(await screen.findByText('Mug')).toBeOnTheScreen();
});

test('shows the offline state', async () => {
  await renderApp({ tab: 'Shop', isOnline: false });

  expect(
    screen.getByText('This will load when you are back online.'),
  ).toBeOnTheScreen();
});

test('counts the cart’s units on the tab and the cart button', async () => {
  mockShop();
  await storeCart([mug, 2], [cap, 1]);

  await renderApp({ tab: 'Shop' });

  expect(await screen.findByLabelText('Shop (3)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cart, 3 items')).toBeOnTheScreen();
});

test('leads to an order that is about to expire', async () => {
  mockShop();
  mockShopOrders(createShopOrder());
  await renderApp({ tab: 'Shop', isSignedIn: true });

  await pressButton('View the order');

  expect(getCurrentRoute()).toEqual({
    name: 'ShopOrderDetail',
    params: { shopOrderId: 'shop-order-1' },
  });
});
