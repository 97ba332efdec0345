import { OLDEST_APP } from '#rules/sync/collections.js';
import { ApiError } from '../utils/errors.js';

/** The app names its version on signed-in calls. Other programs name none, and are served. */
export function refuseOldApps(request, _response, next) {
  if (request.get('App-Version')?.localeCompare(OLDEST_APP, 'en', { numeric: true }) < 0)
    throw new ApiError(426, 'app_too_old', `This server needs version ${OLDEST_APP} of the app, or a later one.`);
  next();
}
