import type { PendingBooking } from '../hooks/useBookingFlow';
import { BookingDetailScreen } from '../screens/test-drive/BookingDetailScreen';
import { BookingsScreen } from '../screens/test-drive/BookingsScreen';
import { TestDriveScreen } from '../screens/test-drive/TestDriveScreen';
import type { AreaDefinition } from './areaDefinition';

export type TestDriveRoutes = {
  TestDrive: { modelId?: string; pendingBooking?: PendingBooking } | undefined;
  Bookings: undefined;
  BookingDetail: { bookingId: string; isNew?: boolean };
};

export const testDriveArea: AreaDefinition<TestDriveRoutes> = {
  screens: {
    TestDrive: TestDriveScreen,
    Bookings: BookingsScreen,
    BookingDetail: BookingDetailScreen,
  },
  links: { BookingDetail: 'test-drive-bookings/:bookingId' },
};
