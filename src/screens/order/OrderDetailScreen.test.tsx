import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createOrder,
  createPayment,
  createProblem,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';
import type { Order } from '../../hooks/useOrders';
import type { Schemas } from '../../services/api';

const route = { name: 'OrderDetail', params: { orderId: 'order-1' } } as const;

const refund: Schemas['Refund'] = {
  id: 'refund-1',
  paymentId: 'payment-1',
  paymentKind: 'deposit',
  targetId: 'order-1',
  targetNumber: 'R-1001',
  status: 'to_decide',
  amountJpy: 50_000,
  approvedJpy: null,
  reason: null,
  paidDate: null,
  decidedAt: null,
  createdAt: '2027-01-20T03:00:00Z',
};

function createCancelledOrder(overrides: Partial<Order> = {}) {
  const order = createOrder('confirmed');
  order.events.push({
    status: 'cancelled',
    actor: 'customer',
    reason: null,
    createdAt: '2027-01-20T03:00:00Z',
  });
  return createOrder('confirmed', {
    status: 'cancelled',
    events: order.events,
    nextStep: null,
    canCancel: false,
    ...overrides,
  });
}

async function renderOrder(order: Order) {
  mockOrders(order);
  await renderApp({ isSignedIn: true, route });
  await screen.findByText('Progress');
}

test('acceptance check 8: ¥4,750,000 of ¥4,800,000 is due, and Pay Balance is enabled', async () => {
  await renderOrder(createOrder('balance_due'));

  expect(screen.getByTestId('paid-amount')).toHaveTextContent('Paid¥50,000');
  expect(screen.getByTestId('due-amount')).toHaveTextContent('Due¥4,750,000');
  expect(screen.getByRole('button', { name: 'Pay Balance' })).toBeEnabled();
});

test('the footer shows the rest of a partly received deposit', async () => {
  await renderOrder(createOrder('awaiting_deposit', { paidJpy: 20_000 }));

  expect(screen.getByTestId('price-footer')).toHaveTextContent(
    'Deposit¥30,000',
  );
});

test('Pay Balance starts a balance payment', async () => {
  mockApi.onPost('/payments').reply(200, createPayment({ kind: 'balance' }));
  await renderOrder(createOrder('balance_due'));

  await pressButton('Pay Balance');

  await screen.findByRole('radio');
  expect(getRequestBodies('post', '/payments')).toMatchObject([
    { orderId: 'order-1', kind: 'balance' },
  ]);
});

test('Pay Balance is disabled offline', async () => {
  await renderOrder(createOrder('balance_due'));

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Pay Balance' })).toBeDisabled();
});

test.each([
  ['balance_due', 'Your next step', 'By Mon, 2 Mar 2099'],
  ['confirmed', 'Ruri’s next step', 'Expected by 2 Mar 2099'],
  ['delivery_scheduled', 'Ruri’s next step', 'On Mon, 2 Mar 2099'],
] as const)('%s says who acts and by when', async (status, actor, date) => {
  await renderOrder(createOrder(status));

  expect(screen.getByText(actor)).toBeVisible();
  expect(screen.getByText(date)).toBeVisible();
});

test('an unsigned order shows when it is cancelled automatically', async () => {
  await renderOrder(
    createOrder('awaiting_signature', { expiresAt: '2027-01-17T03:00:00Z' }),
  );

  expect(screen.getByText(/^After 17 Jan 2027, 12:00/)).toBeVisible();
});

test('the timeline leaves a reversed step undone', async () => {
  const { events } = createOrder('paid_in_full');
  await renderOrder(
    createOrder('balance_due', { events: [...events, events[3]!] }),
  );

  const rows = screen.getAllByRole('listitem');
  expect(rows[3]).toHaveTextContent(/Registration13 Jan 2027/);
  expect(rows[4]).toHaveTextContent('BalanceNext');
});

test('a delivery is celebrated on the first visit only', async () => {
  await renderOrder(createOrder('delivered'));
  await screen.findByText('Enjoy your Minamo');
  screen.unmount();

  await renderOrder(createOrder('delivered'));

  expect(screen.queryByText('Enjoy your Minamo')).toBeNull();
});

test('cancellation states what happens to the deposit and the referral', async () => {
  await renderOrder(createOrder('confirmed', { referralStatus: 'pending' }));

  await pressButton('Cancel this order');

  expect(screen.getByText(/^You have paid ¥50,000/)).toBeVisible();
  expect(screen.getByText(/both lose the referral reward/)).toBeVisible();
});

test('a confirmed cancellation sends its reason and shows the cancelled order', async () => {
  mockApi.onPost('/orders/order-1/cancel').reply(200, createCancelledOrder());
  await renderOrder(createOrder('confirmed'));
  await pressButton('Cancel this order');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Moving abroad');

  await pressButton('Cancel order');

  await screen.findByText('You cancelled this order on 20 Jan 2027.');
  expect(getRequestBodies('post', '/orders/order-1/cancel')).toEqual([
    { reason: 'Moving abroad' },
  ]);
});

test('an order paid in full cannot be cancelled', async () => {
  await renderOrder(createOrder('paid_in_full'));

  expect(screen.queryByText('Cancel this order')).toBeNull();
});

test('an open refund asks for a bank account', async () => {
  await renderOrder(
    createCancelledOrder({ refunds: [refund], needsPayoutAccount: true }),
  );

  await pressButton('Add bank account');

  expect(getCurrentRoute().name).toBe('PayoutAccount');
});

test('a partial refund shows its amount, reason and date', async () => {
  const paidRefund = {
    ...refund,
    status: 'paid',
    approvedJpy: 30_000,
    reason: 'Registration costs deducted',
    paidDate: '2027-01-25',
  } as const;
  await renderOrder(createCancelledOrder({ refunds: [paidRefund] }));

  expect(screen.getByText('¥30,000')).toBeVisible();
  expect(screen.getByText('Registration costs deducted')).toBeVisible();
  expect(screen.getByText('Transferred on 25 Jan 2027.')).toBeVisible();
});

test('a declined refund shows ¥0, not the amount paid', async () => {
  await renderOrder(
    createCancelledOrder({ refunds: [{ ...refund, status: 'declined' }] }),
  );

  expect(screen.getByText('¥0')).toBeVisible();
});

test('another customer’s order leads to the user’s own orders', async () => {
  mockApi.onGet('/orders/order-1').reply(...createProblem(404, 'not_found'));
  await renderApp({ isSignedIn: true, route });

  await pressButton('See your orders');

  expect(getCurrentRoute().name).toBe('Orders');
});

test('signed out, a link to an order asks for sign-in', async () => {
  await renderApp({ route });

  await pressButton('Sign in');

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
});
