import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';
import type { CachedImageState, ImageVariant } from '../services/storage/createImageCache';
import { useIsOnline } from './useIsOnline';

/**
 * Loads a server image through the cache. Undefined while loading. A failed download is retried on
 * mounting and when the connectivity changes.
 */
export function useCachedImage(
  imageRef: string,
  variant: ImageVariant,
): CachedImageState | undefined {
  const { imageCache } = useServices();
  const isOnline = useIsOnline();
  const state = useSyncExternalStore(imageCache.addListener, () =>
    imageCache.getImageState(imageRef, variant),
  );
  const isUnknown = state === undefined;

  useEffect(
    () => imageCache.clearFailure(imageRef, variant),
    [imageCache, imageRef, variant, isOnline],
  );

  useEffect(() => {
    if (!isUnknown) {
      return;
    }
    const controller = new AbortController();
    void imageCache.loadVisibleImage(imageRef, variant, controller.signal);
    return () => controller.abort();
  }, [imageCache, imageRef, variant, isUnknown]);

  return state;
}
