import { useState } from 'react';
import type { ReactNode } from 'react';

import { formatYen, useI18n } from '../../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { ModelGrade } from '../../utils/catalogue';
import { Icon, PressableScale, SelectSheet, Text } from '../ui';

interface GradePickerProps {
  label: string;
  choices: readonly ModelGrade[];
  value: ModelGrade;
  onChange: (gradeId: string) => void;
}

/** A comparison column's heading, which opens the list of every model's grades. */
export function GradePicker({
  label,
  choices,
  value,
  onChange,
}: GradePickerProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function getName({ model, grade }: ModelGrade): string {
    return t('showroom.carName', {
      modelName: model.name,
      gradeName: grade.name,
    });
  }

  return (
    <>
      <PressableScale
        aria-label={label}
        aria-valuetext={getName(value)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" align="center" style={styles.name}>
          {getName(value)}
        </Text>
        <Icon name="chevron-down" size={16} color="primaryText" />
      </PressableScale>
      <SelectSheet
        label={label}
        options={choices.map(choice => ({
          value: choice.grade.id,
          label: getName(choice),
          description: `${formatYen(choice.grade.priceWithTaxJpy)} ${t('common.taxIncluded')}`,
        }))}
        value={value.grade.id}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
