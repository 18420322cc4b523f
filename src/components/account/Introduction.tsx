import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Text } from '../ui';

const SHORT_SCREEN_HEIGHT = 640;

interface IntroductionProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Omits `children` on a short screen, to leave room for a form. */
  isImageOptional?: boolean;
}

/** A centred title and sentence under `children`, which is a logo or an icon. */
export function Introduction({
  title,
  message,
  isImageOptional = false,
  children,
}: IntroductionProps): ReactNode {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <Column align="center" gap="md">
      {isImageOptional && isShortScreen ? null : children}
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
