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

/** `removed`: the server no longer has the image. The others: the download failed. */
export type MissingImageStatus = 'removed' | 'offline' | 'failed';

export type CachedImageState =
  { status: 'ready'; uri: string; path: string } | { status: MissingImageStatus };

interface ImageCacheOptions {
  files: FileAdapter;
  baseUrl: string;
  getSession(): Schemas['Session'] | null;
  isOnline(): boolean;
  onUnauthorized(): void;
}

function isFailure(state: CachedImageState | undefined): boolean {
  return state?.status === 'offline' || state?.status === 'failed';
}

export type ImageCache = ReturnType<typeof createImageCache>;

/** Downloads the server's images with the session token into a bounded per-account directory. */
export function createImageCache(options: ImageCacheOptions) {
  const { files, baseUrl, getSession, isOnline, onUnauthorized } = options;
  const statesByPath = new Map<string, CachedImageState>();
  const pendingLoadsByPath = new Map<string, Promise<CachedImageState>>();
  const listeners = new Set<() => void>();
  const limitThumbnailDownloads = pLimit(MAX_CONCURRENT_THUMBNAIL_DOWNLOADS);
  let pendingDeletion: Promise<unknown> = Promise.resolve();
  let downloadCount = 0;

  const getDirectory = () => getCacheDirectory(getSession()?.account.id ?? 'none', 'images');
  const getPath = (imageRef: string, variant: ImageVariant) =>
    `${getDirectory()}/${encodeURIComponent(imageRef)}-${variant}.jpg`;
  const createFailure = (): CachedImageState => ({ status: isOnline() ? 'failed' : 'offline' });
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
      if (status === 401 && session.token === getSession()?.token) {
        onUnauthorized();
      }
      uri = await files.getFileUri(path);
    }
    return uri ? { status: 'ready', uri, path } : createFailure();
  }

  /** Never rejects. Simultaneous calls for one image share one download. */
  async function loadImage(imageRef: string, variant: ImageVariant): Promise<CachedImageState> {
    await pendingDeletion;
    const path = getPath(imageRef, variant);
    const knownState = statesByPath.get(path);
    if (knownState && !isFailure(knownState)) {
      return knownState;
    }
    const url = `${baseUrl}/images/${encodeURIComponent(imageRef)}?size=${variant}`;
    const pendingLoad =
      pendingLoadsByPath.get(path) ?? readOrDownload(url, path).catch(createFailure);
    pendingLoadsByPath.set(path, pendingLoad);
    const state = await pendingLoad;
    pendingLoadsByPath.delete(path);
    statesByPath.set(path, state);
    notifyListeners();
    return state;
  }

  /** Queues thumbnail downloads, and skips one whose row has scrolled away and aborted `signal`. */
  async function loadVisibleImage(imageRef: string, variant: ImageVariant, signal: AbortSignal) {
    if (variant === 'full' || (await files.getFileUri(getPath(imageRef, variant)))) {
      await loadImage(imageRef, variant);
    } else {
      await limitThumbnailDownloads(async () => signal.aborted || loadImage(imageRef, variant));
    }
  }

  /** A mounted image whose state is cleared loads again. */
  function clearStates(paths: string[]) {
    if (paths.length > 0) {
      paths.forEach(path => statesByPath.delete(path));
      notifyListeners();
    }
  }

  function clearFailures(paths: string[]) {
    clearStates(paths.filter(path => isFailure(statesByPath.get(path))));
  }

  /** Deletes at once, and again after the running downloads, which can still write a file. */
  function deletePaths(paths: string[]): Promise<void> {
    async function deleteFiles() {
      await Promise.all(paths.map(path => files.deletePath(path)));
      clearStates([...statesByPath.keys()].filter(key => paths.some(path => key.startsWith(path))));
    }

    const precedingTasks = [pendingDeletion, ...pendingLoadsByPath.values(), deleteFiles()];
    const deletion = Promise.allSettled(precedingTasks).then(deleteFiles);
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
    clearFailure: (imageRef: string, variant: ImageVariant) =>
      clearFailures([getPath(imageRef, variant)]),
    clearAllFailures: () => clearFailures([...statesByPath.keys()]),
    deleteImages: (imageRefs: string[]) =>
      deletePaths(imageRefs.flatMap(ref => IMAGE_VARIANTS.map(variant => getPath(ref, variant)))),
    deleteAllImages: () => deletePaths([getDirectory()]),
    /** Deletes the cached files of every account, images or not. */
    deleteCacheRoot: () => deletePaths([CACHE_ROOT_DIRECTORY]),
  };
}
