import { screen } from '@testing-library/react-native';

import {
  createDeferredResponse,
  createOrder,
  getCurrentRoute,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';

function renderOrders() {
  return renderApp({ tab: 'Orders', isSignedIn: true });
}

test('signed out, invites sign-in', async () => {
  await renderApp({ tab: 'Orders' });

  expect(screen.getByText('Sign in to see your orders')).toBeVisible();
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/orders').reply(createDeferredResponse().reply);
  await renderOrders();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('without orders, leads to the Showroom', async () => {
  mockOrders();
  await renderOrders();

  await pressButton('Go to the Showroom');

  expect(getCurrentRoute().name).toBe('Showroom');
});

test('Retry loads the list after a failure', async () => {
  mockApi.onGet('/orders').networkError();
  await renderOrders();
  await screen.findByText('Could not load this');
  mockOrders(createOrder('delivered'));

  await pressButton('Retry');

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test.each([
  ['awaiting_signature', 'Read and sign', 'Signature'],
  ['awaiting_deposit', 'Pay deposit', 'DepositPayment'],
  ['balance_due', 'Pay Balance', 'OrderDetail'],
  ['paid_in_full', 'Set up delivery', 'DeliverySetup'],
] as const)('an order in %s offers "%s"', async (status, label, routeName) => {
  mockOrders(createOrder(status));
  await renderOrders();

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(routeName);
});

test('an order’s action is disabled offline', async () => {
  mockOrders(createOrder('balance_due'));
  await renderOrders();
  const button = await screen.findByRole('button', { name: 'Pay Balance' });

  await setOnline(false);

  expect(button).toBeDisabled();
});

test('the tab’s badge counts the orders that wait for the customer', async () => {
  mockOrders(
    createOrder('balance_due'),
    createOrder('confirmed', { id: 'order-2' }),
    createOrder('delivered', { id: 'order-3' }),
  );
  await renderApp({ isSignedIn: true });

  expect(await screen.findByRole('tab', { name: 'Orders (1)' })).toBeVisible();
});
