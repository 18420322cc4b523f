import { PlusOutlined } from '@ant-design/icons';
import { Form, Input, Switch } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, CURSOR_PAGING, type Schemas } from '../../api/client';
import { PagedTable } from '../../components/DataTable';
import { FormButton } from '../../components/FormModal';
import { Page } from '../../components/Page';
import { StatusTag } from '../../components/StatusTag';
import { formatDate } from '../../utils/format';
import { createTextRules, REQUIRED_RULES } from '../../utils/rules';

type Operator = Schemas['Operator'];

export function OperatorsPage(): ReactNode {
  const { t } = useTranslation();
  const query = api.useInfiniteQuery(
    'get',
    '/operator/operators',
    {},
    CURSOR_PAGING,
  );
  const nameField = (
    <Form.Item
      name="name"
      label={t('settings.operators.name')}
      rules={createTextRules()}
    >
      <Input autoFocus />
    </Form.Item>
  );

  function renderEditButton(operator: Operator): ReactNode {
    return (
      <FormButton<Schemas['UpdateOperatorRequest']>
        label={t('common.edit')}
        title={t('settings.operators.edit')}
        description={operator.email}
        buttonProps={{ size: 'small' }}
        initialValues={operator}
        onSubmit={({ name, isActive, version }) =>
          client.PUT('/operator/operators/{id}', {
            params: { path: { id: operator.id } },
            body: { name, isActive, version },
          })
        }
      >
        {nameField}
        <Form.Item
          required
          name="isActive"
          label={t('settings.operators.active')}
          extra={t('settings.operators.activeHint')}
        >
          <Switch />
        </Form.Item>
      </FormButton>
    );
  }

  return (
    <Page
      title={t('settings.operators.title')}
      description={t('settings.operators.description')}
      actions={
        <FormButton<Schemas['CreateOperatorRequest']>
          label={t('settings.operators.add')}
          submitLabel={t('common.add')}
          buttonProps={{ type: 'primary', icon: <PlusOutlined aria-hidden /> }}
          onSubmit={body => client.POST('/operator/operators', { body })}
        >
          {nameField}
          <Form.Item
            name="email"
            label={t('common.email')}
            rules={REQUIRED_RULES}
          >
            <Input inputMode="email" />
          </Form.Item>
        </FormButton>
      }
    >
      <PagedTable<Operator>
        query={query}
        empty={t('settings.operators.empty')}
        columns={[
          { title: t('settings.operators.name'), dataIndex: 'name' },
          { title: t('common.email'), dataIndex: 'email' },
          {
            title: t('common.status'),
            render: (_, { isActive }) => (
              <StatusTag tone={isActive ? 'success' : 'default'}>
                {t(`settings.operators.${isActive ? 'active' : 'inactive'}`)}
              </StatusTag>
            ),
          },
          {
            title: t('settings.operators.createdAt'),
            render: (_, { createdAt }) => formatDate(createdAt),
          },
          { align: 'end', render: (_, operator) => renderEditButton(operator) },
        ]}
      />
    </Page>
  );
}
