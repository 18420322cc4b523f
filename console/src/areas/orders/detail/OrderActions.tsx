import { Form, Input } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { ConfirmButton, ReasonButton } from '../../../components/ConfirmButton';
import { FormButton } from '../../../components/FormModal';
import { formatYen } from '../../../utils/format';
import { createTextRules } from '../../../utils/rules';
import {
  DocumentsWarning,
  InspectionWarning,
} from '../progress/ChecklistWarnings';
import { ScheduleButton } from './ScheduleButton';
import type { OrderProps } from './types';

export function OrderActions({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const { actions } = order;
  const params = { path: { id: order.id } };
  const cancellationEffects = [
    t('orders.cancel.description'),
    order.paidJpy > 0 &&
      t('orders.cancel.refund', { amount: formatYen(order.paidJpy) }),
    order.referralStatus === 'pending' && t('orders.cancel.referral'),
  ];
  return (
    <>
      {actions.includes('cancel') && (
        <ReasonButton
          isDestructive
          label={t('orders.cancel.label')}
          description={
            <span className="multiline">
              {cancellationEffects.filter(Boolean).join('\n')}
            </span>
          }
          successMessage={t('orders.cancel.success')}
          onSubmit={body =>
            client.POST('/operator/orders/{id}/cancellation', { params, body })
          }
        />
      )}
      {actions.includes('register') && (
        <FormButton<Schemas['RegistrationRequest']>
          label={t('orders.register.label')}
          submitLabel={t('orders.register.label')}
          description={t('orders.register.description', {
            amount: formatYen(order.balanceJpy),
          })}
          successMessage={t('orders.register.success')}
          buttonProps={{ type: 'primary' }}
          onSubmit={body =>
            client.POST('/operator/orders/{id}/registration', { params, body })
          }
        >
          <DocumentsWarning order={order} />
          <Form.Item
            name="chassisNumber"
            label={t('orders.chassisNumber')}
            extra={t('orders.register.hint')}
            rules={createTextRules()}
          >
            <Input autoFocus autoComplete="off" />
          </Form.Item>
        </FormButton>
      )}
      {actions.includes('schedule') && (
        <ScheduleButton order={order} action="schedule" />
      )}
      {actions.includes('reschedule') && (
        <ScheduleButton order={order} action="reschedule" />
      )}
      {actions.includes('deliver') && (
        <ConfirmButton
          label={t('orders.deliver.label')}
          description={t('orders.deliver.description')}
          successMessage={t('orders.deliver.success')}
          buttonProps={{ type: 'primary' }}
          onSubmit={() =>
            client.POST('/operator/orders/{id}/handover', { params })
          }
        >
          <InspectionWarning order={order} />
        </ConfirmButton>
      )}
    </>
  );
}
