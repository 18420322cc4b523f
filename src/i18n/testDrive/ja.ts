import type { en } from './en';

export const ja: typeof en = {
  model: 'モデル',
  period: '{{startsAt, time}}〜{{endsAt, time}}',
  statuses: {
    booked: '予約済み',
    attended: '試乗済み',
    cancelled: 'キャンセル済み',
    ended: '終了',
  },
  stores: {
    title: '試乗予約',
    map: '店舗の地図',
    mapFailed: '地図を読み込めませんでした。一覧から店舗をお選びください。',
    filter: 'モデルで絞り込む',
    allModels: 'すべて',
    byDistance: '現在地から近い順',
    byPrefecture: '都道府県順（北から）',
    openDates: '{{fromDate, monthDay}}〜{{toDate, monthDay}} 開催',
    noneForModel:
      '現在、このモデルに試乗できる店舗はありません。ほかのモデルをお選びください。',
    empty: '開催中の店舗はありません',
    emptyMessage:
      'ポップアップストアの日程が\n決まりしだい、こちらでご案内します。',
  },
  sheet: {
    date: '日付',
    openCalendar: 'カレンダーから選ぶ',
    time: '時間（日本時間）',
    seatsLeft: '残り{{seatCount}}枠',
    full: '満枠',
    noSlots:
      '現在、このモデルの試乗枠はありません。ほかのモデルか店舗をお選びください。',
    noSlotsOnDate: 'この日の試乗枠はありません。ほかの日をお選びください。',
    summary:
      '{{startsAt, monthDayWithWeekday}} {{startsAt, time}}〜{{endsAt, time}}',
    alreadyBooked: 'この日はご予約があります',
    alreadyBookedMessage:
      '{{startsAt, time}}　{{storeName}}\n試乗は1日1回までです。',
    viewBooking: 'ご予約内容を見る',
    confirm: '予約を確定',
    signInAndConfirm: 'ログインして予約する',
  },
  bookings: {
    title: '予約一覧',
    upcoming: '今後の予約',
    past: '過去の予約・キャンセル',
    book: '試乗を予約する',
    empty: '試乗のご予約はありません',
    emptyMessage:
      'お近くのポップアップストアで、\nRuriの走りをお試しください。',
    signedOut: 'ご予約を確認するには\nログインしてください',
  },
  booking: {
    title: 'ご予約内容',
    confirmed: 'ご予約を承りました',
    confirmedMessage:
      'カレンダー用ファイルを添えて、確認メールをお送りしました。',
    japanTime: '日本時間',
    store: '店舗',
    bringLicence: '当日は運転免許証をお持ちください。',
    cancellableUntil:
      '{{cancellationClosesAt, monthDay}} {{cancellationClosesAt, time}}までキャンセル可',
    cancellationDeadline:
      'キャンセルは開始の2時間前まで承ります。\n期限：{{cancellationClosesAt, monthDay}} {{cancellationClosesAt, time}}',
    cancellationRule: 'キャンセルは開始の2時間前までです',
    cancel: '予約をキャンセル',
    cancelTitle: 'キャンセルしますか？',
    cancelMessage:
      '{{startsAt, monthDayWithWeekday}} {{startsAt, time}}、{{storeName}}でのご予約をキャンセルします。',
    cancelConfirm: '予約をキャンセルする',
    keep: 'キャンセルしない',
    cancelled: 'ご予約をキャンセルしました',
    cancelledByStore:
      '申し訳ございません。店舗の都合により中止となりました。ほかの日時をお選びください。',
    bookAgain: 'もう一度予約する',
  },
  errors: {
    slot_full: 'この時間は満枠になりました。ほかの時間をお選びください。',
    slot_unavailable:
      'この時間の受付は終了しました。ほかの時間をお選びください。',
    booking_exists_on_date:
      '{{date, monthDay}}はすでにご予約があります。試乗は1日1回までです。',
    cancellation_closed:
      'キャンセルは開始の2時間前までのため、このご予約はキャンセルできません。',
  },
};
