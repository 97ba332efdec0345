import path from 'node:path';
import fc from 'fast-check';
import { MAX_MEMBERS } from '#rules/plan/sharing.js';
import { anEmail, aPlanItem, aTrip } from '#testing/samples.js';
import { aSharedTrip, attachTicket, codeOf, follower, invite, NO_TRIPS } from '#testing/sharedTrips.js';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { presentUser, User } from '../models/user.model.js';
import { restoreBackup } from '../services/backup/restore.js';
import { writeBackup } from '../services/backup/write.js';
import { startSession } from '../services/session.service.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();

async function aPerson(display_name) {
  const user = await User.create({ email: anEmail(), role: 'visitor', display_name });
  return backend.as({ token: await startSession(user.id, { byCode: true }), user: presentUser(user) });
}
const people = async () => [await aPerson('Anna Leaver'), await aPerson('Ben'), await aPerson('Cleo')];
const remove = (owner, trip, { user }) => owner.delete(`/trips/${trip.id}/members/${user.id}`);
const read = (code, ending = '') => backend.guest.get(`/shared/${code}${ending}`);

async function purge({ user }) {
  await query("UPDATE users SET deletion_requested_at = now() - interval '9 days' WHERE id = $1", [user.id]);
  await JOBS.purge.run();
}

describe('the read-only page and the calendar', () => {
  test("stay current, keep users' text as text, and hold no booking reference", async () => {
    const [anna] = await people();
    const { trip, item } = await aSharedTrip(anna, [], { name: '</title><script>1</script>' });
    const [page, calendar] = [await codeOf(anna, trip, 'page'), await codeOf(anna, trip, 'calendar')];
    await anna.put(`/plan-items/${item.id}`, { note: '<img src=x> & pnr777\nRoom hotel+888\nEND:VEVENT' });

    const { text, headers } = await read(page);
    expect(text).toContain('&lt;img src=x&gt; &amp; •••');
    expect(text).toContain('Wednesday, 10 March 2027');
    expect(text).not.toMatch(/<script|<img|pnr777|hotel\+888/i);
    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'content-type': 'text/html; charset=utf-8' });
    expect((await read(page, '?language=ar')).text).toMatch(/dir="rtl"[^]*الأربعاء، 10 مارس 2027/);

    const file = (await read(calendar, '/trip.ics')).text;
    expect(file).toContain('SUMMARY:<img src=x> & •••');
    expect(file.match(/^END:VEVENT/gm)).toHaveLength(3);
    expect(file).not.toMatch(/pnr777|hotel\+888/i);
  });

  test('a code opens only its own kind of link, and nothing once it is ended or its maker is removed', async () => {
    const [anna, ben] = await people();
    const { trip } = await aSharedTrip(anna, [ben]);
    const [page, calendar] = [await codeOf(anna, trip, 'page'), await codeOf(ben, trip, 'calendar')];
    expect((await read(await codeOf(anna, trip))).status).toBe(404);
    expect((await ben.post('/trips/join', { code: page })).status).toBe(404);

    await remove(anna, trip, ben);
    await anna.delete(`/trips/${trip.id}/page`);
    expect(await codeOf(anna, trip, 'page')).not.toBe(page);
    expect((await read(calendar, '/trip.ics')).status).toBe(404);
    expect(await read(page)).toMatchObject({ status: 404, text: expect.stringContaining('This link has ended') });
  });

  test('a trip with nothing in it is an empty page and an empty calendar', async () => {
    const [anna] = await people();
    const trip = (await anna.post('/trips', aTrip())).body;
    expect((await read(await codeOf(anna, trip, 'page'))).text).toContain('Nothing is planned yet.');
    expect((await read(await codeOf(anna, trip, 'calendar'), '/trip.ics')).text).toContain('END:VCALENDAR');
  });
});

test('a new name reaches the members, and a full trip takes no more', async () => {
  const [anna, ben] = await people();
  const { trip } = await aSharedTrip(anna, [ben]);
  const annasPhone = follower(anna);
  await annasPhone();
  await ben.put('/me', { display_name: 'Benjamin' });
  expect((await annasPhone()).trips[0].members[1].name).toBe('Benjamin');
  for (let count = 2; count < MAX_MEMBERS; count += 1) await invite(anna, trip, await aPerson());
  expect((await invite(anna, trip, await aPerson())).body.error.code).toBe('trip_full');
});

test("a deleted account's trip goes to its longest member, without the leaver's name, files or links", async () => {
  const [anna, ben, cleo] = await people();
  const travellers = [{ name: 'anna leaver' }, { name: 'Ben' }];
  const { trip, item } = await aSharedTrip(anna, [ben, cleo], { travellers });
  const { trip: cleos } = await aSharedTrip(cleo, [anna]);
  await attachTicket(anna, cleos, 'Left behind');
  await anna.post('/plan-items', aPlanItem(cleos));
  await anna.put(`/plan-items/${item.id}`, { time: '19:00' });
  const bens = await attachTicket(ben, trip);
  const page = await codeOf(anna, trip, 'page');
  const [bensPhone, cleosPhone] = [follower(ben), follower(cleo)];
  await Promise.all([bensPhone(), cleosPhone()]);

  await purge(anna);
  expect(await bensPhone()).toMatchObject({
    trips: [{ role: 'owner', travellers: [{ name: 'Ben' }], members: [{ name: 'Ben' }, { name: 'Cleo' }] }],
    'plan-items': [{ time: '19:00', user_id: ben.user.id, changed_by: null }],
    flights: [{}],
    stays: [{}],
    tickets: [{ id: bens.id }],
  });
  const held = await cleosPhone();
  expect([held.trips.length, held['plan-items'].length, held.tickets.length]).toEqual([2, 3, 2]);
  expect(held).toEqual(await follower(cleo)());
  expect((await read(page)).status).toBe(404);
  for (const { name } of await query("SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'")) {
    const traces = await query(`SELECT FROM "${name}" row WHERE row::text LIKE $1`, [`%${anna.user.id}%`]);
    expect([name, traces.length]).toEqual([name, 0]);
  }
  expect((await remove(ben, trip, cleo)).status).toBe(204);
});

test('members who write at the same moment all succeed', async () => {
  const everyone = await people();
  const trips = [];
  for (const owner of everyone)
    trips.push(
      (
        await aSharedTrip(
          owner,
          everyone.filter((other) => other !== owner),
        )
      ).trip,
    );
  const add = (person, trip) => person.post('/plan-items', aPlanItem(trip, { position: undefined }));
  const answers = await Promise.all(
    everyone.flatMap((person) => [...trips, ...trips].map((trip) => add(person, trip))),
  );
  expect(new Set(answers.map(({ body }) => `${body.trip_id} ${body.position}`)).size).toBe(18);
  for (const person of everyone) expect((await follower(person)())['plan-items']).toHaveLength(21);
});

const steps = fc.array(
  fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'move', 'move', 'delete', 'join', 'join', 'remove', 'sync', 'sync'),
    who: fc.nat(2),
    where: fc.nat(2),
    pick: fc.nat(9),
  }),
  { minLength: 30, maxLength: 30 },
);

test(
  'whatever three people do in three trips, each holds exactly the items of the trips they are on',
  () =>
    fc.assert(
      fc.asyncProperty(steps, async (script) => {
        const everyone = await people();
        const phones = everyone.map((person) => follower(person, ['plan-items']));
        const trips = await Promise.all(everyone.map(async (person) => (await person.post('/trips', aTrip())).body));
        const onTrip = new Map(trips.map(({ id }, owner) => [id, new Set([owner])]));
        const items = new Map();
        async function expectHolds(who) {
          const expected = [...items.values()].filter((item) => onTrip.get(item.trip_id).has(who));
          expect((await phones[who]())['plan-items']).toMatchObject(expected.sort((a, b) => a.id.localeCompare(b.id)));
        }

        for (const [index, { action, who, where, pick }] of script.entries()) {
          const [person, trip] = [everyone[who], trips[where]];
          const item = [...items.values()][pick % items.size];
          const may = (...tripIds) => tripIds.every((id) => onTrip.get(id).has(who));
          if (action === 'sync') await expectHolds(who);
          else if (action === 'join') {
            await invite(everyone[where], trip, person);
            onTrip.get(trip.id).add(who);
          } else if (action === 'remove') {
            await remove(everyone[where], trip, person);
            if (who !== where) onTrip.get(trip.id).delete(who);
          } else if (action === 'add' || !item) {
            const added = aPlanItem(trip);
            await person.post('/plan-items', added);
            if (may(trip.id)) items.set(added.id, added);
          } else if (action === 'delete') {
            await person.delete(`/plan-items/${item.id}`);
            if (may(item.trip_id)) items.delete(item.id);
          } else {
            const fields = action === 'move' ? { trip_id: trip.id } : { note: `Step ${index}` };
            await person.put(`/plan-items/${item.id}`, fields);
            if (may(item.trip_id, fields.trip_id ?? item.trip_id)) Object.assign(item, fields);
          }
        }
        for (const who of everyone.keys()) await expectHolds(who);
      }),
      { seed: 19, numRuns: 12, endOnFailure: true },
    ),
  60_000,
);

test('a restore lets no removed member back in, opens no ended link, and keeps who has joined since', async () => {
  const [anna, ben, cleo] = await people();
  const { trip } = await aSharedTrip(anna, [ben]);
  const page = await codeOf(anna, trip, 'page');
  const file = path.join(backend.dataDir, 'shared.backup');
  await writeBackup(file);
  await remove(anna, trip, ben);
  await anna.delete(`/trips/${trip.id}/page`);
  await invite(anna, trip, cleo);

  await restoreBackup(file, { replace: true });
  expect(await follower(ben)()).toEqual(NO_TRIPS);
  expect((await read(page)).status).toBe(404);
  expect(await follower(cleo)()).toMatchObject({ trips: [{ role: 'member' }], 'plan-items': [{ note: 'Dinner' }] });
}, 60_000);
