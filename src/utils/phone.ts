import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { formatWithMask } from 'react-native-mask-input';

import { extractDigits } from './digits';

const MOBILE_MASK = [...'000-0000-0000'].map(character =>
  character === '0' ? /\d/ : character,
);

/** Mobile and IP numbers. A landline's grouping depends on its area, and 0800 is toll-free. */
const MOBILE_DIGITS = /^0[5-9]0[1-9]\d{0,7}$/;

/** Returns the number in national format, or `null` if it is not a Japanese phone number. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.normalize('NFKC'), 'JP');
  return phone?.country === 'JP' && phone.isValid()
    ? phone.formatNational()
    : null;
}

/** Masks a mobile number while it is typed, and leaves any other text unchanged. */
export function formatPartialPhone(text: string): string {
  const digits = extractDigits(text);
  return MOBILE_DIGITS.test(digits)
    ? formatWithMask({ text: digits, mask: MOBILE_MASK }).masked
    : text;
}
