import type { ReactNode } from 'react';

import { useSession } from '../../context/SessionContext';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';
import { requestSignIn } from '../../navigation/signInFlow';
import type { Destination } from '../../navigation/types';
import { hasErrorCode } from '../../services/ApiError';
import { EmptyState, QueryState, Screen } from '../ui';
import type { QueryStatus } from '../ui';
import { OrderSkeleton } from './OrderSkeletons';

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

/** The signed-out, loading, offline, not-found and error states of a screen about one order. */
export function OrderQueryScreen<Data>({
  title,
  query,
  route,
  top,
  skeleton = <OrderSkeleton />,
  children,
}: OrderQueryScreenProps<Data>): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();

  if (isSignedIn && query.data !== undefined) {
    return children(query.data);
  }

  function renderState(): ReactNode {
    if (!isSignedIn) {
      return (
        <EmptyState
          icon="receipt-outline"
          title={t('order.signInToSeeOrder')}
          action={{
            label: t('common.signIn'),
            onPress: () => requestSignIn(route),
          }}
        />
      );
    }
    if (hasErrorCode(query.error, 'not_found')) {
      return (
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t('order.notFound.title')}
          message={t('order.notFound.message')}
          action={{
            label: t('order.notFound.action'),
            onPress: () => openTab('Orders'),
          }}
        />
      );
    }
    return <QueryState query={query} skeleton={skeleton} />;
  }

  return (
    <Screen title={title} top={top}>
      {renderState()}
    </Screen>
  );
}
