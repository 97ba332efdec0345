// Two devices can edit one draft, and an edit that waited offline arrives after a later one. The later text wins.
import { PERSON_FIELDS } from './answers.js';

const same = (a, b) => (a ?? null) === (b ?? null);
const withId = (people, id) => people.find((person) => person.id === id);

/**
 * What `changes` set on the draft as it is `held`, with its new `edited_at`: the time of each answer's last edit.
 * An answer that is still what it `was` on the editing device is taken whatever the times say, so that one device's
 * edits always apply in order. An age, unlike a time, does not depend on how the device's clock is set.
 */
export function mergeEdit(held, { was = {}, age_ms: age, companions, ...changes }, now) {
  const at = now - (age ?? 0);
  const times = { ...held.edited_at };
  const known = was.companions ?? held.companions;

  function merged(mine, theirs, base, prefix) {
    const wins = (field) => !(field in base) || same(base[field], theirs[field]) || !(times[prefix + field] > at);
    const taken = Object.keys(mine).filter(wins);
    for (const field of taken) if (!same(mine[field], theirs[field])) times[prefix + field] = at;
    return Object.fromEntries(taken.map((field) => [field, mine[field] ?? null]));
  }

  function mergedCompanion(mine) {
    const [theirs, base] = [withId(held.companions, mine.id), withId(known, mine.id)];
    if (!theirs) return base ? [] : [mine];
    const edited = PERSON_FIELDS.filter((field) => !same(mine[field], base?.[field]));
    const pick = (person) => Object.fromEntries(edited.map((field) => [field, person?.[field]]));
    return [{ ...theirs, ...merged(pick(mine), theirs, pick(base), `${mine.id}.`) }];
  }

  const values = merged(changes, held, was, '');
  if (companions) {
    const addedElsewhere = held.companions.filter(({ id }) => !withId(companions, id) && !withId(known, id));
    values.companions = [...companions.flatMap(mergedCompanion), ...addedElsewhere];
    const isOfSomeoneGone = (key) => key.includes('.') && !withId(values.companions, key.split('.')[0]);
    for (const key of Object.keys(times).filter(isOfSomeoneGone)) delete times[key];
  }
  return { ...values, edited_at: times };
}
