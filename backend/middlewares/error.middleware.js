import { ConnectionError } from 'sequelize';
import { ApiError } from '../utils/errors.js';
import { logFailure } from '../utils/logger.js';

function explain(error, request) {
  if (error instanceof ApiError) return error;
  // Express's own refusals, such as an address that does not decode.
  if (error.status >= 400 && error.status < 500) return new ApiError(error.status, 'bad_request', error.message);
  logFailure(`${request.method} ${request.route?.path ?? 'request'}`, error);
  return error instanceof ConnectionError
    ? new ApiError(503, 'unavailable', 'The database does not answer. Try again shortly.')
    : new ApiError(500, 'server_error', 'Something went wrong on the server.');
}

export function answerError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, fields, details, retryAfter } = explain(error, request);
  if (retryAfter) response.set('Retry-After', String(retryAfter));
  response.status(status).set('Cache-Control', 'no-store').json({ error: { code, message, fields, details } });
}
