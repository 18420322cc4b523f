import { useState } from 'react';
import type { ReactNode } from 'react';

import {
  EmptyState,
  IconButton,
  ListScreen,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { VideoCard } from '../../components/videos/VideoCard';
import { VideoPlayer } from '../../components/videos/VideoPlayer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVideosQuery } from '../../hooks/useVideos';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import { radii } from '../../theme';

export function BrandVideosScreen(): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const query = useVideosQuery();
  const [playingVideo, setPlayingVideo] = useState<Schemas['Video'] | null>(
    null,
  );

  return (
    <ListScreen
      title={t('videos.title')}
      headerRight={
        playingVideo && (
          <IconButton
            icon="close"
            label={t('videos.closePlayer')}
            onPress={() => setPlayingVideo(null)}
          />
        )
      }
      top={
        playingVideo && (
          <VideoPlayer key={playingVideo.id} video={playingVideo} />
        )
      }
      // A cached list is of no use offline, because nothing in it can play.
      query={isOnline ? query : { ...query, data: [] }}
      renderItem={({ item }) => (
        <VideoCard
          video={item}
          isCompact={playingVideo !== null}
          isPlaying={item.id === playingVideo?.id}
          onPress={() => setPlayingVideo(item)}
        />
      )}
      skeleton={
        <SkeletonGroup>
          <Skeleton aspectRatio={1.3} radius={radii.card} />
          <Skeleton aspectRatio={1.3} radius={radii.card} />
        </SkeletonGroup>
      }
      empty={
        isOnline ? (
          <EmptyState
            icon="film-outline"
            title={t('videos.empty')}
            action={{
              label: t('videos.emptyAction'),
              onPress: () => openTab('Showroom'),
            }}
          />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            tone="neutral"
            title={t('videos.offline')}
          />
        )
      }
    />
  );
}
