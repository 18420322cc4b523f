import type { ReactNode } from 'react';

import { useSession } from '../../context/SessionContext';
import { useI18n } from '../../i18n';
import { requestSignIn } from '../../navigation/signInFlow';
import type { Destination } from '../../navigation/types';
import { radii } from '../../theme';
import { CAR_IMAGE_ASPECT_RATIO } from '../showroom/CarImage';
import { EmptyState, QueryState, Screen, Skeleton, SkeletonGroup } from '../ui';
import type { QueryStatus } from '../ui';

interface OrderQueryScreenProps<Data> {
  title: string;
  query: QueryStatus<Data>;
  /** The current route, which opens again after sign-in. */
  route: Destination;
  top?: ReactNode;
  skeleton?: ReactNode;
  /** Renders the whole screen once the data has loaded. */
  children: (data: Data) => ReactNode;
}

const carSkeleton = (
  <SkeletonGroup>
    <Skeleton aspectRatio={CAR_IMAGE_ASPECT_RATIO} radius={radii.card} />
    <Skeleton width="50%" height={24} />
    <Skeleton height={132} radius={radii.card} />
    <Skeleton height={132} radius={radii.card} />
  </SkeletonGroup>
);

/** The signed-out, loading, offline and error states of a screen about one order. */
export function OrderQueryScreen<Data>({
  title,
  query,
  route,
  top,
  skeleton = carSkeleton,
  children,
}: OrderQueryScreenProps<Data>): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();

  if (isSignedIn && query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title} top={top}>
      {isSignedIn ? (
        <QueryState query={query} skeleton={skeleton} />
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={t('order.signInToSeeOrder')}
          action={{
            label: t('common.signIn'),
            onPress: () => requestSignIn(route),
          }}
        />
      )}
    </Screen>
  );
}
