import { Router } from 'express';
import { ApiError } from '../http/ApiError.js';
import { getCreationContext } from '../http/idempotency.js';
import type { ApiRequest } from '../http/types.js';
import { getFiles, requireFile } from '../http/uploads.js';
import type { Services } from '../services.js';
import type { HeadTurnChallenge } from '../vision/types.js';

export function createCheckRoutes({ checks }: Services): Router {
  const router = Router();

  router.post('/detect', async (request, response) => {
    response.json(await checks.detectFaces(requireFile(request, 'image')));
  });

  router.post('/track', async (request, response) => {
    response.json(await checks.trackFace(requireFile(request, 'image')));
  });

  router.post('/verify', async (request: ApiRequest<'verifyFaces'>, response) => {
    const context = getCreationContext(request);
    const firstImage = requireFile(request, 'firstImage');
    const secondImage = getFiles(request, 'secondImage').at(0);
    const { personId } = request.body;
    if (secondImage && !personId) {
      response.json(await checks.verifyPhotos(context, [firstImage, secondImage]));
    } else if (personId && !secondImage) {
      response.json(await checks.verifyPerson(context, firstImage, personId));
    } else {
      throw new ApiError(
        'VALIDATION_FAILED',
        'Exactly one of secondImage and personId is required',
      );
    }
  });

  router.post('/recognize', async (request, response) => {
    const image = requireFile(request, 'image');
    response.json(await checks.recognizeFaces(getCreationContext(request), image));
  });

  router.post('/analyze', async (request, response) => {
    const image = requireFile(request, 'image');
    response.json(await checks.analyzeFaces(getCreationContext(request), image));
  });

  router.post('/liveness', async (request: ApiRequest<'checkLiveness'>, response) => {
    const image = requireFile(request, 'image');
    const challenge = parseChallenge(request);
    response.json(await checks.checkLiveness(getCreationContext(request), image, challenge));
  });

  router.post('/wink', async (request, response) => {
    const image = requireFile(request, 'image');
    response.json(await checks.confirmWink(getCreationContext(request), image));
  });

  return router;
}

function parseChallenge(request: ApiRequest<'checkLiveness'>): HeadTurnChallenge | undefined {
  const directions = request.body.challengeDirections ?? [];
  const frames = getFiles(request, 'challengeFrames');
  if (directions.length === 0 && frames.length === 0) return undefined;
  // A tilted photo can imitate turns to one side.
  if (!directions.includes('left') || !directions.includes('right')) {
    throw new ApiError('VALIDATION_FAILED', 'challengeDirections must contain left and right');
  }
  return { directions, frames };
}
