import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, CURSOR_PAGING, type Schemas } from '../../api/client';
import { PagedTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { formatDateTime } from '../../utils/format';
import { ChangeTable } from './ChangeTable';
import { formatRate } from './format';

export function PriceHistory(): ReactNode {
  const { t } = useTranslation();
  const query = api.useInfiniteQuery(
    'get',
    '/operator/price-tables',
    {},
    CURSOR_PAGING,
  );
  return (
    <PagedTable<Schemas['PriceTablePublication']>
      query={query}
      empty={t('pricing.history.empty')}
      expandable={{
        expandRowByClick: true,
        expandedRowRender: ({ version }) => (
          <VersionChanges version={version} />
        ),
      }}
      columns={[
        { title: t('pricing.history.version'), dataIndex: 'version' },
        {
          title: t('pricing.history.publishedAt'),
          render: (_, { publishedAt }) => formatDateTime(publishedAt),
        },
        { title: t('pricing.history.operator'), dataIndex: 'operatorName' },
      ]}
    />
  );
}

function VersionChanges({ version }: { version: number }): ReactNode {
  const { t } = useTranslation();
  const query = api.useQuery('get', '/operator/price-tables/{version}', {
    params: { path: { version } },
  });
  return (
    <QueryState query={query}>
      {({ changes, prices }) => (
        <ChangeTable
          title={t('pricing.history.changes')}
          extra={`${t('pricing.rate.label')} ${formatRate(prices.annualRateBasisPoints)}`}
          changes={changes}
          empty={t('pricing.review.noAmountChanges')}
        />
      )}
    </QueryState>
  );
}
