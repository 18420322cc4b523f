import type { ReactNode } from 'react';

import { ChecklistHeader } from '../../components/order/ChecklistHeader';
import { ChecklistSkeleton } from '../../components/order/ChecklistSkeleton';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import {
  DOCUMENT_TONES,
  RegistrationDocumentCard,
} from '../../components/order/RegistrationDocumentCard';
import {
  Column,
  CopyableRow,
  EmptyState,
  OfflineHint,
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

// On an envelope, the postcode has its own line.
const LEADING_POSTCODE = /^(〒\d{3}-\d{4})\s*/;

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
    <OrderQueryScreen
      title={title}
      route={route}
      query={orderQuery}
      skeleton={<ChecklistSkeleton />}
    >
      {order => (
        <Screen title={title} onRefresh={() => orderQuery.refetch()}>
          {order.canSendDocuments ? (
            <Checklist order={order} />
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

function getChecklistStatus(
  documents: Order['registrationDocuments'],
): 'returned' | 'unsent' | 'sent' | 'received' {
  const statuses = new Set(documents.map(({ status }) => status));
  if (statuses.has('returned')) {
    return 'returned';
  }
  if (statuses.has('to_send')) {
    return 'unsent';
  }
  return statuses.has('sent') ? 'sent' : 'received';
}

function Checklist({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const documents = order.registrationDocuments;
  const status = getChecklistStatus(documents);
  return (
    <>
      <Column gap="md">
        <ChecklistHeader
          title={t(`order.registration.summaries.${status}.title`)}
          message={t(`order.registration.summaries.${status}.message`)}
          itemTones={documents.map(document =>
            document.status === 'to_send'
              ? null
              : DOCUMENT_TONES[document.status],
          )}
        />
        {status !== 'received' && <OfflineHint />}
        {documents.map(document => (
          <RegistrationDocumentCard
            key={document.kind}
            orderId={order.id}
            document={document}
          />
        ))}
      </Column>
      {status !== 'received' && (
        <PostalAddressSection orderNumber={order.orderNumber} />
      )}
    </>
  );
}

function PostalAddressSection({
  orderNumber,
}: {
  orderNumber: string;
}): ReactNode {
  const { t, localizeText } = useI18n();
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
              value={`${localizeText(address).replace(LEADING_POSTCODE, '$1\n')}\n${localizeText(name)}`}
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
