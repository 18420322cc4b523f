import type { ReactNode } from 'react';

import { radii, useTheme } from '../../theme';
import { RemoteImage } from '../ui';

interface ProductThumbnailProps {
  imageKey: string;
  size?: number;
}

export function ProductThumbnail({
  imageKey,
  size = 64,
}: ProductThumbnailProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RemoteImage
      imageKey={imageKey}
      contentFit="contain"
      style={{
        width: size,
        height: size,
        borderRadius: radii.input,
        backgroundColor: colors.thumbnail,
      }}
    />
  );
}
