import pLimit from 'p-limit';
import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import type { FileAdapter } from '../../platform/types';
import type { Schemas } from '../../types/api';
import { formatAuthorization } from '../api/createApiClient';
import { CACHE_ROOT_DIRECTORY, getCacheDirectory, trimDirectory } from './cacheDirectories';

const MAX_CACHE_BYTES = 150 * 1024 * 1024;
const DOWNLOADS_PER_TRIM = 200;
const MAX_CONCURRENT_THUMBNAIL_DOWNLOADS = 4;
const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;

export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

/** `removed`: the server no longer has the image. `unavailable`: the download failed. */
export type CachedImageState =
  { status: 'ready'; uri: string; path: string } | { status: 'removed' | 'unavailable' };

interface ImageCacheOptions {
  files: FileAdapter;
  baseUrl: string;
  getSession(): Schemas['Session'] | null;
}

export type ImageCache = ReturnType<typeof createImageCache>;

/** Downloads the server's images with the session token into a bounded per-account directory. */
export function createImageCache({ files, baseUrl, getSession }: ImageCacheOptions) {
  const statesByPath = new Map<string, CachedImageState>();
  const pendingLoadsByPath = new Map<string, Promise<CachedImageState>>();
  const listeners = new Set<() => void>();
  const limitThumbnailDownloads = pLimit(MAX_CONCURRENT_THUMBNAIL_DOWNLOADS);
  let pendingDeletion: Promise<unknown> = Promise.resolve();
  let downloadCount = 0;

  const getDirectory = () => getCacheDirectory(getSession()?.account.id ?? 'none', 'images');
  const getPath = (imageRef: string, variant: ImageVariant) =>
    `${getDirectory()}/${encodeURIComponent(imageRef)}-${variant}.jpg`;
  const notifyListeners = () => listeners.forEach(listener => listener());

  async function trimPeriodically() {
    if (downloadCount++ % DOWNLOADS_PER_TRIM === 0) {
      const deletedPaths = await trimDirectory(files, getDirectory(), MAX_CACHE_BYTES);
      deletedPaths.forEach(path => statesByPath.delete(path));
    }
  }

  async function readOrDownload(url: string, path: string): Promise<CachedImageState> {
    const session = getSession();
    let uri = await files.getFileUri(path);
    if (!uri && session) {
      await trimPeriodically();
      const headers = { Authorization: formatAuthorization(session.token) };
      const status = await files.downloadFile({
        url,
        headers,
        path,
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
      if (status === 404) {
        return { status: 'removed' };
      }
      uri = await files.getFileUri(path);
    }
    return uri ? { status: 'ready', uri, path } : { status: 'unavailable' };
  }

  /** Never rejects. Simultaneous calls for one image share one download. */
  async function loadImage(imageRef: string, variant: ImageVariant): Promise<CachedImageState> {
    await pendingDeletion;
    const path = getPath(imageRef, variant);
    const knownState = statesByPath.get(path);
    if (knownState && knownState.status !== 'unavailable') {
      return knownState;
    }
    const url = `${baseUrl}/images/${encodeURIComponent(imageRef)}?size=${variant}`;
    const pendingLoad =
      pendingLoadsByPath.get(path) ??
      readOrDownload(url, path).catch((): CachedImageState => ({ status: 'unavailable' }));
    pendingLoadsByPath.set(path, pendingLoad);
    const state = await pendingLoad;
    pendingLoadsByPath.delete(path);
    statesByPath.set(path, state);
    notifyListeners();
    return state;
  }

  /** Queues thumbnail downloads, and skips one whose row has scrolled away and aborted `signal`. */
  async function loadVisibleImage(imageRef: string, variant: ImageVariant, signal: AbortSignal) {
    const path = getPath(imageRef, variant);
    if (statesByPath.get(path)?.status === 'ready') {
      return;
    }
    if (variant === 'full' || (await files.getFileUri(path))) {
      await loadImage(imageRef, variant);
    } else {
      await limitThumbnailDownloads(async () => signal.aborted || loadImage(imageRef, variant));
    }
  }

  /** Waits for running downloads first, so that none writes a file after the deletion. */
  function deletePaths(paths: string[]): Promise<void> {
    const precedingTasks = [pendingDeletion, ...pendingLoadsByPath.values()];
    const deletion = Promise.allSettled(precedingTasks).then(async () => {
      await Promise.all(paths.map(path => files.deletePath(path)));
      for (const cachedPath of statesByPath.keys()) {
        if (paths.some(path => cachedPath.startsWith(path))) {
          statesByPath.delete(cachedPath);
        }
      }
      notifyListeners();
    });
    pendingDeletion = Promise.allSettled([deletion]);
    return deletion;
  }

  return {
    loadImage,
    loadVisibleImage,
    /** Undefined until `loadImage` has finished for this image. */
    getImageState: (imageRef: string, variant: ImageVariant) =>
      statesByPath.get(getPath(imageRef, variant)),
    addListener(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    deleteImages: (imageRefs: string[]) =>
      deletePaths(imageRefs.flatMap(ref => IMAGE_VARIANTS.map(variant => getPath(ref, variant)))),
    deleteAllImages: () => deletePaths([getDirectory()]),
    /** Deletes the cached files of every account, images or not. */
    deleteCacheRoot: () => deletePaths([CACHE_ROOT_DIRECTORY]),
  };
}
