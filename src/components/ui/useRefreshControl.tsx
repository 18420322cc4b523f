import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { useTheme } from '../../theme';
import { useToast } from './Toast';

/** Pull to refresh. The spinner follows `onRefresh` only, not background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { getErrorMessage } = useI18n();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    const startedAt = Date.now();
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
    // A query keeps its data when a refetch fails, so the screen itself shows no error.
    const [failedQuery] = queryClient.getQueryCache().findAll({
      predicate: ({ state }) =>
        state.data !== undefined && state.errorUpdatedAt >= startedAt,
    });
    if (failedQuery) {
      const message = getErrorMessage(failedQuery.state.error);
      showToast({ tone: 'error', message });
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshQueries}
        tintColor={colors.primaryText}
        colors={[colors.primaryText]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
