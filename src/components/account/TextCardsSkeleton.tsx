import type { ReactNode } from 'react';

import { Card, Skeleton, SkeletonGroup } from '../ui';

const CARD_COUNT = 2;

/** The skeleton of a list of cards that have text and no image. */
export function TextCardsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton width="25%" height={12} />
          <Skeleton width="70%" />
          <Skeleton width="45%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
