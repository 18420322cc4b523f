import { createUniqueEmail, signInAccount } from './support/accounts';
import { clickDialogSubmit, getRow, submitDialog } from './support/console';
import { expect, test } from './support/fixtures';

// These tests edit the same settings.
test.describe.configure({ mode: 'default' });

test('seller details can be saved twice in a row', async ({
  openConsole,
  operator,
}) => {
  const page = await openConsole('/settings');
  for (const name of ['見本 一郎', '見本 次郎']) {
    await page.getByLabel('Representative').fill(name);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Saved')).toBeVisible();
    await expect(page.getByText('Saved')).toBeHidden();
  }
  const seller = await (await operator.api.get('/seller')).json();
  expect(seller.representative).toBe('見本 次郎');
});

test('two operators cannot overwrite each other’s settings', async ({
  openConsole,
}) => {
  const firstPage = await openConsole('/settings');
  const secondPage = await openConsole('/settings');
  await secondPage.getByLabel('Representative').fill('見本 四郎');
  await firstPage.getByLabel('Representative').fill('見本 三郎');
  await firstPage.getByRole('button', { name: 'Save' }).click();
  await expect(firstPage.getByText('Saved')).toBeVisible();

  await secondPage.getByRole('button', { name: 'Save' }).click();
  await expect(secondPage.getByRole('alert')).toContainText(
    'Another operator changed this record',
  );
  await expect(secondPage.getByLabel('Representative')).toHaveValue(
    '見本 四郎',
  );
});

test('an invalid account number is refused beside its field', async ({
  openConsole,
}) => {
  const page = await openConsole('/settings?section=bankAccount');
  const field = page.getByLabel('Account number');
  await field.fill('123456789');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(field).toHaveAccessibleDescription(/Enter at most 7 digits/);
});

test('leaving an edited document asks first', async ({ openConsole }) => {
  const page = await openConsole('/settings?section=terms');
  await page.getByLabel('Text (English)').fill('Draft');
  await page.getByRole('tab', { name: 'Privacy policy' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Text (English)')).toHaveValue('Draft');
});

test('a closed date is saved', async ({ openConsole, operator }) => {
  const page = await openConsole('/settings?section=closedDays');
  await page.locator('.ant-picker').click();
  await page.getByRole('button', { name: /Next year/ }).click();
  const cell = page
    .locator('.ant-picker-cell-in-view:not(.ant-picker-cell-selected)')
    .first();
  const date = await cell.getAttribute('title');
  await cell.click();
  await page.getByRole('heading', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();
  const { closedDays } = await (
    await operator.api.get('/operator/settings')
  ).json();
  expect(closedDays.value.dates).toContain(date);
});

test('an added operator appears in the audit log', async ({
  openConsole,
  operator,
}) => {
  const page = await openConsole('/operators');
  await page.getByRole('button', { name: 'Add operator' }).click();
  await page.getByLabel('Name').fill('見本 花子');
  await page.getByLabel('Email address').fill(createUniqueEmail());
  await submitDialog(page);

  const { id } = await (await operator.api.get('/operator/me')).json();
  const auditPage = await openConsole(`/audit-log?operatorId=${id}`);
  await expect(auditPage.getByRole('row')).toContainText([
    'Action',
    'Added an operator',
  ]);
});

test('another operator can be deactivated', async ({ openConsole }) => {
  const { email } = await signInAccount('operator');
  const page = await openConsole('/operators');

  await getRow(page, email).getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('switch').click();
  await submitDialog(page);

  await expect(getRow(page, email)).toContainText('Deactivated');
});

test('operators cannot deactivate themselves', async ({
  openConsole,
  operator,
}) => {
  const page = await openConsole('/operators');
  await getRow(page, operator.email)
    .getByRole('button', { name: 'Edit' })
    .click();
  await page.getByRole('switch').click();
  await clickDialogSubmit(page);
  await expect(page.getByRole('dialog')).toContainText(
    'You cannot deactivate your own account.',
  );
});
