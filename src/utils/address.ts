import type { Schemas } from '../services/api';
import { formatPostcode } from './postcode';
import type { Prefecture } from './prefectures';

type PostalAddress = Schemas['PostalAddress'];

export interface AddressFormValues {
  postcode: string;
  prefecture: Prefecture | '';
  city: string;
  street: string;
  building: string;
}

/** Without `address`, returns an empty form's values. */
export function toAddressFormValues(
  address?: PostalAddress | null,
): AddressFormValues {
  return {
    postcode: formatPostcode(address?.postcode ?? ''),
    prefecture: address?.prefecture ?? '',
    city: address?.city ?? '',
    street: address?.street ?? '',
    building: address?.building ?? '',
  };
}

/** `values` must have passed the form's validation. */
export function toPostalAddress(values: AddressFormValues): PostalAddress {
  return {
    postcode: values.postcode,
    prefecture: values.prefecture as Prefecture,
    city: values.city,
    street: values.street,
    building: values.building.trim() || null,
  };
}

/** An address is written in Japanese in both languages, as a carrier reads it. */
export function formatAddressLines(address: PostalAddress): string[] {
  return [
    `〒${formatPostcode(address.postcode)}`,
    `${address.prefecture}${address.city}${address.street}`,
    ...(address.building ? [address.building] : []),
  ];
}
