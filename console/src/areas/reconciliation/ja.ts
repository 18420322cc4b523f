import type { en } from './en';

export const ja: typeof en = {
  title: '入金消込',
  description: '銀行の入出金明細を取り込み、お客様からの振込を消し込みます。',
  statementText: '摘要',
  status: {
    unmatched: '未消込',
    matched: '消込',
    linked: '手入力と照合',
    ignored: '対象外',
    duplicate: '取込済み',
  },
  upload: {
    title: '銀行のCSVを選択またはドロップ',
    description:
      '取り込む前に照合結果を確認できます。期間が重複していても二重計上されません。',
  },
  preview: {
    matched: '照会番号で入金を計上します',
    linked: '手入力で計上済みです',
    unmatched: '取込後に割り当てます',
    duplicate: 'スキップします',
    row: '行',
    outcome: '結果',
    amountDiffers: '請求残額{{amount}}と異なります',
    import_one: '{{count}}件を取り込む',
    import_other: '{{count}}件を取り込む',
    imported_one: '{{count}}件を取り込みました',
    imported_other: '{{count}}件を取り込みました',
    empty: 'このファイルに入金はありません',
    refused: 'このファイルは取り込めません',
    chooseAnother: '別のファイルを選択',
  },
  format: {
    title: '明細の形式',
    description:
      '銀行のCSVの見出しと同じ列名を指定してください。設定は初回のみ必要です。',
    encoding: '文字コード',
    dateColumn: '日付の列',
    amountColumn: '入金額の列',
    descriptionColumn: '振込依頼人名の列',
    balanceColumn: '残高の列',
  },
  rows: {
    empty: '該当する入金はありません',
    noneUnmatched: '未消込の入金はありません',
    ignore: '対象外にする',
    ignoreTitle: 'この入金を対象外にする',
    reopen: '未消込に戻す',
    reopenDescription: 'この入金を未消込の一覧に戻します。台帳は変わりません。',
  },
  assign: {
    label: '割り当てる',
    title: 'この入金を注文に割り当てる',
    search: '注文番号・照会番号・フリガナ',
    required: '注文を選択してください。',
    empty: '該当するお支払いがありません。注文を検索してください。',
    hasSameName: '名義一致',
    hasSameAmount: '金額一致',
    isRecorded: '手入力済み（照合のみ）',
    success: '入金を割り当てました',
  },
  errors: {
    statement_encoding_invalid:
      '{{rowNumber}}行目を{{value}}として読み取れません。「明細の形式」で文字コードを変更してください。',
    statement_header_not_found:
      '次の列を含む見出し行がありません：{{columns}}。カンマ区切りのファイルであることと、「明細の形式」の文字コード・列名をご確認ください。',
    statement_row_malformed:
      '{{rowNumber}}行目の列数が見出しと異なるか、引用符が閉じられていないか、セル内に改行があります。銀行からファイルを再出力してください。',
    statement_date_invalid:
      '{{rowNumber}}行目：「{{value}}」を日付として読み取れません。2027/4/1のように年月日の順にしてください。',
    statement_date_out_of_range:
      '{{rowNumber}}行目：{{value}}は未来の日付か、5年以上前の日付です。',
    statement_amount_invalid:
      '{{rowNumber}}行目：「{{value}}」を円単位の金額として読み取れません。',
    statement_description_too_long:
      '{{rowNumber}}行目：摘要が{{maxLength}}文字を超えています。',
    statement_too_many_rows:
      'ファイルが{{maxRowCount, number}}行を超えています。期間を短くして出力してください。',
    statement_column_repeated: 'この列は上の項目で使用されています。',
    statement_row_changed: 'この入金は他の担当者が処理済みです。',
  },
  auditActions: {
    update_statement_format: '明細の形式を変更',
    import_statement: '入出金明細を取り込み',
    assign_statement_row: '入金を割り当て',
    ignore_statement_row: '入金を対象外に設定',
    reopen_statement_row: '入金を未消込に戻す',
  },
};
