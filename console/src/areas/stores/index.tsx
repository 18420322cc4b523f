import { ScheduleOutlined, ShopOutlined } from '@ant-design/icons';

import type { Area } from '../types';
import { BookingsPage } from './BookingsPage';
import { StorePage } from './StorePage';
import { StoresPage } from './StoresPage';

export const storesArea: Area = {
  routes: [
    { path: '/bookings', element: <BookingsPage /> },
    { path: '/stores', element: <StoresPage /> },
    { path: '/stores/:storeId', element: <StorePage /> },
  ],
  menuEntries: [
    {
      group: 'testDrives',
      path: '/bookings',
      labelKey: 'stores.bookings.title',
      icon: <ScheduleOutlined />,
    },
    {
      group: 'testDrives',
      path: '/stores',
      labelKey: 'stores.title',
      icon: <ShopOutlined />,
    },
  ],
};
