import { createSmtpMailer } from './accounts/mailer.js';
import { ConfigurationError, parseConfig, productionConfigSchema } from './config.js';
import { createLogger } from './logger.js';
import { closeOnSignal, createServer } from './server.js';

// The database and the photos are readable by the server's user only.
process.umask(0o077);

try {
  const config = parseConfig(productionConfigSchema, process.env);
  // VACUUM would otherwise copy the embeddings to the system's temporary directory.
  process.env.SQLITE_TMPDIR = config.DATA_DIRECTORY;
  const server = await createServer(config, {
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    logger: createLogger(config.LOG_LEVEL),
  });
  closeOnSignal(server);
  await server.listen();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
