import { useState } from 'react';
import type { ReactNode } from 'react';

import { CheckoutRedirect } from '../../components/order/CheckoutRedirect';
import { CheckoutSteps } from '../../components/order/CheckoutSteps';
import { ContractReader } from '../../components/order/ContractReader';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { SignatureForm } from '../../components/order/SignatureForm';
import { DocumentSkeleton } from '../../components/ui';
import { useContractQuery, useOrderQuery } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function SignatureScreen({
  route,
}: ScreenProps<'Signature'>): ReactNode {
  const { t } = useI18n();
  const orderQuery = useOrderQuery(route.params.orderId);
  const contractQuery = useContractQuery(route.params.orderId);
  const [acceptedText, setAcceptedText] = useState<string | null>(null);

  return (
    <OrderQueryScreen
      title={t('order.signature.title')}
      top={<CheckoutSteps step="sign" />}
      skeleton={<DocumentSkeleton />}
      route={route}
      query={orderQuery}
    >
      {order => {
        if (!order.canSign) {
          return <CheckoutRedirect order={order} />;
        }
        return acceptedText === null ? (
          <ContractReader
            contractQuery={contractQuery}
            expiresAt={order.expiresAt}
            onAccept={setAcceptedText}
          />
        ) : (
          <SignatureForm order={order} contractText={acceptedText} />
        );
      }}
    </OrderQueryScreen>
  );
}
