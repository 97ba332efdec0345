import { check } from '../common/check.js';
import { STAGED_PAGE_SIZE } from '../content/imports.js';
import { CONTENT_SCHEMAS } from '../content/schemas.js';
import { STARTER } from '../starter/index.js';
import { entryRule, RULE_SUBJECTS } from './rule.js';

const RULES = STARTER['entry-rules']();

test.each([
  ['SA', 400, 'none', null, 'within'],
  ['DE', 90, 'waiver', 90, 'within'],
  [' de ', 91, 'unknown', 90, 'too_long'],
  ['US', 60, 'waiver', 90, 'within'],
  ['GB', undefined, 'waiver', 30, 'within'],
  ['GB', 30, 'waiver', 30, 'within'],
  ['GB', 31, 'conditional', 30, 'extended'],
  ['GB', 60, 'conditional', 30, 'extended'],
  ['GB', 61, 'unknown', 30, 'too_long'],
  ['RU', 31, 'unknown', 30, 'too_long'],
  ['IN', 7, 'conditional', 30, 'within'],
  ['NG', 7, 'permit', 30, 'within'],
  ['NG', 45, 'permit', 30, 'too_long'],
  ['PK', 7, 'unknown', null, 'within'],
  ['XX', 7, 'unknown', null, 'within'],
  [undefined, 7, 'unknown', null, 'within'],
])('%s for %s days is %s', (nationality, days, kind, max_days, stay) => {
  expect(entryRule(RULES, { nationality, days })).toMatchObject({ kind, max_days, stay, others: [] });
});

test('residence and a stopover add an answer only where the nationality is not enough', () => {
  const others = (nationality) =>
    entryRule(RULES, { nationality, gccResident: true, stopover: true }).others.map(({ rule }) => rule.country);
  expect(['NG', 'IN', 'XX'].map(others)).toEqual(Array(3).fill(['GCC', 'TRANSIT']));
  expect(['GB', 'SA'].map(others)).toEqual([[], []]);
});

test('each starter rule is valid and its own, and one that states anything has its source and both languages', () => {
  for (const field of ['id', 'country']) expect(new Set(RULES.map((rule) => rule[field])).size).toBe(RULES.length);
  for (const rule of RULES) expect(check(CONTENT_SCHEMAS['entry-rules'], rule).fields).toBeUndefined();
  for (const rule of RULES.filter(({ kind }) => kind !== 'unknown')) {
    expect([rule.source, rule.url, rule.checked_on, rule.bring, rule.bring_ar]).not.toContain(undefined);
  }
});

test('every possible rule fits one staged page', () => {
  expect(RULE_SUBJECTS.length).toBeLessThanOrEqual(STAGED_PAGE_SIZE);
});
