import { fireEvent, screen } from '@testing-library/react-native';

import { createProblem, mockApi, renderApp, setOnline } from '../../testing';

const options = {
  tab: 'MyPage',
  route: { name: 'DeleteAccount' },
  isSignedIn: true,
} as const;

async function openConfirmation() {
  const dependencies = await renderApp(options);
  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  return dependencies;
}

test('says what is retained before deleting', async () => {
  await openConfirmation();

  expect(
    await screen.findByText(
      /We keep your contracts, signatures and payment records/,
    ),
  ).toBeOnTheScreen();
  expect(mockApi.history.delete).toEqual([]);
});

test('signs out after deletion', async () => {
  mockApi.onDelete('/me').reply(204);
  const { secureStorage } = await openConfirmation();

  fireEvent.press(screen.getByRole('button', { name: 'Delete permanently' }));

  expect(
    await screen.findByText('Your account has been deleted'),
  ).toBeOnTheScreen();
  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});

test('names what prevents the deletion', async () => {
  mockApi
    .onDelete('/me')
    .reply(...createProblem(409, 'deletion_blocked_by_refund'));
  await openConfirmation();

  fireEvent.press(screen.getByRole('button', { name: 'Delete permanently' }));

  expect(
    await screen.findByText(/We still owe you a refund/),
  ).toBeOnTheScreen();
});

test('disables deletion while offline', async () => {
  await renderApp({ ...options, isOnline: false });

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('disables the open confirmation when the connection is lost', async () => {
  await openConfirmation();

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Delete permanently' }),
  ).toBeDisabled();
});

test('a rejected session closes the confirmation', async () => {
  mockApi.onDelete('/me').reply(...createProblem(401, 'unauthenticated'));
  await openConfirmation();

  fireEvent.press(screen.getByRole('button', { name: 'Delete permanently' }));
  await screen.findByText('Welcome to Ruri');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  expect(screen.queryByText('Delete permanently')).toBeNull();
});
