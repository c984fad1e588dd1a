import { AxiosError } from 'axios';
import { toApiError } from '../../../src/services/api/apiError';
import { getErrorMessage } from '../../../src/services/api/errorMessages';

test('Android’s timeout, which arrives as a network error, is a timeout', () => {
  const request = { responseText: 'timeout' };
  const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, request);

  expect(toApiError(error).errorCode).toBe('TIMEOUT');
});

test('a proxy’s HTML error page is an internal error', () => {
  const response = { status: 502, headers: {}, data: '<h1>Bad Gateway</h1>' };
  const error = new AxiosError('Bad Gateway', AxiosError.ERR_BAD_RESPONSE, undefined, {}, response);

  expect(toApiError(error).errorCode).toBe('INTERNAL_ERROR');
});

test('an unknown error code gets the general message', () => {
  expect(getErrorMessage({ errorCode: 'ADDED_LATER' }).title).toBe('Something went wrong');
});

test.each([
  [45, 'Try again in 45 seconds.'],
  [61, 'Try again in 2 minutes.'],
])('a Retry-After of %i seconds reads "%s"', (retryAfterSeconds, expectedAdvice) => {
  const { advice } = getErrorMessage({ errorCode: 'TOO_MANY_ATTEMPTS', retryAfterSeconds });

  expect(advice).toBe(expectedAdvice);
});
