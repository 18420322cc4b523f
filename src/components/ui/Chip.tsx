import type { ReactNode } from 'react';
// React Native's own ScrollView does not scroll horizontally inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { ChoiceProps } from './option';
import { PressableScale } from './PressableScale';
import { Row } from './Stack';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

function Chip({
  label,
  isSelected,
  onPress,
  icon,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </PressableScale>
  );
}

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Scrolls in one line to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="xs" wrap={!isScrollable}>
      {options.map(option => (
        <Chip
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  scroll: { flexGrow: 0, marginHorizontal: -spacing.screen },
  scrollContent: { paddingHorizontal: spacing.screen },
}));
