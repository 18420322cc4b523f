import type { TableColumnsType } from 'antd';
import { t } from 'i18next';

import type { StatusTone } from '../../components/StatusTag';
import { formatDate, formatYen } from '../../utils/format';

interface Transfer {
  bookedDate: string;
  description: string;
  amountJpy: number;
}

export const STATUS_TONES = {
  matched: 'success',
  linked: 'processing',
  unmatched: 'warning',
  ignored: 'default',
  duplicate: 'default',
} satisfies Record<string, StatusTone>;

export function createTransferColumns<
  Row extends Transfer,
>(): TableColumnsType<Row> {
  return [
    {
      title: t('common.date'),
      className: 'nowrap',
      render: (_, row) => formatDate(row.bookedDate),
    },
    { title: t('reconciliation.statementText'), dataIndex: 'description' },
    {
      title: t('common.amount'),
      align: 'end',
      render: (_, row) => formatYen(row.amountJpy),
    },
  ];
}

export function describeTransfer(transfer: Transfer): string {
  return [
    formatDate(transfer.bookedDate),
    transfer.description,
    formatYen(transfer.amountJpy),
  ].join(' · ');
}
