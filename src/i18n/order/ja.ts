import { checklistsJa } from './checklists.ja';
import { checkoutJa } from './checkout.ja';
import type { en } from './en';
import { progressJa } from './progress.ja';

export const ja: typeof en = {
  ...checklistsJa,
  ...checkoutJa,
  ...progressJa,
  detailTitle: 'ご注文の詳細',
  signInToSeeOrder: 'ご注文を確認するには\nログインしてください',
  notFound: {
    title: 'ご注文が見つかりません',
    message: 'ご注文時のアカウントで\nログインしているかご確認ください。',
    action: 'ご注文の一覧へ',
  },
  finalPrice: 'お支払い総額',
  priceDetails: '金額の内訳',
  paymentKinds: { deposit: '申込金', balance: '残金' },
  list: {
    title: 'ご注文',
    empty: 'ご注文はまだありません',
    signedOut: 'ログインしてご注文を確認',
    introduction: 'ご署名から納車までの状況を\nこちらでご確認いただけます。',
  },
  payments: { title: 'お支払い', paid: 'お支払い済み', due: 'お支払い残額' },
  information: {
    title: 'ご注文情報',
    orderNumber: '注文番号',
    chassisNumber: '車台番号',
    support: 'サポートに問い合わせる',
  },
  contract: {
    title: '契約書',
  },
  cancel: {
    open: 'この注文をキャンセル',
    title: 'キャンセルしますか？',
    message: 'この操作は取り消せません。再注文は、その時点の価格になります。',
    refund:
      'お支払い済みの{{paidJpy, yen}}は、規約に基づきご返金額を決定します。全額をご返金できない場合があります。',
    nothingPaid: 'ご入金はまだないため、ご返金は発生しません。',
    payment:
      'お手続き中のお支払いは中止されます。行き違いのご入金は、確認のうえご返金額を決定します。',
    referral: '紹介特典は無効になります。',
    reason: 'キャンセルの理由',
    confirm: 'キャンセルを確定する',
    keep: '注文を続ける',
    done: 'ご注文をキャンセルしました',
    givenReason: '理由：{{reason}}',
    actors: {
      customer: '{{cancelledAt, date}}にキャンセルを承りました。',
      operator: '{{cancelledAt, date}}にRuriにて\nキャンセルいたしました。',
      system: '{{cancelledAt, date}}に期限切れで\nキャンセルとなりました。',
    },
  },
  delivery: {
    title: '納車',
    setupTitle: '納車の設定',
    choose: '場所と日時を選ぶ',
    chooseHint: 'ご希望の場所へお届け',
    edit: '納車の設定を変更',
    when: '日時',
    where: '場所',
    quotedTo: '〒{{postcode}}までの輸送費は、総額に含まれています。',
    date: 'ご希望日',
    earliestDates: '直近の納車可能日',
    datesLater:
      'ご希望日は全額のお支払い後にお選びいただけます。最短でお支払いの14日後です。',
    closed:
      '{{closedDate, monthDayWithWeekday}}は納車をお休みしています。\n別の日をお選びください。',
    band: '時間帯',
    bands: { am: '午前', pm: '午後', evening: '夕方' },
    dateNotes: {
      missing: 'ご希望日は未定です',
      preferred: 'ご希望の日時',
      confirmed: '確定した日時',
    },
    useSavedAddress: '登録済みの住所を使う',
    savedAddresses: '登録済みの住所',
    phone: '当日のご連絡先',
    phoneHint: '当日、ドライバーからこの番号にお電話します。',
    saved: '納車のご希望を保存しました',
    locked: '納車の設定は変更できません',
    lockedMessage: '日時や場所の変更は、\nサポートまでご連絡ください。',
    map: {
      label: '納車場所の地図',
      pin: '納車場所',
      hint: '地図のタップで場所を指定できます（任意）',
      pinned: '場所を指定しました。地図をタップすると変更できます。',
      removePin: 'ピンを削除',
      locationDenied: '位置情報がオフです。住所をご入力ください。',
      tileError: '地図を読み込めませんでした。住所をご入力ください。',
    },
  },
  errors: {
    invalid_order_status:
      'ご注文の状況が変わったため、この操作はできなくなりました。',
    order_total_changed:
      '総額が{{totalJpy, yen}}に変わったため、ご注文は確定していません。ご確認のうえ、あらためてご注文ください。',
    order_total_below_deposit:
      'このお見積もりではご注文いただけません。サポートまでご連絡ください。',
    contract_hash_mismatch:
      '契約書を正しく読み込めませんでした。戻ってから開き直してください。',
    signed_name_mismatch: 'ご登録どおりにご入力ください：{{registeredName}}',
    signature_blank: 'もう少し大きくご署名ください。',
    signature_invalid: '読み取れませんでした。クリアして書き直してください。',
    signature_too_large: 'データが大きすぎます。クリアして書き直してください。',
    delivery_date_unavailable:
      'この日は納車できなくなりました。別の日をお選びください。',
    delivery_band_more_expensive:
      'この地域への輸送費は、ご注文時より{{differenceJpy, yen}}高くなります。変更はサポート（{{supportPhone}}、{{supportEmail}}）までご連絡ください。',
    invalid_document_status: 'この書類はすでに受領しています。',
    inspection_not_open:
      '点検は送信済みか、受付を終了しています。サポートへお問い合わせください。',
    point_outside_japan:
      '地図のピンが日本国外にあります。ピンを移動するか削除してください。',
    referral_code_unknown: 'この紹介コードは見つかりません',
    referral_code_own: 'ご自身のコードはご利用いただけません',
    referral_not_first_order:
      '紹介コードは初めてのご注文でのみご利用いただけます',
  },
};
