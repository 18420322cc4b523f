// Steps of the console's catalogue and price table pages, in English.
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { submitDialog } from './console';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../dev/media/assets');

function getAssetPath(name: string): string {
  return path.join(ASSET_DIRECTORY, name);
}

export function openMenuEntry(page: Page, name: string): Promise<void> {
  return page.getByRole('menu').getByRole('link', { name }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
  await page.getByRole('tab', { name, exact: true, selected: true }).waitFor();
}

export function clickButton(
  scope: Page | Locator,
  name: string,
): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function fillLocalizedText(
  scope: Page | Locator,
  label: string,
  text: string,
): Promise<void> {
  await scope.getByLabel(`${label} (Japanese)`).fill(text);
  await scope.getByLabel(`${label} (English)`).fill(text);
}

export async function uploadAsset(
  page: Page,
  controlName: string,
  assetName: string,
): Promise<void> {
  const control = page.getByRole('group', { name: controlName, exact: true });
  await control
    .locator('input[type=file]')
    .setInputFiles(getAssetPath(assetName));
  await expect(control.getByRole('button', { name: 'Remove' })).toBeVisible();
}

/** Submits the page's form, and waits until its success message has appeared and closed. */
export async function savePage(page: Page): Promise<void> {
  await page.locator('button[type=submit]').click();
  const message = page
    .locator('.ant-message-success, .ant-message-notice-success')
    .first();
  await expect(message).toBeVisible();
  await expect(message).toBeHidden();
}

/** Ends on the new model's Grades tab. */
export async function createModel(page: Page, name: string): Promise<void> {
  await openMenuEntry(page, 'Models');
  await clickButton(page, 'Add model');
  for (const label of ['Name', 'Tagline', 'Description']) {
    await fillLocalizedText(page, label, name);
  }
  await submitDialog(page);
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Adds the grade Base, the body colour White and the interior colour Black. */
export async function createGradeAndColours(page: Page): Promise<void> {
  await openTab(page, 'Grades');
  await clickButton(page, 'Add grade');
  await fillLocalizedText(page, 'Name', 'Base');
  await fillLocalizedText(page, 'Description', 'The base grade');
  for (const [label, millimetres] of Object.entries({
    Length: '4400',
    Width: '1800',
    Height: '1500',
  })) {
    await page.getByRole('spinbutton', { name: label }).fill(millimetres);
  }
  await submitDialog(page);

  await openTab(page, 'Colours');
  for (const [kind, name] of Object.entries({
    body: 'White',
    interior: 'Black',
  })) {
    await clickButton(page, `Add ${kind} colour`);
    await fillLocalizedText(page, 'Name', name);
    await submitDialog(page);
  }
}

/** Fills the draft's inputs for the items of `createGradeAndColours`, without saving. */
export async function fillModelPrices(
  page: Page,
  modelName: string,
  basePrice: string,
): Promise<void> {
  const amounts = {
    'Base: Base price': basePrice,
    'Base: Environmental tax': '0',
    'Base: Weight tax': '0',
    'White: Surcharge': '0',
    'Black: Surcharge': '0',
  };
  for (const [label, amount] of Object.entries(amounts)) {
    await page.getByLabel(`${modelName} ${label}`).fill(amount);
  }
}

/** Adds a band with every unassigned prefecture, without saving. */
export async function addRemainingBand(
  page: Page,
  name: string,
): Promise<void> {
  await clickButton(page, 'Add band');
  const band = page.getByRole('group', { name: /^Transport bands/ }).last();
  await fillLocalizedText(band, 'Name', name);
  await band.getByLabel('Transport', { exact: true }).fill('50000');
  await band.getByLabel('Insurance').fill('24190');
  await band.getByRole('button', { name: /^Add all unassigned/ }).click();
}

export async function publishDraft(page: Page): Promise<void> {
  await openTab(page, 'Review and publish');
  await clickButton(page, 'Publish');
  await submitDialog(page);
}

export async function choosePostcodeFile(
  page: Page,
  rows: string[],
): Promise<void> {
  await page.locator('input[type=file]').setInputFiles({
    name: 'utf_ken_all.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n')),
  });
}
