import { screen, waitFor, within } from '@testing-library/react-native';

import { en } from '../../i18n/resources';
import {
  createProblem,
  getCurrentRoute,
  mockApi,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';
import { createBooking } from '../../testing/testDriveFixture';

const BOOKING_URL = '/test-drive-bookings/booking-1';
const cancelledBooking = createBooking({
  status: 'cancelled',
  isUpcoming: false,
  canCancel: false,
});

async function renderBooking(booking = createBooking()) {
  mockApi.onGet(BOOKING_URL).reply(200, booking);
  await renderApp({
    route: { name: 'BookingDetail', params: { bookingId: 'booking-1' } },
    isSignedIn: true,
  });
  await screen.findByText('Ruri Tokyo');
}

test('shows the cancellation deadline in Japan time', async () => {
  await renderBooking();

  expect(
    screen.getByText(
      'You can cancel until 3 Apr, 08:00 (2 hours before the start).',
    ),
  ).toBeOnTheScreen();
});

test('cancels after a confirmation', async () => {
  await renderBooking();
  mockApi.onPost(`${BOOKING_URL}/cancel`).reply(200, cancelledBooking);
  mockApi.onGet(BOOKING_URL).reply(200, cancelledBooking);

  await pressButton('Cancel booking');
  await pressButton('Cancel test drive');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('closes the confirmation when a cancellation’s response was lost', async () => {
  await renderBooking();
  mockApi.onPost(`${BOOKING_URL}/cancel`).networkError();
  mockApi.onGet(BOOKING_URL).reply(200, cancelledBooking);

  await pressButton('Cancel booking');
  await pressButton('Cancel test drive');

  await screen.findByText('Cancelled', { includeHiddenElements: true });
  await waitFor(() =>
    expect(screen.queryByText('Cancel this test drive?')).toBeNull(),
  );
});

test('offline, the confirmation says when cancelling works again', async () => {
  await renderBooking();
  await pressButton('Cancel booking');

  await setOnline(false);

  const sheet = within(screen.getByLabelText('Cancel this test drive?'));
  expect(
    await sheet.findByText(en.common.offline.actionUnavailable),
  ).toBeOnTheScreen();
});

test('after the deadline, leads to Support', async () => {
  await renderBooking(createBooking({ canCancel: false }));

  await pressButton(en.account.support.title);

  expect(getCurrentRoute().name).toBe('Support');
});

test('shows the 2-hour rule when the deadline passes while the screen is open', async () => {
  await renderBooking();
  mockApi
    .onPost(`${BOOKING_URL}/cancel`)
    .reply(...createProblem(409, 'cancellation_closed'));

  await pressButton('Cancel booking');
  await pressButton('Cancel test drive');

  expect(
    await screen.findByText(/Cancellation closes 2 hours before/),
  ).toBeOnTheScreen();
});

test('offline, disables cancellation', async () => {
  await renderBooking();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

test('explains a cancellation by the store', async () => {
  await renderBooking({ ...cancelledBooking, isCancelledByStore: true });

  expect(screen.getByText(/the store had to cancel/)).toBeOnTheScreen();
});
