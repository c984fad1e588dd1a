import type { RequestHandler } from 'express';
import type { Session, SessionService } from '../accounts/SessionService.js';
import { ApiError } from './ApiError.js';
import type { AnyRequest } from './types.js';

const sessionsByRequest = new WeakMap<AnyRequest, Session>();

function findSession(sessionService: SessionService, request: AnyRequest): Session | undefined {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  return token ? sessionService.resumeSession(token) : undefined;
}

/** Resolves the bearer token. openapi.yaml decides which routes require the resulting session. */
export function createSessionResolver(sessionService: SessionService): RequestHandler {
  return (request, _response, next) => {
    const session = findSession(sessionService, request);
    if (session) sessionsByRequest.set(request, session);
    next();
  };
}

/** Rejects a request whose session, or account, ended while its body was being received. */
export function createEndedSessionGuard(sessionService: SessionService): RequestHandler {
  return (request, _response, next) => {
    if (request.method !== 'GET' && hasSession(request) && !findSession(sessionService, request)) {
      throw new ApiError('UNAUTHENTICATED', 'The session ended during the request');
    }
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
