import type { RequestHandler } from 'express';
import type { Session, SessionService } from '../accounts/SessionService.js';
import type { AnyRequest } from './types.js';

const sessionsByRequest = new WeakMap<AnyRequest, Session>();

/** Resolves the bearer token. openapi.yaml decides which routes require the resulting session. */
export function createSessionResolver(sessionService: SessionService): RequestHandler {
  return (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && sessionService.resumeSession(token);
    if (session) sessionsByRequest.set(request, session);
    next();
  };
}

export function hasSession(request: AnyRequest): boolean {
  return sessionsByRequest.has(request);
}

export function getSession(request: AnyRequest): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw new Error('The route reads the session but is public in openapi.yaml');
  return session;
}

export function getOwnerId(request: AnyRequest): string {
  return getSession(request).ownerId;
}
