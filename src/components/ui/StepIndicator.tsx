import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface StepIndicatorProps {
  labels: readonly string[];
  currentIndex: number;
}

/** Progress through a flow. It has the screen's margins, for a `Screen`'s `top`. */
export function StepIndicator({
  labels,
  currentIndex,
}: StepIndicatorProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <Row
      accessible
      aria-label={t('common.step', {
        number: currentIndex + 1,
        stepCount: labels.length,
        label: labels[currentIndex],
      })}
      gap="xs"
      align="flex-start"
      style={styles.container}
    >
      {labels.map((label, index) => (
        <Column key={label} fill gap="xs">
          <View
            style={[styles.bar, index <= currentIndex && styles.reachedBar]}
          />
          <Row gap="xxs">
            {index < currentIndex && (
              <Icon name="checkmark-circle" size={16} color="primaryText" />
            )}
            <Text
              variant="caption"
              color={index === currentIndex ? 'primaryText' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primaryText },
  label: { flexShrink: 1, fontWeight: '600' },
}));
