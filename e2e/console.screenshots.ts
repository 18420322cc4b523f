import { SECTIONS } from '../console/src/areas/settings/sections';
import { signInAccount } from './support/accounts';
import { clickDialogSubmit, DESKTOP_VIEWPORT } from './support/console';
import { clickButton } from './support/consoleCatalogue';
import {
  CONSOLE_LANGUAGES,
  createCaptureFunctions,
} from './support/consoleScreenshots';
import { consoleUrl } from './support/environment';
import { test } from './support/fixtures';
import { createOrder, startTransfer } from './support/purchase';
import { chooseStatement, createStatementRow } from './support/statements';

for (const { language, locale, text } of CONSOLE_LANGUAGES) {
  const { capturePage, captureDialog } = createCaptureFunctions(language);

  test.describe(() => {
    test.use({ locale, viewport: DESKTOP_VIEWPORT });
    const { common, orders, reconciliation, stores } = text;

    test(`console sign-in (${language})`, async ({ page, operator }) => {
      await page.goto(`${consoleUrl}/`);
      await capturePage(page, 'sign-in');
      await page.getByLabel(common.email).fill(operator.email);
      await clickButton(page, common.signIn.sendLink);
      await page.getByLabel(common.signIn.code).waitFor();
      await capturePage(page, 'sign-in-code');
      await page.goto(`${consoleUrl}/sign-in?token=unknown`);
      await clickButton(page, common.signIn.title);
      await page.getByRole('alert').waitFor();
      await capturePage(page, 'sign-in-link');
    });

    test(`console work queue and failures (${language})`, async ({
      openConsole,
    }) => {
      const page = await openConsole();
      await capturePage(page, 'work-queue');
      await page.goto(`${consoleUrl}/unknown`);
      await capturePage(page, 'not-found');
      await page.goto(`${consoleUrl}/orders?search=unknown`);
      await capturePage(page, 'orders-empty');
      await page.route('**/operator/orders*', route => route.abort());
      await page.reload();
      await capturePage(page, 'orders-error');
    });

    test(`console crash (${language})`, async ({ openConsole }) => {
      const page = await openConsole();
      // A null row makes the table throw while it renders.
      await page.route('**/operator/operators*', route =>
        route.fulfill({ json: { items: [null], nextCursor: null } }),
      );
      await page.goto(`${consoleUrl}/operators`);
      await page
        .getByRole('heading', { name: common.crashPage.title })
        .waitFor();
      await capturePage(page, 'crash');
    });

    test(`console finance (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/transfers');
      await capturePage(page, 'transfers');
      await captureDialog(page, 'transfer-extend', orders.transfers.extend);
      await captureDialog(page, 'transfer-cancel', orders.transfers.cancel);
      await page.goto(`${consoleUrl}/refunds`);
      await capturePage(page, 'refunds');
      await page.goto(`${consoleUrl}/rewards`);
      await capturePage(page, 'rewards');
      await captureDialog(page, 'reward-payout', orders.payout.label);
    });

    test(`console reconciliation (${language})`, async ({
      customer,
      operator,
      openConsole,
    }) => {
      const payments = [];
      for (const payer of [customer, await signInAccount('customer')]) {
        const { id } = await createOrder(payer, operator, 'awaiting_deposit');
        payments.push(await startTransfer(payer, id, 'deposit'));
      }
      const page = await openConsole('/reconciliation');
      await captureDialog(page, 'ledger-export', orders.ledger.export);
      await captureDialog(
        page,
        'statement-format',
        reconciliation.format.title,
      );
      await chooseStatement(page, [createStatementRow('ﾐﾎﾝ', '5万')]);
      await page.getByText(reconciliation.preview.refused).waitFor();
      await capturePage(page, 'statement-refused');
      await clickButton(page, reconciliation.preview.chooseAnother);
      await chooseStatement(page, [
        createStatementRow(`${payments[0]?.referenceNumber} ﾐﾎﾝ ﾀﾛｳ`, 49_560),
        createStatementRow('ﾐﾎﾝ ﾀﾛｳ', 50_000),
        createStatementRow('利息', 12),
      ]);
      await capturePage(page, 'statement-preview');
      await page.getByRole('button', { name: /^Import|件を取り込む/ }).click();
      await page.getByText(reconciliation.upload.title).waitFor();
      await capturePage(page, 'reconciliation');
      await captureDialog(page, 'assign-transfer', reconciliation.assign.label);
      await captureDialog(page, 'ignore-transfer', reconciliation.rows.ignore);
    });

    test(`console test drives (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/bookings');
      await capturePage(page, 'bookings');
      await page.goto(`${consoleUrl}/stores`);
      await capturePage(page, 'stores');
      await page
        .getByRole('row')
        .getByRole('link', { name: /Osaka|大阪/ })
        .click();
      await clickButton(page, stores.nextDay);
      await page.getByRole('cell', { name: '10:00' }).first().waitFor();
      await capturePage(page, 'store');
      await captureDialog(page, 'store-slots', stores.slots.generate);
      await captureDialog(page, 'store-edit', common.edit);
    });

    test(`console administration (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/operators');
      await capturePage(page, 'operators');
      await captureDialog(page, 'operator-edit', common.edit);
      await page.route('**/operator/operators/*', route => route.abort());
      await page.getByRole('button', { name: common.edit }).first().click();
      await clickDialogSubmit(page);
      await page.getByRole('alert').waitFor();
      await capturePage(page, 'dialog-error');
      await page.goto(`${consoleUrl}/audit-log`);
      await capturePage(page, 'audit-log');
      for (const section of SECTIONS) {
        await page.goto(`${consoleUrl}/settings?section=${section}`);
        await capturePage(page, `settings-${section}`);
      }
    });
  });
}
