import { queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Schemas } from '../services/api';
import { CATALOGUE_QUERY_KEY } from '../services/queryClient';

const catalogueQueryOptions = queryOptions({
  queryKey: CATALOGUE_QUERY_KEY,
  queryFn: ({ signal }) => api.get('/catalogue', { signal }),
});

/** The catalogue, which is also available offline once it has been loaded. */
export function useCatalogueQuery(): UseQueryResult<Schemas['Catalogue']> {
  return useQuery(catalogueQueryOptions);
}

/** The model, or `null` when the catalogue no longer offers it. */
export function useModelQuery(
  modelId: string,
): UseQueryResult<Schemas['Model'] | null> {
  return useQuery({
    ...catalogueQueryOptions,
    select: ({ models }) => models.find(model => model.id === modelId) ?? null,
  });
}
