import type { ReactNode } from 'react';

import { formatYen } from '../../i18n';
import type { CartLine } from '../../utils/cart';
import { Text } from '../ui';

export function UnitPrice({
  priceJpy,
  quantity,
}: Pick<CartLine, 'priceJpy' | 'quantity'>): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {`${formatYen(priceJpy)} × ${quantity}`}
    </Text>
  );
}
