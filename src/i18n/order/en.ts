import { checklistsEn } from './checklists.en';
import { checkoutEn } from './checkout.en';
import { progressEn } from './progress.en';

export const en = {
  ...checklistsEn,
  ...checkoutEn,
  ...progressEn,
  detailTitle: 'Your order',
  signInToSeeOrder: 'Sign in to see this order',
  notFound: {
    title: 'We could not find this order',
    message: 'It may belong to another account.',
    action: 'See your orders',
  },
  finalPrice: 'Final price',
  priceDetails: 'Price details',
  paymentKinds: { deposit: 'Deposit', balance: 'Balance' },
  list: {
    title: 'Orders',
    empty: 'No orders yet',
    signedOut: 'Sign in to see your orders',
    introduction: 'Follow your car here, from signature to delivery.',
  },
  payments: { title: 'Payments', paid: 'Paid', due: 'Due' },
  information: {
    title: 'Order information',
    orderNumber: 'Order number',
    chassisNumber: 'Chassis number',
    support: 'Contact support',
  },
  contract: {
    title: 'Contract',
  },
  cancel: {
    open: 'Cancel this order',
    title: 'Cancel this order?',
    message: 'This cannot be undone, and a new order uses current prices.',
    refund:
      'You have paid {{paidJpy, yen}}. We will decide the refund under the terms, and it may not be the full amount.',
    nothingPaid: 'We have received no payment, so there is nothing to refund.',
    payment:
      'Your payment in progress stops. We will review a refund of any money that still arrives.',
    referral: 'You and your friend both lose the referral reward.',
    reason: 'Reason',
    confirm: 'Cancel order',
    keep: 'Keep my order',
    done: 'Your order has been cancelled',
    givenReason: 'Reason: {{reason}}',
    actors: {
      customer: 'You cancelled this order on {{cancelledAt, date}}.',
      operator: 'Ruri cancelled this order on {{cancelledAt, date}}.',
      system:
        'This order was cancelled on {{cancelledAt, date}} because its deadline passed.',
    },
  },
  delivery: {
    title: 'Delivery',
    setupTitle: 'Delivery setup',
    choose: 'Plan your delivery',
    chooseHint: 'Choose where and when',
    edit: 'Edit delivery',
    when: 'When',
    where: 'Where',
    quotedTo: 'Your price includes transport to 〒{{postcode}}.',
    date: 'Preferred date',
    earliestDates: 'Earliest dates',
    datesLater:
      'You can choose a date once you have paid in full. The earliest is 14 days after that.',
    closed:
      'We do not deliver on {{closedDate, monthDayWithWeekday}}. Please choose another date.',
    band: 'Time of day',
    bands: { am: 'Morning', pm: 'Afternoon', evening: 'Evening' },
    dateNotes: {
      missing: 'No date chosen yet',
      preferred: 'Your preferred date',
      confirmed: 'Confirmed by Ruri',
    },
    useSavedAddress: 'Use a saved address',
    savedAddresses: 'Saved addresses',
    phone: 'Contact phone',
    phoneHint: 'The driver calls this number on the day.',
    saved: 'Delivery details saved',
    locked: 'Delivery changes are closed',
    lockedMessage: 'Contact us if you need a different date or address.',
    map: {
      label: 'Delivery map',
      pin: 'Handover point',
      hint: 'Tap the map to mark the handover point (optional).',
      pinned: 'Handover point marked. Tap the map to move it.',
      removePin: 'Remove the pin',
      locationDenied: 'Location is off. Enter the address below.',
      tileError: 'The map could not load. Enter the address below.',
    },
  },
  errors: {
    invalid_order_status:
      'This order has changed in the meantime, so that is no longer possible.',
    order_total_changed:
      'The price has changed to {{totalJpy, yen}}, so nothing was ordered. Please check it and order again.',
    order_total_below_deposit:
      'This quote cannot be ordered. Please contact us.',
    contract_hash_mismatch:
      'The contract did not load correctly. Please go back and open it again.',
    signed_name_mismatch: 'Enter your name as registered: {{registeredName}}',
    signature_blank: 'Please draw your full signature, a little larger.',
    signature_invalid: 'We could not read this. Please clear and sign again.',
    signature_too_large: 'This is too large. Please clear and sign again.',
    delivery_date_unavailable:
      'That date is no longer available. Please choose another.',
    delivery_band_more_expensive:
      'Transport to this area costs {{differenceJpy, yen}} more than in your order. To change it, contact support: {{supportPhone}}, {{supportEmail}}',
    invalid_document_status: 'We have already received this document.',
    inspection_not_open:
      'This inspection has already been submitted or is closed. Please contact support.',
    point_outside_japan:
      'The pin on the map is outside Japan. Please move or remove it.',
    referral_code_unknown: 'We could not find this referral code',
    referral_code_own: 'You cannot use your own code',
    referral_not_first_order:
      'A referral code can only be used on your first order',
  },
};
