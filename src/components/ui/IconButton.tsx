import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  plain: { foreground: 'text', background: null },
  filled: { foreground: 'text', background: 'surfaceMuted' },
  overlay: { foreground: 'text', background: 'surface' },
} as const satisfies Record<string, Record<string, ColorName | null>>;

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  disabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      pressedScale={0.9}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  badge: { position: 'absolute', top: 0, right: 0 },
  disabled: { opacity: 0.35 },
});
