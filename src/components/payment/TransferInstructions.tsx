import { useState } from 'react';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useAbandonPaymentMutation } from '../../hooks/usePayments';
import { formatYen, useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import type { PaymentDetail } from '../../services/paymentGateway';
import {
  Button,
  Column,
  CopyableRow,
  ErrorNotice,
  Notice,
  OfflineHint,
  RowGroup,
  Text,
} from '../ui';

interface TransferInstructionsProps {
  payment: PaymentDetail;
  bankAccount: Schemas['BankAccount'];
  onClose: () => void;
}

export function TransferInstructions({
  payment,
  bankAccount,
  onClose,
}: TransferInstructionsProps): ReactNode {
  const { t, formatDate } = useI18n();
  const [isAbandoning, setIsAbandoning] = useState(false);
  const { remainingJpy, receivedJpy, referenceNumber, dueAt } = payment;

  if (isAbandoning) {
    return (
      <AbandonConfirmation
        paymentId={payment.id}
        onCancel={() => setIsAbandoning(false)}
      />
    );
  }
  return (
    <>
      {receivedJpy > 0 && (
        <Notice
          tone="success"
          message={t('payment.transfer.partlyReceived', { receivedJpy })}
        />
      )}
      <RowGroup>
        <CopyableRow
          label={t('payment.transfer.amount')}
          value={formatYen(remainingJpy)}
          copyValue={String(remainingJpy)}
        />
        {referenceNumber && (
          <CopyableRow
            label={t('payment.transfer.referenceNumber')}
            value={referenceNumber}
          />
        )}
        {dueAt && (
          <CopyableRow
            label={t('payment.transfer.deadline')}
            value={formatDate(dueAt, 'dateWithWeekday')}
          />
        )}
      </RowGroup>
      <Notice message={t('payment.transfer.payerName')}>
        <Text variant="bodyStrong" selectable>
          {`${referenceNumber} ${payment.payerNameKana}`}
        </Text>
      </Notice>
      <RowGroup title={t('payment.transfer.account')}>
        <CopyableRow
          label={t('account.payout.bankName')}
          value={bankAccount.bankName}
        />
        <CopyableRow
          label={t('account.payout.branchName')}
          value={bankAccount.branchName}
        />
        <CopyableRow
          label={t('account.payout.accountNumber')}
          value={`${t(`account.payout.${bankAccount.accountType}`)} ${bankAccount.accountNumber}`}
          copyValue={bankAccount.accountNumber}
        />
        <CopyableRow
          label={t('payment.transfer.holderName')}
          value={bankAccount.holderName}
        />
      </RowGroup>
      <Column gap="sm">
        <Button label={t('payment.dismiss')} onPress={onClose} />
        <Text variant="caption" color="textSecondary">
          {t('payment.transfer.note')}
        </Text>
        {payment.canAbandon && (
          <Button
            variant="dangerGhost"
            label={t('payment.abandon.action')}
            onPress={() => setIsAbandoning(true)}
          />
        )}
      </Column>
    </>
  );
}

function AbandonConfirmation({
  paymentId,
  onCancel,
}: {
  paymentId: string;
  onCancel: () => void;
}): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const abandonment = useAbandonPaymentMutation(paymentId);
  return (
    <>
      <Notice
        tone="warning"
        title={t('payment.abandon.title')}
        message={t('payment.abandon.message')}
      />
      <ErrorNotice error={abandonment.error} />
      <OfflineHint />
      <Column gap="xxs">
        <Button
          variant="danger"
          label={t('payment.abandon.action')}
          isLoading={abandonment.isPending}
          disabled={!isOnline}
          onPress={() => abandonment.mutate()}
        />
        <Button
          variant="ghost"
          label={t('payment.abandon.keep')}
          disabled={abandonment.isPending}
          onPress={onCancel}
        />
      </Column>
    </>
  );
}
