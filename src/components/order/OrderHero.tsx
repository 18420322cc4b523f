import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { useCarName } from '../quote/CarSummary';
import { CarImage } from '../showroom/CarImage';
import { Card, Column, FadeUp, Row, Text, useChangeAnnouncement } from '../ui';
import { Confetti } from './Confetti';
import { OrderStatusBadge } from './OrderStatusBadge';
import { useCelebration } from './useCelebration';

/** The ordered car with its status, and the celebration of a paid deposit or a delivery. */
export function OrderHero({ order }: { order: Order }): ReactNode {
  const { car, status } = order;
  const { t, localizeText } = useI18n();
  const { colors } = useTheme();
  const carName = useCarName(car);
  const celebratedStatus = useCelebration(order);
  useChangeAnnouncement(t(`order.statuses.${status}`));

  return (
    <Card isFlush>
      <CarImage
        imageKey={car.imageKey}
        label={carName}
        style={status === 'cancelled' && styles.cancelled}
      />
      {celebratedStatus && (
        <LinearGradient
          colors={[colors.primary, colors.primaryDeep]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
        >
          <FadeUp>
            <Column accessible role="alert" gap="xxs" style={styles.content}>
              <Text variant="title" color="onPrimary">
                {t(`order.celebrations.${celebratedStatus}.title`, {
                  modelName: car.modelName,
                })}
              </Text>
              <Text variant="bodySmall" color="onPrimary">
                {t(`order.celebrations.${celebratedStatus}.message`)}
              </Text>
            </Column>
          </FadeUp>
        </LinearGradient>
      )}
      <Column gap="xxs" style={styles.content}>
        <Row gap="xs" justify="space-between" wrap>
          <Text role="heading" variant="heading">
            {carName}
          </Text>
          <OrderStatusBadge status={status} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {`${localizeText(car.bodyColour.name)} / ${localizeText(car.interiorColour.name)}`}
        </Text>
      </Column>
      {celebratedStatus && <Confetti key={celebratedStatus} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  cancelled: { opacity: 0.5 },
});
