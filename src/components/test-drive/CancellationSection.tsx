import { useState } from 'react';
import type { ReactNode } from 'react';

import { useCancelBookingMutation } from '../../hooks/useBookings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import {
  Button,
  Column,
  ConfirmSheet,
  Notice,
  OfflineHint,
  useToast,
} from '../ui';
import { IconLine } from './IconLine';

export function CancellationSection({
  booking,
}: {
  booking: Schemas['TestDriveBooking'];
}): ReactNode {
  const { t, localizeText } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const mutation = useCancelBookingMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { startsAt, cancellationClosesAt, canCancel } = booking;

  function closeConfirmation(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  function cancelBooking(): void {
    mutation.mutate(booking.id, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast({ message: t('testDrive.booking.cancelled') });
      },
    });
  }

  return (
    <>
      {booking.isUpcoming && (
        <Column gap="sm">
          <IconLine
            icon="id-card-outline"
            text={t('testDrive.booking.bringLicence')}
          />
          {canCancel ? (
            <IconLine
              icon="time-outline"
              text={t('testDrive.booking.cancellationDeadline', {
                cancellationClosesAt,
              })}
            />
          ) : (
            <Notice
              tone="warning"
              icon="time-outline"
              message={t('testDrive.errors.cancellation_closed')}
              action={{
                label: t('account.support.title'),
                onPress: () => navigation.navigate('Support'),
              }}
            />
          )}
          <Button
            variant="dangerGhost"
            label={t('testDrive.booking.cancel')}
            disabled={!canCancel || !isOnline}
            onPress={() => setIsConfirming(true)}
          />
          {canCancel && <OfflineHint />}
        </Column>
      )}
      <ConfirmSheet
        // A request whose response was lost may have cancelled the booking.
        isOpen={isConfirming && booking.status !== 'cancelled'}
        isDestructive
        title={t('testDrive.booking.cancelTitle')}
        message={t('testDrive.booking.cancelMessage', {
          startsAt,
          storeName: localizeText(booking.storeName),
        })}
        confirmLabel={t('testDrive.booking.cancelConfirm')}
        cancelLabel={t('testDrive.booking.keep')}
        isLoading={mutation.isPending}
        isConfirmDisabled={!canCancel || !isOnline}
        error={mutation.error}
        onConfirm={cancelBooking}
        onClose={closeConfirmation}
      >
        <OfflineHint />
      </ConfirmSheet>
    </>
  );
}
