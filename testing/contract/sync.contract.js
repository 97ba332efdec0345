import { anExpense, aTrip } from '../samples.js';

export default function syncContract(api) {
  test('one request gives a page for each section that changed, and nothing for the rest', async () => {
    const visitor = await api.signIn();
    await visitor.post('/expenses', anExpense());
    const first = (await visitor.post('/sync', { cursors: { rides: null, trips: null, expenses: null } })).body;
    expect(first.sections.rides).toEqual((await api.guest.get('/sync/rides')).body);
    expect(first.sections.expenses).toEqual((await visitor.get('/sync/expenses')).body);

    const cursors = Object.fromEntries(Object.entries(first.sections).map(([name, { cursor }]) => [name, cursor]));
    const quiet = (await visitor.post('/sync', { cursors })).body;
    expect(quiet).toEqual({ sections: {}, cursors: {}, user: (await visitor.get('/me')).body });
    expect(JSON.stringify(quiet).length).toBeLessThan(1000);

    const trip = (await visitor.post('/trips', aTrip())).body;
    const later = (await visitor.post('/sync', { cursors })).body;
    expect(later.sections).toEqual({ trips: { items: [trip], deleted: [], cursor: expect.any(String), more: false } });
    expect(later.cursors).toEqual({ expenses: later.sections.trips.cursor });
  });

  test('a guest syncs public sections, and is asked to sign in for own ones', async () => {
    const { body } = await api.guest.post('/sync', { cursors: { notes: '1' } });
    expect(body).toEqual({ sections: { notes: expect.objectContaining({ reset: true }) }, cursors: {} });
    expect((await api.guest.post('/sync', { cursors: { trips: null } })).status).toBe(401);
  });
}
