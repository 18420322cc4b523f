import type { en } from './en';

export const ja: typeof en = {
  tabs: {
    Showroom: 'ショールーム',
    Quotes: '見積もり',
    Orders: '注文',
    Shop: 'ショップ',
    MyPage: 'マイページ',
  },
  tabWithBadge: '{{label}}（{{badgeCount}}件）',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  confirm: '確定',
  delete: '削除',
  done: '完了',
  edit: '編集',
  next: '次へ',
  retry: '再試行',
  save: '保存',
  share: '共有',
  signIn: 'ログイン',
  undo: '元に戻す',
  loading: '読み込み中',
  optional: '任意',
  select: '選択してください',
  required: '入力してください',
  total: '合計',
  taxIncluded: '税込',
  copy: '{{label}}をコピー',
  copied: 'コピーしました',
  step: 'ステップ{{number}}／{{stepCount}}：{{label}}',
  imageUnavailable: '画像を表示できません',
  galleryImage: '{{label}}の画像 {{number}}／{{imageCount}}',
  previousImage: '前の画像',
  nextImage: '次の画像',
  loadFailed: '読み込めませんでした',
  offline: {
    title: 'インターネットに接続されていません',
    message: '接続が戻ると自動で読み込みます。',
    actionUnavailable: '接続が戻るとご利用いただけます',
  },
  discard: {
    title: '入力内容を破棄しますか？',
    message: '入力した内容はまだ保存されていません。',
    confirm: '破棄する',
    cancel: '入力を続ける',
  },
  recovery: {
    title: '問題が発生しました',
    message:
      '保存済みの見積もりやご注文に影響はありません。再起動してお進みください。',
    restart: '再起動',
  },
  errors: {
    network_error:
      '接続できませんでした。通信環境をご確認のうえ、もう一度お試しください。',
    timeout: '応答に時間がかかっています。もう一度お試しください。',
    unexpected_response:
      'エラーが発生しました。時間をおいて、もう一度お試しください。',
    not_found: 'お探しの情報は見つかりませんでした。',
    unauthenticated: 'もう一度ログインしてください。',
    forbidden: 'このアカウントではご利用いただけません。',
    invalid_field: '入力内容をご確認ください。',
    body_too_large: 'データが大きすぎるため送信できません。',
    version_conflict:
      '内容が更新されています。ご確認のうえ、もう一度お試しください。',
    service_unavailable:
      'ただいまご利用いただけません。しばらくしてからお試しください。',
  },
};
