import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primaryText', background: 'primarySurface' },
  /** For a surface filled with `primary`, which is the same in both themes. */
  onPrimary: { foreground: 'primary', background: 'onPrimary' },
  ghost: { foreground: 'primaryText', background: null },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerGhost: { foreground: 'error', background: null },
} as const satisfies Record<string, Record<string, ColorName | null>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={[styles.label, isLoading && styles.hidden]}
      >
        {label}
      </Text>
      {isLoading && (
        <ActivityIndicator
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.45 },
});
