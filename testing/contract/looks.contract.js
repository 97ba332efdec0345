import { aFamily, anApplication, ask, setStatus } from '../permits.js';

export default function looksContract(api) {
  let editor;
  beforeAll(async () => {
    editor = await api.signInEditor();
  });
  const search = async (path, query) => (await editor.get(`${path}?${new URLSearchParams(query)}`)).body.items;

  test('each view, download, export and decision is recorded, and its owner sees when, but not who', async () => {
    const owner = await api.signIn();
    const { id, reference } = await anApplication('approved', owner, editor, { surname: 'Looked' });
    for (const person of [owner, editor, editor]) await person.get(`/permit/${id}`);
    for (const person of [owner, editor]) await person.get(`/permit/${id}/pdf`);
    await editor.get(`/editor/export/permits?q=${reference}`);
    const actions = ['exported', 'downloaded', 'viewed', 'viewed', 'approved', 'under_review'];
    const all = actions.map((action) => ({ action, reference, application_id: id, editor_email: editor.user.email }));
    for (const q of [reference, 'looked', owner.user.email])
      expect(await search('/editor/looks', { q })).toMatchObject(all);
    expect(await search('/editor/looks', { q: reference, action: 'decided' })).toMatchObject(all.slice(4));
    const byEditor = await search('/editor/looks', { q: editor.user.email });
    expect(byEditor.slice(0, 6)).toMatchObject(all);
    expect(await search('/editor/looks', { q: reference, cursor: byEditor[1].id })).toMatchObject(all.slice(2));

    const at = expect.any(String);
    expect((await owner.get(`/permit/${id}/looks`)).body.items).toEqual([
      { action: 'exported', at, times: 1 },
      { action: 'downloaded', at, times: 1 },
      { action: 'viewed', at, times: 2 },
    ]);
  });

  test('an editor cannot deal with their own application', async () => {
    const { id } = await anApplication('submitted', editor);
    for (const { status, body } of [await setStatus(editor, id, 'under_review'), await ask(editor, id, ['surname'])])
      expect([status, body.error.code]).toEqual([403, 'own_application']);
    expect((await editor.post('/permit/withdraw', { id })).body.state).toBe('withdrawn');
  });

  test('an application is found by email or by a companion, and marked where a passport is in another that waits', async () => {
    const [first, second] = [await api.signIn(), await api.signIn()];
    const companion = { ...aFamily().companions[0], surname: 'Twofold', passport_number: 'TW0000002' };
    const family = await anApplication('submitted', first, editor, {
      passport_number: 'TW0000001',
      companions: [companion],
    });
    const alone = await anApplication('submitted', second, editor, { passport_number: 'TW0000002' });
    const mark = [{ id: alone.id, reference: alone.reference, traveller_id: companion.id }];
    for (const q of [first.user.email.toUpperCase(), 'lars twof'])
      expect(await search('/editor/permits', { q })).toMatchObject([{ id: family.id, same_passport: mark }]);
    expect(await search('/editor/permits', { q: 'TW0000002' })).toHaveLength(2);
    expect((await editor.get(`/permit/${family.id}`)).body.same_passport).toEqual(mark);
    await second.post('/permit/withdraw', { id: alone.id });
    expect((await editor.get(`/permit/${family.id}`)).body.same_passport).toEqual([]);
  });
}
