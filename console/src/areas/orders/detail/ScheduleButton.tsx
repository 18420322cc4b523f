import { Form } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { ReasonField } from '../../../components/ConfirmButton';
import { DateInput } from '../../../components/DateInput';
import { FormButton } from '../../../components/FormModal';
import { formatDate, getTodayInJapan } from '../../../utils/format';
import { REQUIRED_RULES } from '../../../utils/rules';
import { DeliveryBandField } from './DeliveryBandField';
import type { OrderProps } from './types';

interface ScheduleButtonProps extends OrderProps {
  action: 'schedule' | 'reschedule';
}

export function ScheduleButton({
  order,
  action,
}: ScheduleButtonProps): ReactNode {
  const { t } = useTranslation();
  const today = getTodayInJapan();
  const earliestDate = order.earliestDeliveryDate ?? today;
  const firstDate = earliestDate > today ? earliestDate : today;
  return (
    <FormButton<Schemas['ScheduleRequest']>
      label={t(`orders.schedule.${action}`)}
      submitLabel={t(`orders.schedule.${action}`)}
      description={t('orders.schedule.description')}
      successMessage={t('orders.schedule.success')}
      buttonProps={{ type: action === 'schedule' ? 'primary' : 'default' }}
      initialValues={{
        version: order.version,
        date: order.deliveryDate ?? undefined,
        band: order.delivery?.band,
      }}
      onSubmit={body =>
        client.POST('/operator/orders/{id}/schedule', {
          params: { path: { id: order.id } },
          body,
        })
      }
    >
      <Form.Item
        name="date"
        label={t('orders.delivery.date')}
        extra={t('orders.schedule.earliest', { date: formatDate(firstDate) })}
        rules={REQUIRED_RULES}
      >
        <DateInput />
      </Form.Item>
      <DeliveryBandField />
      {action === 'reschedule' && (
        <ReasonField extra={t('orders.shownToCustomer')} />
      )}
    </FormButton>
  );
}
