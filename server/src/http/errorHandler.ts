import type { ErrorRequestHandler, Request } from 'express';
import { error as validatorErrors } from 'express-openapi-validator';
import * as v from 'valibot';
import { ApiError } from './ApiError.js';
import { isUpload, MAX_FILE_COUNT, MAX_IMAGE_MEGABYTES } from './uploads.js';

/** The shape that Express, its JSON parser and the request validator give to client errors. */
const clientErrorSchema = v.object({
  status: v.pipe(v.number(), v.minValue(400), v.maxValue(499)),
  message: v.string(),
});

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);

  const apiError = translateError(error, request);
  if (apiError.errorCode === 'INTERNAL_ERROR') {
    request.log.error({ err: apiError.cause }, 'request failed');
  }
  if (apiError.details.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(apiError.details.retryAfterSeconds));
  }
  response.status(apiError.status).json(apiError.toBody());
};

function translateError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;

  // The validator reports a malformed multipart body as a 500, before any route has matched.
  if (isUpload(request) && !request.route && error instanceof validatorErrors.InternalServerError) {
    return new ApiError('VALIDATION_FAILED', `Malformed multipart body: ${error.message}`);
  }
  if (!v.is(clientErrorSchema, error)) return ApiError.from(error);

  if (error.status === 401) {
    return new ApiError('UNAUTHENTICATED', 'The session token is missing, revoked or expired');
  }
  if (error.status === 404 || error.status === 405) {
    return new ApiError('NOT_FOUND', 'Route not found');
  }
  if (error.status === 413 && isUpload(request)) {
    return new ApiError(
      'IMAGE_TOO_LARGE',
      `The upload exceeds ${MAX_IMAGE_MEGABYTES} MB per image or ${MAX_FILE_COUNT} images`,
    );
  }
  return new ApiError('VALIDATION_FAILED', error.message);
}
