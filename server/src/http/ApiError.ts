import type { Schemas } from './types.js';

type ErrorCode = Schemas['ErrorCode'];

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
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

interface ErrorDetails extends Omit<Schemas['ErrorBody'], 'errorCode' | 'message'> {
  /** Replaces the usual HTTP status of the error code. */
  status?: number;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;

  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message, { cause: details.cause });
    this.status = details.status ?? STATUS_BY_ERROR_CODE[errorCode];
  }

  /** Wraps an unexpected error as INTERNAL_ERROR, which hides its message from the client. */
  static from(error: unknown): ApiError {
    return error instanceof ApiError
      ? error
      : new ApiError('INTERNAL_ERROR', 'Internal server error', { cause: error });
  }

  withDetails(details: ErrorDetails): ApiError {
    return new ApiError(this.errorCode, this.message, { ...this.details, ...details });
  }

  toBody(): Schemas['ErrorBody'] {
    const { imageIndex, operationId, person } = this.details;
    return { errorCode: this.errorCode, message: this.message, imageIndex, operationId, person };
  }
}

/** Repositories filter by owner, so another account's record is indistinguishable from none. */
export function requireRecord<Row>(row: Row | undefined, recordType: string): Row {
  if (row === undefined) throw new ApiError('NOT_FOUND', `${recordType} not found`);
  return row;
}
