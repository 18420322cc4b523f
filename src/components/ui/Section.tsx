import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  description?: string;
  /** A small control at the end of the title row. */
  action?: ReactNode;
}

export function Section({
  title,
  description,
  action,
  children,
}: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column fill>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description ? (
            <Text variant="bodySmall" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
