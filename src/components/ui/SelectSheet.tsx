import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './option';
import { Sheet } from './Sheet';

interface SelectSheetProps<Value> extends ChoiceProps<Value> {
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet of options, titled `label`, that closes when one is chosen. */
export function SelectSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isOpen,
  onClose,
}: SelectSheetProps<Value>): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      <View role="radiogroup" style={styles.options}>
        {options.map(option => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            description={option.description}
            icon={option.icon}
            disabled={option.disabled}
            trailing={
              option.value === value ? (
                <Icon name="checkmark" size={22} color="primaryText" />
              ) : (
                <View />
              )
            }
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.md },
});
