import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import type { Schemas } from '../services/api';
import { getMediaUrl } from '../services/media';
import { listGalleryImageKeys } from '../utils/catalogue';
import { useIsOnline } from './useIsOnline';

/** Downloads every gallery to the disk cache, so a model that was never opened still has images offline. */
export function usePrefetchGalleries(
  models: readonly Schemas['Model'][] | undefined,
): void {
  const { apiBaseUrl } = useDependencies();
  const isOnline = useIsOnline();

  useEffect(() => {
    const urls = (models ?? [])
      .flatMap(listGalleryImageKeys)
      .map(key => getMediaUrl(apiBaseUrl, key));
    if (isOnline && urls.length > 0) {
      void Image.prefetch(urls, 'disk');
    }
  }, [apiBaseUrl, isOnline, models]);
}
