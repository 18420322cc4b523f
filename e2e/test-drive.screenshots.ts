import type { Page } from '@playwright/test';

import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { getButton } from './support/order';
import {
  failRequests,
  holdRequests,
  rewriteItems,
  rewriteResponses,
} from './support/requests';
import {
  defineScreenshots,
  type ScreenshotContext,
} from './support/screenshots';
import {
  openBookings,
  openTestDrive,
  type Booking,
  type Slot,
  type Store,
} from './support/testDrive';

const TOKYO_ADDRESS = /Minami-Aoyama|南青山/;
const SLOTS_PATTERN = '/stores/*/slots';

function clickButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function selectDate(
  { page, text }: ScreenshotContext,
  index: number,
): Promise<void> {
  return page
    .getByRole('radiogroup', { name: text.testDrive.sheet.date, exact: true })
    .getByRole('radio')
    .nth(index)
    .click();
}

async function selectSlot(context: ScreenshotContext): Promise<void> {
  await selectDate(context, 1);
  await context.page
    .getByRole('radiogroup', { name: context.text.testDrive.sheet.time })
    .getByRole('radio', { disabled: false })
    .first()
    .click();
}

defineScreenshots('test drive stores', async context => {
  const { page, text, capture } = context;
  const { stores } = text.testDrive;
  await captureLoadStates(context, 'test-drive-stores', '/stores', () =>
    openTestDrive(page),
  );
  await page.getByText(stores.byPrefecture).waitFor();
  await capture('test-drive-stores-by-prefecture');
  await setOffline(page, true);
  await capture('test-drive-stores-offline');

  // The preview's map reports a tile failure when it opens offline.
  await getButton(page, text.common.back).click();
  await getButton(page, text.showroom.testDrive.shortcut).click();
  await page.getByText(stores.mapFailed).waitFor();
  await capture('test-drive-stores-tile-failure');
  await setOffline(page, false);

  await rewriteItems<Store>(page, '/stores', items =>
    items.map(store => ({ ...store, modelIds: items[0]!.modelIds.slice(-1) })),
  );
  await openTestDrive(page);
  await page.getByRole('radio', { name: /Minamo|ミナモ/ }).click();
  await page.getByText(stores.noneForModel).waitFor();
  await capture('test-drive-stores-none-for-model');

  await rewriteItems<Store>(page, '/stores', () => []);
  await openTestDrive(page);
  await page.getByText(stores.empty).waitFor();
  await capture('test-drive-stores-empty');
});

defineScreenshots('test drive sheet', async context => {
  const { page, text, capture } = context;
  await openTestDrive(page);
  await captureLoadStates(context, 'test-drive-sheet', SLOTS_PATTERN, () =>
    clickButton(page, TOKYO_ADDRESS),
  );
  await getButton(page, text.common.close).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await clickButton(page, TOKYO_ADDRESS);
  await selectSlot(context);
  await setOffline(page, true);
  await capture('test-drive-sheet-offline');
  await setOffline(page, false);
  await capture('test-drive-sheet-signed-out');

  await getButton(page, text.testDrive.sheet.openCalendar).click();
  await capture('test-drive-date-picker');
  await getButton(page, text.common.cancel).click();

  // The selected date falls between the only two slots, which are full.
  await selectDate(context, 3);
  await rewriteItems<Slot>(page, SLOTS_PATTERN, slots =>
    [slots[0]!, slots.at(-1)!].map(slot => ({
      ...slot,
      bookedCount: slot.capacity,
    })),
  );
  const modelChips = page
    .getByRole('radiogroup', { name: text.testDrive.model, exact: true })
    .getByRole('radio');
  await modelChips.nth(1).click();
  await page.getByText(text.testDrive.sheet.noSlotsOnDate).waitFor();
  await capture('test-drive-sheet-closed-date');

  await rewriteItems<Slot>(page, SLOTS_PATTERN, () => []);
  await modelChips.last().click();
  await page.getByText(text.testDrive.sheet.noSlots).waitFor();
  await capture('test-drive-sheet-empty');
});

defineScreenshots('test drive booking', async context => {
  const { page, text, capture } = context;
  const { sheet, booking, errors } = text.testDrive;
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.681, longitude: 139.767 });
  await openTestDrive(page, await signInAccount('customer'));
  await getButton(page, /^Ruri (Tokyo Aoyama|東京青山)$/).click();
  await page.getByText(/^5\.\d km/).waitFor();
  await capture('test-drive-stores');

  await clickButton(page, TOKYO_ADDRESS);
  await selectSlot(context);
  const pattern = 'POST /test-drive-bookings';
  const problem = { status: 409, code: 'slot_full' };
  const stopFailing = await failRequests(page, pattern, problem);
  await getButton(page, sheet.confirm).click();
  await page.getByText(errors.slot_full).waitFor();
  await capture('test-drive-sheet-refused');
  await stopFailing();

  await selectSlot(context);
  await capture('test-drive-sheet');
  const stopHolding = await holdRequests(page, pattern);
  await getButton(page, sheet.confirm).click();
  await capture('test-drive-sheet-busy');
  await stopHolding();
  await page.getByText(booking.confirmed).waitFor();
  await capture('test-drive-confirmation');

  await getButton(page, text.common.done).click();
  await getButton(page, text.showroom.testDrive.shortcut).click();
  await clickButton(page, TOKYO_ADDRESS);
  await selectDate(context, 1);
  await getButton(page, sheet.viewBooking).waitFor();
  await capture('test-drive-sheet-already-booked');
  await getButton(page, sheet.viewBooking).click();
  await getButton(page, booking.cancel).waitFor();
  await capture('test-drive-booking');

  await getButton(page, booking.cancel).click();
  await getButton(page, booking.keep).waitFor();
  await capture('test-drive-cancellation');
  await setOffline(page, true);
  await capture('test-drive-cancellation-offline');
  await setOffline(page, false);
  await getButton(page, booking.cancelConfirm).click();
  await getButton(page, booking.bookAgain).waitFor();
  await capture('test-drive-cancelled');

  await rewriteResponses<Booking>(page, '/test-drive-bookings/*', body => ({
    ...body,
    isCancelledByStore: true,
  }));
  await captureLoadStates(
    context,
    'test-drive-booking',
    '/test-drive-bookings/*',
    () => openApp(page, { path: new URL(page.url()).pathname }),
  );
  await page.getByText(booking.cancelledByStore).waitFor();
  await capture('test-drive-cancelled-by-store');
});

defineScreenshots('test drive bookings', async context => {
  const { page, text, capture } = context;
  const { bookings, booking } = text.testDrive;
  await openApp(page, { path: '/test-drive-bookings/unknown' });
  await page.getByText(bookings.signedOut).waitFor();
  await capture('test-drive-booking-signed-out');
  await openTestDrive(page);
  await getButton(page, bookings.title).click();
  await page.getByText(bookings.signedOut).waitFor();
  await capture('test-drive-bookings-signed-out');

  await openBookings(page, await signInAccount('customer'));
  await page.getByText(bookings.empty).waitFor();
  await capture('test-drive-bookings-empty');

  const account = await signInAccount('customer', 'test-drives@example.com');
  await captureLoadStates(
    context,
    'test-drive-bookings',
    '/test-drive-bookings',
    () => openBookings(page, account),
  );
  await page.getByText(bookings.upcoming, { exact: true }).waitFor();
  await capture('test-drive-bookings');
  await page.getByText(bookings.past).scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await capture('test-drive-bookings-offline');
  await setOffline(page, false);

  await clickButton(page, new RegExp(booking.cancellationRule));
  await getButton(page, booking.cancel).scrollIntoViewIfNeeded();
  await capture('test-drive-cancellation-closed');
});
