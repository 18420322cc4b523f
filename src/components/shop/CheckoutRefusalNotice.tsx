import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { hasErrorCode } from '../../services/ApiError';
import type { CartLine } from '../../utils/cart';
import { Notice } from '../ui';

const REFUSAL_CODES = [
  'stock_shortfall',
  'shop_total_changed',
  'too_many_unpaid_shop_orders',
] as const;

/** Whether `error` needs the customer's decision, unlike an invalid field or a network failure. */
export function isCheckoutRefusal(error: unknown): boolean {
  return REFUSAL_CODES.some(code => hasErrorCode(error, code));
}

interface CheckoutRefusalNoticeProps {
  error: unknown;
  /** The lines that a stock shortfall removed from the cart. */
  removedLines: readonly CartLine[];
  onDismiss: () => void;
}

export function CheckoutRefusalNotice({
  error,
  removedLines,
  onDismiss,
}: CheckoutRefusalNoticeProps): ReactNode {
  const { t, localizeText, getErrorMessage } = useI18n();
  const navigation = useAppNavigation();

  function openShopOrders(): void {
    onDismiss();
    navigation.navigate('ShopOrders');
  }

  if (hasErrorCode(error, 'stock_shortfall')) {
    const productNames = removedLines
      .map(line => localizeText(line.name))
      .join(t('common.listSeparator'));
    return (
      <Notice
        tone="warning"
        message={t('shop.checkout.shortfall', { productNames })}
      />
    );
  }
  return (
    isCheckoutRefusal(error) && (
      <Notice
        tone="warning"
        message={getErrorMessage(error)}
        action={
          hasErrorCode(error, 'too_many_unpaid_shop_orders')
            ? { label: t('shop.checkout.viewOrders'), onPress: openShopOrders }
            : undefined
        }
      />
    )
  );
}
