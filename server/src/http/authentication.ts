import type { RequestHandler } from 'express';
import type { Session, SessionService } from '../accounts/SessionService.js';
import { ApiError } from './ApiError.js';
import type { AnyRequest } from './types.js';

const sessionsByRequest = new WeakMap<AnyRequest, Session | undefined>();

export function createUnauthenticatedError(): ApiError {
  return new ApiError('UNAUTHENTICATED', 'The session token is missing, revoked or expired');
}

/** Resolves the bearer token. openapi.yaml decides which routes require the resulting session. */
export function createSessionResolver(sessionService: SessionService): RequestHandler {
  return (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) sessionsByRequest.set(request, sessionService.resumeSession(token));
    next();
  };
}

export function hasSession(request: AnyRequest): boolean {
  return sessionsByRequest.get(request) !== undefined;
}

export function getSession(request: AnyRequest): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw createUnauthenticatedError();
  return session;
}

export function getOwnerId(request: AnyRequest): string {
  return getSession(request).ownerId;
}
