import type { ReactNode } from 'react';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import type { ChoiceProps, Option } from './option';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';
import { Text } from './Text';

interface RadioCardProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
  /** Replaces `icon` at the end of the card, for a price or a badge. */
  trailing?: ReactNode;
}

export function RadioCard({
  label,
  description,
  icon,
  disabled,
  isSelected,
  onPress,
  trailing,
}: RadioCardProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      pressedScale={0.98}
      style={[
        styles.card,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'primaryText' : 'borderStrong'}
      />
      <Column fill>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {trailing ??
        (icon && <Icon name={icon} size={22} color="textSecondary" />)}
    </PressableScale>
  );
}

export function RadioCardGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      {options.map(option => (
        <RadioCard
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primarySurface,
  },
  disabled: { opacity: 0.5 },
}));
