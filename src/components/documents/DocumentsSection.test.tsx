import { fireEvent, screen } from '@testing-library/react-native';

import type { DocumentSummary } from '../../hooks/useDocuments';
import {
  createOrder,
  createProblem,
  getCurrentRoute,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';
import { createShopOrder, mockShopOrders } from '../../testing/shopFixture';

const receipt: DocumentSummary = {
  id: 'document-3',
  kind: 'receipt',
  number: 'R100001-3',
  paymentKind: 'deposit',
  amountJpy: 50_000,
  isVoid: false,
  issuedAt: '2027-04-01T03:00:00Z',
};

async function renderOrder(status: number, response: unknown) {
  mockOrders(createOrder('confirmed'));
  mockApi.onGet('/documents').reply(status, response);
  await renderApp({
    route: { name: 'OrderDetail', params: { orderId: 'order-1' } },
    isSignedIn: true,
  });
}

test('lists a receipt with its date and amount', async () => {
  await renderOrder(200, { documents: [receipt] });

  expect(
    await screen.findByRole('button', { name: /Deposit receipt/ }),
  ).toHaveTextContent(/1 Apr 2027 · ¥50,000/);
});

test('marks a void receipt', async () => {
  await renderOrder(200, { documents: [{ ...receipt, isVoid: true }] });

  expect(await screen.findByText('Void · ¥50,000')).toBeVisible();
});

test('opens the pressed document', async () => {
  mockApi
    .onGet('/documents/document-3')
    .reply(200, { fileName: 'Receipt', html: '<p>Receipt</p>' });
  await renderOrder(200, { documents: [receipt] });

  await pressButton(/Deposit receipt/);
  await screen.findByTestId('web-view');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Document',
    params: { kind: 'receipt', source: { documentId: 'document-3' } },
  });
});

test('says when a paid shop order gets its invoice', async () => {
  mockShopOrders(createShopOrder({ status: 'paid' }));
  mockApi.onGet('/documents').reply(200, { documents: [receipt] });

  await renderApp({
    route: { name: 'ShopOrderDetail', params: { shopOrderId: 'shop-order-1' } },
    isSignedIn: true,
  });

  expect(await screen.findByText(/when your order ships/)).toBeVisible();
});

test('retries a failed list', async () => {
  await renderOrder(...createProblem(500, 'internal_error'));
  await screen.findByRole('button', { name: 'Retry' });
  mockApi.onGet('/documents').reply(200, { documents: [receipt] });

  await pressButton('Retry');

  expect(await screen.findByText('Deposit receipt')).toBeVisible();
});

test('says that the list loads on reconnection', async () => {
  await renderOrder(...createProblem(500, 'internal_error'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  await setOnline(false);

  fireEvent.press(retryButton);

  expect(
    await screen.findByText('This will load when you are back online.'),
  ).toBeVisible();
});
