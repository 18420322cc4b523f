import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Text } from '../ui';

interface IntroductionProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** A centred title and sentence under `children`, which is a logo or an icon. */
export function Introduction({
  title,
  message,
  children,
}: IntroductionProps): ReactNode {
  return (
    <Column align="center" gap="md">
      {children}
      <Column gap="xxs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
