import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import { createKeychainStorage } from './keychainStorage';

const mockItems = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getAllGenericPasswordServices: async () => [...mockItems.keys()],
  getGenericPassword: async ({ service }: { service: string }) =>
    mockItems.has(service) && { password: mockItems.get(service) },
  resetGenericPassword: async ({ service }: { service: string }) =>
    mockItems.delete(service),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockItems.set(service, password);
    return { service };
  }),
}));

beforeEach(async () => {
  mockItems.clear();
  await AsyncStorage.clear();
});

test('clears the items of an earlier installation on first launch', async () => {
  mockItems.set('session', 'stale-token');

  expect(await createKeychainStorage().getItem('session')).toBeNull();
});

test('keeps an item across launches', async () => {
  await createKeychainStorage().setItem('session', 'token');

  expect(await createKeychainStorage().getItem('session')).toBe('token');
});

test('removes an item', async () => {
  const storage = createKeychainStorage();
  await storage.setItem('session', 'token');

  await storage.removeItem('session');

  expect(await storage.getItem('session')).toBeNull();
});

test('excludes items from transfer to another device', async () => {
  await createKeychainStorage().setItem('session', 'token');

  expect(
    jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain reports a failed write', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(
    createKeychainStorage().setItem('session', 'token'),
  ).rejects.toThrow('setGenericPassword failed for key session');
});
