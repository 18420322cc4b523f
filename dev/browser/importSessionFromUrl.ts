import { SESSION_TOKEN_KEY } from '../../src/context/SessionContext';
import { browserSecureStorage } from './browserSecureStorage';

/** Stores the token in `?session=`, which the dev page and the e2e fixtures add to sign in. */
export async function importSessionFromUrl(): Promise<void> {
  const url = new URL(location.href);
  const token = url.searchParams.get('session');
  if (token !== null) {
    await browserSecureStorage.setItem(SESSION_TOKEN_KEY, token);
    url.searchParams.delete('session');
    history.replaceState(null, '', url);
  }
}
