import { Menu } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, matchPath, useLocation } from 'react-router';

import { AREAS } from '../areas';
import { MENU_GROUPS } from '../areas/types';

export function MainMenu(): ReactNode {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const entries = AREAS.flatMap(area => area.menuEntries);
  const selectedKeys = entries
    .map(entry => entry.path)
    .filter(path => matchPath({ path, end: path === '/' }, pathname))
    .toSorted((first, second) => second.length - first.length)
    .slice(0, 1);
  const items = MENU_GROUPS.map(group => ({
    type: 'group' as const,
    key: group,
    label: t(`common.menu.${group}`),
    children: entries
      .filter(entry => entry.group === group)
      .map(({ path, icon, labelKey }) => ({
        key: path,
        icon: (
          <span aria-hidden style={{ display: 'inline-flex' }}>
            {icon}
          </span>
        ),
        label: <Link to={path}>{t(labelKey)}</Link>,
      })),
  }));
  return (
    <nav aria-label={t('common.menu.label')}>
      <Menu theme="dark" items={items} selectedKeys={selectedKeys} />
    </nav>
  );
}
