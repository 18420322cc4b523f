import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { formatTokyoDate, getTokyoDate } from '../../src/i18n/format';
import type { components } from '../../src/services/generated/api';
import type { Account } from './accounts';
import { openApp } from './app';
import { fetchModel } from './configurator';

export type Store = components['schemas']['Store'];
export type Slot = components['schemas']['TestDriveSlot'];
export type Booking = components['schemas']['TestDriveBooking'];

const HOUR_MS = 60 * 60 * 1000;

export interface TestSlot {
  id: string;
  storeId: string;
  storeName: string;
  date: string;
}

/** The instant of `time` in Japan, three days from now. */
export function getFutureInstant(time: string): Date {
  return new Date(`${getTokyoDate(getInstantInHours(72))}T${time}+09:00`);
}

export function getInstantInHours(hourCount: number): Date {
  return new Date(Date.now() + hourCount * HOUR_MS);
}

/** Creates a store of its own with one Minamo slot of capacity 2. */
export async function createSlot(
  { api }: Account,
  startsAt: Date,
): Promise<TestSlot> {
  const modelIds = [(await fetchModel('Minamo')).id];
  const storeName = `Store ${randomUUID().slice(0, 8)}`;
  const date = getTokyoDate(startsAt);
  const response = await api.post('/operator/stores', {
    data: {
      name: { ja: storeName, en: storeName },
      address: { ja: '那覇市', en: 'Naha' },
      prefecture: '沖縄県',
      lat: 26.21,
      lng: 127.68,
      openFromDate: date,
      openToDate: date,
      modelIds,
    },
  });
  const { id: storeId } = await response.json();
  await api.post(`/operator/stores/${storeId}/slots`, {
    data: {
      modelIds,
      fromDate: date,
      toDate: date,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      startTimes: [formatTokyoDate(startsAt, 'en', 'time')],
      durationMinutes: 45,
      capacity: 2,
    },
  });
  const { items } = await (await api.get(`/stores/${storeId}/slots`)).json();
  return { id: items[0].id, storeId, storeName, date };
}

export async function bookSlot(
  { api }: Account,
  slot: TestSlot,
): Promise<string> {
  const response = await api.post('/test-drive-bookings', {
    data: { slotId: slot.id },
  });
  return (await response.json()).id;
}

export async function listBookingStatuses({ api }: Account): Promise<string[]> {
  const { items } = await (await api.get('/test-drive-bookings')).json();
  return items.map((booking: { status: string }) => booking.status);
}

/** Opens Test Drive from the Showroom, in either language. */
export async function openTestDrive(
  page: Page,
  account?: Account,
): Promise<void> {
  await openApp(page, { account });
  await page
    .getByRole('button', { name: /^(Test drive|試乗.*)$/ })
    .first()
    .click();
}

/** Opens Bookings from My Page, in either language. */
export async function openBookings(
  page: Page,
  account: Account,
): Promise<void> {
  await openApp(page, { account });
  await page.getByRole('tab', { name: /My Page|マイページ/ }).click();
  await page
    .getByRole('button', { name: /Test drive bookings|試乗の予約/ })
    .click();
}

export async function openBookingSheet(
  page: Page,
  slot: TestSlot,
): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`${slot.storeName} .*Naha`) })
    .click();
}
