import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { requestSignIn } from '../navigation/signInFlow';
import { onSessionRejected, setSessionToken } from '../services/httpClient';
import { clearUserData, refetchUserData } from '../services/queryClient';
import { clearUserStorage } from '../utils/userStorage';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

export const SESSION_TOKEN_KEY = 'sessionToken';

interface Session {
  token: string | null;
  isSignedIn: boolean;
  /** Stores `token` and discards everything cached for the previous user. */
  startSession(token: string): Promise<void>;
  /** Signs out on this device only; the caller revokes the session on the server. */
  endSession(): Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

/** Renders nothing until the stored token is read, so no request is sent without it. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage, crashReporter, deleteSharedPdfs } = useDependencies();
  const queryClient = useQueryClient();
  const [token, setToken] = useState<string | null>();

  const applyToken = useCallback(
    (nextToken: string | null) => {
      setSessionToken(nextToken);
      clearUserData(queryClient);
      setToken(nextToken);
    },
    [queryClient],
  );

  const endSession = useCallback(() => {
    applyToken(null);
    return secureStorage.removeItem(SESSION_TOKEN_KEY);
  }, [applyToken, secureStorage]);

  useEffect(() => {
    secureStorage.getItem(SESSION_TOKEN_KEY).then(applyToken, error => {
      crashReporter.captureError(error, { operation: 'read_session_token' });
      applyToken(null);
    });
  }, [applyToken, crashReporter, secureStorage]);

  useEffect(
    () =>
      onSessionRejected(() => {
        void endSession();
        requestSignIn();
      }),
    [endSession],
  );

  // Runs after the screens' effects, when queries that need a session are already disabled.
  useEffect(() => refetchUserData(queryClient), [queryClient, token]);

  useEffect(() => {
    if (token === null) {
      void clearUserStorage();
      deleteSharedPdfs().catch(error =>
        crashReporter.captureError(error, { operation: 'delete_shared_pdfs' }),
      );
    }
  }, [crashReporter, deleteSharedPdfs, token]);

  const session = useMemo<Session>(
    () => ({
      token: token ?? null,
      isSignedIn: Boolean(token),
      startSession: async nextToken => {
        await secureStorage.setItem(SESSION_TOKEN_KEY, nextToken);
        applyToken(nextToken);
      },
      endSession,
    }),
    [applyToken, endSession, secureStorage, token],
  );

  return token === undefined ? null : (
    <SessionContext value={session}>{children}</SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
