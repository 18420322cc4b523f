import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client } from '../../../api/client';
import { ReasonButton } from '../../../components/ConfirmButton';
import { formatYen } from '../../../utils/format';

interface ReverseReceiptButtonProps {
  entryId: string;
  amountJpy: number;
}

export function ReverseReceiptButton({
  entryId,
  amountJpy,
}: ReverseReceiptButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ReasonButton
      isDestructive
      label={t('orders.reverse.label')}
      title={t('orders.reverse.title', { amount: formatYen(amountJpy) })}
      description={t('orders.reverse.description')}
      successMessage={t('orders.reverse.success')}
      buttonProps={{ size: 'small', danger: false }}
      onSubmit={body =>
        client.POST('/operator/ledger-entries/{id}/reversal', {
          params: { path: { id: entryId } },
          body,
        })
      }
    />
  );
}
