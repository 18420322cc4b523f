import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import { api } from '../services/api';
import type { Schemas } from '../services/api';
import { usePagedQuery } from './usePagedQuery';

export function useReferralRewardsQuery(): UseInfiniteQueryResult<
  Schemas['ReferralReward'][]
> {
  return usePagedQuery({
    queryKey: ['referrals', 'rewards'],
    fetchPage: request => api.get('/referrals', request),
    enabled: useSession().isSignedIn,
  });
}
