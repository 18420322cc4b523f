import { Select } from 'antd';
import type { ReactNode } from 'react';

import { createOptions } from '../utils/options';

interface FilterSelectProps<Value> {
  label: string;
  /** Shown while no value is selected. */
  placeholder: string;
  values: readonly Value[];
  value: Value | undefined;
  getLabel(value: Value): string;
  onChange(value?: NoInfer<Value>): void;
}

export function FilterSelect<Value extends string>({
  label,
  values,
  getLabel,
  ...props
}: FilterSelectProps<Value>): ReactNode {
  return (
    <Select<Value>
      allowClear
      aria-label={label}
      style={{ flex: '0 0 220px' }}
      options={createOptions(values, getLabel)}
      {...props}
    />
  );
}
