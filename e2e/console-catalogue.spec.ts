import type { APIRequestContext, Page } from '@playwright/test';

import { clickDialogSubmit, getRow, submitDialog } from './support/console';
import {
  choosePostcodeFile,
  clickButton,
  createModel,
  fillLocalizedText,
  openTab,
  savePage,
  uploadAsset,
} from './support/consoleCatalogue';
import { expect, test } from './support/isolatedServer';

// One worker, and so one server, runs the whole file.
test.describe.configure({ mode: 'default' });

async function openModelTab(
  page: Page,
  modelName: string,
  tabName: string,
): Promise<void> {
  await page.getByRole('link', { name: modelName }).click();
  await openTab(page, tabName);
}

async function fetchModel(publicApi: APIRequestContext, name: string) {
  const { models } = await (await publicApi.get('/catalogue')).json();
  return models.find(
    (model: { name: { en: string } }) => model.name.en === name,
  );
}

test('an edited grade reaches the catalogue', async ({
  openConsole,
  publicApi,
}) => {
  const page = await openConsole('/models');
  await openModelTab(page, 'Takane', 'Grades');
  await clickButton(getRow(page, 'Core'), 'Edit');
  await page.getByLabel('Fuel economy').fill('２３．５');
  await page.getByLabel('Shortest lead time').fill('');
  await page.getByLabel('Longest lead time').fill('');
  await clickButton(page, 'Add equipment');
  await page.getByLabel('Equipment (Japanese)').last().fill('サンルーフ');
  await page.getByLabel('Equipment (English)').last().fill('Sunroof');
  await submitDialog(page);

  const [grade] = (await fetchModel(publicApi, 'Takane')).grades;
  expect(grade.specs.fuelEconomyKmPerLitre).toBe(23.5);
  expect(grade.leadTime).toBeNull();
  expect(grade.equipment.at(-1).name).toEqual({
    ja: 'サンルーフ',
    en: 'Sunroof',
  });
});

test('two operators cannot overwrite each other’s model', async ({
  openConsole,
}) => {
  const pages = [
    await openConsole('/models'),
    await openConsole('/models'),
  ] as const;
  for (const [index, page] of pages.entries()) {
    await openModelTab(page, 'Nagi', 'General');
    await page.getByLabel('Tagline (English)').fill(`Tagline ${index}`);
  }
  await savePage(pages[0]);
  await clickButton(pages[1], 'Save');

  await expect(pages[1].getByRole('alert')).toContainText(
    'Another operator changed this record',
  );
  await expect(pages[1].getByLabel('Tagline (English)')).toHaveValue(
    'Tagline 1',
  );
});

test('deleting a priced colour is refused with the reason', async ({
  openConsole,
}) => {
  const page = await openConsole('/models');
  await openModelTab(page, 'Nagi', 'Colours');
  await clickButton(getRow(page, 'Ruri Blue'), 'Delete');
  await clickDialogSubmit(page);
  await expect(page.getByRole('dialog')).toContainText(
    'It is in a published price table',
  );
});

test('an unused model can be deleted', async ({ openConsole }) => {
  const page = await openConsole('/models');
  await createModel(page, 'Mistake');
  await clickButton(page, 'Delete');
  await submitDialog(page);
  await expect(getRow(page, 'Nagi')).toBeVisible();
  await expect(getRow(page, 'Mistake')).toBeHidden();
});

test('an uploaded gallery image can be moved', async ({
  openConsole,
  publicApi,
}) => {
  const { galleryImageKeys } = await fetchModel(publicApi, 'Nagi');
  const page = await openConsole('/models');
  await openModelTab(page, 'Nagi', 'Photos');
  await clickButton(page, 'Add image');
  await uploadAsset(
    page,
    `Gallery image ${galleryImageKeys.length + 1}`,
    'models/nagi/hero.webp',
  );
  await page.getByRole('button', { name: 'Move earlier' }).last().click();
  await savePage(page);

  expect((await fetchModel(publicApi, 'Nagi')).galleryImageKeys).toEqual([
    ...galleryImageKeys.slice(0, -1),
    expect.stringMatching(/\.webp$/),
    galleryImageKeys.at(-1),
  ]);
});

test('a file that is not an image is refused', async ({ openConsole }) => {
  const page = await openConsole('/accessories');
  await clickButton(page, 'Add accessory');
  await page.locator('input[type=file]').setInputFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await expect(page.getByRole('alert')).toHaveText(
    'This file is damaged or not in a supported format.',
  );
});

test('a new accessory waits for its price', async ({ openConsole }) => {
  const page = await openConsole('/accessories');
  await clickButton(page, 'Add accessory');
  await fillLocalizedText(page, 'Name', 'Sun shade');
  await fillLocalizedText(page, 'Description', 'Folds flat');
  await submitDialog(page);
  await expect(getRow(page, 'Sun shade')).toContainText('Not in the app yet');

  await clickButton(getRow(page, 'Sun shade'), 'Delete');
  await submitDialog(page);
  await expect(getRow(page, 'Sun shade')).toBeHidden();
});

test('removing one 2D image keeps the others', async ({
  openConsole,
  publicApi,
}) => {
  const page = await openConsole('/models');
  await openModelTab(page, 'Nagi', '2D images');
  await clickButton(
    page.getByRole('group', { name: 'Ruri Blue, Side' }),
    'Remove',
  );
  await savePage(page);

  const { exteriorImages, interiorImages } = await fetchModel(
    publicApi,
    'Nagi',
  );
  expect([exteriorImages.length, interiorImages.length]).toEqual([35, 6]);
});

test('the 3D preview follows the material mapping before it is saved', async ({
  openConsole,
  publicApi,
}) => {
  const page = await openConsole('/models');
  await openModelTab(page, 'Minamo', '3D model');
  const preview = page.getByTitle('3D preview');
  await expect(preview).toBeVisible();
  await expect(page.getByRole('status', { name: 'Loading' })).toBeHidden({
    timeout: 90_000,
  });
  const field = page.getByLabel('Materials that take the body colour');
  await field.fill('tyre');
  const imageBefore = await preview.screenshot();
  await field.press('Enter');

  await expect
    .poll(async () => imageBefore.equals(await preview.screenshot()))
    .toBe(false);
  await field.press('Escape');
  await savePage(page);
  expect(
    (await fetchModel(publicApi, 'Minamo')).viewer.paintMaterialNames,
  ).toEqual(['paint', 'tyre']);
});

test.describe('when a grade of the 3D model tab fails to save', () => {
  /** Adds the part `partName` to two grades, and saves while the second grade's request fails. */
  async function savePartly(page: Page, partName: string): Promise<void> {
    await openModelTab(page, 'Takane', '3D model');
    for (const label of [
      'Parts shown only for Core',
      'Parts shown only for Plus',
    ]) {
      await page.getByLabel(label).fill(partName);
      await page.getByLabel(label).press('Enter');
      await page.getByLabel(label).press('Escape');
    }
    await page.route('**/operator/grades/*', route =>
      route.request().postDataJSON().details.name.en === 'Plus'
        ? route.abort()
        : route.continue(),
    );
    await clickButton(page, 'Save');
    await page.getByText('The server did not respond').waitFor();
    await page.unrouteAll();
  }

  test('the page names the unsaved grade', async ({ openConsole }) => {
    const page = await openConsole('/models');
    await savePartly(page, 'spoiler');

    await expect(
      page.getByText('The 3D model was saved, but the parts of Plus were not.'),
    ).toBeVisible();
  });

  test('saving again stores the rest', async ({ openConsole, publicApi }) => {
    const page = await openConsole('/models');
    await savePartly(page, 'antenna');

    await savePage(page);

    const { grades } = await fetchModel(publicApi, 'Takane');
    expect(grades.slice(0, 2)).toMatchObject([
      { viewerNodeNames: expect.arrayContaining(['antenna']) },
      { viewerNodeNames: expect.arrayContaining(['antenna']) },
    ]);
  });
});

test('a video’s length is read from its file', async ({ openConsole }) => {
  const page = await openConsole('/videos');
  await clickButton(page, 'Add video');
  await fillLocalizedText(page, 'Title', 'New film');
  await uploadAsset(page, 'Video file', 'videos/vision.mp4');
  await uploadAsset(page, 'Thumbnail', 'videos/vision.webp');
  await expect(page.getByLabel('Length')).toHaveValue(/^[1-9]/);
  await submitDialog(page);
  await expect(getRow(page, 'New film')).toBeVisible();
});

test('an imported postcode resolves', async ({ openConsole, publicApi }) => {
  const page = await openConsole('/postcodes');
  await choosePostcodeFile(page, [
    '13101,,1009999,,,,東京都,千代田区,見本町,0,0,0,0,0,0',
  ]);
  await expect(page.getByText('Rows imported: 1')).toBeVisible();
  const { candidates } = await (
    await publicApi.get('/postcodes/1009999')
  ).json();
  expect(candidates[0].town).toBe('見本町');
});

test('a postcode file without leading zeros is refused with the row and cause', async ({
  openConsole,
}) => {
  const page = await openConsole('/postcodes');
  await choosePostcodeFile(page, [
    '1102,,10010,,,,北海道,札幌市北区,北十条西,0,0,0,0,0,0',
  ]);
  await expect(page.getByRole('alert')).toContainText(
    'Row 1: The postcode does not have 7 digits',
  );
});

test('a remote island can be added and deleted', async ({
  openConsole,
  publicApi,
}) => {
  const isDeliverable = async () =>
    (await (await publicApi.get('/postcodes/6560025')).json()).candidates[0]
      .isDeliverable;
  const page = await openConsole('/postcodes');
  await clickButton(page, 'Add remote island');
  await page
    .getByRole('textbox', { name: 'Postcode' })
    .fill('６５６－００２５');
  await submitDialog(page);
  expect(await isDeliverable()).toBe(false);

  await clickButton(getRow(page, '兵庫県洲本市本町'), 'Delete');
  await submitDialog(page);
  expect(await isDeliverable()).toBe(true);
});
