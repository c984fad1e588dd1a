import { afterAll, describe, expect, vi } from 'vitest';
import { ATTEMPT_POLICIES } from '../../src/accounts/AttemptLimiter.js';
import { createSmtpMailer } from '../../src/accounts/mailer.js';
import { PASSWORD } from '../support/ApiClient.js';
import { expectError } from '../support/assertions.js';
import { REJECTED_RECIPIENT, startSmtpServer } from '../support/smtpServer.js';
import { startTestServer } from '../support/testServer.js';
import {
  advanceClock,
  MINUTE_MS,
  POLLING_TIMEOUT_MS,
  runDuringNextTask,
  runInParallel,
} from '../support/timing.js';

const NEW_PASSWORD = 'a new password';

const smtp = await startSmtpServer();
afterAll(smtp.close);
const { server, it } = await startTestServer(
  {},
  createSmtpMailer(smtp.url, 'likeness@example.com'),
);

const postJson = (path, body) => server.createClient().post(path, body);
const confirmReset = (email, code, password = NEW_PASSWORD) =>
  postJson('/auth/reset/confirm', { email, code, password });
const createWrongCode = code => (code === '000000' ? '000001' : '000000');

async function requestCode(email: string): Promise<string> {
  await postJson('/auth/reset', { email });
  return (await smtp.receiveMessage(email)).resetCode;
}

describe('password reset', () => {
  it('replaces the password with the code from the mail', async ({ session: { email } }) => {
    expect((await confirmReset(email, await requestCode(email))).status).toBe(204);

    expect((await postJson('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
    expect((await postJson('/auth/login', { email, password: PASSWORD })).status).toBe(401);
  });

  it('revokes every session', async ({ session: { email, client } }) => {
    const { token } = (await postJson('/auth/login', { email, password: PASSWORD })).body;
    await confirmReset(email, await requestCode(email));

    expectError(await client.get('/account'), 401, 'UNAUTHENTICATED');
    expectError(await client.withToken(token).get('/account'), 401, 'UNAUTHENTICATED');
  });

  it('refuses a login with the old password that overlaps the reset', async ({
    session: { email },
  }) => {
    const code = await requestCode(email);
    runDuringNextTask(server, () => confirmReset(email, code));
    expectError(
      await postJson('/auth/login', { email, password: PASSWORD }),
      401,
      'INVALID_CREDENTIALS',
    );
  });

  it('accepts a code once, also under simultaneous use', async ({ session: { email } }) => {
    const code = await requestCode(email);
    const responses = await runInParallel(2, () => confirmReset(email, code));

    expect(responses.map(response => response.status).sort()).toEqual([204, 400]);
    expectError(await confirmReset(email, code), 400, 'INVALID_RESET_CODE');
  });

  it.for([
    [14, 204],
    [15, 400],
  ])('after %i minutes answers %i', async ([minutes, status], { session: { email } }) => {
    const code = await requestCode(email);
    advanceClock(minutes * MINUTE_MS);
    expect((await confirmReset(email, code)).status).toBe(status);
  });

  it.for([
    [4, 204],
    [5, 400],
  ])('after %i wrong codes answers %i', async ([attemptCount, status], { session: { email } }) => {
    const code = await requestCode(email);
    await runInParallel(attemptCount, () => confirmReset(email, createWrongCode(code)));
    expect((await confirmReset(email, code)).status).toBe(status);
  });

  it('does not count an attempt that failed on the server', async ({ session: { email } }) => {
    const code = await requestCode(email);
    await runInParallel(4, () => confirmReset(email, createWrongCode(code)));
    vi.spyOn(server.instance.workers, 'runTask').mockRejectedValueOnce(new Error('Worker died'));

    expect((await confirmReset(email, code)).status).toBe(500);
    expect((await confirmReset(email, code)).status).toBe(204);
  });

  it('invalidates a code when another is requested', async ({ session: { email } }) => {
    const firstCode = await requestCode(email);
    await requestCode(email);
    expectError(await confirmReset(email, firstCode), 400, 'INVALID_RESET_CODE');
  });

  it('keeps the code when the new password is invalid', async ({ session: { email } }) => {
    const code = await requestCode(email);
    expectError(await confirmReset(email, code, 'a'.repeat(73)), 400, 'VALIDATION_FAILED');
    expect((await confirmReset(email, code)).status).toBe(204);
  });

  it('lifts the login lock', async ({ session: { email } }) => {
    await runInParallel(ATTEMPT_POLICIES.logIn.maxPerAccount, () =>
      postJson('/auth/login', { email, password: 'forgotten' }),
    );
    await confirmReset(email, await requestCode(email));
    expect((await postJson('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('stores the code as a bcrypt hash', async ({ session }) => {
    await requestCode(session.email);
    const query = server.instance.database.$client.prepare(
      'SELECT code_hash FROM reset_codes WHERE owner_id = ?',
    );
    expect(query.pluck().get(session.account.id)).toMatch(/^\$2b\$/);
  });

  it('answers 202 and sends nothing for an unknown email', async ({ session }) => {
    expect((await postJson('/auth/reset', { email: 'nobody@example.com' })).status).toBe(202);
    await requestCode(session.email);
    expect(smtp.messages).toEqual([]);
  });

  it('logs a failed delivery without the address', async () => {
    await server.registerAccount(REJECTED_RECIPIENT);
    expect((await postJson('/auth/reset', { email: REJECTED_RECIPIENT })).status).toBe(202);

    await vi.waitFor(
      () => expect(server.logLines.join()).toContain('"responseCode":550'),
      POLLING_TIMEOUT_MS,
    );
    expect(server.logLines.join()).not.toContain(REJECTED_RECIPIENT);
  });
});
