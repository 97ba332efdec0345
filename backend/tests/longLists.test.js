import { randomUUID } from 'node:crypto';
import { check } from '#rules/common/check.js';
import { list, number, record, rule } from '#rules/common/fields.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();

test('the items of a list that is too long are not looked at', () => {
  let looks = 0;
  const schema = record({
    ids: list(
      rule(number(), 'wrong', () => ++looks),
      3,
    ).required(),
  });
  expect([check(schema, { ids: [1, 2, 3, 4] }).fields, looks]).toEqual([{ ids: 'too_many' }, 0]);
  expect([check(schema, { ids: [1, '2', 3] }).value, looks]).toEqual([{ ids: [1, 2, 3] }, 3]);
});

test("a day's order gets one error for 120,000 ids, and a hundred for 1,000 wrong ones", async () => {
  const visitor = await backend.signIn();
  const order = (count) => visitor.put(`/trips/${randomUUID()}/days/2027-03-10/order`, { ids: Array(count).fill(0) });
  expect((await order(120_000).expect(422)).body.error.fields).toEqual({ ids: 'too_many' });
  expect(Object.keys((await order(1000).expect(422)).body.error.fields)).toHaveLength(100);
});

test('80,000 empty special hours get one error', async () => {
  const editor = await backend.signIn('editor@example.test');
  const { body } = await editor.put(`/editor/places/${randomUUID()}`, { special_hours: Array(80_000).fill({}) });
  expect(body.error.fields).toEqual({ special_hours: 'too_many' });
});

test('every list that a route takes has a limit', async () => {
  const unlimited = [];
  JSON.stringify((await backend.guest.get('/openapi.json')).body, (name, schema) => {
    if ([schema?.type].flat().includes('array') && !schema.maxItems) unlimited.push(name);
    return schema;
  });
  expect(unlimited).toEqual([]);
});
