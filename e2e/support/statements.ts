import type { Page } from '@playwright/test';

const HEADER = '日付,摘要,入金金額,出金金額,残高,メモ';

/** A statement row dated today in Japan. */
export function createStatementRow(
  description: string,
  amount: number | string,
): string {
  const date = new Date().toLocaleDateString('ja-JP', {
    timeZone: 'Asia/Tokyo',
  });
  return `${date},${description},${amount},,1000000,`;
}

export async function chooseStatement(
  page: Page,
  rows: string[],
  header = HEADER,
): Promise<void> {
  await page.locator('input[type=file]').setInputFiles({
    name: 'statement.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`\uFEFF${[header, ...rows].join('\r\n')}`),
  });
}
