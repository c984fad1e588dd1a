import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { ATTEMPT_POLICIES } from '../../src/accounts/AttemptLimiter.js';
import { ApiError } from '../../src/http/ApiError.js';
import { PASSWORD } from '../support/ApiClient.js';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { advanceClock, runDuringNextTask, runInParallel } from '../support/timing.js';

const { server, it } = await startTestServer();

const LOGIN_POLICY = ATTEMPT_POLICIES.logIn;

/** For each action, a request that counts as an attempt. */
const COUNTED_REQUESTS = Object.entries({
  logIn: (client, email) => client.post('/auth/login', { email, password: 'wrong' }),
  register: (client, email) => client.post('/auth/register', { email, password: PASSWORD }),
  requestReset: (client, email) => client.post('/auth/reset', { email }),
  confirmReset: (client, email) =>
    client.post('/auth/reset/confirm', { email, code: '000000', password: PASSWORD }),
  deleteAccount: client => client.delete('/account', { password: 'wrong' }),
});

const logIn = (email, ipAddress?) =>
  server.createClient(ipAddress).post('/auth/login', { email, password: PASSWORD });

/** Counts failed attempts without spending a password hash on each. Omitted fields are random. */
async function recordFailures(action, attemptCount, source: { email?; ipAddress? }) {
  const failAttempt = () => Promise.reject(new ApiError('INVALID_CREDENTIALS', 'Wrong password'));
  await runInParallel(attemptCount, () => {
    const { email = randomUUID(), ipAddress = randomUUID() } = source;
    const attempt = server.instance.services.attemptLimiter.runAttempt(
      action,
      { email, ipAddress },
      failAttempt,
    );
    return expect(attempt).rejects.toThrow();
  });
}

describe('attempt limits', () => {
  it.for(COUNTED_REQUESTS)('limits %s per account', async ([action, sendRequest], { session }) => {
    await server.instance.services.attemptLimiter.deleteAccountCounters(session.email);
    const responses = await runInParallel(ATTEMPT_POLICIES[action].maxPerAccount + 2, () =>
      sendRequest(server.createClient().withToken(session.token), session.email),
    );
    expect(responses.filter(response => response.status === 429)).toHaveLength(2);
  });

  it.for(COUNTED_REQUESTS)('limits %s per address', async ([action, sendRequest], { session }) => {
    const ipAddress = '203.0.113.1';
    const client = server.createClient(ipAddress).withToken(session.token);
    await recordFailures(action, ATTEMPT_POLICIES[action].maxPerAddress - 1, { ipAddress });

    expect((await sendRequest(client, session.email)).status).not.toBe(429);
    expectError(await sendRequest(client, session.email), 429, 'TOO_MANY_ATTEMPTS');
  });

  it('accepts the password again after Retry-After', async ({ session: { email } }) => {
    await recordFailures('logIn', LOGIN_POLICY.maxPerAccount, { email });
    const retryAfterSeconds = Number((await logIn(email)).headers.get('Retry-After'));
    expect(retryAfterSeconds).toBeGreaterThan(14 * 60);

    advanceClock(retryAfterSeconds * 1000);
    expect((await logIn(email)).status).toBe(200);
  });

  it('does not count successful logins against a shared address', async ({
    session: { email },
  }) => {
    const ipAddress = '203.0.113.2';
    await recordFailures('logIn', LOGIN_POLICY.maxPerAddress - 1, { ipAddress });
    await logIn(email, ipAddress);
    expect((await logIn(email, ipAddress)).status).toBe(200);
  });

  it('does not lock an address after simultaneous correct logins', async ({
    session: { email },
  }) => {
    const ipAddress = '203.0.113.5';
    await recordFailures('logIn', LOGIN_POLICY.maxPerAddress - 1, { ipAddress });
    runDuringNextTask(server, () => logIn(email, ipAddress));
    await logIn(email, ipAddress);

    expect((await logIn(email, ipAddress)).status).toBe(200);
  });

  it('serves other phones while one retries a locked account', async ({ session: { email } }) => {
    const ipAddress = '203.0.113.3';
    for (let count = 0; count <= LOGIN_POLICY.maxPerAddress; count++) {
      await recordFailures('logIn', 1, { email: 'locked@example.com', ipAddress });
    }
    expect((await logIn(email, ipAddress)).status).toBe(200);
  });

  it('does not count an attempt that failed on the server', async ({ session: { email } }) => {
    await recordFailures('logIn', LOGIN_POLICY.maxPerAccount - 1, { email });
    vi.spyOn(server.instance.workers, 'runTask').mockRejectedValueOnce(new Error('Worker died'));

    expect((await logIn(email)).status).toBe(500);
    expect((await logIn(email)).status).toBe(200);
  });

  it('counts an IPv6 /64 network as one address', async ({ session: { email } }) => {
    await recordFailures('logIn', LOGIN_POLICY.maxPerAddress, { ipAddress: '2001:db8:0:a::1' });
    expect((await logIn(email, '2001:db8:0:a::2')).status).toBe(429);
    expect((await logIn(email, '2001:db8:0:b::1')).status).toBe(200);
  });

  it('uses the address that the proxy appended', async ({ session: { email } }) => {
    await recordFailures('logIn', LOGIN_POLICY.maxPerAddress, { ipAddress: '203.0.113.4' });
    expect((await logIn(email, '198.51.100.1, 203.0.113.4')).status).toBe(429);
  });

  it('keeps its counters across a restart', async ({ session: { email } }) => {
    await recordFailures('logIn', LOGIN_POLICY.maxPerAccount, { email });
    await server.restart();
    expect((await logIn(email)).status).toBe(429);
  });

  it('ignores X-Forwarded-For without TRUST_PROXY', async ({ session: { email } }) => {
    await server.restart({ TRUST_PROXY: undefined });
    await recordFailures('logIn', LOGIN_POLICY.maxPerAddress, { ipAddress: '127.0.0.1' });
    expect((await logIn(email, '198.51.100.2')).status).toBe(429);
  });
});
