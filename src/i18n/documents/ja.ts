import type { en } from './en';

export const ja: typeof en = {
  title: '発行書類',
  kinds: {
    quote: '見積書',
    contract: '売買契約書',
    receipt: '領収書',
    invoice: '適格請求書',
  },
  receipts: {
    deposit: '領収書（申込金）',
    balance: '領収書（残金）',
    shop: '領収書',
  },
  void: '無効',
  invoiceHints: {
    delivery: '適格請求書は、納車時に発行します。',
    shipment: '適格請求書は、発送時に発行します。',
  },
  savedQuote: {
    title: '見積書',
    description: '表示・印刷・PDFで共有',
    unsaved: '先に変更を保存してください',
  },
  signedOut: '書類を確認するには\nログインしてください',
  language: '書類の言語',
  languages: { ja: '日本語', en: 'English' },
  share: 'PDFで共有',
  print: '印刷',
  shareFailed: 'PDFを作成できませんでした。\nもう一度お試しください。',
  printFailed: '印刷を開始できませんでした。\nもう一度お試しください。',
  errors: {},
};
