import { ApiError } from './ApiError.js';
import { getOwnerId } from './authentication.js';
import type { AnyRequest } from './types.js';

/** Identifies a request that creates a record. Idempotency keys are scoped to their owner. */
export interface CreationContext {
  ownerId: string;
  idempotencyKey?: string;
}

export function getCreationContext(request: AnyRequest): CreationContext {
  return { ownerId: getOwnerId(request), idempotencyKey: request.get('Idempotency-Key') };
}

export function createKeyReuseError(): ApiError {
  return new ApiError('VALIDATION_FAILED', 'Idempotency-Key belongs to a different request');
}

/** Lets a retry await the request that is still running under the same idempotency key. */
export class InFlightRequests<Result> {
  private readonly resultsByKey = new Map<string, Promise<Result>>();

  runOnce(context: CreationContext, handleRequest: () => Promise<Result>): Promise<Result> {
    if (context.idempotencyKey === undefined) return handleRequest();

    const key = `${context.ownerId}:${context.idempotencyKey}`;
    let result = this.resultsByKey.get(key);
    if (!result) {
      result = handleRequest().finally(() => this.resultsByKey.delete(key));
      this.resultsByKey.set(key, result);
    }
    return result;
  }
}
