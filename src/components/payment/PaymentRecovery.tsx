import { usePendingPaymentRecheck } from '../../hooks/usePayments';

/** Settles payments that were interrupted. */
export function PaymentRecovery(): null {
  usePendingPaymentRecheck();
  return null;
}
