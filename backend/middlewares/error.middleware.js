import { ConnectionError } from 'sequelize';
import { ApiError, notFound, unavailable } from '../utils/errors.js';
import { logFailure } from '../utils/logger.js';

/** Classes 08 and 57P are PostgreSQL's for a broken connection and a server going down. */
const lostDatabase = (error) =>
  error instanceof ConnectionError ||
  /^(08|57P|ECONNRESET|EPIPE)/.test((error.original ?? error).code) ||
  /^Connection terminated|not queryable/.test(error.message);

function explain(error, request) {
  if (error instanceof ApiError) return error;
  if (error.status === 404) return notFound('file');
  // Express's own refusals, such as an address that does not decode.
  if (error.status >= 400 && error.status < 500) return new ApiError(error.status, 'bad_request', error.message);
  logFailure(`${request.method} ${request.route?.path ?? 'request'}`, error);
  return lostDatabase(error) ? unavailable() : new ApiError(500, 'server_error', 'Something went wrong on the server.');
}

export function answerError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, fields, details, retryAfter } = explain(error, request);
  if (retryAfter) response.set('Retry-After', String(retryAfter));
  response.status(status).set('Cache-Control', 'no-store').json({ error: { code, message, fields, details } });
}
