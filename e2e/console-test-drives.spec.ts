import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { getTokyoDate } from '../src/i18n/format';
import { clickDialogSubmit, getRow, submitDialog } from './support/console';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/inbox';
import {
  bookSlot,
  createSlot,
  getFutureInstant,
  getInstantInHours,
  listBookingStatuses,
} from './support/testDrive';

const SLOT_LEAD_TIME_MS = 3 * 60_000;

/** A bookable start time on today's date in Japan. Just before midnight there is none, so it waits for the next date. */
async function waitForStartTimeToday(): Promise<Date> {
  const now = new Date();
  const startsAt = new Date(now.getTime() + SLOT_LEAD_TIME_MS);
  if (getTokyoDate(startsAt) === getTokyoDate(now)) {
    return startsAt;
  }
  test.setTimeout(test.info().timeout + SLOT_LEAD_TIME_MS);
  await setTimeout(SLOT_LEAD_TIME_MS);
  return waitForStartTimeToday();
}

test('an operator adds a store and generates its slots', async ({
  openConsole,
}) => {
  const page = await openConsole('/stores');
  await page.getByRole('button', { name: 'Add store' }).click();
  const fields = {
    'Name (Japanese)': '那覇',
    'Name (English)': `Store ${randomUUID().slice(0, 8)}`,
    'Address (Japanese)': '那覇市',
    'Address (English)': 'Naha',
    Latitude: '２６．２１',
    Longitude: '127.68',
    'First date': getTokyoDate(getInstantInHours(72)),
    'Last date': getTokyoDate(getInstantInHours(96)),
  };
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label).fill(value);
    await page.getByLabel(label).press('Tab');
  }
  await page.getByLabel('Prefecture').fill('Okinawa');
  await page.getByTitle('Okinawa').click();
  await page.getByRole('checkbox', { name: 'Minamo' }).check();
  await submitDialog(page);

  await page.getByRole('button', { name: 'Generate slots' }).click();
  await submitDialog(page);

  await expect(page.getByText('Slots created: 12')).toBeVisible();
  await expect(getRow(page, '10:00–10:45')).toContainText('0 / 1');
});

test('removing a booked slot cancels the booking and mails the customer', async ({
  openConsole,
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, getFutureInstant('10:00'));
  await bookSlot(customer, slot);
  const page = await openConsole(`/stores/${slot.storeId}`);

  await getRow(page, '1 / 2').getByRole('button', { name: 'Remove' }).click();
  await submitDialog(page);

  await expect(page.getByText('No slots on this date')).toBeVisible();
  expect(await listBookingStatuses(customer)).toEqual(['cancelled']);
  await waitForMail(customer.email, /中止|had to cancel/);
});

test('a store with a booking cannot be deleted', async ({
  openConsole,
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, getFutureInstant('10:00'));
  await bookSlot(customer, slot);
  const page = await openConsole(`/stores/${slot.storeId}`);

  await page.getByRole('button', { name: 'Delete' }).click();
  await clickDialogSubmit(page);

  await expect(
    page.getByText('This record is in use and cannot be deleted.'),
  ).toBeVisible();
});

test('an operator opens today’s test drives from the work queue and marks one as attended', async ({
  openConsole,
  customer,
  operator,
}) => {
  const slot = await createSlot(operator, await waitForStartTimeToday());
  await bookSlot(customer, slot);
  const page = await openConsole('/');

  await page.getByRole('link', { name: /Today’s test drives/ }).click();
  await getRow(page, customer.email)
    .getByRole('button', { name: 'Mark as attended' })
    .click();
  await submitDialog(page);

  await expect(getRow(page, customer.email)).toContainText('Attended');
});
