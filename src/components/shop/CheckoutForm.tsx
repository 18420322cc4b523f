import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useCart } from '../../context/CartContext';
import { useSaveAddressMutation } from '../../hooks/useAddresses';
import type { Address } from '../../hooks/useAddresses';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ShopTerms } from '../../hooks/useProducts';
import {
  listShortProductIds,
  useCheckoutMutation,
} from '../../hooks/useShopOrders';
import type { User } from '../../hooks/useUser';
import { useI18n } from '../../i18n';
import { openTab, useAppNavigation } from '../../navigation/rootNavigation';
import { hasErrorCode } from '../../services/ApiError';
import { toAddressFormValues, toPostalAddress } from '../../utils/address';
import { calculateSubtotal } from '../../utils/cart';
import type { CartLine } from '../../utils/cart';
import { SaleTermsSection } from '../order/SaleTermsSection';
import {
  DiscardChangesGuard,
  FormError,
  OfflineHint,
  PriceFooter,
  Screen,
  Text,
  useFormErrorHandler,
  useToast,
} from '../ui';
import {
  CheckoutRefusalNotice,
  isCheckoutRefusal,
} from './CheckoutRefusalNotice';
import { DestinationFields, NEW_ADDRESS_ID } from './DestinationFields';
import type { DestinationValues } from './DestinationFields';
import { EmptyCart } from './EmptyCart';
import { OrderItemsSection } from './OrderAmounts';

interface CheckoutFormProps {
  user: User;
  addresses: readonly Address[];
  terms: ShopTerms;
}

export function CheckoutForm({
  user,
  addresses,
  terms,
}: CheckoutFormProps): ReactNode {
  const { t, getErrorMessage } = useI18n();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { lines } = useCart();
  const checkout = useCheckoutMutation();
  const addressSaving = useSaveAddressMutation();
  const [removedLines, setRemovedLines] = useState<CartLine[]>([]);
  const [shouldSaveAddress, setShouldSaveAddress] = useState(true);
  const form = useForm<DestinationValues>({
    defaultValues: {
      ...toAddressFormValues(),
      addressId: addresses[0]?.id ?? NEW_ADDRESS_ID,
      recipientName: user.nameKanji ?? '',
      phone: user.phone ?? '',
    },
  });
  const showError = useFormErrorHandler(form);
  const totalJpy = calculateSubtotal(lines) + terms.shippingJpy;
  const shopOrderId = checkout.data?.id;

  // An effect, so that DiscardChangesGuard is released before the screen closes.
  useEffect(() => {
    if (shopOrderId) {
      openTab('Shop');
      navigation.navigate('ShopOrderDetail', { shopOrderId, isPaying: true });
    }
  }, [navigation, shopOrderId]);

  function handleFailure(error: Error): void {
    const shortIds = listShortProductIds(error);
    setRemovedLines(lines.filter(line => shortIds.includes(line.productId)));
    if (!isCheckoutRefusal(error)) {
      showError(error);
    }
    if (hasErrorCode(error, 'profile_incomplete')) {
      navigation.navigate('ProfileForm');
    }
  }

  function placeOrder(values: DestinationValues): void {
    const savedAddress = addresses.find(({ id }) => id === values.addressId);
    const address = toPostalAddress(
      savedAddress ? toAddressFormValues(savedAddress) : values,
    );

    function saveNewAddress(): void {
      if (!savedAddress && shouldSaveAddress) {
        // This screen closes first, which would drop `mutate`'s callbacks.
        addressSaving.mutateAsync(address).catch(error =>
          showToast({
            tone: 'warning',
            message: t('shop.checkout.addressNotSaved', {
              cause: getErrorMessage(error),
            }),
          }),
        );
      }
    }

    checkout.mutate(
      {
        items: lines.map(({ productId, quantity }) => ({
          productId,
          quantity,
        })),
        recipientName: values.recipientName,
        phone: values.phone,
        address,
        expectedTotalJpy: totalJpy,
      },
      { onSuccess: saveNewAddress, onError: handleFailure },
    );
  }

  const refusalNotice = (
    <CheckoutRefusalNotice
      error={checkout.error}
      removedLines={removedLines}
      onDismiss={checkout.reset}
    />
  );

  if (lines.length === 0) {
    return (
      <Screen title={t('shop.checkout.title')}>
        {refusalNotice}
        {!checkout.isPending && !checkout.isSuccess && <EmptyCart />}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('shop.checkout.title')}
      footer={
        <>
          {refusalNotice}
          <FormError form={form} />
          <OfflineHint />
          <PriceFooter
            label={t('shop.total')}
            amountJpy={totalJpy}
            action={{
              label: t('shop.checkout.placeOrder'),
              isLoading: checkout.isPending,
              disabled: !isOnline,
              onPress: form.handleSubmit(placeOrder),
            }}
          />
        </>
      }
    >
      <OrderItemsSection items={lines} shippingJpy={terms.shippingJpy} />
      <DestinationFields
        form={form}
        addresses={addresses}
        shouldSaveAddress={shouldSaveAddress}
        onShouldSaveAddressChange={setShouldSaveAddress}
      />
      <SaleTermsSection saleTerms={terms.saleTerms} />
      <Text variant="caption" color="textSecondary">
        {t('shop.checkout.agreement')}
      </Text>
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty && !checkout.isSuccess}
      />
    </Screen>
  );
}
