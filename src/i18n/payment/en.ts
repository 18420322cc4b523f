export const en = {
  targetNumber: 'Order {{number}}',
  method: 'Payment method',
  methods: { card: 'Card', bank_transfer: 'Bank transfer' },
  statuses: {
    pending: 'Pending',
    succeeded: 'Paid',
    failed: 'Not paid',
    refunded: 'Refunded',
  },
  payAmount: 'Pay {{amountJpy, yen}}',
  startTransfer: 'Get transfer details',
  dismiss: 'Done',
  chooseMethod: 'Choose how to pay',
  safeToRetry: 'Trying again never charges you twice.',
  transfer: {
    title: 'Bank transfer',
    description: 'From a bank app or an ATM',
    amount: 'Amount to transfer',
    referenceNumber: 'Reference number',
    deadline: 'Transfer by',
    account: 'Transfer to',
    holderName: 'Account name',
    payerName: 'Put the reference number before your name as the sender:',
    partlyReceived: 'We have received {{receivedJpy, yen}} so far.',
    note: 'You can send the amount in several transfers. Bank fees are at your expense. We will email you once the money arrives.',
  },
  abandon: {
    action: 'Cancel this transfer',
    title: 'Have you sent any money yet?',
    message:
      'If you have, keep this transfer and wait for our email. Cancelling it does not cancel your order.',
    keep: 'Keep this transfer',
  },
  results: {
    pending: {
      title: 'Confirming your payment',
      message:
        'There is no need to pay again. You can close this, and your order will update by itself.',
    },
    succeeded: { title: 'Payment received', message: 'Thank you.' },
    refunded: {
      title: 'Payment refunded',
      message: 'This payment has been returned to you.',
    },
    declined: {
      title: 'Your card was declined',
      message:
        'You have not been charged, and your order is unchanged. Try another card or a bank transfer.',
    },
    abandoned: {
      title: 'Transfer cancelled',
      message: 'Your order is unchanged. Choose how you would like to pay.',
    },
    cancelled_by_operator: {
      title: 'Ruri cancelled this payment',
      message: 'Your order is unchanged. Please start the payment again.',
    },
    order_cancelled: {
      title: 'This order was cancelled',
      message: 'There is nothing to pay.',
    },
  },
  refunds: {
    title: 'Refunds',
    statuses: {
      to_decide: 'Under review',
      approved: 'Approved',
      declined: 'Not refundable',
      paid: 'Refunded',
    },
    messages: {
      to_decide: 'We are deciding the refund under the terms.',
      approved: 'We will transfer this to your bank account.',
      declined: 'This payment will not be refunded.',
      paid: 'Transferred on {{paidDate, date}}.',
    },
    partOf: 'You paid {{amountJpy, yen}}',
    accountNeeded: 'Tell us which bank account to send your refund to.',
    addAccount: 'Add bank account',
  },
  errors: {
    payment_not_due: 'There is nothing to pay for this order right now.',
    payment_method_unavailable:
      'This payment method is unavailable. Please choose another.',
    payment_method_conflict:
      'This payment has already been started with another method.',
    idempotency_key_reused:
      'This request was already sent. Please check your orders before trying again.',
    payment_not_pending: 'This payment has already finished.',
    payment_in_progress:
      'A payment is still being confirmed. Please try again shortly.',
    transfer_partly_received:
      'We have already received {{receivedJpy, yen}}, so this transfer cannot be cancelled.',
  },
};
