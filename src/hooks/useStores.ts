import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Schemas } from '../services/api';

export const SLOTS_KEY = ['testDriveSlots'] as const;

/** In prefecture order, north to south. */
export function useStoresQuery(): UseQueryResult<Schemas['Store'][]> {
  return useQuery({
    queryKey: ['stores'],
    queryFn: ({ signal }) => api.get('/stores', { signal }),
    select: ({ items }) => items,
  });
}

export function useSlotsQuery(
  storeId: string,
  modelId: string | undefined,
): UseQueryResult<Schemas['TestDriveSlot'][]> {
  return useQuery({
    queryKey: [...SLOTS_KEY, storeId, modelId],
    queryFn: modelId
      ? ({ signal }) =>
          api.get('/stores/{id}/slots', {
            path: { id: storeId },
            query: { modelId },
            signal,
          })
      : skipToken,
    select: ({ items }) => items,
    staleTime: 0,
    // The sheet reads this result in a portal that mounts later, so property tracking would miss an early failure.
    notifyOnChangeProps: 'all',
  });
}
