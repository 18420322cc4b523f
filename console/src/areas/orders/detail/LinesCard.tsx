import { Card, Flex, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPair } from '../../../components/TextPair';
import { formatYen, getLocalizedText } from '../../../utils/format';
import { CarSummary } from '../CarSummary';
import styles from './LinesCard.module.css';
import type { OrderProps } from './types';

export function LinesCard({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      title={t('orders.lines')}
      extra={
        <Typography.Text type="secondary">
          {t('orders.priceTable', { version: order.priceTableVersion })}
        </Typography.Text>
      }
    >
      <Flex
        align="center"
        justify="space-between"
        gap={16}
        wrap
        className={styles.car}
      >
        <CarSummary car={order.car} imageWidth={208} />
        {order.chassisNumber && (
          <TextPair
            primary={order.chassisNumber}
            secondary={t('orders.chassisNumber')}
          />
        )}
      </Flex>
      <table className={styles.lines}>
        <tbody>
          {order.lines.map(line => (
            <AmountRow
              key={line.key}
              label={getLocalizedText(line.label)}
              amountJpy={line.amountJpy}
            />
          ))}
        </tbody>
        <tfoot>
          <AmountRow label={t('orders.total')} amountJpy={order.totalJpy} />
          <AmountRow label={t('orders.paid')} amountJpy={order.paidJpy} />
          <AmountRow label={t('orders.due')} amountJpy={order.dueJpy} />
        </tfoot>
      </table>
    </Card>
  );
}

export function AmountRow({
  label,
  amountJpy,
}: {
  label: ReactNode;
  amountJpy: number;
}): ReactNode {
  return (
    <tr>
      <th scope="row">{label}</th>
      <td>{formatYen(amountJpy)}</td>
    </tr>
  );
}
