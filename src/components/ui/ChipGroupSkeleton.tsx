import type { ReactNode } from 'react';

import { radii, sizes } from '../../theme';
import { Skeleton } from './Skeleton';
import { Row } from './Stack';

const CHIP_WIDTHS = [72, 96, 88];

/** The shape of a `ChipGroup`, for a `SkeletonGroup`. */
export function ChipGroupSkeleton(): ReactNode {
  return (
    <Row gap="xs">
      {CHIP_WIDTHS.map(width => (
        <Skeleton
          key={width}
          width={width}
          height={sizes.touchTarget}
          radius={radii.full}
        />
      ))}
    </Row>
  );
}
