// Every export of rules/ on seeded inputs, on Node and on the phone's engine. A new function needs a recipe in
// testing/ruleCases/.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { hermesRuns, onHermes } from '../testing/hermes.js';

const RULES = fileURLToPath(new URL('.', import.meta.url));
const RUNNER = path.join(RULES, '../testing/ruleCases/run.js');

let folder;
let entry;
let onNode;

beforeAll(async () => {
  // index.js only names again what other files export.
  const files = (await fs.readdir(RULES, { recursive: true }))
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => file.endsWith('.js') && !/\.test\.js$|^index\.js$|^node_modules/.test(file))
    .sort();
  const source = [
    `import { runRules } from ${JSON.stringify(RUNNER)};`,
    ...files.map((file, index) => `import * as m${index} from ${JSON.stringify(path.join(RULES, file))};`),
    `export default () => runRules({${files.map((file, index) => `'${file}': m${index}`)}});`,
  ];
  folder = await fs.mkdtemp(path.join(os.tmpdir(), 'rules-'));
  entry = pathToFileURL(path.join(folder, 'entry.mjs'));
  await fs.writeFile(entry, source.join('\n'));
  onNode = JSON.parse(JSON.stringify((await import(entry.href)).default()));
});

afterAll(() => fs.rm(folder, { recursive: true }));

/** The engines' sines and logarithms may differ in their last digits. */
const isClose = (a, b) => typeof a === 'number' && typeof b === 'number' && Math.abs(a - b) < 1e-9;
const isBranch = (value) => typeof value === 'object' && value !== null;

/** The first place at which two answers differ, as a list of at most one. */
function difference(node, hermes, at) {
  if (!isBranch(node) || !isBranch(hermes))
    return node === hermes || isClose(node, hermes) ? [] : [{ at, node, hermes }];
  return Object.keys({ ...node, ...hermes })
    .flatMap((key) => difference(node[key], hermes[key], `${at}.${key}`))
    .slice(0, 1);
}

test('every export of rules/ is exercised', () => {
  expect(onNode.withoutRecipe).toEqual([]);
  expect(onNode.threw).toEqual([]);
  expect(onNode.answers['common/dates.js addDays']).toContainEqual(expect.stringMatching(/^\d{4}-/));
});

(hermesRuns ? test : test.skip)('Hermes gives the same answers as Node (it runs on x64 only)', async () => {
  const { answers, threw } = await onHermes(entry);
  expect(threw).toEqual([]);
  expect(Object.entries(onNode.answers).flatMap(([name, node]) => difference(node, answers[name], name))).toEqual([]);
});
