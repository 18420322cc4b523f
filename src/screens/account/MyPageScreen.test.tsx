import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createDeferredResponse,
  getRequestBodies,
  mockApi,
  renderApp,
  setOnline,
} from '../../testing';
import { FakeWebSocket } from '../../testing/fakeWebSocket';
import { createUser } from '../../testing/userFixture';

async function renderSignedIn(user = createUser()) {
  mockApi.onGet('/me').reply(200, user);
  const dependencies = await renderApp({ tab: 'MyPage', isSignedIn: true });
  await screen.findByText('ABCD2345');
  return dependencies;
}

async function signOut() {
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  // The sheet's button has a label, and the row has only text.
  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Signed out');
}

test('invites sign-in and keeps settings and legal pages while signed out', async () => {
  await renderApp({ tab: 'MyPage' });

  for (const name of [
    'Sign in',
    /Language/,
    /Theme/,
    'Contact support',
    'Privacy policy',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByText('Delete account')).toBeNull();
});

test('shows a skeleton while the profile loads', async () => {
  mockApi.onGet('/me').reply(createDeferredResponse().reply);

  await renderApp({ tab: 'MyPage', isSignedIn: true });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('keeps Sign out available when the profile fails to load', async () => {
  mockApi.onGet('/me').networkError();

  await renderApp({ tab: 'MyPage', isSignedIn: true });

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('asks for a missing profile', async () => {
  await renderSignedIn(
    createUser({ nameKanji: null, nameKana: null, phone: null }),
  );

  expect(screen.getByText('Add your details')).toBeOnTheScreen();
});

test('copies the referral code', async () => {
  await renderSignedIn();

  fireEvent.press(screen.getByRole('button', { name: 'Copy Referral code' }));

  expect(Clipboard.setString).toHaveBeenCalledWith('ABCD2345');
});

test('shares a link with the referral code', async () => {
  const { shareContent } = await renderSignedIn();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(shareContent).toHaveBeenCalledWith({
    title: 'Refer a friend',
    message:
      'Use my referral code ABCD2345 on your first Ruri, and we each receive ¥30,000.',
    url: 'https://api.ruri.test/referral?code=ABCD2345',
  });
});

test('says so when the share sheet fails to open', async () => {
  const { shareContent } = await renderSignedIn();
  jest.mocked(shareContent).mockRejectedValue(new Error('no activity'));

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(
    await screen.findByText('Could not open sharing. Please try again.'),
  ).toBeOnTheScreen();
});

test('applies a chosen language to the app and to mail', async () => {
  await renderSignedIn();

  fireEvent.press(screen.getByRole('button', { name: /Language/ }));
  fireEvent.press(screen.getByRole('radio', { name: '日本語' }));

  expect(await screen.findByText('お友達を紹介')).toBeOnTheScreen();
  await waitFor(() =>
    expect(getRequestBodies('put', '/me/language')).toEqual([
      { language: 'ja' },
    ]),
  );
});

test('applies a chosen theme', async () => {
  await renderApp({ tab: 'MyPage' });

  fireEvent.press(screen.getByRole('button', { name: /Theme/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(await screen.findByText('Get more from Ruri')).toHaveStyle({
    color: '#F1F5F9',
  });
});

describe('sign-out', () => {
  const REVOCATION = {
    url: '/auth/sign-out',
    headers: { Authorization: 'Bearer test-session-token' },
  };

  function waitForRequests(expectedRequests: object[]) {
    return waitFor(() =>
      expect(mockApi.history.post).toMatchObject(expectedRequests),
    );
  }

  test('revokes the session’s token', async () => {
    await renderSignedIn();

    await signOut();

    await waitForRequests([REVOCATION]);
  });

  test('removes the token when the server is unreachable', async () => {
    mockApi.onPost('/auth/sign-out').networkError();
    const { secureStorage } = await renderSignedIn();

    await signOut();

    expect(await secureStorage.getItem('sessionToken')).toBeNull();
  });

  test('closes the connection for live updates', async () => {
    await renderSignedIn();

    await signOut();

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
  });

  test('while offline revokes the token on reconnection', async () => {
    await renderSignedIn();
    await setOnline(false);
    await signOut();
    expect(mockApi.history.post).toEqual([]);

    await setOnline(true);

    await waitForRequests([REVOCATION]);
  });

  test('repeats a failed revocation after a restart', async () => {
    mockApi.onPost('/auth/sign-out').networkError();
    const { secureStorage } = await renderSignedIn();
    await signOut();
    await waitForRequests([REVOCATION]);
    screen.unmount();

    await renderApp({ dependencies: { secureStorage } });

    await waitForRequests([REVOCATION, REVOCATION]);
  });

  test('discards the token once it is revoked', async () => {
    mockApi.onPost('/auth/sign-out').reply(204);
    const { secureStorage } = await renderSignedIn();

    await signOut();

    await waitFor(async () =>
      expect(await secureStorage.getItem('tokensToRevoke')).toBe('[]'),
    );
  });
});
