import { MAX_MEMBERS, TRIP_LINKS } from '#rules/plan/sharing.js';
import { OWNER_ONLY, TRIP_COLLECTIONS, tripFieldOf } from '#rules/sync/records.js';
import { query } from '#backend/database/queries.js';
import { ApiError, conflict } from '#backend/utils/errors.js';
import { newLongCode } from '#backend/utils/longCode.js';
import { ownRecords } from '../ownRecords.service.js';
import { COLLECTIONS } from '../sync/collections.js';
import { inCircle } from './circle.js';
import { changesOf, noteChange } from './history.js';

const trips = ownRecords('trips');

export const tripTables = () =>
  TRIP_COLLECTIONS.map((collection) => ({
    collection,
    table: COLLECTIONS[collection].model.tableName,
    tripField: tripFieldOf(collection),
  }));

/** Calls `sync_give` or `sync_take` for all of a trip, and has the others fetch its members again. */
async function passRecords(action, tripId, userId) {
  for (const { collection, table, tripField } of tripTables())
    await query(`SELECT ${action}($1, id, $3) FROM ${table} WHERE ${tripField} = $2`, [collection, tripId, userId]);
  await query('UPDATE trips SET id = id WHERE id = $1', [tripId]);
}

export async function addMember(tripId, userId) {
  await query('INSERT INTO trip_members VALUES ($1, $2)', [tripId, userId]);
  await passRecords('sync_give', tripId, userId);
}

export async function dropMember(tripId, userId) {
  await query('DELETE FROM trip_members WHERE trip_id = $1 AND user_id = $2', [tripId, userId]);
  await query('DELETE FROM trip_links WHERE trip_id = $1 AND user_id = $2', [tripId, userId]);
  await passRecords('sync_take', tripId, userId);
}

/** The others' ids, the longest on the trip first. */
export const membersOf = async (tripId) =>
  (await query('SELECT user_id FROM trip_members WHERE trip_id = $1 ORDER BY joined_at', [tripId])).map(
    (member) => member.user_id,
  );

/** After a change of name, which the members of each shared trip hold. Call it in the person's circle. */
export const restampSharedTrips = (userId) =>
  query(
    `UPDATE trips SET id = id WHERE id IN (
       SELECT trip_id FROM trip_members WHERE user_id = $1
       UNION SELECT id FROM trips JOIN trip_members ON trip_id = id WHERE trips.user_id = $1)`,
    [userId],
  );

const onTrip = (userId, tripId, { ownerOnly }, work) =>
  inCircle([userId], async () => {
    const trip = await trips.find(userId, tripId);
    if (ownerOnly && trip.user_id !== userId) throw conflict(OWNER_ONLY.code, OWNER_ONLY.message);
    return work();
  });

const deleteLink = (...link) => query('DELETE FROM trip_links WHERE trip_id = $1 AND user_id = $2 AND kind = $3', link);

/** `{code}`: the same one until the link is ended. */
export const makeLink = (userId, tripId, kind) =>
  onTrip(userId, tripId, TRIP_LINKS[kind], async () => {
    const [link] = await query(
      `INSERT INTO trip_links VALUES ($1, $2, $3, $4)
       ON CONFLICT (trip_id, user_id, kind) DO UPDATE SET kind = excluded.kind RETURNING code`,
      [newLongCode(), tripId, userId, kind],
    );
    return link;
  });

export const endLink = (userId, tripId, kind) =>
  onTrip(userId, tripId, TRIP_LINKS[kind], async () => void (await deleteLink(tripId, userId, kind)));

export const findLink = async (kind, code) =>
  (await query('SELECT trip_id, user_id FROM trip_links WHERE code = $1 AND kind = $2', [code, kind]))[0];

async function requireInvite(code) {
  const invite = await findLink('invite', code);
  if (!invite) throw new ApiError(404, 'invite_ended', 'There is no such invitation, or it has been ended.');
  return invite;
}

export async function joinTrip(userId, code) {
  const { user_id: ownerId } = await requireInvite(code);
  return inCircle([userId, ownerId], async () => {
    // It may have been ended while the locks were awaited.
    const { trip_id: tripId } = await requireInvite(code);
    const people = [ownerId, ...(await membersOf(tripId))];
    if (!people.includes(userId)) {
      if (people.length >= MAX_MEMBERS) throw conflict('trip_full', `A trip has at most ${MAX_MEMBERS} members.`);
      await addMember(tripId, userId);
      await noteChange(tripId, userId, { kind: 'join' });
    }
    return trips.current(userId, tripId);
  });
}

/** A member may remove only themselves. Removal by the owner ends the invitation, whose code that member knows. */
export const removeMember = (userId, tripId, memberId) =>
  onTrip(userId, tripId, { ownerOnly: memberId !== userId }, async () => {
    if (!(await membersOf(tripId)).includes(memberId)) return;
    await noteChange(tripId, memberId, { kind: 'leave' });
    await dropMember(tripId, memberId);
    await deleteLink(tripId, userId, 'invite');
  });

export const stopSharing = (userId, tripId) =>
  onTrip(userId, tripId, { ownerOnly: true }, async () => {
    for (const memberId of await membersOf(tripId)) await dropMember(tripId, memberId);
    await query('DELETE FROM trip_links WHERE trip_id = $1', [tripId]);
  });

/** The caller's own `links`, as codes by kind, and the trip's latest `changes`. */
export async function sharingOf(userId, tripId) {
  await trips.find(userId, tripId);
  const links = await query('SELECT kind, code FROM trip_links WHERE trip_id = $1 AND user_id = $2', [tripId, userId]);
  return { links: Object.fromEntries(links.map(({ kind, code }) => [kind, code])), changes: await changesOf(tripId) };
}
