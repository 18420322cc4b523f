import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, CURSOR_PAGING, type Schemas } from '../../../api/client';
import { PagedTable } from '../../../components/DataTable';
import { FilterTabs, useFilterTab } from '../../../components/FilterTabs';
import { Page } from '../../../components/Page';
import { TextPair } from '../../../components/TextPair';
import { formatYen } from '../../../utils/format';
import { TargetLink } from '../TargetLink';
import { RecordTransferButton } from './RecordTransferButton';
import { TransferActions, TransferDeadline } from './TransferActions';

const FILTERS = ['all', 'overdue'] as const;

export function TransfersPage(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useFilterTab(FILTERS);
  const isOverdue = filter === 'overdue' || undefined;
  const query = api.useInfiniteQuery(
    'get',
    '/operator/payments',
    { params: { query: { isOverdue } } },
    CURSOR_PAGING,
  );
  return (
    <Page
      title={t('orders.transfers.title')}
      description={t('orders.transfers.description')}
    >
      <FilterTabs
        values={FILTERS}
        value={filter}
        onChange={setFilter}
        getLabel={value => t(`orders.transfers.${value}`)}
      />
      <PagedTable<Schemas['Payment']>
        query={query}
        empty={t('orders.transfers.empty')}
        columns={[
          {
            title: t('orders.order'),
            render: (_, payment) => (
              <TextPair
                primary={<TargetLink {...payment} paymentKind={payment.kind} />}
                secondary={t(`orders.paymentKind.${payment.kind}`)}
              />
            ),
          },
          {
            title: t('orders.transfers.payer'),
            render: (_, payment) => (
              <TextPair
                primary={payment.payerNameKana}
                secondary={payment.referenceNumber}
              />
            ),
          },
          {
            title: t('orders.transfers.deadline'),
            render: (_, payment) => <TransferDeadline payment={payment} />,
          },
          {
            title: t('orders.payments.remaining'),
            align: 'end',
            render: (_, payment) => formatYen(payment.remainingJpy),
          },
          {
            align: 'end',
            render: (_, payment) => (
              <TransferActions payment={payment}>
                <RecordTransferButton
                  path="/operator/payments/{id}/receipts"
                  id={payment.id}
                  targetNumber={payment.targetNumber}
                  payerNameKana={payment.payerNameKana}
                  pendingTransfer={payment}
                />
              </TransferActions>
            ),
          },
        ]}
      />
    </Page>
  );
}
