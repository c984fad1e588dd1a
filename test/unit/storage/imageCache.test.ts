import { trimDirectory } from '../../../src/services/storage/cacheDirectories';
import { createImageCache } from '../../../src/services/storage/createImageCache';
import { createFakes } from '../../createFakes';

function createCacheWithImage() {
  const { api, account, device } = createFakes();
  const getSession = jest.fn().mockReturnValue(api.createSession(account));
  const onUnauthorized = jest.fn();
  const cache = createImageCache({
    files: device.platform.files,
    baseUrl: api.baseUrl,
    getSession,
    isOnline: () => true,
    onUnauthorized,
  });
  const { imageRef } = account.addPerson({ faceCount: 1 }).faces[0];
  return { api, account, device, cache, imageRef, getSession, onUnauthorized };
}

test('simultaneous and later loads share one download', async () => {
  const { api, cache, imageRef } = createCacheWithImage();
  await Promise.all([cache.loadImage(imageRef, 'full'), cache.loadImage(imageRef, 'full')]);
  await cache.loadImage(imageRef, 'full');

  expect(api.getRequests('getImage')).toHaveLength(1);
});

test('a queued thumbnail is not downloaded once its row has unmounted', async () => {
  const { api, cache, imageRef } = createCacheWithImage();
  const controller = new AbortController();
  const load = cache.loadVisibleImage(imageRef, 'thumbnail', controller.signal);
  controller.abort();
  await load;

  expect(api.getRequests('getImage')).toHaveLength(0);
});

test('an image that the server lacks is removed', async () => {
  const { cache } = createCacheWithImage();

  expect(await cache.loadImage('unknown', 'full')).toEqual({ status: 'removed' });
});

test('a failed download is tried again', async () => {
  const { api, cache, imageRef } = createCacheWithImage();
  api.failNext('getImage');

  expect(await cache.loadImage(imageRef, 'full')).toEqual({ status: 'failed' });
  expect(await cache.loadImage(imageRef, 'full')).toMatchObject({ status: 'ready' });
});

test('a late 401 for an earlier token does not end the current session', async () => {
  const { api, account, cache, imageRef, getSession, onUnauthorized } = createCacheWithImage();
  account.tokens.clear();
  const releaseResponse = api.deferNext('getImage');
  const load = cache.loadImage(imageRef, 'full');
  await new Promise(setImmediate);
  getSession.mockReturnValue(api.createSession(account));
  releaseResponse();
  await load;

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a download that ends after the deletion request leaves no file', async () => {
  const { api, device, cache, imageRef } = createCacheWithImage();
  const releaseResponse = api.deferNext('getImage');
  const load = cache.loadImage(imageRef, 'full');
  await new Promise(setImmediate);
  const deletion = cache.deleteCacheRoot();
  releaseResponse();
  await Promise.all([load, deletion]);

  expect(device.storedFiles.size).toBe(0);
  expect(cache.getImageState(imageRef, 'full')).toBeUndefined();
});

test('a deletion removes stored files while a download is still running', async () => {
  const { api, device, cache, imageRef } = createCacheWithImage();
  await cache.loadImage(imageRef, 'thumbnail');
  api.deferNext('getImage');
  void cache.loadImage(imageRef, 'full');
  await new Promise(setImmediate);

  void cache.deleteCacheRoot();
  await new Promise(setImmediate);

  expect(device.storedFiles.size).toBe(0);
});

test('trimming deletes the oldest files over the limit', async () => {
  const { device } = createFakes();
  for (const modifiedAt of [2, 1, 3]) {
    device.storedFiles.set(`cache/${modifiedAt}`, { content: '0123456789', modifiedAt });
  }
  await trimDirectory(device.platform.files, 'cache', 25);

  expect([...device.storedFiles.keys()]).toEqual(['cache/2', 'cache/3']);
});
