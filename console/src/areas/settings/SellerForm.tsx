import { Form, Input } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { LocalizedTextField } from '../../components/LocalizedTextField';
import { PageForm } from '../../components/PageForm';
import { createTextRules, REQUIRED_RULES } from '../../utils/rules';
import { UNSET_SETTING } from './sections';

type Setting = Schemas['Versioned_Seller'];

export function SellerForm({
  setting,
}: {
  setting: Setting | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PageForm<Setting>
      initialValues={setting ?? UNSET_SETTING}
      onSubmit={body => client.PUT('/operator/settings/seller', { body })}
    >
      <LocalizedTextField
        name={['value', 'name']}
        label={t('settings.seller.name')}
      />
      <LocalizedTextField
        name={['value', 'address']}
        label={t('settings.seller.address')}
        rowCount={2}
      />
      <div className="field-row">
        <Form.Item
          name={['value', 'representative']}
          label={t('settings.seller.representative')}
          rules={createTextRules()}
        >
          <Input />
        </Form.Item>
        <Form.Item
          name={['value', 'invoiceRegistrationNumber']}
          label={t('settings.seller.registrationNumber')}
          extra={t('settings.seller.registrationNumberHint')}
          rules={REQUIRED_RULES}
        >
          <Input />
        </Form.Item>
      </div>
      <div className="field-row">
        <Form.Item
          name={['value', 'phone']}
          label={t('common.phone')}
          rules={REQUIRED_RULES}
        >
          <Input inputMode="tel" />
        </Form.Item>
        <Form.Item
          name={['value', 'supportEmail']}
          label={t('settings.seller.supportEmail')}
          rules={REQUIRED_RULES}
        >
          <Input inputMode="email" />
        </Form.Item>
      </div>
      <LocalizedTextField
        name={['value', 'supportHours']}
        label={t('settings.seller.supportHours')}
      />
    </PageForm>
  );
}
