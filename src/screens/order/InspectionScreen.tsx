import { useState } from 'react';
import type { ReactNode } from 'react';

import { ChecklistHeader } from '../../components/order/ChecklistHeader';
import { ChecklistSkeleton } from '../../components/order/ChecklistSkeleton';
import { getInspectionStatus } from '../../components/order/inspection';
import { InspectionForm } from '../../components/order/InspectionForm';
import {
  InspectionPreview,
  InspectionReport,
} from '../../components/order/InspectionReport';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useOrderQuery } from '../../hooks/useOrders';
import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';

export function InspectionScreen({
  route,
}: ScreenProps<'Inspection'>): ReactNode {
  const { t } = useI18n();
  return (
    <OrderQueryScreen
      title={t('order.inspection.title')}
      route={route}
      query={useOrderQuery(route.params.orderId)}
      skeleton={<ChecklistSkeleton />}
    >
      {order => <Inspection order={order} />}
    </OrderQueryScreen>
  );
}

function Inspection({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const title = t('order.inspection.title');
  const status = getInspectionStatus(order);
  // The form stays until it is submitted, so that a change to the order discards no notes.
  const [wasOpen, setWasOpen] = useState(false);
  // Separate from `wasOpen`, because the submission can succeed one render before `order` changes.
  const [isSubmitted, setIsSubmitted] = useState(false);
  if (status === 'open' && !wasOpen) {
    setWasOpen(true);
  }
  const support = {
    label: t('order.information.support'),
    onPress: () => navigation.navigate('Support'),
  };

  if (status === 'open' || (wasOpen && !isSubmitted)) {
    return (
      <InspectionForm
        orderId={order.id}
        onSubmitted={() => setIsSubmitted(true)}
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="clipboard-outline"
          title={t('order.inspection.unavailable')}
          message={t('order.inspection.messages.unavailable')}
          action={support}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <ChecklistHeader
        title={t(`order.inspection.statuses.${status}`)}
        message={t(`order.inspection.messages.${status}`)}
      />
      {status === 'upcoming' ? (
        <InspectionPreview />
      ) : (
        <InspectionReport order={order} />
      )}
      <Button variant="ghost" {...support} />
    </Screen>
  );
}
