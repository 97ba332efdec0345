import { PAGE_SIZES } from '#rules/sync/collections.js';
import { aDraft, anExpense, aPlanItem, aTrip } from '../samples.js';

export default function ownRecordsContract(api) {
  let visitor;
  const synced = async (collection, since = '') => (await visitor.get(`/sync/${collection}?since=${since}`)).body;
  beforeEach(async () => {
    visitor = await api.signIn();
  });

  test('a create sent again changes nothing, and every digit is kept', async () => {
    const expense = anExpense({ rate_to_qar: '0.000143210' });
    const first = await visitor.post('/expenses', expense);
    expect(first.body).toMatchObject({ ...expense, note: null, version: 1 });
    expect((await visitor.post('/expenses', { ...expense, amount: '5' })).body).toEqual(first.body);
    expect((await synced('expenses')).items).toEqual([first.body]);
  });

  test('a key seen before is not applied again', async () => {
    const { id } = (await visitor.post('/expenses', anExpense())).body;
    await visitor.put(`/expenses/${id}`, { amount: '80' }, { key: 'first' });
    await visitor.put(`/expenses/${id}`, { amount: '70' }, { key: 'second' });
    expect((await visitor.put(`/expenses/${id}`, { amount: '80' }, { key: 'first' })).status).toBe(200);
    expect((await synced('expenses')).items).toMatchObject([{ amount: '70', version: 3 }]);
  });

  test('a key seen before creates nothing more', async () => {
    const first = await visitor.post('/expenses', anExpense(), { key: 'once' });
    expect((await visitor.post('/expenses', anExpense(), { key: 'once' })).body).toEqual(first.body);
    expect((await synced('expenses')).items).toEqual([first.body]);
  });

  test('a key that was used on another route is refused', async () => {
    const { id } = (await visitor.post('/trips', aTrip(), { key: 'used' })).body;
    const refusal = { status: 422, body: { error: { fields: { 'Idempotency-Key': 'used_on_another_route' } } } };
    expect(await visitor.post('/me/deletion', undefined, { key: 'used' })).toMatchObject(refusal);
    expect(await visitor.post('/expenses', anExpense(), { key: 'used' })).toMatchObject(refusal);
    expect(await visitor.delete(`/trips/${id}`, undefined, { key: 'used' })).toMatchObject(refusal);
    expect([(await synced('trips')).items.length, (await synced('expenses')).items.length]).toEqual([1, 0]);
  });

  test('an older version is a conflict, and a wrong field is named', async () => {
    const { id } = (await visitor.post('/trips', aTrip())).body;
    await visitor.put(`/trips/${id}`, { end_date: '2027-03-12', version: 1 });
    expect((await visitor.put(`/trips/${id}`, { end_date: '2027-03-13', version: 1 })).status).toBe(409);
    const { status, body } = await visitor.put(`/trips/${id}`, { start_date: '2027-03-13' });
    expect([status, body.error.fields]).toEqual([422, { end_date: 'end_before_start' }]);
  });

  test('a deletion that names an older version is a conflict', async () => {
    const { id } = (await visitor.post('/expenses', anExpense())).body;
    await visitor.put(`/expenses/${id}`, { amount: '80' });
    expect((await visitor.delete(`/expenses/${id}?version=1`)).status).toBe(409);
    expect((await visitor.delete(`/expenses/${id}?version=2`)).status).toBe(204);
  });

  test('a deletion is synced, takes the items of a trip, and is not undone by a late write', async () => {
    const trip = aTrip();
    const item = aPlanItem(trip);
    await visitor.post('/trips', trip);
    await visitor.post('/plan-items', item);
    const { cursor } = await synced('plan-items');
    expect((await visitor.delete(`/trips/${trip.id}`)).status).toBe(204);
    expect((await visitor.delete(`/trips/${trip.id}`)).status).toBe(204);
    expect((await visitor.put(`/plan-items/${item.id}`, { note: 'Late' })).status).toBe(404);
    expect((await visitor.post('/trips', trip)).status).toBe(200);
    expect(await synced('plan-items', cursor)).toMatchObject({ items: [], deleted: [item.id], more: false });
    expect((await synced('trips')).items).toEqual([]);
  });

  test('an order that is out of date loses no item', async () => {
    const trip = aTrip();
    const [x, y, z] = ['X', 'Y', 'Z'].map((note) => aPlanItem(trip, { note }));
    await visitor.post('/trips', trip);
    for (const item of [x, y, z]) await visitor.post('/plan-items', item);
    await visitor.put(`/trips/${trip.id}/days/${trip.start_date}/order`, { ids: [z.id, trip.id, x.id] });
    const { items } = await synced('plan-items');
    expect(items.sort((a, b) => a.position - b.position).map(({ note }) => note)).toEqual(['Z', 'X', 'Y']);
  });

  test('a visitor has one open application', async () => {
    const { body } = await visitor.post(
      '/permit/drafts',
      aDraft({ passport_number: ' ab 012345 ', state: 'approved' }),
    );
    expect(body).toMatchObject({ state: 'draft', passport_number: 'AB012345', submitted_at: null });
    expect(await visitor.post('/permit/drafts', aDraft())).toMatchObject({
      status: 409,
      body: { error: { code: 'open_application_exists' } },
    });
  });

  test('an unknown cursor starts again and says so', async () => {
    await visitor.post('/trips', aTrip());
    expect(await synced('trips', '99999999999')).toMatchObject({ reset: true, items: [{ start_date: '2027-03-10' }] });
    expect((await synced('trips')).reset).toBeUndefined();
  });

  test('a first copy is paged, and holds each item once', async () => {
    const pages = [await synced('transit')];
    while (pages.at(-1).more) pages.push(await synced('transit', pages.at(-1).cursor));
    const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
    expect([pages.length, new Set(ids).size]).toEqual([Math.ceil(ids.length / PAGE_SIZES.transit), ids.length]);
    expect(await synced('transit', pages.at(-1).cursor)).toMatchObject({ items: [], more: false });
  });

  test('public content is synced once', async () => {
    const first = await synced('emergency');
    expect(first.items.map(({ number }) => number)).toEqual(['999', '999', '999']);
    expect(await synced('emergency', first.cursor)).toEqual({
      items: [],
      deleted: [],
      cursor: first.cursor,
      more: false,
    });
  });
}
