import { expect, request, type Locator, type Page } from '@playwright/test';

import type { components } from '../../src/services/generated/api';
import { openApp } from './app';
import { apiBaseUrl } from './environment';

type Schemas = components['schemas'];

/** Loading the viewer takes this long with software rendering on a busy computer. */
const VIEWER_TIMEOUT_MS = 90_000;

export async function fetchModel(name: string): Promise<Schemas['Model']> {
  const context = await request.newContext();
  const response = await context.get(`${apiBaseUrl}/catalogue`);
  const { models } = (await response.json()) as Schemas['Catalogue'];
  await context.dispose();
  const model = models.find(candidate => candidate.name.en === name);
  if (!model) {
    throw new Error(`The catalogue has no model named "${name}"`);
  }
  return model;
}

export async function openConfigurator(
  page: Page,
  modelName: string,
): Promise<void> {
  const { id } = await fetchModel(modelName);
  await openApp(page, { path: `/build?modelId=${id}` });
}

/** Resolves when the 3D view has replaced the still. */
export async function waitForViewer(page: Page): Promise<void> {
  await expect(page.getByText('360°')).toBeVisible({
    timeout: VIEWER_TIMEOUT_MS,
  });
}

export function getViewerCanvas(page: Page): Locator {
  return page.frameLocator('iframe').locator('canvas');
}

export async function loseContext(page: Page): Promise<void> {
  await getViewerCanvas(page).evaluate((canvas: HTMLCanvasElement) =>
    canvas
      .getContext('webgl2')
      ?.getExtension('WEBGL_lose_context')
      ?.loseContext(),
  );
}

export function getOption(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name });
}
