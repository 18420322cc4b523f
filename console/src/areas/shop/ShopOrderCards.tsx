import { Alert, Card, Descriptions, Flex, Steps, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { TextPair } from '../../components/TextPair';
import { Thumbnail } from '../../components/Thumbnail';
import {
  formatAddress,
  formatDateTime,
  formatYen,
  getLocalizedText,
} from '../../utils/format';
import { AmountRow } from '../orders/detail/LinesCard';
import styles from '../orders/detail/LinesCard.module.css';

export interface ShopOrderProps {
  order: Schemas['OperatorShopOrderDetail'];
}

const STEP_TIMES = ['createdAt', 'paidAt', 'shippedAt', 'deliveredAt'] as const;

export function ShopProgressCard({ order }: ShopOrderProps): ReactNode {
  const { t } = useTranslation();
  const { cancelledBy, cancelledAt, cancelledReason, expiresAt } = order;
  if (cancelledBy && cancelledAt) {
    return (
      <Alert
        showIcon
        type="info"
        title={t(`shop.cancelledBy.${cancelledBy}`, {
          time: formatDateTime(cancelledAt),
        })}
        description={
          cancelledReason && (
            <span className="multiline">{cancelledReason}</span>
          )
        }
      />
    );
  }
  return (
    <Card>
      <Flex vertical gap={20}>
        <Steps
          size="small"
          current={STEP_TIMES.filter(name => order[name]).length}
          items={STEP_TIMES.map(name => ({
            title: t(`shop.steps.${name}`),
            content: order[name] && formatDateTime(order[name]),
          }))}
        />
        {expiresAt && (
          <Alert
            showIcon
            role="status"
            type="info"
            title={t('shop.orders.expiry', { time: formatDateTime(expiresAt) })}
          />
        )}
      </Flex>
    </Card>
  );
}

export function ItemsCard({ order }: ShopOrderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('shop.orders.items')}>
      <table className={styles.lines}>
        <tbody>
          {order.items.map(
            ({ productId, name, imageKey, priceJpy, quantity }) => (
              <AmountRow
                key={productId}
                amountJpy={priceJpy * quantity}
                label={
                  <Thumbnail imageKey={imageKey}>
                    <TextPair
                      primary={
                        <Typography.Text
                          strong
                        >{`${getLocalizedText(name)} × ${quantity}`}</Typography.Text>
                      }
                      secondary={formatYen(priceJpy)}
                    />
                  </Thumbnail>
                }
              />
            ),
          )}
          <AmountRow
            label={t('shop.shippingFee.title')}
            amountJpy={order.shippingJpy}
          />
        </tbody>
        <tfoot>
          <AmountRow label={t('orders.total')} amountJpy={order.totalJpy} />
          <AmountRow label={t('orders.paid')} amountJpy={order.paidJpy} />
        </tfoot>
      </table>
    </Card>
  );
}

function renderCopyableText(text: string): ReactNode {
  return <Typography.Text copyable>{text}</Typography.Text>;
}

export function ShippingCard({ order }: ShopOrderProps): ReactNode {
  const { t } = useTranslation();
  const { destination, shipment } = order;
  const destinationItems = [
    destination.recipientName,
    formatAddress(destination.address),
    destination.phone,
  ].map(text => ({ children: renderCopyableText(text) }));
  const shipmentItems = shipment
    ? [
        { label: t('shop.orders.carrier'), children: shipment.carrier },
        {
          label: t('shop.orders.trackingNumber'),
          children: renderCopyableText(shipment.trackingNumber),
        },
      ]
    : [];
  return (
    <Card title={t('shop.orders.destination')}>
      <Descriptions
        size="small"
        column={1}
        items={[...destinationItems, ...shipmentItems]}
      />
    </Card>
  );
}
