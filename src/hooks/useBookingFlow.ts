import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '../context/SessionContext';
import { useAppNavigation } from '../navigation/rootNavigation';
import { requestSignIn } from '../navigation/signInFlow';
import { hasErrorCode } from '../services/ApiError';
import { useBookingsQuery, useCreateBookingMutation } from './useBookings';

interface BookingDraft {
  storeId: string;
  modelId?: string;
  date?: string;
  slotId?: string;
}

/** A complete selection, which survives Sign-in. */
export type PendingBooking = Required<BookingDraft>;

export interface BookingFlow {
  /** `null` while the sheet is closed. */
  draft: BookingDraft | null;
  changeDraft: (draft: BookingDraft | null) => void;
  submitBooking: (booking: PendingBooking) => void;
  isSubmitting: boolean;
  error: Error | null;
}

/** `pendingBooking` is submitted once there is a session. */
export function useBookingFlow(
  pendingBooking: PendingBooking | undefined,
): BookingFlow {
  const navigation = useAppNavigation();
  const { isSignedIn } = useSession();
  const mutation = useCreateBookingMutation();
  const [draft, setDraft] = useState<BookingDraft | null>(
    pendingBooking ?? null,
  );

  // A request whose response was lost may have created the booking.
  const listedBooking = useBookingsQuery().data?.find(
    ({ slotId, isUpcoming }) => isUpcoming && slotId === mutation.variables,
  );
  const bookingId = (mutation.data ?? listedBooking)?.id;
  useEffect(() => {
    if (bookingId) {
      navigation.replace('BookingDetail', { bookingId, isNew: true });
    }
  }, [bookingId, navigation]);

  function changeDraft(nextDraft: BookingDraft | null): void {
    if (!mutation.isPending) {
      mutation.reset();
      setDraft(nextDraft);
    }
  }

  function submitBooking(booking: PendingBooking): void {
    if (!isSignedIn) {
      requestSignIn({
        name: 'TestDrive',
        params: { modelId: booking.modelId, pendingBooking: booking },
      });
      return;
    }
    mutation.mutate(booking.slotId, {
      onError: error => {
        if (hasErrorCode(error, 'profile_incomplete')) {
          mutation.reset();
          navigation.navigate('ProfileForm');
        }
      },
    });
  }

  const resumeBooking = useEffectEvent((booking: PendingBooking) => {
    navigation.setParams({ pendingBooking: undefined });
    submitBooking(booking);
  });
  useEffect(() => {
    if (pendingBooking && isSignedIn) {
      resumeBooking(pendingBooking);
    }
  }, [pendingBooking, isSignedIn]);

  return {
    draft,
    changeDraft,
    submitBooking,
    isSubmitting: mutation.isPending || bookingId !== undefined,
    error: mutation.error,
  };
}
