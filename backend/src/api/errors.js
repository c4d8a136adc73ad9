import { AppError } from '@chalkline/domain/errors';
import { isConnectionError, isStorageFullError } from '../core/outages.js';

// PostgreSQL's class of data exceptions.
const DATA_EXCEPTION_PATTERN = /^22...$/;

function convertToAppError(error) {
  if (error instanceof AppError) return error;
  const { code, statusCode, message } = error;
  if (statusCode === 413) return new AppError('PAYLOAD_TOO_LARGE', message);
  // An interrupted request has the status 400, but the client must retry it.
  if (isConnectionError(error)) {
    return new AppError('SERVICE_UNAVAILABLE', `a connection failed (${code ?? message})`);
  }
  if (statusCode >= 400 && statusCode < 500) return new AppError('VALIDATION_FAILED', message);
  if (DATA_EXCEPTION_PATTERN.test(code)) {
    return new AppError('VALIDATION_FAILED', `the database cannot store a value (${code})`);
  }
  if (isStorageFullError(error)) {
    return new AppError('SERVER_STORAGE_FULL', `the server has no free storage (${code})`);
  }
  return new AppError('INTERNAL_ERROR', 'unexpected error: search the server log for requestId');
}

export function sendError(error, request, reply) {
  const { status, code, message, details } = convertToAppError(error);
  if (status >= 500) request.log.error({ error }, 'request failed');
  // Many clients read the response only after they have sent the whole body.
  request.raw.resume();
  // Fastify would close the connection on an oversized body, and so reset those clients.
  reply.removeHeader('connection');
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  return reply.status(status).send({ error: { code, message, details, requestId: request.id } });
}

export function sendNotFoundError(request, reply) {
  const error = new AppError('NOT_FOUND', `no ${request.method} route has this path`);
  return sendError(error, request, reply);
}
