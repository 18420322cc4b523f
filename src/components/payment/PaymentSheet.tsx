import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ReactNode } from 'react';

import { useFailureReporter } from '../../hooks/useFailureReporter';
import {
  useCreatePaymentMutation,
  usePaymentQuery,
} from '../../hooks/usePayments';
import type { PaymentTarget } from '../../hooks/usePayments';
import { useI18n } from '../../i18n';
import { radii, sizes } from '../../theme';
import { Button, ErrorNotice, Sheet, Skeleton, SkeletonGroup } from '../ui';
import { PaymentMethodForm } from './PaymentMethodForm';
import { PaymentStatusMessage } from './PaymentStatusMessage';
import { TransferInstructions } from './TransferInstructions';

interface PaymentSheetProps extends PaymentTarget {
  title: string;
  onClose: () => void;
  /** Called once the payment has succeeded, also if it had before the sheet opened. */
  onSucceeded: () => void;
}

/** Open while it is mounted. Starts the target's payment, or resumes the one in progress. */
export function PaymentSheet({
  targetId,
  kind,
  title,
  onClose,
  onSucceeded,
}: PaymentSheetProps): ReactNode {
  const { t } = useI18n();
  const reportFailure = useFailureReporter('settle_payment');
  const { mutate: createPayment, ...creation } = useCreatePaymentMutation();
  const payment = usePaymentQuery(creation.data?.id).data;
  const isSubmitting = useIsMutating() > 0 && !creation.isPending;

  useEffect(
    () => createPayment({ targetId, kind }),
    [createPayment, targetId, kind],
  );

  const handleStatusChange = useEffectEvent(() => {
    if (payment?.status === 'succeeded') {
      onSucceeded();
    } else if (payment?.failureReason === 'declined') {
      reportFailure(new Error(`${kind} payment ${payment.id} was declined`));
    }
  });
  useEffect(() => handleStatusChange(), [payment?.status]);

  function restartPayment(): void {
    createPayment({ targetId, kind });
  }

  function renderContent(): ReactNode {
    if (creation.error) {
      return (
        <>
          <ErrorNotice error={creation.error} />
          <Button label={t('common.retry')} onPress={restartPayment} />
        </>
      );
    }
    if (!payment) {
      return (
        <SkeletonGroup>
          <Skeleton width="55%" height={sizes.control} />
          <Skeleton height={72} radius={radii.button} />
          <Skeleton height={sizes.control} radius={radii.button} />
        </SkeletonGroup>
      );
    }
    if (payment.status === 'pending' && payment.method === null) {
      return <PaymentMethodForm payment={payment} />;
    }
    if (payment.bankAccount) {
      return (
        <TransferInstructions
          payment={payment}
          bankAccount={payment.bankAccount}
          onClose={onClose}
        />
      );
    }
    return (
      <PaymentStatusMessage
        payment={payment}
        onRetry={restartPayment}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      isOpen
      title={payment?.bankAccount ? t('payment.transfer.title') : title}
      isDismissible={!isSubmitting}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
