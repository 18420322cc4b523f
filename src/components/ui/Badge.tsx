import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  createThemedStyles,
  radii,
  spacing,
  toneColors,
  useTheme,
} from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A status pill. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  style,
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A number on an icon, hidden at zero. Its owner includes the count in its accessible name. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  return (
    count > 0 && (
      <View aria-hidden style={[styles.count, style]}>
        <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1}>
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1, fontWeight: '600' },
  count: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
