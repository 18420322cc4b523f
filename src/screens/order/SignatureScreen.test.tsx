import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { SignaturePadProps } from '../../platform/types';
import {
  createOrder,
  createProblem,
  getCurrentRoute,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
} from '../../testing';

const SIGNATURE_URL = '/orders/order-1/signature';
const SIGNATURE = 'data:image/png;base64,AAAA';

let padImage: string | null;

function FakeSignaturePad({ ref, ...props }: SignaturePadProps) {
  useImperativeHandle(ref, () => ({
    clear: () => {
      padImage = null;
    },
    readSignature: async () => padImage,
  }));
  return <View testID="pad" {...props} />;
}

function renderSignature() {
  return renderApp({
    isSignedIn: true,
    route: { name: 'Signature', params: { orderId: 'order-1' } },
    dependencies: { SignaturePad: FakeSignaturePad },
  });
}

async function openPad() {
  await renderSignature();
  await pressButton('Scroll to the end');
  await pressButton('Agree and sign');
  fireEvent.changeText(screen.getByLabelText('Full name'), '山田太郎');
}

function scrollContract(y: number) {
  fireEvent.scroll(screen.getByText('abc'), {
    nativeEvent: {
      contentOffset: { y },
      layoutMeasurement: { height: 500 },
      contentSize: { height: 2000 },
    },
  });
}

function resizePadFrame(height: number) {
  fireEvent(screen.getByTestId('pad'), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

beforeEach(() => {
  padImage = SIGNATURE;
  mockOrders(createOrder('awaiting_signature'));
  mockApi
    .onGet('/orders/order-1/contract')
    .reply(200, { text: 'abc', hash: 'not the hash of the text' });
});

test.each([
  [700, 'Scroll to the end'],
  [1500, 'Agree and sign'],
])('at scroll offset %i of 1500, the action is "%s"', async (offset, name) => {
  await renderSignature();
  await screen.findByText('abc');

  scrollContract(offset);

  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('acceptance check 6: confirming a blank pad shows an error and sends nothing', async () => {
  await openPad();
  await pressButton('Clear');

  await pressButton('Confirm');

  expect(await screen.findByText('Please draw your signature.')).toBeVisible();
  expect(mockApi.history.post).toHaveLength(0);
});

test('Confirm sends the image, the name and the hash of the displayed text', async () => {
  mockApi.onPost(SIGNATURE_URL).reply(200, createOrder('awaiting_deposit'));
  await openPad();

  await pressButton('Confirm');

  await waitFor(() => expect(getCurrentRoute().name).toBe('DepositPayment'));
  expect(Object.fromEntries(mockApi.history.post[0]!.data)).toEqual({
    signature: SIGNATURE,
    signedName: '山田太郎',
    contractHash:
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

test.each([
  [
    'signed_name_mismatch',
    'signedName',
    'Enter your name as registered: 髙橋 太郎',
  ],
  [
    'signature_blank',
    'signature',
    'Please draw your full signature, a little larger.',
  ],
])('%s is explained, and the name is kept', async (code, field, message) => {
  const parameters = { registeredName: '髙橋 太郎' };
  mockApi
    .onPost(SIGNATURE_URL)
    .reply(...createProblem(422, code, { field, parameters }));
  await openPad();

  await pressButton('Confirm');

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('山田太郎');
});

test('a failed request shows its cause', async () => {
  mockApi.onPost(SIGNATURE_URL).timeout();
  await openPad();

  await pressButton('Confirm');

  expect(
    await screen.findByText('This is taking too long. Please try again.'),
  ).toBeOnTheScreen();
});

test('a pad with strokes keeps its height when its frame shrinks', async () => {
  await openPad();
  resizePadFrame(203);
  fireEvent(screen.getByTestId('pad'), 'strokeStart');

  resizePadFrame(103);

  expect(screen.getByTestId('pad')).toHaveStyle({ minHeight: 200 });
});

test('a response lost after the server committed still leads to Deposit Payment', async () => {
  mockApi.onPost(SIGNATURE_URL).networkError();
  await openPad();
  mockOrders(createOrder('awaiting_deposit'));

  await pressButton('Confirm');

  await waitFor(() => expect(getCurrentRoute().name).toBe('DepositPayment'));
});

test('a contract that fails to load offers Retry and cannot be accepted', async () => {
  mockApi.onGet('/orders/order-1/contract').networkError();
  await renderSignature();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText('Scroll to the end')).toBeNull();
});
