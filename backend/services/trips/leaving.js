// What a purge and a restore do to shared trips.
import { RECORD_TYPES } from '#rules/sync/records.js';
import { query } from '#backend/database/queries.js';
import { addMember, dropMember, membersOf, tripTables } from './members.js';

async function handOn(tripId, heirId) {
  await query('DELETE FROM trip_members WHERE trip_id = $1 AND user_id = $2', [tripId, heirId]);
  for (const { table, tripField } of tripTables())
    await query(`UPDATE ${table} SET user_id = $2 WHERE ${tripField} = $1`, [tripId, heirId]);
}

const dropFromTravellers = (tripId, userId) =>
  query(
    `UPDATE trips SET travellers = (
       SELECT jsonb_agg(traveller ORDER BY n) FROM jsonb_array_elements(travellers) WITH ORDINALITY AS t(traveller, n)
       WHERE lower(traveller ->> 'name') IS DISTINCT FROM (SELECT lower(display_name) FROM users WHERE id = $2)
     ) WHERE id = $1 AND jsonb_typeof(travellers) = 'array'`,
    [tripId, userId],
  );

/**
 * Takes people who are about to be erased out of every shared trip, with their names and files. A trip that one owns
 * goes to the member who has been on it longest. Call it with their circle locked, while the sync triggers run.
 */
export async function leaveSharedTrips(userIds) {
  const joined = await query('SELECT trip_id, user_id FROM trip_members WHERE user_id = ANY ($1)', [userIds]);
  for (const { trip_id, user_id } of joined) await dropMember(trip_id, user_id);
  const owned = await query(
    'SELECT id AS trip_id, user_id FROM trips WHERE user_id = ANY ($1) AND id IN (SELECT trip_id FROM trip_members)',
    [userIds],
  );
  for (const { trip_id } of owned) await handOn(trip_id, (await membersOf(trip_id))[0]);

  // The history also knows of trips that they left before.
  const earlier = await query('SELECT DISTINCT trip_id, user_id FROM trip_changes WHERE user_id = ANY ($1)', [userIds]);
  for (const { trip_id, user_id } of [...joined, ...owned, ...earlier]) await dropFromTravellers(trip_id, user_id);
  for (const { collection, table } of tripTables()) {
    const inOthersTrips = (column) => `${column} = ANY ($1) AND ${column} <> user_id`;
    if (RECORD_TYPES[collection].file)
      await query(`DELETE FROM ${table} WHERE ${inOthersTrips('added_by')}`, [userIds]);
    for (const column of ['added_by', 'changed_by'])
      await query(`UPDATE ${table} SET ${column} = NULL WHERE ${inOthersTrips(column)}`, [userIds]);
  }
}

/** The tables that `reapplySharing` reads as they were before the restore, each as `present_<name>`. */
export const SHARING_TABLES = ['trips', 'trip_members', 'trip_links'];

/** A restore lets no removed member back in and opens no ended link. Those since the backup stay, if their trip is in it. */
export async function reapplySharing() {
  const present = `(SELECT trip_id, user_id FROM present_trip_members UNION SELECT id, user_id FROM present_trips)`;
  const removed = await query(`SELECT trip_id, user_id FROM trip_members EXCEPT ${present}`);
  for (const { trip_id, user_id } of removed) await dropMember(trip_id, user_id);
  const held = 'SELECT trip_id, user_id FROM trip_members UNION SELECT id, user_id FROM trips';
  const joined = await query(`SELECT trip_id, user_id FROM ${present} people
    WHERE trip_id IN (SELECT id FROM trips) AND user_id IN (SELECT id FROM users) EXCEPT (${held})`);
  for (const { trip_id, user_id } of joined) await addMember(trip_id, user_id);
  await query('DELETE FROM trip_links');
  await query(`INSERT INTO trip_links SELECT * FROM present_trip_links WHERE (trip_id, user_id) IN (${held})`);
}
