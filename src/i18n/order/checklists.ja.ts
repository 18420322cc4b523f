import type { checklistsEn } from './checklists.en';

export const checklistsJa: typeof checklistsEn = {
  viewOrder: 'ご注文を確認する',
  window: {
    title: '納車予定時期',
    dates: '{{fromDate, date}}〜{{toDate, date}}',
    datesInOneYear: '{{fromDate, date}}〜{{toDate, monthDay}}',
    history: '変更の履歴',
    changedAt: '{{createdAt, date}}に変更',
    previous: '変更前：{{dates}}',
    next: '変更後：{{dates}}',
  },
  registration: {
    title: '登録書類',
    progress: '受領済み {{receivedCount}}／{{documentCount}}点',
    summaries: {
      unsent: {
        title: '書類をご郵送ください',
        message:
          'お車の登録には原本が必要です。\nそろったものから順にお送りください。',
      },
      returned: {
        title: '書類の再提出をお願いします',
        message:
          '登録に使用できない書類がありました。\n下記の理由をご確認ください。',
      },
      sent: {
        title: '書類の到着をお待ちしています',
        message: '届きしだい内容を確認し、\n結果をこの画面でお知らせします。',
      },
      received: {
        title: '書類がすべてそろいました',
        message:
          'ありがとうございます。お車の登録が完了しましたら、ご連絡いたします。',
      },
    },
    closed: 'ご提出が必要な書類は\nありません',
    statuses: {
      to_send: '未送付',
      sent: '送付済み',
      received: '受領済み',
      returned: '要再提出',
    },
    deadline: '{{dueDate, monthDayWithWeekday}}までに投函',
    overdue: '{{dueDate, monthDayWithWeekday}}が期限でした',
    returnReason: '再提出の理由',
    howToGet: '取得方法',
    validity: '有効期限',
    markSent: '送付済みにする',
    markUnsent: '未送付に戻す',
    postTo: '送付先',
    postingAdvice:
      '封筒に注文番号をご記入のうえ、レターパックなど追跡できる方法でお送りください。',
    address: '宛先',
    kinds: {
      seal_certificate: {
        name: '印鑑証明書',
        howToGet:
          'お住まいの市区町村の窓口で取得できます。マイナンバーカードがあれば、コンビニでも取得できます。',
        validity: '発行日から3か月です。',
      },
      power_of_attorney: {
        name: '委任状',
        howToGet:
          '国土交通省のウェブサイトから様式を印刷し、印鑑証明書と同じお名前・ご住所をご記入のうえ、実印を押してください。',
        validity: '期限はありません。印影は印鑑証明書と同じものが必要です。',
      },
      parking_certificate: {
        name: '車庫証明',
        howToGet:
          '駐車場の所在地を管轄する警察署で申請します。交付まで1週間ほどかかります。賃貸の場合は、使用承諾証明書をお持ちください。',
        validity:
          '発行日から約1か月です。投函期限の2週間ほど前に申請してください。',
      },
    },
  },
  inspection: {
    title: '納車時の点検',
    introduction:
      '明るい場所で、お車を一周してください。\n送信後は変更できません。',
    statuses: {
      upcoming: '納車日にご入力いただけます',
      open: 'お車をご確認ください',
      passed: '問題はありませんでした',
      reported: 'ご報告を受け付けました',
      resolved: 'すべて対応済みです',
    },
    messages: {
      upcoming:
        '納車の際に、次の項目をご確認いただきます。所要時間は10分ほどです。',
      passed:
        'ご確認ありがとうございました。後日お気づきの点があれば、お知らせください。',
      reported:
        'ご迷惑をおかけし、申し訳ございません。対応について、担当者よりご連絡いたします。',
      resolved:
        'お待たせいたしました。ほかにお気づきの点がありましたら、お問い合わせください。',
      unavailable: '納車日から、お引き渡しの7日後まで\nご入力いただけます。',
    },
    unavailable: '点検の受付期間外です',
    outcomes: {
      passed: '問題なし',
      defect: '不具合あり',
      resolved: '対応済み',
    },
    outcomeRequired: 'ご確認のうえ、どちらかをお選びください',
    unchecked: '未確認の項目：{{names}}',
    note: '不具合の場所と状態',
    noteRequired: '不具合の内容を入力してください',
    submit: '点検結果を送信',
    submitIncomplete: '送信（{{checkedCount}}/{{itemCount}} 確認済み）',
    submittedAt: '{{createdAt, date}}の点検',
    resolvedAt: '{{resolvedAt, date}}に対応',
    items: {
      paint: { name: '塗装', hint: '傷、へこみ、色むらがない' },
      glass: { name: 'ガラス', hint: '窓やライトに欠けがない' },
      wheels: { name: 'ホイール', hint: 'ホイールとタイヤに傷がない' },
      interior: { name: '内装', hint: '汚れや動作の不良がない' },
      accessories: { name: 'アクセサリー', hint: 'ご注文の品がそろっている' },
      keys: { name: 'キー', hint: 'どのキーでも施錠・解錠できる' },
      documents: {
        name: '書類',
        hint: '車検証、自賠責保険証明書、保証書、取扱説明書がある',
      },
    },
  },
};
