import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import type { Address } from '../../hooks/useAddresses';
import {
  MAX_NAME_LENGTH,
  useTextValidators,
} from '../../hooks/useTextValidators';
import { useI18n } from '../../i18n';
import { formatAddressLines } from '../../utils/address';
import type { AddressFormValues } from '../../utils/address';
import { AddressFields } from '../account/AddressFields';
import { PhoneField } from '../account/PhoneField';
import {
  CheckboxRow,
  Column,
  FormTextField,
  RadioCardGroup,
  RowGroup,
  Section,
} from '../ui';

export const NEW_ADDRESS_ID = 'new';

export interface DestinationValues extends AddressFormValues {
  /** A saved address's id, or `NEW_ADDRESS_ID` for the address fields. */
  addressId: string;
  recipientName: string;
  phone: string;
}

interface DestinationFieldsProps {
  form: UseFormReturn<DestinationValues>;
  addresses: readonly Address[];
  shouldSaveAddress: boolean;
  onShouldSaveAddressChange: (value: boolean) => void;
}

export function DestinationFields({
  form,
  addresses,
  shouldSaveAddress,
  onShouldSaveAddressChange,
}: DestinationFieldsProps): ReactNode {
  const { t } = useI18n();
  const nameValidators = useTextValidators(MAX_NAME_LENGTH);
  const { control } = form;
  const addressId = useController({ control, name: 'addressId' }).field;
  const savedOptions = addresses.map(address => {
    const [description, ...lines] = formatAddressLines(address);
    return { value: address.id, label: lines.join(' '), description };
  });

  return (
    <Section title={t('shop.destination')}>
      <Column gap="md">
        {addresses.length > 0 && (
          <RadioCardGroup
            label={t('shop.destination')}
            options={[
              ...savedOptions,
              { value: NEW_ADDRESS_ID, label: t('shop.checkout.newAddress') },
            ]}
            value={addressId.value}
            onChange={addressId.onChange}
          />
        )}
        {addressId.value === NEW_ADDRESS_ID && (
          <>
            <AddressFields form={form} />
            <RowGroup>
              <CheckboxRow
                title={t('shop.checkout.saveAddress')}
                value={shouldSaveAddress}
                onValueChange={onShouldSaveAddressChange}
              />
            </RowGroup>
          </>
        )}
        <FormTextField
          form={form}
          name="recipientName"
          nextName="phone"
          label={t('shop.checkout.recipientName')}
          icon="person-outline"
          autoComplete="name"
          rules={{ validate: nameValidators }}
        />
        <PhoneField form={form} name="phone" />
      </Column>
    </Section>
  );
}
