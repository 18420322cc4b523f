import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, swatchShading } from '../../theme';

/** A paint or upholstery colour, shaded like a curved panel. Its name belongs beside it. */
export function ColourSwatch({
  hex,
  size = 20,
}: {
  hex: string;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.swatch,
        { width: size, height: size, backgroundColor: hex },
      ]}
    >
      <LinearGradient
        colors={swatchShading}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  swatch: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: radii.full,
  },
}));
