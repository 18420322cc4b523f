import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import {
  Card,
  Column,
  Icon,
  RemoteImage,
  Row,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../ui';

export const VIDEO_ASPECT_RATIO = 16 / 9;

function formatDuration(durationSec: number): string {
  const seconds = String(durationSec % 60).padStart(2, '0');
  return `${Math.floor(durationSec / 60)}:${seconds}`;
}

interface VideoCardProps {
  video: Schemas['Video'];
  /** A row, for the list under the player. */
  isCompact: boolean;
  /** The player holds this video, which may be loading, paused or failed. */
  isSelected: boolean;
  onPress: () => void;
}

export function VideoCard({
  video,
  isCompact,
  isSelected,
  onPress,
}: VideoCardProps): ReactNode {
  const { t, localizeText } = useI18n();
  const styles = useStyles();
  const title = localizeText(video.title);
  const duration = formatDuration(video.durationSec);
  const Layout = isCompact ? Row : Column;

  return (
    <Card
      isFlush
      onPress={onPress}
      accessibilityLabel={t('videos.play', { title, duration })}
    >
      <Layout style={isCompact && styles.compactLayout}>
        <View style={[styles.thumbnail, isCompact && styles.compactThumbnail]}>
          <RemoteImage
            imageKey={video.thumbKey}
            placeholderIcon="film-outline"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Row
          gap="sm"
          fill={isCompact}
          style={isCompact ? styles.compactCaption : styles.caption}
        >
          <Column fill>
            <Text variant={isCompact ? 'label' : 'heading'}>{title}</Text>
            <Text
              variant="caption"
              color={isSelected ? 'primaryText' : 'textSecondary'}
            >
              {isSelected ? t('videos.selected') : duration}
            </Text>
          </Column>
          {!isCompact && (
            <View style={styles.playIcon}>
              <Icon name="play" color="onPrimary" />
            </View>
          )}
        </Row>
      </Layout>
    </Card>
  );
}

export function VideoListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {[0, 1, 2].map(index => (
        <Card key={index} isFlush>
          <Skeleton aspectRatio={VIDEO_ASPECT_RATIO} radius={0} />
          <Column gap="sm" style={styles.caption}>
            <Skeleton width="55%" height={20} />
            <Skeleton width="15%" height={12} />
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: { aspectRatio: VIDEO_ASPECT_RATIO, backgroundColor: colors.media },
  caption: { padding: spacing.md },
  playIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    // The triangle's centre of mass is left of its box's centre.
    paddingLeft: 2,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  compactLayout: { padding: spacing.xs },
  compactThumbnail: {
    width: 120,
    overflow: 'hidden',
    borderRadius: radii.input,
  },
  compactCaption: { paddingHorizontal: spacing.sm },
}));
