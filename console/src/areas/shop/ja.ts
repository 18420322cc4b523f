import type { en } from './en';

export const ja: typeof en = {
  categories: {
    car_goods: 'カー用品',
    lifestyle: '生活雑貨',
    apparel: 'アパレル',
    collectibles: 'コレクション',
  },
  products: {
    title: '商品',
    description:
      'アプリのショップに新しい順で表示されます。変更しても、既存の注文には影響しません。',
    empty: '商品はまだありません。最初の商品を追加してください。',
    add: '商品を追加',
    addDescription:
      '在庫を調整するまで、新しい商品は「売り切れ」と表示されます。',
    descriptionField: '説明',
    category: 'カテゴリー',
    price: '価格（税込）',
    images: '画像',
    image: '画像{{number}}',
    imagesHint:
      '背景が透明な正方形の画像を使います。1枚目が一覧に表示されます。',
    onSale: '販売中',
    soldOut: '売り切れ',
    hidden: '非表示',
  },
  stock: {
    title: '在庫',
    adjust: '在庫を調整',
    description:
      '現在の在庫は{{stock}}点です。注文で引き当て済みの数は含みません。',
    change: '増減数',
    changeHint: '例：入荷なら 20、破損なら -1',
  },
  shippingFee: {
    title: '送料',
    current: '送料は1注文につき全国一律{{amount}}です。',
    unset: '送料を設定するまで、お客様は注文できません。',
    edit: '送料を設定',
    description:
      '既存の注文の送料は変わりません。送料無料にするには 0 を入力します。',
    amount: '送料（税込）',
  },
  orders: {
    title: 'ショップの注文',
    description: '入金済みの注文を発送し、お届けまで管理します。',
    search: '注文番号・氏名・電話番号・メールアドレス（完全一致）',
    empty: 'ショップの注文はまだありません',
    items: '商品',
    destination: 'お届け先',
    carrier: '配送業者',
    trackingNumber: 'お問い合わせ番号',
    expiry:
      '{{time}}までに支払いの手続きがない場合、自動的にキャンセルされます。',
  },
  status: {
    awaiting_payment: 'お支払い待ち',
    paid: '発送待ち',
    shipped: '発送済み',
    delivered: 'お届け済み',
    cancelled: 'キャンセル',
  },
  steps: {
    createdAt: '注文',
    paidAt: '入金',
    shippedAt: '発送',
    deliveredAt: 'お届け',
  },
  cancelledBy: {
    customer: 'お客様がキャンセルしました（{{time}}）。',
    operator: '担当者がキャンセルしました（{{time}}）。',
    system: '支払いがないまま期限が過ぎました（{{time}}）。',
  },
  ship: {
    label: '発送する',
    description:
      '配送業者とお問い合わせ番号を、メールとアプリでお客様にお知らせします。',
    trackingHint: '英数字で入力します。空白とハイフンは無視されます。',
    success: '発送済みにしました',
  },
  correct: { label: '配送情報を訂正', success: '配送情報を訂正しました' },
  deliver: {
    label: 'お届け済みにする',
    description:
      '配送業者で配達完了を確認してから操作してください。お客様にはメールでお知らせします。この操作は取り消せません。',
    success: 'お届け済みにしました',
  },
  cancel: {
    unpaid: '商品は在庫に戻り、理由はお客様に表示されます。',
    paid: '商品は在庫に戻り、理由はお客様に表示されます。入金済みの{{amount}}は、返金の判断待ちになります。',
  },
  errors: {
    invalid_shop_order_status:
      '注文のステータスが変わったため、この操作はできません。',
    stock_out_of_range:
      '現在の在庫は{{stock}}点です。調整後の在庫は0〜{{maxStock}}点にしてください。',
    product_has_orders:
      '注文のある商品は削除できません。編集で「販売中」をオフにしてください。',
  },
  auditActions: {
    create_product: '商品を追加',
    update_product: '商品を編集',
    delete_product: '商品を削除',
    adjust_stock: '在庫を調整',
    ship_shop_order: 'ショップの注文を発送',
    deliver_shop_order: 'ショップの注文をお届け済みに変更',
    cancel_shop_order_as_operator: 'ショップの注文をキャンセル',
  },
};
