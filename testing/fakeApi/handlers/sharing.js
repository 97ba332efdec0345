import { joinSchema, MAX_MEMBERS, TRIP_LINKS } from '#rules/plan/sharing.js';
import { OWNER_ONLY, TRIP_COLLECTIONS, tripFieldOf } from '#rules/sync/records.js';
import {
  nameOf,
  newId,
  noteChange,
  ownRow,
  presented,
  put,
  Refusal,
  rowOf,
  rowsOf,
  stampCopy,
  valid,
} from '../state.js';

const membersOf = (state, tripId) => state.members[tripId] ?? [];
const linksOf = (state, tripId, userId) => ((state.links[tripId] ??= {})[userId] ??= {});

function setMember(state, tripId, userId, isMember) {
  state.members[tripId] = [...membersOf(state, tripId).filter((id) => id !== userId), ...(isMember ? [userId] : [])];
  delete state.links[tripId]?.[userId];
  for (const collection of TRIP_COLLECTIONS)
    for (const row of rowsOf(state, collection))
      if (row[tripFieldOf(collection)] === tripId) stampCopy(state, collection, row.id, userId, !isMember);
  put(state, 'trips', { id: tripId });
}

function requireTrip({ state, user, params }, ownerOnly) {
  const trip = ownRow(state, 'trips', user, params.id);
  if (ownerOnly && trip.user_id !== user.id) throw new Refusal(409, OWNER_ONLY.code);
  return linksOf(state, trip.id, user.id);
}

const linkHandlers = ([kind, { path, ownerOnly }]) => [
  [
    `visitor POST /trips/:id/${path}`,
    (call) => ({ code: (requireTrip(call, ownerOnly)[kind] ??= newId().slice(-12)) }),
  ],
  [`visitor DELETE /trips/:id/${path}`, (call) => void delete requireTrip(call, ownerOnly)[kind]],
];

export default {
  ...Object.fromEntries(Object.entries(TRIP_LINKS).flatMap(linkHandlers)),

  'visitor POST /trips/join'({ state, user, body }) {
    const { code } = valid(joinSchema, body);
    const trip = rowsOf(state, 'trips').find(({ id, user_id }) => linksOf(state, id, user_id).invite === code);
    if (!trip) throw new Refusal(404, 'invite_ended');
    const people = [trip.user_id, ...membersOf(state, trip.id)];
    if (!people.includes(user.id)) {
      if (people.length >= MAX_MEMBERS) throw new Refusal(409, 'trip_full');
      setMember(state, trip.id, user.id, true);
      noteChange(state, trip.id, user, { kind: 'join' });
    }
    return presented(state, 'trips', user, rowOf(state, 'trips', trip.id));
  },

  'visitor GET /trips/:id/sharing': (call) => ({
    links: requireTrip(call),
    changes: (call.state.history[call.params.id] ?? []).map((change) => ({
      ...change,
      name: nameOf(call.state, change.user_id),
    })),
  }),

  'visitor DELETE /trips/:id/members/:userId'(call) {
    const { state, user, params } = call;
    const links = requireTrip(call, params.userId !== user.id);
    if (!membersOf(state, params.id).includes(params.userId)) return;
    noteChange(state, params.id, { id: params.userId }, { kind: 'leave' });
    setMember(state, params.id, params.userId, false);
    delete links.invite;
  },

  'visitor DELETE /trips/:id/members'(call) {
    const { state, params } = call;
    requireTrip(call, true);
    for (const userId of membersOf(state, params.id)) setMember(state, params.id, userId, false);
    delete state.links[params.id];
  },
};
