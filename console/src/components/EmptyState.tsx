import { InboxOutlined } from '@ant-design/icons';
import { Flex, Typography } from 'antd';
import type { ReactNode } from 'react';

import styles from './EmptyState.module.css';

interface EmptyStateProps {
  title: string;
  description?: string;
  icon?: ReactNode;
  action?: ReactNode;
}

export function EmptyState({
  title,
  description,
  icon = <InboxOutlined />,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Flex vertical align="center" gap={4} className={styles.state}>
      <span aria-hidden className={styles.icon}>
        {icon}
      </span>
      <Typography.Text strong>{title}</Typography.Text>
      {description && (
        <Typography.Text type="secondary">{description}</Typography.Text>
      )}
      {action && <div className={styles.action}>{action}</div>}
    </Flex>
  );
}
