import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { formatAddressLines } from '../../utils/address';
import { Button, ListRow, RowGroup, Section } from '../ui';

export function DeliverySection({ order }: { order: Order }): ReactNode {
  const { delivery, deliveryDate, canSetUpDelivery } = order;
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();

  function openSetup(): void {
    navigation.navigate('DeliverySetup', { orderId: order.id });
  }

  if (order.status === 'cancelled' || !(delivery || canSetUpDelivery)) {
    return null;
  }
  if (!delivery) {
    return (
      <Section title={t('order.delivery.title')}>
        <RowGroup>
          <ListRow
            icon="location-outline"
            title={t('order.delivery.choose')}
            description={t('order.delivery.chooseHint')}
            onPress={openSetup}
          />
        </RowGroup>
      </Section>
    );
  }

  const [postcodeLine, ...addressLines] = formatAddressLines(delivery.address);
  const bandName = t(`order.delivery.bands.${delivery.band}`);
  const dateKind = canSetUpDelivery ? 'preferred' : 'confirmed';
  return (
    <Section
      title={t('order.delivery.title')}
      action={
        canSetUpDelivery && (
          <Button
            size="small"
            variant="ghost"
            label={t('common.edit')}
            accessibilityLabel={t('order.delivery.edit')}
            onPress={openSetup}
          />
        )
      }
    >
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={
            deliveryDate
              ? `${formatDate(deliveryDate, 'monthDayWithWeekday')} · ${bandName}`
              : bandName
          }
          description={t(
            `order.delivery.dateNotes.${deliveryDate ? dateKind : 'missing'}`,
          )}
        />
        <ListRow
          icon="location-outline"
          title={addressLines.join('\n')}
          description={postcodeLine}
        />
        <ListRow icon="call-outline" title={delivery.phone} />
      </RowGroup>
    </Section>
  );
}
