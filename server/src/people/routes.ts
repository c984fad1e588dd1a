import { Router } from 'express';
import { getOwnerId } from '../http/authentication.js';
import { getCreationContext } from '../http/idempotency.js';
import type { ApiRequest } from '../http/types.js';
import { requireFile } from '../http/uploads.js';
import type { Services } from '../services.js';

export function createPeopleRoutes({ people, enrollment }: Services): Router {
  const router = Router();

  router.get('/people', (request: ApiRequest<'listPeople'>, response) => {
    response.json(people.listPeople(getOwnerId(request), request.query));
  });

  router.post('/people', (request: ApiRequest<'createPerson'>, response) => {
    response.status(201).json(people.createPerson(getCreationContext(request), request.body.name));
  });

  router.get('/people/:id', (request: ApiRequest<'getPerson'>, response) => {
    response.json(people.getPerson(getOwnerId(request), request.params.id));
  });

  router.patch('/people/:id', (request: ApiRequest<'renamePerson'>, response) => {
    response.json(people.renamePerson(getOwnerId(request), request.params.id, request.body.name));
  });

  router.delete('/people/:id', async (request: ApiRequest<'deletePerson'>, response) => {
    await people.deletePerson(getOwnerId(request), request.params.id);
    response.status(204).end();
  });

  router.post('/people/:id/faces', async (request: ApiRequest<'addFace'>, response) => {
    const face = await enrollment.enrollFace(getCreationContext(request), {
      personId: request.params.id,
      imageBytes: requireFile(request, 'image'),
      consent: request.body.consent,
      overrideWarnings: request.body.overrideWarnings,
    });
    response.status(201).json(face);
  });

  router.delete('/faces/:id', async (request: ApiRequest<'deleteFace'>, response) => {
    await people.deleteFace(getOwnerId(request), request.params.id);
    response.status(204).end();
  });

  return router;
}
