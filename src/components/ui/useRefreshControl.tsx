import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme';

/** Pull to refresh. The spinner follows `onRefresh` only, not background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={colors.primaryText}
        colors={[colors.primaryText]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
