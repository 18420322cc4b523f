import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Locator, Page, ViewportSize } from '@playwright/test';
import sharp from 'sharp';

import { en, ja } from '../../src/i18n/resources';
import { test } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
export const SMALL_VIEWPORT = { width: 320, height: 568 };
const VIEWPORTS = [{ width: 390, height: 844 }, SMALL_VIEWPORT] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LOCALES = { ja: 'ja-JP', en: 'en-US' };
const TEXTS = { ja, en };
const MAX_ATTEMPT_COUNT = 6;
const SHEET_BACKGROUND = '#64748B';

export interface ScreenshotContext {
  page: Page;
  language: keyof typeof LOCALES;
  /** The app's translations in `language`. */
  text: typeof en;
  /** Writes the current state in both sizes and themes to `screenshots/<name>-<language>.png`. */
  capture(name: string): Promise<void>;
}

async function waitForStableScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images]
        .filter(image => image.loading !== 'lazy')
        .map(image => image.decode()),
    ),
  );
  let screenshot = await page.screenshot({ animations: 'disabled' });
  // A spinner or a video never becomes stable, so the last attempt is accepted.
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    if (screenshot.equals(previousScreenshot)) {
      break;
    }
  }
  return screenshot;
}

/** An open sheet reads the safe-area insets when its height changes, which is before the new insets arrive. */
async function resizeViewport(
  page: Page,
  viewport: ViewportSize,
): Promise<void> {
  if ((await page.getByRole('dialog').count()) > 0) {
    await page.setViewportSize({ ...viewport, height: viewport.height + 1 });
    await waitForStableScreenshot(page);
  }
  await page.setViewportSize(viewport);
}

async function captureContactSheet(
  page: Page,
  fileName: string,
): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const viewport of VIEWPORTS) {
    await resizeViewport(page, viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      screenshots.push(await waitForStableScreenshot(page));
    }
  }
  await resizeViewport(page, VIEWPORTS[0]);
  await page.emulateMedia({ colorScheme: 'light' });

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(screenshots, {
    join: {
      across: screenshots.length,
      shim: 24,
      background: SHEET_BACKGROUND,
    },
  }).toFile(path.join(OUTPUT_DIRECTORY, `${fileName}.png`));
}

/** A capture can outlast the app's request timeout, which would end a loading state. */
function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} });
}

/** Declares one Playwright test per language that runs `scenario`. */
export function defineScreenshots(
  title: string,
  scenario: (context: ScreenshotContext) => Promise<void>,
): void {
  for (const language of ['ja', 'en'] as const) {
    test.describe(() => {
      test.use({ locale: LOCALES[language] });
      test(`${title} (${language})`, async ({ page }) => {
        await page.addInitScript(disableRequestTimeout);
        await scenario({
          page,
          language,
          text: TEXTS[language],
          capture: name => captureContactSheet(page, `${name}-${language}`),
        });
      });
    });
  }
}

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

export function scrollToHeading(page: Page, name: string): Promise<void> {
  return scrollToTop(page.getByRole('heading', { name, exact: true }));
}
