export const progressEn = {
  statuses: {
    awaiting_signature: 'Awaiting signature',
    awaiting_deposit: 'Awaiting deposit',
    confirmed: 'Confirmed',
    balance_due: 'Balance due',
    paid_in_full: 'Paid in full',
    delivery_scheduled: 'Delivery scheduled',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  },
  actors: { customer: 'Your next step', ruri: 'Ruri’s next step' },
  dueDates: {
    deadline: 'By {{dueDate, dateWithWeekday}}',
    estimate: 'Expected by {{dueDate, date}}',
    exact: 'On {{dueDate, dateWithWeekday}}',
    past: 'Was due {{dueDate, dateWithWeekday}}',
  },
  expiry:
    'After {{expiresAt, dateTime}}, the order is cancelled automatically.',
  nextSteps: {
    sign_contract: {
      title: 'Sign the contract',
      message: 'Read it and sign with your finger. Your price is fixed.',
    },
    pay_deposit: {
      title: 'Reserve your car',
      message:
        'The deposit confirms your order and counts towards the final price.',
    },
    pay_balance: {
      title: 'Pay the balance',
      message:
        'Your car is registered. Once you have paid, you can choose a delivery date.',
    },
    complete_transfer: {
      title: 'Make your bank transfer',
      message:
        'Already sent it? We will update this order and email you once it arrives.',
    },
    verify_payment: {
      title: 'Confirming your payment',
      message: 'There is no need to pay again. This order updates by itself.',
    },
    send_documents: {
      title: 'Post your documents',
      message:
        'We need three documents to register your car. The checklist shows how to get each one.',
    },
    resend_documents: {
      title: 'Send a document again',
      message:
        'We could not use one of your documents. The checklist says why.',
    },
    check_documents: {
      title: 'Checking your documents',
      message: 'We will email you once we have them all.',
    },
    register_vehicle: {
      title: 'Preparing your car',
      message:
        'We will email you when it is registered and the balance is due.',
    },
    set_up_delivery: {
      title: 'Choose your delivery',
      message: 'Tell us where and when you would like to receive your car.',
    },
    schedule_delivery: {
      title: 'Scheduling your delivery',
      message: 'You can change your preferences until we confirm the date.',
    },
    deliver_vehicle: {
      title: 'Delivering your car',
      message:
        'Please keep your phone and driving licence with you on the day.',
    },
    inspect_vehicle: {
      title: 'Inspect your car',
      message:
        'Once it has arrived, check it with our list and tell us about any problem.',
    },
    resolve_defects: {
      title: 'Fixing what you reported',
      message: 'We will contact you to arrange it.',
    },
    add_payout_account: {
      title: 'Add an account for your refund',
      message: 'We transfer refunds to a bank account in your name.',
    },
    decide_refund: {
      title: 'Reviewing your refund',
      message: 'We will email you the amount once it is decided.',
    },
    pay_refund: {
      title: 'Sending your refund',
      message: 'We will email you once it has been transferred.',
    },
  },
  actions: {
    sign_contract: 'Read and sign',
    pay_deposit: 'Pay deposit',
    pay_balance: 'Pay Balance',
    complete_transfer: 'Transfer details',
    send_documents: 'Open checklist',
    resend_documents: 'Open checklist',
    set_up_delivery: 'Set up delivery',
    inspect_vehicle: 'Start inspection',
    add_payout_account: 'Add bank account',
  },
  timeline: {
    title: 'Progress',
    current: 'Next',
    steps: {
      awaiting_signature: 'Order',
      awaiting_deposit: 'Signature',
      confirmed: 'Deposit',
      balance_due: 'Registration',
      paid_in_full: 'Balance',
      delivery_scheduled: 'Delivery date',
      delivered: 'Handover',
      cancelled: 'Cancellation',
    },
  },
  celebrations: {
    confirmed: {
      title: 'Your {{modelName, localized}} is reserved',
      message: 'Thank you. We have your deposit and are getting started.',
    },
    delivered: {
      title: 'Enjoy your {{modelName, localized}}',
      message: 'Congratulations, and welcome to Ruri.',
    },
  },
};
