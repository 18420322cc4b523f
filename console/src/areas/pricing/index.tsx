import { TagsOutlined } from '@ant-design/icons';

import type { Area } from '../types';
import { PriceTablesPage } from './PriceTablesPage';

export const pricingArea: Area = {
  routes: [{ path: '/price-tables', element: <PriceTablesPage /> }],
  menuEntries: [
    {
      group: 'catalogue',
      path: '/price-tables',
      labelKey: 'pricing.title',
      icon: <TagsOutlined />,
    },
  ],
};
