import { DatePicker, type DatePickerProps } from 'antd';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { DATE_FORMAT } from '../utils/format';

/** The first format is displayed; the others are also accepted when typed. */
export const DATE_INPUT_FORMATS = [
  'YYYY/MM/DD',
  'YYYY/M/D',
  DATE_FORMAT,
  'YYYYMMDD',
];

interface DateInputProps extends Omit<
  DatePickerProps,
  'value' | 'defaultValue' | 'onChange' | 'onOk' | 'multiple'
> {
  value?: string | null;
  onChange?(date: string | null): void;
}

/** A date picker whose value is the API's `YYYY-MM-DD`. */
export function DateInput({
  value,
  onChange,
  ...props
}: DateInputProps): ReactNode {
  return (
    <DatePicker
      format={DATE_INPUT_FORMATS}
      showNow={false}
      style={{ width: '100%' }}
      {...props}
      value={value ? dayjs(value) : null}
      onChange={date => onChange?.(date?.format(DATE_FORMAT) ?? null)}
    />
  );
}
