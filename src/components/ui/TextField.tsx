import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useTheme } from '../../theme';
import { Field, useFieldStyles } from './Field';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import type { IconName } from './Icon';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'maxFontSizeMultiplier'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Content at the end of the box, such as a spinner or a unit. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  maxFontSizeMultiplier = 2,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet avoids the keyboard only for an input that registers itself as the target.
  const sheetKeyboardState =
    useBottomSheetInternal(true)?.animatedKeyboardState;

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isOptional={isOptional}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        {icon && (
          <Icon
            name={icon}
            color={isFocused ? 'primaryText' : 'textSecondary'}
          />
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textPlaceholder}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[
            styles.value,
            styles.input,
            inputProps.multiline && styles.multiline,
          ]}
          onFocus={event => {
            const { target } = event.nativeEvent;
            sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target });
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
