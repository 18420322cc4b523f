import { CloudSyncOutlined } from '@ant-design/icons';
import { Alert, Button, Card, Skeleton } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/messages';
import { EmptyState } from './EmptyState';

export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryState<Data>({
  query,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const retryButton = (
    <Button loading={query.isFetching} onClick={() => query.refetch()}>
      {t('common.retry')}
    </Button>
  );
  if (query.data !== undefined) {
    // A failed refetch keeps the content, which may be a form with unsaved input.
    return (
      <>
        {query.error ? (
          <Alert
            type="warning"
            showIcon
            title={getErrorMessage(query.error)}
            action={retryButton}
          />
        ) : null}
        {children(query.data)}
      </>
    );
  }
  return query.error ? (
    <Card role="alert">
      <EmptyState
        icon={<CloudSyncOutlined />}
        title={t('common.loadFailed')}
        description={getErrorMessage(query.error)}
        action={retryButton}
      />
    </Card>
  ) : (
    <Card role="status" aria-label={t('common.loading')}>
      <Skeleton active paragraph={{ rows: 6 }} />
    </Card>
  );
}
