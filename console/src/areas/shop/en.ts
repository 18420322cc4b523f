export const en = {
  categories: {
    car_goods: 'For your car',
    lifestyle: 'Lifestyle',
    apparel: 'Apparel',
    collectibles: 'Collectibles',
  },
  products: {
    title: 'Products',
    description:
      'The goods in the app’s Shop, newest first. Changes never affect existing orders.',
    empty: 'No products yet. Add the first one.',
    add: 'Add product',
    addDescription:
      'A new product shows as sold out until you adjust its stock.',
    descriptionField: 'Description',
    category: 'Category',
    price: 'Price (incl. tax)',
    images: 'Images',
    image: 'Image {{number}}',
    imagesHint:
      'Square, with a transparent background. The first one appears in the grid.',
    onSale: 'On sale',
    soldOut: 'Sold out',
    hidden: 'Hidden',
  },
  stock: {
    title: 'Stock',
    adjust: 'Adjust stock',
    description:
      'Available now: {{stock}}. Units reserved by orders are already taken out.',
    change: 'Change',
    changeHint: 'For example, 20 for a delivery, or -1 for a damaged unit.',
  },
  shippingFee: {
    title: 'Shipping',
    current: 'Shipping costs {{amount}} per order, anywhere in Japan.',
    unset: 'Customers cannot check out until the shipping fee is set.',
    edit: 'Set shipping fee',
    description: 'Existing orders keep their fee. Enter 0 for free shipping.',
    amount: 'Shipping fee (incl. tax)',
  },
  orders: {
    title: 'Shop orders',
    description: 'Ship paid orders, and follow them to delivery.',
    search: 'Order number, name, phone or email (exact match)',
    empty: 'No shop orders yet',
    items: 'Items',
    destination: 'Ship to',
    carrier: 'Carrier',
    trackingNumber: 'Tracking number',
    expiry:
      'The order expires at {{time}} unless the customer starts a payment.',
  },
  status: {
    awaiting_payment: 'Awaiting payment',
    paid: 'To ship',
    shipped: 'Shipped',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  },
  steps: {
    createdAt: 'Order',
    paidAt: 'Payment',
    shippedAt: 'Shipping',
    deliveredAt: 'Delivery',
  },
  cancelledBy: {
    customer: 'The customer cancelled this order ({{time}}).',
    operator: 'An operator cancelled this order ({{time}}).',
    system: 'This order expired without a payment ({{time}}).',
  },
  ship: {
    label: 'Ship',
    description:
      'The customer gets the carrier and tracking number by email and in the app.',
    trackingHint: 'Letters and digits. Spaces and hyphens are ignored.',
    success: 'Marked as shipped',
  },
  correct: { label: 'Correct tracking', success: 'Tracking corrected' },
  deliver: {
    label: 'Mark as delivered',
    description:
      'Confirm with the carrier first. The customer is told by email, and this cannot be undone.',
    success: 'Marked as delivered',
  },
  cancel: {
    unpaid: 'The items return to stock, and the customer sees the reason.',
    paid: 'The items return to stock, and the customer sees the reason. The {{amount}} received becomes a refund to decide.',
  },
  errors: {
    invalid_shop_order_status:
      'The order’s status has changed, so this is no longer possible.',
    stock_out_of_range:
      'The stock is now {{stock}}. The result must be from 0 to {{maxStock}}.',
    product_has_orders:
      'This product has been ordered, so it cannot be deleted. Edit it and turn off “On sale” instead.',
  },
  auditActions: {
    create_product: 'Added a product',
    update_product: 'Edited a product',
    delete_product: 'Deleted a product',
    adjust_stock: 'Adjusted stock',
    ship_shop_order: 'Shipped a shop order',
    deliver_shop_order: 'Marked a shop order delivered',
    cancel_shop_order_as_operator: 'Cancelled a shop order',
  },
};
