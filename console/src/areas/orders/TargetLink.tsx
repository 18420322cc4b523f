import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface PaymentTarget {
  targetId: string;
  paymentKind: string | null;
}

export function getTargetPath({
  targetId,
  paymentKind,
}: PaymentTarget): string {
  return `${paymentKind === 'shop' ? '/shop-orders' : '/orders'}/${targetId}`;
}

/** Links to the order or shop order that a payment pays for. */
export function TargetLink(
  target: PaymentTarget & { targetNumber: string },
): ReactNode {
  return <Link to={getTargetPath(target)}>{target.targetNumber}</Link>;
}
