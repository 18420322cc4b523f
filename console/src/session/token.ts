import { useSyncExternalStore } from 'react';

const TOKEN_KEY = 'ruri.operatorToken';

export type SessionStatus = 'active' | 'expired' | 'signedOut';

const listeners = new Set<() => void>();
let expiredToken: string | null = null;

function notifyListeners(): void {
  listeners.forEach(listener => listener());
}

// A sign-in link opens in a new tab; this event signs the other tabs in, or out.
window.addEventListener('storage', ({ key }) => {
  if (key === TOKEN_KEY) {
    notifyListeners();
  }
});

function getToken(): string | null {
  return localStorage.getItem(TOKEN_KEY);
}

export function storeToken(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  notifyListeners();
}

export function clearToken(): void {
  if (getToken() !== null) {
    localStorage.removeItem(TOKEN_KEY);
    notifyListeners();
  }
}

export function markTokenExpired(): void {
  expiredToken = getToken();
  notifyListeners();
}

export function getAuthorizationHeaders(): Record<string, string> {
  const token = getToken();
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function subscribeToToken(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getSessionStatus(): SessionStatus {
  const token = getToken();
  if (token === null) {
    return 'signedOut';
  }
  return token === expiredToken ? 'expired' : 'active';
}

export function useSessionStatus(): SessionStatus {
  return useSyncExternalStore(subscribeToToken, getSessionStatus);
}
