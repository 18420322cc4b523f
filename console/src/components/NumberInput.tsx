import { InputNumber, type InputNumberProps } from 'antd';
import type { ReactNode } from 'react';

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
