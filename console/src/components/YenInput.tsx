import { InputNumber, type InputNumberProps } from 'antd';
import type { ReactNode } from 'react';

function addThousandsSeparators(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Accepts amounts as they are typed or pasted: `¥1,200`, `１２００円`. */
function parseYen(text = ''): string {
  return text.normalize('NFKC').replace(/[¥\\円,、\s]/g, '');
}

/** Use `createYenRules` for the range: `min` and `max` would change the amount silently. */
export function YenInput(props: InputNumberProps<number>): ReactNode {
  return (
    <InputNumber<number>
      prefix="¥"
      controls={false}
      inputMode="numeric"
      formatter={(value, { userTyping, input }) =>
        userTyping ? input : addThousandsSeparators(`${value ?? ''}`)
      }
      // InputNumber parses the returned text itself, and reads empty text as null.
      parser={text => parseYen(text) as unknown as number}
      style={{ width: '100%' }}
      {...props}
    />
  );
}
