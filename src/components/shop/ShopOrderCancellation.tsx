import { useState } from 'react';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useCancelShopOrderMutation } from '../../hooks/useShopOrders';
import type { ShopOrder } from '../../hooks/useShopOrders';
import { useI18n } from '../../i18n';
import { Button, ConfirmSheet, OfflineHint } from '../ui';

/** The sheet outlives the button, so that it can say why an order that has just shipped stays. */
export function ShopOrderCancellation({
  order,
}: {
  order: ShopOrder;
}): ReactNode {
  const { paidJpy, canCancel } = order;
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const cancellation = useCancelShopOrderMutation(order.id);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    cancellation.reset();
    setIsOpen(true);
  }

  return (
    <>
      {canCancel && (
        <Button
          variant="dangerGhost"
          label={t('shop.cancel.open')}
          onPress={openSheet}
        />
      )}
      {isOpen && order.status !== 'cancelled' && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('shop.cancel.title')}
          message={
            paidJpy > 0
              ? t('shop.cancel.refund', { paidJpy })
              : t('shop.cancel.nothingPaid')
          }
          confirmLabel={t('shop.cancel.confirm')}
          cancelLabel={t('shop.cancel.keep')}
          isLoading={cancellation.isPending}
          isConfirmDisabled={!isOnline}
          error={cancellation.error}
          onConfirm={() => cancellation.mutate()}
          onClose={() => setIsOpen(false)}
        >
          <OfflineHint />
        </ConfirmSheet>
      )}
    </>
  );
}
