import type { FormRule } from 'antd';
import i18next from 'i18next';

import { formatYen } from './format';

export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
const MAX_AMOUNT_JPY = 1_000_000_000;

export const REQUIRED_RULES: FormRule[] = [{ required: true }];

export function createTextRules(
  maxLength = MAX_NAME_LENGTH,
  isRequired = true,
): FormRule[] {
  return [
    { required: isRequired, whitespace: isRequired },
    {
      max: maxLength,
      message: i18next.t('common.validation.maxLength', { maxLength }),
    },
  ];
}

export function createYenRules(min = 0, max = MAX_AMOUNT_JPY): FormRule[] {
  const message = i18next.t('common.validation.yenRange', {
    min: formatYen(min),
    max: formatYen(max),
  });
  return [{ required: true }, { type: 'integer', min, max, message }];
}

export function createRangeRule(
  min: number,
  max: number,
  type: 'integer' | 'number' = 'integer',
): FormRule {
  return {
    type,
    min,
    max,
    message: i18next.t(`common.validation.range.${type}`, { min, max }),
  };
}

/** Converts an optional text field's value for the API, which refuses empty text. */
export function convertBlankToNull(text?: string | null): string | null {
  return text?.trim() || null;
}
