import type { ReactNode } from 'react';

import type { ShopOrder } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { formatAddressLines } from '../../utils/address';
import {
  Card,
  Column,
  CopyableRow,
  DetailRow,
  ListRow,
  RowGroup,
  Section,
  Text,
} from '../ui';
import { findConfirmedPayment } from './shopOrderState';

const EVENT_TIMES = [
  'createdAt',
  'paidAt',
  'shippedAt',
  'deliveredAt',
  'cancelledAt',
] as const;

interface ShopOrderProps {
  order: ShopOrder;
}

export function TrackingCard({
  order: { shipment },
}: ShopOrderProps): ReactNode {
  const { t } = useI18n();
  return (
    shipment && (
      <RowGroup>
        <CopyableRow
          label={t('shop.orders.trackingNumber', { carrier: shipment.carrier })}
          value={shipment.trackingNumber}
        />
      </RowGroup>
    )
  );
}

export function DestinationSection({ order }: ShopOrderProps): ReactNode {
  const { recipientName, address, phone } = order.destination;
  const { t } = useI18n();
  return (
    <Section title={t('shop.destination')}>
      <Card>
        <Column accessible gap="xxs">
          <Text variant="bodyStrong">{recipientName}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {[...formatAddressLines(address), phone].join('\n')}
          </Text>
        </Column>
      </Card>
    </Section>
  );
}

export function InformationSection({ order }: ShopOrderProps): ReactNode {
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const payment = findConfirmedPayment(order);
  return (
    <Section title={t('shop.orders.information')}>
      <Card>
        <DetailRow label={t('shop.orders.number')} value={order.orderNumber} />
        {payment?.method && payment.status !== 'failed' && (
          <DetailRow
            label={t('payment.method')}
            value={t(`payment.methods.${payment.method}`)}
          />
        )}
        {EVENT_TIMES.map(name => {
          const time = order[name];
          return (
            time && (
              <DetailRow
                key={name}
                label={t(`shop.orders.times.${name}`)}
                value={formatDate(time, 'dateTime')}
              />
            )
          );
        })}
      </Card>
      <RowGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('shop.orders.support')}
          onPress={() => navigation.navigate('Support')}
        />
      </RowGroup>
    </Section>
  );
}
