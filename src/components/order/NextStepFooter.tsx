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
  return (
    <>
      <OfflineHint />
      {order.canPayBalance ? (
        <PriceFooter
          label={t('order.paymentKinds.balance')}
          amountJpy={order.dueJpy}
          action={action}
        />
      ) : (
        <Button {...action} />
      )}
    </>
  );
}
