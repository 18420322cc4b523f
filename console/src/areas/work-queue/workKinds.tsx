import {
  BankOutlined,
  CalendarOutlined,
  CarOutlined,
  ClockCircleOutlined,
  FileSearchOutlined,
  GiftOutlined,
  IdcardOutlined,
  RollbackOutlined,
  ScheduleOutlined,
  SendOutlined,
  ShoppingOutlined,
  ToolOutlined,
} from '@ant-design/icons';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/client';

interface WorkKindView {
  icon: ReactNode;
  listPath: string;
  /** The work is done on the list's page, not on the order's. */
  opensList?: boolean;
  showsTime?: boolean;
}

/** In display order. */
export const WORK_KINDS: Record<Schemas['WorkKind'], WorkKindView> = {
  documents_to_check: {
    icon: <FileSearchOutlined />,
    listPath: '/orders?task=documents_to_check',
  },
  orders_to_register: {
    icon: <IdcardOutlined />,
    listPath: '/orders?status=confirmed',
  },
  deliveries_to_schedule: {
    icon: <CalendarOutlined />,
    listPath: '/orders?status=paid_in_full',
  },
  deliveries_due: {
    icon: <CarOutlined />,
    listPath: '/orders?status=delivery_scheduled',
  },
  test_drives_today: {
    icon: <ScheduleOutlined />,
    listPath: '/bookings',
    showsTime: true,
  },
  defects_to_resolve: {
    icon: <ToolOutlined />,
    listPath: '/orders?task=defects_to_resolve',
  },
  unmatched_transfers: {
    icon: <BankOutlined />,
    listPath: '/reconciliation',
    opensList: true,
  },
  overdue_transfers: {
    icon: <ClockCircleOutlined />,
    listPath: '/transfers?status=overdue',
  },
  shop_orders_to_ship: {
    icon: <ShoppingOutlined />,
    listPath: '/shop-orders?status=paid',
  },
  refunds_to_decide: { icon: <RollbackOutlined />, listPath: '/refunds' },
  refunds_to_pay: {
    icon: <SendOutlined />,
    listPath: '/refunds?status=approved',
  },
  rewards_to_pay: {
    icon: <GiftOutlined />,
    listPath: '/rewards',
    opensList: true,
  },
};
