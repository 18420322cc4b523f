import type { ReactNode } from 'react';

import type { ShopOrder } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { Badge, Card, Column, Icon, Price, Row, Text } from '../ui';
import { ProductThumbnail } from './ProductThumbnail';
import { getShopOrderState, STATE_APPEARANCES } from './shopOrderState';

export function ShopOrderCard({ order }: { order: ShopOrder }): ReactNode {
  const { t, localize, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const state = getShopOrderState(order);
  const productNames = order.items.map(item => localize(item.name));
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
        <ProductThumbnail imageKey={order.items[0]!.imageKey} size={72} />
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {order.orderNumber}
          </Text>
          <Text variant="label" numberOfLines={2}>
            {productNames.join(t('shop.listSeparator'))}
          </Text>
          <Price amountJpy={order.totalJpy} />
        </Column>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
    </Card>
  );
}
