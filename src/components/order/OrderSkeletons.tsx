import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { CAR_IMAGE_ASPECT_RATIO } from '../showroom/CarImage';
import { Card, Column, Row, Skeleton, SkeletonGroup } from '../ui';

function CarCardSkeleton({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      <Skeleton aspectRatio={CAR_IMAGE_ASPECT_RATIO} radius={0} />
      <Column gap="sm" style={styles.details}>
        <Skeleton width="50%" height={20} />
        <Skeleton width="35%" height={12} />
        {children}
      </Column>
    </Card>
  );
}

function NextStepSkeleton(): ReactNode {
  return (
    <Row gap="sm">
      <Skeleton width={48} height={48} radius={radii.full} />
      <Column fill gap="xs">
        <Skeleton width="40%" height={12} />
        <Skeleton width="70%" />
        <Skeleton width="55%" height={12} />
      </Column>
    </Row>
  );
}

function NextStepCardSkeleton(): ReactNode {
  return (
    <Card>
      <NextStepSkeleton />
      <Skeleton height={12} />
      <Skeleton width="60%" height={12} />
    </Card>
  );
}

export function OrderSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <CarCardSkeleton />
      <NextStepCardSkeleton />
    </SkeletonGroup>
  );
}

export function OrderCardSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <CarCardSkeleton>
        <NextStepSkeleton />
        <Skeleton height={sizes.control} radius={radii.button} />
      </CarCardSkeleton>
    </SkeletonGroup>
  );
}

export function DepositSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton height={120} radius={radii.card} />
      <NextStepCardSkeleton />
    </SkeletonGroup>
  );
}

export function DeliverySetupSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton width="25%" height={20} />
      <Skeleton height={sizes.control} radius={radii.input} />
      <Skeleton height={sizes.touchTarget} radius={radii.input} />
      <Skeleton width="25%" height={20} />
      <Skeleton height={220} radius={radii.card} />
      <Skeleton height={sizes.control} radius={radii.input} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ details: { padding: spacing.md } });
