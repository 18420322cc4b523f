import { expect, type Page } from '@playwright/test';

import { en } from '../../console/src/i18n/en';
import { ja } from '../../console/src/i18n/ja';
import { DESKTOP_VIEWPORT } from './console';

export const CONSOLE_LANGUAGES = [
  { language: 'ja', locale: 'ja-JP', text: ja },
  { language: 'en', locale: 'en-US', text: en },
] as const;

interface CaptureFunctions {
  /** Writes the whole page to `screenshots/console-<name>-<language>.png`. */
  capturePage(page: Page, name: string): Promise<void>;
  /** Opens a dialog with the first button named `buttonName`, captures it and closes it. */
  captureDialog(
    page: Page,
    name: string,
    buttonName: string | RegExp,
  ): Promise<void>;
}

async function waitForContent(page: Page): Promise<void> {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expect(page.locator('.ant-skeleton, .ant-btn-loading')).toHaveCount(0);
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map(image => {
        // A lazy image outside the viewport would never be decoded.
        image.loading = 'eager';
        return image.decode();
      }),
    ),
  );
}

export function createCaptureFunctions(language: string): CaptureFunctions {
  async function writeScreenshot(page: Page, name: string): Promise<void> {
    await page.screenshot({
      path: `screenshots/console-${name}-${language}.png`,
      animations: 'disabled',
    });
  }

  return {
    async capturePage(page, name) {
      await waitForContent(page);
      // `fullPage` would leave the sidebar and sticky buttons at the height of the viewport.
      const height = await page.evaluate(
        () => document.documentElement.scrollHeight,
      );
      await page.setViewportSize({ ...DESKTOP_VIEWPORT, height });
      await writeScreenshot(page, name);
      await page.setViewportSize(DESKTOP_VIEWPORT);
    },
    async captureDialog(page, name, buttonName) {
      const dialog = page.getByRole('dialog');
      await page
        .getByRole('button', { name: buttonName, exact: true })
        .first()
        .click();
      await dialog.waitFor();
      await waitForContent(page);
      await writeScreenshot(page, name);
      await dialog.locator('.ant-modal-close, .ant-drawer-close').click();
      await expect(dialog).toBeHidden();
    },
  };
}
