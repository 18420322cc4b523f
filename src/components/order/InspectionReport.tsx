import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { Badge, Column, ListRow, Notice, RowGroup, Text } from '../ui';
import {
  INSPECTION_ICONS,
  INSPECTION_ITEMS,
  OUTCOME_TONES,
} from './inspection';

type InspectionResult = Schemas['InspectionResult'];

/** The items to expect, before the inspection opens. */
export function InspectionPreview(): ReactNode {
  const { t } = useI18n();
  return (
    <RowGroup>
      {INSPECTION_ITEMS.map(item => (
        <ListRow
          key={item}
          icon={INSPECTION_ICONS[item]}
          title={t(`order.inspection.items.${item}.name`)}
          description={t(`order.inspection.items.${item}.hint`)}
        />
      ))}
    </RowGroup>
  );
}

/** Each submitted inspection, newest first. */
export function InspectionReport({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const results = order.inspectionResults;
  const submissionTimes = new Set(results.map(result => result.createdAt));
  return [...submissionTimes].reverse().map(createdAt => (
    <RowGroup
      key={createdAt}
      title={t('order.inspection.submittedAt', { createdAt })}
    >
      {results
        .filter(result => result.createdAt === createdAt)
        .map(result => (
          <ResultRow key={result.id} result={result} />
        ))}
    </RowGroup>
  ));
}

function ResultRow({
  result: { item, hasDefect, note, resolution, resolvedAt },
}: {
  result: InspectionResult;
}): ReactNode {
  const { t } = useI18n();
  const defectOutcome = resolvedAt ? 'resolved' : 'defect';
  const outcome = hasDefect ? defectOutcome : 'passed';
  return (
    <>
      <ListRow
        icon={INSPECTION_ICONS[item]}
        title={t(`order.inspection.items.${item}.name`)}
        trailing={
          <Badge
            label={t(`order.inspection.outcomes.${outcome}`)}
            tone={OUTCOME_TONES[outcome]}
            style={styles.badge}
          />
        }
      />
      {note && (
        <Column gap="xs" style={styles.notes}>
          <Text variant="bodySmall">{note}</Text>
          {resolution && (
            <Notice
              tone="success"
              title={t('order.inspection.resolvedAt', { resolvedAt })}
              message={resolution}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
  notes: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
