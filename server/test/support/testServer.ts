import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, test } from 'vitest';
import type { Mailer } from '../../src/accounts/mailer.js';
import { parseConfig, serverConfigSchema } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { createServer, type Server } from '../../src/server.js';
import { ApiClient } from './ApiClient.js';
import { createTemporaryDirectory } from './serverProcess.js';

/** The real server in the test's process, with responses validated against openapi.yaml. */
export class TestServer {
  readonly logLines: string[] = [];
  instance: Server;
  baseUrl: string;
  private clientCount = 0;

  constructor(
    private readonly environment: NodeJS.ProcessEnv = {},
    private readonly mailer: Mailer = { sendMail: async () => undefined },
    readonly dataDirectory = createTemporaryDirectory(),
  ) {}

  async start(environment: NodeJS.ProcessEnv = {}): Promise<void> {
    const config = parseConfig(serverConfigSchema, {
      DATA_DIRECTORY: this.dataDirectory,
      PORT: '0',
      WORKER_COUNT: '1',
      TRUST_PROXY: 'loopback',
      ...this.environment,
      ...environment,
    });
    this.instance = await createServer(config, {
      mailer: this.mailer,
      logger: createLogger('info', { write: line => this.logLines.push(line) }),
      validateResponses: true,
    });
    this.baseUrl = `http://127.0.0.1:${await this.instance.listen()}`;
  }

  /** The port changes, so earlier clients are no longer usable. */
  async restart(environment?: NodeJS.ProcessEnv): Promise<void> {
    await this.instance.close();
    await this.start(environment);
  }

  async destroy(): Promise<void> {
    await this.instance.close();
    rmSync(this.dataDirectory, { recursive: true });
  }

  /** Each client has its own IP address, as phones behind a reverse proxy do. */
  createClient(ipAddress = `2001:db8:${++this.clientCount}::1`): ApiClient {
    return new ApiClient(this.baseUrl, { 'X-Forwarded-For': ipAddress });
  }

  registerAccount(email?: string) {
    return this.createClient().registerAccount(email);
  }

  /** Returns the names of the files in the data directory that contain `bytes`. */
  findFilesContaining(bytes: string | Buffer): string[] {
    return readdirSync(this.dataDirectory, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .filter(file => readFileSync(join(file.parentPath, file.name)).includes(bytes))
      .map(file => file.name);
  }
}

/** Starts a server for one test file. The returned `it` gives each test a new account. */
export async function startTestServer(environment?: NodeJS.ProcessEnv, mailer?: Mailer) {
  const server = new TestServer(environment, mailer);
  await server.start();
  afterAll(() => server.destroy());

  type Session = Awaited<ReturnType<TestServer['registerAccount']>>;
  const it = test.extend<{ session: Session; client: ApiClient; listFiles: () => string[] }>({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    session: async ({}, use) => use(await server.registerAccount()),
    client: ({ session }, use) => use(session.client),
    listFiles: ({ session }, use) =>
      use(() => listImageFiles(server.dataDirectory, session.account.id)),
  });
  return { server, it };
}

/** Returns the ids of an account's image files, sorted. */
export function listImageFiles(dataDirectory: string, ownerId: string): string[] {
  return readdirSync(join(dataDirectory, 'images'), { recursive: true, withFileTypes: true })
    .filter(entry => entry.parentPath.endsWith(ownerId))
    .map(file => file.name.replace('.jpg', ''))
    .sort();
}
