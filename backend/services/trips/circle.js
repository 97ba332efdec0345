// Who holds the records of a trip, and the locks that a write to them takes.
import { Op } from 'sequelize';
import { RECORD_TYPES, tripFieldOf } from '#rules/sync/records.js';
import { sequelize } from '#backend/database/connection.js';
import { inTransaction, prepared } from '#backend/database/queries.js';

/** Locks the scopes of these people and of all who share a trip with one of them, always in the same order. */
export const lockCircle = (userIds) =>
  prepared(
    `WITH shared AS (
       SELECT trip_id FROM trip_members WHERE user_id = ANY ($1::uuid[])
       UNION SELECT id FROM trips WHERE user_id = ANY ($1::uuid[])
     )
     SELECT pg_advisory_xact_lock(hashtextextended(person::text, 0)) FROM (
       SELECT unnest($1::uuid[]) AS person
       UNION SELECT user_id FROM trip_members JOIN shared USING (trip_id)
       UNION SELECT user_id FROM trips JOIN shared ON trip_id = id
       ORDER BY person
     ) circle`,
    [userIds],
  );

export const inCircle = (userIds, work) =>
  inTransaction(async () => {
    await lockCircle(userIds);
    return work();
  });

/** Sequelize's `where` for the records of a collection that a person holds. */
export function heldBy(collection, userId) {
  if (RECORD_TYPES[collection].scope !== 'trip') return { user_id: userId };
  const joined = sequelize.literal(
    `ARRAY(SELECT trip_id FROM trip_members WHERE user_id = ${sequelize.escape(userId)})`,
  );
  return { [Op.or]: [{ user_id: userId }, { [tripFieldOf(collection)]: { [Op.any]: joined } }] };
}

/** Trips as one person sees them: with their `role`, and the `members`, owner first, of those that are shared. */
export async function withMembers(trips, { userId }) {
  if (!trips.length) return trips;
  const people = await prepared(
    `SELECT trip_id, user_id, display_name AS name FROM (
       SELECT trip_id, user_id, joined_at FROM trip_members WHERE trip_id = ANY ($1::uuid[])
       UNION ALL SELECT id, user_id, NULL FROM trips WHERE id = ANY ($1::uuid[])
     ) people JOIN users ON users.id = user_id ORDER BY joined_at NULLS FIRST`,
    [trips.map(({ id }) => id)],
  );
  const byTrip = new Map(trips.map(({ id }) => [id, []]));
  for (const { trip_id, ...person } of people) byTrip.get(trip_id).push(person);
  return trips.map((trip) => ({
    ...trip,
    role: trip.user_id === userId ? 'owner' : 'member',
    members: byTrip.get(trip.id).length > 1 ? byTrip.get(trip.id) : [],
  }));
}
