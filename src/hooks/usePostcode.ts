import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Schemas } from '../services/api';

/** Looks up a seven-digit postcode. Idle while `postcode` is null. */
export function usePostcodeQuery(
  postcode: string | null,
): UseQueryResult<Schemas['PostcodeCandidates']> {
  return useQuery({
    queryKey: ['postcodes', postcode],
    queryFn: postcode
      ? ({ signal }) =>
          api.get('/postcodes/{postcode}', { path: { postcode }, signal })
      : skipToken,
    staleTime: Infinity,
  });
}
