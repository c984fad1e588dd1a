import { AxiosError, isAxiosError } from 'axios';
import type { Schemas } from '../../types/api';

export type ApiErrorCode = Schemas['ErrorCode'] | 'TIMEOUT' | 'NETWORK_ERROR';

/** A serialisable description of a failed request. */
export interface ApiError extends Omit<Schemas['ErrorBody'], 'errorCode' | 'message'> {
  errorCode: ApiErrorCode;
  retryAfterSeconds?: number;
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'errorCode' in error;
}

function isTimeoutError({ code, request }: AxiosError): boolean {
  // Android reports a timeout as a network error with this response text.
  return code === AxiosError.ECONNABORTED || request?.responseText === 'timeout';
}

/** RTK Query rejects a running request with this error when the session ends. */
export function isAbortError(error: unknown): boolean {
  return (
    typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError'
  );
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return { errorCode: 'INTERNAL_ERROR' };
  }
  if (!error.response) {
    return { errorCode: isTimeoutError(error) ? 'TIMEOUT' : 'NETWORK_ERROR' };
  }
  return {
    ...toApiError(error.response.data),
    retryAfterSeconds: Number(error.response.headers['retry-after']) || undefined,
  };
}

export function hasErrorCode(error: unknown, ...errorCodes: ApiErrorCode[]): boolean {
  return Boolean(error) && errorCodes.includes(toApiError(error).errorCode);
}

/** Whether sending the same request again can succeed. False when there is no error. */
export function isRetryableError(error: unknown): boolean {
  return hasErrorCode(error, 'TIMEOUT', 'NETWORK_ERROR', 'SERVER_BUSY', 'INTERNAL_ERROR');
}
