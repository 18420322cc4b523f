import { Card, Form, Timeline } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { ReasonButton } from '../../../components/ConfirmButton';
import { DateInput } from '../../../components/DateInput';
import { TextPair } from '../../../components/TextPair';
import { formatDateRange, formatDateTime } from '../../../utils/format';
import { REQUIRED_RULES } from '../../../utils/rules';
import type { OrderProps } from '../detail/types';

/** In these statuses the last estimate is only history. */
const SUPERSEDING_STATUSES: Schemas['OrderStatus'][] = [
  'delivery_scheduled',
  'delivered',
  'cancelled',
];

export function DeliveryWindowCard({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const items = order.deliveryWindows.toReversed().map((window, index) => {
    const dates = formatDateRange(window.fromDate, window.toDate);
    const isCurrent =
      index === 0 && !SUPERSEDING_STATUSES.includes(order.status);
    return {
      color: isCurrent ? 'blue' : 'gray',
      content: (
        <>
          <TextPair
            primary={isCurrent ? <strong>{dates}</strong> : dates}
            secondary={formatDateTime(window.createdAt)}
          />
          <span className="multiline">
            {window.reason ?? t('orders.window.first')}
          </span>
        </>
      ),
    };
  });
  return (
    items.length > 0 && (
      <Card
        title={t('orders.window.title')}
        extra={
          order.actions.includes('change_delivery_window') && (
            <ChangeWindowButton order={order} />
          )
        }
      >
        <Timeline items={items} />
      </Card>
    )
  );
}

function ChangeWindowButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const window = order.deliveryWindows.at(-1);
  return (
    <ReasonButton<Schemas['DeliveryWindowRequest']>
      label={t('orders.window.change')}
      title={t('orders.window.changeTitle')}
      description={t('orders.window.description')}
      successMessage={t('orders.window.success')}
      buttonProps={{ size: 'small' }}
      initialValues={{
        version: order.version,
        fromDate: window?.fromDate,
        toDate: window?.toDate,
      }}
      onSubmit={body =>
        client.POST('/operator/orders/{id}/delivery-windows', {
          params: { path: { id: order.id } },
          body,
        })
      }
    >
      <div className="field-row">
        {(['fromDate', 'toDate'] as const).map(name => (
          <Form.Item
            key={name}
            name={name}
            label={t(`orders.window.${name}`)}
            rules={REQUIRED_RULES}
          >
            <DateInput />
          </Form.Item>
        ))}
      </div>
    </ReasonButton>
  );
}
