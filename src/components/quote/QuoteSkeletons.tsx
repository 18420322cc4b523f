import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { CAR_IMAGE_ASPECT_RATIO } from '../showroom/CarImage';
import { Card, Column, Divider, Row, Skeleton, SkeletonGroup } from '../ui';
import { CAR_THUMBNAIL_WIDTH } from './CarSummary';

const CARD_COUNT = 3;

export function QuoteListSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="sm">
            <Skeleton
              width={CAR_THUMBNAIL_WIDTH}
              aspectRatio={CAR_IMAGE_ASPECT_RATIO}
              radius={radii.input}
            />
            <Column fill gap="sm">
              <Skeleton width="75%" height={20} />
              <Skeleton width="50%" height={12} />
            </Column>
          </Row>
          <Divider />
          <Row justify="space-between">
            <Skeleton width="40%" height={12} />
            <Skeleton width="30%" height={24} />
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function DetailedQuoteSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.screen}>
      <Card isFlush>
        <Skeleton aspectRatio={CAR_IMAGE_ASPECT_RATIO} radius={0} />
        <Column gap="sm" style={styles.details}>
          <Skeleton width="45%" height={22} />
          <Skeleton width="30%" height={12} />
          <Skeleton width="30%" height={12} />
        </Column>
      </Card>
      {['postcode', 'accessories'].map(section => (
        <Column key={section} gap="sm">
          <Skeleton width="35%" />
          <Skeleton height={sizes.control} radius={radii.input} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { gap: spacing.xl },
  details: { padding: spacing.md },
});
