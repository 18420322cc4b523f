import type { Page } from '@playwright/test';

import type { components } from '../../src/services/generated/api';
import type { Account } from './accounts';
import { openApp } from './app';
import { fetchModel } from './configurator';

type Schemas = components['schemas'];

/** The seeded login with a valid, an expired and a price-updated quote. Tests only read it. */
export const QUOTES_EMAIL = 'quotes@example.com';

interface Build {
  modelId: string;
  gradeId: string;
  bodyColourId: string;
  interiorColourId: string;
}

function findId(
  items: { id: string; name: { en: string } }[],
  name: RegExp,
): string {
  const item = items.find(candidate => name.test(candidate.name.en));
  if (!item) {
    throw new Error(`the catalogue has no item whose name matches ${name}`);
  }
  return item.id;
}

/** The Minamo Core (¥4,000,000) in Ruri Blue (¥55,000). */
export async function findDemoBuild(): Promise<Build> {
  const { id: modelId, grades, colours } = await fetchModel('Minamo');
  return {
    modelId,
    gradeId: findId(grades, /^Core$/),
    bodyColourId: findId(colours, /^Ruri Blue$/),
    interiorColourId: findId(colours, /Charcoal/),
  };
}

/** Saves a quote for the demo build through the API. */
export async function saveDemoQuote(
  customer: Account,
): Promise<Schemas['Quote']> {
  const { modelId: _modelId, ...ids } = await findDemoBuild();
  const data = { ...ids, accessoryIds: [], deliveryPostcode: '1000001' };
  return (await customer.api.post('/quotes', { data })).json();
}

export async function listQuotes(
  customer: Account,
): Promise<Schemas['Quote'][]> {
  return (await (await customer.api.get('/quotes')).json()).items;
}

/** Opens the unsaved Detailed Quote of the demo build, through the Configurator. */
export async function openNewQuote(
  page: Page,
  account?: Account,
): Promise<void> {
  const query = new URLSearchParams({ ...(await findDemoBuild()) });
  // The 3D viewer is slow without a GPU, and Next does not wait for it.
  await page.route('**/viewer/**', route => route.abort());
  await openApp(page, { path: `/build?${query}`, account });
  await page.getByRole('button', { name: /^(Next|次へ)$/ }).click();
}

export async function swipeLeft(page: Page, text: string): Promise<void> {
  await page.getByText(text).first().hover();
  await page.mouse.down();
  const box = (await page.getByText(text).first().boundingBox())!;
  await page.mouse.move(box.x - 140, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
}
