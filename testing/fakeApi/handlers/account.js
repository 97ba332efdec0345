import { canCancelDeletion } from '#rules/account/deletion.js';
import { pushTokenSchema } from '#rules/account/schemas.js';
import { OWN_COLLECTIONS } from '#rules/sync/records.js';
import { Refusal, rowsOf, valid } from '../state.js';
import { presentUser } from './auth.js';

function registerDevice({ state, user, token: session, body }) {
  const { token, language } = valid(pushTokenSchema, body);
  (state.devices ??= {})[token] = { language: language ?? user?.language ?? 'en', session: user ? session : null };
}

function setRequestDate(user, at) {
  if (Boolean(user.deletion_requested_at) !== Boolean(at))
    Object.assign(user, { deletion_requested_at: at, version: user.version + 1 });
  return presentUser(user);
}

export default {
  'guest POST /push-token': registerDevice,
  'visitor POST /me/push-token': registerDevice,
  'visitor POST /me/deletion': ({ user }) => setRequestDate(user, new Date().toISOString()),
  'visitor DELETE /me/deletion'({ user }) {
    if (user.deletion_requested_at && !canCancelDeletion(user.deletion_requested_at, new Date()))
      throw new Refusal(409, 'too_late_to_cancel');
    return setRequestDate(user, null);
  },
  'visitor GET /me/export': ({ state, user }) => ({
    exported_at: new Date().toISOString(),
    user: presentUser(user),
    ...Object.fromEntries(
      OWN_COLLECTIONS.map((collection) => [
        collection.replace('-', '_'),
        rowsOf(state, collection).filter(({ user_id }) => user_id === user.id),
      ]),
    ),
    devices: Object.entries(state.devices ?? {})
      .filter(([, { session }]) => state.sessions[session] === user.id)
      .map(([token, { language }]) => ({ token, language })),
  }),
};
