import { Router, type Response } from 'express';
import { getOwnerId } from '../http/authentication.js';
import type { ApiRequest } from '../http/types.js';
import type { Services } from '../services.js';

export function createImageRoutes({ images }: Services): Router {
  const router = Router();

  router.get('/images/:imageRef', async (request: ApiRequest<'getImage'>, response: Response) => {
    const { params, query } = request;
    const jpeg = await images.readImage(getOwnerId(request), params.imageRef, query.size);
    response.type('image/jpeg').send(jpeg);
  });

  return router;
}
