import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useI18n } from '../../i18n';
import { Badge } from '../ui';

const MAX_LOW_STOCK = 5;

interface StockBadgeProps {
  stock: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while there is plenty of stock. */
export function StockBadge({ stock, style }: StockBadgeProps): ReactNode {
  const { t } = useI18n();
  if (stock === 0) {
    return <Badge label={t('shop.soldOut')} tone="neutral" style={style} />;
  }
  return (
    stock <= MAX_LOW_STOCK && (
      <Badge
        label={t('shop.lowStock', { stock })}
        tone="warning"
        style={style}
      />
    )
  );
}
