import type { Schemas } from '../factories';

const STATUS_BY_ERROR_CODE: Record<Schemas['ErrorCode'], number> = {
  VALIDATION_FAILED: 400,
  INVALID_RESET_CODE: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  NOT_FOUND: 404,
  EMAIL_TAKEN: 409,
  NAME_TAKEN: 409,
  FACE_LIMIT_EXCEEDED: 409,
  PERSON_MISMATCH: 409,
  POSSIBLE_DUPLICATE: 409,
  IMAGE_TOO_LARGE: 413,
  NO_FACE: 422,
  MULTIPLE_FACES: 422,
  FACE_TOO_SMALL: 422,
  INVALID_IMAGE: 422,
  CONSENT_REQUIRED: 422,
  TOO_MANY_ATTEMPTS: 429,
  INTERNAL_ERROR: 500,
  SERVER_BUSY: 503,
};

export type ErrorDetails = Partial<Omit<Schemas['ErrorBody'], 'errorCode'>>;

/** A route handler throws this to answer with an error status. */
export class HttpError extends Error {
  constructor(
    readonly errorCode: Schemas['ErrorCode'],
    readonly details: ErrorDetails = {},
    readonly status = STATUS_BY_ERROR_CODE[errorCode],
  ) {
    super(`The fake API answered ${errorCode}.`);
  }

  toResponse() {
    return {
      status: this.status,
      headers: [429, 503].includes(this.status) ? { 'retry-after': '60' } : undefined,
      body: { errorCode: this.errorCode, message: this.message, ...this.details },
    };
  }
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new HttpError('NOT_FOUND');
  }
  return item;
}
