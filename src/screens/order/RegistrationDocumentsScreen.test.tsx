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
    address: createText('〒100-0005 丸の内1-1'),
  });
});

test.each([
  ['how to get it', /city or ward office/],
  ['its validity', '3 months from its date of issue.'],
  ['its deadline', 'Post by Mon 2 Mar'],
])('an unsent document shows %s', async (_topic, text) => {
  await renderDocuments();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['to_send', 'Post your documents'],
  ['returned', 'Please send a document again'],
  ['sent', 'On their way to us'],
  ['received', 'We have everything'],
] as const)(
  'the heading for a last document that is %s is "%s"',
  async (status, name) => {
    await renderDocuments(createOrderWithSeal({ status }));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('shows no postal address once every document is received', async () => {
  await renderDocuments(createOrderWithSeal({ status: 'received' }));

  expect(screen.queryByText('Where to post them')).toBeNull();
});

test('shows the seller’s address in the lines of an envelope', async () => {
  await renderDocuments();

  expect(
    await screen.findByText('〒100-0005\n丸の内1-1\nRuri Inc.', {
      normalizer: text => text,
    }),
  ).toBeOnTheScreen();
});

test('says that a deadline has passed', async () => {
  await renderDocuments(createOrderWithSeal({ dueDate: '2020-03-02' }));

  expect(screen.getByText(/^Was due Mon,? 2 Mar$/)).toBeOnTheScreen();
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

  expect(await screen.findByText('No documents to send')).toBeOnTheScreen();
});

describe('the Orders tab, while a document is unsent', () => {
  beforeEach(async () => {
    mockOrders(createOrderWithSeal());
    await renderApp({ isSignedIn: true, tab: 'Orders' });
  });

  test('has a badge', async () => {
    expect(await screen.findByLabelText('Orders (1)')).toBeOnTheScreen();
  });

  test('opens the checklist', async () => {
    await pressButton('Open checklist');

    expect(getCurrentRoute()).toMatchObject(route);
  });
});
