import type { en } from './en';

export const ja: typeof en = {
  productName: 'Ruriコンソール',
  language: '言語',
  languageLabels: { ja: '{{label}}（日本語）', en: '{{label}}（英語）' },
  add: '追加',
  edit: '編集',
  delete: '削除',
  remove: '削除',
  save: '保存',
  cancel: 'キャンセル',
  back: '戻る',
  retry: '再試行',
  reload: '再読み込み',
  loading: '読み込み中',
  loadMore: 'さらに表示',
  loadLatest: '最新の内容を読み込む',
  loadFailed: '読み込めませんでした',
  saved: '保存しました',
  deleted: '削除しました',
  name: '名称',
  status: 'ステータス',
  amount: '金額',
  date: '日付',
  reason: '理由',
  exportCsv: 'CSV出力',
  networkError:
    'サーバーから応答がありません。通信環境を確認して、もう一度お試しください。',
  requestRefused:
    'この操作は受け付けられませんでした（エラーコード：{{code}}）。',
  invalidFieldPath: '該当する項目：{{path}}',
  email: 'メールアドレス',
  phone: '電話番号',
  accountMenu: 'アカウントメニュー',
  signOut: 'ログアウト',
  signIn: {
    tagline: '担当者コンソール',
    title: 'ログイン',
    description:
      'ログイン用のリンクと確認コードをメールでお送りします。パスワードは不要です。',
    sendLink: 'ログイン用メールを送信',
    sentTitle: 'メールをご確認ください',
    sentDescription:
      '{{email}} が担当者として登録されている場合、メールが届きます。15分以内にリンクを開くか、確認コードを入力してください。',
    code: '確認コード（6桁）',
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
    range: {
      integer: '{{min}}〜{{max}}の整数を入力してください。',
      number: '{{min}}〜{{max}}の数値を入力してください。',
    },
    yenRange: '{{min}}〜{{max}}の整数で入力してください。',
  },
  upload: {
    choose: '選択またはドロップ',
    preview: 'アップロード済みのファイル',
    modelUploaded: '3Dモデル登録済み',
    pending: 'ファイルをアップロード中です。完了してから保存してください。',
    tooLarge: 'ファイルサイズが{{maxMebibytes}} MiBを超えています。',
    image: 'PNG・JPEG・WebP',
    video: 'MP4',
    model: 'GLB',
  },
  notFoundPage: {
    title: 'ページが見つかりません',
    message: 'URLをご確認ください',
    action: '対応待ちへ戻る',
  },
  crashPage: { title: 'ページを表示できませんでした' },
  invalidFields: {
    email: 'name@example.com の形式で入力してください。',
    supportEmail: '$t(common.invalidFields.email)',
    phone: '国内の電話番号を市外局番から入力してください。',
    postcode: '7桁の郵便番号を入力してください。',
    code: 'メールに記載の6桁の数字を入力してください。',
    accountNumber: '7桁以内の数字で入力してください。',
    holderName: 'カタカナ・英数字で入力してください。',
    invoiceRegistrationNumber: 'Tに続けて13桁の数字を入力してください。',
    chassisNumber: '英数字とハイフンで入力してください。',
    fromDate: '開始日は終了日以前の日付にしてください。',
  },
  errors: {
    too_many_sign_in_requests:
      '試行回数が上限に達しました。{{retryAfterMinutes}}分後にお試しください。',
    sign_in_link_invalid: 'このリンクは無効です。',
    sign_in_link_expired: 'このリンクは有効期限が切れています。',
    sign_in_link_used: 'このリンクは使用済みです。',
    sign_in_code_incorrect:
      '確認コードが正しくありません。あと{{remainingAttemptCount}}回入力できます。',
    sign_in_code_expired:
      'この確認コードは無効になりました。リンクを再発行してください。',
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
