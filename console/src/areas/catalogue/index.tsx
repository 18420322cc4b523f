import {
  CarOutlined,
  EnvironmentOutlined,
  PlaySquareOutlined,
  ToolOutlined,
} from '@ant-design/icons';

import type { Area } from '../types';
import { AccessoriesPage } from './AccessoriesPage';
import { ModelPage } from './model/ModelPage';
import { ModelsPage } from './model/ModelsPage';
import { PostcodesPage } from './postcodes/PostcodesPage';
import { VideosPage } from './VideosPage';

export const catalogueArea: Area = {
  routes: [
    { path: '/models', element: <ModelsPage /> },
    { path: '/models/:modelId', element: <ModelPage /> },
    { path: '/accessories', element: <AccessoriesPage /> },
    { path: '/videos', element: <VideosPage /> },
    { path: '/postcodes', element: <PostcodesPage /> },
  ],
  menuEntries: [
    {
      group: 'catalogue',
      path: '/models',
      labelKey: 'catalogue.models.title',
      icon: <CarOutlined />,
    },
    {
      group: 'catalogue',
      path: '/accessories',
      labelKey: 'catalogue.accessories.title',
      icon: <ToolOutlined />,
    },
    {
      group: 'catalogue',
      path: '/videos',
      labelKey: 'catalogue.videos.title',
      icon: <PlaySquareOutlined />,
    },
    {
      group: 'administration',
      path: '/postcodes',
      labelKey: 'catalogue.postcodes.title',
      icon: <EnvironmentOutlined />,
    },
  ],
};
