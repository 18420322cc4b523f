import { Form, Radio } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { REQUIRED_RULES } from '../../../utils/rules';

const BANDS = ['am', 'pm', 'evening'] as const;

export function DeliveryBandField(): ReactNode {
  const { t } = useTranslation();
  return (
    <Form.Item
      name="band"
      label={t('orders.delivery.band')}
      rules={REQUIRED_RULES}
    >
      <Radio.Group
        options={BANDS.map(value => ({
          value,
          label: t(`orders.band.${value}`),
        }))}
      />
    </Form.Item>
  );
}
