import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ShopOrder } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import { spacing } from '../../theme';
import {
  Card,
  Column,
  IconTile,
  StepIndicator,
  Text,
  useChangeAnnouncement,
} from '../ui';
import {
  findConfirmedPayment,
  getShopOrderState,
  STATE_APPEARANCES,
} from './shopOrderState';

const ACTIVE_STATUSES = ['awaiting_payment', 'paid', 'shipped'] as const;

export function ShopOrderStatusCard({
  order,
}: {
  order: ShopOrder;
}): ReactNode {
  const { expiresAt, cancelledReason } = order;
  const { t } = useI18n();
  const state = getShopOrderState(order);
  const { tone, icon } = STATE_APPEARANCES[state];
  const title = t(`shop.states.${state}.title`);
  useChangeAnnouncement(title);
  const payment = findConfirmedPayment(order);
  const stepIndex = ACTIVE_STATUSES.findIndex(
    status => status === order.status,
  );
  return (
    <Card isFlush style={styles.card}>
      <Column accessible gap="xs" align="center" style={styles.summary}>
        <IconTile name={icon} tone={tone} size={56} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t(`shop.states.${state}.message`, {
            expiresAt,
            dueAt: payment?.dueAt,
            remainingJpy: payment?.remainingJpy,
          })}
        </Text>
        {cancelledReason ? (
          <Text variant="bodySmall" align="center">
            {t('shop.orders.cancelledReason', { reason: cancelledReason })}
          </Text>
        ) : null}
      </Column>
      {stepIndex >= 0 && (
        <StepIndicator
          labels={ACTIVE_STATUSES.map(status => t(`shop.steps.${status}`))}
          currentIndex={stepIndex}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  summary: { padding: spacing.lg, paddingBottom: spacing.sm },
});
