import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, CURSOR_PAGING, type Schemas } from '../../../api/client';
import { PagedTable } from '../../../components/DataTable';
import { FilterTabs, useFilterTab } from '../../../components/FilterTabs';
import { Page } from '../../../components/Page';
import { TextPair } from '../../../components/TextPair';
import { formatDate } from '../../../utils/format';
import { TargetLink } from '../TargetLink';
import { createRefundColumns } from './refundColumns';

type Refund = Schemas['Page_OperatorRefund']['items'][number];

const STATUSES = ['to_decide', 'approved', 'paid', 'declined'] as const;

export function RefundsPage(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useFilterTab(STATUSES);
  const query = api.useInfiniteQuery(
    'get',
    '/operator/refunds',
    { params: { query: { status } } },
    CURSOR_PAGING,
  );
  return (
    <Page
      title={t('orders.refunds.title')}
      description={t('orders.refunds.description')}
    >
      <FilterTabs
        values={STATUSES}
        value={status}
        onChange={setStatus}
        getLabel={value => t(`orders.refundStatus.${value}`)}
      />
      <PagedTable<Refund>
        query={query}
        empty={t('orders.refunds.empty')}
        columns={[
          {
            title: t('orders.order'),
            render: (_, refund) => (
              <TextPair
                primary={<TargetLink {...refund} />}
                secondary={formatDate(refund.createdAt)}
              />
            ),
          },
          { title: t('orders.customer'), dataIndex: 'payerNameKana' },
          ...createRefundColumns<Refund>(),
        ]}
      />
    </Page>
  );
}
