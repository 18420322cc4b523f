import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AddressFields } from '../../components/account/AddressFields';
import { FormScreen } from '../../components/account/FormScreen';
import {
  useAddressesQuery,
  useSaveAddressMutation,
} from '../../hooks/useAddresses';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { toAddressFormValues, toPostalAddress } from '../../utils/address';
import type { AddressFormValues } from '../../utils/address';
import { parsePostcode } from '../../utils/postcode';

export function AddressFormScreen({
  navigation,
  route,
}: ScreenProps<'AddressForm'>): ReactNode {
  const addressId = route.params?.addressId;
  const { t } = useI18n();
  const addressesQuery = useAddressesQuery();
  const address = addressesQuery.data?.find(({ id }) => id === addressId);
  const mutation = useSaveAddressMutation(addressId);
  const form = useForm({
    values: toAddressFormValues(address),
    resetOptions: { keepDirtyValues: true },
  });

  /** A point picked on the map is kept only while it still belongs to the address. */
  function toRequest(values: AddressFormValues): Schemas['PostalAddress'] {
    const isSameLocation =
      address?.postcode === parsePostcode(values.postcode) &&
      address.street === values.street;
    return {
      ...toPostalAddress(values),
      ...(isSameLocation && { lat: address.lat, lng: address.lng }),
    };
  }

  return (
    <FormScreen
      title={t(addressId ? 'account.addresses.edit' : 'account.addresses.add')}
      form={form}
      query={addressId ? addressesQuery : undefined}
      mutation={mutation}
      toRequest={toRequest}
      onSaved={() => navigation.goBack()}
    >
      <AddressFields form={form} />
    </FormScreen>
  );
}
