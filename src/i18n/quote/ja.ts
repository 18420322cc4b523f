import type { en } from './en';

export const ja: typeof en = {
  title: '詳細見積もり',
  listTitle: '見積もり',
  empty: '見積もりはまだありません\nショールームで作成できます',
  signInToSee: 'ログインして見積もりを見る',
  signInToOpen: 'この見積もりを見るには\nログインしてください',
  notFound: {
    title: '見積もりが見つかりません',
    message: '削除されたか、\n別のアカウントの見積もりです。',
    open: '見積もり一覧へ',
  },
  change: '変更',
  accessoryPrices: '取付費・消費税込みの価格です',
  breakdown: '見積もり明細',
  enterPostcode:
    '納車先の郵便番号を入力すると、輸送費・諸費用・税金を含めた総額を表示します。',
  groups: {
    vehicle: '車両価格',
    accessories: 'アクセサリー',
    fees: '輸送費・諸費用',
    taxes: '税金・保険料',
  },
  exempt: '非課税',
  total: '総額（税込）',
  subtotal: '車両（税込）',
  subtotalNote: '諸費用を除く',
  save: '見積もりを保存',
  saved: '保存済み',
  savedMessage: '見積もりを保存しました',
  order: '注文へ進む',
  savedOn: '{{createdAt, date}}に保存',
  validUntil: '{{expiresAt, date}}まで有効',
  expiredOn: '{{expiresAt, date}}に失効',
  recalculate: '再計算する',
  recalculated: '総額は{{totalJpy, yen}}です（{{expiresAt, date}}まで有効）',
  status: {
    pricesUpdated: '価格改定あり',
    expired: '期限切れ',
    unavailable: '注文不可',
    ordered: '注文済み',
  },
  expired: {
    title: '有効期限が切れています',
    message: '{{expiresAt, date}}まで有効でした。',
    prompt:
      '現在の価格で再計算すると、ご注文いただけます。新しい有効期限は30日後です。',
  },
  unavailable: {
    title: 'このままではご注文いただけません',
    message: '販売終了：{{names}}',
    remove: '見積もりから外す',
  },
  ordered: { message: 'この見積もりはご注文済みです。', open: '注文を見る' },
  priceUpdate: {
    message:
      '総額が{{previousTotalJpy, yen}}から\n{{totalJpy, yen}}に変わりました。',
    acknowledge: '確認しました',
  },
  postcode: {
    label: '郵便番号',
    deliveryLabel: '納車先の郵便番号',
    placeholder: '例：100-0001',
    hint: '輸送費の計算に使用します',
    invalid: '7桁の郵便番号を入力してください',
    whichPrefecture: '都道府県をお選びください',
  },
  monthly: {
    title: '月々のお支払い例',
    payment: '月々のお支払い（概算）',
    principal: 'お借入額',
    interest: '利息総額',
    interestAtRate: '利息総額（年率{{ratePercent}}%）',
    term: 'お支払い期間（か月）',
    downPayment: '頭金',
    downPaymentTooLarge: '総額{{totalJpy, yen}}未満で入力してください',
    disclaimer:
      '概算であり、ご融資をお約束するものではありません。実際の金利とお支払い額は金融機関により異なります。',
  },
  share: {
    label: 'この仕様を共有',
    message: 'Ruri {{name}}（{{colourName, localized}}）を選びました',
  },
  delete: {
    label: '{{name}}の見積もりを削除',
    hint: '左にスワイプすると削除できます',
    title: '見積もりを削除しますか？',
    orderKept: 'ご注文には影響しません。',
    done: '見積もりを削除しました',
  },
  errors: {
    postcode_not_found: 'この郵便番号は見つかりませんでした',
    postcodes_not_imported:
      '郵便番号を確認できません。時間をおいてお試しください。',
    prefecture_required: '複数の都道府県にまたがる郵便番号です',
    prefecture_mismatch: '郵便番号と都道府県が一致しません',
    delivery_not_available:
      'この地域には納車できません。\nサポートへお問い合わせください',
    item_unavailable: '現在お選びいただけない項目が含まれています',
    price_table_not_published:
      'ただいま価格を準備中です。時間をおいてお試しください。',
    quote_expired:
      '見積もりの有効期限が切れています。\n再計算してからご注文ください。',
  },
};
