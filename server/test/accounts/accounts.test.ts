import { describe, expect } from 'vitest';
import { PASSWORD } from '../support/ApiClient.js';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { advanceClock, DAY_MS, runInParallel } from '../support/timing.js';

const { server, it } = await startTestServer();

const registerAccount = (email, password = PASSWORD) =>
  server.createClient().post('/auth/register', { email, password });
const logIn = (email, password = PASSWORD) =>
  server.createClient().post('/auth/login', { email, password });

describe('registration', () => {
  it('creates an empty account', async ({ client }) => {
    expect((await client.get('/stats')).body).toEqual({
      personCount: 0,
      faceCount: 0,
      operationCount: 0,
    });
    expect((await client.get('/people')).body).toEqual({ items: [], nextCursor: null });
  });

  it('rejects an email that differs only in case and padding', async () => {
    await registerAccount('taken@example.com');
    expectError(await registerAccount(' Taken@Example.COM '), 409, 'EMAIL_TAKEN');
  });

  it('creates one account from simultaneous requests', async () => {
    const responses = await runInParallel(3, () => registerAccount('race@example.com'));
    expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409]);
  });

  it.for(["o'neil+desk@mail.example.co.uk", 'zoë@münchen.example'])('accepts %s', async email => {
    expect((await registerAccount(email)).body.account.email).toBe(email);
  });

  it.for(['', 'ana', 'ana@example', 'a,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'rejects the email %j',
    async email => {
      expectError(await registerAccount(email), 400, 'VALIDATION_FAILED');
    },
  );

  it.for([
    ['under 8 characters', '1234567'],
    ['over 72 bytes', 'é'.repeat(37)],
  ])('rejects a password of %s', async ([, password]) => {
    expectError(await registerAccount('password@example.com', password), 400, 'VALIDATION_FAILED');
  });

  it('stores neither the password nor the token', ({ session }) => {
    expect(server.findFilesContaining(session.email)).not.toEqual([]);
    expect(server.findFilesContaining(PASSWORD)).toEqual([]);
    expect(server.findFilesContaining(session.token)).toEqual([]);
  });
});

describe('login', () => {
  it('accepts the email as a keyboard or a paste leaves it', async ({ session }) => {
    const { body } = await logIn(`\u202a${session.email.toUpperCase()} `);
    expect(body.account).toEqual(session.account);
  });

  it('gives the same response for a wrong password and an unknown email', async ({ session }) => {
    const wrongPassword = await logIn(session.email, 'wrong password');
    expectError(wrongPassword, 401, 'INVALID_CREDENTIALS');
    expect((await logIn('nobody@example.com')).body).toEqual(wrongPassword.body);
  });

  it('accepts a password whose accents are composed differently', async () => {
    await registerAccount('accents@example.com', 'crème brûlée'.normalize('NFC'));
    expect((await logIn('accents@example.com', 'crème brûlée'.normalize('NFD'))).status).toBe(200);
  });

  it('keeps the leading zeros of a numeric password', async () => {
    await registerAccount('digits@example.com', '0012345678');
    expect((await logIn('digits@example.com', '0012345678')).status).toBe(200);
    expect((await logIn('digits@example.com', '12345678')).status).toBe(401);
  });

  it('rejects a password that only shares the first 72 bytes', async () => {
    await registerAccount('long@example.com', 'a'.repeat(72));
    expectError(await logIn('long@example.com', 'a'.repeat(73)), 401, 'INVALID_CREDENTIALS');
  });
});

describe('sessions', () => {
  it('revokes only the session that logs out', async ({ session, client }) => {
    const secondPhone = client.withToken((await logIn(session.email)).body.token);
    expect((await client.post('/auth/logout')).status).toBe(204);

    expectError(await client.get('/account'), 401, 'UNAUTHENTICATED');
    expect((await secondPhone.get('/account')).status).toBe(200);
  });

  it('expires a session after 30 idle days', async ({ client }) => {
    advanceClock(30 * DAY_MS);
    expectError(await client.get('/account'), 401, 'UNAUTHENTICATED');
  });

  it('restarts the idle timeout on use', async ({ client }) => {
    advanceClock(29 * DAY_MS);
    await client.get('/account');
    advanceClock(29 * DAY_MS);
    expect((await client.get('/account')).status).toBe(200);
  });
});

describe('account', () => {
  it('reports the decision thresholds', async ({ client }) => {
    expect((await client.get('/account')).body.thresholds).toMatchObject({
      maxMatchDistance: 0.4,
      minLivenessScore: 70,
      maxClosedEar: 0.2,
      minOpenEar: 0.25,
    });
  });

  it('updates the wink setting and no other field', async ({ session, client }) => {
    await client.patch('/account', { winkEnabled: false, email: 'other@example.com' });
    expect(session.account.winkEnabled).toBe(true);
    expect((await client.get('/account')).body).toEqual({ ...session.account, winkEnabled: false });
  });

  it('keeps the session when deletion gets a wrong password', async ({ client }) => {
    expectError(await client.delete('/account', { password: 'wrong' }), 403, 'INVALID_CREDENTIALS');
    expect((await client.get('/account')).status).toBe(200);
  });

  it('ends the session on deletion', async ({ client }) => {
    expect((await client.delete('/account', { password: PASSWORD })).status).toBe(204);
    expectError(await client.get('/account'), 401, 'UNAUTHENTICATED');
  });

  it('frees the email on deletion', async ({ session, client }) => {
    await client.delete('/account', { password: PASSWORD });
    expect((await registerAccount(session.email)).status).toBe(201);
  });
});
