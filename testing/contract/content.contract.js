import {
  aHelpGuide,
  aHoliday,
  aNote,
  anEmbassy,
  anEntryRule,
  anUpdate,
  aPhoto,
  aPlace,
  aRideProvider,
  aSimOffer,
} from '../contentSamples.js';
import { inDays } from '../samples.js';

export default function contentContract(api) {
  let editor;
  const listed = async (collection, query = '') => (await editor.get(`/editor/${collection}?${query}`)).body;
  const synced = async (collection, since = '') => (await api.guest.get(`/sync/${collection}?since=${since}`)).body;
  const refusal = ({ status, body }) => [status, body.error?.fields ?? body.error?.code];
  beforeAll(async () => {
    editor = await api.signInEditor();
  });

  test.each([
    ['places', aPlace(), { name_ar: 'صيدلية' }],
    ['sim-offers', aSimOffer({ price_qar: '60.00' }), { price_qar: '55.50', data_gb: null }],
    ['updates', anUpdate(), { pinned: true }],
    ['embassies', anEmbassy(), { hours: 'By appointment' }],
    ['entry-rules', anEntryRule(), { fee_qar: '100.00' }],
    ['rides', aRideProvider(), { order: 3 }],
    ['holidays', aHoliday(), { end_date: '2040-01-04', expected: true }],
    ['help-guides', aHelpGuide(), { steps: [{ text_en: 'Wait.', text_ar: 'انتظر.', action: null }] }],
    ['notes', aNote(), { text_ar: 'اختبار' }],
  ])('adding to, changing and deleting from %s reaches a guest', async (collection, record, change) => {
    const path = `/editor/${collection}/${record.id}`;
    const { cursor } = await synced(collection);
    const added = (await editor.post(`/editor/${collection}`, record)).body;
    expect(added).toMatchObject(record);
    expect((await editor.post(`/editor/${collection}`, { ...record, ...change })).body).toEqual(added);

    const changed = (await editor.put(path, { ...change, version: added.version })).body;
    expect(changed).toMatchObject({ ...record, ...change, version: added.version + 1 });
    expect((await editor.get(path)).body).toEqual(changed);
    expect((await synced(collection, cursor)).items).toEqual([changed]);

    expect(refusal(await editor.put(path, { source: 'Late', version: added.version }))).toEqual([409, 'stale_version']);
    expect(refusal(await editor.delete(`${path}?version=${added.version}`))).toEqual([409, 'stale_version']);
    expect((await editor.delete(`${path}?version=${changed.version}`)).status).toBe(204);
    expect((await editor.delete(path)).status).toBe(204);
    expect((await editor.get(path)).status).toBe(404);
    expect(await synced(collection, cursor)).toMatchObject({ items: [], deleted: [record.id] });
  });

  test('a change is checked against the fields that it leaves alone', async () => {
    const { id } = (await editor.post('/editor/places', aPlace())).body;
    const change = async (fields) => refusal(await editor.put(`/editor/places/${id}`, fields));
    expect(await change({ section: 'eat' })).toEqual([422, { subcategory: 'not_in_section' }]);
    expect(await change({ lat: 48 })).toEqual([422, { lat: 'outside_qatar', lng: 'outside_qatar' }]);
    expect(await change({ active: null })).toEqual([422, { active: 'required' }]);
    expect(refusal(await editor.post('/editor/embassies', anEmbassy({ lng: 51.5 })))).toEqual([
      422,
      { lat: 'required' },
    ]);
  });

  test('a key that is taken is a field error', async () => {
    const taken = (field) => [422, { [field]: 'already_used' }];
    expect(refusal(await editor.post('/editor/embassies', anEmbassy({ country: 'de' })))).toEqual(taken('country'));
    const { id } = (await editor.post('/editor/notes', aNote())).body;
    expect(refusal(await editor.put(`/editor/notes/${id}`, { key: 'Video_Calls' }))).toEqual(taken('key'));
    expect(refusal(await editor.post('/editor/emergency', { kind: 'fire', number: '1234' }))).toEqual(taken('kind'));
  });

  test('an emergency service keeps its kind and a number', async () => {
    const [ambulance] = (await listed('emergency')).items;
    const path = `/editor/emergency/${ambulance.id}`;
    expect(refusal(await editor.put(path, { number: ' ' }))).toEqual([422, { number: 'required' }]);
    expect(refusal(await editor.put(path, { kind: 'fire' }))).toEqual([422, { kind: 'already_used' }]);
    expect(refusal(await editor.delete(path))).toEqual([409, 'service_needed']);
    expect((await editor.put(path, { number: '٩٩٩' })).body).toMatchObject({ kind: 'ambulance', number: '999' });
  });

  test('an update dated ahead is listed for editors and kept from visitors', async () => {
    const update = anUpdate({ published_at: `${inDays(3)}T09:00:00+03:00` });
    const isSynced = async () => (await synced('updates')).items.some(({ id }) => id === update.id);
    await editor.post('/editor/updates', update);
    expect((await listed('updates', 'filter=scheduled')).items.map(({ id }) => id)).toContain(update.id);
    expect(await isSynced()).toBe(false);
    await editor.put(`/editor/updates/${update.id}`, { published_at: `${inDays(-1)}T09:00:00+03:00` });
    expect(await isSynced()).toBe(true);
    await editor.put(`/editor/updates/${update.id}`, { published_at: update.published_at });
    expect(await isSynced()).toBe(false);
  });

  test('lists are searched in either language, and follow each change', async () => {
    const place = aPlace({ name_en: 'Zéphyr Chemist', name_ar: 'صيدلية الأنسام' });
    const found = async (q, collection = 'places') => (await listed(collection, `q=${encodeURIComponent(q)}`)).items;
    expect(await found('zephyr')).toEqual([]);
    await editor.post('/editor/places', place);
    for (const q of ['chem ZEPH', 'انسام صيدليه', 'صيدلية الأنس']) expect(await found(q)).toMatchObject([place]);
    await editor.delete(`/editor/places/${place.id}`);
    expect(await found('zephyr')).toEqual([]);
    for (const q of ['germany', 'ألمانيا']) expect(await found(q, 'embassies')).toMatchObject([{ country: 'DE' }]);
  });

  test('pages hold each record once', async () => {
    const ids = [];
    let page = { cursor: '' };
    while (page.cursor !== null) {
      page = await listed('places', `cursor=${page.cursor}`);
      ids.push(...page.items.map(({ id }) => id));
    }
    expect(page.total).toBeGreaterThan(50);
    expect([ids.length, new Set(ids).size]).toEqual([page.total, page.total]);
    expect(refusal(await editor.get('/editor/places?filter=stale'))).toEqual([422, { filter: 'not_a_choice' }]);
  });

  test('the overview counts what the filters list, and nothing retired', async () => {
    const overview = async () => (await editor.get('/editor/overview')).body;
    const before = await overview();
    for (const fields of [{}, { active: false }, { open_24_7: true, checked_on: inDays(-90) }]) {
      await editor.post('/editor/sim-offers', aSimOffer({ checked_on: inDays(-91), ...fields }));
      await editor.post('/editor/places', aPlace(fields));
    }
    const stale = (await listed('sim-offers', 'filter=stale')).total;
    const withoutHours = (await listed('places')).counts.no_hours;
    expect([stale, withoutHours]).toEqual([before.stale_sim_offers + 1, before.places_without_hours + 1]);
    expect(await overview()).toEqual({ ...before, stale_sim_offers: stale, places_without_hours: withoutHours });
  });

  test('an uploaded photo can be given to a place', async () => {
    const { path } = (await editor.post('/editor/photos', undefined, { form: { photo: aPhoto() } })).body;
    expect((await editor.post('/editor/places', aPlace({ photos: [path] }))).body.photos).toEqual([path]);
    expect(refusal(await editor.post('/editor/photos'))).toEqual([422, { photo: 'required' }]);
  });
}
