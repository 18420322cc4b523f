import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '../services/api';
import { usePagedQuery } from './usePagedQuery';

export function useVideosQuery(): UseInfiniteQueryResult<Schemas['Video'][]> {
  return usePagedQuery({
    queryKey: ['videos'],
    fetchPage: request => api.get('/videos', request),
  });
}
