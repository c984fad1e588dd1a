import { useEffect, useEffectEvent, useState } from 'react';
import type { CheckRequest } from '../store/api/checksApi';
import type { CompletedOperation } from '../types/api';
import { useRunCheck } from './useRunCheck';

/** Sends each new memoised `request`. `resendRequest` reuses its files and idempotency key. */
export function useCheckSubmission(request: CheckRequest | null) {
  const { runCheck, error, clearError } = useRunCheck();
  const [reply, setReply] = useState<{ request: CheckRequest; operation?: CompletedOperation }>();

  function sendRequest(): void {
    if (request) {
      void runCheck(request).then(operation => setReply({ request, operation }));
    }
  }

  const handleRequestChange = useEffectEvent(() => (request ? sendRequest() : clearError()));
  useEffect(() => handleRequestChange(), [request]);

  const operation = reply?.request === request ? reply.operation : undefined;
  return { operation, error, resendRequest: sendRequest };
}
