import { Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { TextPair } from '../../../components/TextPair';

export function PayoutAccount({
  account,
}: {
  account: Schemas['BankAccount'] | null;
}): ReactNode {
  const { t } = useTranslation();
  if (!account) {
    return (
      <Typography.Text type="secondary">
        {t('orders.payout.noAccount')}
      </Typography.Text>
    );
  }
  const accountType = t(`settings.bankAccount.${account.accountType}`);
  return (
    <TextPair
      primary={`${account.bankName} ${account.branchName}`}
      secondary={`${accountType} ${account.accountNumber} · ${account.holderName}`}
    />
  );
}
