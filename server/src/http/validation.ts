import { fileURLToPath } from 'node:url';
import { Router, type RequestHandler } from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import { hasSession } from './authentication.js';
import { isUpload, UPLOAD_LIMITS } from './uploads.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

/** Checks each request's session, parameters and body against openapi.yaml, and reads uploads. */
export function createRequestValidator(validateResponses?: boolean): RequestHandler {
  const createRouter = (coerceTypes: 'array' | false) =>
    Router().use(
      createValidator({
        apiSpec: OPENAPI_PATH,
        validateRequests: { coerceTypes, allowUnknownQueryParameters: true },
        validateResponses,
        validateSecurity: { handlers: { sessionToken: hasSession } },
        fileUploader: { limits: UPLOAD_LIMITS },
      }),
    );
  // Multipart fields arrive as text, and a repeated field with one value is not an array.
  const validateUpload = createRouter('array');
  const validateJson = createRouter(false);

  return (request, response, next) =>
    (isUpload(request) ? validateUpload : validateJson)(request, response, next);
}
