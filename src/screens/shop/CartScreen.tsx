import type { ReactNode } from 'react';

import { CartLineCard } from '../../components/shop/CartLineCard';
import { EmptyCart } from '../../components/shop/EmptyCart';
import { OrderAmounts } from '../../components/shop/OrderAmounts';
import { OrderAmountsSkeleton } from '../../components/shop/OrderSkeletons';
import { UnpaidOrderNotice } from '../../components/shop/UnpaidOrderNotice';
import {
  Card,
  Column,
  ErrorNotice,
  ListSkeleton,
  OfflineHint,
  PriceFooter,
  Screen,
} from '../../components/ui';
import { useCart } from '../../context/CartContext';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  shopKeys,
  useProductsQuery,
  useShopTermsQuery,
} from '../../hooks/useProducts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useI18n } from '../../i18n';
import { requestSignIn } from '../../navigation/signInFlow';
import type { ScreenProps } from '../../navigation/types';
import { calculateSubtotal, createCartEntry } from '../../utils/cart';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const cart = useCart();
  const productsQuery = useProductsQuery();
  const termsQuery = useShopTermsQuery();
  useRefetchOnFocus(shopKeys.all);

  const entries = cart.lines.map(line =>
    createCartEntry(line, productsQuery.data),
  );
  const items = entries
    .map(({ line }) => line)
    .filter(line => line.quantity > 0);
  const terms = items.length > 0 ? termsQuery.data : undefined;

  function refetchShop(): Promise<unknown> {
    return Promise.all([productsQuery.refetch(), termsQuery.refetch()]);
  }

  function openCheckout(): void {
    // Continuing accepts the prices and quantities that this screen shows.
    cart.replaceLines(items);
    if (isSignedIn) {
      navigation.navigate('Checkout');
    } else {
      requestSignIn({ name: 'Checkout', params: undefined });
    }
  }

  if (entries.length === 0) {
    return (
      <Screen title={t('shop.cart.title')}>
        <UnpaidOrderNotice />
        {cart.isLoaded ? <EmptyCart /> : <ListSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('shop.cart.title')}
      onRefresh={refetchShop}
      footer={
        <>
          <OfflineHint />
          <PriceFooter
            label={t('shop.total')}
            amountJpy={
              terms ? calculateSubtotal(items) + terms.shippingJpy : null
            }
            action={{
              label: t('shop.cart.checkOut'),
              disabled: !isOnline || !terms,
              onPress: openCheckout,
            }}
          />
        </>
      }
    >
      <Column gap="md">
        <UnpaidOrderNotice />
        <ErrorNotice
          error={termsQuery.error ?? productsQuery.error}
          onRetry={refetchShop}
        />
        {entries.map(entry => (
          <CartLineCard key={entry.line.productId} {...entry} />
        ))}
        {terms && (
          <Card>
            <OrderAmounts items={items} shippingJpy={terms.shippingJpy} />
          </Card>
        )}
        {termsQuery.isLoading && <OrderAmountsSkeleton />}
      </Column>
    </Screen>
  );
}
