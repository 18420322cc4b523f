export const en = {
  title: 'Detailed Quote',
  listTitle: 'Quotes',
  empty: 'No quotes yet — build one in the Showroom',
  signInToSee: 'Sign in to see saved quotes',
  signInToOpen: 'Sign in to open this quote',
  notFound: {
    title: 'We could not find this quote',
    message: 'It was deleted, or it belongs to another account.',
    open: 'See your quotes',
  },
  change: 'Change',
  accessoryPrices: 'Prices include fitting and tax',
  breakdown: 'Price details',
  enterPostcode:
    'Enter your delivery postcode to see transport, fees, taxes and the total.',
  groups: {
    vehicle: 'Vehicle',
    accessories: 'Accessories',
    fees: 'Transport and fees',
    taxes: 'Taxes and insurance',
  },
  exempt: 'Exempt',
  total: 'Total (incl. tax)',
  subtotal: 'Car (incl. tax)',
  subtotalNote: 'Before fees',
  save: 'Save quote',
  saved: 'Saved',
  savedMessage: 'Quote saved',
  order: 'Order',
  savedOn: 'Saved {{createdAt, date}}',
  validUntil: 'Valid until {{expiresAt, date}}',
  expiredOn: 'Expired {{expiresAt, date}}',
  recalculate: 'Recalculate',
  recalculated:
    'The total is {{totalJpy, yen}}, valid until {{expiresAt, date}}',
  status: {
    pricesUpdated: 'Prices updated',
    expired: 'Expired',
    unavailable: 'Unavailable',
    ordered: 'Ordered',
  },
  expired: {
    title: 'This quote has expired',
    message: 'It was valid until {{expiresAt, date}}.',
    prompt:
      'Recalculate it at today’s prices to order. It will then be valid for another 30 days.',
  },
  unavailable: {
    title: 'This quote cannot be ordered',
    message: 'No longer available: {{names}}',
    remove: 'Remove from this quote',
  },
  ordered: { message: 'You have ordered this car.', open: 'View order' },
  priceUpdate: {
    message:
      'The total was {{previousTotalJpy, yen}} and is now {{totalJpy, yen}}.',
    acknowledge: 'Got it',
  },
  postcode: {
    label: 'Postcode',
    deliveryLabel: 'Delivery postcode',
    placeholder: 'e.g. 100-0001',
    hint: 'Used to calculate transport',
    invalid: 'Enter a 7-digit postcode',
    whichPrefecture: 'Which prefecture?',
  },
  monthly: {
    title: 'Monthly estimate',
    payment: 'Estimated monthly payment',
    principal: 'Amount financed',
    interest: 'Total interest',
    interestAtRate: 'Total interest ({{ratePercent}}% a year)',
    term: 'Term (months)',
    downPayment: 'Down payment',
    downPaymentTooLarge: 'Enter less than the total of {{totalJpy, yen}}',
    disclaimer:
      'This is an estimate, not an offer of credit. Your lender sets the actual rate and payments.',
  },
  share: {
    label: 'Share this build',
    message: 'My Ruri {{name}} in {{colourName, localized}}',
  },
  delete: {
    label: 'Delete the {{name}} quote',
    hint: 'Swipe left on a quote to delete it',
    title: 'Delete this quote?',
    orderKept: 'Your order is not affected.',
    done: 'Quote deleted',
  },
  errors: {
    postcode_not_found: 'We could not find this postcode',
    postcodes_not_imported:
      'Postcode lookup is unavailable. Please try again later.',
    prefecture_required: 'This postcode is in more than one prefecture',
    prefecture_mismatch: 'This postcode is not in that prefecture',
    delivery_not_available: 'Delivery not available; contact support',
    item_unavailable: 'Part of this build is no longer available',
    price_table_not_published:
      'Prices are not available yet. Please try again later.',
    quote_expired: 'This quote has expired. Recalculate it to order.',
  },
};
