// Who changed what in a shared trip. Nothing is noted while a trip has one member.
import { prepared, query } from '#backend/database/queries.js';

const KEPT = 200;

/** `change` is what `describeChange` gives, or `{kind: 'join' | 'leave'}`. */
export async function noteChange(tripId, userId, change) {
  const noted = await prepared(
    `INSERT INTO trip_changes (trip_id, user_id, change)
     SELECT $1::uuid, $2::uuid, $3::jsonb WHERE EXISTS (SELECT FROM trip_members WHERE trip_id = $1) RETURNING id`,
    [tripId, userId, JSON.stringify(change)],
  );
  if (!noted.length) return;
  await prepared(
    `DELETE FROM trip_changes
     WHERE id IN (SELECT id FROM trip_changes WHERE trip_id = $1 ORDER BY id DESC OFFSET ${KEPT})`,
    [tripId],
  );
}

/** Newest first. */
export async function changesOf(tripId) {
  const rows = await query(
    `SELECT change, user_id, display_name AS name, at FROM trip_changes JOIN users ON users.id = user_id
     WHERE trip_id = $1 ORDER BY trip_changes.id DESC`,
    [tripId],
  );
  return rows.map(({ change, ...row }) => ({ ...change, ...row }));
}
