import {
  GoogleSignin,
  type User,
} from '@react-native-google-signin/google-signin';

import { createGoogleIdentityProvider } from './googleIdentityProvider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const provider = createGoogleIdentityProvider({
  webClientId: 'web',
  iosClientId: 'ios',
});

function resolveSignIn(idToken: string | null) {
  jest
    .mocked(GoogleSignin.signIn)
    .mockResolvedValue({ type: 'success', data: { idToken } as User });
}

test('returns the identity token', async () => {
  resolveSignIn('jwt');

  expect(await provider.signIn()).toEqual({
    identityToken: 'jwt',
    authorizationCode: null,
  });
});

test("ends Google's own session, so that the next user chooses an account", async () => {
  resolveSignIn('jwt');

  await provider.signIn();

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('returns null when the user cancels', async () => {
  jest
    .mocked(GoogleSignin.signIn)
    .mockResolvedValue({ type: 'cancelled', data: null });

  expect(await provider.signIn()).toBeNull();
});

test('rejects a response without an identity token', async () => {
  resolveSignIn(null);

  await expect(provider.signIn()).rejects.toThrow('check webClientId');
});

test('rejects on a device without Play Services', async () => {
  jest
    .mocked(GoogleSignin.hasPlayServices)
    .mockRejectedValueOnce(new Error('Play services not available'));

  await expect(provider.signIn()).rejects.toThrow(
    'Play services not available',
  );
});
