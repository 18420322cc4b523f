import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { OrderSummary } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { spacing } from '../../theme';
import { CarRow, useCarName } from '../quote/CarSummary';
import { CarImage } from '../showroom/CarImage';
import {
  Button,
  Card,
  Column,
  Divider,
  OfflineHint,
  PressableScale,
  Price,
  Row,
  Text,
} from '../ui';
import { NextStepSummary } from './NextStep';
import { OrderStatusBadge } from './OrderStatusBadge';
import { useNextStepAction } from './useNextStepAction';

/** An order in progress has a large image and its next step; a finished one is a row. */
export function OrderCard({ order }: { order: OrderSummary }): ReactNode {
  const { car, status, nextStep } = order;
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const carName = useCarName(car);
  const action = useNextStepAction(order);
  const isFinished = status === 'delivered' || status === 'cancelled';

  return (
    <Card isFlush>
      <PressableScale
        pressedScale={0.98}
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
      >
        {!isFinished && <CarImage imageKey={car.imageKey} />}
        <Column gap="sm" style={styles.content}>
          {isFinished ? (
            <CarRow car={car}>
              <OrderStatusBadge status={status} />
            </CarRow>
          ) : (
            <Column gap="xxs">
              <Row gap="xs" justify="space-between" wrap>
                <Text variant="heading">{carName}</Text>
                <Price amountJpy={order.totalJpy} />
              </Row>
              <Row gap="xs" justify="space-between" wrap>
                <Text variant="caption" color="textSecondary">
                  {t('payment.targetNumber', { number: order.orderNumber })}
                </Text>
                <OrderStatusBadge status={status} />
              </Row>
            </Column>
          )}
          {nextStep && (
            <>
              <Divider />
              <NextStepSummary nextStep={nextStep} />
            </>
          )}
        </Column>
      </PressableScale>
      {action && (
        <Column gap="xs" style={styles.action}>
          <OfflineHint />
          <Button {...action} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  action: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
