import {
  HistoryOutlined,
  SettingOutlined,
  TeamOutlined,
} from '@ant-design/icons';

import type { Area } from '../types';
import { AuditLogPage } from './AuditLogPage';
import { OperatorsPage } from './OperatorsPage';
import { SettingsPage } from './SettingsPage';

export const settingsArea: Area = {
  routes: [
    { path: '/settings', element: <SettingsPage /> },
    { path: '/operators', element: <OperatorsPage /> },
    { path: '/audit-log', element: <AuditLogPage /> },
  ],
  menuEntries: [
    {
      group: 'administration',
      path: '/settings',
      labelKey: 'settings.title',
      icon: <SettingOutlined />,
    },
    {
      group: 'administration',
      path: '/operators',
      labelKey: 'settings.operators.title',
      icon: <TeamOutlined />,
    },
    {
      group: 'administration',
      path: '/audit-log',
      labelKey: 'settings.auditLog.title',
      icon: <HistoryOutlined />,
    },
  ],
};
