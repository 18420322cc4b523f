import { Form, Input, Radio } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { PageForm } from '../../components/PageForm';
import { createTextRules, REQUIRED_RULES } from '../../utils/rules';
import { UNSET_SETTING } from './sections';

type Setting = Schemas['Versioned_BankAccount'];

const ACCOUNT_TYPES = ['ordinary', 'current'] as const;

export function BankAccountForm({
  setting,
}: {
  setting: Setting | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PageForm<Setting>
      initialValues={setting ?? UNSET_SETTING}
      onSubmit={body => client.PUT('/operator/settings/bank-account', { body })}
    >
      <div className="field-row">
        {(['bankName', 'branchName'] as const).map(name => (
          <Form.Item
            key={name}
            name={['value', name]}
            label={t(`settings.bankAccount.${name}`)}
            rules={createTextRules()}
          >
            <Input />
          </Form.Item>
        ))}
      </div>
      <Form.Item
        name={['value', 'accountType']}
        label={t('settings.bankAccount.accountType')}
        rules={REQUIRED_RULES}
      >
        <Radio.Group
          options={ACCOUNT_TYPES.map(value => ({
            value,
            label: t(`settings.bankAccount.${value}`),
          }))}
        />
      </Form.Item>
      <div className="field-row">
        {(['accountNumber', 'holderName'] as const).map(name => (
          <Form.Item
            key={name}
            name={['value', name]}
            label={t(`settings.bankAccount.${name}`)}
            extra={t(`settings.bankAccount.${name}Hint`)}
            rules={createTextRules()}
          >
            <Input />
          </Form.Item>
        ))}
      </div>
    </PageForm>
  );
}
