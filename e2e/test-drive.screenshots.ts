import type { Page } from '@playwright/test';

import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { captureConsolePage } from './support/console';
import { test } from './support/fixtures';
import { defineScreenshots } from './support/screenshots';
import { openBookings, openTestDrive } from './support/testDrive';

function clickButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

defineScreenshots('test drive booking', async ({ page, capture }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.681, longitude: 139.767 });
  await openTestDrive(page, await signInAccount('customer'));
  await page
    .getByRole('button', { name: /^Ruri (Tokyo Aoyama|東京青山)$/ })
    .click();
  await page.getByText(/^5\.\d km/).waitFor();
  await capture('test-drive-stores');

  await clickButton(page, /Minami-Aoyama|南青山/);
  await page
    .getByRole('radiogroup', { name: /^(Date|日付)$/ })
    .getByRole('radio')
    .nth(1)
    .click();
  await page.getByRole('radio', { name: /^14:00/ }).click();
  await capture('test-drive-sheet');

  await clickButton(page, /Confirm booking|予約を確定/);
  await page.getByText(/You’re booked|ご予約を承りました/).waitFor();
  await capture('test-drive-confirmation');

  await clickButton(page, /Cancel booking|予約をキャンセル/);
  await capture('test-drive-cancellation');
  await clickButton(page, /Cancel test drive|キャンセルする/);
  await page
    .getByRole('button', { name: /Book another|もう一度予約/ })
    .waitFor();
  await capture('test-drive-cancelled');
});

defineScreenshots('test drive bookings', async ({ page, capture }) => {
  await openBookings(
    page,
    await signInAccount('customer', 'test-drives@example.com'),
  );
  await page.getByText(/^(Upcoming|今後の予約)$/).waitFor();
  await capture('test-drive-bookings');

  await clickButton(page, /closes 2 hours|2時間前まで/);
  await page
    .getByRole('button', { name: /Cancel booking|予約をキャンセル/ })
    .scrollIntoViewIfNeeded();
  await capture('test-drive-cancellation-closed');
});

defineScreenshots('test drive states', async ({ page, capture }) => {
  await openApp(page, { account: await signInAccount('customer') });
  await page.route('**/stores/*/slots*', route => route.abort());
  await clickButton(page, /^(Test drive|試乗.*)$/);
  await page.getByText(/Odori Nishi|大通西/).waitFor();
  await setOffline(page, true);
  await capture('test-drive-stores-offline');
  await setOffline(page, false);

  await clickButton(page, /Odori Nishi|大通西/);
  await page.getByRole('button', { name: /Retry|再試行/ }).waitFor();
  await capture('test-drive-sheet-error');

  await clickButton(page, /^(Close|閉じる)$/);
  await clickButton(page, /^(Bookings|試乗の予約)$/);
  await page.getByText(/No test drives yet|予約はありません/).waitFor();
  await capture('test-drive-bookings-empty');
});

for (const [language, locale] of Object.entries({ ja: 'ja-JP', en: 'en-US' })) {
  test(`console test drives (${language})`, async ({ openConsole }) => {
    const page = await openConsole('/bookings', { locale });
    await captureConsolePage(page, `bookings-${language}`);
    await page.getByRole('menuitem', { name: /Stores|店舗/ }).click();
    const storeLink = page
      .getByRole('row')
      .getByRole('link', { name: /Osaka|大阪/ });
    await storeLink.waitFor();
    await captureConsolePage(page, `stores-${language}`);
    await storeLink.click();
    await clickButton(page, /Next day|次の日/);
    await page.getByRole('row').first().waitFor();
    await captureConsolePage(page, `store-${language}`);
    await clickButton(page, /Generate slots|一括作成/);
    await captureConsolePage(page, `store-slots-${language}`);
    await page.keyboard.press('Escape');
    await clickButton(page, /^(Edit|編\s?集)$/);
    await captureConsolePage(page, `store-edit-${language}`);
  });
}
