import { parse } from 'csv-parse/sync';
import { v4 as uuid } from 'uuid';
import { travellersOf } from '#rules/permit/travellers.js';
import { aFamily, anApplication, anIssuedPermit, aPdf, attach, decide, setStatus } from '../permits.js';
import { unzip } from '../unzip.js';

export default function permitDeskContract(api) {
  let editor;
  beforeAll(async () => (editor = await api.signInEditor()));
  const apply = async (state, fields) => anApplication(state, await api.signIn(), editor, fields);
  const match = async (pdf) => (await editor.post('/editor/permits/match', undefined, { form: { pdf } })).body;
  const family = (prefix) => ({
    passport_number: `${prefix}000001`,
    companions: aFamily().companions.map((one, at) => ({ ...one, passport_number: `${prefix}00000${at + 2}` })),
  });

  test('many are taken to review, once, and those that cannot be are named', async () => {
    const [sent, started, withdrawn, draft] = [
      await apply('submitted'),
      await apply('under_review'),
      await apply('withdrawn'),
      await apply('draft'),
    ];
    const ids = [withdrawn.id, sent.id, started.id, draft.id, sent.id];
    for (const _ of ['first', 'again'])
      expect((await editor.post('/editor/permits/review', { ids })).body).toEqual({
        taken: [sent.id, started.id],
        left: [
          { id: withdrawn.id, code: 'state_forbids' },
          { id: draft.id, code: 'not_found' },
        ],
      });
    const { events } = (await editor.get(`/permit/${sent.id}`)).body;
    expect(events.filter((event) => event.to_state === 'under_review')).toMatchObject([
      { editor_email: editor.user.email },
    ]);
  });

  test('the zip has a safe row and a folder for each traveller, with only what was handed in', async () => {
    const owner = await api.signIn();
    const draft = await anApplication('draft', owner, editor, { ...family('ZP'), stay_address: '=1+1' });
    const [page, booking] = [aPdf('Page of Lars'), aPdf('Booking')];
    await attach(owner, draft, { traveller_id: draft.companions[0].id, file: page });
    await attach(owner, draft, { kind: 'booking', file: booking });
    const { reference } = (await owner.post('/permit/submit', { id: draft.id })).body;
    await attach(owner, draft, { kind: 'ticket' });
    const alone = await apply('under_review', { passport_number: '012345678' });

    const { body } = await editor.post('/editor/permits/archive', { ids: [draft.id, alone.id] }, { binary: true });
    const files = await unzip(body.bytes ?? body);
    const folders = [1, 2, 3, 4].map((n) => `${reference}-${n}-ZP00000${n}`);
    expect(Object.keys(files).sort()).toEqual(
      [
        'travellers.csv',
        `${alone.reference}-1-012345678/`,
        `${folders[1]}/passport_page.pdf`,
        ...folders.flatMap((folder) => [`${folder}/`, `${folder}/booking.pdf`]),
      ].sort(),
    );
    expect([...files[`${folders[1]}/passport_page.pdf`]]).toEqual([...page.bytes]);
    expect(parse(files['travellers.csv'], { bom: true, columns: true })).toMatchObject([
      { folder: folders[0], stay_address: "'=1+1", documents: 'booking' },
      { folder: folders[1], given_names: 'Lars', documents: 'passport_page booking' },
      { folder: folders[2] },
      { folder: folders[3] },
      { passport_number: "'012345678", documents: '' },
    ]);
  });

  test('no zip is made with a withdrawn application or a draft in it', async () => {
    const { id, reference } = await apply('withdrawn');
    expect((await editor.post('/editor/permits/archive', { ids: [id] })).body.error).toMatchObject({
      code: 'not_for_authority',
      details: { id, reference },
    });
    expect((await editor.post('/editor/permits/archive', { ids: [(await apply('draft')).id] })).status).toBe(404);
  });

  test('a PDF is matched to the one waiting traveller whose passport it names, and nothing changes', async () => {
    const application = await apply('under_review', family('MT'));
    const [anna, lars, elsa] = travellersOf(application);
    const { pdf, permit_number } = anIssuedPermit(lars);
    const references = [application.reference];
    expect(await match(pdf)).toMatchObject({
      application: { id: application.id, version: application.version, state: 'under_review' },
      traveller: { id: lars.id, given_names: 'Lars', passport_number: 'MT000002' },
      permit_number,
      doubt: null,
    });
    expect((await editor.get(`/permit/${application.id}`)).body.version).toBe(application.version);

    expect(await match(aPdf('Passport MT000003\nGuardian MT000001'))).toEqual({
      left: 'several_travellers',
      references,
    });
    expect(await match(aPdf('Passport MT000009'))).toEqual({ left: 'no_traveller' });
    expect(await match(aPdf(''))).toEqual({ left: 'no_text' });
    expect((await match({ name: 'a.pdf', bytes: [1, 2, 3] })).error.fields).toEqual({ pdf: 'not_a_pdf' });
    await decide(editor, application.id, lars.id, 'rejected');
    expect(await match(pdf)).toEqual({ left: 'not_waiting', references });

    await apply('draft', { passport_number: anna.passport_number });
    expect((await match(anIssuedPermit(anna).pdf)).traveller.id).toBe(anna.id);
    const twin = await apply('under_review', { passport_number: elsa.passport_number });
    expect((await match(anIssuedPermit(elsa).pdf)).left).toBe('several_travellers');
    await setStatus(editor, twin.id, 'rejected');
    expect((await match(anIssuedPermit(elsa).pdf)).traveller.id).toBe(elsa.id);
  });

  test('a note is for editors, is added once, and leaves the application as it is', async () => {
    const owner = await api.signIn();
    const application = await anApplication('submitted', owner);
    const [path, note] = [`/editor/permits/${application.id}/notes`, { id: uuid(), text: 'Rang the hotel\nلا حجز' }];
    await editor.post(path, note);
    await editor.post(path, note);
    expect((await editor.get(path)).body.items).toEqual([
      { ...note, at: expect.any(String), editor_email: editor.user.email },
    ]);
    expect((await owner.get(`/permit/${application.id}`)).body).toEqual(application);
    expect((await editor.delete(`${path}/${note.id}`)).status).toBe(204);
    expect((await editor.get(path)).body.items).toEqual([]);
  });

  test('a saved reason needs both languages, and can be changed and deleted', async () => {
    const id = uuid();
    const path = `/editor/rejection-reasons/${id}`;
    const saved = async () => (await editor.get('/editor/rejection-reasons')).body.items;
    expect((await editor.put(path, { text_en: 'No' })).body.error.fields).toEqual({ text_ar: 'required' });
    await editor.put(path, { text_en: 'No', text_ar: 'لا' });
    await editor.put(path, { text_en: 'No booking', text_ar: 'لا حجز' });
    expect(await saved()).toEqual([{ id, text_en: 'No booking', text_ar: 'لا حجز' }]);
    await editor.delete(path);
    expect(await saved()).toEqual([]);
  });
}
