// A key is used where the source has it whole in quotes, or has a template that starts with its group: `group.${…}`.
// A code under `errors` is used where the rules, the backend or the app has it in quotes.
import fs from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');
const STRINGS = path.join(ROOT, 'mobile/src/i18n/strings');

const filesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js') && !/\.test\.js$|^tests/.test(name))
    .map((name) => path.join(folder, name));
const sourceOf = (folder) =>
  filesIn(path.join(ROOT, folder))
    .filter((file) => !file.startsWith(STRINGS))
    .map((file) => fs.readFileSync(file, 'utf8'))
    .join('\n');

const flatten = (table, prefix = '') =>
  Object.entries(table).flatMap(([key, entry]) =>
    Array.isArray(entry) ? [[prefix + key, entry]] : flatten(entry, `${prefix}${key}.`),
  );

const entries = filesIn(STRINGS).flatMap((file) => flatten(require(file).default ?? {}));
const keys = entries.map(([key]) => key);
const app = sourceOf('mobile/src');
const everywhere = [app, sourceOf('rules'), sourceOf('backend')].join('\n');
const groups = [...new Set(keys.map((key) => key.split('.')[0]))].join('|');
const matches = (source, pattern) => [...new Set([...source.matchAll(pattern)].map((match) => match[1]))];
const wholeKeys = matches(app, new RegExp(`['"]((?:${groups})\\.[\\w.-]+)['"]`, 'g')).filter(
  (key) => !/\.(js|json|pdf|ics|csv)$/.test(key),
);
const prefixes = matches(app, new RegExp(`\`((?:${groups})\\.[\\w.-]*)\\$\\{`, 'g'));

test('no string is missing', () => {
  const asked = [...wholeKeys, ...matches(app, /\bt\(\s*'([^']+)'/g)];
  expect(asked.filter((key) => !keys.includes(key))).toEqual([]);
  expect(prefixes.filter((prefix) => !keys.some((key) => key.startsWith(prefix)))).toEqual([]);
});

test('no string is unused or given twice', () => {
  const isUsed = (key) =>
    wholeKeys.includes(key) ||
    (key.startsWith('errors.')
      ? everywhere.includes(`'${key.slice(7)}'`)
      : prefixes.some((prefix) => key.startsWith(prefix)));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every string has both languages, with the same values and every plural form', () => {
  const values = (text) =>
    matches(JSON.stringify(text), /{{(\w+)}}/g)
      .filter((name) => name !== 'count')
      .sort()
      .join();
  const forms = (text) => (typeof text === 'string' ? 'plain' : Object.keys(text).sort().join());
  const isWhole = ([en, ar]) =>
    en &&
    ar &&
    values(en) === values(ar) &&
    ['plain plain', 'one,other few,many,one,other,two,zero'].includes(`${forms(en)} ${forms(ar)}`);
  expect(entries.filter(([, entry]) => !isWhole(entry)).map(([key]) => key)).toEqual([]);
});
