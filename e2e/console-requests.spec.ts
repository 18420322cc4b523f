import type { Page, Route } from '@playwright/test';

import { clickDialogSubmit } from './support/console';
import { expect, test } from './support/fixtures';

/** Resolves to the next request to `url`, which stays pending. */
function interceptNextRequest(page: Page, url: string): Promise<Route> {
  return new Promise(resolve => void page.route(url, resolve, { times: 1 }));
}

async function submitNewOperator(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Add operator|担当者を追加/ }).click();
  await page.getByLabel(/^(Name|氏名)$/).fill('見本');
  await page
    .getByLabel(/Email address|メールアドレス/)
    .fill('name@example.com');
  await clickDialogSubmit(page);
}

test('a failed load offers Retry', async ({ openConsole }) => {
  const page = await openConsole();
  await page.route('**/operator/orders*', route => route.abort());
  await page
    .getByRole('link', { name: /Orders$/ })
    .first()
    .click();
  await expect(page.getByRole('alert')).toContainText(
    'The server did not respond',
  );
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('table')).toBeVisible();
});

test('a save times out after 15 seconds', async ({ openConsole }) => {
  const page = await openConsole('/operators');
  await page.getByRole('table').waitFor();
  await page.clock.install();
  const saveRequest = interceptNextRequest(page, '**/operator/operators');
  await submitNewOperator(page);
  await saveRequest;

  await page.clock.fastForward(15_000);

  await expect(page.getByRole('alert')).toContainText(
    'The server did not respond',
  );
});

test('an export may take longer than 15 seconds', async ({ openConsole }) => {
  const page = await openConsole('/orders');
  await page.clock.install();
  const exportRequest = interceptNextRequest(
    page,
    '**/operator/orders/export*',
  );
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const route = await exportRequest;

  await page.clock.fastForward('05:00');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    route.continue(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^orders-.*\.csv$/);
});

for (const [code, expectedText] of Object.entries({
  invalid_field: '入力内容が正しくありません。該当する項目：sortOrder',
  untranslated_code:
    'この操作は受け付けられませんでした（エラーコード：untranslated_code）。',
})) {
  test(`${code} outside a form field is shown in Japanese`, async ({
    openConsole,
  }) => {
    const page = await openConsole('/operators', { locale: 'ja-JP' });
    await page.getByRole('table').waitFor();
    await page.route('**/operator/operators', route =>
      route.fulfill({
        status: 422,
        json: {
          status: 422,
          code,
          field: 'sortOrder',
          detail: 'sortOrder exceeds MAX_SORT_ORDER',
          parameters: {},
        },
      }),
    );

    await submitNewOperator(page);

    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
      expectedText,
    );
  });
}
