import { mailsTo } from '#testing/mailFolder.js';
import { aFamily, anApplication, ask, attach, correct, decideEach, setStatus } from '#testing/permits.js';
import { inDays } from '#testing/samples.js';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { sendQueued } from '../services/messages/index.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let editor;
beforeAll(async () => {
  editor = await backend.signInEditor();
});

const departed = ({ id }, days) =>
  query('UPDATE permit_applications SET departure_date = $2 WHERE id = $1', [id, inDays(-days)]);

/** Moves all of an application's dates back, as if that many days had passed, and runs the job. */
async function wait({ id }, days) {
  await query(
    `UPDATE permit_applications SET departure_date = departure_date - $2::int, erase_on = erase_on - $2::int,
       touched_at = touched_at - make_interval(hours => $2::int * 24) WHERE id = $1`,
    [id, days],
  );
  await query(
    'UPDATE permit_documents SET created_at = created_at - make_interval(hours => $2::int * 24) WHERE application_id = $1',
    [id, days],
  );
  await Promise.all([JOBS.retention.run(), JOBS.retention.run()]);
}

const held = async (owner) => (await owner.get('/sync/permits')).body.items[0];

async function notices({ user }) {
  await sendQueued();
  return (await mailsTo(backend.dataDir, user.email)).filter(({ subject }) => subject.includes('erased'));
}

test("a family's details go 90 days after departure, a fortnight after one notice, and the outcome stays", async () => {
  const owner = await backend.signIn();
  const draft = await anApplication('draft', owner, editor, aFamily());
  const { id } = draft;
  const { body: document } = await attach(owner, draft);
  const { reference } = (await owner.post('/permit/submit', { id })).body;
  await ask(editor, id, ['surname']);
  await correct(owner, id, { surname: 'Ericsson' });
  await setStatus(editor, id, 'under_review');
  await decideEach(editor, draft, ['approved', 'rejected']);

  await departed(draft, 74);
  await wait(draft, 1);
  expect([(await held(owner)).erase_on, await notices(owner)]).toEqual([null, []]);
  await wait(draft, 1);
  expect((await held(owner)).erase_on).toBe(inDays(14));
  await wait(draft, 13);
  expect((await held(owner)).surname).toBe('Ericsson');
  await wait(draft, 1);

  expect(await notices(owner)).toMatchObject([{ subject: expect.stringContaining(reference) }]);
  expect(await held(owner)).toMatchObject({
    reference,
    state: 'approved',
    outcome: { granted: 3, total: 4 },
    erase_on: null,
  });
  const seen = [
    await owner.get('/me/export'),
    await editor.get(`/permit/${id}`),
    await editor.get('/editor/export/permits'),
  ];
  for (const { status, text } of seen) {
    expect([status, text]).toEqual([200, expect.stringContaining(reference)]);
    expect(text).not.toMatch(new RegExp(`Eri[ck]sson|SP000000|${draft.passport_number}|SPECIMEN|1974-08|JVBER`));
  }
  expect((await owner.get('/sync/permit-documents')).body).toMatchObject({ items: [], deleted: [document.id] });
  expect((await owner.get(`/permit/${id}/pdf`)).status).toBe(404);
  expect((await correct(owner, id, {}, { note: 'Too late' })).status).toBe(409);
  expect(await query('SELECT file_key FROM permit_applications WHERE id = $1', [id])).toEqual([{ file_key: null }]);
  for (const [q, total] of [
    ['SP0000002', 0],
    ['ericsson', 0],
    [reference, 1],
  ])
    expect((await editor.get(`/editor/permits?q=${q}`)).body.total).toBe(total);
});

test('one that is long overdue still gets its fortnight, and then no longer stands in the way', async () => {
  const owner = await backend.signIn();
  const application = await anApplication('under_review', owner, editor);
  await departed(application, 400);
  await wait(application, 0);
  expect(await held(owner)).toMatchObject({ erase_on: inDays(14), surname: application.surname });
  await wait(application, 14);
  expect(await held(owner)).toMatchObject({ state: 'withdrawn', surname: null, erased_at: expect.any(String) });
  expect((await editor.get('/editor/permits')).body.counts.waiting).toBe(0);
  await anApplication('submitted', owner);
});

test('a draft is kept by an edit or a document, and otherwise goes whole', async () => {
  const owner = await backend.signIn();
  const draft = await anApplication('draft', owner);
  for (const touch of [
    () => owner.put(`/permit/drafts/${draft.id}`, { surname: 'Kept' }),
    () => attach(owner, draft),
  ]) {
    await wait(draft, 76);
    expect((await held(owner)).erase_on).toBe(inDays(14));
    await touch();
    await wait(draft, 14);
    expect(await held(owner)).toMatchObject({ surname: 'Kept', erase_on: null });
  }
  await wait(draft, 62);
  await wait(draft, 14);
  expect((await owner.get('/sync/permits')).body).toMatchObject({ items: [], deleted: [draft.id] });
  expect(await notices(owner)).toHaveLength(3);
});

test('a longer RETENTION_DAYS withdraws a notice', async () => {
  const owner = await backend.signIn();
  const application = await anApplication('rejected', owner, editor);
  await departed(application, 80);
  await wait(application, 0);
  await backend.restart({ RETENTION_DAYS: '365' });
  await wait(application, 14);
  expect(await held(owner)).toMatchObject({ surname: application.surname, erase_on: null });
});
