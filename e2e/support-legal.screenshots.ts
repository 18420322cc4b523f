import { captureLoadStates } from './support/loadStates';
import { captureOfflineRow, openMyPage, pressRow } from './support/myPage';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('Support and legal documents', async context => {
  const { page, text, capture } = context;
  const { support, legal } = text.account;
  async function openRow(name: string): Promise<void> {
    await openMyPage(page);
    await pressRow(page, name);
  }
  await captureLoadStates(context, 'account-support', '/seller', () =>
    openRow(support.title),
  );
  await openMyPage(page);
  await captureOfflineRow(context, 'account-support', support.title);
  await page.getByText('support@ruri.example').waitFor();
  await capture('account-support');

  await captureLoadStates(
    context,
    'account-seller-notice',
    '/legal-documents/*',
    () => openRow(legal.seller_notice),
  );
  await openMyPage(page);
  await captureOfflineRow(
    context,
    'account-seller-notice',
    legal.seller_notice,
  );
  await page.getByText('T1234567890123').waitFor();
  await capture('account-seller-notice');

  for (const kind of ['terms', 'privacy_policy'] as const) {
    await openRow(legal[kind]);
    await page.getByText(legal.updatedAt.split('{{')[0]!).waitFor();
    await capture(`account-${kind.replace('_', '-')}`);
  }
});
