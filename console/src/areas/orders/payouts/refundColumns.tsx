import type { TableColumnsType } from 'antd';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import { client, type Schemas } from '../../../api/client';
import { StatusTag, type StatusTone } from '../../../components/StatusTag';
import { TextPair } from '../../../components/TextPair';
import { formatDate, formatYen } from '../../../utils/format';
import { DecideRefundButton } from './DecideRefundButton';
import { PayoutAccount } from './PayoutAccount';
import { PayoutButton } from './PayoutButton';

export type PayableRefund = Schemas['Refund'] & {
  payoutAccount: Schemas['BankAccount'] | null;
};

const TONES: Record<Schemas['RefundStatus'], StatusTone> = {
  to_decide: 'warning',
  approved: 'warning',
  paid: 'success',
  declined: 'default',
};

function renderAction(refund: PayableRefund): ReactNode {
  switch (refund.status) {
    case 'to_decide':
      return <DecideRefundButton refund={refund} />;
    case 'approved':
      return (
        <PayoutButton
          amountJpy={refund.approvedJpy ?? refund.amountJpy}
          account={refund.payoutAccount}
          onSubmit={body =>
            client.POST('/operator/refunds/{id}/payout', {
              params: { path: { id: refund.id } },
              body,
            })
          }
        />
      );
    default:
      return formatDate(
        refund.paidDate ?? refund.decidedAt ?? refund.createdAt,
      );
  }
}

export function createRefundColumns<
  Row extends PayableRefund,
>(): TableColumnsType<Row> {
  return [
    {
      title: t('common.status'),
      render: (_, { status, reason }) => (
        <TextPair
          primary={
            <StatusTag tone={TONES[status]}>
              {t(`orders.refundStatus.${status}`)}
            </StatusTag>
          }
          secondary={reason}
        />
      ),
    },
    {
      title: t('orders.payout.account'),
      render: (_, refund) => <PayoutAccount account={refund.payoutAccount} />,
    },
    {
      title: t('common.amount'),
      align: 'end',
      className: 'nowrap',
      render: (_, { amountJpy, approvedJpy }) => (
        <TextPair
          primary={formatYen(approvedJpy ?? amountJpy)}
          secondary={
            approvedJpy !== null &&
            approvedJpy < amountJpy &&
            t('orders.refunds.outOf', { amount: formatYen(amountJpy) })
          }
        />
      ),
    },
    {
      align: 'end',
      className: 'nowrap',
      render: (_, refund) => renderAction(refund),
    },
  ];
}
