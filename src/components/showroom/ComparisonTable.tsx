import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { spacing } from '../../theme';
import { Column, Icon, Row, RowGroup, Text } from '../ui';
import type { ComparisonGroup, ComparisonValue } from './comparison';

interface ComparisonTableProps {
  group: ComparisonGroup;
  /** The columns' names, which screen readers read before each value. */
  columnNames: string[];
}

export function ComparisonTable({
  group,
  columnNames,
}: ComparisonTableProps): ReactNode {
  const { t } = useI18n();

  function describeValue(value: ComparisonValue, index: number): string {
    const text =
      value === true
        ? t('showroom.compare.fitted')
        : (value ?? t('showroom.compare.absent'));
    return `${columnNames[index]}: ${text}`;
  }

  return (
    <RowGroup title={group.title}>
      {group.rows.map(({ label, values }) => (
        <Column
          key={label}
          accessible
          aria-label={[label, ...values.map(describeValue)].join(', ')}
          gap="xxs"
          style={styles.row}
        >
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
          <Row gap="sm">
            {values.map((value, index) => (
              <Column key={index} fill align="center">
                {value === true ? (
                  <Icon name="checkmark-circle" size={22} color="primaryText" />
                ) : (
                  <Text
                    variant="bodyStrong"
                    align="center"
                    color={value ? 'text' : 'textSecondary'}
                  >
                    {value ?? '—'}
                  </Text>
                )}
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xxs },
});
