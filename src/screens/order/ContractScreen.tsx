import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import {
  Card,
  DetailRow,
  DocumentSkeleton,
  DocumentText,
  ErrorNotice,
  Notice,
  Screen,
} from '../../components/ui';
import { useContractQuery } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { lightColors, radii } from '../../theme';

export function ContractScreen({ route }: ScreenProps<'Contract'>): ReactNode {
  const { t, formatDate } = useI18n();
  const title = t('order.contract.title');
  return (
    <OrderQueryScreen
      title={title}
      skeleton={<DocumentSkeleton />}
      route={route}
      query={useContractQuery(route.params.orderId)}
    >
      {({ text, signatureKey, signedName, signedAt }) => (
        <Screen title={title}>
          {signatureKey && signedName && signedAt ? (
            <Card>
              <SignatureImage signatureKey={signatureKey} />
              <DetailRow
                label={t('order.contract.signer')}
                value={signedName}
              />
              <DetailRow
                label={t('order.contract.signedAt')}
                value={formatDate(signedAt, 'dateTime')}
              />
            </Card>
          ) : (
            <Notice tone="neutral" message={t('order.contract.unsigned')} />
          )}
          <Card>
            <DocumentText text={text} />
          </Card>
        </Screen>
      )}
    </OrderQueryScreen>
  );
}

function SignatureImage({ signatureKey }: { signatureKey: string }): ReactNode {
  const { t } = useI18n();
  const urlQuery = useQuery({
    queryKey: ['media', signatureKey],
    queryFn: ({ signal }) =>
      api.get('/media/{key}', { path: { key: signatureKey }, signal }),
    // The signed URL expires.
    gcTime: 0,
  });
  return urlQuery.error ? (
    <ErrorNotice error={urlQuery.error} onRetry={() => urlQuery.refetch()} />
  ) : (
    <Image
      source={urlQuery.data?.url}
      accessibilityLabel={t('order.signature.pad')}
      // A signature must not stay on the device after sign-out.
      cachePolicy="none"
      contentFit="contain"
      style={styles.signature}
    />
  );
}

const styles = StyleSheet.create({
  signature: {
    height: 160,
    borderRadius: radii.input,
    backgroundColor: lightColors.surface,
  },
});
