import type { AreaDefinition } from './areaDefinition';

export type VideosRoutes = { BrandVideos: undefined };

export const videosArea: AreaDefinition<VideosRoutes> = {
  screens: {},
};
