import type { ReactNode } from 'react';

import { radii, sizes } from '../../theme';
import { CAR_IMAGE_ASPECT_RATIO } from '../showroom/CarImage';
import {
  Card,
  ChipGroupSkeleton,
  Column,
  Divider,
  Row,
  Skeleton,
  SkeletonGroup,
} from '../ui';
import { TICKET_IMAGE_ASPECT_RATIO } from './BookingTicket';
import { useMapHeight } from './StoreMap';

const CARD_INDEXES = [0, 1, 2];

interface TileRowProps {
  tileCount: number;
  height: number;
}

function TileRow({ tileCount, height }: TileRowProps): ReactNode {
  return (
    <Row gap="xs">
      {Array.from({ length: tileCount }, (_, index) => (
        <Column key={index} fill>
          <Skeleton height={height} radius={radii.button} />
        </Column>
      ))}
    </Row>
  );
}

export function StoresSkeleton(): ReactNode {
  const mapHeight = useMapHeight();
  return (
    <SkeletonGroup>
      <Skeleton height={mapHeight} radius={radii.banner} />
      <ChipGroupSkeleton />
      {CARD_INDEXES.map(index => (
        <Card key={index}>
          <Skeleton width="50%" height={20} />
          <Skeleton width="75%" height={12} />
          <Skeleton width="60%" height={12} />
          <Skeleton width="40%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** As tall as a day with two rows of slots, so that the sheet keeps its height. */
export function SlotsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <TileRow tileCount={5} height={80} />
      <Skeleton width={160} height={32} />
      <Column gap="xs">
        <TileRow tileCount={3} height={61} />
        <TileRow tileCount={3} height={61} />
      </Column>
      <Skeleton height={sizes.control} radius={radii.button} />
    </SkeletonGroup>
  );
}

export function BookingsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton width="35%" height={24} />
      {CARD_INDEXES.map(index => (
        <Card key={index}>
          <Row gap="sm">
            <Column fill gap="sm">
              <Skeleton width="45%" />
              <Skeleton width="70%" height={20} />
              <Skeleton width="55%" height={12} />
            </Column>
            <Skeleton
              width="42%"
              aspectRatio={CAR_IMAGE_ASPECT_RATIO}
              radius={radii.input}
            />
          </Row>
          <Divider />
          <Skeleton width="60%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function TicketSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton
          aspectRatio={TICKET_IMAGE_ASPECT_RATIO}
          radius={radii.input}
        />
        <Skeleton width="35%" height={28} />
        <Divider />
        <TileRow tileCount={2} height={44} />
        <Skeleton width="50%" height={20} />
        <Skeleton width="70%" />
      </Card>
    </SkeletonGroup>
  );
}
