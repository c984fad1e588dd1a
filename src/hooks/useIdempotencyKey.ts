import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { isRetryableError } from '../services/api/apiError';

/**
 * Returns a function that triggers a mutation with an idempotency key. The key is reused while the
 * same request is pending or retried, and replaced when the request changes or has a final answer.
 */
export function useIdempotencyKey() {
  const unsettledAttempt = useRef<{ signature: string; idempotencyKey: string }>(null);

  return async function sendIdempotentRequest<
    Request extends object,
    Result extends { error?: unknown },
  >(
    triggerMutation: (request: NoInfer<Request & { idempotencyKey: string }>) => Promise<Result>,
    request: Request,
  ): Promise<Result> {
    const signature = JSON.stringify(request);
    if (unsettledAttempt.current?.signature !== signature) {
      unsettledAttempt.current = { signature, idempotencyKey: nanoid() };
    }
    const { idempotencyKey } = unsettledAttempt.current;
    const result = await triggerMutation({ ...request, idempotencyKey });
    if (!isRetryableError(result.error)) {
      unsettledAttempt.current = null;
    }
    return result;
  };
}
