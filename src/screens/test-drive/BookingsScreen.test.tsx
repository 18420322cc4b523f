import { screen } from '@testing-library/react-native';

import {
  createDeferredResponse,
  getCurrentRoute,
  mockApi,
  pressButton,
  renderApp,
} from '../../testing';
import { createBooking, mockBookings } from '../../testing/testDriveFixture';

function renderBookings(isSignedIn = true) {
  return renderApp({
    route: { name: 'Bookings', params: undefined },
    isSignedIn,
  });
}

test('signed out, invites sign-in', async () => {
  await renderBookings(false);

  expect(screen.getByText('Sign in to see your bookings')).toBeVisible();
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/test-drive-bookings').reply(createDeferredResponse().reply);
  await renderBookings();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('without bookings, leads to Test Drive', async () => {
  mockBookings();
  await renderBookings();
  await screen.findByText('No test drives yet');

  await pressButton('Book a test drive');

  expect(getCurrentRoute().name).toBe('TestDrive');
});

test('Retry loads the list after a failure', async () => {
  mockApi.onGet('/test-drive-bookings').networkError();
  await renderBookings();
  await screen.findByText('Could not load this');
  mockBookings(createBooking());

  await pressButton('Retry');

  expect(await screen.findByText('10:00–10:45')).toBeOnTheScreen();
});

test('separates upcoming bookings from the others', async () => {
  mockBookings(
    createBooking(),
    createBooking({ id: 'booking-2', isUpcoming: false }),
    createBooking({ id: 'booking-3', isUpcoming: false, status: 'attended' }),
  );
  await renderBookings();

  const texts = await screen.findAllByText(
    /^(Upcoming|Past.*|Booked|Ended|Attended)$/,
  );

  expect(texts.map(text => text.props.children)).toEqual([
    'Upcoming',
    'Booked',
    'Past and cancelled',
    'Ended',
    'Attended',
  ]);
});
