import { PERMIT_STATES } from '#rules/permit/states.js';
import { EDITOR_EMAIL } from '../apiClient.js';
import { anApplication, aPdf, aPermitFor, REJECTION, replacePdf, setStatus } from '../permits.js';
import { inDays } from '../samples.js';

/** The specification's moves, written out apart from the rules that they check. */
const ALLOWED = [
  'owner: draft to submitted',
  'owner: draft to withdrawn',
  'owner: submitted to withdrawn',
  'editor: submitted to under_review',
  'editor: under_review to approved',
  'editor: under_review to rejected',
];
const HARMLESS_REPEATS = ['owner: submitted to submitted', 'owner: withdrawn to withdrawn'];
const OWNER_PATHS = { submitted: '/permit/submit', withdrawn: '/permit/withdraw' };

const refusal = ({ status, body }) => [status, body.error?.fields ?? body.error?.code];

export default function permitContract(api) {
  let owner;
  let editor;
  const read = async (id) => (await owner.get(`/permit/${id}`)).body;
  async function pdfOf(id) {
    const { body } = await owner.get(`/permit/${id}/pdf`);
    return Buffer.from(body.bytes ?? body).toString();
  }

  beforeAll(async () => {
    editor = await api.signInEditor();
  });
  beforeEach(async () => {
    owner = await api.signIn();
  });

  test.each(PERMIT_STATES)('every actor and every target, from %s', async (from) => {
    const stranger = await api.signIn();
    let before = await anApplication(from, owner, editor);
    for (const to of PERMIT_STATES) {
      for (const actor of ['stranger', 'owner', 'editor']) {
        const { id } = before;
        const caller = { stranger, owner, editor }[actor];
        const ownPath = actor !== 'editor' && OWNER_PATHS[to];
        const { status } = await (ownPath ? caller.post(ownPath, { id }) : setStatus(caller, id, to));
        const move = `${actor}: ${from} to ${to}`;
        const { state, events } = await read(id);
        const refusedWith = {
          stranger: ownPath ? 404 : 403,
          owner: ownPath ? 409 : 403,
          editor: from === 'draft' ? 404 : 409,
        }[actor];
        const moved = ALLOWED.includes(move);
        expect({ move, status, state, added: events.slice(before.events.length) }).toMatchObject({
          status: moved || HARMLESS_REPEATS.includes(move) ? 200 : refusedWith,
          state: moved ? to : from,
          added: moved ? [{ from_state: from, to_state: to, actor: actor === 'owner' ? 'user' : 'editor' }] : [],
        });
        if (!moved) continue;
        owner = await api.signIn();
        before = await anApplication(from, owner, editor);
      }
    }
  });

  test('a submit applies to the version that was reviewed, once', async () => {
    const { id } = await anApplication('draft', owner);
    await owner.put(`/permit/drafts/${id}`, { surname: 'Ng' });
    const submit = (version) => owner.post('/permit/submit', { id, version });
    expect(refusal(await submit(1))).toEqual([409, 'stale_version']);
    const { body } = await submit(2);
    expect(body).toMatchObject({ state: 'submitted', reference: expect.stringMatching(/^\w{4}-\w{4}$/) });
    expect((await submit(2)).body).toEqual(body);
    expect(refusal(await submit(1))).toEqual([409, 'stale_version']);
    await setStatus(editor, id, 'under_review');
    expect((await submit(2)).body).toMatchObject({ state: 'under_review', reference: body.reference });
    expect(refusal(await owner.put(`/permit/drafts/${id}`, { surname: 'Li' }))).toEqual([409, 'not_a_draft']);
  });

  test.each([
    [{ arrival_date: inDays(-1) }, { arrival_date: 'arrival_in_past' }],
    [{ passport_expiry: inDays(120) }, { passport_expiry: 'expiry_too_soon' }],
    [{ given_names: null, surname: null }, { surname: 'required' }],
  ])('a draft that is not valid today is refused on its field (%#)', async (fields, expected) => {
    const { id } = await anApplication('draft', owner, editor, fields);
    expect(refusal(await owner.post('/permit/submit', { id }))).toEqual([422, expected]);
    expect(await read(id)).toMatchObject({ state: 'draft', events: [], reference: null });
  });

  test('case 5a: an editor never sees a draft, withdrawn or not', async () => {
    const { id } = await anApplication('draft', owner);
    expect((await editor.get(`/permit/${id}`)).status).toBe(404);
    await owner.post('/permit/withdraw', { id });
    expect((await editor.get(`/permit/${id}`)).status).toBe(404);
    expect((await setStatus(editor, id, 'under_review')).status).toBe(404);
    const submittedFirst = await anApplication('withdrawn', owner);
    expect((await editor.get(`/permit/${submittedFirst.id}`)).body.email).toBe(owner.user.email);
  });

  test('only editors learn which editor acted', async () => {
    const { id, events } = await anApplication('rejected', owner, editor);
    expect(events.map((event) => event.editor_email)).toEqual([null, EDITOR_EMAIL, EDITOR_EMAIL]);
    const { items } = (await owner.get('/sync/permits')).body;
    expect(items).toEqual([await read(id)]);
    expect(items[0].reason_rejected).toBe(REJECTION);
    expect(Object.keys(items[0].events[2]).sort().join()).toBe('actor,application_id,at,from_state,id,to_state');
  });

  test('a decision needs its reason, or its number and a whole PDF, and a current view', async () => {
    const { id, version } = await anApplication('under_review', owner, editor);
    const decide = async (state, more) => refusal(await setStatus(editor, id, state, more));
    const file = (bytes) => ({ pdf: { name: 'permit.pdf', bytes } });
    expect(await decide('rejected', { reason_rejected: ' ' })).toEqual([422, { reason_rejected: 'required' }]);
    expect(await decide('approved', { permit_number: ' ' })).toEqual([422, { permit_number: 'required' }]);
    expect(await decide('approved', file(Buffer.from('<html>%%EOF')))).toEqual([422, { pdf: 'not_a_pdf' }]);
    expect(await decide('approved', file(aPdf().bytes.slice(0, 200)))).toEqual([422, { pdf: 'pdf_cut_short' }]);
    expect(await decide('approved', { version: String(version - 1) })).toEqual([409, 'stale_version']);
    const withoutFile = await editor.post(`/editor/permits/${id}/status`, { state: 'approved', permit_number: '1' });
    expect(refusal(withoutFile)).toEqual([422, { pdf: 'required' }]);
    expect(refusal(await replacePdf(editor, id, { pdf: aPdf() }))).toEqual([409, 'state_forbids']);
    expect((await read(id)).version).toBe(version);
    expect((await owner.get(`/permit/${id}/pdf`)).status).toBe(404);
  });

  test('a decision sent again under its key is applied once', async () => {
    const { id } = await anApplication('submitted', owner);
    const send = () => editor.post(`/editor/permits/${id}/status`, { state: 'under_review' }, { key: id });
    const { body } = await send();
    expect(await send()).toMatchObject({ status: 200, body });
    expect((await read(id)).events).toHaveLength(2);
  });

  test("another person's number is refused, and so is their PDF until the editor confirms it", async () => {
    const first = await anApplication('approved', await api.signIn(), editor);
    const { permit_number: number, pdf } = aPermitFor(first.id);
    const { id } = await anApplication('under_review', owner, editor);
    const naming = (code) => ({ status: 409, body: { error: { code, details: { reference: first.reference } } } });

    const retyped = { permit_number: number.toLowerCase().replace('-', ' ') };
    expect(await setStatus(editor, id, 'approved', retyped)).toMatchObject(naming('permit_number_taken'));
    expect(await setStatus(editor, id, 'approved', { pdf })).toMatchObject(naming('pdf_taken'));
    expect((await read(id)).state).toBe('under_review');
    expect((await setStatus(editor, id, 'approved', { pdf, pdf_shared_with: first.reference })).status).toBe(200);

    const renumbered = { permit_number: number, pdf: aPdf(id) };
    expect(await replacePdf(editor, id, renumbered)).toMatchObject(naming('permit_number_taken'));
    expect(await replacePdf(editor, id, { pdf })).toMatchObject(naming('pdf_taken'));
  });

  test('one person can make two journeys on one permit', async () => {
    const first = await anApplication('approved', owner, editor);
    const { id } = await anApplication('under_review', owner, editor);
    expect((await setStatus(editor, id, 'approved', aPermitFor(first.id))).status).toBe(200);
  });

  test('a replaced PDF reaches the owner, and is on the timeline', async () => {
    const { id, permit_pdf_sha256: firstDigest } = await anApplication('approved', owner, editor);
    const { cursor } = (await owner.get('/sync/permits')).body;
    expect(await pdfOf(id)).toBe(Buffer.from(aPermitFor(id).pdf.bytes).toString());
    await replacePdf(editor, id, { pdf: aPdf('Corrected') });
    const [synced] = (await owner.get(`/sync/permits?since=${cursor}`)).body.items;
    expect(synced).toMatchObject({ permit_number: aPermitFor(id).permit_number, permit_pdf_path: `/permit/${id}/pdf` });
    expect(synced.permit_pdf_sha256).not.toBe(firstDigest);
    expect(synced.events.at(-1)).toMatchObject({ from_state: 'approved', to_state: 'approved' });
    expect(await pdfOf(id)).toContain('Corrected');
  });
}
