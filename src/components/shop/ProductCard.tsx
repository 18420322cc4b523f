import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Product } from '../../hooks/useProducts';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { spacing } from '../../theme';
import {
  Card,
  ChipGroupSkeleton,
  Column,
  Price,
  RemoteImage,
  Row,
  Skeleton,
  SkeletonGroup,
  StudioBackdrop,
  Text,
} from '../ui';
import { StockBadge } from './StockBadge';

export const GRID_COLUMN_COUNT = 2;
const SKELETON_CARD_COUNT = 6;

/** An explicit width keeps the last card of an odd row from stretching. */
function useCardWidth(): number {
  const { width } = useWindowDimensions();
  return (width - 2 * spacing.screen - spacing.sm) / GRID_COLUMN_COUNT;
}

export function ProductCard({ product }: { product: Product }): ReactNode {
  const { t, localizeText } = useI18n();
  const navigation = useAppNavigation();
  const width = useCardWidth();
  return (
    <Card
      isFlush
      style={[styles.card, { width }]}
      onPress={() =>
        navigation.navigate('ProductDetail', { productId: product.id })
      }
    >
      <StudioBackdrop style={{ height: width }}>
        <RemoteImage
          imageKey={product.imageKeys[0]}
          contentFit="contain"
          style={[
            StyleSheet.absoluteFill,
            product.stock === 0 && styles.soldOut,
          ]}
        />
        <StockBadge stock={product.stock} style={styles.badge} />
      </StudioBackdrop>
      <Column gap="xxs" justify="space-between" style={styles.content}>
        <Text variant="label">{localizeText(product.name)}</Text>
        <Row gap="xxs" align="baseline" wrap>
          <Price amountJpy={product.priceJpy} />
          <Text variant="caption" color="textSecondary">
            {t('common.taxIncluded')}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

export function ProductGridSkeleton(): ReactNode {
  const width = useCardWidth();
  return (
    <SkeletonGroup>
      <ChipGroupSkeleton />
      <Row gap="sm" wrap>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <Card key={index} isFlush style={{ width }}>
            <Skeleton height={width} radius={0} />
            <Column gap="sm" style={styles.content}>
              <Skeleton width="80%" />
              <Skeleton width="50%" height={20} />
            </Column>
          </Card>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  soldOut: { opacity: 0.45 },
  badge: { margin: spacing.xs, alignSelf: 'flex-start' },
  // Eight full-width characters fit in one line on a 320-point screen.
  content: { flexGrow: 1, padding: spacing.sm, paddingRight: spacing.xs },
});
