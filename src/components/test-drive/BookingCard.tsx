import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import { radii } from '../../theme';
import { CarImage } from '../showroom/CarImage';
import { Card, Column, Divider, Row, Text } from '../ui';
import { BookingBadge } from './BookingBadge';
import { IconLine } from './IconLine';

export function BookingCard({
  booking,
}: {
  booking: Schemas['TestDriveBooking'];
}): ReactNode {
  const { t, localizeText, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const { startsAt, endsAt, cancellationClosesAt } = booking;
  return (
    <Card
      onPress={() =>
        navigation.navigate('BookingDetail', { bookingId: booking.id })
      }
    >
      <Row gap="sm">
        <Column fill gap="xxs" align="flex-start">
          <BookingBadge booking={booking} />
          <Column>
            <Text variant="heading">
              {formatDate(
                startsAt,
                booking.isUpcoming ? 'monthDayWithWeekday' : 'date',
              )}
            </Text>
            <Text variant="bodySmall">
              {t('testDrive.period', { startsAt, endsAt })}
            </Text>
          </Column>
        </Column>
        <CarImage imageKey={booking.modelImageKey} style={styles.image} />
      </Row>
      <Divider />
      <Column gap="xxs">
        <IconLine
          icon="location-outline"
          text={`${localizeText(booking.storeName)} · ${localizeText(booking.modelName)}`}
        />
        {booking.isUpcoming && (
          <IconLine
            icon="time-outline"
            text={
              booking.canCancel
                ? t('testDrive.booking.cancellableUntil', {
                    cancellationClosesAt,
                  })
                : t('testDrive.booking.cancellationRule')
            }
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: '42%', borderRadius: radii.input },
});
