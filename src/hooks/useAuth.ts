import { CommonActions } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { useI18n } from '../i18n';
import { navigationRef } from '../navigation/rootNavigation';
import { completeSignIn, isSignInRoute } from '../navigation/signInFlow';
import type { IdentityProvider } from '../platform/types';
import { api } from '../services/api';
import type { Schemas } from '../services/api';
import { ApiError } from '../services/ApiError';
import {
  enqueueRevocation,
  revokeQueuedSessions,
} from '../services/sessionRevocation';
import { writeInvitedReferralCode } from '../utils/referralCode';
import { useIsOnline } from './useIsOnline';
import { USER_QUERY_KEY } from './useUser';

type Session = Schemas['CustomerSession'];

/** Replaces the sign-in screens, so that Back does not return to a used code. */
function openFirstProfileForm(): void {
  navigationRef.dispatch(state => {
    const routes = [
      ...state.routes.filter(route => !isSignInRoute(route)),
      { name: 'ProfileForm' },
    ];
    return CommonActions.reset({
      routes,
      index: routes.length - 1,
    } as Parameters<typeof CommonActions.reset>[0]);
  });
}

/** Returns the function that starts a session and leaves the sign-in screens. */
function useAcceptSession(): (session: Session) => Promise<void> {
  const { startSession } = useSession();
  const queryClient = useQueryClient();
  return async ({ token, user }) => {
    await startSession(token);
    queryClient.setQueryData(USER_QUERY_KEY, user);
    if (user.nameKanji === null) {
      openFirstProfileForm();
    } else {
      await completeSignIn();
    }
  };
}

export function useEmailLinkMutation(): UseMutationResult<void, Error, string> {
  const { language } = useI18n();
  return useMutation({
    mutationFn: email =>
      api.post('/auth/email-link', { body: { email, language } }),
  });
}

export function useVerifyMutation(): UseMutationResult<
  void,
  Error,
  Schemas['VerifyRequest']
> {
  const acceptSession = useAcceptSession();
  return useMutation({
    mutationFn: async body =>
      acceptSession(await api.post('/auth/verify', { body })),
  });
}

/** Succeeds without signing in when the user cancels the provider's dialog. */
export function useIdentitySignInMutation(): UseMutationResult<
  void,
  Error,
  IdentityProvider
> {
  const { language } = useI18n();
  const { crashReporter } = useDependencies();
  const acceptSession = useAcceptSession();
  return useMutation({
    mutationFn: async provider => {
      const credential = await provider.signIn();
      if (!credential) {
        return;
      }
      const body = { identityToken: credential.identityToken, language };
      await acceptSession(
        provider.name === 'apple'
          ? await api.post('/auth/apple', {
              body: {
                ...body,
                authorizationCode: credential.authorizationCode ?? '',
              },
            })
          : await api.post('/auth/google', { body }),
      );
    },
    onError: (error, provider) => {
      if (!(error instanceof ApiError)) {
        crashReporter.captureError(error, {
          operation: `${provider.name}_sign_in`,
        });
      }
    },
  });
}

/** Returns the function that signs out at once, also offline. `useSessionRevocation` then tells the server. */
export function useSignOut(): () => Promise<void> {
  const { secureStorage } = useDependencies();
  const { token, endSession } = useSession();
  return async () => {
    try {
      if (token) {
        await enqueueRevocation(secureStorage, token);
      }
    } finally {
      await Promise.all([endSession(), writeInvitedReferralCode(null)]);
    }
  };
}

/** Revokes signed-out sessions on the server: at launch, on reconnection and when the session changes. */
export function useSessionRevocation(): void {
  const { secureStorage } = useDependencies();
  const { token } = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      // After a failure, the next run sends the request again.
      revokeQueuedSessions(secureStorage).catch(() => {});
    }
  }, [isOnline, secureStorage, token]);
}
