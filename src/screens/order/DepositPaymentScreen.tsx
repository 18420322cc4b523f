import { useState } from 'react';
import type { ReactNode } from 'react';

import { CheckoutRedirect } from '../../components/order/CheckoutRedirect';
import { CheckoutSteps } from '../../components/order/CheckoutSteps';
import { NextStepCard } from '../../components/order/NextStep';
import { NextStepFooter } from '../../components/order/NextStepFooter';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { DepositSkeleton } from '../../components/order/OrderSkeletons';
import { PaymentPlan } from '../../components/order/PaymentPlan';
import { PaymentSheet } from '../../components/payment/PaymentSheet';
import { CarRow } from '../../components/quote/CarSummary';
import { Badge, Card, Screen } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOrderQuery } from '../../hooks/useOrders';
import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';

export function DepositPaymentScreen({
  route,
}: ScreenProps<'DepositPayment'>): ReactNode {
  const { t } = useI18n();
  return (
    <OrderQueryScreen
      title={t('order.deposit.title')}
      top={<CheckoutSteps step="deposit" />}
      skeleton={<DepositSkeleton />}
      route={route}
      query={useOrderQuery(route.params.orderId)}
    >
      {order => <DepositPayment order={order} />}
    </OrderQueryScreen>
  );
}

function DepositPayment({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A transfer or a pending card ends the checkout too, once the user closes its sheet.
  if (!isSheetOpen && order.nextStep?.action !== 'pay_deposit') {
    return <CheckoutRedirect order={order} />;
  }
  return (
    <Screen
      title={t('order.deposit.title')}
      top={<CheckoutSteps step="deposit" />}
      footer={
        <NextStepFooter
          order={order}
          action={{
            label: t('order.actions.pay_deposit'),
            disabled: !isOnline,
            onPress: () => setIsSheetOpen(true),
          }}
        />
      }
    >
      <Card>
        <CarRow car={order.car}>
          <Badge
            tone="success"
            icon="checkmark"
            label={t('order.deposit.signed')}
          />
        </CarRow>
      </Card>
      <NextStepCard order={order} />
      <PaymentPlan {...order} />
      {isSheetOpen && (
        <PaymentSheet
          targetId={order.id}
          kind="deposit"
          title={t('order.paymentKinds.deposit')}
          onClose={() => setIsSheetOpen(false)}
          onSucceeded={() =>
            navigation.popTo('OrderDetail', { orderId: order.id })
          }
        />
      )}
    </Screen>
  );
}
