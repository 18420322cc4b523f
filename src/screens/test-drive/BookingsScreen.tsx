import type { ReactNode } from 'react';

import { BookingCard } from '../../components/test-drive/BookingCard';
import { SignedOutBookings } from '../../components/test-drive/SignedOutBookings';
import { BookingsSkeleton } from '../../components/test-drive/TestDriveSkeletons';
import {
  Button,
  Column,
  EmptyState,
  ListScreen,
  Text,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useBookingsQuery } from '../../hooks/useBookings';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function BookingsScreen({
  navigation,
}: ScreenProps<'Bookings'>): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const query = useBookingsQuery();
  const title = t('testDrive.bookings.title');
  const bookAction = {
    label: t('testDrive.bookings.book'),
    onPress: () => navigation.navigate('TestDrive', undefined, { pop: true }),
  };

  if (!isSignedIn) {
    return <SignedOutBookings title={title} />;
  }
  return (
    <ListScreen
      title={title}
      query={query}
      skeleton={<BookingsSkeleton />}
      footer={query.data?.length ? <Button {...bookAction} /> : undefined}
      empty={
        <EmptyState
          icon="ticket-outline"
          title={t('testDrive.bookings.empty')}
          message={t('testDrive.bookings.emptyMessage')}
          action={bookAction}
        />
      }
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {item.isUpcoming !== query.data?.[index - 1]?.isUpcoming && (
            <Text role="heading" variant="heading">
              {t(
                item.isUpcoming
                  ? 'testDrive.bookings.upcoming'
                  : 'testDrive.bookings.past',
              )}
            </Text>
          )}
          <BookingCard booking={item} />
        </Column>
      )}
    />
  );
}
