import { Form, Switch } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocalizedTextField } from '../../components/LocalizedTextField';
import { YenInput } from '../../components/YenInput';
import { createYenRules } from '../../utils/rules';
import { ListCard } from './ListCard';

export function FeeFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard listName="fees" newEntry={{ isTaxable: true }}>
      {index => (
        <>
          <LocalizedTextField name={[index, 'name']} label={t('common.name')} />
          <Form.Item
            name={[index, 'amountJpy']}
            label={t('common.amount')}
            rules={createYenRules()}
          >
            <YenInput />
          </Form.Item>
          <Form.Item
            required
            name={[index, 'isTaxable']}
            label={t('pricing.fees.isTaxable')}
          >
            <Switch />
          </Form.Item>
        </>
      )}
    </ListCard>
  );
}
