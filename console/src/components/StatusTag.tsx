import { Tag } from 'antd';
import type { ReactNode } from 'react';

/** `warning` waits for the operator, and `processing` for someone else. */
export type StatusTone =
  'default' | 'processing' | 'success' | 'warning' | 'error';

interface StatusTagProps {
  tone: StatusTone;
  children: ReactNode;
}

export function StatusTag({ tone, children }: StatusTagProps): ReactNode {
  return (
    <Tag
      color={tone}
      variant="outlined"
      style={{ borderRadius: 999, paddingInline: 10, fontWeight: 500 }}
    >
      {children}
    </Tag>
  );
}
