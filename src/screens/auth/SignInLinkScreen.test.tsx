import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { requestSignIn } from '../../navigation/signInFlow';
import {
  API_BASE_URL,
  createProblem,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  renderApp,
} from '../../testing';
import { createUser } from '../../testing/userFixture';

const options = {
  tab: 'MyPage',
  route: { name: 'SignInLink', params: { token: 'link-token' } },
} as const;

function mockVerification(user = createUser()) {
  mockApi
    .onPost('/auth/verify', { token: 'link-token' })
    .reply(200, { token: 'new-token', user });
}

test('opens the requested screen after a link arrives in the running app', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  mockVerification();
  await renderApp({ tab: 'MyPage' });
  await act(async () => requestSignIn({ name: 'Support' }));

  const listener = addListener.mock.lastCall?.[1];
  await act(async () =>
    listener?.({ url: `${API_BASE_URL}/sign-in?token=link-token` }),
  );

  await waitFor(() => expect(getCurrentRoute().name).toBe('Support'));
});

test('asks a new user for a profile', async () => {
  mockVerification(
    createUser({ nameKanji: null, nameKana: null, phone: null }),
  );

  await renderApp(options);

  expect(await screen.findByText('Tell us about yourself')).toBeOnTheScreen();
});

test.each([
  ['sign_in_link_expired', 'This link has expired'],
  ['sign_in_link_used', 'This link has already been used'],
  ['sign_in_link_invalid', 'This link is not valid'],
])('explains %s and leads to Sign-in', async (code, title) => {
  mockApi.onPost('/auth/verify').reply(...createProblem(422, code));
  await renderApp(options);
  expect(await screen.findByText(title)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Get a new link' }));

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('retries the same link after a timeout', async () => {
  mockApi.onPost('/auth/verify').timeoutOnce();
  mockVerification();
  await renderApp(options);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('MyPage'));
});

test('does not replace a session without asking', async () => {
  await renderApp({ ...options, isSignedIn: true });

  expect(
    await screen.findByText('You are already signed in'),
  ).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/verify')).toEqual([]);
});

test('switches account on request', async () => {
  mockVerification(createUser({ email: 'second@example.com' }));
  const { secureStorage } = await renderApp({ ...options, isSignedIn: true });

  fireEvent.press(
    screen.getByRole('button', { name: 'Sign out and use this link' }),
  );

  await waitFor(async () =>
    expect(await secureStorage.getItem('sessionToken')).toBe('new-token'),
  );
});
