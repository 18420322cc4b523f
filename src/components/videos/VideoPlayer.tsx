import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';

import { useDependencies } from '../../context/DependenciesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { getMediaUrl } from '../../services/media';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Button, Column, RemoteImage, Text, useAnnouncement } from '../ui';
import { VIDEO_ASPECT_RATIO } from './VideoCard';

/** An attempt that played less than this is not restarted automatically. */
const MIN_PROGRESS_SEC = 1;

/** Plays with the platform's own controls, which include seeking and full screen. */
export function VideoPlayer({ video }: { video: Schemas['Video'] }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  const { apiBaseUrl } = useDependencies();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const positionSecRef = useRef(0);
  const [attempt, setAttempt] = useState({ index: 0, startSec: 0 });
  const [phase, setPhase] = useState<'loading' | 'playing' | 'failed'>(
    'loading',
  );

  useAnnouncement(phase === 'failed' && isOnline && t('videos.playbackFailed'));

  function restartPlayback(): void {
    setAttempt({ index: attempt.index + 1, startSec: positionSecRef.current });
    setPhase('loading');
  }

  // Requests fail once the stream's signed URL expires; a restart gets a new one.
  function handleError(): void {
    const hasPlayed =
      Math.abs(positionSecRef.current - attempt.startSec) >= MIN_PROGRESS_SEC;
    if (hasPlayed && isOnline) {
      restartPlayback();
    } else {
      setPhase('failed');
    }
  }

  return (
    <View style={styles.player}>
      {phase !== 'failed' && (
        <Video
          key={attempt.index}
          testID="video"
          source={{
            uri: getMediaUrl(apiBaseUrl, video.streamKey),
            startPosition: attempt.startSec * 1000,
          }}
          controls
          paused={!isFocused}
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          onLoad={() => setPhase('playing')}
          onProgress={({ currentTime }) => {
            positionSecRef.current = currentTime;
          }}
          onError={handleError}
          style={styles.video}
        />
      )}
      {phase !== 'playing' && (
        <View style={StyleSheet.absoluteFill}>
          <RemoteImage
            imageKey={video.thumbKey}
            style={StyleSheet.absoluteFill}
          />
          <Column
            fill
            gap="sm"
            align="center"
            justify="center"
            style={styles.scrim}
          >
            {phase === 'loading' ? (
              <ActivityIndicator
                accessibilityLabel={t('common.loading')}
                size="large"
                color={colors.onMedia}
              />
            ) : (
              isOnline && (
                <>
                  <Text
                    role="alert"
                    variant="label"
                    color="onMedia"
                    align="center"
                  >
                    {t('videos.playbackFailed')}
                  </Text>
                  <Button
                    size="small"
                    label={t('common.retry')}
                    onPress={restartPlayback}
                  />
                </>
              )
            )}
          </Column>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  player: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    marginBottom: spacing.xs,
    backgroundColor: colors.media,
  },
  video: { width: '100%', height: '100%' },
  scrim: { padding: spacing.md, backgroundColor: colors.scrim },
}));
