import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StudioImage } from '../ui';
import type { RemoteImageProps } from '../ui';

export const CAR_IMAGE_ASPECT_RATIO = 16 / 10;

/** A car on the studio backdrop, as wide as its parent unless `style` sets a width. */
export function CarImage({ style, ...props }: RemoteImageProps): ReactNode {
  return (
    <StudioImage
      placeholderIcon="car-sport-outline"
      style={[styles.image, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: CAR_IMAGE_ASPECT_RATIO },
});
