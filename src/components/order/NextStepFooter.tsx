import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { Button, OfflineHint, PriceFooter } from '../ui';
import type { Action } from '../ui';

export function NextStepFooter({
  order,
  action,
}: {
  order: Order;
  action: Action;
}): ReactNode {
  const { t } = useI18n();
  const buttonProps = { ...action, disabled: !useIsOnline() };
  return (
    <>
      <OfflineHint />
      {order.canPayBalance ? (
        <PriceFooter
          label={t('order.paymentKinds.balance')}
          amountJpy={order.dueJpy}
          action={buttonProps}
        />
      ) : (
        <Button {...buttonProps} />
      )}
    </>
  );
}
