export const en = {
  title: 'Documents',
  kinds: {
    quote: 'Quote',
    contract: 'Signed contract',
    receipt: 'Receipt',
    invoice: 'Qualified invoice',
  },
  name: 'Document',
  number: 'Number',
  issuedAt: 'Issued',
  amount: 'Amount',
  void: 'Void',
  empty: 'A receipt is issued when money arrives.',
  open: 'Open',
  openNumber: 'Open {{number}}',
  print: 'Print or save as PDF',
  language: 'Language of the document',
};
