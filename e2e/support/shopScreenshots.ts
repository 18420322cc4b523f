import { signInAccount, type Account } from './accounts';
import { openApp } from './app';
import { getButton } from './order';
import type { ScreenshotContext } from './screenshots';
import { findProduct, type Product } from './shop';

export function signInSeededCustomer(): Promise<Account> {
  return signInAccount('customer', 'shop@example.com');
}

export async function findSeededProduct(englishName: string): Promise<Product> {
  return findProduct(await signInSeededCustomer(), englishName);
}

export async function openProduct(
  { page, language }: ScreenshotContext,
  englishName: string,
): Promise<void> {
  const product = await findSeededProduct(englishName);
  const name = product.name[language];
  await getButton(page, new RegExp(name)).click();
  await page.getByRole('heading', { name }).waitFor();
}

export async function fillCart(
  context: ScreenshotContext,
  englishNames: string[],
  account?: Account,
): Promise<void> {
  const { page, text } = context;
  await openApp(page, { path: '/shop', account });
  for (const englishName of englishNames) {
    await openProduct(context, englishName);
    await getButton(page, text.shop.product.addToCart).click();
    await getButton(page, text.common.back).click();
  }
}
