import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { AmountRow, Card, Divider } from '../ui';

/** The final price, split into the deposit and the balance. */
export function PaymentPlan({
  totalJpy,
  depositJpy,
  balanceJpy,
}: Pick<Order, 'totalJpy' | 'depositJpy' | 'balanceJpy'>): ReactNode {
  const { t } = useI18n();
  return (
    <Card>
      <AmountRow
        variant="total"
        label={t('order.finalPrice')}
        note={t('common.taxIncluded')}
        amountJpy={totalJpy}
      />
      <Divider />
      <AmountRow
        variant="subtotal"
        label={t('order.paymentKinds.deposit')}
        note={t('order.depositTiming')}
        amountJpy={depositJpy}
      />
      <AmountRow
        variant="subtotal"
        label={t('order.paymentKinds.balance')}
        note={t('order.balanceTiming')}
        amountJpy={balanceJpy}
      />
    </Card>
  );
}
