import type { IconName } from '../components/ui';
import { myPageTab } from './accountScreens';
import type { TabDefinition } from './areaDefinition';
import { ordersTab } from './orderScreens';
import { quotesTab } from './quoteScreens';
import { shopTab } from './shopScreens';
import { showroomTab } from './showroomScreens';
import type { TabRoutes } from './types';

export interface Tab extends TabDefinition {
  name: keyof TabRoutes;
  icon: IconName;
  activeIcon: IconName;
}

export const tabs: Tab[] = [
  {
    name: 'Showroom',
    icon: 'car-sport-outline',
    activeIcon: 'car-sport',
    ...showroomTab,
  },
  {
    name: 'Quotes',
    icon: 'calculator-outline',
    activeIcon: 'calculator',
    ...quotesTab,
  },
  {
    name: 'Orders',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
    ...ordersTab,
  },
  {
    name: 'Shop',
    icon: 'bag-handle-outline',
    activeIcon: 'bag-handle',
    ...shopTab,
  },
  {
    name: 'MyPage',
    icon: 'person-outline',
    activeIcon: 'person',
    ...myPageTab,
  },
];
