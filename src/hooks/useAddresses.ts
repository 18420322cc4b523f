import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import { api } from '../services/api';
import type { Schemas } from '../services/api';

export type Address = Schemas['Address'];

const ADDRESSES_QUERY_KEY = ['addresses'] as const;

/** The whole address book, newest first. The server limits it to less than one page. */
export function useAddressesQuery(): UseQueryResult<Address[]> {
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: ADDRESSES_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/addresses', { signal })).items,
    enabled: isSignedIn,
  });
}

/** Replaces the address `id`, or adds one without it. */
export function useSaveAddressMutation(
  id?: string,
): UseMutationResult<Address, Error, Schemas['PostalAddress']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      id
        ? api.put('/addresses/{id}', { path: { id }, body })
        : api.post('/addresses', { body }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY }),
  });
}

export function useDeleteAddressMutation(): UseMutationResult<
  void,
  Error,
  string
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.delete('/addresses/{id}', { path: { id } }),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY }),
  });
}
