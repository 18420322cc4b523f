import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Card, Column, Icon, Row, Section, Text } from '../ui';
import { buildTimeline } from './timeline';
import type { TimelineStep } from './timeline';

const MARKER_SIZE = 24;

export function TimelineSection({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const steps = buildTimeline(order);
  return (
    <Section title={t('order.timeline.title')}>
      <Card>
        <View role="list">
          {steps.map((step, index) => (
            <TimelineRow
              key={step.status}
              step={step}
              nextState={steps[index + 1]?.state}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

interface TimelineRowProps {
  step: TimelineStep;
  nextState: TimelineStep['state'] | undefined;
}

function TimelineRow({
  step: { status, state, event },
  nextState,
}: TimelineRowProps): ReactNode {
  const { t, formatDate } = useI18n();
  const styles = useStyles();
  const note = state === 'current' ? t('order.timeline.current') : null;
  const dateText = event ? formatDate(event.createdAt) : note;

  return (
    <Row accessible role="listitem" gap="sm" align="stretch">
      <Column align="center">
        <View style={[styles.marker, styles[state]]}>
          {state === 'current' && <View style={styles.currentDot} />}
          {state === 'done' && (
            <Icon name="checkmark" size={15} color="onPrimary" />
          )}
          {state === 'cancelled' && (
            <Icon name="close" size={15} color="onPrimary" />
          )}
        </View>
        {nextState && (
          <View
            style={[styles.line, nextState !== 'upcoming' && styles.doneLine]}
          />
        )}
      </Column>
      <Column fill style={nextState && styles.spaced}>
        <Row justify="space-between" wrap style={styles.titleRow}>
          <Text
            variant={state === 'current' ? 'bodyStrong' : 'body'}
            color={state === 'upcoming' ? 'textSecondary' : 'text'}
          >
            {t(`order.timeline.steps.${status}`)}
          </Text>
          <Text
            variant="caption"
            color={event ? 'textSecondary' : 'primaryText'}
          >
            {dateText}
          </Text>
        </Row>
        {state === 'done' && event?.reason ? (
          <Text variant="caption" color="textSecondary">
            {event.reason}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  done: { backgroundColor: colors.primary },
  current: { borderWidth: 2, borderColor: colors.primaryText },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  cancelled: { backgroundColor: colors.danger },
  currentDot: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.primaryText,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.primary },
  titleRow: { columnGap: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
}));
