import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { Screen } from '../ui';

/** Replaces a step that the order has passed, whether on this screen, another device or the console. */
export function CheckoutRedirect({
  order: { id: orderId, canPayDeposit },
}: {
  order: Order;
}): ReactNode {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (canPayDeposit) {
        navigation.replace('DepositPayment', { orderId });
      } else {
        navigation.popTo('OrderDetail', { orderId });
      }
    }, [navigation, orderId, canPayDeposit]),
  );
  return <Screen title="" />;
}
