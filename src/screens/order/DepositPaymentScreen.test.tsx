import { screen, waitFor } from '@testing-library/react-native';

import {
  createOrder,
  createPayment,
  createTransfer,
  getCurrentRoute,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';

function renderDeposit() {
  return renderApp({
    isSignedIn: true,
    route: { name: 'DepositPayment', params: { orderId: 'order-1' } },
  });
}

beforeEach(() => mockOrders(createOrder('awaiting_deposit')));

test('a succeeded deposit leads to Order Detail', async () => {
  mockApi.onPost('/payments').reply(() => {
    mockOrders(createOrder('confirmed'));
    return [200, createPayment({ status: 'succeeded' })];
  });
  await renderDeposit();

  await pressButton('Pay deposit');

  expect(await screen.findByText('Your Minamo is reserved')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('OrderDetail');
});

test('a declined deposit shows the reason and Retry', async () => {
  mockApi
    .onPost('/payments')
    .reply(200, createPayment({ status: 'failed', failureReason: 'declined' }));
  await renderDeposit();

  await pressButton('Pay deposit');

  expect(await screen.findByText('Your card was declined')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(getCurrentRoute().name).toBe('DepositPayment');
});

test('a deposit that is being confirmed cannot be paid again', async () => {
  mockOrders(
    createOrder('awaiting_deposit', {
      nextStep: {
        action: 'verify_payment',
        actor: 'ruri',
        dueDate: '2099-01-01',
      },
    }),
  );
  await renderDeposit();

  expect(await screen.findByText('Confirming your payment')).toBeVisible();
  expect(screen.queryByText('Pay deposit')).toBeNull();
});

test('the footer shows the rest of a partly received deposit', async () => {
  mockOrders(createOrder('awaiting_deposit', { paidJpy: 20_000 }));

  await renderDeposit();

  expect(await screen.findByTestId('price-footer')).toHaveTextContent(
    'Deposit¥30,000',
  );
});

test('closing the transfer details leads to Order Detail', async () => {
  mockApi.onPost('/payments').reply(() => {
    mockOrders(
      createOrder('awaiting_deposit', {
        nextStep: {
          action: 'complete_transfer',
          actor: 'customer',
          dueDate: '2099-01-01',
        },
      }),
    );
    return [200, createTransfer()];
  });
  await renderDeposit();
  await pressButton('Pay deposit');
  await screen.findByText('Reference number');

  await pressButton('Done');

  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderDetail'));
});

test('an order whose deposit is already paid opens Order Detail', async () => {
  mockOrders(createOrder('balance_due'));

  await renderDeposit();

  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderDetail'));
});

test('paying is disabled offline', async () => {
  await renderDeposit();
  const button = await screen.findByRole('button', { name: 'Pay deposit' });

  await setOnline(false);

  expect(button).toBeDisabled();
});
