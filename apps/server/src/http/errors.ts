import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isStorageFault } from '../db/faults';
import { AccountGoneError } from '../db/records';

/** A refusal. It is sent as `{error, message}`, so its message must be fit for a member to read. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly error: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function unauthorized(message = 'Your session has ended. Sign in again.'): HttpError {
  return new HttpError(401, 'unauthorized', message);
}

export function rateLimited(waitMs: number): HttpError {
  const minutes = Math.ceil(waitMs / 60_000);
  const message = `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
  return new HttpError(429, 'rate_limited', message, Math.ceil(waitMs / 1000));
}

function describeValidation({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, 3)
    .map(({ instancePath, message }) => {
      const field = instancePath.slice(1, 80).replaceAll('/', '.');
      return `${field || validationContext}: ${message?.slice(0, 200)}`;
    })
    .join('; ');
}

function refusalFor(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof AccountGoneError) return unauthorized();
  if (error.validation) return new HttpError(400, 'invalid_request', describeValidation(error));
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit.toLocaleString('en-US');
    return new HttpError(413, 'too_large', `This request may hold at most ${limit} bytes.`);
  }
  if (statusCode === 415) {
    return new HttpError(415, 'invalid_request', 'This route does not take that Content-Type.');
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, 'invalid_request', error.message.slice(0, 200));
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return isStorageFault(error)
    ? new HttpError(
        503,
        'storage_unavailable',
        "The server's storage is full or out of reach. Try again soon.",
        5,
      )
    : new HttpError(500, 'internal_error', 'Something went wrong on the server. Try again.');
}

/** Gives the reply the status and headers that the error calls for, and returns what to tell the member. */
export function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): HttpError {
  const refusal = refusalFor(error, request);
  reply.code(refusal.statusCode);
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  if (refusal.error === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  return refusal;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refuse(error, request, reply);
  reply.type('application/json').send({ error: refusal.error, message: refusal.message });
}
