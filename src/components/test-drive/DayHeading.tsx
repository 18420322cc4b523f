import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { Column, IconButton, Row, Text } from '../ui';

interface DayHeadingProps {
  date: string;
  slot: Schemas['TestDriveSlot'] | undefined;
  onOpenCalendar: () => void;
}

/** The selected date, with the selected slot's period once there is one. */
export function DayHeading({
  date,
  slot,
  onOpenCalendar,
}: DayHeadingProps): ReactNode {
  const { t, formatDate } = useI18n();
  return (
    <Row gap="xs">
      <Column fill>
        <Text variant="label">
          {slot
            ? t('testDrive.sheet.summary', {
                startsAt: slot.startsAt,
                endsAt: slot.endsAt,
              })
            : formatDate(date, 'monthDayWithWeekday')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('testDrive.booking.japanTime')}
        </Text>
      </Column>
      <IconButton
        icon="calendar-outline"
        label={t('testDrive.sheet.openCalendar')}
        onPress={onOpenCalendar}
      />
    </Row>
  );
}
