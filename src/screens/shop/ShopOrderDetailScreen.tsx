import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';

import { DocumentsSection } from '../../components/documents/DocumentsSection';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { PaymentSheet } from '../../components/payment/PaymentSheet';
import { RefundSection } from '../../components/payment/RefundSection';
import { OrderItemsSection } from '../../components/shop/OrderAmounts';
import { ShopOrderSkeleton } from '../../components/shop/OrderSkeletons';
import {
  PaymentFooter,
  ReorderButton,
} from '../../components/shop/ShopOrderActions';
import { ShopOrderCancellation } from '../../components/shop/ShopOrderCancellation';
import {
  DestinationSection,
  InformationSection,
  TrackingCard,
} from '../../components/shop/ShopOrderSections';
import { ShopOrderStatusCard } from '../../components/shop/ShopOrderStatusCard';
import { Column, Screen } from '../../components/ui';
import type { ScreenScrollRef } from '../../components/ui';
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

  function renderFooter(order: ShopOrder): ReactNode {
    if (order.status === 'awaiting_payment') {
      return (
        <PaymentFooter
          order={order}
          onPay={() => navigation.setParams({ isPaying: true })}
        />
      );
    }
    return order.status === 'cancelled' && <ReorderButton order={order} />;
  }

  return (
    <OrderQueryScreen
      title={t('shop.orders.detailTitle')}
      route={route}
      query={orderQuery}
      skeleton={<ShopOrderSkeleton />}
    >
      {order => (
        <>
          <Screen
            title={t('shop.orders.detailTitle')}
            scrollRef={scrollRef}
            onRefresh={() => orderQuery.refetch()}
            footer={renderFooter(order)}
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
              invoiceEvent={order.status === 'paid' ? 'shipment' : null}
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
