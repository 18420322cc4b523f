import type { Locator, Page } from '@playwright/test';

import { en, ja } from '../src/i18n/resources';
import { signInAccount, type Account } from './support/accounts';
import { openApp } from './support/app';
import { captureConsolePage } from './support/console';
import { test } from './support/fixtures';
import { getButton } from './support/order';
import { createOrder, type Order } from './support/purchase';
import { defineScreenshots } from './support/screenshots';

const TEXTS = { en, ja };

/** Returns the test login, and the path of its seeded order whose next step is `action`. */
async function findSeededOrder(
  name: 'registration' | 'handover',
  action: NonNullable<Order['nextStep']>['action'],
): Promise<{ account: Account; path: string }> {
  const account = await signInAccount('customer', `${name}@example.com`);
  const { items }: { items: Order[] } = await (
    await account.api.get('/orders')
  ).json();
  const order = items.find(item => item.nextStep?.action === action);
  return { account, path: `/orders/${order?.id}` };
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

function getText(page: Page, text: string): Locator {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first();
}

defineScreenshots(
  'registration documents',
  async ({ page, language, capture }) => {
    const text = TEXTS[language].order;
    await openApp(
      page,
      await findSeededOrder('registration', 'resend_documents'),
    );
    await scrollToTop(getText(page, text.actors.customer));
    await capture('aftercare-window');
    await getButton(page, text.actions.resend_documents).click();
    await getText(page, text.registration.returnReason).waitFor();
    await capture('aftercare-documents');
    await scrollToTop(getText(page, text.registration.postTo));
    await capture('aftercare-documents-address');
  },
);

defineScreenshots('inspection form', async ({ page, language, capture }) => {
  const text = TEXTS[language].order;
  await openApp(page, await findSeededOrder('handover', 'inspect_vehicle'));
  await getButton(page, text.actions.inspect_vehicle).waitFor();
  await capture('aftercare-delivery-day');
  await getButton(page, text.actions.inspect_vehicle).click();
  const { passed, defect } = text.inspection.outcomes;
  await page.getByRole('radio', { name: passed }).first().click();
  await page.getByRole('radio', { name: defect }).nth(1).click();
  await getButton(page, /2.+7/).click();
  await getText(page, text.inspection.noteRequired).waitFor();
  await capture('aftercare-inspection-form');
});

defineScreenshots('inspection report', async ({ page, language, capture }) => {
  const text = TEXTS[language].order.inspection;
  await openApp(page, await findSeededOrder('handover', 'resolve_defects'));
  await getButton(page, new RegExp(text.title)).click();
  await getText(page, text.messages.reported).waitFor();
  await capture('aftercare-inspection-report');
});

defineScreenshots('inspection preview', async ({ page, language, capture }) => {
  const text = TEXTS[language].order.inspection;
  const account = await signInAccount('customer');
  const order = await createOrder(
    account,
    await signInAccount('operator'),
    'delivery_scheduled',
  );
  await openApp(page, { account, path: `/orders/${order.id}` });
  await getButton(page, new RegExp(text.title)).click();
  await getText(page, text.messages.upcoming).waitFor();
  await capture('aftercare-inspection-preview');
});

for (const [language, locale] of Object.entries({ ja: 'ja-JP', en: 'en-US' })) {
  test(`console checklists (${language})`, async ({ openConsole }) => {
    const { path } = await findSeededOrder('registration', 'resend_documents');
    const page = await openConsole(path, { locale });
    await captureConsolePage(page, `documents-${language}`);
    await getButton(page, /Register vehicle|車両を登録/).click();
    await captureConsolePage(page, `documents-warning-${language}`);
    const handover = await findSeededOrder('handover', 'resolve_defects');
    await captureConsolePage(
      await openConsole(handover.path, { locale }),
      `inspection-${language}`,
    );
  });
}
