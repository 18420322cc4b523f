import { useState } from 'react';
import type { ReactNode } from 'react';

import type { Address } from '../../hooks/useAddresses';
import { useI18n } from '../../i18n';
import { formatAddressLines } from '../../utils/address';
import { ListRow, RowGroup, SelectSheet } from '../ui';
import { toDestinationValues } from './deliveryForm';
import type { DeliveryForm } from './deliveryForm';

/** Fills the form from the address book. Renders nothing while that is empty. */
export function SavedAddressPicker({
  form,
  addresses,
}: {
  form: DeliveryForm;
  addresses: readonly Address[];
}): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);

  function fillAddress(addressId: string): void {
    const address = addresses.find(({ id }) => id === addressId);
    if (address) {
      form.reset(
        { ...form.getValues(), ...toDestinationValues(address) },
        { keepDefaultValues: true },
      );
    }
  }

  return (
    addresses.length > 0 && (
      <>
        <RowGroup>
          <ListRow
            icon="home-outline"
            title={t('order.delivery.useSavedAddress')}
            onPress={() => setIsOpen(true)}
          />
        </RowGroup>
        <SelectSheet
          label={t('order.delivery.savedAddresses')}
          options={addresses.map(address => {
            const [postcodeLine, ...lines] = formatAddressLines(address);
            return {
              value: address.id,
              label: lines.join(' '),
              description: postcodeLine,
              icon: 'location-outline',
            };
          })}
          value={null}
          onChange={fillAddress}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      </>
    )
  );
}
