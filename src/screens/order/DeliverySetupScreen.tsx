import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AddressFields } from '../../components/account/AddressFields';
import { FormScreen } from '../../components/account/FormScreen';
import { PhoneField } from '../../components/account/PhoneField';
import { DeliveryDateField } from '../../components/order/DeliveryDateField';
import {
  toDeliveryFormValues,
  toDeliveryRequest,
} from '../../components/order/deliveryForm';
import { DeliveryMap } from '../../components/order/DeliveryMap';
import { OrderQueryScreen } from '../../components/order/OrderQueryScreen';
import { DeliverySetupSkeleton } from '../../components/order/OrderSkeletons';
import { SavedAddressPicker } from '../../components/order/SavedAddressPicker';
import {
  EmptyState,
  Field,
  Screen,
  Section,
  SegmentedControl,
  useToast,
} from '../../components/ui';
import { useAddressesQuery } from '../../hooks/useAddresses';
import type { Address } from '../../hooks/useAddresses';
import { useOrderQuery, useSaveDeliveryMutation } from '../../hooks/useOrders';
import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';
import { formatPostcode } from '../../utils/postcode';

const BANDS = ['am', 'pm', 'evening'] as const;

export function DeliverySetupScreen({
  route,
  navigation,
}: ScreenProps<'DeliverySetup'>): ReactNode {
  const { t } = useI18n();
  const addresses = useAddressesQuery().data ?? [];
  const title = t('order.delivery.setupTitle');
  return (
    <OrderQueryScreen
      title={title}
      skeleton={<DeliverySetupSkeleton />}
      route={route}
      query={useOrderQuery(route.params.orderId)}
    >
      {order =>
        order.canSetUpDelivery ? (
          <DeliverySetupForm order={order} addresses={addresses} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="calendar-outline"
              title={t('order.delivery.locked')}
              message={t('order.delivery.lockedMessage')}
              action={{
                label: t('order.information.support'),
                onPress: () => navigation.navigate('Support'),
              }}
            />
          </Screen>
        )
      }
    </OrderQueryScreen>
  );
}

interface DeliverySetupFormProps {
  order: Order;
  addresses: readonly Address[];
}

function DeliverySetupForm({
  order,
  addresses,
}: DeliverySetupFormProps): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useForm({ defaultValues: toDeliveryFormValues(order) });
  const band = useController({ control: form.control, name: 'band' }).field;

  function handleSaved(): void {
    showToast({ message: t('order.delivery.saved') });
    navigation.popTo('OrderDetail', { orderId: order.id });
  }

  return (
    <FormScreen
      title={t('order.delivery.setupTitle')}
      form={form}
      mutation={useSaveDeliveryMutation(order.id)}
      toRequest={toDeliveryRequest}
      onSaved={handleSaved}
    >
      <Section title={t('order.delivery.when')}>
        <DeliveryDateField
          form={form}
          offeredDates={order.offeredDeliveryDates}
        />
        <Field label={t('order.delivery.band')}>
          <SegmentedControl
            label={t('order.delivery.band')}
            options={BANDS.map(value => ({
              value,
              label: t(`order.delivery.bands.${value}`),
            }))}
            value={band.value}
            onChange={band.onChange}
          />
        </Field>
      </Section>
      <Section
        title={t('order.delivery.where')}
        description={t('order.delivery.quotedTo', {
          postcode: formatPostcode(order.quotedPostcode),
        })}
      >
        <SavedAddressPicker form={form} addresses={addresses} />
        <DeliveryMap form={form} />
        <AddressFields form={form} />
      </Section>
      <PhoneField
        form={form}
        name="phone"
        label={t('order.delivery.phone')}
        hint={t('order.delivery.phoneHint')}
      />
    </FormScreen>
  );
}
