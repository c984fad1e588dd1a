import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { createAccountRoutes } from './accounts/routes.js';
import { createEndedSessionGuard, createSessionResolver } from './http/authentication.js';
import { handleError } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRequestValidator } from './http/validation.js';
import { createImageRoutes } from './images/routes.js';
import { createCheckRoutes } from './operations/checkRoutes.js';
import { createHistoryRoutes } from './operations/historyRoutes.js';
import { createPeopleRoutes } from './people/routes.js';
import type { Services } from './services.js';

interface AppOptions {
  logger: Logger;
  /** The value of Express's `trust proxy` setting: a hop count or a list of addresses. */
  trustProxy?: number | string;
  validateResponses?: boolean;
}

/** Keeps photos and results out of proxies and of the phone's HTTP cache. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(services: Services, options: AppOptions): Express {
  const app = express();
  app.set('trust proxy', options.trustProxy ?? false);
  app.set('etag', false);

  app.use(
    createRequestLogger(options.logger),
    helmet(),
    disableCaching,
    createSessionResolver(services.sessions),
    express.json({ limit: '16kb' }),
    createRequestValidator(options.validateResponses),
    createEndedSessionGuard(services.sessions),
  );

  // The server listens only after the database and the models are ready.
  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.use(
    createAccountRoutes(services),
    createPeopleRoutes(services),
    createImageRoutes(services),
    createCheckRoutes(services),
    createHistoryRoutes(services),
  );
  app.use(handleError);
  return app;
}
