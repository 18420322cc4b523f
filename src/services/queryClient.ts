import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

export const CATALOGUE_QUERY_KEY = ['catalogue'] as const;

function isCatalogueQuery(query: Query): boolean {
  return query.queryKey[0] === CATALOGUE_QUERY_KEY[0];
}

const userDataFilter = {
  predicate: (query: Query) => !isCatalogueQuery(query),
};

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A failure shows Retry at once; automatic retries would multiply the request timeout.
      queries: { retry: false, staleTime: 30_000 },
      // The default mode would pause an offline payment and send it later, unasked.
      mutations: { networkMode: 'always' },
    },
  });
  // Garbage collection would also remove the stored copy.
  queryClient.setQueryDefaults(CATALOGUE_QUERY_KEY, { gcTime: Infinity });
  return queryClient;
}

/** Persists the public catalogue only. `appVersion` discards a cache written in an older format. */
export function createPersistOptions(
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage }),
    buster: appVersion,
    maxAge: Infinity,
    dehydrateOptions: {
      // Tests `data`, not `status`: a failed refetch must not remove the stored catalogue.
      shouldDehydrateQuery: query =>
        isCatalogueQuery(query) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Cancels and empties every query except the catalogue, without refetching. */
export function clearUserData(queryClient: QueryClient): void {
  queryClient.getMutationCache().clear();
  for (const query of queryClient.getQueryCache().findAll(userDataFilter)) {
    query.reset();
    // `reset` restores `initialData`, which may be a copy of the user's data.
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
  }
}

export function refetchUserData(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { ...userDataFilter, type: 'active' },
    { cancelRefetch: false },
  );
}

/** Makes queries pause offline, and refetch on reconnection and on return to the foreground. */
export function connectQueriesToDevice(): void {
  // NetInfo's reachability test would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}
