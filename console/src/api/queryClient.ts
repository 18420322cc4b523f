import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getSessionStatus, subscribeToToken } from '../session/token';
import { ApiError, hasErrorCode } from './errors';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) =>
        failureCount < 1 && !(error instanceof ApiError),
    },
    mutations: { networkMode: 'always' },
  },
  // A page has few queries, so every change refetches all of them before it resolves.
  mutationCache: new MutationCache({
    onSuccess: () => queryClient.invalidateQueries(),
    onError: error =>
      hasErrorCode(error, 'version_conflict')
        ? queryClient.invalidateQueries()
        : undefined,
  }),
});

subscribeToToken(() => {
  const status = getSessionStatus();
  if (status === 'signedOut') {
    queryClient.clear();
  } else if (status === 'active') {
    void queryClient.invalidateQueries();
  }
});
