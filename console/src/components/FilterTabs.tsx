import { Segmented } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchParameter } from '../utils/useSearchParameter';

/** Keeps the selected tab in the URL. The first of `values` is the default. */
export function useFilterTab<Value extends string>(
  values: readonly [Value, ...Value[]],
): [Value, (value: Value) => void] {
  const [parameter, setParameter] = useSearchParameter('status');
  return [values.find(value => value === parameter) ?? values[0], setParameter];
}

interface FilterTabsProps<Value> {
  values: readonly Value[];
  value: Value;
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

export function FilterTabs<Value extends string>({
  values,
  getLabel,
  ...props
}: FilterTabsProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <div style={{ overflowX: 'auto' }}>
      <Segmented<Value>
        aria-label={t('common.status')}
        options={values.map(value => ({ value, label: getLabel(value) }))}
        {...props}
      />
    </div>
  );
}
