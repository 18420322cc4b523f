import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createThemedStyles, spacing } from '../../theme';
import {
  Accordion,
  Column,
  Divider,
  IconTile,
  Row,
  RowGroup,
  Text,
} from '../ui';

type DeliveryWindow = Schemas['DeliveryWindow'];

/** The estimate and its changes, from the deposit until a delivery date is confirmed. */
export function DeliveryWindowCard({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const formatWindow = useWindowFormatter();
  const styles = useStyles();
  const windows = order.deliveryWindows;
  const currentWindow = windows.at(-1);
  if (!currentWindow || !order.canSetUpDelivery) {
    return null;
  }
  const changes = windows
    .slice(1)
    .map((window, index) => (
      <WindowChange
        key={index}
        previousWindow={windows[index]!}
        window={window}
      />
    ))
    .reverse();

  return (
    <RowGroup>
      <Row accessible gap="sm" style={styles.estimate}>
        <IconTile name="calendar-outline" size={48} />
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {t('order.window.title')}
          </Text>
          <Text variant="bodyStrong">{formatWindow(currentWindow)}</Text>
        </Column>
      </Row>
      {changes.length > 0 && (
        // The key reopens the history when a change arrives.
        <Accordion
          key={changes.length}
          isInitiallyOpen
          title={t('order.window.history')}
          value={String(changes.length)}
        >
          {changes}
        </Accordion>
      )}
    </RowGroup>
  );
}

function useWindowFormatter(): (window: DeliveryWindow) => string {
  const { t } = useI18n();
  return ({ fromDate, toDate }) => {
    const isOneYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
    return t(isOneYear ? 'order.window.datesInOneYear' : 'order.window.dates', {
      fromDate,
      toDate,
    });
  };
}

interface WindowChangeProps {
  previousWindow: DeliveryWindow;
  window: DeliveryWindow;
}

function WindowChange({
  previousWindow,
  window,
}: WindowChangeProps): ReactNode {
  const { t } = useI18n();
  const formatWindow = useWindowFormatter();
  const styles = useStyles();
  return (
    <>
      <Divider />
      <Column accessible gap="xxs">
        <Text variant="caption" color="textSecondary">
          {t('order.window.changedAt', { createdAt: window.createdAt })}
        </Text>
        <Column>
          <Text variant="bodySmall" color="textSecondary">
            {t('order.window.previous', {
              dates: formatWindow(previousWindow),
            })}
          </Text>
          <Text variant="label">
            {t('order.window.next', { dates: formatWindow(window) })}
          </Text>
        </Column>
        <Text variant="bodySmall" style={styles.reason}>
          {window.reason}
        </Text>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  estimate: { padding: spacing.md },
  reason: {
    marginTop: spacing.xxs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.primaryText,
  },
}));
