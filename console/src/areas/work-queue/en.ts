export const en = {
  title: 'Work queue',
  empty: 'Nothing is waiting for you',
  emptyDescription: 'New work appears here by itself.',
  setup: 'Complete these settings before customers order',
  more: '{{hiddenCount}} more',
  kinds: {
    orders_to_register: 'Orders to register',
    deliveries_to_schedule: 'Deliveries to schedule',
    deliveries_due: 'Deliveries due',
    unmatched_transfers: 'Unmatched transfers',
    overdue_transfers: 'Overdue transfers',
    refunds_to_decide: 'Refunds to decide',
    refunds_to_pay: 'Refunds to pay',
    rewards_to_pay: 'Rewards to pay out',
    shop_orders_to_ship: 'Shop orders to ship',
    test_drives_today: 'Today’s test drives',
  },
};
