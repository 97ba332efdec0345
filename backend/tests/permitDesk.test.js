import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { v4 as uuid } from 'uuid';
import { aFamily, anApplication, anIssuedPermit, aPdf, attach } from '#testing/permits.js';
import { unzip } from '#testing/unzip.js';
import { query } from '../database/queries.js';
import { archiveOf } from '../services/permitDesk/selected.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let editor;
beforeAll(async () => (editor = await backend.signInEditor()));
const match = async (pdf) => (await editor.post('/editor/permits/match', undefined, { form: { pdf } })).body;

test('a note is sealed, and is not in what the applicant syncs or exports', async () => {
  const owner = await backend.signIn();
  const { id } = await anApplication('submitted', owner);
  await editor.post(`/editor/permits/${id}/notes`, { id: uuid(), text: 'Doubtful booking' }, { key: uuid() });
  const [{ sealed }] = await query('SELECT sealed FROM permit_notes');
  const [synced, exported] = [await owner.get('/sync/permits'), await owner.get('/me/export')];
  expect([synced.status, exported.status]).toEqual([200, 200]);
  const kept = JSON.stringify(await query('SELECT answer FROM idempotency_keys'));
  expect(sealed.toString() + synced.text + exported.text + kept).not.toContain('Doubtful');
});

test('an editor neither reviews, matches nor reads the notes of their own application', async () => {
  const own = await anApplication('submitted', editor, undefined, { passport_number: 'OW000001' });
  expect((await editor.post('/editor/permits/review', { ids: [own.id] })).body).toEqual({
    taken: [],
    left: [{ id: own.id, code: 'own_application' }],
  });
  expect((await match(anIssuedPermit(own).pdf)).left).toBe('your_own');
  expect((await editor.get(`/editor/permits/${own.id}/notes`)).status).toBe(403);
});

test('a zip and a match are recorded', async () => {
  const application = await anApplication('submitted', await backend.signIn(), editor, { passport_number: 'RC000001' });
  await editor.post('/editor/permits/archive', { ids: [application.id] }, { binary: true });
  await match(anIssuedPermit(application).pdf);
  const looks = await query('SELECT action FROM permit_looks WHERE application_id = $1 ORDER BY at', [application.id]);
  expect(looks).toEqual([{ action: 'exported' }, { action: 'viewed' }]);
});

test('a zip reads a document only when the download reaches it, and fails if it has gone', async () => {
  const owner = await backend.signIn();
  const draft = await anApplication('draft', owner, editor, aFamily());
  const file = aPdf('x'.repeat(2 ** 20));
  await attach(owner, draft, { kind: 'booking', file });
  await owner.post('/permit/submit', { id: draft.id });
  const whole = await unzip(await buffer(await archiveOf(editor.user, [draft.id])));
  expect(Object.values(whole).filter((content) => content.equals(file.bytes))).toHaveLength(4);

  const zip = await archiveOf(editor.user, [draft.id]);
  await once(zip, 'readable');
  for (const _ of Array(10)) await owner.get('/me');
  expect(zip.readableLength + zip.writableLength).toBeLessThan(2 ** 19);
  await query('DELETE FROM permit_documents WHERE application_id = $1', [draft.id]);
  await expect(buffer(zip)).rejects.toMatchObject({ code: 'not_found' });
});

test('a damaged PDF is left, and the next is still read', async () => {
  expect(await match({ name: 'a.pdf', bytes: Buffer.from('%PDF-1.4 nothing %%EOF') })).toEqual({ left: 'unreadable' });
  expect(await match(aPdf('Passport ZZ999999'))).toEqual({ left: 'no_traveller' });
});
