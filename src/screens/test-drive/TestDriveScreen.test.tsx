import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createDeferredResponse,
  createProblem,
  createText,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockCatalogue,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';
import {
  createBooking,
  createSlot,
  createStore,
  mockBookings,
} from '../../testing/testDriveFixture';

const sapporo = createStore({
  id: 'sapporo',
  name: createText('Ruri Sapporo'),
  prefecture: '北海道',
  lat: 43.06,
  lng: 141.35,
  modelIds: ['takane'],
});
const slots = [
  createSlot('2027-04-03T10:00', 1),
  createSlot('2027-04-03T11:00', 2),
  createSlot('2027-04-05T14:00'),
];

beforeEach(() => {
  mockCatalogue();
  mockBookings();
  mockApi.onGet('/stores').reply(200, { items: [sapporo, createStore()] });
  mockApi.onGet('/stores/tokyo/slots').reply(200, { items: slots });
  mockApi.onPost('/test-drive-bookings').reply(201, createBooking());
});

function renderTestDrive(options = {}, params = {}) {
  return renderApp({
    route: { name: 'TestDrive', params },
    isSignedIn: true,
    ...options,
  });
}

async function listStoreNames() {
  const names = await screen.findAllByText(/^Ruri (Tokyo|Sapporo)$/);
  return names.map(name => name.props.children);
}

async function selectRadio(name: string) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

async function selectFirstSlot(options = {}) {
  await renderTestDrive(options);
  await pressButton(/Ruri Tokyo/);
  await selectRadio('10:00, 1 left');
}

describe('stores', () => {
  test('shows a skeleton while loading', async () => {
    mockApi.onGet('/stores').reply(createDeferredResponse().reply);
    await renderTestDrive();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('without stores, says that none is open', async () => {
    mockApi.onGet('/stores').reply(200, { items: [] });
    await renderTestDrive();

    expect(await screen.findByText('No pop-up stores are open')).toBeVisible();
  });

  test('Retry loads the stores after a failure', async () => {
    mockApi.onGet('/stores').networkError();
    await renderTestDrive();
    await screen.findByText('Could not load this');
    mockApi.onGet('/stores').reply(200, { items: [sapporo] });

    await pressButton('Retry');

    expect(await listStoreNames()).toEqual(['Ruri Sapporo']);
  });

  test('with location denied, keeps the prefecture order', async () => {
    await renderTestDrive();

    expect(await listStoreNames()).toEqual(['Ruri Sapporo', 'Ruri Tokyo']);
  });

  test('with a location, sorts by distance', async () => {
    const getCurrentLocation = async () => ({
      status: 'granted',
      coordinate: { lat: 35.681, lng: 139.767 },
    });
    await renderTestDrive({ dependencies: { getCurrentLocation } });

    await screen.findByText('5.3 km');

    expect(await listStoreNames()).toEqual(['Ruri Tokyo', 'Ruri Sapporo']);
  });

  test('lists only the stores of the route’s model', async () => {
    await renderTestDrive({}, { modelId: 'minamo' });

    expect(await listStoreNames()).toEqual(['Ruri Tokyo']);
  });

  test('says when no store has the model', async () => {
    mockApi.onGet('/stores').reply(200, { items: [sapporo] });

    await renderTestDrive({}, { modelId: 'minamo' });

    expect(await screen.findByText(/No store has this model/)).toBeVisible();
  });

  test('a marker selects its card', async () => {
    await renderTestDrive();

    fireEvent(await screen.findByTestId('map'), 'markerPress', 'tokyo');

    expect(
      await screen.findByRole('button', { name: /Ruri Tokyo/, selected: true }),
    ).toBeOnTheScreen();
  });

  test('a card selects its marker', async () => {
    await renderTestDrive();

    await pressButton(/Ruri Tokyo/);

    expect(
      screen.getByTestId('map', { includeHiddenElements: true }),
    ).toHaveProp('selectedMarkerId', 'tokyo');
  });

  test('after a tile failure, the list remains', async () => {
    await renderTestDrive();

    fireEvent(await screen.findByTestId('map'), 'tileError');

    expect(
      await screen.findByText(/The map could not be loaded/),
    ).toBeVisible();
    expect(await listStoreNames()).toHaveLength(2);
  });
});

describe('booking sheet', () => {
  test('books the selected slot and shows the confirmation', async () => {
    await selectFirstSlot();

    await pressButton('Confirm booking');

    expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/test-drive-bookings')).toEqual([
      { slotId: '2027-04-03T10:00' },
    ]);
  });

  test('shows the confirmation of a booking whose response was lost', async () => {
    mockApi.onPost('/test-drive-bookings').networkError();
    await selectFirstSlot();
    mockBookings(createBooking());

    await pressButton('Confirm booking');

    expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
  });

  test('keeps the slot selected after a request that did not arrive', async () => {
    mockApi.onPost('/test-drive-bookings').networkError();
    await selectFirstSlot();

    await pressButton('Confirm booking');

    await screen.findByText(/Could not reach Ruri/);
    expect(screen.getByRole('radio', { name: '10:00, 1 left' })).toBeChecked();
  });

  test('a date with the customer’s booking leads to that booking', async () => {
    mockBookings(createBooking());
    await renderTestDrive();
    await pressButton(/Ruri Tokyo/);

    await pressButton('View booking');

    expect(getCurrentRoute()).toEqual({
      name: 'BookingDetail',
      params: { bookingId: 'booking-1' },
    });
  });

  test('a slot whose booking was cancelled can be booked again', async () => {
    mockBookings(
      createBooking({
        id: 'cancelled',
        status: 'cancelled',
        isUpcoming: false,
      }),
    );
    await selectFirstSlot();

    await pressButton('Confirm booking');

    await screen.findByText('You’re booked');
    expect(getCurrentRoute().params).toMatchObject({ bookingId: 'booking-1' });
  });

  test('disables a full slot', async () => {
    await selectFirstSlot();

    expect(screen.getByRole('radio', { name: '11:00, Full' })).toBeDisabled();
  });

  test('the calendar changes the date and clears the slot', async () => {
    await selectFirstSlot();
    await pressButton('Choose from the calendar');

    fireEvent(
      screen.getByTestId('date-picker', { includeHiddenElements: true }),
      'confirm',
      '2027-04-05',
    );

    expect(await screen.findByText('14:00')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Confirm booking' }),
    ).toBeDisabled();
  });

  test('without slots, suggests another model or store', async () => {
    mockApi.onGet('/stores/tokyo/slots').reply(200, { items: [] });
    await renderTestDrive();

    await pressButton(/Ruri Tokyo/);

    expect(await screen.findByText(/no times here/)).toBeOnTheScreen();
  });

  test('explains the limit of one booking a day', async () => {
    mockApi.onPost('/test-drive-bookings').reply(
      ...createProblem(409, 'booking_exists_on_date', {
        parameters: { date: '2027-04-03' },
      }),
    );
    await selectFirstSlot();

    await pressButton('Confirm booking');

    expect(
      await screen.findByText(/already have a test drive on 3 Apr/),
    ).toBeOnTheScreen();
  });

  test('offline, disables booking', async () => {
    await selectFirstSlot();

    await setOnline(false);

    expect(
      screen.getByRole('button', { name: 'Confirm booking' }),
    ).toBeDisabled();
  });

  test('signed out, opens Sign-in', async () => {
    await selectFirstSlot({ isSignedIn: false });

    await pressButton('Sign in and book');

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  test('submits a pending booking once after a restart', async () => {
    const pendingBooking = {
      storeId: 'tokyo',
      modelId: 'minamo',
      date: '2027-04-03',
      slotId: '2027-04-03T10:00',
    };

    await renderTestDrive({}, { pendingBooking });

    expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/test-drive-bookings')).toHaveLength(1);
  });
});
