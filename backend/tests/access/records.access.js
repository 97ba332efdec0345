import { randomUUID } from 'node:crypto';
import { PUBLIC_COLLECTIONS } from '#rules/sync/collections.js';
import { OWN_COLLECTIONS } from '#rules/sync/records.js';
import { aPdf } from '#testing/permits.js';
import { aDraft, aFlight, anExpense, aPlanItem, aStay, aTrip } from '#testing/samples.js';
import { anyone, ownerOnly, ownRecordAccess, signedIn } from '../support/access.js';

const savedTrip = async (owner) => (await owner.post('/trips', aTrip())).body;

const withTicket = (call) => async (owner) => {
  const form = { id: randomUUID(), trip_id: (await savedTrip(owner)).id, file: aPdf('Specimen ticket') };
  await owner.post('/tickets', undefined, { form });
  return call(form);
};
const atTicket = (ending, body) => withTicket(({ id }) => ({ path: `/tickets/${id}${ending}`, body }));

export default {
  'POST /sync': [signedIn(), () => ({ body: { cursors: { places: null, trips: null } } })],
  ...Object.fromEntries(PUBLIC_COLLECTIONS.map((collection) => [`GET /sync/${collection}`, [anyone()]])),
  ...Object.fromEntries(OWN_COLLECTIONS.map((collection) => [`GET /sync/${collection}`, [signedIn()]])),
  ...ownRecordAccess('/permit/drafts', () => aDraft(), { surname: 'Ng' }),
  ...ownRecordAccess('/trips', () => aTrip(), { end_date: '2027-03-12' }),
  ...ownRecordAccess('/plan-items', async (owner) => aPlanItem(await savedTrip(owner)), { note: 'Lunch' }),
  ...ownRecordAccess('/flights', async (owner) => aFlight(await savedTrip(owner)), { seat: '12A' }),
  ...ownRecordAccess('/stays', async (owner) => aStay(await savedTrip(owner)), { zone: '61' }),
  'POST /tickets': [ownerOnly(), withTicket((form) => ({ form }))],
  'GET /tickets/:id/file': [ownerOnly(), atTicket('/file')],
  'PUT /tickets/:id': [ownerOnly(), atTicket('', { name: 'Outbound' })],
  'DELETE /tickets/:id': [ownerOnly(204), atTicket('')],
  ...ownRecordAccess('/expenses', () => anExpense(), { amount: '80' }),
  'PUT /trips/:id/days/:day/order': [
    ownerOnly(204),
    async (owner) => ({ path: `/trips/${(await savedTrip(owner)).id}/days/2027-03-10/order`, body: { ids: [] } }),
  ],
};
