import { screen } from '@testing-library/react-native';

import type { Schemas } from '../../services/api';
import {
  createOrder,
  createProblem,
  createText,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';

const params = { orderId: 'order-1' };
const route = { name: 'RegistrationDocuments', params } as const;
const SEAL_PATH = '/orders/order-1/registration-documents/seal_certificate';

function createOrderWithSeal(
  overrides: Partial<Schemas['RegistrationDocument']> = {},
) {
  const order = createOrder('confirmed', {
    nextStep: {
      action: 'send_documents',
      actor: 'customer',
      dueDate: '2099-03-02',
    },
  });
  Object.assign(
    order.registrationDocuments[0]!,
    { status: 'to_send' },
    overrides,
  );
  return order;
}

async function renderDocuments(order = createOrderWithSeal()) {
  mockOrders(order);
  await renderApp({ isSignedIn: true, route });
  await screen.findByText('Seal certificate');
}

beforeEach(() => {
  mockApi.onGet('/seller').reply(200, {
    name: createText('Ruri Inc.'),
    address: createText('1-1 Marunouchi'),
  });
});

test('says how to get an unsent document, how long it is valid and when to post it', async () => {
  await renderDocuments();

  expect(screen.getByText(/city or ward office/)).toBeOnTheScreen();
  expect(
    screen.getByText('3 months from its date of issue.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Post by Mon 2 Mar')).toBeOnTheScreen();
});

test('shows the seller’s postal address', async () => {
  await renderDocuments();

  expect(
    await screen.findByText('1-1 Marunouchi\nRuri Inc.'),
  ).toBeOnTheScreen();
});

test('says that a deadline has passed', async () => {
  await renderDocuments(createOrderWithSeal({ dueDate: '2020-03-02' }));

  expect(screen.getByText(/^Was due Mon,? 2 Mar 2020$/)).toBeOnTheScreen();
});

test('marks a document as sent', async () => {
  mockApi.onPut(SEAL_PATH).reply(200, createOrderWithSeal({ status: 'sent' }));
  await renderDocuments();

  await pressButton('Mark as sent: Seal certificate');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(getRequestBodies('put', SEAL_PATH)).toEqual([{ isSent: true }]);
});

test('undoes a mistaken mark', async () => {
  mockApi.onPut(SEAL_PATH).reply(200, createOrderWithSeal());
  await renderDocuments(createOrderWithSeal({ status: 'sent' }));

  await pressButton('Mark as not sent: Seal certificate');

  expect(await screen.findByText('To send')).toBeOnTheScreen();
  expect(getRequestBodies('put', SEAL_PATH)).toEqual([{ isSent: false }]);
});

test('shows why a document was returned', async () => {
  await renderDocuments(
    createOrderWithSeal({
      status: 'returned',
      returnReason: 'It has expired.',
    }),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/It has expired\./);
});

test('shows a refused change', async () => {
  mockApi
    .onPut(SEAL_PATH)
    .reply(...createProblem(409, 'invalid_document_status'));
  await renderDocuments();

  await pressButton('Mark as sent: Seal certificate');

  expect(
    await screen.findByText('We have already received this document.'),
  ).toBeOnTheScreen();
});

test('disables marking while offline', async () => {
  await renderDocuments();

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Mark as sent: Seal certificate' }),
  ).toBeDisabled();
});

test('has nothing to send after the registration', async () => {
  mockOrders(createOrder('balance_due'));
  await renderApp({ isSignedIn: true, route });

  expect(
    await screen.findByText('There are no documents to send now'),
  ).toBeOnTheScreen();
});

test('the Orders tab has a badge and a button while a document is unsent', async () => {
  mockOrders(createOrderWithSeal());
  await renderApp({ isSignedIn: true, tab: 'Orders' });
  expect(await screen.findByLabelText('Orders (1)')).toBeOnTheScreen();

  await pressButton('Open checklist');

  expect(getCurrentRoute()).toMatchObject(route);
});
