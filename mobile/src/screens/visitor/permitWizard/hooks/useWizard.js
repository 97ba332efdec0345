import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import {
  answersOf,
  draftOf,
  isSameDraft,
  PERSON_FIELDS,
  STEP_FIELDS,
  STEPS,
} from '@visitor-companion/rules/permit/answers.js';
import { faultList, newerFamilyTyping, shownTravellers } from '@visitor-companion/rules/permit/familyWizard.js';
import { PERSON_DOCUMENTS, splitPath } from '@visitor-companion/rules/permit/travellers.js';
import { faultsOf } from '@visitor-companion/rules/permit/wizard.js';
import { v4 as uuid } from 'uuid';
import { useNow } from '#hooks/useNow';
import { attachDocument, carryDocuments, documentsOf, removeDocuments } from '#services/permit/documents';
import { useTyping } from './useTyping';

const stepOf = (field) => Object.keys(STEP_FIELDS).find((step) => STEP_FIELDS[step].includes(field));
const whoAt = (travellers, index) => (index ? travellers[index].id : undefined);
const listFaults = (travellers, today) => faultList(faultsOf(travellers, today), travellers);

/** This device's typing and place, unless they were for another draft or another device has since moved the draft on. */
function resume(draft, saved, today) {
  const own = !saved.draftId || saved.draftId === draft?.id;
  const typed = own ? newerFamilyTyping(saved, draft) : { typing: {}, others: {} };
  const hasTyping = [typed, ...Object.values(typed.others)].some(({ typing }) => Object.keys(typing).length);
  const inProgress = own && saved.step && (hasTyping || isSameDraft(draft ?? {}, saved.seen ?? {}));
  const travellers = shownTravellers(draft, typed);
  const [unfinished = { step: 'review' }] = listFaults(travellers, today);
  const { step, who } = inProgress ? saved : { step: unfinished.step, who: whoAt(travellers, unfinished.index) };
  return { step, who, ...typed, typedAt: saved.typedAt, seen: draftOf(draft ?? {}) };
}

/**
 * A step shows one of the `travellers`, the one at `index`: `answers`, `type` and `attach` are theirs. `faults` are
 * everyone's. `focus` is the field that a step was opened for; from such a detour, Continue leads on to the review.
 */
export function useWizard(draft, saved) {
  const today = qatarDate(useNow());
  const { place, type, moveTo, draftId } = useTyping(draft, () => resume(draft, saved, today));
  const { step, focus } = place;
  const travellers = shownTravellers(draft, place);
  const index =
    step === 'travel' || !place.who
      ? 0
      : Math.max(
          0,
          travellers.findIndex(({ id }) => id === place.who),
        );
  const who = whoAt(travellers, index);
  const faults = listFaults(travellers, today);

  const show = (to, at = 0, field) => moveTo({ step: to, who: whoAt(travellers, at), focus: field });
  const showFault = ({ step: to, index: at, field }) => show(to, at, travellers[at][field] ? field : undefined);

  /** On to the next traveller who has something left in this step, and then to the next step. */
  function next() {
    const following = STEPS[STEPS.indexOf(step) + 1];
    const other = faults.find((fault) => fault.step === step && fault.index !== index);
    if (other) return showFault(other);
    if (!focus && following !== 'review')
      return show(following, faults.find((fault) => fault.step === following)?.index);
    return faults.length ? showFault(faults[0]) : show('review');
  }

  function goToField(path) {
    const { field, index: at } = splitPath(path);
    return show(stepOf(field), at, field);
  }

  async function attach(kind, picked) {
    const id = await draftId();
    await attachDocument({ id }, { kind, traveller_id: PERSON_DOCUMENTS.includes(kind) ? (who ?? id) : null }, picked);
  }

  /** Someone new, most likely of the applicant's nationality; or one `known` from the application `earlier`. */
  async function addTraveller(known, earlier) {
    const fillsBlank = known && !travellers[index].surname && !travellers[index].given_names;
    const id = fillsBlank ? who : uuid();
    const values = known ? answersOf(known, PERSON_FIELDS) : { nationality: travellers[0].nationality };
    if (fillsBlank) type(who, { ...values, one_name: !known.given_names });
    else await moveTo({ who: id }, (after) => ({ ...after, companions: [...after.companions, { id, ...values }] }));
    if (!known) return;
    const target = { id: await draftId() };
    await carryDocuments(earlier, target, { [known.id]: id ?? target.id });
  }

  async function removeTraveller() {
    const without = (after) => ({ ...after, companions: after.companions.filter(({ id }) => id !== who) });
    await moveTo({ who: whoAt(travellers, index - 1) }, without);
    await removeDocuments(
      draft,
      documentsOf(draft).filter((one) => one.traveller_id === who),
    );
  }

  return {
    ...{ draft, today, step, focus, travellers, index, faults, next, goToField, attach, addTraveller, removeTraveller },
    answers: travellers[index],
    type: (values) => type(who, values),
    choose: (at) => show(step, at),
    back: step === STEPS[0] ? undefined : () => show(STEPS[STEPS.indexOf(step) - 1], index),
  };
}
