import type { en } from './en';

export const ja: typeof en = {
  targetNumber: '注文番号 {{number}}',
  method: 'お支払い方法',
  methods: { card: 'カード', bank_transfer: '銀行振込' },
  statuses: {
    pending: '確認待ち',
    succeeded: 'お支払い済み',
    failed: '未完了',
    refunded: '返金済み',
  },
  payAmount: '{{amountJpy, yen}}を支払う',
  startTransfer: '振込先を表示する',
  dismiss: '閉じる',
  chooseMethod: 'お支払い方法を選ぶ',
  safeToRetry: '二重のご請求は発生しません。',
  transfer: {
    title: '銀行振込',
    description: '銀行アプリやATMから',
    amount: 'お振込金額',
    referenceNumber: '照会番号',
    deadline: 'お振込期限',
    account: 'お振込先',
    holderName: '口座名義',
    payerName: '振込依頼人名には、お名前の前に照会番号をご入力ください。',
    partlyReceived: '{{receivedJpy, yen}}を受領しました。',
    note: '複数回に分けてお振り込みいただけます。振込手数料はお客様のご負担となります。ご入金を確認しましたら、メールでお知らせします。',
  },
  abandon: {
    action: 'この振込を取りやめる',
    title: 'お振り込みはまだですか？',
    message:
      'すでにお振り込み済みの場合は、取りやめずに確認のメールをお待ちください。取りやめても、ご注文はキャンセルされません。',
    keep: '振込を続ける',
  },
  results: {
    pending: {
      title: 'お支払いを確認しています',
      message:
        '再度のお支払いは不要です。この画面を閉じても、結果はご注文に自動で反映されます。',
    },
    succeeded: {
      title: 'お支払いが完了しました',
      message: 'ありがとうございます。',
    },
    refunded: {
      title: '返金済みです',
      message: 'このお支払いは返金が完了しています。',
    },
    declined: {
      title: 'カードが承認されませんでした',
      message:
        'ご請求は発生していません。\n別のカードか銀行振込をお試しください。',
    },
    abandoned: {
      title: '振込を取りやめました',
      message: 'ご注文はそのままです。\nお支払い方法をお選びください。',
    },
    cancelled_by_operator: {
      title: 'Ruriがこのお支払いを取り消しました',
      message: 'ご注文はそのままです。あらためてお手続きください。',
    },
    order_cancelled: {
      title: 'このご注文はキャンセルされました',
      message: 'お支払いの必要はありません。',
    },
  },
  refunds: {
    title: 'ご返金',
    statuses: {
      to_decide: '確認中',
      approved: '返金予定',
      declined: '返金対象外',
      paid: '返金済み',
    },
    messages: {
      to_decide: '規約に基づき、ご返金額を確認しています。',
      approved: 'ご登録の口座へお振り込みします。',
      declined: 'このお支払いはご返金の対象外です。',
      paid: 'お振込日：{{paidDate, date}}',
    },
    partOf: 'ご入金額：{{amountJpy, yen}}',
    accountNeeded: 'ご返金のお振り込み先をご登録ください。',
    addAccount: '受取口座を登録',
  },
  errors: {
    payment_not_due: '現在、このご注文でお支払いいただく金額はありません。',
    payment_method_unavailable:
      'このお支払い方法はご利用いただけません。別の方法をお選びください。',
    payment_method_conflict: 'このお支払いは、別の方法でお手続き中です。',
    idempotency_key_reused:
      'このお手続きはすでに受け付けています。ご注文の状況をご確認ください。',
    payment_not_pending: 'このお支払いはすでに終了しています。',
    payment_in_progress:
      'お支払いを確認中です。しばらくしてからお試しください。',
    transfer_partly_received:
      'すでに{{receivedJpy, yen}}のご入金があるため、この振込は取りやめられません。',
  },
};
