import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radii, spacing } from '../../theme';
import { CarImage } from '../showroom/CarImage';
import { Card, Column, Row, Text } from '../ui';
import { BookingBadge } from './BookingBadge';

/** Flatter than other car images, so that the date is visible on a small screen. */
export const TICKET_IMAGE_ASPECT_RATIO = 2;
const NOTCH_SIZE = 24;
const DASH_INDEXES = [...Array(22).keys()];

export function BookingTicket({
  booking,
}: {
  booking: Schemas['TestDriveBooking'];
}): ReactNode {
  const { t, localizeText, formatDate } = useI18n();
  const styles = useStyles();
  const { startsAt, endsAt } = booking;
  return (
    <Card isFlush>
      <CarImage imageKey={booking.modelImageKey} style={styles.image} />
      <Row gap="xs" justify="space-between" wrap style={styles.heading}>
        <Text variant="title">{localizeText(booking.modelName)}</Text>
        <View>
          <BookingBadge booking={booking} />
        </View>
      </Row>
      <Row aria-hidden justify="space-between" style={styles.perforation}>
        <View style={styles.notch} />
        {DASH_INDEXES.map(index => (
          <View key={index} style={styles.dash} />
        ))}
        <View style={styles.notch} />
      </Row>
      <Column gap="md" style={styles.details}>
        <Row gap="md" justify="space-between" align="flex-start" wrap>
          <TicketField
            label={t('testDrive.sheet.date')}
            value={formatDate(
              startsAt,
              booking.isUpcoming ? 'monthDayWithWeekday' : 'date',
            )}
          />
          <TicketField
            label={t('testDrive.booking.japanTime')}
            value={t('testDrive.period', { startsAt, endsAt })}
          />
        </Row>
        <TicketField
          label={t('testDrive.booking.store')}
          value={localizeText(booking.storeName)}
          description={localizeText(booking.storeAddress)}
        />
      </Column>
    </Card>
  );
}

interface TicketFieldProps {
  label: string;
  value: string;
  description?: string;
}

function TicketField({
  label,
  value,
  description,
}: TicketFieldProps): ReactNode {
  return (
    <Column accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      {description ? (
        <Text selectable variant="bodySmall" color="textSecondary">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  image: { aspectRatio: TICKET_IMAGE_ASPECT_RATIO },
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  perforation: {
    marginVertical: spacing.xxs,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  dash: { width: 6, height: 2, backgroundColor: colors.border },
  details: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
}));
