import type { ReactNode } from 'react';

import { radii } from '../../theme';
import { StudioImage } from '../ui';

interface ProductThumbnailProps {
  imageKey: string;
  size?: number;
}

export function ProductThumbnail({
  imageKey,
  size = 64,
}: ProductThumbnailProps): ReactNode {
  return (
    <StudioImage
      imageKey={imageKey}
      style={{ width: size, height: size, borderRadius: radii.input }}
    />
  );
}
