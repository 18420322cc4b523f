import type { en } from './en';

export const ja: typeof en = {
  task: '対応内容',
  allTasks: 'すべての対応',
  window: {
    title: '納車予定時期',
    first: 'グレードの納期から算出',
    change: '時期を変更',
    changeTitle: '納車予定時期を変更',
    description:
      '変更前後の日付と理由を、アプリとメールでお客様にお知らせします。',
    fromDate: '最も早い日',
    toDate: '最も遅い日',
    success: '納車予定時期を変更しました',
  },
  registration: {
    title: '登録書類',
    document: '書類',
    date: '日付',
    kinds: {
      seal_certificate: '印鑑証明書',
      power_of_attorney: '委任状',
      parking_certificate: '車庫証明',
    },
    checks: {
      seal_certificate:
        'ご契約者の名義で、登録日に発行から3か月以内であることを確認してください。',
      power_of_attorney:
        '氏名・住所・印影が印鑑証明書と一致することを確認してください。',
      parking_certificate:
        'ご契約者の名義で、登録日に発行から約1か月以内であることを確認してください。',
    },
    statuses: {
      to_send: '未送付',
      sent: '送付済み',
      received: '受領済み',
      returned: '差し戻し',
    },
    receive: '受領する',
    receiveTitle: '{{name}}を受領する',
    receiveSuccess: '書類を受領しました',
    return: '差し戻す',
    returnTitle: '{{name}}を差し戻す',
    returnSubmit: '書類を差し戻す',
    returnDescription:
      '理由はお客様に表示されます。再提出の期限は、本日から14日以上先になります。',
    returnSuccess: '書類を差し戻しました',
    returnReason: '差し戻しの理由：{{reason}}',
    missing: '未受領の書類：{{names}}',
    missingDescription:
      'このまま登録できます。登録後は、お客様への書類のご案内を停止します。',
  },
  inspection: {
    title: '納車時の点検',
    item: '項目',
    note: '内容',
    items: {
      paint: '塗装',
      glass: 'ガラス',
      wheels: 'ホイール',
      interior: '内装',
      accessories: 'アクセサリー',
      keys: 'キー',
      documents: '書類',
    },
    outcomes: { passed: '問題なし', defect: '不具合', resolved: '対応済み' },
    resolve: '対応を記録',
    resolveTitle: '{{name}}の不具合への対応',
    resolution: '対応内容',
    success: '対応を記録しました',
    missing: 'お客様の点検が済んでいません',
    missingDescription:
      'このまま完了できます。完了後も7日間は点検を受け付けます。',
    unresolved: '未対応の不具合があります',
    unresolvedDescription: 'このまま完了できます。不具合は対応待ちに残ります。',
  },
};
