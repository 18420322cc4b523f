import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches when the user returns to a screen that stayed mounted, such as a tab. `queryKey` must be a constant. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey, type: 'active' },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey]),
  );
}
