import type { ShopOrder } from '../../hooks/useShopOrders';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

/** A status, refined by the latest payment or by who cancelled the order. */
export const STATE_APPEARANCES = {
  awaiting_payment: { tone: 'warning', icon: 'time-outline' },
  payment_declined: { tone: 'error', icon: 'card-outline' },
  card_pending: { tone: 'primary', icon: 'hourglass-outline' },
  transfer_pending: { tone: 'warning', icon: 'business-outline' },
  paid: { tone: 'success', icon: 'checkmark-circle-outline' },
  shipped: { tone: 'primary', icon: 'cube-outline' },
  delivered: { tone: 'success', icon: 'home-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  expired: { tone: 'neutral', icon: 'time-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

type ShopOrderState = keyof typeof STATE_APPEARANCES;

/** Opening the payment sheet creates a payment without a method, which says nothing about the order. */
export function findConfirmedPayment(
  order: ShopOrder,
): ShopOrder['payments'][number] | undefined {
  return order.payments.findLast(({ method }) => method !== null);
}

export function getShopOrderState(order: ShopOrder): ShopOrderState {
  if (order.status !== 'awaiting_payment') {
    return order.cancelledBy === 'system' ? 'expired' : order.status;
  }
  const payment = findConfirmedPayment(order);
  if (payment?.status === 'pending') {
    return payment.method === 'card' ? 'card_pending' : 'transfer_pending';
  }
  return payment?.failureReason === 'declined'
    ? 'payment_declined'
    : 'awaiting_payment';
}
