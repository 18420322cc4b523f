import { Form, Input, Select } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { FormButton } from '../../../components/FormModal';
import { listPrefectureOptions } from '../../../utils/prefectures';
import {
  convertBlankToNull,
  createTextRules,
  MAX_ADDRESS_LINE_LENGTH,
  REQUIRED_RULES,
} from '../../../utils/rules';
import { DeliveryBandField } from './DeliveryBandField';
import type { OrderProps } from './types';

type Values = Schemas['OperatorDeliveryRequest'];

const LOCATION_FIELDS = ['postcode', 'prefecture', 'city', 'street'] as const;

export function EditDeliveryButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const delivery = order.delivery ?? {
    phone: order.buyer.phone,
    address: {
      postcode: order.quotedPostcode,
      prefecture: order.quotedPrefecture,
      city: '',
      street: '',
    },
  };

  function saveDelivery({ address, ...values }: Values): Promise<unknown> {
    // The customer's map point belongs to the address that they entered.
    const hasMoved = LOCATION_FIELDS.some(
      name => address[name] !== delivery.address[name],
    );
    const point = hasMoved ? { lat: null, lng: null } : {};
    const building = convertBlankToNull(address.building);
    return client.PUT('/operator/orders/{id}/delivery', {
      params: { path: { id: order.id } },
      body: { ...values, address: { ...address, ...point, building } },
    });
  }

  return (
    <FormButton<Values>
      label={t('common.edit')}
      title={t('orders.delivery.edit')}
      description={t('orders.delivery.editDescription')}
      buttonProps={{ size: 'small', 'aria-label': t('orders.delivery.edit') }}
      initialValues={{ ...delivery, version: order.version }}
      onSubmit={saveDelivery}
    >
      <div className="field-row">
        <Form.Item
          name={['address', 'postcode']}
          label={t('orders.delivery.postcode')}
          rules={REQUIRED_RULES}
        >
          <Input inputMode="numeric" />
        </Form.Item>
        <Form.Item
          name={['address', 'prefecture']}
          label={t('orders.delivery.prefecture')}
          rules={REQUIRED_RULES}
        >
          <Select
            showSearch={{ optionFilterProp: 'label' }}
            options={listPrefectureOptions()}
          />
        </Form.Item>
      </div>
      {(['city', 'street', 'building'] as const).map(name => (
        <Form.Item
          key={name}
          name={['address', name]}
          label={t(`orders.delivery.${name}`)}
          rules={createTextRules(MAX_ADDRESS_LINE_LENGTH, name !== 'building')}
        >
          <Input />
        </Form.Item>
      ))}
      <Form.Item name="phone" label={t('common.phone')} rules={REQUIRED_RULES}>
        <Input inputMode="tel" />
      </Form.Item>
      <DeliveryBandField />
    </FormButton>
  );
}
