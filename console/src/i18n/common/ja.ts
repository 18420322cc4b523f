import type { en } from './en';

export const ja: typeof en = {
  productName: 'Ruri コンソール',
  language: '言語',
  japanese: '日本語',
  english: '英語',
  add: '追加',
  edit: '編集',
  delete: '削除',
  remove: '削除',
  save: '保存',
  cancel: 'キャンセル',
  close: '閉じる',
  back: '戻る',
  retry: '再試行',
  reload: '再読み込み',
  loading: '読み込み中',
  loadMore: 'さらに表示',
  loadLatest: '最新の内容を読み込む',
  loadFailed: '読み込めませんでした',
  saved: '保存しました',
  deleted: '削除しました',
  all: 'すべて',
  name: '名称',
  status: 'ステータス',
  amount: '金額',
  date: '日付',
  reason: '理由',
  actions: '操作',
  exportCsv: 'CSV出力',
  networkError:
    'サーバーから応答がありません。通信環境を確認して、もう一度お試しください。',
  requestRefused: 'この操作は受け付けられませんでした：{{detail}}',
  email: 'メールアドレス',
  phone: '電話番号',
  accountMenu: 'アカウントメニュー',
  signOut: 'ログアウト',
  signIn: {
    tagline: '担当者コンソール',
    title: 'ログイン',
    description:
      'ログイン用のリンクとコードをメールでお送りします。パスワードは不要です。',
    sendLink: 'ログインリンクを送信',
    sentTitle: 'メールをご確認ください',
    sentDescription:
      '{{email}} が担当者として登録されている場合、メールが届きます。15分以内にリンクを開くか、コードを入力してください。',
    code: '6桁のコード',
    requestAgain: 'リンクを再発行する',
    linkDescription: 'この端末でコンソールにログインします。',
  },
  menu: {
    label: 'メインメニュー',
    sales: '販売',
    finance: '経理',
    catalogue: 'カタログ',
    testDrives: '試乗',
    shop: 'ショップ',
    administration: '管理',
  },
  discard: {
    title: '変更を破棄しますか？',
    confirm: '破棄する',
    cancel: '編集を続ける',
  },
  validation: {
    required: '必須項目です。',
    maxLength: '{{maxLength}}文字以内で入力してください。',
    yenRange: '{{min}}〜{{max}}の整数で入力してください。',
  },
  upload: {
    choose: 'ファイルを選択またはドロップ',
    preview: 'アップロード済みのファイル',
    modelUploaded: '3Dモデル登録済み',
    tooLarge: 'ファイルサイズが{{maxMebibytes}} MiBを超えています。',
    image: 'PNG・JPEG・WebP',
    video: 'MP4',
    model: 'GLB',
  },
  notFoundPage: {
    title: 'ページが見つかりません',
    action: '対応待ちへ戻る',
  },
  crashPage: { title: 'ページを表示できませんでした' },
  errors: {
    too_many_sign_in_requests:
      '試行回数が上限に達しました。{{retryAfterMinutes}}分後にお試しください。',
    sign_in_link_invalid: 'このリンクは無効です。',
    sign_in_link_expired: 'このリンクは有効期限が切れています。',
    sign_in_link_used: 'このリンクは使用済みです。',
    sign_in_code_incorrect:
      'コードが正しくありません。あと{{remainingAttemptCount}}回入力できます。',
    sign_in_code_expired:
      'このコードは無効になりました。リンクを再発行してください。',
    malformed_request:
      'リクエストを読み取れませんでした。再読み込みしてお試しください。',
    invalid_field: '入力内容が正しくありません。',
    body_too_large: 'サイズが大きすぎるため送信できません。',
    unauthenticated:
      'セッションの有効期限が切れました。もう一度ログインしてください。',
    forbidden: 'この操作は担当者のみ行えます。',
    not_found: 'データが見つかりません。削除された可能性があります。',
    method_not_allowed:
      'コンソールが更新されています。ページを再読み込みしてください。',
    version_conflict:
      '編集中に他の担当者がこのデータを更新したため、変更は保存されませんでした。',
    record_in_use: 'このデータは使用中のため削除できません。',
    service_unavailable:
      '一時的に利用できません。しばらくしてからお試しください。',
    internal_error: 'エラーが発生しました。もう一度お試しください。',
  },
};
