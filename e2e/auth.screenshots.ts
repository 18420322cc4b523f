import type { Page } from '@playwright/test';

import { createUniqueEmail } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { apiBaseUrl } from './support/environment';
import { waitForMail, waitForSignInLink } from './support/inbox';
import { getButton } from './support/order';
import { failRequests, holdRequests } from './support/requests';
import {
  defineScreenshots,
  type ScreenshotContext,
} from './support/screenshots';

const TOO_MANY_REQUESTS = {
  status: 429,
  code: 'too_many_sign_in_requests',
  parameters: { retryAfterMinutes: 12 },
};

async function openSignIn({ page, text }: ScreenshotContext): Promise<void> {
  await openApp(page, { path: '/my-page' });
  await getButton(page, text.common.signIn).click();
  await page.getByText(text.auth.signIn.title).waitFor();
}

async function submitEmail(
  { page, text }: ScreenshotContext,
  email: string,
): Promise<void> {
  await page.getByLabel(text.auth.signIn.email, { exact: true }).fill(email);
  await getButton(page, text.auth.signIn.sendLink).click();
}

function waitForAlert(page: Page): Promise<void> {
  return page.getByRole('alert').first().waitFor();
}

defineScreenshots('Sign-in', async context => {
  const { page, text, capture } = context;
  await openSignIn(context);
  await capture('auth-sign-in');

  await submitEmail(context, 'name@example');
  await waitForAlert(page);
  await capture('auth-sign-in-invalid');

  const release = await holdRequests(page, '/auth/email-link');
  await submitEmail(context, createUniqueEmail());
  await capture('auth-sign-in-busy');
  await release();
  await getButton(page, text.auth.code.editEmail).click();

  await failRequests(page, '/auth/email-link', TOO_MANY_REQUESTS);
  await getButton(page, text.auth.signIn.sendLink).click();
  await getButton(page, text.auth.signIn.enterCode).waitFor();
  await capture('auth-sign-in-limit');

  await openSignIn(context);
  await failRequests(page, '/auth/google', {
    status: 409,
    code: 'identity_needs_email_sign_in',
  });
  await getButton(page, text.auth.signIn.google).click();
  await waitForAlert(page);
  await capture('auth-sign-in-provider-error');

  await openSignIn(context);
  await setOffline(page, true);
  await capture('auth-sign-in-offline');
});

defineScreenshots('Sign-in code', async context => {
  const { page, text, capture } = context;
  const codeInput = page.getByLabel(text.auth.code.label);
  await openSignIn(context);
  await submitEmail(context, createUniqueEmail());
  await codeInput.fill('428');
  await capture('auth-code');

  const release = await holdRequests(page, '/auth/verify');
  await codeInput.fill('428000');
  await capture('auth-code-busy');
  await release();
  await waitForAlert(page);
  await capture('auth-code-incorrect');

  await getButton(page, text.auth.code.resend).click({ timeout: 60_000 });
  await page.getByText(text.auth.code.resent).waitFor();
  await capture('auth-code-resent');
  await page.getByText(text.auth.code.resent).waitFor({ state: 'hidden' });

  await setOffline(page, true);
  await capture('auth-code-offline');
});

defineScreenshots('Sign-in link', async ({ page, text, capture }) => {
  const path = '/sign-in?token=unknown';
  const release = await holdRequests(page, '/auth/verify');
  await openApp(page, { path });
  await page.getByText(text.auth.link.verifying).waitFor();
  await capture('auth-link-verifying');
  await release();
  await page.getByText(text.auth.link.sign_in_link_invalid).waitFor();
  await capture('auth-link-invalid');

  for (const cause of ['expired', 'used'] as const) {
    const code = `sign_in_link_${cause}` as const;
    await failRequests(page, '/auth/verify', { status: 422, code });
    await openApp(page, { path });
    await page.getByText(text.auth.link[code]).waitFor();
    await capture(`auth-link-${cause}`);
  }

  await failRequests(page, '/auth/verify');
  await openApp(page, { path });
  await page.getByText(text.auth.link.failed).waitFor();
  await capture('auth-link-error');
});

defineScreenshots('First sign-in', async context => {
  const { page, text, capture } = context;
  const email = createUniqueEmail();
  await openSignIn(context);
  await submitEmail(context, email);
  const link = await waitForSignInLink(email);
  await page.goto(link);
  await page.getByText(text.account.profile.introductionTitle).waitFor();
  await capture('auth-profile-form');

  await page.getByLabel(text.account.profile.nameKana).fill('見本');
  await page
    .getByRole('textbox', { name: text.account.phone.label })
    .fill('090');
  await getButton(page, text.account.profile.continue).click();
  await waitForAlert(page);
  await capture('auth-profile-form-invalid');

  await openApp(page, { path: '/my-page' });
  await page.getByText(text.account.myPage.completeProfile).waitFor();
  await capture('account-my-page-no-profile');

  await page.goto(link);
  await page.getByText(text.auth.link.alreadySignedIn).waitFor();
  await page.getByText(email).last().waitFor();
  await capture('auth-link-signed-in');

  await page.goto(`${apiBaseUrl}/referral?code=ABCD2345`);
  await capture('auth-link-page');
  await page.goto('about:blank');
  await page.setContent((await waitForMail(email)).html);
  await capture('auth-mail');
});
