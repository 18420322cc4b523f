import type { ReactNode } from 'react';

import { useCartUnitCount } from '../../context/CartContext';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { IconButton } from '../ui';
import type { IconButtonProps } from '../ui';

export function CartButton({
  variant,
}: Pick<IconButtonProps, 'variant'>): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const count = useCartUnitCount();
  return (
    <IconButton
      icon="cart-outline"
      label={t('shop.cart.open', { count })}
      variant={variant}
      badgeCount={count}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
    />
  );
}
