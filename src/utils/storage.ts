import AsyncStorage from '@react-native-async-storage/async-storage';

/** Reads a value saved by `writeStoredJson`. Secrets belong in `secureStorage` instead. */
export async function readStoredJson<Value>(
  key: string,
): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

/** Saves `value` under `key`; `null` removes the entry. */
export function writeStoredJson(key: string, value: unknown): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value));
}
