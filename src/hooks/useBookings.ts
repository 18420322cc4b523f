import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import { api } from '../services/api';
import type { Schemas } from '../services/api';
import { findListedItem, usePagedQuery } from './usePagedQuery';
import { SLOTS_KEY } from './useStores';

type Booking = Schemas['TestDriveBooking'];

const bookingKeys = {
  all: ['testDriveBookings'],
  list: ['testDriveBookings', 'list'],
  detail: (bookingId: string) => ['testDriveBookings', 'detail', bookingId],
} as const;

/** Upcoming bookings come first. */
export function useBookingsQuery(): UseInfiniteQueryResult<Booking[]> {
  return usePagedQuery({
    queryKey: bookingKeys.list,
    fetchPage: request => api.get('/test-drive-bookings', request),
    enabled: useSession().isSignedIn,
  });
}

export function useBookingQuery(id: string): UseQueryResult<Booking> {
  const queryClient = useQueryClient();
  return useQuery<Booking>({
    queryKey: bookingKeys.detail(id),
    queryFn: ({ signal }) =>
      api.get('/test-drive-bookings/{id}', { path: { id }, signal }),
    placeholderData: () =>
      findListedItem<Booking>(queryClient, bookingKeys.list, id),
    enabled: useSession().isSignedIn,
  });
}

function useBookingMutation(
  mutationFn: (id: string) => Promise<Booking>,
): UseMutationResult<Booking, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A refusal also means that the cached seats or bookings are stale.
    onSettled: booking => {
      void queryClient.invalidateQueries({ queryKey: SLOTS_KEY });
      void queryClient.invalidateQueries({ queryKey: bookingKeys.all });
      if (booking) {
        queryClient.setQueryData(bookingKeys.detail(booking.id), booking);
      }
    },
  });
}

export function useCreateBookingMutation(): UseMutationResult<
  Booking,
  Error,
  string
> {
  return useBookingMutation(slotId =>
    api.post('/test-drive-bookings', { body: { slotId } }),
  );
}

export function useCancelBookingMutation(): UseMutationResult<
  Booking,
  Error,
  string
> {
  return useBookingMutation(id =>
    api.post('/test-drive-bookings/{id}/cancel', { path: { id } }),
  );
}
