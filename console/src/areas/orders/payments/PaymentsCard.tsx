import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { DataTable } from '../../../components/DataTable';
import { StatusTag, type StatusTone } from '../../../components/StatusTag';
import { TextPair } from '../../../components/TextPair';
import { formatDate, formatYen } from '../../../utils/format';
import {
  RecordTransferButton,
  type ReceiptsPath,
} from './RecordTransferButton';
import {
  isPendingTransfer,
  TransferActions,
  TransferDeadline,
} from './TransferActions';

type Payment = Schemas['Payment'];

const TONES: Record<Payment['status'], StatusTone> = {
  pending: 'processing',
  succeeded: 'success',
  failed: 'error',
  refunded: 'default',
};

interface PaymentsCardProps {
  order: Schemas['OperatorOrderDetail' | 'OperatorShopOrderDetail'];
  receiptsPath: ReceiptsPath;
}

/** The payments of one order or shop order, oldest first. */
export function PaymentsCard({
  order,
  receiptsPath,
}: PaymentsCardProps): ReactNode {
  const { t } = useTranslation();
  const { payments } = order;
  const pendingTransfer = payments.find(isPendingTransfer);
  return (
    <DataTable<Payment>
      title={t('orders.payments.title')}
      extra={
        <RecordTransferButton
          path={receiptsPath}
          id={order.id}
          targetNumber={order.orderNumber}
          payerNameKana={order.buyer.nameKana}
          pendingTransfer={pendingTransfer}
          isPrimary={Boolean(pendingTransfer)}
        />
      }
      dataSource={payments}
      empty={t('orders.payments.empty')}
      columns={[
        {
          title: t('orders.payments.kind'),
          render: (_, { kind, createdAt }) => (
            <TextPair
              primary={t(`orders.paymentKind.${kind}`)}
              secondary={formatDate(createdAt)}
            />
          ),
        },
        {
          title: t('orders.payments.method'),
          render: (_, { method, referenceNumber }) => (
            <TextPair
              primary={t(`orders.paymentMethod.${method ?? 'none'}`)}
              secondary={referenceNumber}
            />
          ),
        },
        {
          title: t('common.status'),
          render: (_, payment) => (
            <TextPair
              primary={
                <StatusTag tone={TONES[payment.status]}>
                  {t(`orders.paymentStatus.${payment.status}`)}
                </StatusTag>
              }
              secondary={
                payment.failureReason
                  ? t(`orders.failureReason.${payment.failureReason}`)
                  : isPendingTransfer(payment) && (
                      <TransferDeadline payment={payment} />
                    )
              }
            />
          ),
        },
        {
          title: t('common.amount'),
          align: 'end',
          className: 'nowrap',
          render: (_, { amountJpy, receivedJpy }) => (
            <TextPair
              primary={formatYen(amountJpy)}
              secondary={
                receivedJpy > 0 &&
                receivedJpy !== amountJpy &&
                `${t('orders.paid')} ${formatYen(receivedJpy)}`
              }
            />
          ),
        },
        {
          align: 'end',
          hidden: !pendingTransfer,
          render: (_, payment) =>
            isPendingTransfer(payment) && <TransferActions payment={payment} />,
        },
      ]}
    />
  );
}
