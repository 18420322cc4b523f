export const en = {
  futureDate: 'This date is in the future.',
  paymentKind: {
    deposit: 'Deposit',
    balance: 'Balance',
    shop: 'Shop order',
  },
  paymentMethod: {
    card: 'Card',
    bank_transfer: 'Bank transfer',
    none: 'Not chosen',
  },
  paymentStatus: {
    pending: 'Pending',
    succeeded: 'Paid',
    failed: 'Failed',
    refunded: 'Refunded',
  },
  failureReason: {
    declined: 'Card declined',
    abandoned: 'Withdrawn by the customer',
    cancelled_by_operator: 'Cancelled by an operator',
    order_cancelled: 'Order cancelled',
  },
  refundStatus: {
    to_decide: 'To decide',
    approved: 'To pay',
    paid: 'Paid',
    declined: 'Declined',
  },
  payments: {
    title: 'Payments',
    empty: 'The customer has not started a payment',
    kind: 'Payment',
    method: 'Method',
    remaining: 'Remaining',
  },
  record: {
    label: 'Record transfer',
    amount: 'Amount received',
    remainingHint:
      '{{amount}} is due. A smaller amount is a part payment, and any excess becomes a refund.',
    excessHint:
      'The money pays what the order has due. Any excess becomes a refund.',
    date: 'Date received',
    dateHint:
      'Use the bank’s date, so that a later statement import does not credit it again.',
    note: 'Note',
    success: 'Transfer recorded',
  },
  reverse: {
    label: 'Reverse',
    title: 'Reverse this receipt of {{amount}}',
    description:
      'The order returns to the status it had without this money. The customer is told, but does not see your reason.',
    success: 'Receipt reversed',
  },
  ledger: {
    title: 'Ledger',
    entry: 'Entry',
    receipt: 'Receipt',
    reversal: 'Reversal',
    refund: 'Refund',
    provider: 'card',
    operator: 'by hand',
    statement: 'bank statement',
    export: 'Export ledger',
    exportDescription:
      'Every receipt, reversal and refund booked on these dates, as CSV for Excel.',
    fromDate: 'First date',
    toDate: 'Last date',
  },
  transfers: {
    title: 'Expected transfers',
    description:
      'Bank transfers that have not fully arrived. An overdue one waits until you extend or cancel it.',
    all: 'All',
    overdue: 'Overdue',
    payer: 'Payer and reference number',
    deadline: 'Deadline',
    empty: 'No transfers are waiting',
    summary: 'Reference number {{referenceNumber}}, {{amount}} remaining',
    extend: 'Extend',
    extendTitle: 'Extend the deadline',
    extendDescription:
      'The deadline moves to 7 days from now, and the customer receives the transfer details again.',
    cancel: 'Cancel',
    cancelTitle: 'Cancel transfer',
    cancelDescription:
      'The customer is told and can start a new payment. Any part that has arrived becomes a refund to decide.',
  },
  payout: {
    label: 'Record payout',
    description:
      'Record this after you have sent {{amount}}. The customer is told by email.',
    account: 'Customer’s bank account',
    noAccount: 'No bank account yet',
    date: 'Date paid',
    success: 'Payout recorded',
  },
  refunds: {
    title: 'Refunds',
    description:
      'Money from cancelled orders and overpayments. Decide each refund, then record its payout.',
    empty: 'No refunds with this status',
    decide: 'Decide',
    decideTitle: 'Decide the refund of {{amount}}',
    decideDescription:
      'Follow the terms of the contract. The decision is final, and the customer is told.',
    confirm: 'Confirm decision',
    full: 'Refund in full',
    partial: 'Refund a part',
    none: 'Decline',
    approvedAmount: 'Amount to refund',
    outOf: 'of {{amount}}',
  },
  rewards: {
    title: 'Referral rewards',
    description:
      'Both parties earn a reward when the referred order is delivered.',
    unpaid: 'To pay',
    paid: 'Paid',
    empty: 'No rewards with this status',
    referrer: 'Referrer',
    referee: 'Referred buyer',
    deletedAccount: 'Deleted account',
  },
};
