import type { en } from './en';

export const ja: typeof en = {
  title: 'ショップ',
  introduction: 'ドライブにも、毎日の暮らしにも。',
  browse: 'ショップを見る',
  empty: '販売中の商品はありません',
  category: 'カテゴリー',
  categories: {
    all: 'すべて',
    car_goods: 'カー用品',
    lifestyle: '生活雑貨',
    apparel: 'アパレル',
    collectibles: 'コレクション',
  },
  soldOut: '売り切れ',
  lowStock: '残り{{stock}}点',
  items: 'ご注文の商品',
  subtotal_one: '小計（{{count}}点）',
  subtotal_other: '小計（{{count}}点）',
  shipping: '送料',
  free: '無料',
  total: '合計（税込）',
  destination: 'お届け先',
  quantity: {
    label: '数量',
    value: '数量：{{quantity}}',
    increase: '{{productName}}の数量を増やす',
    decrease: '{{productName}}の数量を減らす',
    stockCap: '在庫の都合により、\nご注文は{{maxQuantity}}点までとなります。',
    orderCap: '同じ商品は{{maxQuantity}}点までご注文いただけます。',
  },
  product: {
    price: '価格（税込）',
    addToCart: 'カートに入れる',
    added: 'カートに入れました',
    viewCart: 'カートへ',
    inCart: 'カートに{{quantity}}点',
    unavailable: 'この商品は販売を終了しました',
    shippingFee: '送料は全国一律{{shippingJpy, yen}}',
    freeShipping: '全国送料無料',
    returns: 'キャンセル・返品について',
  },
  cart: {
    title: 'カート',
    open_one: 'カート、{{count}}点',
    open_other: 'カート、{{count}}点',
    empty: 'カートに商品がありません',
    checkOut: 'レジに進む',
    remove: '{{productName}}を削除',
    removed: '{{productName}}を削除しました',
    unavailable: 'ご注文には含まれません',
    quantityReduced: '残り{{quantity}}点のため、数量を変更しました。',
    priceChanged:
      '価格が{{previousPriceJpy, yen}}から{{priceJpy, yen}}に変わりました。',
  },
  checkout: {
    title: 'ご注文内容の確認',
    signedOut: 'ご注文を続けるには\nログインしてください',
    newAddress: '新しい住所に届ける',
    saveAddress: 'この住所を登録する',
    addressNotSaved:
      'ご注文は承りましたが、住所を登録できませんでした。{{cause}}',
    recipientName: 'お受取人のお名前',
    viewOrders: 'ショップの注文を見る',
    placeOrder: '注文を確定',
    agreement:
      '注文を確定すると、上記の条件に同意したものとみなされます。お支払い方法は次の画面でお選びいただけます。',
    shortfall:
      '在庫が不足したため、{{productNames}}をカートから削除しました。ご請求は発生していません。',
  },
  orders: {
    title: 'ショップの注文',
    detailTitle: 'ご注文の詳細',
    empty: 'ご注文はまだありません',
    signedOut: 'ご注文を確認するには\nログインしてください',
    unpaid:
      'お支払い前のご注文があります。\nお取り置きは{{expiresAt, time}}までです。',
    view: 'ご注文を見る',
    otherItems_one: 'ほか{{count}}点',
    otherItems_other: 'ほか{{count}}点',
    pay: 'お支払いに進む',
    reorder: 'もう一度カートに入れる',
    trackingNumber: '{{carrier}}のお問い合わせ番号',
    cancelledReason: '理由：{{reason}}',
    information: 'ご注文情報',
    number: '注文番号',
    times: {
      createdAt: 'ご注文',
      paidAt: 'ご入金',
      shippedAt: '発送',
      deliveredAt: 'お届け',
      cancelledAt: 'キャンセル',
    },
    support: 'ご注文のお問い合わせ',
  },
  steps: { awaiting_payment: 'お支払い', paid: '発送準備', shipped: 'お届け' },
  states: {
    awaiting_payment: {
      label: 'お支払い待ち',
      title: '商品をお取り置きしています',
      message:
        'お支払い手続きは{{expiresAt, time}}までです。\n期限後はキャンセルとなります。',
    },
    payment_declined: {
      label: 'お支払い未完了',
      title: 'お支払いが完了していません',
      message:
        'ご請求は発生していません。\nお取り置きは{{expiresAt, time}}までです。',
    },
    card_pending: {
      label: 'お支払い確認中',
      title: 'お支払いを確認しています',
      message: '再度のお支払いは不要です。\n商品はお取り置きしています。',
      action: 'お支払い状況を確認する',
    },
    transfer_pending: {
      label: 'お振り込み待ち',
      title: 'お振り込みのお願い',
      message:
        '{{dueAt, dateTime}}までに\n{{remainingJpy, yen}}をお振り込みください。\nご入金の確認後に発送します。',
      action: '振込先を確認',
    },
    paid: {
      label: '発送準備中',
      title: 'ご注文ありがとうございます',
      message: 'お支払いを確認しました。\n発送時にメールでお知らせします。',
    },
    shipped: {
      label: '発送済み',
      title: '商品を発送しました',
      message: '配送状況は、お問い合わせ番号で\n配送業者にご確認いただけます。',
    },
    delivered: {
      label: 'お届け済み',
      title: '商品をお届けしました',
      message:
        'お買い上げありがとうございます。\n不具合があればご連絡ください。',
    },
    cancelled: {
      label: 'キャンセル済み',
      title: 'キャンセル済みのご注文',
      message: '商品は発送されません。',
    },
    expired: {
      label: '期限切れ',
      title: 'お支払いの期限が過ぎました',
      message: 'ご注文はキャンセルされました。\nあらためてご注文いただけます。',
    },
  },
  cancel: {
    open: 'この注文をキャンセル',
    title: 'キャンセルしますか？',
    refund:
      'お支払い済みの{{paidJpy, yen}}について、受取口座へのご返金手続きを進めます。',
    nothingPaid:
      '商品のお取り置きを解除します。ご入金が行き違いになった場合は、ご返金いたします。',
    confirm: '注文をキャンセルする',
    keep: 'キャンセルしない',
  },
  errors: {
    shop_total_changed:
      '合計金額が{{totalJpy, yen}}に変わりました。ご確認のうえ、もう一度注文を確定してください。',
    too_many_unpaid_shop_orders:
      'お支払い前のご注文が{{maxCount}}件あります。先にお支払いいただくか、キャンセルしてください。',
    invalid_shop_order_status:
      'このご注文は発送済みのため、キャンセルできません。',
  },
};
