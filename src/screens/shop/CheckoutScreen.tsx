import type { ReactNode } from 'react';

import { CheckoutForm } from '../../components/shop/CheckoutForm';
import { CheckoutSkeleton } from '../../components/shop/OrderSkeletons';
import { QueryState, Screen, SignedOutState } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAddressesQuery } from '../../hooks/useAddresses';
import { useShopTermsQuery } from '../../hooks/useProducts';
import { useUserQuery } from '../../hooks/useUser';
import { useI18n } from '../../i18n';

export function CheckoutScreen(): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const user = useUserQuery();
  const addresses = useAddressesQuery();
  const terms = useShopTermsQuery();
  const queries = [user, addresses, terms];

  if (isSignedIn && user.data && addresses.data && terms.data) {
    return (
      <CheckoutForm
        user={user.data}
        addresses={addresses.data}
        terms={terms.data}
      />
    );
  }
  return (
    <Screen title={t('shop.checkout.title')}>
      {isSignedIn ? (
        <QueryState
          query={{
            data: undefined,
            error: queries.find(query => query.error)?.error,
            isPaused: queries.some(query => query.isPaused),
            isFetching: queries.some(query => query.isFetching),
            refetch: () => queries.map(query => query.refetch()),
          }}
          skeleton={<CheckoutSkeleton />}
        />
      ) : (
        <SignedOutState
          icon="cart-outline"
          title={t('shop.checkout.signedOut')}
        />
      )}
    </Screen>
  );
}
