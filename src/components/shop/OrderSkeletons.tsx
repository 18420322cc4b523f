import type { ReactNode } from 'react';

import { radii, sizes } from '../../theme';
import { Card, Column, Divider, Row, Skeleton, SkeletonGroup } from '../ui';

const amountRows = [16, 16, 24].map((height, index) => (
  <Row key={index} justify="space-between">
    <Skeleton width="35%" />
    <Skeleton width="25%" height={height} />
  </Row>
));

const heading = <Skeleton width="40%" height={24} />;

const itemRow = (
  <Row gap="sm">
    <Skeleton width={64} height={64} radius={radii.input} />
    <Column fill gap="xs">
      <Skeleton width="60%" />
      <Skeleton width="35%" height={12} />
    </Column>
  </Row>
);

const itemsSection = (
  <>
    {heading}
    <Card>
      {itemRow}
      <Divider />
      {amountRows}
    </Card>
  </>
);

export function OrderAmountsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>{amountRows}</Card>
    </SkeletonGroup>
  );
}

export function CheckoutSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {itemsSection}
      {heading}
      <Skeleton height={sizes.control} radius={radii.button} />
      <Skeleton height={sizes.control} radius={radii.button} />
    </SkeletonGroup>
  );
}

export function ShopOrdersSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width="35%" height={24} />
            <Skeleton width="25%" height={12} />
          </Row>
          {itemRow}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function ShopOrderSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <Column gap="md" align="center">
          <Skeleton width={56} height={56} radius={radii.full} />
          <Skeleton width="70%" height={24} />
          <Skeleton width="55%" />
          <Skeleton height={32} />
        </Column>
      </Card>
      {itemsSection}
    </SkeletonGroup>
  );
}
