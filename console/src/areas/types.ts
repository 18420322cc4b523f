import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import type { RouteObject } from 'react-router';

export const MENU_GROUPS = [
  'sales',
  'finance',
  'catalogue',
  'testDrives',
  'shop',
  'administration',
] as const;

interface MenuEntry {
  group: (typeof MENU_GROUPS)[number];
  /** Absolute, such as `/orders`. The entry is also selected on paths below it. */
  path: string;
  labelKey: ParseKeys;
  icon: ReactNode;
}

export interface Area {
  routes: RouteObject[];
  menuEntries: MenuEntry[];
}
