import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';

import { DocumentsSection } from '../../components/documents/DocumentsSection';
import {
  CancellationNotice,
  CancelOrderButton,
} from '../../components/order/Cancellation';
import {
  InspectionLink,
  RegistrationDocumentsLink,
} from '../../components/order/ChecklistLinks';
import { DeliverySection } from '../../components/order/DeliverySection';
import { DeliveryWindowCard } from '../../components/order/DeliveryWindowCard';
import { NextStepCard } from '../../components/order/NextStep';
import { NextStepFooter } from '../../components/order/NextStepFooter';
import { OrderHero } from '../../components/order/OrderHero';
import { OrderInformationSection } from '../../components/order/OrderInformationSection';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { PaymentSection } from '../../components/order/PaymentSection';
import { TimelineSection } from '../../components/order/TimelineSection';
import { useNextStepAction } from '../../components/order/useNextStepAction';
import { PaymentSheet } from '../../components/payment/PaymentSheet';
import { RefundSection } from '../../components/payment/RefundSection';
import { Column, Screen, useToast } from '../../components/ui';
import type { ScreenScrollRef } from '../../components/ui';
import { useDocumentsQuery } from '../../hooks/useDocuments';
import { orderKeys, useOrderQuery } from '../../hooks/useOrders';
import type { Order } from '../../hooks/useOrders';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function OrderDetailScreen({
  route,
  navigation,
}: ScreenProps<'OrderDetail'>): ReactNode {
  const { orderId, paymentKind } = route.params;
  const { t } = useI18n();
  const showToast = useToast();
  const orderQuery = useOrderQuery(orderId);
  // Requested together with the order, for DocumentsSection.
  useDocumentsQuery(orderId, orderKeys.details);
  useRefetchOnFocus(orderKeys.details);

  function closePaymentSheet(): void {
    navigation.setParams({ paymentKind: undefined });
  }

  return (
    <OrderQueryScreen
      title={t('order.detailTitle')}
      route={route}
      query={orderQuery}
    >
      {order => (
        <>
          <OrderDetail order={order} onRefresh={() => orderQuery.refetch()} />
          {paymentKind && (
            <PaymentSheet
              targetId={orderId}
              kind={paymentKind}
              title={t(`order.paymentKinds.${paymentKind}`)}
              onClose={closePaymentSheet}
              onSucceeded={() => {
                closePaymentSheet();
                showToast({ message: t('payment.results.succeeded.title') });
              }}
            />
          )}
        </>
      )}
    </OrderQueryScreen>
  );
}

interface OrderDetailProps {
  order: Order;
  onRefresh: () => Promise<unknown>;
}

function OrderDetail({ order, onRefresh }: OrderDetailProps): ReactNode {
  const { t } = useI18n();
  const action = useNextStepAction(order);
  const scrollRef = useRef<ScreenScrollRef>(null);

  // A new status and its next step are at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [order.status]);

  return (
    <Screen
      title={t('order.detailTitle')}
      scrollRef={scrollRef}
      onRefresh={onRefresh}
      footer={action && <NextStepFooter order={order} action={action} />}
    >
      <Column gap="md">
        <OrderHero order={order} />
        <CancellationNotice order={order} />
        <NextStepCard order={order} />
        <RegistrationDocumentsLink order={order} />
        <InspectionLink order={order} />
        <DeliveryWindowCard order={order} />
      </Column>
      <RefundSection
        refunds={order.refunds}
        needsPayoutAccount={
          order.needsPayoutAccount &&
          order.nextStep?.action !== 'add_payout_account'
        }
      />
      <TimelineSection order={order} />
      <PaymentSection order={order} />
      <DeliverySection order={order} />
      <DocumentsSection
        orderId={order.id}
        orderKey={orderKeys.details}
        invoiceEvent={
          ['delivered', 'cancelled'].includes(order.status) ? null : 'delivery'
        }
      />
      <OrderInformationSection order={order} />
      {order.canCancel && <CancelOrderButton order={order} />}
    </Screen>
  );
}
