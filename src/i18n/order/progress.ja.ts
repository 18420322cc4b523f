import type { progressEn } from './progress.en';

export const progressJa: typeof progressEn = {
  statuses: {
    awaiting_signature: 'ご署名待ち',
    awaiting_deposit: '申込金待ち',
    confirmed: 'ご成約',
    balance_due: '残金待ち',
    paid_in_full: 'お支払い完了',
    delivery_scheduled: '納車日確定',
    delivered: '納車済み',
    cancelled: 'キャンセル済み',
  },
  actors: { customer: 'お客様のお手続き', ruri: 'Ruriが対応中' },
  dueDates: {
    deadline: '{{dueDate, dateWithWeekday}}まで',
    estimate: '{{dueDate, dateWithWeekday}}完了予定',
    exact: '{{dueDate, dateWithWeekday}}',
    past: '{{dueDate, dateWithWeekday}}を過ぎています',
  },
  expiry:
    '{{expiresAt, dateTime}}を過ぎると、ご注文は自動的にキャンセルされます。',
  nextSteps: {
    sign_contract: {
      title: '契約書へのご署名',
      message: '契約書をお読みのうえ、ご署名ください。価格は確定しています。',
    },
    pay_deposit: {
      title: '申込金のお支払い',
      message: 'お支払いでご成約となります。申込金は代金の一部に充当します。',
    },
    pay_balance: {
      title: '残金のお支払い',
      message:
        '車両の登録が完了しました。お支払い後に納車日をお選びいただけます。',
    },
    complete_transfer: {
      title: '銀行でのお振り込み',
      message:
        '期限までにお振り込みください。ご入金を確認しだい、メールでお知らせします。',
    },
    verify_payment: {
      title: 'お支払いの確認',
      message: '再度のお支払いは不要です。結果は自動で反映されます。',
    },
    send_documents: {
      title: '登録書類のご郵送',
      message:
        'お車の登録に3点の書類が必要です。取得方法はリストでご案内しています。',
    },
    resend_documents: {
      title: '登録書類の再提出',
      message:
        'お送りいただいた書類に不備がありました。理由をリストでご確認ください。',
    },
    check_documents: {
      title: '登録書類の確認',
      message: 'すべての書類を確認しましたら、メールでお知らせします。',
    },
    register_vehicle: {
      title: '車両の手配と登録',
      message: '登録が完了しましたら、残金についてメールでご案内します。',
    },
    set_up_delivery: {
      title: '納車の場所と日時の指定',
      message: '納車をご希望の場所と日時をお選びください。',
    },
    schedule_delivery: {
      title: '納車日の調整',
      message: '日程が確定するまでは、ご希望を変更できます。',
    },
    deliver_vehicle: {
      title: 'お車のお届け',
      message: '当日はドライバーからお電話します。運転免許証をご用意ください。',
    },
    inspect_vehicle: {
      title: 'お車の点検',
      message:
        'お車が届きましたら、リストに沿ってご確認のうえ、お気づきの点をお知らせください。',
    },
    resolve_defects: {
      title: '不具合への対応',
      message: '対応の日程について、担当者よりご連絡します。',
    },
    add_payout_account: {
      title: '受取口座のご登録',
      message: 'ご返金のお振り込み先として、ご本人名義の口座をご登録ください。',
    },
    decide_refund: {
      title: 'ご返金額の確認',
      message: '金額が決まりましたら、メールでお知らせします。',
    },
    pay_refund: {
      title: 'ご返金のお振り込み',
      message: 'お振り込みが完了しましたら、メールでお知らせします。',
    },
  },
  actions: {
    sign_contract: '契約書を確認する',
    pay_deposit: '申込金を支払う',
    pay_balance: '残金を支払う',
    complete_transfer: '振込先を確認',
    send_documents: '必要書類を確認する',
    resend_documents: '必要書類を確認する',
    set_up_delivery: '納車を設定する',
    inspect_vehicle: '点検を始める',
    add_payout_account: '受取口座を登録',
  },
  timeline: {
    title: 'ご注文の状況',
    current: '次のステップ',
    steps: {
      awaiting_signature: 'ご注文',
      awaiting_deposit: 'ご署名',
      confirmed: '申込金',
      balance_due: '車両登録',
      paid_in_full: '残金',
      delivery_scheduled: '納車日の確定',
      delivered: '納車',
      cancelled: 'キャンセル',
    },
  },
  celebrations: {
    confirmed: {
      title: '{{modelName, localized}}のご成約\nありがとうございます',
      message: '申込金を確認しました。\nお車の準備を始めます。',
    },
    delivered: {
      title: '{{modelName, localized}}のご納車\nおめでとうございます',
      message: '新しい毎日をお楽しみください。',
    },
  },
};
