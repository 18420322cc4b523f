import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { IconTile, ListRow, RowGroup } from '../ui';
import { getInspectionStatus } from './inspection';

export function RegistrationDocumentsLink({
  order,
}: {
  order: Order;
}): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const documents = order.registrationDocuments;
  return (
    order.canSendDocuments && (
      <RowGroup>
        <ListRow
          leading={<IconTile name="documents-outline" size={48} />}
          title={t('order.registration.title')}
          description={t('order.registration.progress', {
            receivedCount: documents.filter(
              ({ status }) => status === 'received',
            ).length,
            documentCount: documents.length,
          })}
          onPress={() =>
            navigation.navigate('RegistrationDocuments', { orderId: order.id })
          }
        />
      </RowGroup>
    )
  );
}

export function InspectionLink({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const status = getInspectionStatus(order);
  return (
    status !== 'unavailable' &&
    order.nextStep?.action !== 'inspect_vehicle' && (
      <RowGroup>
        <ListRow
          leading={<IconTile name="clipboard-outline" size={48} />}
          title={t('order.inspection.title')}
          description={t(`order.inspection.statuses.${status}`)}
          onPress={() =>
            navigation.navigate('Inspection', { orderId: order.id })
          }
        />
      </RowGroup>
    )
  );
}
