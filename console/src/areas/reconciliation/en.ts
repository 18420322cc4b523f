export const en = {
  title: 'Bank reconciliation',
  description: 'Import the bank’s statement to credit customers’ transfers.',
  statementText: 'Description',
  status: {
    unmatched: 'Unmatched',
    matched: 'Matched',
    linked: 'Linked',
    ignored: 'Ignored',
    duplicate: 'Already imported',
  },
  upload: {
    title: 'Choose or drop the bank’s CSV',
    description:
      'You see the matches before anything changes. Overlapping files are safe.',
  },
  preview: {
    matched: 'Credited by reference number',
    linked: 'Already recorded by hand',
    unmatched: 'To assign or ignore',
    duplicate: 'Skipped',
    row: 'Row',
    outcome: 'Result',
    amountDiffers: 'Differs from the {{amount}} due',
    import_one: 'Import {{count}} transfer',
    import_other: 'Import {{count}} transfers',
    imported_one: 'Imported {{count}} transfer',
    imported_other: 'Imported {{count}} transfers',
    empty: 'This file has no incoming transfers',
    refused: 'This file cannot be imported',
    chooseAnother: 'Choose another file',
  },
  format: {
    title: 'Statement format',
    description:
      'Name each column as the header of your bank’s CSV does. This is needed only once.',
    encoding: 'Encoding',
    dateColumn: 'Date column',
    amountColumn: 'Incoming amount column',
    descriptionColumn: 'Payer name column',
    balanceColumn: 'Balance column',
  },
  rows: {
    empty: 'No transfers with this status',
    noneUnmatched: 'No unmatched transfers',
    ignore: 'Ignore',
    ignoreTitle: 'Ignore this transfer',
    reopen: 'Mark as unmatched',
    reopenDescription:
      'The transfer returns to the unmatched list. The ledger does not change.',
  },
  assign: {
    label: 'Assign',
    title: 'Assign this transfer to an order',
    search: 'Order number, reference number or name in kana',
    required: 'Choose an order.',
    empty: 'No payment found. Search for the order.',
    hasSameName: 'Same name',
    hasSameAmount: 'Same amount',
    isRecorded: 'Recorded by hand: links only',
    success: 'Transfer assigned',
  },
  errors: {
    statement_encoding_invalid:
      'Row {{rowNumber}} is not {{value}} text. Change the encoding under Statement format.',
    statement_header_not_found:
      'No header row has these columns: {{columns}}. Check that the file is comma-separated, and check the encoding and columns under Statement format.',
    statement_row_malformed:
      'Row {{rowNumber}} has too many or too few columns, an unclosed quotation mark or a line break in a cell. Export the file from the bank again.',
    statement_date_invalid:
      'Row {{rowNumber}}: “{{value}}” is not a date in year, month, day order, such as 2027/4/1.',
    statement_date_out_of_range:
      'Row {{rowNumber}}: {{value}} is in the future or more than 5 years ago.',
    statement_amount_invalid:
      'Row {{rowNumber}}: “{{value}}” is not an amount in whole yen.',
    statement_description_too_long:
      'Row {{rowNumber}}: the description is longer than {{maxLength}} characters.',
    statement_too_many_rows:
      'The file has more than {{maxRowCount, number}} rows. Export a shorter period.',
    statement_column_repeated: 'This column is already used above.',
    statement_row_changed:
      'Another operator has already handled this transfer.',
  },
  auditActions: {
    update_statement_format: 'Changed the statement format',
    import_statement: 'Imported a bank statement',
    assign_statement_row: 'Assigned a transfer',
    ignore_statement_row: 'Ignored a transfer',
    reopen_statement_row: 'Marked a transfer as unmatched',
  },
};
