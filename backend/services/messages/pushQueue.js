import { inTransaction, query } from '#backend/database/queries.js';
import { wakeSender } from './wake.js';

// At six bytes a character, which is JSON's worst, these leave room under Expo's 4,096 bytes.
const TITLE_LENGTH = 120;
const BODY_LENGTH = 300;

function shorten(text, length) {
  const characters = [...(text ?? '')];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : characters.join('');
}

const fitted = (wording) =>
  Object.fromEntries(
    Object.entries(wording).map(([language, { title, body }]) => [
      language,
      { title: shorten(title, TITLE_LENGTH), body: shorten(body, BODY_LENGTH) },
    ]),
  );

const store = ({ userId = null, updateId = null, urgent = false, wording, data = {} }, devices, values = []) =>
  inTransaction(async () => {
    const [{ id }] = await query(
      'INSERT INTO push_messages (user_id, update_id, wording, data) VALUES ($1, $2, $3, $4) RETURNING id',
      [userId, updateId, JSON.stringify(fitted(wording)), JSON.stringify(data)],
    );
    await query(
      `INSERT INTO push_deliveries (message_id, to_everyone, urgent, token) SELECT $1, $2, $3, token FROM ${devices}`,
      [id, !userId, urgent, ...values],
    );
    wakeSender();
  });

/**
 * To each device that `userId` is signed in on. `wording` is `{en: {title, body}, ar: {title, body}}`, and
 * `data` is `{screen, params}`, which a tap opens.
 */
export const queuePush = ({ userId, wording, data }) =>
  store({ userId, wording, data }, 'push_tokens JOIN sessions ON sessions.id = session_id WHERE user_id = $4', [
    userId,
  ]);

/** To every registered device. Deleting the update takes back whatever has not been sent. */
export const queueAnnouncement = ({ updateId, urgent, wording, data }) =>
  store({ updateId, urgent, wording, data }, 'push_tokens');

/** Drops the pushes of these updates, so that none that has not left does. */
export const takeBack = (updateIds) => query('DELETE FROM push_messages WHERE update_id = ANY ($1)', [updateIds]);

/** Holds back, or lets go, the unsent pushes of updates whose release has just changed. */
export async function followRelease(updateIds) {
  await query(
    `UPDATE push_deliveries SET due_at = CASE WHEN released THEN now() ELSE 'infinity' END
     FROM push_messages JOIN official_updates ON official_updates.id = update_id
     WHERE push_messages.id = message_id AND ticket_id IS NULL AND update_id = ANY ($1)`,
    [updateIds],
  );
  wakeSender();
}
