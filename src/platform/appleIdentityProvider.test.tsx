import { render, screen } from '@testing-library/react-native';
import {
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';

import { appleIdentityProvider } from './appleIdentityProvider';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
}));

function resolveSignIn(credential: Partial<AppleAuthenticationCredential>) {
  jest
    .mocked(signInAsync)
    .mockResolvedValue(credential as AppleAuthenticationCredential);
}

function rejectSignIn(code: string) {
  jest
    .mocked(signInAsync)
    .mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('returns the identity token and the authorization code', async () => {
  resolveSignIn({ identityToken: 'jwt', authorizationCode: 'code' });

  expect(await appleIdentityProvider.signIn()).toEqual({
    identityToken: 'jwt',
    authorizationCode: 'code',
  });
});

test('returns null when the user cancels', async () => {
  rejectSignIn('ERR_REQUEST_CANCELED');

  expect(await appleIdentityProvider.signIn()).toBeNull();
});

test('rejects when the request fails', async () => {
  rejectSignIn('ERR_REQUEST_FAILED');

  await expect(appleIdentityProvider.signIn()).rejects.toThrow(
    'ERR_REQUEST_FAILED',
  );
});

test('rejects a credential without an identity token', async () => {
  resolveSignIn({ identityToken: null });

  await expect(appleIdentityProvider.signIn()).rejects.toThrow(
    'without identityToken',
  );
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a button with disabled=%s calls onPress %i times',
  (disabled, expectedCount) => {
    const onPress = jest.fn();
    render(
      <appleIdentityProvider.Button
        accessibilityLabel="Apple"
        colorScheme="light"
        disabled={disabled}
        onPress={onPress}
      />,
    );

    screen.getByLabelText('Apple').props.onPress();

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
