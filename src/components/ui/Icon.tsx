import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toneColors, useTheme } from '../../theme';
import type { ColorName, Tone } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** An icon in a tinted circle. */
export function IconTile({
  name,
  size = 36,
  tone = 'primary',
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={name} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
