import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Column, Icon, PressableScale, RemoteImage, Text } from '../ui';

interface BrandBannerProps {
  imageKey: string | undefined;
  onPress: () => void;
}

export function BrandBanner({
  imageKey,
  onPress,
}: BrandBannerProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <PressableScale onPress={onPress} pressedScale={0.98} style={styles.banner}>
      {imageKey ? (
        <RemoteImage imageKey={imageKey} style={StyleSheet.absoluteFill} />
      ) : null}
      <LinearGradient
        colors={['transparent', colors.scrim, colors.media]}
        locations={[0.45, 0.7, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Column fill>
        <Text variant="heading" color="onMedia">
          {t('showroom.brand.title')}
        </Text>
        <Text variant="caption" color="onMedia">
          {t('showroom.brand.description')}
        </Text>
      </Column>
      <View style={styles.play}>
        <Icon name="play" color="media" />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    minHeight: 220,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.primaryDeep,
  },
  play: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.full,
    backgroundColor: colors.onMedia,
  },
}));
