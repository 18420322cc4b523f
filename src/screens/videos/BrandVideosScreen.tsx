import { useState } from 'react';
import type { ReactNode } from 'react';

import { EmptyState, IconButton, ListScreen } from '../../components/ui';
import {
  VideoCard,
  VideoListSkeleton,
} from '../../components/videos/VideoCard';
import { VideoPlayer } from '../../components/videos/VideoPlayer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVideosQuery } from '../../hooks/useVideos';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';

export function BrandVideosScreen(): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const query = useVideosQuery();
  const [selectedVideo, setSelectedVideo] = useState<Schemas['Video'] | null>(
    null,
  );

  return (
    <ListScreen
      title={t('videos.title')}
      headerRight={
        selectedVideo && (
          <IconButton
            icon="close"
            label={t('videos.closePlayer')}
            onPress={() => setSelectedVideo(null)}
          />
        )
      }
      top={
        selectedVideo && (
          <VideoPlayer key={selectedVideo.id} video={selectedVideo} />
        )
      }
      // A cached list is of no use offline, because nothing in it can play.
      query={isOnline ? query : { ...query, data: [] }}
      renderItem={({ item }) => (
        <VideoCard
          video={item}
          isCompact={selectedVideo !== null}
          isSelected={item.id === selectedVideo?.id}
          onPress={() => setSelectedVideo(item)}
        />
      )}
      skeleton={<VideoListSkeleton />}
      empty={
        isOnline ? (
          <EmptyState
            icon="film-outline"
            title={t('videos.empty')}
            action={{
              label: t('showroom.open'),
              onPress: () => openTab('Showroom'),
            }}
          />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            tone="neutral"
            title={t('videos.offline')}
            message={t('common.offline.message')}
          />
        )
      }
    />
  );
}
