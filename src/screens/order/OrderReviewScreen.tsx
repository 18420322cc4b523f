import type { ReactNode } from 'react';

import { CheckoutSteps } from '../../components/order/CheckoutSteps';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { OrderReviewForm } from '../../components/order/OrderReviewForm';
import { EmptyState, Screen } from '../../components/ui';
import { orderKeys, useOrderPreviewQuery } from '../../hooks/useOrders';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/ApiError';

const QUOTE_ERROR_CODES = [
  'quote_expired',
  'item_unavailable',
  'delivery_not_available',
];

export function OrderReviewScreen({
  route,
  navigation,
}: ScreenProps<'OrderReview'>): ReactNode {
  const { quoteId } = route.params;
  const { t, getErrorMessage } = useI18n();
  const previewQuery = useOrderPreviewQuery(quoteId);
  // Shows a name that was corrected in the profile form.
  useRefetchOnFocus(orderKeys.previews);

  const { error } = previewQuery;
  const needsProfile = hasErrorCode(error, 'profile_incomplete');
  if (needsProfile || hasErrorCode(error, ...QUOTE_ERROR_CODES)) {
    return (
      <Screen title={t('order.review.title')}>
        <EmptyState
          icon={needsProfile ? 'person-outline' : 'calculator-outline'}
          tone="warning"
          title={t('order.review.blocked')}
          message={getErrorMessage(error)}
          action={
            needsProfile
              ? {
                  label: t('order.review.completeProfile'),
                  onPress: () => navigation.navigate('ProfileForm'),
                }
              : {
                  label: t('order.review.backToQuote'),
                  onPress: () => navigation.popTo('DetailedQuote', { quoteId }),
                }
          }
        />
      </Screen>
    );
  }
  return (
    <OrderQueryScreen
      title={t('order.review.title')}
      top={<CheckoutSteps step="review" />}
      route={route}
      query={previewQuery}
    >
      {preview => <OrderReviewForm preview={preview} />}
    </OrderQueryScreen>
  );
}
