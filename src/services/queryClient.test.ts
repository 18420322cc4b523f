import {
  dehydrate,
  MutationObserver,
  onlineManager,
  QueryObserver,
} from '@tanstack/react-query';

import {
  CATALOGUE_QUERY_KEY,
  clearUserData,
  createPersistOptions,
  createQueryClient,
} from './queryClient';

const queryClient = createQueryClient();

function listPersistedKeys() {
  const { dehydrateOptions } = createPersistOptions('1.0.0');
  return dehydrate(queryClient, dehydrateOptions).queries.map(
    query => query.queryKey,
  );
}

afterEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
});

test('persists only the catalogue', () => {
  queryClient.setQueryData(CATALOGUE_QUERY_KEY, { models: [] });
  queryClient.setQueryData(['me'], { email: 'user@example.com' });

  expect(listPersistedKeys()).toEqual([['catalogue']]);
});

test('keeps the catalogue persisted after a failed refetch', async () => {
  queryClient.setQueryData(CATALOGUE_QUERY_KEY, { models: [] });

  await queryClient.prefetchQuery({
    queryKey: CATALOGUE_QUERY_KEY,
    queryFn: () => Promise.reject(new Error('network error')),
    staleTime: 0,
  });

  expect(listPersistedKeys()).toEqual([['catalogue']]);
});

test('an offline mutation fails at once and is not replayed', async () => {
  const mutationFn = jest.fn(() => Promise.reject(new Error('network error')));
  onlineManager.setOnline(false);

  const mutation = new MutationObserver(queryClient, {
    mutationFn,
    gcTime: Infinity,
  });
  await expect(mutation.mutate()).rejects.toThrow('network error');
  onlineManager.setOnline(true);
  await queryClient.resumePausedMutations();

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

test('clearUserData also removes the initialData of a query', () => {
  const queryKey = ['quotes', 'detail'];
  new QueryObserver(queryClient, {
    queryKey,
    initialData: { deliveryPostcode: '1000001' },
    gcTime: Infinity,
  });

  clearUserData(queryClient);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
