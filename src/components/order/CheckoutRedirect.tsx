import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { Screen } from '../ui';

/** Replaces a step that the order has passed, whether on this screen, another device or the console. */
export function CheckoutRedirect({
  order: { id: orderId, nextStep },
}: {
  order: Order;
}): ReactNode {
  const navigation = useAppNavigation();
  const isDepositNext = nextStep?.action === 'pay_deposit';
  useFocusEffect(
    useCallback(() => {
      if (isDepositNext) {
        navigation.replace('DepositPayment', { orderId });
      } else {
        navigation.popTo('OrderDetail', { orderId });
      }
    }, [navigation, orderId, isDepositNext]),
  );
  return <Screen title="" />;
}
