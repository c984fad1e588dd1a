import { fileURLToPath } from 'node:url';
import { AccountRepository } from '../src/accounts/AccountRepository.js';
import type { Mailer } from '../src/accounts/mailer.js';
import { parseConfig, serverConfigSchema } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { closeOnSignal, createServer } from '../src/server.js';

const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'likeness-demo' };

const DEVELOPMENT_DEFAULTS = {
  // Every interface, so that a phone on the same network reaches the server.
  HOST: '0.0.0.0',
  DATA_DIRECTORY: fileURLToPath(new URL('../data', import.meta.url)),
  LOG_LEVEL: 'warn',
};

const terminalMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
  },
};

const config = parseConfig(serverConfigSchema, { ...DEVELOPMENT_DEFAULTS, ...process.env });
const server = await createServer(config, {
  mailer: terminalMailer,
  logger: createLogger(config.LOG_LEVEL),
});
if (!new AccountRepository(server.database).findAccountByEmail(DEMO_CREDENTIALS.email)) {
  await server.services.accounts.registerAccount(DEMO_CREDENTIALS, '127.0.0.1');
}
closeOnSignal(server);
const port = await server.listen();

console.log(`Likeness API: http://localhost:${port}`);
console.log(`Demo login: ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}`);
