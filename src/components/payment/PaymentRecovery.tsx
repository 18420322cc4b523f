import { useEffect } from 'react';

import { useSession } from '../../context/SessionContext';
import { usePendingPaymentRecheck } from '../../hooks/usePayments';
import { clearUserStorage } from '../../utils/userStorage';

/** Settles payments that were interrupted, and discards their idempotency keys at sign-out. */
export function PaymentRecovery(): null {
  const { isSignedIn } = useSession();
  usePendingPaymentRecheck();
  useEffect(() => {
    if (!isSignedIn) {
      void clearUserStorage();
    }
  }, [isSignedIn]);
  return null;
}
