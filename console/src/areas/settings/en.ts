export const en = {
  title: 'Settings',
  description: 'What customers see in the app, in contracts and in mail.',
  unset: 'Not set yet',
  documentText: 'Text',
  documentHint: 'Start a line with “# ” to make it a heading.',
  seller: {
    title: 'Seller details',
    description:
      'Shown in the legal notice, contracts, invoices and payment notices.',
    name: 'Company name',
    address: 'Address',
    representative: 'Representative',
    registrationNumber: 'Invoice registration number',
    registrationNumberHint: 'T and 13 digits',
    supportEmail: 'Support email address',
    supportHours: 'Support hours',
  },
  bankAccount: {
    title: 'Bank account',
    description:
      'Customers transfer money to this account. A change also applies to transfers that are already waiting.',
    bankName: 'Bank',
    branchName: 'Branch',
    accountType: 'Account type',
    ordinary: 'Ordinary',
    current: 'Current',
    accountNumber: 'Account number',
    accountNumberHint: '7 digits',
    holderName: 'Account holder',
    holderNameHint: 'In katakana, as registered with the bank',
  },
  terms: {
    title: 'Terms',
    description:
      'A change applies to new orders. Existing contracts keep their text.',
  },
  privacyPolicy: {
    title: 'Privacy policy',
    description: 'Customers read it from My Page in the app.',
  },
  sellerNotice: {
    title: 'Legal notice',
    description:
      'The payment, delivery and return terms that follow the seller details in the notice under the Specified Commercial Transactions Act.',
  },
  closedDays: {
    title: 'Closed delivery days',
    description:
      'Customers cannot choose these days. Deliveries that are already scheduled do not move.',
    weekdays: 'Every week',
    dates: 'Single dates',
    allClosed: 'Leave at least one day of the week open.',
  },
  operators: {
    title: 'Operators',
    description: 'Everyone who can sign in to this console.',
    add: 'Add operator',
    edit: 'Edit operator',
    name: 'Name',
    active: 'Active',
    inactive: 'Deactivated',
    activeHint: 'A deactivated operator is signed out at once.',
    createdAt: 'Added',
    empty: 'No operators yet',
  },
  auditLog: {
    title: 'Audit log',
    description: 'Every change by an operator, newest first, in Japan time.',
    time: 'Time',
    operator: 'Operator',
    allOperators: 'All operators',
    action: 'Action',
    subject: 'Subject',
    empty: 'No changes yet',
  },
  errors: {
    operator_email_taken: 'An operator with this address already exists.',
    cannot_deactivate_self: 'You cannot deactivate your own account.',
    settings_missing: 'A required setting is missing. Complete Settings first.',
  },
  auditActions: {
    update_setting: 'Changed a setting',
    create_operator: 'Added an operator',
    update_operator: 'Edited an operator',
  },
};
