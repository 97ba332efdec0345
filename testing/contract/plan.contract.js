import { byPosition } from '#rules/plan/order.js';
import { aPlanItem, aTrip } from '../samples.js';

export default function planContract(api) {
  let visitor;
  let trip;
  const add = async (fields) => (await visitor.post('/plan-items', aPlanItem(trip, fields))).body;
  const items = async () => (await visitor.get('/sync/plan-items')).body.items.sort(byPosition);
  const order = (...ordered) =>
    visitor.put(`/trips/${trip.id}/days/${trip.start_date}/order`, { ids: ordered.map(({ id }) => id) });
  beforeEach(async () => {
    visitor = await api.signIn();
    trip = (await visitor.post('/trips', aTrip())).body;
  });

  test('cases 6 and 7: new dates neither lose nor shift an item', async () => {
    const before = [await add({ day: '2027-03-11' }), await add({ day: '2027-03-14', position: 1 })];
    expect((await visitor.put(`/trips/${trip.id}`, { start_date: '2027-03-09', end_date: '2027-03-12' })).status).toBe(
      200,
    );
    expect(await items()).toEqual(before);
  });

  test('one device clears the note and another the place, and both changes stand', async () => {
    const { id } = await add({ place_id: trip.id, place_name_en: 'Souq Waqif' });
    await visitor.put(`/plan-items/${id}`, { note: null });
    await visitor.put(`/plan-items/${id}`, { place_id: null, place_name_en: null });
    await visitor.put(`/plan-items/${id}`, { time: '01:00' });
    expect(await items()).toMatchObject([{ note: null, place_id: null, time: '01:00' }]);
  });

  test('two reorders end in the later one, with nothing lost, doubled or brought back', async () => {
    const [w, x, y, z] = [
      await add({ note: 'W' }),
      await add({ note: 'X' }),
      await add({ note: 'Y' }),
      await add({ note: 'Z' }),
    ];
    await visitor.delete(`/plan-items/${w.id}`);
    await order(z, y, x);
    await order(y, w, x, x);
    expect((await items()).map(({ note, position }) => `${position}${note}`)).toEqual(['0Y', '1X', '2Z']);
  });

  test("an item cannot be put into somebody else's trip", async () => {
    const { id } = await add();
    const theirs = (await (await api.signIn()).post('/trips', aTrip())).body;
    expect((await visitor.put(`/plan-items/${id}`, { trip_id: theirs.id })).status).toBe(404);
    expect((await visitor.post('/plan-items', aPlanItem(theirs))).status).toBe(404);
  });
}
