import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import * as v from 'valibot';
import { serializeError } from '../logger.js';

const routeSchema = v.object({ path: v.string() });

/** Logs the route pattern only, because URLs contain searched names and headers contain tokens. */
export function createRequestLogger(logger: Logger) {
  const describeRequest = (request: Request, response: Response, responseTime: number) => ({
    method: request.method,
    route: v.is(routeSchema, request.route) ? request.route.path : undefined,
    status: response.statusCode,
    responseTime,
  });

  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // Without a `req` serializer, pino-http stringifies the whole request and discards the text.
    serializers: { err: serializeError, req: () => undefined },
    customSuccessObject: (request, response, { responseTime }: { responseTime: number }) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }: { responseTime: number }) =>
      describeRequest(request, response, responseTime),
  });
}
