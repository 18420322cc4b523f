import type { Page } from '@playwright/test';

import {
  clickButton,
  openMenuEntry,
  openTab,
  savePage,
} from './support/consoleCatalogue';
import {
  CONSOLE_LANGUAGES,
  createCaptureFunctions,
} from './support/consoleScreenshots';
import { expect, test } from './support/isolatedServer';

function waitForViewer(page: Page): Promise<void> {
  return expect(page.getByRole('status')).toHaveCount(0, { timeout: 90_000 });
}

for (const { language, locale, text } of CONSOLE_LANGUAGES) {
  const { capturePage, captureDialog } = createCaptureFunctions(language);

  test.describe(() => {
    test.use({ locale });
    const { catalogue, common, pricing } = text;

    test(`console catalogue (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/models');
      await capturePage(page, 'models');
      await captureDialog(page, 'model-add', catalogue.models.add);

      for (const name of ['accessories', 'videos'] as const) {
        await openMenuEntry(page, catalogue[name].title);
        await page
          .getByRole('heading', { name: catalogue[name].title })
          .waitFor();
        await capturePage(page, name);
        await captureDialog(page, `${name}-edit`, common.edit);
      }
      await captureDialog(page, 'video-delete', common.delete);

      await openMenuEntry(page, catalogue.postcodes.title);
      await captureDialog(page, 'remote-island-add', catalogue.islands.add);
      await capturePage(page, 'postcodes');
    });

    test(`console model (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/models');
      await page.getByRole('link', { name: 'Minamo' }).click();
      for (const tab of [
        'general',
        'grades',
        'colours',
        'photos',
        'imageSets',
        'viewer',
      ] as const) {
        await openTab(page, catalogue[tab].title);
        await waitForViewer(page);
        await capturePage(page, `model-${tab}`);
        if (tab === 'grades' || tab === 'colours') {
          await captureDialog(page, `model-${tab}-edit`, common.edit);
        }
      }
    });

    test(`console partly saved 3D model (${language})`, async ({
      openConsole,
    }) => {
      const page = await openConsole('/models');
      await page.getByRole('link', { name: 'Takane' }).click();
      await openTab(page, catalogue.viewer.title);
      await waitForViewer(page);
      const field = page.getByLabel(
        catalogue.viewer.gradeNodes.replace('{{name}}', 'Plus'),
      );
      await field.fill('tyre');
      await field.press('Enter');
      await field.press('Escape');
      await page.route('**/operator/grades/*', route => route.abort());
      await clickButton(page, common.save);
      await page.locator('.ant-alert-warning').waitFor();
      await capturePage(page, 'model-viewer-partly-saved');
    });

    test(`console price tables (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/price-tables');
      await capturePage(page, 'price-draft');
      await page
        .getByRole('spinbutton')
        .first()
        .fill(language === 'ja' ? '3080000' : '3180000');
      await savePage(page);
      await openTab(page, pricing.review.title);
      await capturePage(page, 'price-review');
      await captureDialog(page, 'price-publish', pricing.review.publish);
      await openTab(page, pricing.history.title);
      await page.getByRole('row').nth(1).click();
      await capturePage(page, 'price-history');
    });
  });
}
