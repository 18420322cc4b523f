import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { api, type Schemas } from '../services/api';

export function useVideosQuery(): UseInfiniteQueryResult<Schemas['Video'][]> {
  return useInfiniteQuery({
    queryKey: ['videos'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/videos', { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}
