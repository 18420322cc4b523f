import type { ReactNode } from 'react';

import { CheckoutForm } from '../../components/shop/CheckoutForm';
import { QueryState, Screen, SignedOutState } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAddressesQuery } from '../../hooks/useAddresses';
import { useShopTermsQuery } from '../../hooks/useProducts';
import { useUserQuery } from '../../hooks/useUser';
import { useI18n } from '../../i18n';

export function CheckoutScreen(): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const queries = [
    useUserQuery(),
    useAddressesQuery(),
    useShopTermsQuery(),
  ] as const;
  const [user, addresses, terms] = [
    queries[0].data,
    queries[1].data,
    queries[2].data,
  ];

  if (isSignedIn && user && addresses && terms) {
    return <CheckoutForm user={user} addresses={addresses} terms={terms} />;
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
