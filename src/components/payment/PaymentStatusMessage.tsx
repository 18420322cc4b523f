import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import type { PaymentDetail } from '../../services/paymentGateway';
import { spacing } from '../../theme';
import {
  Button,
  Column,
  IconTile,
  OfflineHint,
  Text,
  useAnnouncement,
} from '../ui';

const APPEARANCES = {
  pending: { name: 'time-outline', tone: 'primary' },
  succeeded: { name: 'checkmark', tone: 'success' },
  refunded: { name: 'return-down-back-outline', tone: 'neutral' },
  declined: { name: 'card-outline', tone: 'error' },
  abandoned: { name: 'swap-horizontal-outline', tone: 'neutral' },
  cancelled_by_operator: { name: 'alert-outline', tone: 'warning' },
  order_cancelled: { name: 'close', tone: 'neutral' },
} as const;

interface PaymentStatusMessageProps {
  payment: PaymentDetail;
  onRetry: () => void;
  onClose: () => void;
}

/** The result of a confirmed payment, or the wait for it. */
export function PaymentStatusMessage({
  payment: { status, failureReason },
  onRetry,
  onClose,
}: PaymentStatusMessageProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const result = status === 'failed' ? (failureReason ?? 'declined') : status;
  const title = t(`payment.results.${result}.title`);
  useAnnouncement(title);

  return (
    <>
      <Column
        accessible
        role="alert"
        align="center"
        gap="xs"
        style={styles.message}
      >
        <IconTile {...APPEARANCES[result]} size={72} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t(`payment.results.${result}.message`)}
        </Text>
      </Column>
      {status === 'failed' && result !== 'order_cancelled' ? (
        <>
          <OfflineHint />
          <Button
            label={t(
              result === 'declined' ? 'common.retry' : 'payment.chooseMethod',
            )}
            disabled={!isOnline}
            onPress={onRetry}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          label={t('payment.dismiss')}
          onPress={onClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ message: { paddingVertical: spacing.xs } });
