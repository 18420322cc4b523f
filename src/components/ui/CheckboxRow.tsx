import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function CheckboxRow({
  value,
  onValueChange,
  ...props
}: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      leading={
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={24}
          color={value ? 'primaryText' : 'borderStrong'}
        />
      }
      trailing={<View />}
    />
  );
}
