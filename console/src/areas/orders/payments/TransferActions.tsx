import { Flex, Typography } from 'antd';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { formatDate, formatYen } from '../../../utils/format';

interface PaymentProps {
  payment: Schemas['Payment'];
}

export function isPendingTransfer(payment: Schemas['Payment']): boolean {
  return payment.status === 'pending' && payment.method === 'bank_transfer';
}

export function TransferDeadline({
  payment: { dueAt },
}: PaymentProps): ReactNode {
  const { t } = useTranslation();
  if (!dueAt) {
    return null;
  }
  const date = formatDate(dueAt);
  return dayjs().isAfter(dueAt) ? (
    <Typography.Text type="danger" style={{ fontSize: 'inherit' }}>
      {t('orders.overdueSince', { date })}
    </Typography.Text>
  ) : (
    t('orders.dueBy', { date })
  );
}

export function TransferActions({
  payment,
  children,
}: PaymentProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const params = { path: { id: payment.id } };
  const summary = (
    <Typography.Paragraph strong>
      {t('orders.transfers.summary', {
        referenceNumber: payment.referenceNumber,
        amount: formatYen(payment.remainingJpy),
      })}
    </Typography.Paragraph>
  );
  return (
    <Flex gap={8} justify="end">
      {children}
      <ConfirmButton
        label={t('orders.transfers.extend')}
        title={t('orders.transfers.extendTitle')}
        description={t('orders.transfers.extendDescription')}
        buttonProps={{ size: 'small' }}
        onSubmit={() =>
          client.POST('/operator/payments/{id}/extension', { params })
        }
      >
        {summary}
      </ConfirmButton>
      <ConfirmButton
        isDestructive
        label={t('orders.transfers.cancel')}
        title={t('orders.transfers.cancelTitle')}
        submitLabel={t('orders.transfers.cancelTitle')}
        description={t('orders.transfers.cancelDescription')}
        buttonProps={{ size: 'small' }}
        onSubmit={() =>
          client.POST('/operator/payments/{id}/cancellation', { params })
        }
      >
        {summary}
      </ConfirmButton>
    </Flex>
  );
}
