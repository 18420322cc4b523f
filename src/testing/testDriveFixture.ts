import type { Schemas } from '../services/api';
import { createText } from './catalogueFixture';
import { mockApi } from './mockApi';

export function createStore(
  overrides: Partial<Schemas['Store']> = {},
): Schemas['Store'] {
  return {
    id: 'tokyo',
    name: createText('Ruri Tokyo'),
    address: createText('Aoyama 5'),
    prefecture: '東京都',
    lat: 35.6628,
    lng: 139.7133,
    openFromDate: '2027-04-01',
    openToDate: '2027-04-30',
    modelIds: ['minamo', 'takane'],
    ...overrides,
  };
}

/** A 45-minute slot of capacity 2, whose id is `japanTime`, such as `2027-04-03T10:00`. */
export function createSlot(
  japanTime: string,
  bookedCount = 0,
): Schemas['TestDriveSlot'] {
  const startsAt = new Date(`${japanTime}+09:00`);
  return {
    id: japanTime,
    modelId: 'minamo',
    startsAt: startsAt.toISOString(),
    endsAt: new Date(startsAt.getTime() + 45 * 60 * 1000).toISOString(),
    capacity: 2,
    bookedCount,
  };
}

export function createBooking(
  overrides: Partial<Schemas['TestDriveBooking']> = {},
): Schemas['TestDriveBooking'] {
  return {
    id: 'booking-1',
    status: 'booked',
    isUpcoming: true,
    isCancelledByStore: false,
    canCancel: true,
    slotId: '2027-04-03T10:00',
    startsAt: '2027-04-03T01:00:00Z',
    endsAt: '2027-04-03T01:45:00Z',
    cancellationClosesAt: '2027-04-02T23:00:00Z',
    storeId: 'tokyo',
    storeName: createText('Ruri Tokyo'),
    storeAddress: createText('Aoyama 5'),
    modelId: 'minamo',
    modelName: createText('Minamo'),
    modelImageKey: null,
    ...overrides,
  };
}

export function mockBookings(...items: Schemas['TestDriveBooking'][]): void {
  mockApi.onGet('/test-drive-bookings').reply(200, { items, nextCursor: null });
}
