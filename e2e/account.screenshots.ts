import { signInAccount } from './support/accounts';
import { setOffline } from './support/app';
import { expect } from './support/fixtures';
import { captureLoadStates } from './support/loadStates';
import { captureOfflineRow, openMyPage, pressRow } from './support/myPage';
import { getButton } from './support/order';
import { failRequests, holdRequests } from './support/requests';
import { defineScreenshots } from './support/screenshots';
import { SHIPPING_ADDRESS } from './support/shop';

const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };

defineScreenshots('Profile', async context => {
  const { page, text, capture } = context;
  await openMyPage(page, await signInAccount('customer'));
  await pressRow(page, text.account.myPage.editProfile);
  await page
    .getByLabel(text.account.profile.nameKanji, { exact: true })
    .fill('見本 花子');
  await capture('account-profile');

  await getButton(page, text.common.back).click();
  await page.getByText(text.common.discard.title).waitFor();
  await capture('account-profile-discard');
  await getButton(page, text.common.discard.cancel).click();

  await setOffline(page, true);
  await capture('account-profile-offline');
  await setOffline(page, false);

  const restore = await failRequests(page, '/me/profile');
  await getButton(page, text.common.save).click();
  await page.getByRole('alert').waitFor();
  await capture('account-profile-error');
  await restore();

  const release = await holdRequests(page, '/me/profile');
  await getButton(page, text.common.save).click();
  await capture('account-profile-busy');
  await release();
  await page.getByText(text.account.saved, { exact: true }).waitFor();
  await capture('account-profile-saved');
});

defineScreenshots('Addresses', async context => {
  const { page, text, capture } = context;
  const { addresses } = text.account;
  const account = await signInAccount('customer');
  await captureLoadStates(
    context,
    'account-addresses',
    '/addresses',
    async () => {
      await openMyPage(page, account);
      await pressRow(page, addresses.title);
    },
  );
  await openMyPage(page, account);
  await captureOfflineRow(context, 'account-addresses', addresses.title);
  await page.getByText(addresses.empty).waitFor();
  await capture('account-addresses-empty');

  await account.api.post('/addresses', { data: SHIPPING_ADDRESS });
  await pressRow(page, addresses.add);
  await capture('account-address-form-empty');
  await getButton(page, text.common.save).click();
  await capture('account-address-form-invalid');
  await page.getByRole('textbox').first().fill('1500001');
  await expect(page.getByLabel(addresses.city)).toHaveValue('渋谷区');
  await page.getByLabel(addresses.street).fill('神宮前0-1-2');
  await page.getByLabel(addresses.building).fill('見本レジデンス 301');
  await capture('account-address-form');
  await getButton(page, text.common.save).click();
  await page.getByText('東京都渋谷区神宮前0-1-2').waitFor();
  await capture('account-addresses');

  await pressRow(page, addresses.edit);
  await page.getByRole('heading', { name: addresses.edit }).waitFor();
  await capture('account-address-edit');
  await getButton(page, text.common.back).last().click();

  await pressRow(page, addresses.delete);
  await page.getByText(addresses.deleteTitle).waitFor();
  await capture('account-address-deletion');

  await failRequests(page, '/addresses/*', UNAUTHENTICATED);
  await getButton(page, text.common.delete).click();
  await page.getByText(text.auth.signIn.title).waitFor();
  await getButton(page, text.common.close).last().click();
  await capture('account-addresses-signed-out');
});

defineScreenshots('Payout account', async context => {
  const { page, text, capture } = context;
  const { payout } = text.account;
  const account = await signInAccount('customer');
  async function openPayoutAccount(): Promise<void> {
    await openMyPage(page, account);
    await pressRow(page, payout.title);
  }
  await captureLoadStates(context, 'account-payout', '/me', openPayoutAccount);

  await openPayoutAccount();
  await getButton(page, text.common.save).waitFor();
  await capture('account-payout');
  await getButton(page, text.common.save).click();
  await capture('account-payout-invalid');

  await page.getByLabel(payout.bankName).fill('見本中央信用金庫');
  await page.getByLabel(payout.branchName).fill('本店');
  await page.getByLabel(payout.accountNumber).fill('1234567');
  await getButton(page, text.common.save).click();
  await page.getByRole('button', { name: '見本中央信用金庫' }).waitFor();
  await capture('account-payout-saved');
});

defineScreenshots('Delete account', async ({ page, text, capture }) => {
  const { deletion, errors } = text.account;
  await openMyPage(page, await signInAccount('customer'));
  await pressRow(page, deletion.title);
  await page.getByText(deletion.removedTitle).waitFor();
  await capture('account-deletion');
  await setOffline(page, true);
  await capture('account-deletion-offline');
  await setOffline(page, false);

  await pressRow(page, deletion.title);
  await page.getByText(deletion.confirmTitle).waitFor();
  await capture('account-deletion-confirmation');

  const restore = await failRequests(page, 'DELETE /me', {
    status: 409,
    code: 'deletion_blocked_by_order',
  });
  await getButton(page, deletion.confirm).click();
  await page.getByText(errors.deletion_blocked_by_order).waitFor();
  await capture('account-deletion-refused');

  await restore();
  await getButton(page, deletion.confirm).click();
  await page.getByText(deletion.done).waitFor();
  await capture('account-deletion-done');
});
