import { expect, request, type Page } from '@playwright/test';

import { createUniqueEmail, type Account } from './support/accounts';
import {
  addRemainingBand,
  choosePostcodeFile,
  createGradeAndColours,
  createModel,
  fillLocalizedText,
  fillModelPrices,
  openMenuEntry,
  openTab,
  publishDraft,
  savePage,
} from './support/consoleCatalogue';
import {
  markDelivered,
  recordTransfer,
  registerVehicle,
  scheduleDelivery,
} from './support/consoleOrders';
import { waitForSignInLink } from './support/inbox';
import { test } from './support/productionServer';
import {
  getOrder,
  setUpDelivery,
  signContract,
  startTransfer,
  type Order,
} from './support/purchase';
import { chooseStatement, createStatementRow } from './support/statements';

const POSTCODE_ROW =
  '13101,"100  ","1000001","トウキョウト","チヨダク","チヨダ","東京都","千代田区","千代田",0,0,0,0,0,0';

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name: label }).fill(value);
  }
}

async function completeSettings(page: Page) {
  await page
    .getByRole('alert')
    .getByRole('link', { name: 'Seller details' })
    .click();
  for (const label of ['Company name', 'Address', 'Support hours']) {
    await fillLocalizedText(page, label, 'Sample');
  }
  await fillFields(page, {
    Representative: '見本 花子',
    'Invoice registration number': 'T1234567890123',
    'Phone number': '03-5321-1111',
    'Support email address': 'support@ruri.example',
  });
  await savePage(page);

  await openTab(page, 'Bank account');
  await page.getByLabel('Ordinary').check();
  await fillFields(page, {
    Bank: '見本銀行',
    Branch: '本店',
    'Account number': '1234567',
    'Account holder': 'ルリ(カ',
  });
  await savePage(page);

  for (const name of ['Terms', 'Privacy policy', 'Legal notice']) {
    await openTab(page, name);
    await page.getByRole('tab', { name, selected: true }).waitFor();
    await fillLocalizedText(page, 'Text', name);
    await savePage(page);
  }
}

async function publishModel(page: Page) {
  await createModel(page, 'Hayate');
  await createGradeAndColours(page);
  await openMenuEntry(page, 'Price tables');
  await fillModelPrices(page, 'Hayate', '3000000');
  await addRemainingBand(page, 'Japan');
  await savePage(page);
  await publishDraft(page);
}

async function signUpCustomer(baseURL: string): Promise<Account> {
  const email = createUniqueEmail();
  const anonymous = await request.newContext({
    baseURL,
    failOnStatusCode: true,
  });
  await anonymous.post('/auth/email-link', { data: { email, language: 'en' } });
  const link = new URL(await waitForSignInLink(email));
  const session = await anonymous.post('/auth/verify', {
    data: { token: link.searchParams.get('token') },
  });
  const { token } = await session.json();
  const api = await request.newContext({
    baseURL,
    failOnStatusCode: true,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });
  await api.put('/me/profile', {
    data: {
      nameKanji: '見本 太郎',
      nameKana: 'ミホン タロウ',
      phone: '090-1234-5678',
    },
  });
  return { email, token, api };
}

async function placeSignedOrder(customer: Account): Promise<Order> {
  const { models } = await (await customer.api.get('/catalogue')).json();
  const findColourId = (kind: string) =>
    models[0].colours.find((colour: { kind: string }) => colour.kind === kind)
      .id;
  const quote = await customer.api.post('/quotes', {
    data: {
      gradeId: models[0].grades[0].id,
      bodyColourId: findColourId('body'),
      interiorColourId: findColourId('interior'),
      accessoryIds: [],
      deliveryPostcode: '100-0001',
    },
  });
  const { id: quoteId, totalJpy: expectedTotalJpy } = await quote.json();
  const response = await customer.api.post('/orders', {
    data: { quoteId, expectedTotalJpy },
  });
  const order = await response.json();
  await signContract(customer, order);
  return order;
}

test('a company goes from an empty database to a delivered car', async ({
  page,
  server,
}) => {
  test.slow();
  const email = createUniqueEmail();
  await server.runCommand(
    'create-operator',
    '--email',
    email,
    '--name',
    '見本 花子',
  );
  await page.goto(`${server.url}/console/`);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
  await page.goto(await waitForSignInLink(email));
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('alert').getByRole('link')).toHaveText([
    'Seller details',
    'Bank account',
    'Terms',
    'Privacy policy',
    'Legal notice',
    'Postcodes',
    'Price tables',
    'Shop shipping fee',
  ]);
  await completeSettings(page);
  await openMenuEntry(page, 'Delivery areas');
  await choosePostcodeFile(page, [POSTCODE_ROW]);
  await expect(page.getByText('Rows imported: 1')).toBeVisible();
  await publishModel(page);

  const customer = await signUpCustomer(server.url);
  const { id, orderNumber } = await placeSignedOrder(customer);
  const deposit = await startTransfer(customer, id, 'deposit');
  await openMenuEntry(page, 'Bank reconciliation');
  await chooseStatement(page, [
    createStatementRow(`${deposit.referenceNumber} ﾐﾎﾝ ﾀﾛｳ`, 50_000),
  ]);
  await page.getByRole('button', { name: 'Import 1 transfer' }).click();
  await expect(page.getByText('Imported 1 transfer')).toBeVisible();

  await openMenuEntry(page, 'Work queue');
  await page.getByRole('link', { name: orderNumber }).click();
  await registerVehicle(page);
  await startTransfer(customer, id, 'balance');
  await page.reload();
  await recordTransfer(page);
  await setUpDelivery(customer, await getOrder(customer, id));
  await page.reload();
  await scheduleDelivery(page);
  await markDelivered(page);

  expect(await getOrder(customer, id)).toMatchObject({
    status: 'delivered',
    paidJpy: 3_379_190,
  });
});
