import axios from 'axios';

import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Application code calls `api`, which adds the generated types to this instance. */
export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

export function setApiBaseUrl(apiBaseUrl: string): void {
  httpClient.defaults.baseURL = apiBaseUrl;
}

export function setSessionToken(token: string | null): void {
  httpClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

const sessionRejectedListeners = new Set<() => void>();

/** Subscribes to 401 responses to the current token. Returns the unsubscribe function. */
export function onSessionRejected(listener: () => void): () => void {
  sessionRejectedListeners.add(listener);
  return () => sessionRejectedListeners.delete(listener);
}

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!axios.isAxiosError(error) || axios.isCancel(error as unknown)) {
    throw error;
  }
  // A late 401 for a previous token must not end the session that replaced it.
  const sentAuthorization = error.config?.headers.Authorization;
  if (
    error.response?.status === 401 &&
    sentAuthorization &&
    sentAuthorization === httpClient.defaults.headers.common.Authorization
  ) {
    sessionRejectedListeners.forEach(listener => listener());
  }
  throw toApiError(error);
});
