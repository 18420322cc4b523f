export const checkoutEn = {
  checkoutSteps: { review: 'Review', sign: 'Sign', deposit: 'Deposit' },
  depositTiming: 'After you sign',
  balanceTiming: 'After registration',
  review: {
    title: 'Review your order',
    buyer: 'Buyer',
    buyerHint: 'The contract and the registration use this name.',
    saleTerms: 'Terms of sale',
    agreement:
      'Place order sends your order on these terms and fixes the price. You sign the contract next. To change the car, go back to the quote.',
    placeOrder: 'Place order',
    priceChanged:
      'The price has changed by {{difference}}. Please check it before you order.',
    blocked: 'This cannot be ordered yet',
    backToQuote: 'Back to the quote',
    completeProfile: 'Complete your profile',
  },
  referral: {
    label: 'Referral code',
    placeholder: '8 letters and numbers',
    hint: 'With a friend’s code, you each get {{rewardJpy, yen}} after delivery.',
    accepted:
      'Code accepted. You and your friend each get {{rewardJpy, yen}} after delivery.',
    firstOrderOnly: 'For first orders only',
    invalid: 'A referral code has 8 letters and numbers',
    reward: 'Referral reward',
    statuses: {
      pending: 'Earned when your car is delivered',
      earned: 'Earned',
      void: 'Ended with the cancellation',
    },
  },
  signature: {
    title: 'Sign the contract',
    placed: 'Your order is placed',
    deadline:
      'Read the contract and sign by {{expiresAt, dateTime}} to keep it.',
    scrollToEnd: 'Scroll to the end',
    accept: 'Agree and sign',
    name: 'Full name',
    nameHint: 'As registered: {{name}}',
    pad: 'Signature',
    padLabel: 'Signature pad',
    padPlaceholder: 'Sign here with your finger',
    padHint: 'This is stored with your contract.',
    blank: 'Please draw your signature.',
    clear: 'Clear',
    confirm: 'Confirm',
  },
  deposit: {
    title: 'Pay the deposit',
    signed: 'Signed',
  },
};
