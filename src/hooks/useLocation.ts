import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import type { LocationResult } from '../platform/types';

/** Asks for the location permission if it is undetermined. */
export function useLocationQuery(): UseQueryResult<LocationResult> {
  const { getCurrentLocation } = useDependencies();
  return useQuery({
    queryKey: ['location'],
    queryFn: () => getCurrentLocation(),
    networkMode: 'always',
    // Closing Android's permission dialog is a return to the foreground, which would ask again.
    refetchOnWindowFocus: false,
  });
}
