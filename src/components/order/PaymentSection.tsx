import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  AmountRow,
  Card,
  Column,
  Divider,
  Price,
  Row,
  Section,
  Text,
} from '../ui';

const STATUS_COLORS = {
  pending: 'warning',
  succeeded: undefined,
  failed: 'textSecondary',
  refunded: 'textSecondary',
} as const;

/** The amounts paid and due, and every payment that the customer confirmed. */
export function PaymentSection({ order }: { order: Order }): ReactNode {
  const { t, formatDate } = useI18n();
  const isCancelled = order.status === 'cancelled';
  const paymentRows = order.payments.map(
    ({ id, kind, method, status, amountJpy, createdAt }) =>
      method && (
        <AmountRow
          key={id}
          label={`${t(kind === 'deposit' ? 'order.paymentKinds.deposit' : 'order.paymentKinds.balance')} · ${t(`payment.methods.${method}`)}`}
          note={`${t(`payment.statuses.${status}`)} · ${formatDate(createdAt)}`}
          amountJpy={amountJpy}
          color={STATUS_COLORS[status]}
        />
      ),
  );
  const hasPayments = paymentRows.some(Boolean);

  return (
    (hasPayments || !isCancelled) && (
      <Section title={t('order.payments.title')}>
        <Card>
          {!isCancelled && <PaymentProgress order={order} />}
          {!isCancelled && hasPayments && <Divider />}
          {paymentRows}
        </Card>
      </Section>
    )
  );
}

function PaymentProgress({
  order: { paidJpy, dueJpy, totalJpy },
}: {
  order: Order;
}): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const paidPercent = Math.min(100, (paidJpy / totalJpy) * 100);
  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Column accessible testID="paid-amount">
          <Text variant="caption" color="textSecondary">
            {t('order.payments.paid')}
          </Text>
          <Price amountJpy={paidJpy} variant="heading" color="primaryText" />
        </Column>
        <Column accessible testID="due-amount" align="flex-end">
          <Text variant="caption" color="textSecondary">
            {t('order.payments.due')}
          </Text>
          <Price amountJpy={dueJpy} variant="heading" />
        </Column>
      </Row>
      <View aria-hidden style={styles.track}>
        {paidJpy > 0 && (
          <View style={[styles.fill, { width: `${paidPercent}%` }]} />
        )}
      </View>
      <AmountRow label={t('order.finalPrice')} amountJpy={totalJpy} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: {
    // The deposit is about 1% of the price, which would be invisible.
    minWidth: spacing.sm,
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.primaryText,
  },
}));
