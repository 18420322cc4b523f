import type { en } from './en';

export const ja: typeof en = {
  title: '対応待ち',
  empty: '対応待ちはありません',
  emptyDescription: '新しい対応が発生すると、ここに自動で表示されます。',
  setup: '注文の受付前に、次の設定を完了してください',
  shippingFee: 'ショップの送料',
  noWork: '対応待ちなし：',
  more: 'ほか{{hiddenCount}}件',
  kinds: {
    documents_to_check: '登録書類の確認',
    defects_to_resolve: '不具合への対応',
    orders_to_register: '車両登録',
    deliveries_to_schedule: '納車日の確定',
    deliveries_due: '本日までの納車',
    unmatched_transfers: '未消込の入金',
    overdue_transfers: '期限超過の振込',
    refunds_to_decide: '返金の判断',
    refunds_to_pay: '返金の振込',
    rewards_to_pay: '紹介特典の振込',
    shop_orders_to_ship: '商品の発送',
    test_drives_today: '本日の試乗',
  },
};
