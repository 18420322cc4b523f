import type { ReactNode } from 'react';

import { radii, sizes } from '../../theme';
import { Card, Column, Row, Skeleton, SkeletonGroup } from '../ui';

const CARD_COUNT = 3;

export function ChecklistSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton width="55%" height={26} />
      <Skeleton width="90%" />
      <Skeleton height={6} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="sm">
            <Skeleton width={44} height={44} radius={radii.full} />
            <Column fill gap="xs">
              <Skeleton width="45%" />
              <Skeleton width="70%" height={12} />
            </Column>
          </Row>
          <Skeleton height={sizes.touchTarget} radius={radii.input} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
