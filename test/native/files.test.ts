import { files } from '../../src/platform/native/files';
import * as fileSystem from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./support/fakeFileSystem'));

beforeEach(fileSystem.resetFileSystem);

describe('private files', () => {
  test('reads back text written to a new directory', async () => {
    await files.writeText('user/results/1.json', 'Zoë');
    expect(await files.readText('user/results/1.json')).toBe('Zoë');
  });

  test('reads a file as Base64', async () => {
    await files.writeText('user/a.jpg', 'jpeg');
    expect(await files.readBase64('user/a.jpg')).toBe('anBlZw==');
  });

  test('excludes the directory of a written file from backups', async () => {
    await files.writeText('user/1.json', '{}');
    expect(fileSystem.backupExclusions).toContain('/documents/private/user');
  });

  test.each(['readText', 'getFileUri'] as const)('%s gives null for a missing file', async name => {
    expect(await files[name]('missing')).toBeNull();
  });

  test('lists the files directly inside a directory by relative path', async () => {
    await files.writeText('user/1.json', '{}');
    await files.writeText('user/images/a.jpg', 'jpeg');
    expect(await files.listFiles('user')).toEqual([
      { path: 'user/1.json', byteCount: 2, modifiedAt: fileSystem.MODIFIED_AT.getTime() },
    ]);
  });

  test('lists nothing in a missing directory', async () => {
    expect(await files.listFiles('missing')).toEqual([]);
  });

  test('deletes a directory with its contents', async () => {
    await files.writeText('user/images/a.jpg', 'jpeg');
    await files.deletePath('user');
    expect(fileSystem.fileContents.size).toBe(0);
  });

  test('accepts the deletion of a missing path', async () => {
    await expect(files.deletePath('missing')).resolves.toBeUndefined();
  });
});

describe('downloadFile', () => {
  const request = {
    url: 'https://likeness.example.com/images/a',
    headers: { Authorization: 'Bearer token' },
    path: 'user/a.jpg',
    timeoutMs: 20_000,
  };

  function mockDownload(getResult: (options: { resumable(): void }) => Promise<object>) {
    fileSystem.downloadFile.mockImplementation(options => {
      fileSystem.addFile(options.toFile, 'downloaded');
      return { promise: getResult(options) };
    });
  }

  test('sends the headers and bypasses the HTTP cache', async () => {
    mockDownload(async () => ({ statusCode: 200 }));
    await files.downloadFile(request);
    expect(fileSystem.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({ fromUrl: request.url, headers: request.headers, cacheable: false }),
    );
  });

  test('stores a complete download', async () => {
    mockDownload(async () => ({ statusCode: 200 }));
    await files.downloadFile(request);
    expect(await files.getFileUri(request.path)).toBe('file:///documents/private/user/a.jpg');
  });

  test('replaces an existing file', async () => {
    await files.writeText(request.path, 'previous');
    mockDownload(async () => ({ statusCode: 200 }));
    await files.downloadFile(request);
    expect(await files.readText(request.path)).toBe('downloaded');
  });

  test('returns an error status and stores nothing', async () => {
    mockDownload(async () => ({ statusCode: 404 }));
    expect(await files.downloadFile(request)).toBe(404);
    expect(fileSystem.fileContents.size).toBe(0);
  });

  test('leaves no partial file after a connection failure', async () => {
    mockDownload(() => Promise.reject(new Error('Connection reset')));
    await expect(files.downloadFile(request)).rejects.toThrow('Connection reset');
    expect(fileSystem.fileContents.size).toBe(0);
  });

  test('rejects when iOS suspends an interrupted download', async () => {
    mockDownload(({ resumable }) => new Promise(() => resumable()));
    await expect(files.downloadFile(request)).rejects.toThrow('interrupted');
  });
});

test('appendImagePart gives the part a name and a type', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');
  await files.appendImagePart(formData, 'image', 'file:///caches/a.JPEG');
  expect(append).toHaveBeenCalledWith('image', {
    uri: 'file:///caches/a.JPEG',
    name: 'image.jpg',
    type: 'image/jpeg',
  });
});

describe('temporary files', () => {
  test('deletes a file by its percent-encoded URI', async () => {
    fileSystem.addFile('/temporary/my photo.jpg');
    await files.deleteTemporaryFile('file:///temporary/my%20photo.jpg');
    expect(fileSystem.fileContents.size).toBe(0);
  });

  test('does not reject for a malformed URI', async () => {
    await expect(files.deleteTemporaryFile('file:///100%')).resolves.toBeUndefined();
  });

  test("deletes every library's leftovers and nothing else", async () => {
    const keptPaths = ['/documents/private/user/a.jpg', '/caches/WebView/index'];
    const leftoverPaths = [
      '/temporary/picked.heic',
      '/temporary/ReactNative/card.png',
      '/caches/resized.JPEG',
      '/caches/share/report.pdf',
      '/external-caches/card.png',
    ];
    for (const path of [...keptPaths, ...leftoverPaths]) fileSystem.addFile(path);
    await files.deleteAllTemporaryFiles();
    expect([...fileSystem.fileContents.keys()]).toEqual(keptPaths);
  });
});
