import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  toneColors,
  useTheme,
} from '../../theme';
import { Icon, PressableScale, Row, Text } from '../ui';
import { OUTCOME_TONES } from './inspection';

const ICONS = { passed: 'checkmark-circle', defect: 'alert-circle' } as const;

export type ChosenOutcome = keyof typeof ICONS;

interface OutcomeChoiceProps {
  label: string;
  value: ChosenOutcome | null;
  onChange: (value: ChosenOutcome) => void;
}

/** The two answers to an inspection item. */
export function OutcomeChoice({
  label,
  value,
  onChange,
}: OutcomeChoiceProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" align="stretch">
      {(['passed', 'defect'] as const).map(outcome => {
        const isSelected = outcome === value;
        const { foreground, background } = toneColors[OUTCOME_TONES[outcome]];
        const color = isSelected ? foreground : 'textSecondary';
        return (
          <PressableScale
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(outcome)}
            style={[
              styles.option,
              isSelected && {
                borderColor: colors[foreground],
                backgroundColor: colors[background],
              },
            ]}
          >
            <Icon
              name={isSelected ? ICONS[outcome] : `${ICONS[outcome]}-outline`}
              size={18}
              color={color}
            />
            <Text variant="label" color={color} style={styles.label}>
              {t(`order.inspection.outcomes.${outcome}`)}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
}));
