import { parse } from 'csv-parse/sync';
import { addApplications } from '#testing/manyApplications.js';
import { setStatus } from '#testing/permits.js';
import { inTransaction, query } from '../database/queries.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let editor;
const list = async (search) => (await editor.get(`/editor/permits?${new URLSearchParams(search)}`)).body;
const referencesOf = (rows) => rows.map(({ reference }) => reference);
const inDatabase = async (rest) => referencesOf(await query(`SELECT reference FROM permit_applications ${rest}`));

beforeAll(async () => {
  editor = await backend.signInEditor();
  await addApplications(1, 1100);
});

test.each([
  [{ state: 'rejected' }, "WHERE state = 'rejected' ORDER BY submitted_at DESC, id DESC"],
  [{ state: 'waiting', order: 'arrival' }, "WHERE state IN ('submitted', 'under_review') ORDER BY arrival_date, id"],
  [{ q: 'nguyen', order: 'waiting' }, "WHERE reference LIKE '%2' ORDER BY submitted_at, id"],
])('the pages of %j hold each application once, in order, through ties', async (search, sql) => {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list({ ...search, cursor });
    rows.push(...page.items);
    cursor = page.cursor;
  }
  expect(referencesOf(rows)).toEqual(await inDatabase(sql));
});

test('dealing with the first page does not skip any of the second', async () => {
  const { items, cursor } = await list({ state: 'submitted' });
  const second = await list({ state: 'submitted', cursor });
  await Promise.all(items.map(({ id }) => setStatus(editor, id, 'under_review')));
  expect(await list({ state: 'submitted', cursor })).toMatchObject({ items: second.items, total: second.total - 25 });
});

test('an export longer than one batch is whole, with one header', async () => {
  const { text, headers } = await editor.get('/editor/export/permits?order=waiting');
  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': expect.stringMatching(/^attachment; filename="?permits-all-/),
    'cache-control': 'no-store',
  });
  expect(referencesOf(parse(text, { bom: true, columns: true }))).toEqual(
    await inDatabase('ORDER BY submitted_at, id'),
  );
});

test('the counts follow simultaneous decisions and deleted accounts', async () => {
  const { items, counts: before } = await list({ state: 'under_review' });
  await Promise.all(items.flatMap(({ id }) => ['approved', 'rejected'].map((state) => setStatus(editor, id, state))));
  expect((await list({})).counts).toMatchObject({ all: 1100, under_review: before.under_review - 25 });
  await inTransaction(async () => {
    await query("SET LOCAL sync.paused = 'on'");
    await query("DELETE FROM users WHERE email LIKE 'applicant7%'");
  });
  expect((await list({})).counts.all).toBe(1100 - 111);
});
