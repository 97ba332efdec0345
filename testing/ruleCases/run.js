// Calls the rules and writes down their answers as plain JSON.
//
// A recipe says how to call a function: a list with a maker for each argument, or `(theFunction) => answer`.
// Constants and schemas need none.
import { isSchema } from 'yup';
import { check } from '#rules/common/check.js';
import { PHOTO_PATH } from '#rules/content/fields.js';
import common from './common.cases.js';
import days from './days.cases.js';
import guide from './guide.cases.js';
import { anyDate, below, pick, point, reseed, TODAY, TYPED, UUID } from './inputs.js';
import journey from './journey.cases.js';
import streets from './streets.cases.js';
import transit from './transit.cases.js';
import visitor from './visitor.cases.js';

// The app gives Hermes this too. The calendar library draws ids with it, which are then replaced.
globalThis.crypto ??= { getRandomValues: (bytes) => bytes };

const RECIPES = { ...common, ...days, ...guide, ...journey, ...streets, ...transit, ...visitor };
const CALLS = 12;
const DEEPEST = 7;
const MOST_REPAIRS = 120;

const HOURS = { sun: ['09:00', '24:00'] };
const VALUES = [
  ...Object.values(TYPED).flat(),
  ...[undefined, null, '', true, 1, 25.3, 51.5, 1e21, '09:30', '123456', 'l898902c3', '\ud800', UUID, [UUID], HOURS],
  ...['ExpoPushToken[a]', [PHOTO_PATH + UUID], [{ from: TODAY, to: TODAY, hours: HOURS }], { size: 1e9 }],
];

function valueFor(name, field, turn) {
  const { oneOf = [], meta } = field.describe();
  if (oneOf.length && below(4)) return pick(oneOf);
  if (meta?.format === 'coordinate' && below(4)) return point()[name];
  if (meta?.format === 'date' && below(4)) return anyDate();
  return meta?.format === 'uuid' && below(4) ? UUID : VALUES[(turn + 7 * name.length) % VALUES.length];
}

/** Fills a form at random and then redraws its wrong fields, so that a schema is seen to refuse and to accept. */
function verdictsOf(schema) {
  const verdict = (input) => check(schema, input, { today: TODAY });
  if (!schema.fields) return VALUES.map(verdict);
  const input = {};
  const verdicts = [];
  const first = below(VALUES.length);
  let wrong = Object.keys(schema.fields);
  while (wrong.length && verdicts.length < MOST_REPAIRS) {
    for (const name of wrong) input[name] = valueFor(name, schema.fields[name], first + verdicts.length);
    verdicts.push(verdict({ ...input }));
    wrong = Object.keys(verdicts[verdicts.length - 1].fields ?? {}).map((path) => path.split(/[.[]/)[0]);
  }
  return verdicts;
}

function plain(value, seen = new Set(), depth = 0) {
  if (value === undefined || (typeof value === 'number' && !Number.isFinite(value))) return `(${value})`;
  if (typeof value === 'function') return '(function)';
  // Hermes prints half of a surrogate pair as a replacement character.
  if (typeof value === 'string') return value.replace(/[\ud800-\udfff]/g, (half) => `\\${half.charCodeAt(0)}`);
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof Date) return value.toISOString();
  // A timetable's stops and patterns refer to each other.
  if (seen.has(value) || depth > DEEPEST) return '(object)';
  seen.add(value);
  const inner = (part) => plain(part, seen, depth + 1);
  if (isSchema(value)) return inner(verdictsOf(value));
  if (value[Symbol.iterator]) return Array.from(value, inner);
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, inner(part)]));
}

function callsOf(rule, recipe) {
  const answers = [];
  while (answers.length < CALLS) {
    const answer = Array.isArray(recipe) ? rule(...recipe.map((make) => make())) : recipe(rule);
    answers.push(plain(answer));
    if (isSchema(answer)) break;
  }
  return answers;
}

/** From `{file: its exports}`: `answers` by 'file name', the functions with no recipe, and those that threw. */
export function runRules(modules) {
  const found = { answers: {}, withoutRecipe: [], threw: [] };
  for (const [file, exported] of Object.entries(modules)) {
    for (const name of Object.keys(exported).sort()) {
      const [key, value, recipe] = [`${file} ${name}`, exported[name], RECIPES[file]?.[name]];
      reseed(key);
      try {
        if (recipe) found.answers[key] = callsOf(value, recipe);
        else if (typeof value === 'function') found.withoutRecipe.push(key);
        else found.answers[key] = plain(value);
      } catch (error) {
        found.threw.push(`${key}: ${error}`);
      }
    }
  }
  return found;
}
