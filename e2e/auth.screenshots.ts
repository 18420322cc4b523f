import { en as accountEn } from '../src/i18n/account/en';
import { ja as accountJa } from '../src/i18n/account/ja';
import { en as authEn } from '../src/i18n/auth/en';
import { ja as authJa } from '../src/i18n/auth/ja';
import { createUniqueEmail } from './support/accounts';
import { openApp } from './support/app';
import { apiBaseUrl } from './support/environment';
import { waitForMail, waitForSignInLink } from './support/inbox';
import { defineScreenshots } from './support/screenshots';

const TEXTS = {
  en: { ...authEn, profile: accountEn.profile },
  ja: { ...authJa, profile: accountJa.profile },
};

defineScreenshots('Sign-in', async ({ page, language, capture }) => {
  const text = TEXTS[language];
  const email = createUniqueEmail();
  await openApp(page, { path: '/sign-in?token=unknown' });
  await page.getByText(text.link.sign_in_link_invalid).waitFor();
  await capture('auth-link-invalid');

  await page.getByRole('button', { name: text.link.requestNew }).click();
  await page.getByText(text.signIn.title).waitFor();
  await capture('auth-sign-in');

  await page.getByLabel(text.signIn.email).fill(email);
  await page.getByRole('button', { name: text.signIn.sendLink }).click();
  await page.getByLabel(text.code.label).fill('428');
  await capture('auth-code');
  await page.getByLabel(text.code.label).fill('428000');
  await page.getByRole('alert').waitFor();
  await capture('auth-code-incorrect');

  const link = await waitForSignInLink(email);
  await page.goto(link);
  await page.getByText(text.profile.introductionTitle).waitFor();
  await capture('auth-profile-form');

  await page.goto(link);
  await page.getByText(email).waitFor();
  await capture('auth-link-signed-in');

  await page.goto(`${apiBaseUrl}/referral?code=ABCD2345`);
  await capture('auth-link-page');
  await page.goto('about:blank');
  await page.setContent((await waitForMail(email)).html);
  await capture('auth-mail');
});
