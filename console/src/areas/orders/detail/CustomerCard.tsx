import { Card, Descriptions, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPair } from '../../../components/TextPair';
import type { Order } from './types';

interface CustomerCardProps {
  order: Pick<Order, 'buyer'> &
    Partial<Pick<Order, 'referralCodeUsed' | 'referralStatus'>>;
}

export function CustomerCard({ order }: CustomerCardProps): ReactNode {
  const { t } = useTranslation();
  const { buyer, referralCodeUsed, referralStatus } = order;
  const items = [
    {
      children: (
        <TextPair
          primary={<strong>{buyer.nameKanji}</strong>}
          secondary={buyer.nameKana}
        />
      ),
    },
    { children: <Typography.Text copyable>{buyer.phone}</Typography.Text> },
    { children: <Typography.Text copyable>{buyer.email}</Typography.Text> },
  ];
  const referralItems = referralStatus
    ? [
        {
          label: t('orders.referralCode'),
          children: `${referralCodeUsed} · ${t(`orders.referralStatus.${referralStatus}`)}`,
        },
      ]
    : [];
  return (
    <Card title={t('orders.customer')}>
      <Descriptions
        size="small"
        column={1}
        items={[...items, ...referralItems]}
      />
    </Card>
  );
}
