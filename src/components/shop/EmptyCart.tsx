import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';
import { EmptyState } from '../ui';

export function EmptyCart(): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="cart-outline"
      title={t('shop.cart.empty')}
      message={t('shop.introduction')}
      action={{ label: t('shop.browse'), onPress: () => openTab('Shop') }}
    />
  );
}
