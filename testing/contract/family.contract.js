import {
  aFamily,
  anApplication,
  aPdf,
  aPermitFor,
  ask,
  attach,
  correct,
  decide,
  decideEach,
  REJECTION,
  replacePdf,
  setStatus,
} from '../permits.js';
import { aDraft, inDays } from '../samples.js';

const refusal = ({ status, body }) => [status, body.error?.fields ?? body.error?.code];
const textOf = ({ body }) => Buffer.from(body.bytes ?? body).toString();

export default function familyContract(api) {
  let owner;
  let editor;
  const family = (state) => anApplication(state, owner, editor, aFamily());
  const read = async (id, who = owner) => (await who.get(`/permit/${id}`)).body;

  beforeAll(async () => {
    editor = await api.signInEditor();
  });
  beforeEach(async () => {
    owner = await api.signIn();
  });

  test('each traveller is checked by the same rules, and an error names the person', async () => {
    const [lars, elsa, nils] = aFamily().companions;
    const companions = [
      { ...lars, passport_number: 'l898902c3' },
      { ...elsa, passport_expiry: inDays(120) },
      { ...nils, surname: null, passport_expiry: inDays(-1) },
    ];
    const { id } = await anApplication('draft', owner, editor, { companions });
    expect(refusal(await owner.post('/permit/submit', { id }))).toEqual([
      422,
      {
        'companions.0.passport_number': 'passport_repeated',
        'companions.1.passport_expiry': 'expiry_too_soon',
        'companions.2.surname': 'required',
        'companions.2.passport_expiry': 'passport_expired',
      },
    ]);
    const put = async (list) => refusal(await owner.put(`/permit/drafts/${id}`, { companions: list }));
    expect(await put([lars, { ...elsa, date_of_birth: 'soon' }])).toEqual([
      422,
      { 'companions.1.date_of_birth': 'bad_date' },
    ]);
    expect(await put([lars, lars])).toEqual([422, { companions: 'repeated_id' }]);
    expect(await put(Array.from({ length: 11 }, () => aFamily().companions[0]))).toEqual([
      422,
      { companions: 'too_many' },
    ]);
    await put([{ ...lars, permit_number: 'SELF-ISSUED' }]);
    expect((await read(id)).companions).toEqual([lars]);
  });

  test('it is approved once everyone has an outcome and anyone a permit, and each PDF is its holder’s', async () => {
    const { id, reference, companions } = await family('under_review');
    const [lars, elsa, nils] = companions;
    expect(refusal(await setStatus(editor, id, 'approved'))).toEqual([422, { traveller_id: 'required' }]);
    await decide(editor, id, id, 'rejected');
    expect((await decide(editor, id, lars.id, 'approved')).body.state).toBe('under_review');
    expect(refusal(await decide(editor, id, lars.id, 'rejected'))).toEqual([409, 'already_decided']);
    const { permit_number: number, pdf } = aPermitFor(lars.id);
    expect(refusal(await decide(editor, id, elsa.id, 'approved', { permit_number: number }))).toEqual([
      409,
      'permit_number_taken',
    ]);
    expect(refusal(await decide(editor, id, elsa.id, 'approved', { pdf }))).toEqual([409, 'pdf_taken']);
    await decide(editor, id, elsa.id, 'approved');
    await decide(editor, id, nils.id, 'approved');
    await replacePdf(editor, id, { traveller_id: nils.id, pdf: aPdf(`Corrected ${nils.id}`) });

    const [synced] = (await owner.get('/sync/permits')).body.items;
    expect(synced).toMatchObject({ state: 'approved', permit_number: null, reason_rejected: REJECTION });
    expect(
      synced.events
        .slice(2)
        .map((event) => event.kind ?? event.to_state)
        .join(),
    ).toBe('refused,granted,granted,granted,approved,replaced');
    expect(textOf(await owner.get(synced.companions[0].permit_pdf_path))).toContain(number);
    expect(textOf(await owner.get(synced.companions[2].permit_pdf_path))).toContain('Corrected');
    expect((await owner.get(`/permit/${id}/pdf`)).status).toBe(404);

    expect((await editor.get(`/editor/permits?q=${number}`)).body.items).toMatchObject([{ id }]);
    const exported = await editor.get(`/editor/export/permits?q=${reference}`);
    const rows = (exported.text ?? textOf(exported)).trim().split('\n').slice(1);
    expect(rows.map((row) => row.split(',').slice(1, 3).join())).toEqual([
      'rejected,Anna Maria',
      'approved,Lars',
      'approved,Elsa',
      'approved,Nils',
    ]);
  });

  test('a rejection that names nobody is of all who are left', async () => {
    const first = await family('under_review');
    expect((await decideEach(editor, first, Array(4).fill('rejected'))).body.state).toBe('rejected');
    const { id } = await family('under_review');
    await decide(editor, id, id, 'approved');
    const { body } = await setStatus(editor, id, 'rejected');
    expect(body).toMatchObject({
      state: 'approved',
      reason_rejected: null,
      companions: Array(3).fill({ reason_rejected: REJECTION }),
    });
  });

  test('editors get the newest document of each kind, and only once it is handed in', async () => {
    const draft = await family('draft');
    const fileFor = async (who, { id }) => who.get(`/permit/${draft.id}/documents/${id}`);
    const file = (bytes) => ({ file: { name: 'page.jpg', bytes } });
    expect(refusal(await attach(owner, draft, file(Buffer.from('<svg/>'))))).toEqual([422, { file: 'bad_file_type' }]);
    const { body: replaced } = await attach(owner, draft);
    const { body: page } = await attach(owner, draft, file(aPdf('Newest').bytes));
    expect(page.file_type).toBe('application/pdf');
    expect((await fileFor(editor, page)).status).toBe(404);

    await owner.post('/permit/submit', { id: draft.id });
    const { body: late } = await attach(owner, draft, { kind: 'ticket' });
    expect((await read(draft.id, editor)).documents).toMatchObject([{ id: page.id }]);
    expect(textOf(await fileFor(editor, page))).toContain('Newest');
    for (const hidden of [replaced, late]) expect((await fileFor(editor, hidden)).status).toBe(404);
    expect(refusal(await owner.delete(`/permit/documents/${page.id}`))).toEqual([409, 'handed_in']);

    await correct(owner, draft.id, { ticket: late.id });
    expect((await fileFor(editor, late)).status).toBe(200);
    await owner.post('/permit/withdraw', { id: draft.id });
    expect(refusal(await attach(owner, draft))).toEqual([409, 'state_forbids']);
  });

  test('a question is answered by correcting just what it names, and the state stays', async () => {
    const { id, companions } = await family('under_review');
    const { cursor } = (await owner.get('/sync/permits')).body;
    expect(refusal(await ask(editor, id, ['companions.7.surname']))).toEqual([422, { fields: 'not_a_choice' }]);
    await ask(editor, id, ['companions.1.passport_number', 'companions.1.portrait']);
    const [asked] = (await owner.get(`/sync/permits?since=${cursor}`)).body.items;
    expect(asked).toMatchObject({ state: 'under_review', attention: 'asked' });
    const answer = (values) => correct(owner, id, values, { question_id: asked.events.at(-1).id });

    expect(refusal(await answer({ surname: 'Ng' }))).toEqual([422, { surname: 'cannot_be_corrected' }]);
    expect(refusal(await answer({}))).toEqual([422, { note: 'nothing_corrected' }]);
    for (const [path, value, code] of [
      ['companions.1.passport_number', 'SP0000002', 'passport_repeated'],
      ['companions.1.portrait', id, 'not_attached'],
    ])
      expect(refusal(await answer({ [path]: value }))).toEqual([422, { [path]: code }]);

    const { body: portrait } = await attach(owner, { id }, { kind: 'portrait', traveller_id: companions[1].id });
    await answer({ 'companions.1.passport_number': ' sp 0000009', 'companions.1.portrait': portrait.id });
    const seen = await read(id, editor);
    expect(seen).toMatchObject({ state: 'under_review', attention: 'corrected', documents: [{ id: portrait.id }] });
    expect(seen.companions[1].passport_number).toBe('SP0000009');
    expect(seen.events.at(-1).changes).toEqual([
      { field: 'companions.1.passport_number', from: 'SP0000003', to: 'SP0000009' },
      { field: 'companions.1.portrait', from: null, to: portrait.id },
    ]);
    expect(refusal(await answer({}))).toEqual([422, { question_id: 'question_closed' }]);
  });

  test('a visitor corrects unasked until the decision, and after it can only write', async () => {
    const { id } = await anApplication('under_review', owner, editor);
    expect((await correct(owner, id, { surname: 'Ericsson' })).body.surname).toBe('Ericsson');
    const later = { arrival_date: inDays(800), departure_date: inDays(805) };
    expect(refusal(await correct(owner, id, later))).toEqual([422, { passport_expiry: 'expiry_too_soon' }]);
    expect((await setStatus(editor, id, 'approved')).body.attention).toBeNull();
    expect(refusal(await correct(owner, id, { surname: 'Ng' }))).toEqual([422, { surname: 'cannot_be_corrected' }]);
    expect((await correct(owner, id, {}, { note: 'The PDF misspells me.' })).body).toMatchObject({
      state: 'approved',
      attention: 'corrected',
    });
    expect(refusal(await ask(editor, id, ['surname']))).toEqual([409, 'state_forbids']);
  });

  test('an edit that waited offline gives way to a later one of the same answer, and to nothing else', async () => {
    const draft = aDraft(aFamily());
    const [lars, elsa, nils] = draft.companions;
    const [added] = aFamily().companions;
    await owner.post('/permit/drafts', draft);
    const edit = async (values, age_ms) =>
      (await owner.put(`/permit/drafts/${draft.id}`, { ...values, was: draft, age_ms })).body;
    await edit({ surname: 'Newer', companions: [{ ...lars, given_names: 'Newer' }, elsa, nils, added] }, 1000);
    const older = { given_names: 'Older', surname: 'Older' };
    expect(await edit({ ...older, companions: [{ ...lars, ...older }, elsa] }, 60_000)).toMatchObject({
      given_names: 'Older',
      surname: 'Newer',
      companions: [{ given_names: 'Newer', surname: 'Older' }, elsa, added],
    });
    expect((await edit({ surname: 'Newest' }, 0)).surname).toBe('Newest');
  });
}
