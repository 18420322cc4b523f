import type { en } from './en';

export const ja: typeof en = {
  title: '価格表',
  description:
    '下書きを編集し、内容を確認してから公開します。金額は税抜で入力してください。',
  notPublished: '未公開',
  currentVersion: '第{{version}}版を公開中',
  hasChanges: '未公開の変更あり',
  draft: {
    title: '下書き',
    model: 'モデル',
    save: '下書きを保存',
    saved: '下書きを保存しました。「確認と公開」から公開できます。',
    noItems: '価格を設定する項目がありません。先にカタログへ登録してください。',
  },
  amounts: {
    basePriceJpy: '車両本体価格',
    environmentalTaxJpy: '環境性能割',
    weightTaxJpy: '自動車重量税',
    surchargeJpy: '追加料金',
    priceJpy: '価格',
    installFeeJpy: '取付費',
    transportJpy: '輸送費',
    insuranceJpy: '自賠責保険料（37か月）',
  },
  fees: {
    title: '登録諸費用',
    hint: 'すべての見積もりに加算されます。代行費用は消費税の対象、法定費用とリサイクル預託金は対象外です。',
    add: '費用を追加',
    isTaxable: '消費税の対象',
  },
  bands: {
    title: '輸送地域',
    hint: 'すべての都道府県を、いずれか1つの地域に割り当てます。移すときは、先に元の地域から外してください。',
    add: '地域を追加',
    prefectures: '都道府県',
    addRemaining: '未割り当てをすべて追加（{{prefectureCount}}件）',
  },
  rate: {
    title: '月々のお支払い例',
    label: '実質年率',
    hint: '詳細見積もりのお支払い例にのみ使います。',
  },
  review: {
    title: '確認と公開',
    changes: '変更内容（税込）',
    noChanges: '下書きは公開中の価格表と同じです',
    noAmountChanges: '金額の変更はありません',
    rateChange: '実質年率：{{previousRate}} → {{rate}}',
    publish: '公開する',
    publishTitle: '第{{version}}版を公開しますか？',
    publishDescription:
      '新しい価格がすぐにアプリへ反映され、保存済みの見積もりには「価格改定あり」と表示されます。既存の注文の価格は変わりません。公開した版は編集できません。',
    published: '公開しました',
  },
  issues: {
    unpriced_item: '公開する前に、次の項目の価格を設定してください',
    prefecture_without_band: '次の都道府県を輸送地域に割り当ててください',
    prefecture_in_several_bands: '次の都道府県が複数の地域に含まれています',
    duplicate_fee: '次の費用は日本語名が重複しています',
  },
  changes: {
    item: '項目',
    before: '変更前',
    after: '変更後',
    difference: '差額',
    beforeTax: '税抜 {{amount}}',
    added: '追加',
    removed: '削除',
  },
  sample: {
    title: '見積もり例',
    empty: 'グレードの価格を設定すると表示されます',
    total: 'お支払い総額',
    difference: '公開中の価格との差',
  },
  history: {
    title: '公開履歴',
    empty: '公開された価格表はまだありません',
    version: '版',
    publishedAt: '公開日時',
    operator: '担当者',
    changes: '前の版からの変更（税込）',
  },
  errors: {
    price_table_incomplete:
      '下書きに未設定の項目があります。価格と輸送地域をすべて設定してください。',
    price_table_unchanged: 'この下書きはすでに公開されています。',
    item_unavailable:
      'このグレードには、価格を設定したボディカラーとインテリアカラーが必要です。',
  },
  auditActions: {
    update_price_table_draft: '価格表の下書きを編集',
    publish_price_table: '価格表を公開',
  },
};
