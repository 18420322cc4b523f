import { Card, Descriptions, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPrefectureName } from '../../../../../src/utils/prefectures';
import {
  formatAddress,
  formatDateWithWeekday,
  getLanguage,
} from '../../../utils/format';
import { EditDeliveryButton } from './EditDeliveryButton';
import type { OrderProps } from './types';

export function DeliveryCard({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const { delivery, deliveryDate, status } = order;
  const isScheduled = status === 'delivery_scheduled' || status === 'delivered';
  return (
    <Card
      title={t('orders.delivery.title')}
      extra={
        order.actions.includes('set_delivery') && (
          <EditDeliveryButton order={order} />
        )
      }
    >
      {delivery ? (
        <Descriptions
          size="small"
          layout="vertical"
          colon={false}
          styles={{ label: { marginBottom: -8, fontSize: 12 } }}
          column={1}
          items={[
            {
              label: t(
                isScheduled
                  ? 'orders.delivery.date'
                  : 'orders.delivery.preferredDate',
              ),
              children: `${deliveryDate ? formatDateWithWeekday(deliveryDate) : t('orders.delivery.noDate')} · ${t(`orders.band.${delivery.band}`)}`,
            },
            {
              label: t('orders.delivery.address'),
              children: formatAddress(delivery.address),
            },
            { label: t('common.phone'), children: delivery.phone },
          ]}
        />
      ) : (
        <Typography.Text type="secondary">
          {t('orders.delivery.empty', {
            prefecture: getPrefectureName(
              order.quotedPrefecture,
              getLanguage(),
            ),
          })}
        </Typography.Text>
      )}
    </Card>
  );
}
