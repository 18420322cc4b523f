import { Alert, Card, Flex, Steps } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, getTodayInJapan } from '../../../utils/format';
import { ORDER_STATUSES } from '../OrderStatusTag';
import type { OrderProps } from './types';

/** The step at an index is in progress while the order has the status at that index. */
const STEPS = [
  'signature',
  'deposit',
  'registration',
  'balance',
  'scheduling',
  'delivery',
] as const;

export function ProgressCard({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  if (order.status === 'cancelled') {
    return (
      <Alert
        type="info"
        showIcon
        title={t('orders.cancel.notice')}
        description={
          order.cancelledReason && (
            <span className="multiline">{order.cancelledReason}</span>
          )
        }
      />
    );
  }
  return (
    <Card>
      <Flex vertical gap={20}>
        <Steps
          size="small"
          current={ORDER_STATUSES.indexOf(order.status)}
          items={STEPS.map(step => ({ title: t(`orders.steps.${step}`) }))}
        />
        <NextStep order={order} />
      </Flex>
    </Card>
  );
}

function NextStep({ order: { nextStep } }: OrderProps): ReactNode {
  const { t } = useTranslation();
  if (!nextStep) {
    return null;
  }
  const isOverdue = nextStep.dueDate < getTodayInJapan();
  const type = nextStep.actor === 'ruri' ? 'warning' : 'info';
  return (
    <Alert
      showIcon
      role="status"
      type={isOverdue ? 'error' : type}
      title={t(`orders.nextStep.${nextStep.action}`)}
      action={t(isOverdue ? 'orders.overdueSince' : 'orders.dueBy', {
        date: formatDate(nextStep.dueDate),
      })}
    />
  );
}
