export const en = {
  title: 'Documents',
  kinds: {
    quote: 'Quote',
    contract: 'Signed contract',
    receipt: 'Receipt',
    invoice: 'Qualified invoice',
  },
  receipts: {
    deposit: 'Deposit receipt',
    balance: 'Balance receipt',
    shop: 'Receipt',
  },
  void: 'Void',
  invoiceHints: {
    delivery: 'We issue the qualified invoice when your car is delivered.',
    shipment: 'We issue the qualified invoice when your order ships.',
  },
  savedQuote: {
    title: 'Quote document',
    description: 'View, print or share as a PDF',
    unsaved: 'Save your changes first',
  },
  signedOut: 'Sign in to see this document',
  language: 'Language of the document',
  languages: { ja: '日本語', en: 'English' },
  share: 'Share PDF',
  print: 'Print',
  shareFailed: 'The PDF could not be created. Please try again.',
  printFailed: 'Printing could not be started. Please try again.',
  errors: {},
};
