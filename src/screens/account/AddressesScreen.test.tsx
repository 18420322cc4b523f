import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createProblem,
  getRequestBodies,
  mockApi,
  pressButton,
  renderApp,
} from '../../testing';
import { createAddress } from '../../testing/userFixture';

const options = {
  tab: 'MyPage',
  route: { name: 'Addresses' },
  isSignedIn: true,
} as const;

function mockAddresses(...items: object[]) {
  mockApi.onGet('/addresses').reply(200, { items, nextCursor: null });
}

function mockPostcode(
  postcode: string,
  prefecture: string,
  city: string,
  town: string,
) {
  mockApi.onGet(`/postcodes/${postcode}`).reply(200, {
    postcode,
    candidates: [{ prefecture, city, town, isDeliverable: true }],
  });
}

async function openNewAddressForm() {
  mockAddresses();
  mockPostcode('1000001', '東京都', '千代田区', '千代田');
  mockPostcode('5300001', '大阪府', '大阪市北区', '梅田');
  await renderApp(options);
  fireEvent.press(await screen.findByRole('button', { name: 'Add address' }));
}

async function enterPostcode(postcode: string, expectedCity: string) {
  fireEvent.changeText(await screen.findByLabelText(/postcode/i), postcode);
  await waitFor(() =>
    expect(screen.getByLabelText('City')).toHaveDisplayValue(expectedCity),
  );
}

test('hides Add address when the list fails to load', async () => {
  mockApi.onGet('/addresses').networkError();
  await renderApp(options);

  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.queryByRole('button', { name: 'Add address' })).toBeNull();
});

test('shows the empty state', async () => {
  mockAddresses();

  await renderApp(options);

  expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
});

test('lists an added address', async () => {
  await openNewAddressForm();
  await enterPostcode('１００－０００１', '千代田区');
  fireEvent.changeText(screen.getByLabelText('Street'), '千代田1-1');
  mockApi.onPost('/addresses').reply(200, createAddress());
  mockAddresses(createAddress());

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('東京都千代田区千代田1-1')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/addresses')).toEqual([
    {
      postcode: '100-0001',
      prefecture: '東京都',
      city: '千代田区',
      street: '千代田1-1',
      building: null,
    },
  ]);
});

test('replaces a postcode’s suggestion but not typed text', async () => {
  await openNewAddressForm();
  await enterPostcode('1000001', '千代田区');
  fireEvent.changeText(screen.getByLabelText('Street'), '梅田1-1');

  await enterPostcode('5300001', '大阪市北区');

  expect(screen.getByLabelText('Street')).toHaveDisplayValue('梅田1-1');
});

test('asks for the number after a suggested town', async () => {
  await openNewAddressForm();
  await enterPostcode('1000001', '千代田区');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByText('Add the block and house number'),
  ).toBeOnTheScreen();
});

test('a new postcode replaces a saved address’s prefecture and city', async () => {
  mockAddresses(createAddress());
  mockPostcode('5300001', '大阪府', '大阪市北区', '梅田');
  await renderApp(options);
  fireEvent.press(await screen.findByRole('button', { name: /^Edit address/ }));

  await enterPostcode('5300001', '大阪市北区');

  expect(screen.getByText('Osaka')).toBeOnTheScreen();
});

test('refuses a prefecture that does not match the postcode', async () => {
  await openNewAddressForm();
  await enterPostcode('5300001', '大阪市北区');
  fireEvent.press(screen.getByText('Osaka'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Hokkaido' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByText('This prefecture does not match the postcode'),
  ).toBeOnTheScreen();
});

test.each([
  ['keeps', 'Building', 35.68],
  ['drops', 'Street', undefined],
])('%s the map point when %s changes', async (_, label, expectedLat) => {
  mockAddresses(createAddress({ lat: 35.68, lng: 139.75 }));
  await renderApp(options);
  fireEvent.press(await screen.findByRole('button', { name: /^Edit address/ }));
  fireEvent.changeText(await screen.findByLabelText(label), '2-2');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
  expect(JSON.parse(mockApi.history.put[0]?.data).lat).toBe(expectedLat);
});

test('deletes an address after confirmation', async () => {
  mockAddresses(createAddress());
  mockApi.onDelete('/addresses/address-1').reply(204);
  await renderApp(options);
  fireEvent.press(
    await screen.findByRole('button', { name: /^Delete address/ }),
  );
  mockAddresses();

  fireEvent.press(screen.getByLabelText('Delete'));

  expect(await screen.findByText('Address deleted')).toBeOnTheScreen();
  expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
});

test('a rejected session hides the address that was being deleted', async () => {
  mockAddresses(createAddress());
  mockApi.onDelete().reply(...createProblem(401, 'unauthenticated'));
  await renderApp(options);
  await pressButton(/^Delete address/);
  fireEvent.press(screen.getByLabelText('Delete'));
  await screen.findByText('Welcome to Ruri');

  await pressButton('Close');

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  expect(screen.queryByText(/千代田区/)).toBeNull();
});
