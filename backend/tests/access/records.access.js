import { PUBLIC_COLLECTIONS } from '#rules/sync/collections.js';
import { OWN_COLLECTIONS } from '#rules/sync/records.js';
import { aDraft, aFlight, anExpense, aPlanItem, aStay, aTrip } from '#testing/samples.js';
import { anyone, ownerOnly, ownRecordAccess, signedIn } from '../support/access.js';

const savedTrip = async (owner) => (await owner.post('/trips', aTrip())).body;

export default {
  'POST /sync': [signedIn(), () => ({ body: { cursors: { places: null, trips: null } } })],
  ...Object.fromEntries(PUBLIC_COLLECTIONS.map((collection) => [`GET /sync/${collection}`, [anyone()]])),
  ...Object.fromEntries(OWN_COLLECTIONS.map((collection) => [`GET /sync/${collection}`, [signedIn()]])),
  ...ownRecordAccess('/permit/drafts', () => aDraft(), { surname: 'Ng' }),
  ...ownRecordAccess('/trips', () => aTrip(), { end_date: '2027-03-12' }),
  ...ownRecordAccess('/plan-items', async (owner) => aPlanItem(await savedTrip(owner)), { note: 'Lunch' }),
  ...ownRecordAccess('/flights', async (owner) => aFlight(await savedTrip(owner)), { seat: '12A' }),
  ...ownRecordAccess('/stays', async (owner) => aStay(await savedTrip(owner)), { zone: '61' }),
  ...ownRecordAccess('/expenses', () => anExpense(), { amount: '80' }),
  'PUT /trips/:id/days/:day/order': [
    ownerOnly(204),
    async (owner) => ({ path: `/trips/${(await savedTrip(owner)).id}/days/2027-03-10/order`, body: { ids: [] } }),
  ],
};
