import { Router } from 'express';
import { getOwnerId, getSession } from '../http/authentication.js';
import type { AnyRequest, ApiRequest } from '../http/types.js';
import type { Services } from '../services.js';

/** `request.ip` is undefined once the client has disconnected. */
const getIpAddress = (request: AnyRequest) => request.ip ?? 'disconnected';

export function createAccountRoutes({ accounts, sessions, passwordResets }: Services): Router {
  const router = Router();

  router.post('/auth/register', async (request: ApiRequest<'register'>, response) => {
    response.status(201).json(await accounts.registerAccount(request.body, getIpAddress(request)));
  });

  router.post('/auth/login', async (request: ApiRequest<'logIn'>, response) => {
    response.json(await accounts.logIn(request.body, getIpAddress(request)));
  });

  router.post('/auth/logout', (request, response) => {
    sessions.revokeSession(getSession(request));
    response.status(204).end();
  });

  router.post('/auth/reset', async (request: ApiRequest<'requestPasswordReset'>, response) => {
    await passwordResets.requestReset(request.body.email, getIpAddress(request));
    response.status(202).end();
  });

  router.post(
    '/auth/reset/confirm',
    async (request: ApiRequest<'confirmPasswordReset'>, response) => {
      await passwordResets.confirmReset(request.body, getIpAddress(request));
      response.status(204).end();
    },
  );

  router.get('/account', (request, response) => {
    response.json(accounts.getAccount(getOwnerId(request)));
  });

  router.patch('/account', (request: ApiRequest<'updateAccount'>, response) => {
    response.json(accounts.setWinkEnabled(getOwnerId(request), request.body.winkEnabled));
  });

  router.delete('/account', async (request: ApiRequest<'deleteAccount'>, response) => {
    await accounts.deleteAccount(getOwnerId(request), request.body.password, getIpAddress(request));
    response.status(204).end();
  });

  return router;
}
