import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useCreateOrderMutation } from '../../hooks/useOrders';
import type { Order, OrderPreview } from '../../hooks/useOrders';
import { quoteKeys } from '../../hooks/useQuotes';
import { formatSignedYen, useI18n } from '../../i18n';
import { openTab, useAppNavigation } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import { hasErrorCode } from '../../services/ApiError';
import {
  parseReferralCode,
  readInvitedReferralCode,
  writeInvitedReferralCode,
} from '../../utils/referralCode';
import { CarSummary } from '../quote/CarSummary';
import { QuoteLineList } from '../quote/QuoteLineList';
import {
  FormError,
  Notice,
  OfflineHint,
  PriceFooter,
  Screen,
  Section,
  Text,
  useFormErrorHandler,
} from '../ui';
import { BuyerSection } from './BuyerSection';
import { CheckoutSteps } from './CheckoutSteps';
import { PaymentPlan } from './PaymentPlan';
import { ReferralCodeField } from './ReferralCodeField';
import type { ReferralFormValues } from './ReferralCodeField';
import { SaleTermsSection } from './SaleTermsSection';

export function OrderReviewForm({
  preview,
}: {
  preview: OrderPreview;
}): ReactNode {
  const { quoteId, totalJpy } = preview;
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const creation = useCreateOrderMutation();
  const form = useForm<ReferralFormValues>({
    defaultValues: async () => ({
      referralCode:
        (preview.canUseReferralCode && (await readInvitedReferralCode())) || '',
    }),
  });
  const showError = useFormErrorHandler(form);

  const [firstShownTotalJpy] = useState(
    () =>
      queryClient.getQueryData<Schemas['Quote']>(quoteKeys.detail(quoteId))
        ?.totalJpy ?? totalJpy,
  );
  const differenceJpy = totalJpy - firstShownTotalJpy;
  // Once the new total has loaded, the price notice replaces the refusal.
  const isRefusalExplained =
    hasErrorCode(creation.error, 'order_total_changed') && differenceJpy !== 0;

  function openSignature(order: Order): void {
    void writeInvitedReferralCode(null);
    openTab('Orders');
    navigation.navigate('Signature', { orderId: order.id });
  }

  function placeOrder({ referralCode }: ReferralFormValues): void {
    creation.mutate(
      {
        quoteId,
        expectedTotalJpy: totalJpy,
        referralCode: parseReferralCode(referralCode),
      },
      { onSuccess: openSignature, onError: showError },
    );
  }

  return (
    <Screen
      title={t('order.review.title')}
      top={<CheckoutSteps step="review" />}
      footer={
        <>
          {differenceJpy !== 0 && (
            <Notice
              tone="warning"
              message={t('order.review.priceChanged', {
                difference: formatSignedYen(differenceJpy),
              })}
            />
          )}
          {!isRefusalExplained && <FormError form={form} />}
          <OfflineHint />
          <PriceFooter
            label={t('order.finalPrice')}
            amountJpy={totalJpy}
            action={{
              label: t('order.review.placeOrder'),
              isLoading: creation.isPending,
              disabled: !isOnline,
              onPress: form.handleSubmit(placeOrder),
            }}
          />
        </>
      }
    >
      <CarSummary car={preview.car} />
      <PaymentPlan {...preview} />
      <ReferralCodeField form={form} preview={preview} />
      <BuyerSection buyer={preview.buyer} />
      <Section title={t('order.priceDetails')}>
        <QuoteLineList lines={preview.lines} totalJpy={totalJpy} />
      </Section>
      <SaleTermsSection saleTerms={preview.saleTerms} />
      <Text variant="caption" color="textSecondary">
        {t('order.review.agreement')}
      </Text>
    </Screen>
  );
}
