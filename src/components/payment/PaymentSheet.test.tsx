import Clipboard from '@react-native-clipboard/clipboard';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createDeferredResponse,
  createPayment,
  createProblem,
  createTransfer,
  getRequestBodies,
  mockApi,
  pressButton,
  renderApp,
  renderComponent,
  setOnline,
} from '../../testing';
import { PaymentSheet } from './PaymentSheet';

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

const PAYMENT_URL = '/payments/payment-1';
const CONFIRM_URL = '/payments/payment-1/confirm';

const transfer = createTransfer();
const pendingCard = createPayment({ method: 'card' });
const declined = createPayment({ status: 'failed', failureReason: 'declined' });
const onSucceeded = jest.fn();

function renderSheet() {
  return renderComponent(
    <PaymentSheet
      targetId="order-1"
      kind="deposit"
      title="Deposit"
      onClose={jest.fn()}
      onSucceeded={onSucceeded}
    />,
    { isSignedIn: true },
  );
}

function getIdempotencyKeys() {
  return getRequestBodies('post', '/payments').map(
    body => (body as { idempotencyKey: string }).idempotencyKey,
  );
}

beforeEach(() => {
  mockApi.onPost('/payments').reply(200, createPayment());
});

test('the production gateway offers bank transfer only', async () => {
  await renderSheet();

  expect(await screen.findAllByRole('radio')).toHaveLength(1);
});

test('starting a bank transfer shows its details', async () => {
  mockApi.onPost(CONFIRM_URL).reply(200, transfer);
  await renderSheet();

  await pressButton('Get transfer details');

  expect(await screen.findByText('Ordinary 7654321')).toBeVisible();
  expect(screen.getByText('Mon, 18 Jan 2027')).toBeVisible();
  expect(getRequestBodies('post', CONFIRM_URL)).toEqual([
    { method: 'bank_transfer' },
  ]);
});

test.each([
  ['Amount to transfer', '30000'],
  ['Reference number', '1234567897'],
  ['Account number', '7654321'],
])('copies "%s" as a bank form takes it', async (label, expectedText) => {
  mockApi
    .onPost('/payments')
    .reply(200, { ...transfer, receivedJpy: 20_000, remainingJpy: 30_000 });
  await renderSheet();

  await pressButton(`Copy ${label}`);

  expect(Clipboard.setString).toHaveBeenCalledWith(expectedText);
});

test('a partly received transfer says so and cannot be abandoned', async () => {
  mockApi
    .onPost('/payments')
    .reply(200, { ...transfer, receivedJpy: 20_000, canAbandon: false });
  await renderSheet();

  expect(
    await screen.findByText('We have received ¥20,000 so far.'),
  ).toBeVisible();
  expect(screen.queryByText('Cancel this transfer')).toBeNull();
});

test('a restart reuses the idempotency key', async () => {
  mockApi.onPost('/payments').timeout();
  await renderSheet();
  await screen.findByText('This is taking too long. Please try again.');
  screen.unmount();

  await renderSheet();

  await waitFor(() => expect(getIdempotencyKeys()).toHaveLength(2));
  expect(new Set(getIdempotencyKeys()).size).toBe(1);
});

test('a reused idempotency key is explained', async () => {
  mockApi
    .onPost('/payments')
    .reply(...createProblem(409, 'idempotency_key_reused'));

  await renderSheet();

  expect(
    await screen.findByText(/^This request was already sent/),
  ).toBeVisible();
});

test('signing out discards the idempotency key', async () => {
  await renderSheet();
  await screen.findByRole('radio');
  screen.unmount();
  await renderApp({ isSignedIn: false });
  screen.unmount();

  await renderSheet();

  await screen.findByRole('radio');
  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

test('Retry after a failure uses a new idempotency key', async () => {
  mockApi.onPost(CONFIRM_URL).reply(200, declined);
  await renderSheet();
  await pressButton('Get transfer details');
  mockApi.onPost('/payments').reply(200, createPayment({ id: 'payment-2' }));

  await pressButton('Retry');

  await screen.findByRole('radio');
  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

test('a declined payment goes to the crash reporter', async () => {
  mockApi.onPost('/payments').reply(200, declined);

  const { crashReporter } = await renderSheet();

  await screen.findByText('Your card was declined');
  expect(crashReporter.captureError).toHaveBeenCalledWith(
    new Error('deposit payment payment-1 was declined'),
    { operation: 'settle_payment' },
  );
});

test('a lost response is resolved by a recheck, without a second confirmation', async () => {
  mockApi.onPost(CONFIRM_URL).networkError();
  mockApi.onGet(PAYMENT_URL).reply(200, createPayment({ status: 'succeeded' }));
  await renderSheet();

  await pressButton('Get transfer details');

  await waitFor(() => expect(onSucceeded).toHaveBeenCalledTimes(1));
  expect(getRequestBodies('post', CONFIRM_URL)).toHaveLength(1);
});

test('a failed confirmation offers Retry and goes to the crash reporter', async () => {
  mockApi.onPost(CONFIRM_URL).reply(...createProblem(503, 'internal_error'));
  const { crashReporter } = await renderSheet();

  await pressButton('Get transfer details');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(crashReporter.captureError).toHaveBeenCalledWith(expect.any(Error), {
    operation: 'confirm_payment',
    code: 'internal_error',
  });
});

test('the sheet cannot be closed while a confirmation is running', async () => {
  mockApi.onPost(CONFIRM_URL).reply(createDeferredResponse().reply);
  await renderSheet();

  await pressButton('Get transfer details');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled(),
  );
});

test('paying is disabled offline', async () => {
  await renderSheet();
  const button = await screen.findByRole('button', {
    name: 'Get transfer details',
  });

  await setOnline(false);

  expect(button).toBeDisabled();
});

test('a pending card payment asks the user not to pay again', async () => {
  mockApi.onPost('/payments').reply(200, pendingCard);
  await renderSheet();

  expect(await screen.findByText('Confirming your payment')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('pending payments are rechecked at launch and on return to the foreground', async () => {
  const recheck = jest.fn((): [number, object] => [200, pendingCard]);
  mockApi
    .onGet('/payments/pending')
    .reply(200, { items: [pendingCard], nextCursor: null });
  mockApi.onGet(PAYMENT_URL).reply(recheck);
  await renderApp({ isSignedIn: true });
  await waitFor(() => expect(recheck).toHaveBeenCalledTimes(1));

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(recheck).toHaveBeenCalledTimes(2));
});
