import { TRIP_LINKS } from '#rules/plan/sharing.js';
import { aTrip } from '#testing/samples.js';
import { codeOf } from '#testing/sharedTrips.js';
import { anyone, ownerOnly, signedIn } from '../support/access.js';

const savedTrip = async (owner) => (await owner.post('/trips', aTrip())).body;
const atTrip = (ending) => async (owner) => ({ path: `/trips/${(await savedTrip(owner)).id}/${ending}` });
const withCode = (path, call) => async (owner) => call(await codeOf(owner, await savedTrip(owner), path));

export default {
  ...Object.fromEntries(
    Object.values(TRIP_LINKS).flatMap(({ path }) => [
      [`POST /trips/:id/${path}`, [ownerOnly(), atTrip(path)]],
      [`DELETE /trips/:id/${path}`, [ownerOnly(204), atTrip(path)]],
    ]),
  ),
  'POST /trips/join': [signedIn(), withCode('invites', (code) => ({ body: { code } }))],
  'GET /trips/:id/sharing': [ownerOnly(), atTrip('sharing')],
  'DELETE /trips/:id/members': [ownerOnly(204), atTrip('members')],
  'DELETE /trips/:id/members/:userId': [ownerOnly(204), (owner) => atTrip(`members/${owner.user.id}`)(owner)],
  'GET /shared/:code': [anyone(), withCode('page', (code) => ({ path: `/shared/${code}` }))],
  'GET /shared/:code/trip.ics': [anyone(), withCode('calendar', (code) => ({ path: `/shared/${code}/trip.ics` }))],
};
