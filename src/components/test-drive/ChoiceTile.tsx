import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { PressableScale, Text } from '../ui';

interface ChoiceTileProps {
  accessibilityLabel: string;
  overline?: string;
  title: string;
  caption: string;
  isSelected: boolean;
  isUnavailable: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A date or a time. */
export function ChoiceTile({
  accessibilityLabel,
  overline,
  title,
  caption,
  isSelected,
  isUnavailable,
  onPress,
  style,
}: ChoiceTileProps): ReactNode {
  const styles = useStyles();
  const secondaryColor = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <PressableScale
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isUnavailable}
      onPress={onPress}
      style={[
        styles.tile,
        isUnavailable && styles.unavailable,
        isSelected && styles.selected,
        style,
      ]}
    >
      {overline ? (
        <Text variant="caption" color={secondaryColor}>
          {overline}
        </Text>
      ) : null}
      <Text
        variant="bodyStrong"
        color={isSelected || isUnavailable ? secondaryColor : 'text'}
        style={isUnavailable && styles.unavailableTitle}
      >
        {title}
      </Text>
      <Text variant="caption" color={secondaryColor} align="center">
        {caption}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  unavailable: { borderStyle: 'dashed', backgroundColor: colors.background },
  unavailableTitle: { fontWeight: '400', textDecorationLine: 'line-through' },
}));
