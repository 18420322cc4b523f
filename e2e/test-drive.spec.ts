import type { Page } from '@playwright/test';

import { createUniqueEmail, signInAccount } from './support/accounts';
import { openApp } from './support/app';
import { completeProfile, signInByEmail } from './support/auth';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/inbox';
import {
  bookSlot,
  createSlot,
  getFutureInstant,
  getInstantInHours,
  listBookingStatuses,
  openBookings,
  openBookingSheet,
  openTestDrive,
  type TestSlot,
} from './support/testDrive';

async function fillSlot(slot: TestSlot): Promise<void> {
  await bookSlot(await signInAccount('customer'), slot);
  await bookSlot(await signInAccount('customer'), slot);
}

async function expectStoreOrder(page: Page, cities: string[]): Promise<void> {
  const cards = page.getByRole('button', { name: /^Ruri .* Open / });
  await expect(cards).toContainText(cities);
}

test.describe('on a device in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a customer books in Japan time', async ({
    page,
    customer,
    operator,
  }) => {
    const slot = await createSlot(operator, getFutureInstant('10:00'));
    await openTestDrive(page, customer);
    await openBookingSheet(page, slot);

    await page.getByRole('radio', { name: '10:00, 2 left' }).click();
    await page.getByRole('button', { name: 'Confirm booking' }).click();

    await expect(page.getByText('You’re booked')).toBeVisible();
    await expect(page.getByText('10:00–10:45', { exact: true })).toBeVisible();
  });
});

test('the confirmation mail has a calendar file', async ({
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, getFutureInstant('10:00'));

  await bookSlot(customer, slot);

  const mail = await waitForMail(customer.email, new RegExp(slot.storeName));
  expect(mail.attachments?.[0]?.filename).toBe('test-drive.ics');
});

test('after cancelling the day’s booking, the sheet offers that day again', async ({
  page,
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, getFutureInstant('10:00'));
  await bookSlot(customer, slot);
  await openTestDrive(page, customer);
  await openBookingSheet(page, slot);

  await page.getByRole('button', { name: 'View booking' }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Cancel test drive' }).click();
  await page.getByRole('button', { name: 'Book another test drive' }).click();

  await expect(
    page.getByRole('radio', { name: '10:00, 2 left' }),
  ).toBeEnabled();
});

test('a new customer signs in and the same booking completes', async ({
  page,
  operator,
}) => {
  const slot = await createSlot(operator, getFutureInstant('10:00'));
  await openTestDrive(page);
  await openBookingSheet(page, slot);
  await page.getByRole('radio', { name: /^10:00/ }).click();

  await page.getByRole('button', { name: 'Sign in and book' }).click();
  await signInByEmail(page, createUniqueEmail());
  await completeProfile(page);

  await expect(page.getByText('You’re booked')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(slot.storeName)).toBeVisible();
});

test('acceptance check 10: a slot with capacity 2 and booked 2 is shown as full and no booking is created', async ({
  page,
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, getFutureInstant('10:00'));
  await openTestDrive(page, customer);
  await openBookingSheet(page, slot);
  await page.getByRole('radio', { name: /^10:00/ }).click();
  await fillSlot(slot);

  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(page.getByText(/This time has just filled up/)).toBeVisible();
  await expect(page.getByRole('radio', { name: '10:00, Full' })).toBeDisabled();
  await expect(
    page.getByRole('button', { name: 'Confirm booking' }),
  ).toBeDisabled();
  expect(await listBookingStatuses(customer)).toEqual([]);
});

test('acceptance check 12: a booking 1 hour ahead cannot be cancelled, and the 2-hour rule is shown', async ({
  page,
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, getInstantInHours(1));
  await bookSlot(customer, slot);
  await openBookings(page, customer);

  await page.getByRole('button', { name: slot.storeName }).click();

  await expect(
    page.getByRole('button', { name: 'Cancel booking' }),
  ).toBeDisabled();
  await expect(
    page.getByText(
      'Cancellation closes 2 hours before the start, so this booking can no longer be cancelled.',
    ),
  ).toBeVisible();
});

test('a cancelled booking moves to the past bookings', async ({
  page,
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, getFutureInstant('10:00'));
  await bookSlot(customer, slot);
  await openBookings(page, customer);
  await page.getByRole('button', { name: slot.storeName }).click();

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Cancel test drive' }).click();
  await page.getByRole('button', { name: 'Book another test drive' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Past and cancelled')).toBeVisible();
  expect(await listBookingStatuses(customer)).toEqual(['cancelled']);
});

test('a booking opened from its mail shows the removal of its slot live', async ({
  page,
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, getFutureInstant('10:00'));
  const bookingId = await bookSlot(customer, slot);
  await openApp(page, {
    account: customer,
    path: `/test-drive-bookings/${bookingId}`,
  });
  await page.getByText(slot.storeName).waitFor();

  await operator.api.delete(`/operator/slots/${slot.id}`);

  await expect(page.getByText(/the store had to cancel/)).toBeVisible();
});

test('Model Detail opens the stores with that model selected', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Minamo, Sedan/ }).click();

  await page.getByRole('button', { name: /^Book a test drive/ }).click();
  await page.getByRole('button', { name: /Minami-Aoyama/ }).click();

  await expect(
    page.getByRole('dialog').getByRole('radio', { name: 'Minamo' }),
  ).toBeChecked();
});

test('a marker scrolls its store into view', async ({ page }) => {
  await openTestDrive(page);

  await page
    .getByRole('button', { name: 'Ruri Fukuoka Tenjin', exact: true })
    .click();

  await expect(page.getByText(/^Tenjin 2/)).toBeInViewport();
});

test('without a location, stores are in prefecture order', async ({ page }) => {
  await openTestDrive(page);

  await expectStoreOrder(page, [
    'Sapporo',
    'Sendai',
    'Tokyo',
    'Nagoya',
    'Osaka',
    'Fukuoka',
  ]);
});

test.describe('in Kobe', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 34.69, longitude: 135.2 },
  });

  test('stores are sorted by distance', async ({ page }) => {
    await openTestDrive(page);

    await expectStoreOrder(page, [
      'Osaka',
      'Nagoya',
      'Tokyo',
      'Fukuoka',
      'Sendai',
      'Sapporo',
    ]);
    await expect(page.getByText('27 km', { exact: true })).toBeVisible();
  });
});
