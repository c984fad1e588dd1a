import sharp from 'sharp';
import { describe, expect, vi } from 'vitest';
import { PASSWORD } from '../support/ApiClient.js';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const { server, it } = await startTestServer();

const MAX_IMAGE_BYTES = 5 * 1024 * 1024;

async function postRawBody(client, path, contentType, body) {
  const headers = { ...client.headers, 'Content-Type': contentType };
  const response = await fetch(server.baseUrl + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

describe('uploads', async () => {
  const { client } = await server.registerAccount();
  await client.enrollPerson('Ana', photos.subject);
  const recognizeFile = image => client.upload('/recognize', { image });
  const expectedResult = (await recognizeFile(photos.secondSubject)).body.resultJson;

  it.for([
    [
      'a non-Latin file name',
      new File([photos.secondSubject], '사진 (1) фото.JPG', { type: 'image/jpeg' }),
    ],
    ['a wrong MIME type', new File([photos.secondSubject], 'photo.png', { type: 'text/plain' })],
    ['no extension or MIME type', new File([photos.secondSubject], 'blob')],
    ['exactly 5 MB', Buffer.concat([photos.secondSubject], MAX_IMAGE_BYTES)],
  ])('gives the same result for %s', async ([, file]) => {
    const { body } = await recognizeFile(file);
    expect(body).toMatchObject({ matchedNames: ['Ana'], resultJson: expectedResult });
  });

  it.for([
    ['empty', Buffer.alloc(0), 422, 'INVALID_IMAGE'],
    ['truncated', photos.subject.subarray(0, 5000), 422, 'INVALID_IMAGE'],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 422, 'INVALID_IMAGE'],
    ['5 MB', Buffer.concat([photos.subject], MAX_IMAGE_BYTES + 1), 413, 'IMAGE_TOO_LARGE'],
  ])('names the cause "%s" when it refuses a file', async ([cause, file, status, errorCode]) => {
    expectError(await recognizeFile(file), status, errorCode, {
      message: expect.stringContaining(cause),
    });
  });

  it.for([
    ['no image part', []],
    ['text in place of the image', 'file:///photo.jpg'],
  ])('rejects %s', async ([, image]) => {
    expectError(await recognizeFile(image), 400, 'VALIDATION_FAILED');
  });

  it.for([
    ['/recognize', 'multipart/form-data; boundary=a', '--a\r\nContent-Disposition: form-data'],
    ['/recognize', 'application/json', 'null'],
    ['/recognize', 'application/json', '{"image":""}'],
    ['/people', 'application/json', '{"name":'],
  ])('rejects a malformed body for %s as %s', async ([path, contentType, body]) => {
    expectError(await postRawBody(client, path, contentType, body), 400, 'VALIDATION_FAILED');
  });
});

describe('images', async () => {
  const { client } = await server.registerAccount();
  const photo = await sharp(photos.subject)
    .withExif({ IFD0: { Artist: 'Photographer Name' } })
    .toBuffer();
  const imagePath = `/images/${(await client.enrollPerson('Ana', photo)).thumbnailImageId}`;

  it('stores a photo without its metadata', async () => {
    expect(await sharp((await client.get(imagePath)).body).metadata()).not.toHaveProperty('exif');
    expect(server.findFilesContaining('Photographer Name')).toEqual([]);
  });

  it('serves a 320 px square thumbnail', async () => {
    const { body } = await client.get(imagePath, { size: 'thumbnail' });
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 320, height: 320 });
  });

  it('serves a thumbnail of a JPEG that decodes with a warning', async ({ client }) => {
    const jpeg = await sharp(photos.subject).jpeg({ progressive: true }).toBuffer();
    const strayBytes = Buffer.alloc(64, 1);
    const image = Buffer.concat([jpeg.subarray(0, -2), strayBytes, jpeg.subarray(-2)]);
    const [imageRef] = (await client.upload('/recognize', { image })).body.inputImageRefs;

    expect((await client.get(`/images/${imageRef}`, { size: 'thumbnail' })).status).toBe(200);
  });

  it('forbids caching of images and JSON', async () => {
    expect((await client.get(imagePath)).headers.get('Cache-Control')).toBe('no-store');
    expect((await client.get('/people')).headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('errors', () => {
  it('answers an unknown route with NOT_FOUND', async ({ client }) => {
    expectError(await client.get('/unknown'), 404, 'NOT_FOUND');
  });

  it('rejects a JSON value of the wrong type', async ({ client }) => {
    expectError(await client.patch('/account', { winkEnabled: null }), 400, 'VALIDATION_FAILED');
  });

  it('reports a failed session lookup as 500, without its cause', async ({ client }) => {
    vi.spyOn(server.instance.services.sessions, 'resumeSession').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    expectError(await client.get('/account'), 500, 'INTERNAL_ERROR', {
      message: 'Internal server error',
    });
    expect(server.logLines.join()).toContain('disk I/O error');
  });
});

describe('logs', () => {
  it('hold no token, password, email or name', async ({ session: { client, email, token } }) => {
    await client.post('/auth/login', { email, password: PASSWORD });
    await postRawBody(client, '/auth/login', 'application/json', `{"email":${email}}`);
    await client.enrollPerson('Wilhelmina', photos.subject);
    await client.get('/people/Wilhelmina');
    vi.spyOn(server.instance.services.people, 'listPeople').mockImplementationOnce((_, query) => {
      throw Object.assign(new Error('Query failed'), { query });
    });
    await client.get('/people', { search: 'Wilhelmina' });
    await client.get('/operations', { search: 'Wilhelmina' });

    const logText = server.logLines.join();
    expect(logText).toContain('"method":"GET","route":"/people","status":500');
    for (const secret of [token, PASSWORD, email, 'Wilhelmina'])
      expect(logText).not.toContain(secret);
  });
});
