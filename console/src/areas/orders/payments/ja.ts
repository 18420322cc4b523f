import type { en } from './en';

export const ja: typeof en = {
  futureDate: '未来の日付は指定できません。',
  paymentKind: {
    deposit: '申込金',
    balance: '残金',
    shop: 'ショップ',
  },
  paymentMethod: {
    card: 'カード',
    bank_transfer: '銀行振込',
    none: '未選択',
  },
  paymentStatus: {
    pending: '入金待ち',
    succeeded: '完了',
    failed: '不成立',
    refunded: '返金済み',
  },
  failureReason: {
    declined: 'カード不承認',
    abandoned: 'お客様が取りやめ',
    cancelled_by_operator: '担当者が取り消し',
    order_cancelled: '注文キャンセル',
  },
  refundStatus: {
    to_decide: '判断待ち',
    approved: '振込待ち',
    paid: '返金済み',
    declined: '返金なし',
  },
  payments: {
    title: 'お支払い',
    empty: 'お支払いはまだ開始されていません',
    kind: '種別',
    method: '支払方法',
    remaining: '請求残額',
  },
  record: {
    label: '入金を記録',
    amount: '入金額',
    remainingHint:
      '請求残額は{{amount}}です。不足する場合は一部入金、超過分は返金の対象になります。',
    excessHint: '請求中の金額に充当し、超過分は返金の対象になります。',
    date: '入金日',
    dateHint:
      '明細の取込で二重計上されないよう、銀行の入金日を入力してください。',
    note: '備考',
    success: '入金を記録しました',
  },
  reverse: {
    label: '取り消す',
    title: '{{amount}}の入金を取り消す',
    description:
      '注文は入金前のステータスに戻ります。お客様にお知らせしますが、理由は表示されません。',
    success: '入金を取り消しました',
  },
  ledger: {
    title: '入出金台帳',
    entry: '区分',
    receipt: '入金',
    reversal: '入金取消',
    refund: '返金',
    provider: 'カード',
    operator: '手入力',
    statement: '銀行明細',
    export: '台帳を出力',
    exportDescription:
      '期間内の入金・入金取消・返金を、Excelで開けるCSVで出力します。',
    fromDate: '開始日',
    toDate: '終了日',
  },
  transfers: {
    title: '入金待ち',
    description:
      '入金が完了していない銀行振込です。期限を過ぎても自動では取り消されません。',
    all: 'すべて',
    overdue: '期限超過',
    payer: '振込依頼人名・照会番号',
    deadline: '振込期限',
    empty: '該当する振込はありません',
    summary: '照会番号 {{referenceNumber}}、請求残額 {{amount}}',
    extend: '延長',
    extendTitle: '振込期限を延長',
    extendDescription:
      '振込期限を7日後に延長し、お客様に振込先を再度ご案内します。',
    cancel: '取消',
    cancelTitle: '振込を取り消す',
    cancelDescription:
      'お客様にお知らせします。お支払いはやり直せます。一部入金がある場合は、返金の判断待ちになります。',
  },
  payout: {
    label: '振込済みにする',
    description:
      '{{amount}}を振り込んだ後に記録してください。お客様にはメールでお知らせします。',
    account: '受取口座',
    noAccount: '口座未登録',
    date: '振込日',
    success: '振込を記録しました',
  },
  refunds: {
    title: '返金',
    description:
      'キャンセルや過入金による返金です。返金額を判断し、振込後に記録します。',
    empty: '該当する返金はありません',
    decide: '判断する',
    decideTitle: '{{amount}}の返金を判断',
    decideDescription:
      '契約の条件に沿って判断してください。決定後は変更できず、お客様にお知らせします。',
    confirm: '決定する',
    full: '全額を返金',
    partial: '一部を返金',
    none: '返金しない',
    approvedAmount: '返金額',
    outOf: '対象額 {{amount}}',
  },
  rewards: {
    title: '紹介特典',
    description:
      '紹介された注文の納車時に、紹介した方と紹介された方の特典が確定します。',
    unpaid: '振込待ち',
    paid: '振込済み',
    empty: '該当する特典はありません',
    referrer: '紹介した方',
    referee: '紹介された方',
    deletedAccount: '退会済み',
  },
};
