import { randomUUID } from 'expo-crypto';

import { readStoredJson, writeStoredJson } from './storage';
import { createUserStorageKey } from './userStorage';

/** Returns the key stored for `scope`, after storing a new one if there is none. It survives restarts. */
export async function getIdempotencyKey(scope: string): Promise<string> {
  const storageKey = createUserStorageKey('idempotencyKey', scope);
  const key = (await readStoredJson<string>(storageKey)) ?? randomUUID();
  await writeStoredJson(storageKey, key);
  return key;
}

/** Call once the result is final, so that the next attempt is a new request. */
export function deleteIdempotencyKey(scope: string): Promise<void> {
  return writeStoredJson(createUserStorageKey('idempotencyKey', scope), null);
}
