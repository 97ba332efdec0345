// The wizard for several travellers. `typed` is `{typing, typedAt, others}`: the applicant's typing and the shared
// answers', as wizard.js has them, and in `others` each companion's `{typing, typedAt}` by id.
import { answersOf, draftOf, STEP_FIELDS } from './answers.js';
import { pathOf, travellersOf } from './travellers.js';
import { newerTyping, shownAnswers, splitTyping } from './wizard.js';

const companionsOf = (draft) => draft?.companions ?? [];
const byId = (companions, value) => Object.fromEntries(companions.map((one) => [one.id, value(one)]));

/** Each traveller's answers with their typing on top. */
export function shownTravellers(draft, { typing, others }) {
  const applicant = { ...shownAnswers(draft, typing), id: draft?.id };
  const shared = answersOf(applicant, STEP_FIELDS.travel);
  const shown = (one) => ({ ...shownAnswers(one, others?.[one.id]?.typing), ...shared, id: one.id });
  return [applicant, ...companionsOf(draft).map(shown)];
}

/** `newerTyping` for everyone. `seen` is the draft as this device last knew it. */
export function newerFamilyTyping({ typing, typedAt, others = {}, seen }, draft) {
  function newer(one) {
    const known = { ...others[one.id], seen: companionsOf(seen).find(({ id }) => id === one.id) };
    return { ...others[one.id], typing: newerTyping(known, { ...one, updated_at: draft.updated_at }) };
  }
  return { typing: newerTyping({ typing, typedAt, seen }, draft), others: byId(companionsOf(draft), newer) };
}

/** The draft `after` it takes what it can hold of the typing, and the `typing` and `others` that are left. */
export function splitFamilyTyping(draft, { typing, others = {} }) {
  const own = splitTyping(typing);
  const split = (one) => splitTyping(others[one.id]?.typing ?? {});
  const companions = companionsOf(draft).map((one) => ({ ...one, ...split(one).values }));
  return {
    after: draftOf({ ...draft, ...own.values, companions }),
    typing: own.rest,
    others: byId(companions, (one) => ({ ...others[one.id], typing: split(one).rest })),
  };
}

/** `faults`, which are by path, as `{step, index, field, path, code}` in the order that the wizard asks. */
export const faultList = (faults, travellers) =>
  Object.entries(STEP_FIELDS)
    .flatMap(([step, fields]) =>
      (step === 'travel' ? travellers.slice(0, 1) : travellers).flatMap((_, index) =>
        fields.map((field) => ({ step, index, field, path: pathOf(index, field), code: faults[pathOf(index, field)] })),
      ),
    )
    .filter(({ code }) => code);

/** Everyone on the `earlier` applications who is not among `travellers`, as last entered. */
export function knownTravellers(earlier, travellers) {
  const isSame = (a, b) =>
    a.passport_number === b.passport_number ||
    ['given_names', 'surname', 'date_of_birth'].every((field) => a[field] === b[field]);
  const known = [];
  for (const one of earlier.filter(({ submitted_at: sent }) => sent).flatMap(travellersOf))
    if (![...travellers, ...known].some((other) => isSame(one, other))) known.push(one);
  return known;
}
