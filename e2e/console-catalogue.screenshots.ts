import type { Page } from '@playwright/test';

import { captureConsolePage } from './support/console';
import { savePage } from './support/consoleCatalogue';
import { expect, test } from './support/isolatedServer';

const MODEL_TABS = [
  'general',
  'grades',
  'colours',
  'photos',
  'imageSets',
  'viewer',
];

for (const [language, locale] of Object.entries({ ja: 'ja-JP', en: 'en-US' })) {
  const capture = (page: Page, name: string): Promise<void> =>
    captureConsolePage(page, `${name}-${language}`);

  test.describe(() => {
    test.use({ locale });

    test(`console catalogue (${language})`, async ({
      openConsole,
      publicApi,
    }) => {
      const { models } = await (await publicApi.get('/catalogue')).json();
      const paths = [
        ...['models', 'accessories', 'videos', 'postcodes'].map(
          name => [name, `/${name}`] as const,
        ),
        ...MODEL_TABS.map(
          tab =>
            [`model-${tab}`, `/models/${models[1].id}?tab=${tab}`] as const,
        ),
      ];
      for (const [name, path] of paths) {
        const page = await openConsole(path);
        await page.getByRole('heading', { level: 1 }).waitFor();
        await expect(page.getByRole('status')).toHaveCount(0, {
          timeout: 90_000,
        });
        await capture(page, name);
        if (['model-grades', 'model-colours', 'videos'].includes(name)) {
          await page
            .getByRole('button', { name: /^(Edit|編\s?集)$/ })
            .first()
            .click();
          await capture(page, `${name}-edit`);
        }
        await page.close();
      }
    });

    test(`console price tables (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/price-tables');
      await capture(page, 'price-draft');
      await page
        .getByRole('spinbutton')
        .first()
        .fill(language === 'ja' ? '3080000' : '3180000');
      await savePage(page);
      await page.getByRole('tab').nth(1).click();
      await capture(page, 'price-review');
      await page.getByRole('tab').nth(2).click();
      await page.getByRole('row').nth(1).click();
      await capture(page, 'price-history');
    });
  });
}
