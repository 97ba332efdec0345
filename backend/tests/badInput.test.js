import request from 'supertest';
import { anExpense } from '#testing/samples.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let visitor;
beforeAll(async () => {
  visitor = await backend.signIn();
});

test.each([
  ['malformed JSON', '{"email":', 400, 'malformed_json'],
  ['an oversized body', JSON.stringify({ email: 'a'.repeat(300_000) }), 413, 'too_large'],
  ['a list for a body', '[]', 422, 'invalid'],
  ['no body', '', 422, 'invalid'],
])('%s', async (_, text, status, code) => {
  const answer = await request(backend.url).post('/api/auth/code').type('json').send(text);
  expect([answer.status, answer.body.error.code]).toEqual([status, code]);
});

test.each([
  [{ note: 5 }, { note: 'wrong_type' }],
  [{ note: { a: 1 } }, { note: 'wrong_type' }],
  [{ note: 'a\0b' }, { note: 'bad_character' }],
  [{ note: '\ud800' }, { note: 'bad_character' }],
  [{ id: '1; DROP TABLE' }, { id: 'bad_id' }],
  [
    { amount: '1e3', rate_to_qar: '0' },
    { amount: 'bad_number', rate_to_qar: 'not_positive' },
  ],
  [{ spent_on: '2027-02-30' }, { spent_on: 'bad_date' }],
])('%j is refused by field', async (fields, expected) => {
  const { status, body } = await visitor.post('/expenses', anExpense(fields));
  expect([status, body.error.fields]).toEqual([422, expected]);
});

test('a bad id or address names the cause', async () => {
  expect((await visitor.delete('/expenses/12')).body.error.fields).toEqual({ id: 'bad_id' });
  expect((await visitor.delete('/expenses/%E0%A4%A')).status).toBe(400);
  expect((await visitor.get('/nothing')).body.error.code).toBe('not_found');
});

test('text that looks like SQL stays text', async () => {
  const note = "$1 $$ :id ? '); DROP TABLE expenses; --";
  const { id } = (await visitor.post('/expenses', anExpense({ note }))).body;
  expect((await visitor.put(`/expenses/${id}`, { note: `${note} $2` }, { key: note })).body.note).toBe(`${note} $2`);
});

test('the reference is made from the declarations', async () => {
  const { paths } = (await backend.guest.get('/openapi.json')).body;
  expect(paths['/expenses'].post.requestBody.content['application/json'].schema.required).toContain('rate_to_qar');
  expect((await backend.guest.get('/docs/')).text).toContain('swagger');
});
