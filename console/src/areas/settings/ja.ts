import type { en } from './en';

export const ja: typeof en = {
  title: '設定',
  description: 'アプリ、契約書、メールでお客様に表示される内容です。',
  unset: '未設定',
  documentText: '本文',
  documentHint: '行頭に「# 」を付けると見出しになります。',
  seller: {
    title: '販売者情報',
    description:
      '特定商取引法に基づく表記、契約書、請求書、入金のお知らせに表示されます。',
    name: '会社名',
    address: '所在地',
    representative: '代表者',
    registrationNumber: '適格請求書発行事業者の登録番号',
    registrationNumberHint: 'Tと13桁の数字',
    supportEmail: 'お問い合わせ用メールアドレス',
    supportHours: '受付時間',
  },
  bankAccount: {
    title: '振込先口座',
    description:
      'お客様にお振り込みいただく口座です。変更は、入金待ちの振込にも反映されます。',
    bankName: '金融機関名',
    branchName: '支店名',
    accountType: '預金種目',
    ordinary: '普通',
    current: '当座',
    accountNumber: '口座番号',
    accountNumberHint: '7桁の数字',
    holderName: '口座名義',
    holderNameHint: '金融機関に登録されているカナ名義',
  },
  terms: {
    title: '利用規約',
    description:
      '変更は新しい注文から適用されます。作成済みの契約書は変わりません。',
  },
  privacyPolicy: {
    title: 'プライバシーポリシー',
    description: 'アプリのマイページに表示されます。',
  },
  sellerNotice: {
    title: '特商法表記',
    description:
      '特定商取引法に基づく表記で、販売者情報に続けて表示する支払い・引渡し・返品の条件です。',
  },
  closedDays: {
    title: '納車休業日',
    description:
      'お客様が納車希望日に選べない日です。確定済みの納車日は変わりません。',
    weekdays: '定休日',
    dates: '臨時休業日',
    allClosed: '少なくとも1つの曜日は営業日にしてください。',
  },
  operators: {
    title: '担当者',
    description: 'このコンソールにログインできる担当者です。',
    add: '担当者を追加',
    edit: '担当者を編集',
    name: '氏名',
    active: '有効',
    inactive: '無効',
    activeHint: '無効にした担当者は、すぐにログアウトされます。',
    createdAt: '登録日',
    empty: '担当者はまだいません',
  },
  auditLog: {
    title: '操作履歴',
    description:
      '担当者によるすべての変更を、新しい順に表示します（日本時間）。',
    time: '日時',
    operator: '担当者',
    allOperators: 'すべての担当者',
    action: '操作',
    subject: '対象',
    empty: '操作履歴はまだありません',
  },
  errors: {
    operator_email_taken: 'このメールアドレスの担当者は登録済みです。',
    cannot_deactivate_self: '自分のアカウントは無効にできません。',
    settings_missing:
      '必須の設定が未登録です。先に「設定」を完了してください。',
  },
  auditActions: {
    update_setting: '設定を変更',
    create_operator: '担当者を追加',
    update_operator: '担当者を編集',
  },
};
