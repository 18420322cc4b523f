import { formatWithMask } from 'react-native-mask-input';

import { extractDigits } from './digits';

const POSTCODE_MASK = [/\d/, /\d/, /\d/, '-', /\d/, /\d/, /\d/, /\d/];

/** Returns the seven digits of a postcode as typed, or `null` if it has any other number of digits. */
export function parsePostcode(text: string): string | null {
  const digits = extractDigits(text);
  return digits.length === 7 ? digits : null;
}

/** Formats a complete or partial postcode as `100-0001`. */
export function formatPostcode(text: string): string {
  return formatWithMask({ text: extractDigits(text), mask: POSTCODE_MASK })
    .masked;
}
