import type { en } from './en';

export const ja: typeof en = {
  signIn: {
    title: 'Ruriへようこそ',
    message: 'パスワードなしでログイン・新規登録',
    email: 'メールアドレス',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'name@example.com の形式で入力してください',
    sendLink: 'ログイン用メールを送信',
    enterCode: '確認コードを入力',
    or: 'または',
    apple: 'Appleでサインイン',
    google: 'Googleでログイン',
    providerFailed:
      'ログインできませんでした。もう一度お試しいただくか、メールアドレスをご利用ください。',
    consent: '続行すると、以下に同意したことになります。',
  },
  code: {
    title: 'メールをご確認ください',
    message: 'メール内のリンクを開くか、\n6桁の確認コードを入力してください。',
    sentTo: '送信先',
    editEmail: 'メールアドレスを編集',
    label: '確認コード',
    resend: 'メールを再送信',
    resendIn: '再送信まで{{seconds}}秒',
    resent: 'メールを再送信しました',
    hint: '届かない場合は、\n迷惑メールフォルダをご確認ください。',
  },
  link: {
    verifying: 'ログインしています…',
    failed: 'ログインできませんでした',
    sign_in_link_expired: 'このリンクは期限切れです',
    sign_in_link_used: 'このリンクは使用済みです',
    sign_in_link_invalid: 'このリンクは無効です',
    requestNew: '新しいリンクを受け取る',
    alreadySignedIn: 'すでにログインしています',
    stay: 'このまま続ける',
    switchAccount: 'アカウントを切り替える',
  },
  errors: {
    too_many_sign_in_requests:
      '送信の上限に達しました。\n最新のメールを使うか、\n{{retryAfterMinutes}}分後にお試しください。',
    sign_in_link_expired: 'リンクの有効期限は15分です。',
    sign_in_link_used: 'リンクと確認コードは1回のみ有効です。',
    sign_in_link_invalid:
      'リンクが途中で切れているか、\n古い可能性があります。',
    sign_in_code_incorrect:
      '確認コードが正しくありません（あと{{remainingAttemptCount}}回）',
    sign_in_code_expired:
      'この確認コードは使えなくなりました。メールを再送信してください。',
    identity_provider_disabled:
      'この方法は現在ご利用いただけません。メールアドレスでログインしてください。',
    identity_token_invalid:
      'アカウントを確認できませんでした。もう一度お試しください。',
    identity_needs_email_sign_in:
      'アカウント保護のため、メールアドレスでログインしてください。',
  },
};
