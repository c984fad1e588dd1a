import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { parseConfig, productionConfigSchema } from '../../src/config.js';
import { getDatabasePath } from '../../src/database/connection.js';
import { lockDataDirectory } from '../../src/database/directoryLock.js';
import { photos } from '../support/photos.js';
import { createTestDirectory, startProductionServer } from '../support/productionServer.js';
import { startSmtpServer } from '../support/smtpServer.js';

const smtp = await startSmtpServer();
afterAll(smtp.close);

describe('configuration', () => {
  const parseVariables = variables =>
    parseConfig(productionConfigSchema, {
      DATA_DIRECTORY: 'data',
      SMTP_URL: 'smtps://user%40example.com:pass%2Fword@mail.example.com',
      MAIL_FROM: 'likeness@example.com',
      ...variables,
    });

  it.for([
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['WORKER_COUNT', '0'],
    ['DATA_DIRECTORY', ' '],
    ['TRUST_PROXY', 'true'],
    ['SMTP_URL', 'smtps://user:pass#word@mail.example.com'],
    ['SMTP_URL', 'smtps://user:12/word@mail.example.com'],
  ])('names %s when it is %j', ([name, value]) => {
    expect(() => parseVariables({ [name]: value })).toThrow(name);
  });

  it.for([
    ['1', 1],
    ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ])('reads TRUST_PROXY=%s', ([value, expectedValue]) => {
    expect(parseVariables({ TRUST_PROXY: value }).TRUST_PROXY).toBe(expectedValue);
  });
});

describe('production entry point', () => {
  it('refuses to start and names each missing variable', () => {
    const env = { NODE_OPTIONS: process.env.NODE_OPTIONS };
    expect(spawnSync(process.execPath, ['src/main.ts'], { env, encoding: 'utf8' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(
        'DATA_DIRECTORY is not set; SMTP_URL is not set; MAIL_FROM is not set',
      ),
    });
  });

  it('creates no account', async () => {
    const dataDirectory = createTestDirectory();
    await startProductionServer(dataDirectory);
    const database = new Sqlite(getDatabasePath(dataDirectory), { readonly: true });
    onTestFinished(() => void database.close());

    expect(database.prepare('SELECT * FROM accounts').all()).toEqual([]);
  });

  it('makes the database readable by its user only', async () => {
    const dataDirectory = createTestDirectory();
    await startProductionServer(dataDirectory);
    expect(statSync(getDatabasePath(dataDirectory)).mode & 0o777).toBe(0o600);
  });

  it('locks the data directory', async () => {
    const dataDirectory = createTestDirectory();
    await startProductionServer(dataDirectory);
    expect(() => lockDataDirectory(dataDirectory)).toThrow('Another server is using');
  });

  // ONNX Runtime's native sockets would not appear in the next test's log.
  it("disables ONNX Runtime's telemetry", async () => {
    await import('../../src/vision/models.js');
    expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
  });

  it('connects to its SMTP host and nothing else', async () => {
    const dataDirectory = createTestDirectory();
    const logPath = join(dataDirectory, 'connections.log');
    const server = await startProductionServer(dataDirectory, {
      command: [process.execPath, '--import', './test/support/recordConnections.ts', 'src/main.ts'],
      environment: { SMTP_URL: smtp.url, CONNECTION_LOG_PATH: logPath },
    });

    const { client, email } = await server.client.registerAccount();
    await client.enrollPerson('Ana', photos.subject);
    await client.upload('/analyze', { image: photos.subject });
    await client.post('/auth/reset', { email });

    expect((await smtp.receiveMessage(email)).source).toContain('From: likeness@example.com');
    await server.stop();
    expect(readFileSync(logPath, 'utf8')).toBe(`${new URL(smtp.url).host}\n`);
  });
});
