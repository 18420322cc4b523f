import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';

import { DocumentsSection } from '../../components/documents/DocumentsSection';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { PaymentSheet } from '../../components/payment/PaymentSheet';
import { RefundSection } from '../../components/payment/RefundSection';
import { OrderItemsSection } from '../../components/shop/OrderAmounts';
import { ShopOrderCancellation } from '../../components/shop/ShopOrderCancellation';
import {
  DestinationSection,
  InformationSection,
  TrackingCard,
} from '../../components/shop/ShopOrderSections';
import { getShopOrderState } from '../../components/shop/shopOrderState';
import { ShopOrderStatusCard } from '../../components/shop/ShopOrderStatusCard';
import {
  Button,
  Column,
  ListSkeleton,
  OfflineHint,
  Screen,
} from '../../components/ui';
import type { ScreenScrollRef } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDocumentsQuery } from '../../hooks/useDocuments';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { shopOrderKeys, useShopOrderQuery } from '../../hooks/useShopOrders';
import type { ShopOrder } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function ShopOrderDetailScreen({
  route,
  navigation,
}: ScreenProps<'ShopOrderDetail'>): ReactNode {
  const { shopOrderId, isPaying } = route.params;
  const { t } = useI18n();
  const orderQuery = useShopOrderQuery(shopOrderId);
  // Requested together with the order, for DocumentsSection.
  useDocumentsQuery(shopOrderId, shopOrderKeys.details);
  useRefetchOnFocus(shopOrderKeys.details);
  const scrollRef = useRef<ScreenScrollRef>(null);
  const status = orderQuery.data?.status;

  // The status card is at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [status]);

  function closePaymentSheet(): void {
    navigation.setParams({ isPaying: false });
  }

  return (
    <OrderQueryScreen
      title={t('shop.orders.detailTitle')}
      route={route}
      query={orderQuery}
      skeleton={<ListSkeleton />}
    >
      {order => (
        <>
          <Screen
            title={t('shop.orders.detailTitle')}
            scrollRef={scrollRef}
            onRefresh={() => orderQuery.refetch()}
            footer={
              status === 'awaiting_payment' && (
                <PaymentButton
                  order={order}
                  onPress={() => navigation.setParams({ isPaying: true })}
                />
              )
            }
          >
            <Column gap="md">
              <ShopOrderStatusCard order={order} />
              <TrackingCard order={order} />
            </Column>
            <RefundSection
              refunds={order.refunds}
              needsPayoutAccount={order.needsPayoutAccount}
            />
            <OrderItemsSection
              items={order.items}
              shippingJpy={order.shippingJpy}
            />
            <DestinationSection order={order} />
            <DocumentsSection
              orderId={order.id}
              orderKey={shopOrderKeys.details}
            />
            <InformationSection order={order} />
            <ShopOrderCancellation order={order} />
          </Screen>
          {isPaying && (
            <PaymentSheet
              targetId={shopOrderId}
              kind="shop"
              title={t('shop.steps.awaiting_payment')}
              onClose={closePaymentSheet}
              onSucceeded={closePaymentSheet}
            />
          )}
        </>
      )}
    </OrderQueryScreen>
  );
}

interface PaymentButtonProps {
  order: ShopOrder;
  onPress: () => void;
}

function PaymentButton({ order, onPress }: PaymentButtonProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const state = getShopOrderState(order);
  const isPending = state === 'card_pending' || state === 'transfer_pending';
  return (
    <>
      <OfflineHint />
      <Button
        label={t(isPending ? `shop.states.${state}.action` : 'shop.orders.pay')}
        disabled={!isOnline}
        onPress={onPress}
      />
    </>
  );
}
