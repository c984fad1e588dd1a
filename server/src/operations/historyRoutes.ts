import { Router } from 'express';
import { getOwnerId } from '../http/authentication.js';
import type { ApiRequest } from '../http/types.js';
import type { Services } from '../services.js';

export function createHistoryRoutes({ history }: Services): Router {
  const router = Router();

  router.get('/stats', (request: ApiRequest<'getStats'>, response) => {
    response.json(history.getStats(getOwnerId(request), request.query));
  });

  router.get('/operations', (request: ApiRequest<'listOperations'>, response) => {
    response.json(history.listOperations(getOwnerId(request), request.query));
  });

  router.get('/operations/:id', (request: ApiRequest<'getOperation'>, response) => {
    response.json(history.getOperation(getOwnerId(request), request.params.id));
  });

  router.delete('/operations/:id', async (request: ApiRequest<'deleteOperation'>, response) => {
    await history.deleteOperation(getOwnerId(request), request.params.id);
    response.status(204).end();
  });

  return router;
}
