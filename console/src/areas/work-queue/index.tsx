import { CheckSquareOutlined } from '@ant-design/icons';

import type { Area } from '../types';
import { WorkQueuePage } from './WorkQueuePage';

export const workQueueArea: Area = {
  routes: [{ index: true, element: <WorkQueuePage /> }],
  menuEntries: [
    {
      group: 'sales',
      path: '/',
      labelKey: 'workQueue.title',
      icon: <CheckSquareOutlined />,
    },
  ],
};
