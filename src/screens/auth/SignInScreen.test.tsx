import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';

import type { IdentityProvider } from '../../platform/types';
import {
  createProblem,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  renderApp,
} from '../../testing';
import { createUser } from '../../testing/userFixture';

const route = { name: 'SignIn' } as const;

function createAppleProvider(
  signIn: IdentityProvider['signIn'],
): IdentityProvider {
  return {
    name: 'apple',
    signIn,
    Button: props => (
      <Button title={props.accessibilityLabel} onPress={props.onPress} />
    ),
  };
}

async function signInWithApple(signIn: IdentityProvider['signIn']) {
  const dependencies = await renderApp({
    route,
    tab: 'MyPage',
    dependencies: { identityProviders: [createAppleProvider(signIn)] },
  });
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Sign in with Apple' })),
  );
  return dependencies;
}

async function submitEmail(email: string) {
  await renderApp({ route, tab: 'MyPage' });
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send sign-in link' }));
}

test('requests a link for the normalized address', async () => {
  mockApi.onPost('/auth/email-link').reply(204);

  await submitEmail(' Buyer＠Example.com ');

  expect(await screen.findByText('buyer@example.com')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/email-link')).toEqual([
    { email: 'buyer@example.com', language: 'en' },
  ]);
});

test('explains an invalid address', async () => {
  await submitEmail('buyer@example');

  expect(
    await screen.findByText('Enter an email address, such as name@example.com'),
  ).toBeOnTheScreen();
});

test('returns to the typed address with Edit', async () => {
  mockApi.onPost('/auth/email-link').reply(204);
  await submitEmail('buyer@exampel.com');

  fireEvent.press(
    await screen.findByRole('button', { name: 'Edit email address' }),
  );

  expect(getCurrentRoute().name).toBe('SignIn');
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    'buyer@exampel.com',
  );
});

test('offers code entry when the mail limit is reached', async () => {
  mockApi.onPost('/auth/email-link').reply(
    ...createProblem(429, 'too_many_sign_in_requests', {
      parameters: { retryAfterMinutes: 9 },
    }),
  );

  await submitEmail('buyer@example.com');

  expect(await screen.findByText(/try again in 9 min/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter a code' })).toBeEnabled();
});

test('disables sending while offline', async () => {
  await renderApp({ route, isOnline: false });

  expect(
    screen.getByRole('button', { name: 'Send sign-in link' }),
  ).toBeDisabled();
});

test('sends Apple’s token and authorization code', async () => {
  mockApi
    .onPost('/auth/apple')
    .reply(200, { token: 'new-token', user: createUser() });

  await signInWithApple(async () => ({
    identityToken: 'jwt',
    authorizationCode: 'code',
  }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('MyPage'));
  expect(getRequestBodies('post', '/auth/apple')).toEqual([
    { identityToken: 'jwt', authorizationCode: 'code', language: 'en' },
  ]);
});

test('sends nothing when the provider’s dialog is cancelled', async () => {
  await signInWithApple(async () => null);

  expect(mockApi.history.post).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('explains a failure of the provider', async () => {
  await signInWithApple(() => Promise.reject(new Error('native failure')));

  expect(
    await screen.findByText(
      'Could not sign in. Try again, or use your email address.',
    ),
  ).toBeOnTheScreen();
});
