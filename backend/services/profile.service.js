import { inScope } from '../database/queries.js';
import { presentUser, User } from '../models/user.model.js';
import { requireVersion } from '../utils/validate.js';

export const updateProfile = (userId, { version, ...changes }) =>
  inScope(userId, async () => {
    const user = await User.findByPk(userId);
    requireVersion(user, version);
    return presentUser(await user.update({ ...changes, version: user.version + 1 }));
  });
