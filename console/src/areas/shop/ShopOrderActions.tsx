import { Form, Input } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { ConfirmButton, ReasonButton } from '../../components/ConfirmButton';
import { FormButton } from '../../components/FormModal';
import { formatYen } from '../../utils/format';
import { createTextRules } from '../../utils/rules';
import type { ShopOrderProps } from './ShopOrderCards';

export function ShopOrderActions({ order }: ShopOrderProps): ReactNode {
  const { t } = useTranslation();
  const { status, paidJpy } = order;
  const params = { path: { id: order.id } };
  const shipmentAction = status === 'paid' ? 'ship' : 'correct';
  return (
    <>
      {order.canCancel && (
        <ReasonButton
          isDestructive
          label={t('orders.cancel.label')}
          description={t(
            paidJpy > 0 ? 'shop.cancel.paid' : 'shop.cancel.unpaid',
            { amount: formatYen(paidJpy) },
          )}
          successMessage={t('orders.cancel.success')}
          onSubmit={body =>
            client.POST('/operator/shop-orders/{id}/cancellation', {
              params,
              body,
            })
          }
        />
      )}
      {(status === 'paid' || status === 'shipped') && (
        <FormButton<Schemas['ShipmentRequest']>
          label={t(`shop.${shipmentAction}.label`)}
          submitLabel={t(`shop.${shipmentAction}.label`)}
          description={t('shop.ship.description')}
          successMessage={t(`shop.${shipmentAction}.success`)}
          buttonProps={{ type: status === 'paid' ? 'primary' : 'default' }}
          initialValues={{
            version: order.version,
            shipment: order.shipment ?? { carrier: '', trackingNumber: '' },
          }}
          onSubmit={body =>
            client.PUT('/operator/shop-orders/{id}/shipment', { params, body })
          }
        >
          <Form.Item
            name={['shipment', 'carrier']}
            label={t('shop.orders.carrier')}
            rules={createTextRules()}
          >
            <Input autoFocus name="carrier" autoComplete="on" />
          </Form.Item>
          <Form.Item
            name={['shipment', 'trackingNumber']}
            label={t('shop.orders.trackingNumber')}
            extra={t('shop.ship.trackingHint')}
            rules={createTextRules()}
          >
            <Input autoComplete="off" />
          </Form.Item>
        </FormButton>
      )}
      {status === 'shipped' && (
        <ConfirmButton
          label={t('shop.deliver.label')}
          description={t('shop.deliver.description')}
          successMessage={t('shop.deliver.success')}
          buttonProps={{ type: 'primary' }}
          onSubmit={() =>
            client.POST('/operator/shop-orders/{id}/delivery', { params })
          }
        />
      )}
    </>
  );
}
