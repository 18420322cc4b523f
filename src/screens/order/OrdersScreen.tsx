import type { ReactNode } from 'react';

import { OrderCard } from '../../components/order/OrderCard';
import { OrderCardSkeleton } from '../../components/order/OrderSkeletons';
import {
  EmptyState,
  FadeUp,
  ListScreen,
  Screen,
  SignedOutState,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { orderKeys, useOrdersQuery } from '../../hooks/useOrders';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';

export function OrdersScreen(): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const ordersQuery = useOrdersQuery();
  useRefetchOnFocus(orderKeys.list);

  if (!isSignedIn) {
    return (
      <Screen title={t('order.list.title')}>
        <SignedOutState
          icon="receipt-outline"
          title={t('order.list.signedOut')}
          message={t('order.list.introduction')}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('order.list.title')}
      query={ordersQuery}
      skeleton={<OrderCardSkeleton />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('order.list.empty')}
          message={t('order.list.introduction')}
          action={{
            label: t('showroom.open'),
            onPress: () => openTab('Showroom'),
          }}
        />
      }
      renderItem={({ item, index }) => (
        <FadeUp index={index}>
          <OrderCard order={item} />
        </FadeUp>
      )}
    />
  );
}
