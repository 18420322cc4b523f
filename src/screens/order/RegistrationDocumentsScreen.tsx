import type { ReactNode } from 'react';

import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { RegistrationDocumentCard } from '../../components/order/RegistrationDocumentCard';
import {
  Column,
  CopyableRow,
  EmptyState,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { useOrderQuery } from '../../hooks/useOrders';
import type { Order } from '../../hooks/useOrders';
import { useSellerQuery } from '../../hooks/useSeller';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { radii } from '../../theme';

export function RegistrationDocumentsScreen({
  route,
  navigation,
}: ScreenProps<'RegistrationDocuments'>): ReactNode {
  const { t } = useI18n();
  const orderQuery = useOrderQuery(route.params.orderId);
  // Requested together with the order, for the postal address.
  useSellerQuery();
  const title = t('order.registration.title');
  return (
    <OrderQueryScreen title={title} route={route} query={orderQuery}>
      {order => (
        <Screen title={title} onRefresh={() => orderQuery.refetch()}>
          {order.canSendDocuments ? (
            <>
              <Checklist order={order} />
              <PostalAddressSection orderNumber={order.orderNumber} />
            </>
          ) : (
            <EmptyState
              icon="documents-outline"
              title={t('order.registration.closed')}
              action={{
                label: t('order.viewOrder'),
                onPress: () => navigation.popTo('OrderDetail', route.params),
              }}
            />
          )}
        </Screen>
      )}
    </OrderQueryScreen>
  );
}

function Checklist({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const documents = order.registrationDocuments;
  const isComplete = documents.every(({ status }) => status === 'received');
  const pendingKey = order.nextStep?.actor === 'customer' ? 'unsent' : 'sent';
  return (
    <Column gap="md">
      <Notice
        tone={isComplete ? 'success' : 'primary'}
        message={t(
          `order.registration.summaries.${isComplete ? 'received' : pendingKey}`,
        )}
      />
      {documents.map(document => (
        <RegistrationDocumentCard
          key={document.kind}
          orderId={order.id}
          document={document}
        />
      ))}
    </Column>
  );
}

function PostalAddressSection({
  orderNumber,
}: {
  orderNumber: string;
}): ReactNode {
  const { t, localize } = useI18n();
  return (
    <Section
      title={t('order.registration.postTo')}
      description={t('order.registration.postingAdvice')}
    >
      <QueryState
        query={useSellerQuery()}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={160} radius={radii.card} />
          </SkeletonGroup>
        }
      >
        {({ name, address }) => (
          <RowGroup>
            <CopyableRow
              label={t('order.registration.address')}
              value={`${localize(address)}\n${localize(name)}`}
            />
            <CopyableRow
              label={t('order.information.orderNumber')}
              value={orderNumber}
            />
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
