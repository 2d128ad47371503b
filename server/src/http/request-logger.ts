import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serialiseError } from '../logger';

/** The route's pattern stands for the URL, whose query can hold coordinates and search text. */
function describeExchange(request: Request, response: Response, responseTime: number): object {
  return { method: request.method, route: request.route?.path, status: response.statusCode, responseTime };
}

/** Logs one line per request, without its URL, headers, body or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { err: serialiseError },
    customSuccessObject: (request, response, { responseTime }) => describeExchange(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      describeExchange(request, response, responseTime),
  });
}
