import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { radii, spacing } from '../../theme';
import { CarImage } from '../showroom/CarImage';
import { ColourSwatch } from '../showroom/ColourSwatch';
import { Card, Column, Row, Text } from '../ui';

type Car = Pick<
  Schemas['CarDescription'],
  'modelName' | 'gradeName' | 'bodyColour' | 'interiorColour' | 'imageKey'
>;

export const CAR_THUMBNAIL_WIDTH = '44%';

export function useCarName({
  modelName,
  gradeName,
}: Pick<Car, 'modelName' | 'gradeName'>): string {
  return useI18n().t('showroom.carName', { modelName, gradeName });
}

function ColourName({ colour }: { colour: Car['bodyColour'] }): ReactNode {
  const { localizeText } = useI18n();
  return (
    <Row gap="xs">
      <ColourSwatch hex={colour.hex} size={16} />
      <Text variant="caption" color="textSecondary" style={styles.colourName}>
        {localizeText(colour.name)}
      </Text>
    </Row>
  );
}

/** A card with the car in its colour. `action` is a small control beside the name. */
export function CarSummary({
  car,
  action,
}: {
  car: Car;
  action?: ReactNode;
}): ReactNode {
  const name = useCarName(car);
  return (
    <Card isFlush>
      <CarImage imageKey={car.imageKey} label={name} />
      <Row gap="xs" style={styles.details}>
        <Column fill gap="xxs">
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <ColourName colour={car.bodyColour} />
          <ColourName colour={car.interiorColour} />
        </Column>
        {action}
      </Row>
    </Card>
  );
}

/** The car as a thumbnail beside its name, for a list's card. `children` follow the colour. */
export function CarRow({
  car,
  children,
}: {
  car: Car;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row gap="sm">
      <CarImage imageKey={car.imageKey} style={styles.thumbnail} />
      <Column fill gap="xxs">
        <Text variant="heading">{useCarName(car)}</Text>
        <ColourName colour={car.bodyColour} />
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.md },
  colourName: { flexShrink: 1 },
  thumbnail: { width: CAR_THUMBNAIL_WIDTH, borderRadius: radii.input },
});
