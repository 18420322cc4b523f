import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Dependencies } from '../../platform/dependencies';
import {
  createOrder,
  createProblem,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
} from '../../testing';

const DELIVERY_URL = '/orders/order-1/delivery';

const savedAddress = {
  id: 'address-1',
  postcode: '2200012',
  prefecture: '神奈川県',
  city: '横浜市西区',
  street: 'みなとみらい1-1',
  building: null,
  lat: 35.45,
  lng: 139.63,
};

function renderSetup(dependencies: Partial<Dependencies> = {}) {
  return renderApp({
    isSignedIn: true,
    route: { name: 'DeliverySetup', params: { orderId: 'order-1' } },
    dependencies: {
      getCurrentLocation: async () => ({ status: 'unavailable' }),
      ...dependencies,
    },
  });
}

async function enterStreet() {
  await screen.findByDisplayValue('千代田区');
  fireEvent.changeText(screen.getByLabelText(/^Street/), '千代田1-1');
}

async function selectSavedAddress() {
  await pressButton(/Use a saved address/);
  fireEvent.press(screen.getByRole('radio', { name: /みなとみらい/ }));
}

async function saveDelivery() {
  await pressButton('Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderDetail'));
  return getRequestBodies('put', DELIVERY_URL)[0];
}

beforeEach(() => {
  mockOrders(createOrder('paid_in_full'));
  mockApi.onPut(DELIVERY_URL).reply(200, createOrder('paid_in_full'));
  mockApi.onGet('/addresses').reply(200, { items: [savedAddress] });
  mockApi.onGet('/postcodes/1000001').reply(200, {
    candidates: [{ prefecture: '東京都', city: '千代田区', town: '千代田' }],
  });
});

test('saves the address, the tapped point, the date, the band and the phone', async () => {
  await renderSetup();
  await enterStreet();
  fireEvent(screen.getByTestId('map'), 'mapPress', { lat: 35.6, lng: 139.7 });
  fireEvent.press(screen.getByRole('radio', { name: 'Tue 2 Feb' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Evening' }));

  expect(await saveDelivery()).toEqual({
    address: {
      postcode: '100-0001',
      prefecture: '東京都',
      city: '千代田区',
      street: '千代田1-1',
      building: null,
      lat: 35.6,
      lng: 139.7,
    },
    date: '2027-02-02',
    band: 'evening',
    phone: '090-1234-5678',
  });
});

test('the quoted postcode and its area are prefilled', async () => {
  await renderSetup();

  expect(await screen.findByDisplayValue('千代田区')).toBeVisible();
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('100-0001');
});

test('leaving the prefilled form does not ask about discarding it', async () => {
  await renderSetup();
  await screen.findByDisplayValue('千代田区');

  await pressButton('Back');

  expect(getCurrentRoute().name).not.toBe('DeliverySetup');
});

test('entering the quoted postcode again restores its area', async () => {
  mockApi.onGet('/postcodes/1040061').reply(200, {
    candidates: [{ prefecture: '東京都', city: '中央区', town: '銀座' }],
  });
  await renderSetup();
  await screen.findByDisplayValue('千代田区');
  fireEvent.changeText(screen.getByLabelText('Postcode'), '1040061');
  await screen.findByDisplayValue('中央区');

  fireEvent.changeText(screen.getByLabelText('Postcode'), '1000001');

  expect(await screen.findByDisplayValue('千代田区')).toBeVisible();
});

test('a saved address fills the form with its point', async () => {
  await renderSetup();

  await selectSavedAddress();

  expect(await saveDelivery()).toMatchObject({
    address: { street: 'みなとみらい1-1', lat: 35.45, lng: 139.63 },
  });
});

test('changing the postcode drops the saved address’s point', async () => {
  await renderSetup();
  await selectSavedAddress();

  fireEvent.changeText(screen.getByLabelText('Postcode'), '2200011');

  expect(await saveDelivery()).not.toHaveProperty('address.lat');
});

test('with location denied, the form alone saves an address', async () => {
  await renderSetup({ getCurrentLocation: async () => ({ status: 'denied' }) });
  await screen.findByText('Location is off. Enter the address below.');
  await enterStreet();

  expect(screen.queryByTestId('map')).toBeNull();
  expect(await saveDelivery()).not.toHaveProperty('address.lat');
});

test('failed tiles leave the form alone', async () => {
  await renderSetup();

  fireEvent(await screen.findByTestId('map'), 'tileError');

  expect(screen.getByText(/^The map could not load/)).toBeVisible();
  expect(screen.queryByTestId('map')).toBeNull();
});

test.each([
  ['2027-02-04', 'Thu, 4 Feb 2027'],
  ['2027-02-03', 'We do not deliver on Wed 3 Feb. Please choose another date.'],
])('picking %s shows "%s"', async (date, expectedText) => {
  await renderSetup();
  await pressButton('Preferred date');

  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('before full payment, the address is saved without a date', async () => {
  mockOrders(createOrder('confirmed'));
  await renderSetup();
  await enterStreet();

  expect(screen.getByText(/once you have paid in full/)).toBeVisible();
  expect(await saveDelivery()).toMatchObject({ date: null });
});

test.each([
  [
    'delivery_not_available',
    'address.postcode',
    'Delivery not available; contact support',
  ],
  ['delivery_band_more_expensive', 'address.postcode', /¥33,000 more/],
  ['invalid_field', 'address.lat', /outside Japan/],
  ['delivery_date_unavailable', 'date', /no longer available/],
])('%s on %s is explained', async (code, field, expectedMessage) => {
  const parameters = { differenceJpy: 33_000 };
  mockApi
    .onPut(DELIVERY_URL)
    .reply(...createProblem(422, code, { field, parameters }));
  await renderSetup();
  await enterStreet();

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a scheduled delivery refers the customer to support', async () => {
  mockOrders(createOrder('delivery_scheduled'));
  await renderSetup();

  await pressButton('Contact support');

  expect(getCurrentRoute().name).toBe('Support');
});
