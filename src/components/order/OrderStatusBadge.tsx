import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

const STATUS_TONES: Record<Order['status'], Tone> = {
  awaiting_signature: 'warning',
  awaiting_deposit: 'warning',
  confirmed: 'primary',
  balance_due: 'warning',
  paid_in_full: 'primary',
  delivery_scheduled: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
};

export function OrderStatusBadge({ status }: Pick<Order, 'status'>): ReactNode {
  const { t } = useI18n();
  return (
    <Badge label={t(`order.statuses.${status}`)} tone={STATUS_TONES[status]} />
  );
}
