import { Alert, Form } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, type Schemas } from '../../api/client';
import { FormButton } from '../../components/FormModal';
import { QueryState } from '../../components/QueryState';
import { YenInput } from '../../components/YenInput';
import { formatYen } from '../../utils/format';
import { createYenRules } from '../../utils/rules';
import { UNSET_SETTING } from '../settings/sections';

export function ShippingFeeAlert(): ReactNode {
  const { t } = useTranslation();
  const query = api.useQuery('get', '/operator/shipping-fee');
  return (
    <QueryState query={query}>
      {({ shippingFee }) => (
        <Alert
          showIcon
          role="status"
          type={shippingFee ? 'info' : 'warning'}
          title={
            shippingFee
              ? t('shop.shippingFee.current', {
                  amount: formatYen(shippingFee.value.amountJpy),
                })
              : t('shop.shippingFee.unset')
          }
          action={
            <FormButton<Schemas['Versioned_ShippingFee']>
              label={t('shop.shippingFee.edit')}
              description={t('shop.shippingFee.description')}
              buttonProps={{ size: 'small' }}
              initialValues={shippingFee ?? UNSET_SETTING}
              onSubmit={body => client.PUT('/operator/shipping-fee', { body })}
            >
              <Form.Item
                name={['value', 'amountJpy']}
                label={t('shop.shippingFee.amount')}
                rules={createYenRules()}
              >
                <YenInput autoFocus />
              </Form.Item>
            </FormButton>
          }
        />
      )}
    </QueryState>
  );
}
