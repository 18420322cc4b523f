import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { Button, OfflineHint, PriceFooter } from '../ui';
import type { ButtonProps } from '../ui';

export function NextStepFooter({
  order,
  action,
}: {
  order: Order;
  action: ButtonProps;
}): ReactNode {
  const { t } = useI18n();
  const paymentKind = order.canPayDeposit ? 'deposit' : 'balance';
  return (
    <>
      <OfflineHint />
      {order.canPayDeposit || order.canPayBalance ? (
        <PriceFooter
          label={t(`order.paymentKinds.${paymentKind}`)}
          amountJpy={
            order.canPayDeposit
              ? order.depositJpy - order.paidJpy
              : order.dueJpy
          }
          action={action}
        />
      ) : (
        <Button {...action} />
      )}
    </>
  );
}
