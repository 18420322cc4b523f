import {
  CarOutlined,
  GiftOutlined,
  PayCircleOutlined,
  RollbackOutlined,
} from '@ant-design/icons';

import type { Area } from '../types';
import { OrderPage } from './detail/OrderPage';
import { OrdersPage } from './OrdersPage';
import { TransfersPage } from './payments/TransfersPage';
import { RefundsPage } from './payouts/RefundsPage';
import { RewardsPage } from './payouts/RewardsPage';

export const ordersArea: Area = {
  routes: [
    { path: '/orders', element: <OrdersPage /> },
    { path: '/orders/:id', element: <OrderPage /> },
    { path: '/transfers', element: <TransfersPage /> },
    { path: '/refunds', element: <RefundsPage /> },
    { path: '/rewards', element: <RewardsPage /> },
  ],
  menuEntries: [
    {
      group: 'sales',
      path: '/orders',
      labelKey: 'orders.title',
      icon: <CarOutlined />,
    },
    {
      group: 'finance',
      path: '/transfers',
      labelKey: 'orders.transfers.title',
      icon: <PayCircleOutlined />,
    },
    {
      group: 'finance',
      path: '/refunds',
      labelKey: 'orders.refunds.title',
      icon: <RollbackOutlined />,
    },
    {
      group: 'finance',
      path: '/rewards',
      labelKey: 'orders.rewards.title',
      icon: <GiftOutlined />,
    },
  ],
};
