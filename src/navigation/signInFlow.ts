import { CommonActions } from '@react-navigation/native';

import { readStoredJson, writeStoredJson } from '../utils/storage';
import { navigationRef } from './rootNavigation';
import type { Destination } from './types';

const STORAGE_KEY = 'destinationAfterSignIn';

/** An action requested longer ago than this would surprise the user. */
const DESTINATION_LIFETIME_MS = 60 * 60 * 1000;

interface StoredDestination {
  destination: Destination;
  requestedAt: number;
}

export function isSignInRoute({ name }: { name: string }): boolean {
  return name.startsWith('SignIn') || name === 'ProfileForm';
}

/**
 * Opens Sign-in. `destination` opens when sign-in completes, with the parameters
 * that let it finish the user's action. It is stored, because the system may
 * end the app while the user reads the sign-in mail.
 */
export function requestSignIn(destination?: Destination): void {
  if (destination) {
    const stored: StoredDestination = { destination, requestedAt: Date.now() };
    void writeStoredJson(STORAGE_KEY, stored);
  }
  navigationRef.navigate('SignIn');
}

export function discardSignInDestination(): Promise<void> {
  return writeStoredJson(STORAGE_KEY, null);
}

/** Closes the sign-in screens and opens the stored destination. Call it once the profile is complete. */
export async function completeSignIn(): Promise<void> {
  const stored = await readStoredJson<StoredDestination>(STORAGE_KEY);
  await discardSignInDestination();

  const state = navigationRef.getRootState();
  if (!state) {
    return;
  }
  const routes = state.routes.filter(route => !isSignInRoute(route));
  navigationRef.dispatch(
    CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
  );
  if (stored && Date.now() - stored.requestedAt < DESTINATION_LIFETIME_MS) {
    const { name, params } = stored.destination;
    // Replaces the parameters of the top screen if it has this name, and pushes otherwise.
    navigationRef.dispatch(CommonActions.navigate(name, params));
  }
}
