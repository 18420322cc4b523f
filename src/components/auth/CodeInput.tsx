import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useI18n } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { extractDigits } from '../../utils/digits';
import { Field, Row, Text, useFieldStyles } from '../ui';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One box per digit. A single invisible input covers them, so that paste and autofill work. */
export function CodeInput({
  value,
  onChange,
  error,
}: CodeInputProps): ReactNode {
  const { t } = useI18n();
  const { colorScheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused
    ? Math.min(value.length, CODE_LENGTH - 1)
    : null;

  return (
    <Field label={t('auth.code.label')} error={error}>
      <View>
        <Row aria-hidden gap="xs">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                index === activeIndex && fieldStyles.focused,
                Boolean(error) && fieldStyles.invalid,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code.label')}
          accessibilityHint={error}
          value={value}
          onChangeText={text =>
            onChange(extractDigits(text).slice(0, CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={colorScheme}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    minHeight: 60,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, fontSize: 1 },
});
