import { useState } from 'react';
import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { Field, useFieldStyles } from './Field';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { ChoiceProps } from './option';
import { PressableScale } from './PressableScale';
import { SelectSheet } from './SelectSheet';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  onPress: () => void;
  icon?: IconName;
  placeholder?: string;
  disabled?: boolean;
}

/** A field that opens a picker of the caller's choice, such as the date picker. */
export function PickerField({
  valueText,
  onPress,
  icon,
  placeholder,
  disabled,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useI18n();
  const styles = useFieldStyles();
  const displayedText = valueText ?? placeholder ?? t('common.select');
  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={fieldProps.label}
        aria-valuetext={displayedText}
        disabled={disabled}
        onPress={onPress}
        pressedScale={0.98}
        style={[
          styles.box,
          Boolean(fieldProps.error) && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <Text
          color={valueText ? 'text' : 'textPlaceholder'}
          style={styles.value}
        >
          {displayedText}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </PressableScale>
    </Field>
  );
}

export type SelectFieldProps<Value> = ChoiceProps<Value> &
  Omit<PickerFieldProps, 'valueText' | 'onPress'>;

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
