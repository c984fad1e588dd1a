import { toApiError } from '../services/api/apiError';
import { useRunCheckMutation, type CheckRequest } from '../store/api/checksApi';
import type { CompletedOperation } from '../types/api';
import { useIdempotencyKey } from './useIdempotencyKey';

/** Runs a logged check. Calling `runCheck` again with the same request after an error retries it. */
export function useRunCheck() {
  const [triggerCheck, { isLoading, error, reset }] = useRunCheckMutation();
  const sendIdempotentRequest = useIdempotencyKey();

  /** Resolves to undefined on failure, and sets `error`. */
  async function runCheck(request: CheckRequest): Promise<CompletedOperation | undefined> {
    const { data } = await sendIdempotentRequest(triggerCheck, request);
    return data;
  }

  return { runCheck, isRunning: isLoading, error: error && toApiError(error), clearError: reset };
}
