import { buildFailedOperation, type Schemas } from '../factories';
import { accountRoutes } from './accountRoutes';
import { checkRoutes } from './checkRoutes';
import { HttpError } from './errors';
import type { FakeAccount } from './FakeAccount';
import type { FakeApi } from './FakeApi';
import { historyRoutes } from './historyRoutes';
import { peopleRoutes } from './peopleRoutes';
import type { HttpRequest, HttpResponse, RecordedRequest, Route, RouteName } from './types';

export const routes: Record<RouteName, Route> = {
  ...accountRoutes,
  ...peopleRoutes,
  ...checkRoutes,
  ...historyRoutes,
};

export function parseRequest(request: HttpRequest): RecordedRequest {
  const { pathname, searchParams } = new URL(request.url);
  const endpoint = `${request.method.toUpperCase()} ${pathname}`;
  for (const [routeName, route] of Object.entries(routes)) {
    const match = endpoint.match(`^${route.endpoint.replace(':id', '([^/]+)')}$`);
    if (match) {
      return {
        ...request,
        routeName: routeName as RouteName,
        id: decodeURIComponent(match[1] ?? ''),
        query: Object.fromEntries(searchParams),
        token: request.headers.get('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '',
        idempotencyKey: request.headers.get('Idempotency-Key'),
      };
    }
  }
  throw new Error(`The API has no route for ${endpoint}.`);
}

/** A retry with the same `idempotencyKey` overwrites the operation of the first attempt. */
function logOperation(
  account: FakeAccount,
  { idempotencyKey }: RecordedRequest,
  operation: Schemas['Operation'],
) {
  const key = idempotencyKey ?? operation.id;
  const id = account.operationIdsByIdempotencyKey.get(key) ?? operation.id;
  account.operationIdsByIdempotencyKey.set(key, id);
  return account.addOperation({ ...operation, id });
}

function runHandler(
  api: FakeApi,
  account: FakeAccount,
  request: RecordedRequest,
  forcedError?: HttpError,
): HttpResponse {
  const { handleRequest, operationType, status = 200 } = routes[request.routeName];
  try {
    if (forcedError) {
      throw forcedError;
    }
    const body = handleRequest({ ...request, api, account });
    return {
      status,
      body: operationType ? logOperation(account, request, body as Schemas['Operation']) : body,
    };
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const response = error.toResponse();
    if (operationType && (error.status === 422 || error.status >= 500)) {
      const { errorCode, imageIndex } = response.body;
      const operation = buildFailedOperation({
        type: operationType,
        errorCode,
        resultJson: { imageIndex },
      });
      response.body.operationId = logOperation(account, request, operation).id;
    }
    return response;
  }
}

/** Authenticates the request, then replays its idempotency key's response or runs its handler. */
export function routeRequest(
  api: FakeApi,
  request: RecordedRequest,
  forcedError?: HttpError,
): HttpResponse {
  const { routeName, token, idempotencyKey } = request;
  const account = api.accounts.find(({ tokens }) => tokens.has(token));
  if (!account && !routes[routeName].isPublic) {
    return new HttpError('UNAUTHENTICATED').toResponse();
  }
  const storedResponse = idempotencyKey && account?.responsesByIdempotencyKey.get(idempotencyKey);
  if (storedResponse) {
    return storedResponse;
  }
  const response = runHandler(api, account!, request, forcedError);
  if (idempotencyKey && response.status < 300) {
    account?.responsesByIdempotencyKey.set(idempotencyKey, response);
  }
  return response;
}
