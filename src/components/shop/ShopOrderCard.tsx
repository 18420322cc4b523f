import type { ReactNode } from 'react';

import type { ShopOrder } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { countUnits } from '../../utils/cart';
import { Badge, Card, Column, Icon, Price, Row, Text } from '../ui';
import { ProductThumbnail } from './ProductThumbnail';
import { getShopOrderState, STATE_APPEARANCES } from './shopOrderState';

export function ShopOrderCard({ order }: { order: ShopOrder }): ReactNode {
  const { t, localizeText, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const state = getShopOrderState(order);
  const firstItem = order.items[0]!;
  const otherItems = order.items.slice(1);
  return (
    <Card
      onPress={() =>
        navigation.navigate('ShopOrderDetail', { shopOrderId: order.id })
      }
    >
      <Row gap="xs" justify="space-between" wrap>
        <Badge
          label={t(`shop.states.${state}.label`)}
          tone={STATE_APPEARANCES[state].tone}
        />
        <Text variant="caption" color="textSecondary">
          {formatDate(order.createdAt)}
        </Text>
      </Row>
      <Row gap="sm">
        <ProductThumbnail imageKey={firstItem.imageKey} />
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {order.orderNumber}
          </Text>
          <Text variant="label" numberOfLines={2}>
            {localizeText(firstItem.name)}
          </Text>
          {otherItems.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('shop.orders.otherItems', { count: countUnits(otherItems) })}
            </Text>
          )}
          <Price amountJpy={order.totalJpy} />
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}
