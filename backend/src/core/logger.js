import { Logger as QueueLogger } from 'graphile-worker';
import pino from 'pino';

// Other properties are omitted: those of a PostgreSQL error quote the row, and so users' text.
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

// The query string is omitted, since that of an audio link holds a token.
function serializeRequest(request) {
  return { method: request.method, path: request.url.split('?')[0] };
}

export function createLogger(settings) {
  return pino({
    level: settings.logLevel,
    serializers: { error: serializeError, err: serializeError, req: serializeRequest },
  });
}

export function createQueueLogger(logger) {
  return new QueueLogger(() => (level, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}
