import { TRIP_COLLECTIONS } from '@visitor-companion/rules/sync/records.js';
import fc from 'fast-check';
import { createFakeApi } from '../../testing/fakeApi/index.js';
import { aFlight, aPlanItem, aStay, aTrip } from '../../testing/samples.js';
import { creation, deletion, update } from '../src/services/account/changes';
import { dayOrder } from '../src/services/planChanges';
import { byId, createDevice, FAULTS } from './support/syncDevice';

const SAMPLES = { 'plan-items': aPlanItem, flights: aFlight, stays: aStay };
/** Each member edits a field of their own, so every last edit of one who stays must survive. */
const FIELDS = {
  'plan-items': ['note', 'place_name_en', 'place_name_ar'],
  flights: ['seat', 'booking_reference', 'number'],
  stays: ['note', 'address', 'booking_reference'],
};

const sync = (phone) => phone.engine.sync(TRIP_COLLECTIONS);
const mirrored = (phone) => TRIP_COLLECTIONS.flatMap((name) => phone.state.mirror[name].items);

async function threeMembers(beforeTheTrip) {
  const api = createFakeApi();
  const phones = [];
  for (const name of ['anna', 'ben', 'cleo']) phones.push(await createDevice(api, `${name}@example.test`));
  const call = async (who, method, path, body) =>
    (await api.handle({ method, path, body, token: phones[who].token })).body;
  const idOf = (who) => api.state.sessions[phones[who].token];
  const backup = beforeTheTrip && structuredClone(api.state);
  const trip = aTrip();
  await phones[0].engine.save([creation('trips', trip), creation('plan-items', aPlanItem(trip))]);
  await sync(phones[0]);
  const invitation = await call(0, 'POST', `/trips/${trip.id}/invites`);
  for (const who of [1, 2]) await call(who, 'POST', '/trips/join', invitation);
  for (const phone of phones) await sync(phone);
  return { api, phones, trip, call, idOf, invitation, backup };
}

const steps = fc.array(
  fc.record({
    who: fc.nat(2),
    action: fc.oneof(
      {
        weight: 20,
        arbitrary: fc.constantFrom(
          'add',
          'add',
          'edit',
          'edit',
          'edit',
          'delete',
          'order',
          'sync',
          'sync',
          'sync',
          'restart',
        ),
      },
      { weight: 1, arbitrary: fc.constant('remove') },
    ),
    collection: fc.constantFrom('plan-items', ...Object.keys(SAMPLES)),
    pick: fc.nat(20),
    faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 4 }),
  }),
  { maxLength: 60, size: 'max' },
);

test('three members with offline edits converge, and one who is removed reads and changes nothing more', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { api, phones, trip, call, idOf, invitation } = await threeMembers();
      const removed = new Set();
      const deleted = new Set();
      const written = [new Map(), new Map(), new Map()];
      const write = (who, id, fields) => written[who].set(id, { ...written[who].get(id), ...fields });
      // What each person may never see, and what they write that may never arrive.
      const afterRemoval = [[], [], []];

      for (const [index, { who, action, collection, pick, faults }] of script.entries()) {
        const phone = phones[who];
        const records = phone.records(collection);
        const { id } = records[pick % records.length] ?? {};
        const fields = { [FIELDS[collection][who]]: `ZZ${1000 + index}` };
        for (const other of removed) afterRemoval[other].push(`ZZ${1000 + index}`);
        if (action === 'sync') {
          phone.faults = [...faults];
          await sync(phone).catch((error) => error.message === 'crash' && phone.restart());
          phone.faults = [];
        } else if (action === 'restart') {
          await phone.restart();
        } else if (action === 'remove' && who > 0) {
          await call(0, 'DELETE', `/trips/${trip.id}/members/${idOf(who)}`);
          removed.add(who);
        } else if (action === 'add' && phone.records('trips').length) {
          const record = SAMPLES[collection](trip, fields);
          await phone.engine.save([creation(collection, record)]);
          write(who, record.id, fields);
        } else if (action === 'order') {
          const ids = phone.records('plan-items').map((item) => item.id);
          await phone.engine.save([dayOrder(trip.id, trip.start_date, ids.reverse())]);
        } else if (id && action === 'delete') {
          await phone.engine.save([deletion(collection, id)]);
          deleted.add(id);
        } else if (id && action === 'edit') {
          await phone.engine.save([update(collection, id, fields)]);
          write(who, id, fields);
        }
        for (const other of removed)
          for (const text of afterRemoval[other]) expect(JSON.stringify(mirrored(phones[other]))).not.toContain(text);
      }

      for (const phone of [...phones, ...phones]) await sync(phone);
      const onServer = Object.keys(SAMPLES).flatMap(api.rows);
      for (const [who, phone] of phones.entries()) {
        if (removed.has(who)) {
          expect(mirrored(phone)).toEqual([]);
          // Only what they added themselves and could not send is left, under Unsent changes.
          expect(phone.state.queue.filter(({ kind, refused }) => kind !== 'create' || !refused)).toEqual([]);
          expect((await call(who, 'POST', '/trips/join', invitation)).error.code).toBe('invite_ended');
          const theirs = onServer.flatMap((row) => Object.values(FIELDS).map((names) => row[names[who]]));
          const ownLate = [...written[who].values()]
            .flatMap(Object.values)
            .filter((text) => afterRemoval[who].includes(text));
          expect(theirs.filter((text) => ownLate.includes(text))).toEqual([]);
          continue;
        }
        expect(phone.state.queue).toEqual([]);
        expect(phone.records('trips')[0].members).toHaveLength(removed.size === 2 ? 0 : 3 - removed.size);
        for (const name of Object.keys(SAMPLES)) expect(byId(phone.records(name))).toEqual(byId(api.rows(name)));
        for (const [id, fields] of written[who])
          if (!deleted.has(id)) expect(onServer.find((row) => row.id === id)).toMatchObject(fields);
      }
    }),
    { seed: 19, numRuns: 40 },
  ));

test("after a restore, a member's device sends again what the shared trip lost", async () => {
  const { api, phones, trip } = await threeMembers();
  const backup = structuredClone(api.state);
  await phones[1].engine.save([creation('stays', aStay(trip))]);
  await sync(phones[1]);
  Object.assign(api.state, backup);
  for (const phone of [phones[1], phones[2]]) await sync(phone);
  expect(phones[2].records('stays')).toHaveLength(1);
});

test("a trip that a restore lost comes back as its owner's, even if a member's device is first", async () => {
  const { api, phones, idOf, backup } = await threeMembers(true);
  Object.assign(api.state, backup);
  for (const phone of [phones[1], phones[0]]) await sync(phone);
  expect([...api.rows('trips'), ...api.rows('plan-items')].map((row) => row.user_id)).toEqual([idOf(0), idOf(0)]);
  expect([mirrored(phones[1]), phones[1].state.queue]).toEqual([[], []]);
});
