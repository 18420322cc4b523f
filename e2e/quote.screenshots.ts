import type { Page } from '@playwright/test';

import type { components } from '../src/services/generated/api';
import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { fetchModel } from './support/configurator';
import { apiBaseUrl } from './support/environment';
import { captureLoadStates } from './support/loadStates';
import { getText, scrollToCenter } from './support/locators';
import { getButton } from './support/order';
import { createOrder } from './support/purchase';
import {
  findDemoBuild,
  listQuotes,
  openNewQuote,
  QUOTES_EMAIL,
  saveDemoQuote,
  swipeLeft,
} from './support/quotes';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
} from './support/requests';
import { defineScreenshots, scrollToTop } from './support/screenshots';

type Schemas = components['schemas'];
type Quote = Schemas['Quote'];

function withdrawAccessory(quote: Quote): Quote {
  const name = { ja: 'ルーフボックス', en: 'Roof box' };
  return {
    ...quote,
    status: 'unavailable',
    accessoryIds: ['roof-box'],
    unavailableItems: [{ id: 'roof-box', name }],
  };
}

async function openSeededQuote(
  page: Page,
  predicate: (quote: Quote) => unknown,
): Promise<void> {
  const account = await signInAccount('customer', QUOTES_EMAIL);
  const quote = (await listQuotes(account)).find(predicate);
  await openApp(page, { path: `/quotes/${quote?.id}`, account });
  await page.getByTestId('quote-total').waitFor();
}

defineScreenshots('no quotes', async context => {
  const { page, text, capture } = context;
  await openApp(page, { path: '/quotes' });
  await capture('quotes-signed-out');

  const account = await signInAccount('customer');
  await captureLoadStates(context, 'quotes', '/quotes', () =>
    openApp(page, { path: '/quotes', account }),
  );
  await getButton(page, text.showroom.open).waitFor();
  await capture('quotes-empty');
});

defineScreenshots('quotes', async ({ page, text, capture }) => {
  await openApp(page, {
    path: '/quotes',
    account: await signInAccount('customer', QUOTES_EMAIL),
  });
  await swipeLeft(page, 'Minamo Sport');
  await capture('quotes');

  await getButton(
    page,
    text.quote.delete.label.replace('{{name}}', 'Minamo Sport'),
  ).click();
  const sheet = page.getByRole('dialog');
  await sheet.waitFor();
  await capture('quotes-delete');

  await failRequests(page, 'DELETE /quotes/*');
  await sheet.getByRole('button', { name: text.common.delete }).click();
  await sheet.getByRole('alert').waitFor();
  await capture('quotes-delete-error');

  await sheet.getByRole('button', { name: text.common.cancel }).click();
  await setOffline(page, true);
  await scrollToTop(getText(page, text.quote.delete.hint));
  await capture('quotes-offline');
});

defineScreenshots('closed quotes', async ({ page, text, capture }) => {
  const account = await signInAccount('customer');
  await createOrder(account, await signInAccount('operator'), 'confirmed');
  const { id } = await saveDemoQuote(account);
  await rewriteResponses(page, `/quotes/${id}`, withdrawAccessory);
  await rewriteResponses<{ items: Quote[] }>(page, '/quotes', list => ({
    ...list,
    items: list.items.map(quote =>
      quote.id === id ? withdrawAccessory(quote) : quote,
    ),
  }));
  await openApp(page, { path: '/quotes', account });
  await getText(page, text.quote.status.ordered).waitFor();
  await capture('quotes-ordered-unavailable');

  await getText(page, text.quote.status.unavailable).click();
  await getText(page, text.quote.unavailable.title).waitFor();
  await capture('quote-unavailable');

  await page.goBack();
  await getText(page, text.quote.status.ordered).click();
  await getButton(page, text.quote.ordered.open).waitFor();
  await capture('quote-ordered');
});

defineScreenshots('quote link', async context => {
  const { page, text, capture } = context;
  const account = await signInAccount('customer');
  const path = `/quotes/${(await saveDemoQuote(account)).id}`;
  await openApp(page, { path });
  await getButton(page, text.common.signIn).waitFor();
  await capture('quote-signed-out');

  await captureLoadStates(context, 'quote', path, () =>
    openApp(page, { path, account }),
  );
  await page.getByTestId('quote-total').waitFor();

  await account.api.delete(path);
  await openApp(page, { path });
  await getText(page, text.quote.notFound.title).waitFor();
  await capture('quote-deleted');
});

defineScreenshots('updated quote', async ({ page, text, capture }) => {
  await openSeededQuote(page, quote => quote.priceUpdate);
  await capture('quote-prices-updated');

  const accessory = page.getByRole('switch').first();
  await accessory.click();
  await scrollToTop(getText(page, text.quote.groups.accessories));
  await capture('quote-accessories');

  await scrollToTop(getText(page, text.quote.breakdown));
  await capture('quote-breakdown');

  await scrollToTop(getText(page, text.showroom.leadTime.title));
  await capture('quote-lead-time');

  await getButton(page, text.common.back).click();
  await getText(page, text.common.discard.title).waitFor();
  await capture('quote-discard');
});

defineScreenshots('expired quote', async ({ page, text, capture }) => {
  await openSeededQuote(page, quote => quote.status === 'expired');
  await capture('quote-expired');

  await getButton(page, text.quote.order).click();
  await page.getByRole('dialog').waitFor();
  await capture('quote-expired-prompt');
});

defineScreenshots('monthly estimate', async context => {
  const { page, text, capture } = context;
  const { monthly } = text.quote;
  await openSeededQuote(page, quote => quote.status === 'valid');
  const stopFailing = await failRequests(page, '/monthly-estimate');
  const stopHolding = await holdRequests(page, '/monthly-estimate');
  await getButton(page, monthly.title).click();
  await getText(page, monthly.payment).waitFor();
  await capture('monthly-estimate-loading');

  await stopHolding();
  await getButton(page, text.common.retry).waitFor();
  await capture('monthly-estimate-error');

  await stopFailing();
  const downPaymentField = page.getByLabel(monthly.downPayment);
  await downPaymentField.fill('1000000');
  await page.getByRole('dialog').getByText('%').waitFor();
  await capture('monthly-estimate');

  await downPaymentField.fill('9000000');
  await capture('monthly-estimate-invalid');

  await setOffline(page, true);
  await downPaymentField.fill('500000');
  await capture('monthly-estimate-offline');
});

defineScreenshots('new quote', async ({ page, text, capture }) => {
  await openNewQuote(page, await signInAccount('customer'));
  await page.getByTestId('quote-total').waitFor();
  await capture('quote-new');

  const postcodeField = page.getByRole('textbox');
  await postcodeField.fill('100');
  await getButton(page, text.quote.save).click();
  await scrollToCenter(getText(page, text.quote.postcode.invalid));
  await capture('quote-postcode-invalid');

  await postcodeField.fill('100-2101');
  await getText(page, text.quote.errors.delivery_not_available).waitFor();
  await capture('quote-remote-island');

  await postcodeField.fill('498-0000');
  await scrollToCenter(page.getByRole('radio').last());
  await capture('quote-prefecture-choice');

  await postcodeField.fill('100-0001');
  const stopFailing = await failRequests(page, 'POST /quotes');
  const stopHolding = await holdRequests(page, 'POST /quotes');
  await getButton(page, text.quote.save).click();
  await capture('quote-save-busy');

  await stopHolding();
  await getButton(page, text.common.retry).waitFor();
  await capture('quote-save-error');

  await stopFailing();
  await getButton(page, text.quote.save).click();
  await getText(page, text.quote.savedMessage).waitFor();
  await capture('quote-saved');

  await page.getByRole('switch').first().click();
  await holdRequests(page, 'PUT /quotes/*');
  await getButton(page, text.quote.order).click();
  await getText(page, text.quote.savedMessage).waitFor({ state: 'hidden' });
  await capture('quote-order-busy');
});

defineScreenshots('quote calculation', async ({ page, text, capture }) => {
  await openNewQuote(page);
  const stopHolding = await holdRequests(page, '/quotes/calculate');
  await page.getByRole('textbox').fill('100-0001');
  await scrollToTop(getText(page, text.quote.breakdown));
  await capture('quote-calculating');

  await stopHolding();
  await getText(page, text.quote.groups.fees).waitFor();
  await failRequests(page, '/quotes/calculate');
  const stopHoldingAgain = await holdRequests(page, '/quotes/calculate');
  await page.getByRole('switch').last().click();
  await capture('quote-recalculating');

  await stopHoldingAgain();
  await getButton(page, text.common.retry).waitFor();
  await capture('quote-calculation-error');

  await setOffline(page, true);
  await capture('quote-offline');
});

defineScreenshots('shared build', async ({ page, text, capture }) => {
  const { accessories } = await fetchModel('Minamo');
  const query = new URLSearchParams({
    ...(await findDemoBuild()),
    accessoryIds: accessories
      .slice(0, 2)
      .map(({ id }) => id)
      .join(),
  });
  await page.goto(`${apiBaseUrl}/build?${query}`);
  await capture('shared-build-page');

  await page.goto(`${apiBaseUrl}/build`);
  await capture('shared-build-page-unavailable');

  await page.goto(`${apiBaseUrl}/referral?code=ABCD2345`);
  await capture('app-link-page');

  await page.route('**/viewer/**', route => route.abort());
  await openApp(page, { path: `/build?${query}` });
  await getButton(page, text.common.next).click();
  await scrollToTop(getText(page, text.quote.change));
  await capture('shared-build-quote');

  await openApp(page, { path: '/build?modelId=withdrawn' });
  await getButton(page, text.showroom.open).waitFor();
  await capture('shared-build-unavailable');
});

defineScreenshots('compare', async context => {
  const { page, text, capture } = context;
  const { compare } = text.showroom;
  await captureLoadStates(context, 'compare', '/catalogue', () =>
    openApp(page, { path: '/compare' }),
  );
  await getButton(page, compare.second).waitFor();
  await capture('compare');

  await getButton(page, compare.second).click();
  await page.getByRole('dialog').waitFor();
  await capture('compare-choices');

  await page.getByRole('radio', { name: /Takane Plus/ }).click();
  await page.getByRole('switch').click();
  await scrollToTop(getText(page, text.showroom.specifications));
  await capture('compare-differences');

  await setOffline(page, true);
  await scrollToTop(getText(page, text.showroom.equipmentCategories.comfort));
  await capture('compare-equipment-offline');

  await setOffline(page, false);
  await getButton(page, compare.first).click();
  await page.getByRole('radio', { name: /Takane Plus/ }).click();
  await getText(page, compare.noDifferences).waitFor();
  await capture('compare-no-differences');
});
