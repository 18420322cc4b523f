import type { checkoutEn } from './checkout.en';

export const checkoutJa: typeof checkoutEn = {
  checkoutSteps: { review: 'ご確認', sign: 'ご署名', deposit: '申込金' },
  depositTiming: 'ご署名後にお支払い',
  balanceTiming: '車両登録後にお支払い',
  review: {
    title: 'ご注文内容の確認',
    buyer: 'ご契約者',
    buyerHint: '契約書と車両登録に使用するお名前です。',
    saleTerms: '販売条件',
    agreement:
      '「注文を確定」を押すと、上記の条件でのお申し込みとなり、価格が確定します。続いて契約書にご署名いただきます。内容を変更する場合は、お見積もりにお戻りください。',
    placeOrder: '注文を確定',
    priceChanged:
      '総額が変わりました（{{difference}}）。\nご確認のうえご注文ください。',
    blocked: 'ご注文の前にご確認ください',
    backToQuote: 'お見積もりに戻る',
    completeProfile: 'お客様情報を入力',
  },
  referral: {
    label: '紹介コード',
    placeholder: '英数字8文字',
    hint: '納車後、お客様とご紹介者に{{rewardJpy, yen}}ずつ進呈します。',
    accepted:
      'コードを確認しました。\n納車後、お二人に{{rewardJpy, yen}}ずつ進呈します。',
    firstOrderOnly: '初めてのご注文が対象です',
    invalid: '紹介コードは英数字8文字です',
    reward: '紹介特典',
    statuses: {
      pending: '納車後に確定します',
      earned: '確定しました',
      void: 'キャンセルにより無効になりました',
    },
  },
  signature: {
    title: '契約書へのご署名',
    placed: 'ご注文を承りました',
    deadline:
      '契約書をお読みのうえ、{{expiresAt, dateTime}}までにご署名ください。',
    scrollToEnd: '最後までスクロール',
    accept: '同意して署名へ進む',
    name: 'お名前',
    nameHint: 'ご登録のお名前：{{name}}',
    pad: 'ご署名',
    padLabel: '署名欄',
    padPlaceholder: 'ここに指でご署名ください',
    padHint: 'ご署名は契約書とともに保管されます。',
    blank: '枠内にご署名ください。',
    clear: 'クリア',
    confirm: '署名を確定',
  },
  deposit: {
    title: '申込金のお支払い',
    signed: 'ご署名済み',
  },
};
