import type { SecureStorage } from '../platform/types';
import { httpClient } from './httpClient';

const STORAGE_KEY = 'tokensToRevoke';

async function readTokens(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
}

function writeTokens(storage: SecureStorage, tokens: string[]): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

/** Stores `token` until the server has revoked its session, also across restarts. */
export async function enqueueRevocation(
  storage: SecureStorage,
  token: string,
): Promise<void> {
  await writeTokens(storage, [...(await readTokens(storage)), token]);
}

/** Rejects at the first failure, which leaves the remaining tokens queued. */
export async function revokeQueuedSessions(
  storage: SecureStorage,
): Promise<void> {
  for (const token of await readTokens(storage)) {
    await httpClient.post('/auth/sign-out', undefined, {
      headers: { Authorization: `Bearer ${token}` },
    });
    // Read again, because a sign-out during the request adds a token.
    const queuedTokens = await readTokens(storage);
    await writeTokens(
      storage,
      queuedTokens.filter(queuedToken => queuedToken !== token),
    );
  }
}
