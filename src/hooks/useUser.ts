import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import type { Language } from '../i18n';
import { api } from '../services/api';
import type { Schemas } from '../services/api';

export type User = Schemas['User'];

export const USER_QUERY_KEY = ['user'] as const;

export function useUserQuery(): UseQueryResult<User> {
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    enabled: isSignedIn,
  });
}

function useUserMutation<Request>(
  mutationFn: (request: Request) => Promise<User>,
): UseMutationResult<User, Error, Request> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A response that arrives after sign-out must not enter the next user's cache.
    onSuccess: user =>
      queryClient.setQueryData<User>(USER_QUERY_KEY, cached =>
        cached?.id === user.id ? user : cached,
      ),
  });
}

export function useUpdateProfileMutation(): UseMutationResult<
  User,
  Error,
  Schemas['ProfileRequest']
> {
  return useUserMutation(body => api.put('/me/profile', { body }));
}

export function useUpdateLanguageMutation(): UseMutationResult<
  User,
  Error,
  Language
> {
  return useUserMutation(language =>
    api.put('/me/language', { body: { language } }),
  );
}

export function useUpdatePayoutAccountMutation(): UseMutationResult<
  User,
  Error,
  Schemas['BankAccount']
> {
  return useUserMutation(body => api.put('/me/payout-account', { body }));
}

/** `onDeleted` runs before the session ends, which unmounts the caller. */
export function useDeleteAccountMutation(
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const { endSession } = useSession();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => {
      onDeleted();
      return endSession();
    },
  });
}
