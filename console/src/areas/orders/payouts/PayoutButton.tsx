import { Form } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { FormButton } from '../../../components/FormModal';
import { formatYen, getTodayInJapan } from '../../../utils/format';
import { BookedDateField } from '../payments/BookedDateField';
import { PayoutAccount } from './PayoutAccount';

interface PayoutButtonProps {
  amountJpy: number;
  account: Schemas['BankAccount'] | null;
  onSubmit(body: Schemas['PayoutRequest']): Promise<unknown>;
}

export function PayoutButton({
  amountJpy,
  account,
  onSubmit,
}: PayoutButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormButton
      label={t('orders.payout.label')}
      submitLabel={t('orders.payout.label')}
      description={t('orders.payout.description', {
        amount: formatYen(amountJpy),
      })}
      successMessage={t('orders.payout.success')}
      buttonProps={{ size: 'small', type: account ? 'primary' : 'default' }}
      initialValues={{ paidDate: getTodayInJapan() }}
      onSubmit={onSubmit}
    >
      <Form.Item required label={t('orders.payout.account')}>
        <PayoutAccount account={account} />
      </Form.Item>
      <BookedDateField name="paidDate" label={t('orders.payout.date')} />
    </FormButton>
  );
}
