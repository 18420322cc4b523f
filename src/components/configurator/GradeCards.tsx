import { memo } from 'react';
import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radii, spacing } from '../../theme';
import { PressableScale, Price, Row, Section, Text } from '../ui';

type Grade = Schemas['Grade'];

interface GradeCardsProps {
  grades: Grade[];
  selectedGrade: Grade;
  onSelect: (change: { gradeId: string }) => void;
}

export const GradeCards = memo(function GradeCards({
  grades,
  selectedGrade,
  onSelect,
}: GradeCardsProps): ReactNode {
  const { t, localizeText } = useI18n();
  const styles = useStyles();
  return (
    <Section title={t('configurator.grade')}>
      <Row
        role="radiogroup"
        aria-label={t('configurator.grade')}
        gap="xs"
        align="stretch"
        wrap
      >
        {grades.map(grade => (
          <PressableScale
            key={grade.id}
            role="radio"
            aria-checked={grade === selectedGrade}
            onPress={() => onSelect({ gradeId: grade.id })}
            style={[
              styles.card,
              grade === selectedGrade && styles.selectedCard,
            ]}
          >
            <Text variant="bodyStrong">{localizeText(grade.name)}</Text>
            <Price
              amountJpy={grade.priceWithTaxJpy}
              variant="caption"
              color="textSecondary"
            />
          </PressableScale>
        ))}
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        {localizeText(selectedGrade.description)}
      </Text>
    </Section>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primarySurface,
  },
}));
