import { query } from '../database/queries.js';
import { presentUser, User } from '../models/user.model.js';
import { requireVersion } from '../utils/validate.js';
import { defineLimit } from './limits.service.js';
import { inCircle } from './trips/circle.js';
import { restampSharedTrips } from './trips/members.js';

export const updateProfile = (userId, { version, ...changes }) =>
  inCircle([userId], async () => {
    const user = await User.findByPk(userId);
    requireVersion(user, version);
    if ('display_name' in changes && changes.display_name !== user.display_name) await restampSharedTrips(userId);
    return presentUser(await user.update({ ...changes, version: user.version + 1 }));
  });

const perClient = defineLimit('devices', 1000, 15);

/** Without a session the device is a guest's, whoever it belonged to before. */
export async function registerDevice({ token, language, urgent_channel = false }, sessionId, client) {
  await perClient.spend(client);
  await query(
    `INSERT INTO push_tokens (token, language, urgent_channel, session_id)
     VALUES ($1, $2, $4, (SELECT id FROM sessions WHERE id = $3 FOR KEY SHARE))
     ON CONFLICT (token) DO UPDATE SET language = excluded.language, urgent_channel = excluded.urgent_channel,
       session_id = excluded.session_id, registered_at = now()`,
    [token, language, sessionId, urgent_channel],
  );
}
