import type { UseFormReturn } from 'react-hook-form';

import type { Order } from '../../hooks/useOrders';
import type { Coordinate } from '../../platform/types';
import type { Schemas } from '../../services/api';
import { toAddressFormValues, toPostalAddress } from '../../utils/address';
import type { AddressFormValues } from '../../utils/address';
import { formatPostcode } from '../../utils/postcode';

type PostalAddress = Schemas['PostalAddress'];

interface MapPin {
  coordinate: Coordinate;
  /** The postcode of the stored address that the pin came from; `null` for a tapped point. */
  postcode: string | null;
}

interface DestinationValues extends AddressFormValues {
  pin: MapPin | null;
}

export interface DeliveryFormValues extends DestinationValues {
  preferredDate: string | null;
  band: Schemas['DeliveryBand'];
  phone: string;
}

export type DeliveryForm = UseFormReturn<DeliveryFormValues>;

export function toDestinationValues(
  address?: PostalAddress,
): DestinationValues {
  const values = toAddressFormValues(address);
  const { lat, lng } = address ?? {};
  const hasPoint = typeof lat === 'number' && typeof lng === 'number';
  return {
    ...values,
    pin: hasPoint
      ? { coordinate: { lat, lng }, postcode: values.postcode }
      : null,
  };
}

export function toDeliveryFormValues(order: Order): DeliveryFormValues {
  const { delivery, deliveryDate, offeredDeliveryDates } = order;
  return {
    ...toDestinationValues(delivery?.address),
    postcode: formatPostcode(
      delivery?.address.postcode ?? order.quotedPostcode,
    ),
    preferredDate:
      offeredDeliveryDates.find(date => date === deliveryDate) ??
      offeredDeliveryDates[0] ??
      null,
    band: delivery?.band ?? 'am',
    phone: delivery?.phone ?? order.buyer.phone,
  };
}

/** A stored address's pin no longer applies once the postcode is changed. */
export function getPinCoordinate(
  pin: MapPin | null,
  postcode: string,
): Coordinate | null {
  return pin && (pin.postcode ?? postcode) === postcode ? pin.coordinate : null;
}

export function toDeliveryRequest(
  values: DeliveryFormValues,
): Schemas['DeliverySetupRequest'] {
  return {
    address: {
      ...toPostalAddress(values),
      ...getPinCoordinate(values.pin, values.postcode),
    },
    date: values.preferredDate,
    band: values.band,
    phone: values.phone,
  };
}
