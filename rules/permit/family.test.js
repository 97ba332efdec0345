import fc from 'fast-check';
import { aFamily } from '../../testing/permits.js';
import { aDraft } from '../../testing/samples.js';
import { draftOf } from './answers.js';
import { tryCorrection } from './corrections.js';
import { mergeEdit } from './merge.js';
import { lastRefused } from './standing.js';
import { travellersOf, withOutcome, withValues } from './travellers.js';
import { stayOfPermit, tripOfPermit } from './trip.js';

const FAMILY = aDraft({ ...aFamily(), arrival_date: '2027-03-10', departure_date: '2027-03-14' });
const SEEDED = { seed: 16, numRuns: 200 };

test('in any order of outcomes, it waits for the last and is approved if anyone is', () =>
  fc.assert(
    fc.property(
      fc.shuffledSubarray(travellersOf(FAMILY), { minLength: 4 }),
      fc.array(fc.boolean(), { minLength: 4, maxLength: 4 }),
      (travellers, granted) => {
        let application = { ...FAMILY, state: 'under_review' };
        travellers.forEach(({ id }, at) => {
          expect(application.state).toBe('under_review');
          application = withOutcome(application, id, granted[at] ? { permit_number: id } : { reason_rejected: 'No' });
        });
        expect(application.state).toBe(granted.includes(true) ? 'approved' : 'rejected');
      },
    ),
    SEEDED,
  ));

test('however two devices’ queued edits arrive, each answer ends as its latest edit left it', () =>
  fc.assert(
    fc.property(
      fc.array(fc.record({ device: fc.nat(1), index: fc.nat(3), field: fc.constantFrom('given_names', 'surname') })),
      fc.infiniteStream(fc.nat(1)),
      (edits, arrivals) => {
        const devices = [0, 1].map(() => ({ draft: draftOf(FAMILY), queue: [] }));
        let expected = draftOf(FAMILY);
        edits.forEach(({ device, index, field }, at) => {
          const { draft: was, queue } = devices[device];
          const values = { [field]: `Edit ${at}` };
          const draft = (devices[device].draft = withValues(was, index, values));
          queue.push({ at, edit: { was, ...(index ? { companions: draft.companions } : values) } });
          expected = withValues(expected, index, values);
        });
        let held = draftOf(FAMILY);
        for (let now = 1000; devices.some(({ queue }) => queue.length); now++) {
          const next = devices[arrivals.next().value].queue.shift();
          if (next) held = { ...held, ...mergeEdit(held, { ...next.edit, age_ms: now - next.at }, now) };
        }
        expect(draftOf(held)).toEqual(expected);
      },
    ),
    SEEDED,
  ));

test('an arrival that has passed does not stand in the way of correcting a name', () => {
  const late = { ...FAMILY, state: 'under_review', events: [] };
  const correct = (field, value) =>
    tryCorrection(late, { changes: [{ field, value }] }, { documents: [], today: '2027-03-12' });
  expect(correct('surname', 'Ng').changes).toEqual([{ field: 'surname', from: 'Eriksson', to: 'Ng' }]);
  expect(correct('arrival_date', '2027-03-11').faults).toEqual({ arrival_date: 'arrival_in_past' });
});

test('a refusal is remembered past a withdrawal, until the next decision', () => {
  const made = (state, day, more) => aDraft({ state, created_at: `2027-01-0${day}`, ...more });
  const history = [made('rejected', 1, { reason_rejected: 'No' }), made('withdrawn', 2)];
  expect(lastRefused(history)).toMatchObject([{ reason_rejected: 'No' }]);
  expect(lastRefused([...history, made('approved', 3, { permit_number: '1' })])).toEqual([]);
});

test('the trip has those with a permit, and the listed hotel or else the address', () => {
  const approved = [0, 3].reduce((all, index) => withValues(all, index, { permit_number: '1' }), FAMILY);
  expect(tripOfPermit(approved).travellers).toEqual([
    { name: 'Anna Maria Eriksson', child: false },
    { name: 'Nils Eriksson', child: true },
  ]);
  const hotel = { id: 'hotel', section: 'stay', name_en: FAMILY.stay_address };
  expect(stayOfPermit(FAMILY, [hotel])).toMatchObject({
    place_id: 'hotel',
    check_in: '2027-03-10',
    check_out: '2027-03-14',
  });
  expect(stayOfPermit({ ...FAMILY, stay_address: 'Villa 4\nAl Waab' }, [hotel])).toMatchObject({ name: 'Villa 4' });
});
