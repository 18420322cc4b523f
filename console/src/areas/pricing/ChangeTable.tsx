import { Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { DataTable } from '../../components/DataTable';
import { StatusTag } from '../../components/StatusTag';
import { TextPair } from '../../components/TextPair';
import { formatYen, getLocalizedText } from '../../utils/format';
import { formatDifference } from './format';

const PAGE_SIZE = 20;

interface ChangeTableProps {
  changes: Schemas['LineChange'][];
  empty: string;
  title?: string;
  extra?: ReactNode;
}

export function ChangeTable({
  changes,
  ...tableProps
}: ChangeTableProps): ReactNode {
  const { t } = useTranslation();

  function renderAmount(
    amountWithTaxJpy: number | null,
    amountJpy: number | null,
  ): ReactNode {
    if (amountWithTaxJpy === null || amountJpy === null) {
      return '—';
    }
    return (
      <TextPair
        primary={formatYen(amountWithTaxJpy)}
        secondary={
          amountJpy !== amountWithTaxJpy &&
          t('pricing.changes.beforeTax', { amount: formatYen(amountJpy) })
        }
      />
    );
  }

  function renderDifference({
    previousAmountWithTaxJpy,
    amountWithTaxJpy,
  }: Schemas['LineChange']): ReactNode {
    if (previousAmountWithTaxJpy === null) {
      return (
        <StatusTag tone="processing">{t('pricing.changes.added')}</StatusTag>
      );
    }
    if (amountWithTaxJpy === null) {
      return <StatusTag tone="error">{t('pricing.changes.removed')}</StatusTag>;
    }
    return (
      <Typography.Text strong>
        {formatDifference(amountWithTaxJpy - previousAmountWithTaxJpy)}
      </Typography.Text>
    );
  }

  return (
    <DataTable<Schemas['LineChange']>
      {...tableProps}
      rowKey="key"
      dataSource={changes}
      pagination={{
        pageSize: PAGE_SIZE,
        hideOnSinglePage: true,
        showSizeChanger: false,
        placement: ['bottomCenter'],
      }}
      columns={[
        {
          title: t('pricing.changes.item'),
          render: (_, { label }) => getLocalizedText(label),
        },
        {
          title: t('pricing.changes.before'),
          align: 'end',
          className: 'nowrap',
          render: (_, change) =>
            renderAmount(
              change.previousAmountWithTaxJpy,
              change.previousAmountJpy,
            ),
        },
        {
          title: t('pricing.changes.after'),
          align: 'end',
          className: 'nowrap',
          render: (_, change) =>
            renderAmount(change.amountWithTaxJpy, change.amountJpy),
        },
        {
          title: t('pricing.changes.difference'),
          align: 'end',
          className: 'nowrap',
          render: (_, change) => renderDifference(change),
        },
      ]}
    />
  );
}
