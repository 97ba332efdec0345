import { OWN_COLLECTIONS } from '#rules/sync/records.js';
import { aDraft, anExpense, aPlanItem, aTrip } from '../samples.js';
import { aSharedTrip, codeOf, follower, invite, NO_TRIPS } from '../sharedTrips.js';

export default function sharingContract(api) {
  let anna, ben, trip, item, ticket, bensPhone;
  const refusalOf = ({ status, body }) => [status, body.error.code];
  beforeEach(async () => {
    [anna, ben] = [await api.signIn(), await api.signIn()];
    await anna.put('/me', { display_name: 'Anna' });
    await ben.put('/me', { display_name: 'Ben' });
    bensPhone = follower(ben);
    await bensPhone();
    ({ trip, item, ticket } = await aSharedTrip(anna, [ben]));
  });

  test('a member gets the whole trip, and nothing else of its owner', async () => {
    await anna.post('/expenses', anExpense());
    await anna.post('/permit/drafts', aDraft());
    await anna.post('/plan-items', aPlanItem((await anna.post('/trips', aTrip())).body));
    const held = await follower(ben, OWN_COLLECTIONS)();
    const filled = OWN_COLLECTIONS.filter((name) => held[name].length).map((name) => [name, held[name].length]);
    expect(Object.fromEntries(filled)).toEqual({ trips: 1, 'plan-items': 1, flights: 1, stays: 1, tickets: 1 });
    expect(held).toMatchObject(await bensPhone());
    expect(held.trips[0].role).toBe('member');
    expect(held.trips[0].members).toEqual([
      { user_id: anna.user.id, name: 'Anna' },
      { user_id: ben.user.id, name: 'Ben' },
    ]);
    expect((await ben.get(`/tickets/${ticket.id}/file`)).status).toBe(200);
  });

  test('members edit the same records, and see who changed what', async () => {
    const added = (await ben.post('/plan-items', aPlanItem(trip, { note: 'Dhow', position: undefined }))).body;
    expect(added).toMatchObject({ position: 1, user_id: anna.user.id, added_by: ben.user.id });
    await ben.put(`/trips/${trip.id}/days/${item.day}/order`, { ids: [added.id, item.id] });
    await anna.put(`/plan-items/${added.id}`, { time: '18:00', note: 'Dhow' });
    await ben.delete(`/plan-items/${item.id}`);
    expect((await bensPhone())['plan-items']).toMatchObject([{ position: 0, time: '18:00', changed_by: anna.user.id }]);
    expect((await anna.get(`/trips/${trip.id}/sharing`)).body.changes).toMatchObject([
      { name: 'Ben', kind: 'delete', collection: 'plan-items', names: { note: 'Dinner' } },
      { name: 'Anna', kind: 'update', fields: ['time'] },
      { name: 'Ben', kind: 'order', names: { day: item.day } },
      { name: 'Ben', kind: 'create', names: { note: 'Dhow' } },
      { name: 'Ben', kind: 'join' },
    ]);
  });

  test('only the owner invites, publishes, removes and deletes', async () => {
    const at = `/trips/${trip.id}`;
    for (const [method, path] of [
      ['post', `${at}/invites`],
      ['delete', `${at}/invites`],
      ['post', `${at}/page`],
      ['delete', `${at}/members/${anna.user.id}`],
      ['delete', `${at}/members`],
      ['delete', at],
    ])
      expect(refusalOf(await ben[method](path))).toEqual([409, 'owner_only']);
    const calendar = await codeOf(ben, trip, 'calendar');
    expect((await ben.get(`${at}/sharing`)).body.links).toEqual({ calendar });
  });

  test('a removed member loses the trip, cannot use the old code, and can be invited again', async () => {
    const code = await codeOf(anna, trip);
    await bensPhone();
    await anna.delete(`/trips/${trip.id}/members/${ben.user.id}`);
    await anna.put(`/plan-items/${item.id}`, { note: 'Later' });
    expect(await bensPhone()).toEqual(NO_TRIPS);
    expect(refusalOf(await ben.post('/trips/join', { code }))).toEqual([404, 'invite_ended']);
    for (const answer of [
      await ben.put(`/plan-items/${item.id}`, { note: 'Mine' }),
      await ben.post('/plan-items', aPlanItem(trip)),
      await ben.get(`/tickets/${ticket.id}/file`),
      await ben.get(`/trips/${trip.id}/sharing`),
    ])
      expect(answer.status).toBe(404);

    await invite(anna, trip, ben);
    expect((await bensPhone())['plan-items']).toMatchObject([{ note: 'Later' }]);
  });

  test('a code is taken as people type it, and leaving does not end it', async () => {
    const code = await codeOf(anna, trip);
    await ben.delete(`/trips/${trip.id}/members/${ben.user.id}`);
    expect(await bensPhone()).toEqual(NO_TRIPS);
    const typed = ` ${code.toLowerCase().replace(/.{4}(?=.)/g, '$&-')} `;
    for (const visitor of [ben, ben, anna])
      expect((await visitor.post('/trips/join', { code: typed })).body.members).toHaveLength(2);
    expect((await ben.post('/trips/join', { code: 'ABC' })).body.error.fields).toEqual({ code: 'bad_invite' });
  });

  test.each(['/members', ''])("DELETE /trips/:id%s takes the trip from its members' devices", async (ending) => {
    const code = await codeOf(anna, trip);
    await bensPhone();
    await anna.delete(`/trips/${trip.id}${ending}`);
    expect(await bensPhone()).toEqual(NO_TRIPS);
    expect((await ben.post('/trips/join', { code })).status).toBe(404);
  });
}
