export const en = {
  title: 'Shop',
  introduction: 'For the drive, and the days between.',
  browse: 'Browse the Shop',
  empty: 'Nothing is on sale right now',
  category: 'Category',
  categories: {
    all: 'All',
    car_goods: 'For your car',
    lifestyle: 'Lifestyle',
    apparel: 'Apparel',
    collectibles: 'Collectibles',
  },
  soldOut: 'Sold out',
  lowStock: 'Only {{stock}} left',
  items: 'Your items',
  subtotal_one: 'Subtotal ({{count}} item)',
  subtotal_other: 'Subtotal ({{count}} items)',
  shipping: 'Shipping',
  free: 'Free',
  total: 'Total incl. tax',
  destination: 'Shipping address',
  quantity: {
    label: 'Quantity',
    value: 'Quantity: {{quantity}}',
    increase: 'Increase the quantity of {{productName}}',
    decrease: 'Decrease the quantity of {{productName}}',
    stockCap:
      'Only {{maxQuantity}} in stock, so that is the most you can order.',
    orderCap: 'You can order up to {{maxQuantity}} of each item.',
  },
  product: {
    price: 'Price incl. tax',
    addToCart: 'Add to cart',
    added: 'Added to your cart',
    viewCart: 'View cart',
    inCart: '{{quantity}} in your cart',
    unavailable: 'This item is no longer on sale',
    shippingFee: '{{shippingJpy, yen}} shipping across Japan',
    freeShipping: 'Free shipping across Japan',
    returns: 'Cancellation and returns',
  },
  cart: {
    title: 'Cart',
    open_one: 'Cart, {{count}} item',
    open_other: 'Cart, {{count}} items',
    empty: 'Your cart is empty',
    checkOut: 'Check out',
    remove: 'Remove {{productName}}',
    removed: 'Removed {{productName}}',
    unavailable: 'Left out of your order',
    quantityReduced: 'Only {{quantity}} left, so we lowered the quantity.',
    priceChanged:
      'The price changed from {{previousPriceJpy, yen}} to {{priceJpy, yen}}.',
  },
  checkout: {
    title: 'Checkout',
    signedOut: 'Sign in to place your order',
    newAddress: 'A new address',
    saveAddress: 'Save to my addresses',
    addressNotSaved:
      'Your order is placed, but its address was not added to your list. {{cause}}',
    recipientName: 'Recipient’s name',
    viewOrders: 'View shop orders',
    placeOrder: 'Place order',
    agreement:
      'By placing the order, you accept the terms above. You choose how to pay next.',
    shortfall:
      'Not enough stock: we removed {{productNames}} from your cart. You have not been charged.',
  },
  orders: {
    title: 'Shop orders',
    detailTitle: 'Shop order',
    empty: 'No shop orders yet',
    signedOut: 'Sign in to see your shop orders',
    unpaid:
      'You have an unpaid order. We hold it until {{expiresAt, time}} (Japan time).',
    view: 'View the order',
    otherItems_one: 'and {{count}} more item',
    otherItems_other: 'and {{count}} more items',
    pay: 'Pay now',
    reorder: 'Add to cart again',
    trackingNumber: '{{carrier}} tracking number',
    cancelledReason: 'Reason: {{reason}}',
    information: 'Order information',
    number: 'Order number',
    times: {
      createdAt: 'Ordered',
      paidAt: 'Paid',
      shippedAt: 'Shipped',
      deliveredAt: 'Delivered',
      cancelledAt: 'Cancelled',
    },
    support: 'Ask about this order',
  },
  steps: { awaiting_payment: 'Payment', paid: 'Packing', shipped: 'Delivery' },
  states: {
    awaiting_payment: {
      label: 'Awaiting payment',
      title: 'Your items are reserved',
      message:
        'Start your payment by {{expiresAt, time}} (Japan time), or the order will be cancelled.',
    },
    payment_declined: {
      label: 'Card declined',
      title: 'Payment not completed',
      message:
        'You have not been charged. We hold your items until {{expiresAt, time}} (Japan time).',
    },
    card_pending: {
      label: 'Confirming payment',
      title: 'Confirming your payment',
      message: 'There is no need to pay again. Your items stay reserved.',
      action: 'Check payment',
    },
    transfer_pending: {
      label: 'Awaiting transfer',
      title: 'Waiting for your transfer',
      message:
        'Please transfer {{remainingJpy, yen}} by {{dueAt, dateTime}} (Japan time). We ship once it arrives.',
      action: 'View transfer details',
    },
    paid: {
      label: 'Preparing to ship',
      title: 'Thank you for your order',
      message:
        'We have received your payment, and will email you the tracking number when we ship.',
    },
    shipped: {
      label: 'Shipped',
      title: 'Your order is on its way',
      message: 'You can follow it with the carrier, using the tracking number.',
    },
    delivered: {
      label: 'Delivered',
      title: 'Your order has arrived',
      message: 'We hope you enjoy it. If anything is wrong, please tell us.',
    },
    cancelled: {
      label: 'Cancelled',
      title: 'This order is cancelled',
      message: 'Nothing will be shipped.',
    },
    expired: {
      label: 'Expired',
      title: 'This order has expired',
      message: 'It was not paid in time. You are welcome to order again.',
    },
  },
  cancel: {
    open: 'Cancel this order',
    title: 'Cancel this order?',
    refund:
      'We will arrange the refund of the {{paidJpy, yen}} you paid, to your bank account.',
    nothingPaid:
      'We have received no payment, and your items will go back on sale. Any money that arrives later is refunded.',
    confirm: 'Cancel order',
    keep: 'Keep order',
  },
  errors: {
    shop_total_changed:
      'The total has changed to {{totalJpy, yen}}. Please check it and place the order again.',
    too_many_unpaid_shop_orders:
      'You have {{maxCount}} unpaid orders. Pay or cancel one first.',
    invalid_shop_order_status:
      'This order has already shipped, so it cannot be cancelled.',
  },
};
