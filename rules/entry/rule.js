// Whether a visitor needs a permit. Editors keep one rule for each nationality, and one each for GROUPS.
import { NATIONALITIES } from '../common/countries.js';

/** No visa at all; a waiver on arrival; a waiver on conditions; a permit in advance; ask the official portal. */
export const ENTRY_KINDS = ['none', 'waiver', 'conditional', 'permit', 'unknown'];
export const GROUPS = { gccResident: 'GCC', stopover: 'TRANSIT' };
/** Without the uninhabited territories, so that all the rules fit one staged page of an import. */
export const RULE_SUBJECTS = [
  ...NATIONALITIES.filter((code) => !['AQ', 'BV', 'HM'].includes(code)),
  ...Object.values(GROUPS),
];
export const MAX_STAY_DAYS = 999;

function applied(rule, days) {
  const { kind = 'unknown', max_days = null, extension_days = null, source = null } = rule ?? {};
  const over = max_days === null ? 0 : days - max_days;
  const stay = over > 0 ? (over <= extension_days ? 'extended' : 'too_long') : 'within';
  // No source says what a stay past a waiver needs. Whoever needs a permit for a short stay still needs one.
  const changed =
    kind === 'permit' || kind === 'unknown' ? kind : { extended: 'conditional', too_long: 'unknown' }[stay];
  return { kind: changed ?? kind, max_days, source, stay, rule: rule ?? null };
}

/**
 * What applies to a stay of `days`, counting the first and the last: `{kind, max_days, source, stay, rule, others}`.
 * `stay` is 'within', 'extended' or 'too_long', and `rule` is the record behind the answer, if there is one.
 * `others` are the answers that are also open to a `gccResident` or for a `stopover`, where the nationality alone is
 * not enough.
 */
export function entryRule(rules, { nationality, days, ...circumstances }) {
  const answerFor = (subject) =>
    applied(
      rules.find(({ country }) => country === subject),
      days,
    );
  const own = answerFor(String(nationality).trim().toUpperCase());
  const enough = own.kind === 'none' || own.rule?.kind === 'waiver';
  const others = Object.keys(GROUPS)
    .filter((group) => circumstances[group] && !enough)
    .map((group) => answerFor(GROUPS[group]));
  return { ...own, others: others.filter(({ rule }) => rule) };
}
