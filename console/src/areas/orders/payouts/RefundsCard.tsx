import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { DataTable } from '../../../components/DataTable';
import { createRefundColumns, type PayableRefund } from './refundColumns';

interface RefundsCardProps {
  refunds: Schemas['Refund'][];
  payoutAccount: Schemas['BankAccount'] | null;
}

export function RefundsCard({
  refunds,
  payoutAccount,
}: RefundsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    refunds.length > 0 && (
      <DataTable<PayableRefund>
        title={t('orders.refunds.title')}
        dataSource={refunds.map(refund => ({ ...refund, payoutAccount }))}
        columns={createRefundColumns()}
      />
    )
  );
}
