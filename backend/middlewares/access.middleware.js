import { userOfToken } from '../services/session.service.js';
import { ApiError } from '../utils/errors.js';

async function requireVisitor(request, _response, next) {
  request.user = await userOfToken(/^Bearer (\S+)$/i.exec(request.get('Authorization'))?.[1]);
  next();
}

function requireEditor(request, _response, next) {
  if (request.user.role !== 'editor') throw new ApiError(403, 'editors_only', 'This is for editors only.');
  next();
}

export const GUARDS = { guest: [], visitor: [requireVisitor], editor: [requireVisitor, requireEditor] };
