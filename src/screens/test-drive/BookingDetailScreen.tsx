import type { ReactNode } from 'react';

import { BookingTicket } from '../../components/test-drive/BookingTicket';
import { CancellationSection } from '../../components/test-drive/CancellationSection';
import { SignedOutBookings } from '../../components/test-drive/SignedOutBookings';
import { TicketSkeleton } from '../../components/test-drive/TestDriveSkeletons';
import {
  Button,
  FadeUp,
  Notice,
  QueryState,
  Screen,
  useAnnouncement,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useBookingQuery } from '../../hooks/useBookings';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const query = useBookingQuery(route.params.bookingId);
  const title = t('testDrive.booking.title');
  const isConfirmation = route.params.isNew && query.data?.isUpcoming;
  useAnnouncement(isConfirmation && t('testDrive.booking.confirmed'));

  function renderFooter(): ReactNode {
    if (isConfirmation) {
      return <Button label={t('common.done')} onPress={navigation.goBack} />;
    }
    const booking = query.data;
    return (
      booking &&
      !booking.isUpcoming && (
        <Button
          label={t('testDrive.booking.bookAgain')}
          onPress={() =>
            navigation.popTo('TestDrive', { modelId: booking.modelId })
          }
        />
      )
    );
  }

  if (!isSignedIn) {
    return <SignedOutBookings title={title} />;
  }
  return (
    <Screen title={title} footer={renderFooter()} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<TicketSkeleton />}>
        {booking => (
          <>
            {isConfirmation && (
              <Notice
                tone="success"
                title={t('testDrive.booking.confirmed')}
                message={t('testDrive.booking.confirmedMessage')}
              />
            )}
            {booking.isCancelledByStore && (
              <Notice
                tone="warning"
                message={t('testDrive.booking.cancelledByStore')}
              />
            )}
            <FadeUp>
              <BookingTicket booking={booking} />
            </FadeUp>
            <CancellationSection booking={booking} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
