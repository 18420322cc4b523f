import { InputNumber, type FormRule, type InputNumberProps } from 'antd';
import type { ReactNode } from 'react';

import i18next from 'i18next';

/** Accepts full-width digits and thousands separators. */
export function NumberInput(props: InputNumberProps<number>): ReactNode {
  return (
    <InputNumber<number>
      controls={false}
      inputMode="decimal"
      // InputNumber parses the returned text itself, and reads empty text as null.
      parser={(text = '') =>
        text
          .normalize('NFKC')
          .replace(/[,\s]/g, '')
          .replace(/[ー−]/, '-')
          .replace('。', '.') as unknown as number
      }
      style={{ width: '100%' }}
      {...props}
    />
  );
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
    message: i18next.t(`catalogue.range.${type}`, { min, max }),
  };
}
