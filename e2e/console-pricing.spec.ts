import { getRow } from './support/console';
import {
  addRemainingBand,
  clickButton,
  createGradeAndColours,
  createModel,
  fillModelPrices,
  openMenuEntry,
  openTab,
  publishDraft,
  savePage,
} from './support/consoleCatalogue';
import { expect, test } from './support/isolatedServer';

// These tests edit the same draft.
test.describe.configure({ mode: 'default' });

test('a price change shows its difference and sample quote, then enters the history', async ({
  openConsole,
}) => {
  const page = await openConsole('/price-tables');
  await page.getByLabel('Nagi Core: Base price').fill('３，０８０，０００');
  await savePage(page);
  await openTab(page, 'Review and publish');
  await expect(getRow(page, 'Nagi Core: base price')).toContainText(
    /¥3,278,000.*¥3,388,000.*\+¥110,000/,
  );
  await expect(
    page.getByText('Against the live version').locator('..'),
  ).toContainText('+¥110,000');

  await publishDraft(page);
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await openTab(page, 'History');
  await page.getByRole('button', { name: 'Expand row' }).first().click();
  await expect(page.getByText('+¥110,000')).toBeVisible();
});

test('a new model reaches the app only after a complete table is published', async ({
  openConsole,
  publicApi,
}) => {
  const page = await openConsole('/models');
  await createModel(page, 'Hayate');
  await createGradeAndColours(page);
  await openMenuEntry(page, 'Price tables');
  await openTab(page, 'Review and publish');
  await expect(
    page.getByText('Hayate Base / Hayate White / Hayate Black'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();

  await openTab(page, 'Draft');
  await fillModelPrices(page, 'Hayate', '3000000');
  await savePage(page);
  await publishDraft(page);
  const { models } = await (await publicApi.get('/catalogue')).json();
  expect(models.at(-1)).toMatchObject({
    name: { en: 'Hayate' },
    startingPriceWithTaxJpy: 3_300_000,
  });
});

test('a band can be replaced by one with its prefectures', async ({
  openConsole,
}) => {
  const page = await openConsole('/price-tables');
  await clickButton(
    page.getByRole('group', { name: 'Transport bands 1' }),
    'Remove',
  );
  await addRemainingBand(page, 'North');
  await savePage(page);
  await openTab(page, 'Review and publish');
  await expect(getRow(page, '北海道: transport')).toContainText('−¥52,800');
});

test('the annual rate is entered as a percentage', async ({
  openConsole,
  publicApi,
}) => {
  const page = await openConsole('/price-tables');
  await page.getByLabel('Annual rate').fill('2.05');
  await savePage(page);
  await publishDraft(page);
  const response = await publicApi.get(
    '/monthly-estimate?totalJpy=3000000&downPaymentJpy=0&termMonths=60',
  );
  expect((await response.json()).annualRateBasisPoints).toBe(205);
});

test('a partly priced grade is refused beside the empty amount', async ({
  openConsole,
}) => {
  const page = await openConsole('/price-tables');
  const field = page.getByLabel('Nagi Core: Weight tax');
  await field.fill('');
  await clickButton(page, 'Save draft');
  await expect(field).toHaveAccessibleDescription('This field is required.');
});

test('leaving an edited draft asks first', async ({ openConsole }) => {
  const page = await openConsole('/price-tables');
  await page.getByLabel('Nagi Core: Weight tax').fill('1');
  await page.getByRole('tab', { name: 'Review and publish' }).click();
  await clickButton(page, 'Keep editing');
  await expect(page.getByLabel('Nagi Core: Weight tax')).toHaveValue('1');
});
