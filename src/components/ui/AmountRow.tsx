import type { ReactNode } from 'react';

import type { ColorName } from '../../theme';
import { Price } from './Price';
import { Column, Row } from './Stack';
import { Text } from './Text';

const VARIANTS = {
  line: { label: 'bodySmall', amount: 'bodySmall' },
  subtotal: { label: 'bodyStrong', amount: 'bodyStrong' },
  total: { label: 'bodyStrong', amount: 'title' },
} as const;

interface AmountRowProps {
  label: string;
  amountJpy: number;
  note?: string;
  /** Replaces the amount, such as "Exempt" or "Free" for ¥0. */
  amountText?: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

/** One line of a receipt, with a right-aligned amount. */
export function AmountRow({
  label,
  amountJpy,
  note,
  amountText,
  variant = 'line',
  color,
}: AmountRowProps): ReactNode {
  const textVariants = VARIANTS[variant];
  return (
    <Row
      accessible
      gap="sm"
      align={variant === 'total' ? 'center' : 'flex-start'}
    >
      <Column fill>
        <Text
          variant={textVariants.label}
          color={variant === 'line' ? 'textSecondary' : 'text'}
        >
          {label}
        </Text>
        {note ? (
          <Text variant="caption" color={color ?? 'textSecondary'}>
            {note}
          </Text>
        ) : null}
      </Column>
      {amountText ? (
        <Text variant={textVariants.amount} color={color}>
          {amountText}
        </Text>
      ) : (
        <Price
          amountJpy={amountJpy}
          variant={textVariants.amount}
          color={color}
        />
      )}
    </Row>
  );
}
