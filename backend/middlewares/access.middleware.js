import { OLDEST_APP } from '#rules/sync/collections.js';
import { userOfToken } from '../services/session.service.js';
import { ApiError, editorsOnly } from '../utils/errors.js';

async function requireVisitor(request, _response, next) {
  request.user = await userOfToken(/^Bearer (\S+)$/i.exec(request.get('Authorization'))?.[1]);
  next();
}

function requireEditor(request, _response, next) {
  if (request.user.withheld_role)
    throw new ApiError(403, 'enrolment_needed', 'Set up an authenticator app first, under Profile.');
  if (request.user.role !== 'editor') throw editorsOnly();
  next();
}

const allowVisitor = (request, response, next) =>
  request.get('Authorization') ? requireVisitor(request, response, next) : next();

export const GUARDS = {
  guest: [],
  either: [allowVisitor],
  visitor: [requireVisitor],
  editor: [requireVisitor, requireEditor],
};

/** The app names its version on signed-in calls. Other programs name none, and are served. */
export function refuseOldApps(request, _response, next) {
  if (request.get('App-Version')?.localeCompare(OLDEST_APP, 'en', { numeric: true }) < 0)
    throw new ApiError(426, 'app_too_old', `This server needs version ${OLDEST_APP} of the app, or a later one.`);
  next();
}
