import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import {
  listQuotes,
  openNewQuote,
  QUOTES_EMAIL,
  swipeLeft,
} from './support/quotes';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('quotes', async ({ page, capture }) => {
  await openApp(page, { path: '/quotes' });
  await capture('quotes-empty');

  await openApp(page, {
    path: '/quotes',
    account: await signInAccount('customer', QUOTES_EMAIL),
  });
  await swipeLeft(page, 'Minamo Sport');
  await capture('quotes');

  await page
    .getByRole('button', {
      name: /(Delete the )Minamo Sport|Minamo Sport.*削除/,
    })
    .click();
  await page.getByRole('dialog').waitFor();
  await capture('quotes-delete');
});

defineScreenshots('saved quote', async ({ page, capture }) => {
  const account = await signInAccount('customer', QUOTES_EMAIL);
  const quotes = await listQuotes(account);

  await openApp(page, {
    path: `/quotes/${quotes.find(quote => quote.priceUpdate)?.id}`,
    account,
  });
  await page.getByTestId('quote-total').waitFor();
  await capture('quote-prices-updated');

  await page.getByRole('switch').first().click();
  await page
    .getByRole('switch')
    .first()
    .evaluate(row => row.scrollIntoView({ block: 'center' }));
  await capture('quote-accessories');

  await page
    .getByText(/^(Price details|お見積もり明細)$/)
    .evaluate(heading => heading.scrollIntoView());
  await capture('quote-breakdown');

  await page
    .getByRole('button', { name: /Monthly estimate|月々のお支払い例/ })
    .click();
  await page.getByRole('dialog').getByText('%').waitFor();
  await capture('quote-monthly-estimate');

  await openApp(page, {
    path: `/quotes/${quotes.find(quote => quote.status === 'expired')?.id}`,
  });
  await page.getByRole('button', { name: /^(Order|注文へ進む)$/ }).click();
  await page.getByRole('dialog').waitFor();
  await capture('quote-expired');
});

defineScreenshots('new quote', async ({ page, capture }) => {
  await openNewQuote(page, await signInAccount('customer'));
  await page.getByTestId('quote-total').waitFor();
  await capture('quote-new');

  await page.getByRole('textbox').fill('498-0000');
  await page
    .getByRole('radio', { name: /Mie|三重県/ })
    .scrollIntoViewIfNeeded();
  await capture('quote-prefecture-choice');

  await page.getByRole('textbox').fill('100-0001');
  await page.getByRole('button', { name: /Save quote|見積もりを保存/ }).click();
  await page.getByText(/Quote saved|保存しました/).waitFor();
  await capture('quote-saved');

  await page.route('**/quotes/calculate', route => route.abort());
  await page.getByRole('switch').first().click();
  await page.getByRole('button', { name: /Retry|再試行/ }).waitFor();
  await capture('quote-error');

  await setOffline(page, true);
  await capture('quote-offline');
});
