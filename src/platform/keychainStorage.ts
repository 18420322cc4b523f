import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type { SecureStorage } from './types';

const INSTALL_MARKER_KEY = 'keychain.isInitialized';

// iOS keeps keychain items after an uninstall but deletes AsyncStorage, so a
// missing marker means that any item belongs to an earlier installation.
async function clearItemsOnFirstLaunch(): Promise<void> {
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) !== null) {
    return;
  }
  for (const service of await Keychain.getAllGenericPasswordServices()) {
    await Keychain.resetGenericPassword({ service });
  }
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

export function createKeychainStorage(): SecureStorage {
  const initialization = clearItemsOnFirstLaunch();
  return {
    async getItem(key) {
      await initialization;
      const credentials = await Keychain.getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await initialization;
      const result = await Keychain.setGenericPassword(key, value, {
        service: key,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword failed for key ${key}`);
      }
    },
    async removeItem(key) {
      await initialization;
      await Keychain.resetGenericPassword({ service: key });
    },
  };
}
