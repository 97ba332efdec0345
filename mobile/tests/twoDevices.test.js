import fc from 'fast-check';
import { createFakeApi } from '../../testing/fakeApi/index.js';
import { anExpense, aPlanItem, aTrip } from '../../testing/samples.js';
import { creation, deletion, update } from '../src/services/account/changes';
import { dayOrder } from '../src/services/planChanges';
import { byId, createDevice, FAULTS } from './support/syncDevice';

const EMAIL = 'anna@example.test';
const SENT_WITH = { trips: { role: 'owner', members: [] } };
const COLLECTIONS = ['trips', 'plan-items', 'expenses'];

const steps = fc.array(
  fc.record({
    who: fc.nat(1),
    action: fc.constantFrom('add', 'add', 'edit', 'edit', 'edit', 'delete', 'order', 'sync', 'sync', 'restart'),
    collection: fc.constantFrom('plan-items', 'expenses'),
    pick: fc.nat(20),
    faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 5 }),
  }),
  { maxLength: 40, size: 'max' },
);

/** Each device edits its own field, so every last edit must survive. */
const FIELDS = { 'plan-items': ['note', 'place_name_en'], expenses: ['note', 'amount'] };

test('two devices end equal to the server, with no saved change lost or applied twice', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const api = createFakeApi();
      const phones = [await createDevice(api, EMAIL), await createDevice(api, EMAIL)];
      const trip = aTrip();
      await phones[0].engine.save([creation('trips', trip)]);
      for (const phone of phones) await phone.engine.sync(COLLECTIONS);
      const expected = new Map();
      const edits = new Map();

      for (const [index, { who, action, collection, pick, faults }] of script.entries()) {
        const phone = phones[who];
        const records = phone.records(collection);
        const { id } = records[pick % records.length] ?? {};
        if (action === 'sync') {
          phone.faults = [...faults];
          await phone.engine.sync(COLLECTIONS).catch((error) => error.message === 'crash' && phone.restart());
          phone.faults = [];
        } else if (action === 'restart') {
          await phone.restart();
        } else if (action === 'add') {
          const record = collection === 'expenses' ? anExpense() : aPlanItem(trip);
          await phone.engine.save([creation(collection, record)]);
          expected.set(record.id, record);
        } else if (action === 'order') {
          await phone.engine.save([
            dayOrder(
              trip.id,
              trip.start_date,
              phone
                .records('plan-items')
                .map((item) => item.id)
                .reverse(),
            ),
          ]);
        } else if (id && action === 'delete') {
          await phone.engine.save([deletion(collection, id)]);
          expected.delete(id);
        } else if (id) {
          const body = { [FIELDS[collection][who]]: String(1000 + index) };
          await phone.engine.save([update(collection, id, body)]);
          if (expected.has(id)) Object.assign(expected.get(id), body);
          edits.set(id, (edits.get(id) ?? 0) + 1);
        }
      }

      for (const phone of [...phones, ...phones]) await phone.engine.sync(COLLECTIONS);
      for (const phone of phones) {
        expect(phone.state.queue).toEqual([]);
        for (const collection of COLLECTIONS)
          expect(byId(phone.records(collection))).toEqual(
            byId(api.rows(collection)).map((row) => ({ ...row, ...SENT_WITH[collection] })),
          );
      }
      expect(byId([...api.rows('plan-items'), ...api.rows('expenses')])).toMatchObject(byId(expected.values()));
      for (const { id, version } of api.rows('expenses')) expect(version).toBe(1 + (edits.get(id) ?? 0));
    }),
    { seed: 27, numRuns: 200 },
  ));
