import type { ReactNode } from 'react';

import { useCart } from '../../context/CartContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ShopOrder } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { hasSameItems } from '../../utils/cart';
import { Button, OfflineHint, PriceFooter } from '../ui';
import { getShopOrderState } from './shopOrderState';

interface PaymentFooterProps {
  order: ShopOrder;
  onPay: () => void;
}

export function PaymentFooter({ order, onPay }: PaymentFooterProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const cart = useCart();
  const state = getShopOrderState(order);

  function resumePayment(): void {
    // A checkout whose response was lost left the order's items in the cart.
    if (hasSameItems(cart.lines, order.items)) {
      cart.replaceLines([]);
    }
    onPay();
  }

  return (
    <>
      <OfflineHint />
      {state === 'card_pending' || state === 'transfer_pending' ? (
        <Button
          label={t(`shop.states.${state}.action`)}
          disabled={!isOnline}
          onPress={onPay}
        />
      ) : (
        <PriceFooter
          label={t('shop.total')}
          amountJpy={order.totalJpy}
          action={{
            label: t('shop.orders.pay'),
            disabled: !isOnline,
            onPress: resumePayment,
          }}
        />
      )}
    </>
  );
}

/** Opens the cart with the order's items, where any change in price or stock is shown. */
export function ReorderButton({ order }: { order: ShopOrder }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const cart = useCart();

  function refillCart(): void {
    order.items.forEach(item => cart.saveLine(item));
    navigation.navigate('Cart');
  }

  return (
    <Button
      variant="secondary"
      icon="cart-outline"
      label={t('shop.orders.reorder')}
      onPress={refillCart}
    />
  );
}
