import { BankOutlined } from '@ant-design/icons';

import type { Area } from '../types';
import { ReconciliationPage } from './ReconciliationPage';

export const reconciliationArea: Area = {
  routes: [{ path: '/reconciliation', element: <ReconciliationPage /> }],
  menuEntries: [
    {
      group: 'finance',
      path: '/reconciliation',
      labelKey: 'reconciliation.title',
      icon: <BankOutlined />,
    },
  ],
};
