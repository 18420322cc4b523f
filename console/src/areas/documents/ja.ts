import type { en } from './en';

export const ja: typeof en = {
  title: '発行書類',
  kinds: {
    quote: '見積書',
    contract: '売買契約書',
    receipt: '領収書',
    invoice: '適格請求書',
  },
  name: '書類',
  number: '書類番号',
  issuedAt: '発行日',
  amount: '金額',
  void: '無効',
  empty: '入金があると、領収書が発行されます。',
  open: '表示',
  openNumber: '{{number}}を表示',
  print: '印刷・PDF保存',
  language: '書類の言語',
};
