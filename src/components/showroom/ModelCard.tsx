import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatYen, useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import {
  Card,
  Column,
  Divider,
  IconTile,
  Price,
  RemoteImage,
  Row,
  Skeleton,
  StudioBackdrop,
  Text,
} from '../ui';
import { CAR_IMAGE_ASPECT_RATIO } from './CarImage';
import { KeyFigures } from './KeyFigures';

type Model = Schemas['Model'];

/** Such as "Sedan · Electric". */
export function useModelCategory({ bodyType, grades }: Model): string {
  const { t } = useI18n();
  const powertrains = new Set(
    grades.map(({ specs }) => t(`showroom.powertrains.${specs.powertrain}`)),
  );
  return [t(`showroom.bodyTypes.${bodyType}`), ...powertrains].join(
    t('showroom.separator'),
  );
}

export function ModelCard({
  model,
  onPress,
}: {
  model: Model;
  onPress: () => void;
}): ReactNode {
  const { t, localizeText } = useI18n();
  const name = localizeText(model.name);
  const category = useModelCategory(model);
  const price = formatYen(model.startingPriceWithTaxJpy);

  return (
    <Card
      isFlush
      onPress={onPress}
      accessibilityLabel={t('showroom.modelLabel', { name, category, price })}
    >
      <StudioBackdrop>
        <View style={styles.heading}>
          <Text variant="display">{name}</Text>
          <Text variant="label" color="textSecondary">
            {category}
          </Text>
        </View>
        <RemoteImage
          imageKey={model.heroImageKey}
          contentFit="contain"
          placeholderIcon="car-sport-outline"
          style={styles.image}
        />
      </StudioBackdrop>
      <Column gap="sm" style={styles.details}>
        <KeyFigures model={model} />
        <Divider />
        <Row justify="space-between" gap="xs">
          <Column>
            <Text variant="caption" color="textSecondary">
              {t('showroom.startingPrice')}
            </Text>
            <Price
              amountJpy={model.startingPriceWithTaxJpy}
              variant="heading"
            />
          </Column>
          <IconTile name="arrow-forward" size={40} />
        </Row>
      </Column>
    </Card>
  );
}

export function ModelCardSkeleton(): ReactNode {
  return (
    <Card isFlush>
      <Skeleton aspectRatio={1.3} radius={0} />
      <Column gap="md" style={styles.details}>
        <Skeleton height={40} />
        <Skeleton width="45%" height={32} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  image: { aspectRatio: CAR_IMAGE_ASPECT_RATIO, marginTop: -spacing.md },
  details: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
