import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { ChoiceProps } from './option';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  selected: {
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
