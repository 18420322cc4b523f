import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';

/** Returns a storage key whose entry is removed at sign-out. */
export function createUserStorageKey(...parts: string[]): string {
  return KEY_PREFIX + parts.join(':');
}

export async function clearUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(key => key.startsWith(KEY_PREFIX)),
  );
}
