import { Image } from 'expo-image';
import type { ImageContentFit } from 'expo-image';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { getMediaUrl } from '../../services/media';
import { durations } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

export interface RemoteImageProps {
  imageKey: string | null | undefined;
  /** The accessible name. Omit it when the text beside the image says the same. */
  label?: string;
  contentFit?: ImageContentFit;
  placeholderIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A public media image, cached on disk. A missing or failed one shows a placeholder. */
export function RemoteImage({
  imageKey,
  label,
  contentFit = 'cover',
  placeholderIcon = 'image-outline',
  style,
}: RemoteImageProps): ReactNode {
  const { t } = useI18n();
  const { apiBaseUrl } = useDependencies();
  // Includes the connection state, so that a failed image is tried again on reconnection.
  const attemptKey = `${imageKey}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  return (
    <View style={[styles.frame, style]}>
      {imageKey && failedAttemptKey !== attemptKey ? (
        <Image
          source={{ uri: getMediaUrl(apiBaseUrl, imageKey) }}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          cachePolicy="memory-disk"
          draggable={false}
          contentFit={contentFit}
          transition={durations.normal}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View
          accessible={Boolean(label)}
          role="img"
          aria-label={label && t('common.imageUnavailable')}
        >
          <Icon name={placeholderIcon} size={32} color="borderStrong" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
