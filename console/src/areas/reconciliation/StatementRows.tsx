import { CheckOutlined } from '@ant-design/icons';
import { Flex } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, CURSOR_PAGING, type Schemas } from '../../api/client';
import { ConfirmButton, ReasonButton } from '../../components/ConfirmButton';
import { PagedTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterTabs, useFilterTab } from '../../components/FilterTabs';
import { StatusTag } from '../../components/StatusTag';
import { ReverseReceiptButton } from '../orders/payments/ReverseReceiptButton';
import { TargetLink } from '../orders/TargetLink';
import { AssignButton } from './AssignButton';
import {
  createTransferColumns,
  describeTransfer,
  STATUS_TONES,
} from './transferColumns';

type Row = Schemas['Page_StatementRow']['items'][number];

const STATUSES = ['unmatched', 'matched', 'linked', 'ignored'] as const;

export function StatementRows(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useFilterTab(STATUSES);
  const query = api.useInfiniteQuery(
    'get',
    '/operator/statement-rows',
    { params: { query: { status } } },
    CURSOR_PAGING,
  );
  return (
    <>
      <FilterTabs
        values={STATUSES}
        value={status}
        onChange={setStatus}
        getLabel={value => t(`reconciliation.status.${value}`)}
      />
      <PagedTable<Row>
        query={query}
        empty={
          status === 'unmatched' ? (
            <EmptyState
              icon={<CheckOutlined />}
              title={t('reconciliation.rows.noneUnmatched')}
            />
          ) : (
            t('reconciliation.rows.empty')
          )
        }
        columns={[
          ...createTransferColumns<Row>(),
          {
            title: t('common.status'),
            render: (
              _,
              { status, targetId, targetNumber, paymentKind, ignoredReason },
            ) => (
              <Flex gap={12} align="center">
                <StatusTag tone={STATUS_TONES[status]}>
                  {t(`reconciliation.status.${status}`)}
                </StatusTag>
                {targetId && targetNumber && paymentKind && (
                  <TargetLink
                    targetId={targetId}
                    targetNumber={targetNumber}
                    paymentKind={paymentKind}
                  />
                )}
                {ignoredReason}
              </Flex>
            ),
          },
          { align: 'end', render: (_, row) => <RowActions row={row} /> },
        ]}
      />
    </>
  );
}

function RowActions({ row }: { row: Row }): ReactNode {
  const { t } = useTranslation();
  const params = { path: { id: row.id } };
  const description = describeTransfer(row);
  if (row.status === 'unmatched') {
    return (
      <Flex gap={8} justify="end">
        <AssignButton rowId={row.id} description={description} />
        <ReasonButton
          label={t('reconciliation.rows.ignore')}
          title={t('reconciliation.rows.ignoreTitle')}
          description={description}
          buttonProps={{ size: 'small' }}
          onSubmit={body =>
            client.POST('/operator/statement-rows/{id}/exclusion', {
              params,
              body,
            })
          }
        />
      </Flex>
    );
  }
  if (row.status === 'matched' && row.ledgerEntryId) {
    return (
      <ReverseReceiptButton
        entryId={row.ledgerEntryId}
        amountJpy={row.amountJpy}
      />
    );
  }
  return (
    <ConfirmButton
      label={t('reconciliation.rows.reopen')}
      description={t('reconciliation.rows.reopenDescription')}
      buttonProps={{ size: 'small' }}
      onSubmit={() =>
        client.POST('/operator/statement-rows/{id}/reopening', { params })
      }
    />
  );
}
