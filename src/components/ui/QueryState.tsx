import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { EmptyState, ErrorState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

/** The part of a TanStack Query result that decides what a screen shows. */
export interface QueryStatus<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryStatus<Data>;
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Shows the data if there is any, even when stale; otherwise the offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useI18n();

  if (query.data !== undefined) {
    return children?.(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.stateTitle')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
