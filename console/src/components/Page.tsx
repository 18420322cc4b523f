import { LeftOutlined } from '@ant-design/icons';
import { Flex } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import styles from './Page.module.css';

interface PageProps {
  title: string;
  description?: ReactNode;
  /** Shown beside the title, such as a status tag. */
  badge?: ReactNode;
  parent?: { label: string; path: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  badge,
  parent,
  actions,
  children,
}: PageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={styles.page}>
      <title>{`${title} · ${t('common.productName')}`}</title>
      <Flex
        component="header"
        align="end"
        justify="space-between"
        gap={16}
        wrap
      >
        <div>
          {parent && (
            <Link to={parent.path} className={styles.parent}>
              <LeftOutlined aria-hidden /> {parent.label}
            </Link>
          )}
          <Flex align="center" gap={12} wrap>
            <h1>{title}</h1>
            {badge}
          </Flex>
          {description && <p className={styles.description}>{description}</p>}
        </div>
        <Flex gap={8} wrap>
          {actions}
        </Flex>
      </Flex>
      {children}
    </div>
  );
}
