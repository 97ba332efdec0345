import { randomUUID } from 'node:crypto';
import { TRIP_COLLECTIONS } from '#rules/sync/records.js';
import { aPdf } from './permits.js';
import { aFlight, aPlanItem, aStay, aTrip } from './samples.js';

export const codeOf = async (visitor, trip, path = 'invites') =>
  (await visitor.post(`/trips/${trip.id}/${path}`)).body.code;

export const invite = async (owner, trip, member) => member.post('/trips/join', { code: await codeOf(owner, trip) });

export async function attachTicket(visitor, trip, name = 'Ticket') {
  const form = { id: randomUUID(), trip_id: trip.id, name, file: aPdf(name) };
  return (await visitor.post('/tickets', undefined, { form })).body;
}

/** A trip with one of each record, which `members` have joined. */
export async function aSharedTrip(owner, members, fields) {
  const trip = (await owner.post('/trips', aTrip(fields))).body;
  const made = {
    trip,
    item: (await owner.post('/plan-items', aPlanItem(trip, { note: 'Dinner' }))).body,
    flight: (await owner.post('/flights', aFlight(trip, { booking_reference: 'PNR777' }))).body,
    stay: (await owner.post('/stays', aStay(trip, { booking_reference: 'HOTEL+888' }))).body,
    ticket: await attachTicket(owner, trip),
  };
  for (const member of members) await invite(owner, trip, member);
  return made;
}

/** A device that only reads, by `POST /sync`. Each call brings its copy up to date, and gives it by collection. */
export function follower(visitor, collections = TRIP_COLLECTIONS) {
  const cursors = Object.fromEntries(collections.map((name) => [name, null]));
  const held = Object.fromEntries(collections.map((name) => [name, new Map()]));
  return async () => {
    const { body } = await visitor.post('/sync', { cursors });
    Object.assign(cursors, body.cursors);
    for (const [name, { items, deleted, cursor, reset }] of Object.entries(body.sections)) {
      if (reset) held[name].clear();
      for (const item of items) held[name].set(item.id, item);
      for (const id of deleted) held[name].delete(id);
      cursors[name] = cursor;
    }
    const sorted = (name) => [...held[name].values()].sort((a, b) => a.id.localeCompare(b.id));
    return Object.fromEntries(collections.map((name) => [name, sorted(name)]));
  };
}

export const NO_TRIPS = Object.fromEntries(TRIP_COLLECTIONS.map((name) => [name, []]));
