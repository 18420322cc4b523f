import { useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import { api } from '../services/api';
import type { Schemas } from '../services/api';

export function useReferralRewardsQuery(): UseInfiniteQueryResult<
  Schemas['ReferralReward'][]
> {
  return useInfiniteQuery({
    queryKey: ['referrals', 'rewards'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/referrals', { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap(page => page.items),
    enabled: useSession().isSignedIn,
  });
}
