import { Form, type FormItemProps } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateInput } from '../../../components/DateInput';
import { getTodayInJapan } from '../../../utils/format';

/** The date on which money arrived or left. */
export function BookedDateField(props: FormItemProps): ReactNode {
  const { t } = useTranslation();

  async function rejectFutureDate(
    _: unknown,
    date: string | null,
  ): Promise<void> {
    if (date && date > getTodayInJapan()) {
      throw new Error(t('orders.futureDate'));
    }
  }

  return (
    <Form.Item
      {...props}
      rules={[{ required: true }, { validator: rejectFutureDate }]}
    >
      <DateInput allowClear={false} />
    </Form.Item>
  );
}
