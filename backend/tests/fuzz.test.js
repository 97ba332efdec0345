// Every route of the API reference, with inputs that fit its schema but for a field or two, and some that fit nothing.
import fc from 'fast-check';
import { makeVisit, recordsOf, SMALL_PDF } from '#testing/visit.js';
import { PUBLIC_COLLECTIONS } from '#rules/sync/collections.js';
import { describeApi } from '../routes/openapi.js';
import { loadRoutes } from '../routes/router.js';
import { useBackend } from './support/useBackend.js';

const RUNS = Number(process.env.FUZZ_RUNS ?? 20);
const COLLEAGUE = 'colleague@example.test';
const backend = useBackend(() => ({ EDITOR_EMAILS: `editor@example.test,${COLLEAGUE}` }));
const operations = Object.entries(describeApi(await loadRoutes()).paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [method, path, operation]),
);

const nasty = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '_',
    '\\',
    "'",
    '$1',
    '=1+1',
    '<script>',
    '__proto__',
    'constructor',
    '-1',
    '1e999',
    '9'.repeat(30),
    '0000-00-00',
    '2027-02-30',
    '9999-12-31',
    '24:00',
    '١٢٫٥',
    'x'.repeat(3000),
    0,
    -1,
    0.5,
    2 ** 31,
    1e308,
    true,
    null,
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const BY_FORMAT = {
  date: ['2027-03-10', '2199-12-31', '1900-01-01'],
  'date-time': ['2027-03-10T10:00:00Z', '2199-12-31T23:59+14:00'],
  email: ['someone@example.test'],
  uri: ['https://example.test/'],
  decimal: ['1', '0.00000000000000000001', '999999999999.99'],
};

let editor;
let ids;
const known = fc.nat().map((n) => ids[n % ids.length]);

function fitting({
  type,
  enum: choices,
  format,
  pattern,
  properties,
  required = [],
  items,
  minimum = 25,
  maximum = 52,
}) {
  const [kind] = [type].flat();
  if (choices) return fc.constantFrom(...choices);
  if (format === 'uuid') return fc.oneof(known, fc.uuid());
  if (BY_FORMAT[format]) return fc.constantFrom(...BY_FORMAT[format]);
  if (pattern) return fc.constantFrom('00:00', '23:59');
  if (format === 'binary')
    return fc.oneof(fc.constant(SMALL_PDF), fc.uint8Array()).map((bytes) => ({ name: 'ملف.csv', bytes }));
  if (kind === 'boolean') return fc.boolean();
  if (kind === 'integer' || kind === 'number') return fc.constantFrom(minimum, maximum, 25.3, 51.5, 1);
  if (kind === 'array') return fc.array(fitting(items ?? {}), { maxLength: 3 });
  if (!properties) return fc.constantFrom('Doha', 'الدوحة', '999');
  return fc.record(Object.fromEntries(Object.entries(properties).map(([name, field]) => [name, fitting(field)])), {
    requiredKeys: required,
  });
}

function spoilt(schema) {
  const names = Object.keys(schema.properties ?? {});
  if (!names.length) return fc.constant({});
  const faults = fc.array(fc.tuple(fc.constantFrom(...names), nasty), { maxLength: 2 });
  return fc.tuple(fitting(schema), faults).map(([value, changes]) => ({ ...value, ...Object.fromEntries(changes) }));
}

function parameters({ parameters: all }, place) {
  const chosen = all.filter((parameter) => parameter.in === place);
  const required = chosen.filter((parameter) => parameter.required).map(({ name }) => name);
  return spoilt({ properties: Object.fromEntries(chosen.map(({ name, schema }) => [name, schema])), required });
}

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

function payload({ requestBody }) {
  const { 'application/json': json, 'multipart/form-data': multipart } = requestBody?.content ?? {};
  return fc.oneof(
    ...(json ? [spoilt(json.schema).map((body) => ({ body }))] : []),
    ...(multipart
      ? [
          spoilt(multipart.schema).map((form) => ({
            form: mapValues(form, (value) => (value?.bytes ? value : asText(value))),
          })),
        ]
      : []),
    ...(requestBody ? [] : [fc.constant({})]),
  );
}

beforeAll(async () => {
  editor = await backend.signInEditor();
  // An editor cannot decide their own application, so the caller has one of their own and somebody else's.
  await makeVisit({ visitor: editor, editor: await backend.signIn(COLLEAGUE) });
  const othersPermit = await makeVisit({ visitor: await backend.signIn(), editor });
  const content = await Promise.all(
    PUBLIC_COLLECTIONS.map(async (collection) => (await editor.get(`/sync/${collection}`)).body.items[0]),
  );
  ids = [...Object.values(await recordsOf(editor)).flat(), ...content].map(({ id }) => id).concat(othersPermit);
});

test.each(operations)('%s %s', (method, path, operation) =>
  fc.assert(
    fc.asyncProperty(
      parameters(operation, 'path'),
      parameters(operation, 'query'),
      payload(operation),
      async (params, query, { body, form }) => {
        const caller = path === '/auth/logout' ? await backend.signIn() : editor;
        const address = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(asText(params[name] ?? '')));
        const answer = await caller[method](`${address}?${new URLSearchParams(mapValues(query, asText))}`, body, {
          form,
        }).timeout(30_000);
        expect(answer.status).toBeLessThan(500);
        // A page that a person opens says in its own words that it is gone.
        const isPage = answer.type === 'text/html' && JSON.stringify(operation.responses).includes('text/html');
        if (answer.status >= 400 && !isPage)
          expect(answer.body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      },
    ),
    { seed: 10, numRuns: RUNS, endOnFailure: true },
  ),
);
