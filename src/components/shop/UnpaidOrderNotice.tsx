import type { ReactNode } from 'react';

import { useShopOrdersQuery } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { Notice } from '../ui';

/** Leads back to an order that will expire, including one whose checkout response was lost. */
export function UnpaidOrderNotice(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const order = useShopOrdersQuery().data?.find(({ expiresAt }) => expiresAt);
  return (
    order && (
      <Notice
        icon="time"
        message={t('shop.orders.unpaid', { expiresAt: order.expiresAt })}
        action={{
          label: t('shop.orders.view'),
          onPress: () =>
            navigation.navigate('ShopOrderDetail', { shopOrderId: order.id }),
        }}
      />
    )
  );
}
