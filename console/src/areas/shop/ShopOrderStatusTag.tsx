import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { StatusTag, type StatusTone } from '../../components/StatusTag';

type Status = Schemas['ShopOrderStatus'];

const TONES: Record<Status, StatusTone> = {
  awaiting_payment: 'processing',
  paid: 'warning',
  shipped: 'processing',
  delivered: 'success',
  cancelled: 'default',
};

export const SHOP_ORDER_STATUSES = Object.keys(TONES) as Status[];

export function ShopOrderStatusTag({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusTag tone={TONES[status]}>{t(`shop.status.${status}`)}</StatusTag>
  );
}
