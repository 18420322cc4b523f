import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { StatusTag, type StatusTone } from '../../components/StatusTag';

type OrderStatus = Schemas['OrderStatus'];

const TONES: Record<OrderStatus, StatusTone> = {
  awaiting_signature: 'processing',
  awaiting_deposit: 'processing',
  confirmed: 'warning',
  balance_due: 'processing',
  paid_in_full: 'warning',
  delivery_scheduled: 'processing',
  delivered: 'success',
  cancelled: 'default',
};

/** In the order in which an order passes through them. */
export const ORDER_STATUSES = Object.keys(TONES) as OrderStatus[];

export function OrderStatusTag({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusTag tone={TONES[status]}>{t(`orders.status.${status}`)}</StatusTag>
  );
}
