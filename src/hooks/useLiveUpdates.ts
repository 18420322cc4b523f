import { focusManager, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import type { Schemas } from '../services/api';
import { connectLiveUpdates } from '../services/liveUpdates';
import { useIsOnline } from './useIsOnline';
import { USER_QUERY_KEY } from './useUser';

/** The first elements of the query keys that each topic makes stale. */
const QUERY_SCOPES: Record<Schemas['LiveTopic'], unknown[]> = {
  orders: ['orders', 'payments'],
  referrals: ['referrals'],
  shop_orders: ['shopOrders', 'payments'],
  test_drive_bookings: ['testDriveBookings'],
};

async function invalidateScopes(
  queryClient: QueryClient,
  scopes: unknown[],
): Promise<void> {
  const filters: QueryFilters = {
    predicate: query => scopes.includes(query.queryKey[0]),
  };
  // Invalidation does not restart a first load, whose response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(query => query.state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({
    predicate: query => loadingQueries.includes(query),
  });
}

/** Refetches what the server reports as changed, while the app is signed in, online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiBaseUrl } = useDependencies();
  const { token } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!token || !isOnline || !isInForeground) {
      return undefined;
    }
    return connectLiveUpdates({
      apiBaseUrl,
      token,
      onGap: () =>
        void invalidateScopes(queryClient, Object.values(QUERY_SCOPES).flat()),
      onUpdate: topic =>
        void invalidateScopes(queryClient, QUERY_SCOPES[topic] ?? []),
      // The resulting 401 ends the session like any other.
      onRejected: () =>
        void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY }),
    });
  }, [apiBaseUrl, isInForeground, isOnline, queryClient, token]);
}
