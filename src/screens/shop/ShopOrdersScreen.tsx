import type { ReactNode } from 'react';

import { ShopOrdersSkeleton } from '../../components/shop/OrderSkeletons';
import { ShopOrderCard } from '../../components/shop/ShopOrderCard';
import {
  EmptyState,
  FadeUp,
  ListScreen,
  Screen,
  SignedOutState,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { shopOrderKeys, useShopOrdersQuery } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';

export function ShopOrdersScreen(): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const shopOrdersQuery = useShopOrdersQuery();
  useRefetchOnFocus(shopOrderKeys.list);

  return isSignedIn ? (
    <ListScreen
      title={t('shop.orders.title')}
      query={shopOrdersQuery}
      skeleton={<ShopOrdersSkeleton />}
      empty={
        <EmptyState
          icon="bag-handle-outline"
          title={t('shop.orders.empty')}
          message={t('shop.introduction')}
          action={{ label: t('shop.browse'), onPress: () => openTab('Shop') }}
        />
      }
      renderItem={({ item, index }) => (
        <FadeUp index={index}>
          <ShopOrderCard order={item} />
        </FadeUp>
      )}
    />
  ) : (
    <Screen title={t('shop.orders.title')}>
      <SignedOutState
        icon="bag-handle-outline"
        title={t('shop.orders.signedOut')}
      />
    </Screen>
  );
}
