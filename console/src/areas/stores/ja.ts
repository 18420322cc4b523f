import type { en } from './en';

export const ja: typeof en = {
  title: '店舗',
  description:
    'ポップアップストアは最終日までアプリに表示されます。試乗枠は各店舗のページで管理します。',
  add: '店舗を追加',
  empty: '店舗はまだありません。試乗を受け付けるには店舗を追加してください。',
  editDescription:
    '変更後の期間・モデルから外れる未予約の試乗枠は削除されます。',
  deleteDescription:
    '試乗枠も削除されます。予約履歴のある店舗は削除できないため、最終日を変更してください。',
  store: '店舗',
  address: '住所',
  prefecture: '都道府県',
  latitude: '緯度',
  longitude: '経度',
  openDates: '開催期間',
  firstDate: '開始日',
  lastDate: '最終日',
  model: 'モデル',
  models: 'モデル',
  time: '時間',
  today: '今日',
  previousDay: '前の日',
  nextDay: '次の日',
  statuses: { upcoming: '開催予定', open: '開催中', closed: '終了' },
  slots: {
    generate: '試乗枠を一括作成',
    generateDescription:
      'モデル・日付・開始時刻ごとに枠を作成します。過去の時刻と作成済みの枠は除かれます。',
    generated: '試乗枠を{{createdCount}}件作成しました',
    weekdays: '曜日',
    startTimes: '開始時刻（日本時間）',
    duration: '所要時間（分）',
    capacity: '1枠あたりの予約数',
    booked: '予約数',
    full: '満席',
    empty: 'この日の試乗枠はありません',
    removeTitle: '{{time}}の試乗枠を削除しますか？',
    removeDescription:
      'この枠の予約（現在{{bookedCount}}件）はキャンセルされ、お客様にメールでお知らせします。',
  },
  bookings: {
    title: '試乗予約',
    empty: 'この日の予約はありません',
    customer: 'お客様',
    contact: '連絡先',
    deletedAccount: '退会済み',
    markAttended: '試乗済みにする',
    statuses: {
      booked: '予約済み',
      attended: '試乗済み',
      cancelled: 'キャンセル',
      slotRemoved: '店舗都合で中止',
    },
  },
  errors: {
    slot_unavailable: 'この試乗枠はすでに開始しています。',
    attendance_not_allowed:
      'この予約はキャンセル済みか、まだ試乗日になっていません。',
    store_has_bookings:
      '変更後の期間・モデルから外れる予約が{{bookingCount}}件あります。先にその試乗枠を削除してください。',
    outside_open_dates:
      '開催期間（{{openFromDate}}〜{{openToDate}}）内の日付を選んでください。',
    too_many_slots:
      '試乗枠が{{slotCount}}件になります。一度に作成できるのは{{maxSlotCount}}件までです。',
  },
  auditActions: {
    create_store: '店舗を追加',
    update_store: '店舗を編集',
    delete_store: '店舗を削除',
    generate_slots: '試乗枠を一括作成',
    remove_slot: '試乗枠を削除',
    mark_booking_attended: '予約を試乗済みに変更',
  },
};
