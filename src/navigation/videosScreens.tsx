import { BrandVideosScreen } from '../screens/videos/BrandVideosScreen';
import type { AreaDefinition } from './areaDefinition';

export type VideosRoutes = { BrandVideos: undefined };

export const videosArea: AreaDefinition<VideosRoutes> = {
  screens: { BrandVideos: BrandVideosScreen },
  links: { BrandVideos: 'videos' },
};
