import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useCancelOrderMutation } from '../../hooks/useOrders';
import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import {
  Button,
  Column,
  ConfirmSheet,
  IconTile,
  Notice,
  OfflineHint,
  Row,
  Text,
  TextField,
  useToast,
} from '../ui';
import type { IconName } from '../ui';

const MAX_REASON_LENGTH = 2000;

/** Says who cancelled the order and why. */
export function CancellationNotice({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const event = order.events.find(({ status }) => status === 'cancelled');
  return (
    event && (
      <Notice
        tone="neutral"
        message={t(`order.cancel.actors.${event.actor}`, {
          cancelledAt: event.createdAt,
        })}
      >
        {order.cancelledReason ? (
          <Text variant="bodySmall" color="textSecondary">
            {t('order.cancel.givenReason', { reason: order.cancelledReason })}
          </Text>
        ) : null}
      </Notice>
    )
  );
}

export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerGhost"
        label={t('order.cancel.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CancelOrderSheet order={order} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function CancelOrderSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const cancellation = useCancelOrderMutation(order.id);
  const [reason, setReason] = useState('');
  const hasPaymentInProgress = order.payments.some(
    ({ status, method }) => status === 'pending' && method !== null,
  );

  // Success removes this sheet with its button, so `mutate`'s callbacks could be dropped.
  function cancelOrder(): void {
    cancellation.mutateAsync({ reason: reason.trim() || null }).then(
      () => showToast({ message: t('order.cancel.done') }),
      () => undefined,
    );
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('order.cancel.title')}
      message={t('order.cancel.message')}
      confirmLabel={t('order.cancel.confirm')}
      cancelLabel={t('order.cancel.keep')}
      isLoading={cancellation.isPending}
      isConfirmDisabled={!isOnline}
      error={cancellation.error}
      onConfirm={cancelOrder}
      onClose={onClose}
    >
      <Column gap="sm">
        <Consequence
          icon="wallet-outline"
          text={
            order.paidJpy > 0
              ? t('order.cancel.refund', { paidJpy: order.paidJpy })
              : t('order.cancel.nothingPaid')
          }
        />
        {hasPaymentInProgress && (
          <Consequence icon="time-outline" text={t('order.cancel.payment')} />
        )}
        {order.referralStatus === 'pending' && (
          <Consequence icon="gift-outline" text={t('order.cancel.referral')} />
        )}
      </Column>
      <TextField
        isOptional
        label={t('order.cancel.reason')}
        // No `value`: it would reach the sheet one render late and cancel IME composition.
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
        onChangeText={setReason}
      />
      <OfflineHint />
    </ConfirmSheet>
  );
}

function Consequence({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactNode {
  return (
    <Row gap="sm">
      <IconTile name={icon} tone="warning" />
      <Text variant="bodySmall" style={styles.consequence}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ consequence: { flex: 1 } });
