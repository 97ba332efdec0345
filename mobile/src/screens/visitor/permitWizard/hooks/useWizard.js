import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { answersOf, differingFields, STEP_FIELDS, STEPS } from '@visitor-companion/rules/permit/answers.js';
import { faultsOf, firstUnfinished, shownAnswers, splitTyping } from '@visitor-companion/rules/permit/wizard.js';
import { useEffect, useState } from 'react';
import { useNow } from '#hooks/useNow';
import { saveChanges } from '#services/account';
import { creation, update } from '#services/account/changes';
import { toastFailure } from '#services/feedback';
import { wizardProgress } from '#services/permit/progress';

const stepOf = (field) => Object.keys(STEP_FIELDS).find((step) => STEP_FIELDS[step].includes(field));

/** Typing belongs to the draft that it was typed over. A step is resumed unless another device has got further. */
function resume(draft, saved, today) {
  const own = !saved.draftId || saved.draftId === draft?.id;
  const typing = (own && saved.typing) || {};
  const inProgress =
    own && saved.step && (Object.keys(typing).length || !differingFields(draft ?? {}, saved.seen).length);
  return { typing, step: inProgress ? saved.step : firstUnfinished(faultsOf(shownAnswers(draft, typing), today)) };
}

/**
 * The wizard's place and answers. Each keystroke is kept on the device, and each move between steps saves the draft.
 * `focus` is the field that a step was opened for; from such a detour, Continue leads on to the review.
 */
export function useWizard(draft, saved) {
  const today = qatarDate(useNow());
  const [{ step, typing, focus }, setPlace] = useState(() => resume(draft, saved, today));
  const [progress] = useState(wizardProgress);
  const answers = shownAnswers(draft, typing);
  const faults = faultsOf(answers, today);

  useEffect(() => {
    progress.write({ draftId: draft?.id, seen: answersOf(draft), step, typing }).catch(toastFailure);
  }, [progress, draft, step, typing]);

  const type = (values) => setPlace((place) => ({ ...place, typing: { ...place.typing, ...values } }));

  async function moveTo(place) {
    const { values, rest } = splitTyping(typing);
    if (Object.keys(values).length)
      await saveChanges(draft ? update('permits', draft.id, values) : creation('permits', values));
    // Whatever was typed while the draft was being written stays on top of it.
    const isUnsaved = ([field, value]) => field in rest || value !== typing[field];
    setPlace((now) => ({ ...place, typing: Object.fromEntries(Object.entries(now.typing).filter(isUnsaved)) }));
  }

  const goToField = (field) => moveTo({ step: stepOf(field), focus: field });

  function next() {
    const following = STEPS[STEPS.indexOf(step) + 1];
    if (!focus && following !== 'review') return moveTo({ step: following });
    const unfinished = firstUnfinished(faults);
    const wrong = STEP_FIELDS[unfinished]?.find((field) => faults[field] && answers[field]);
    return moveTo({ step: unfinished, focus: wrong });
  }

  const back = step === STEPS[0] ? undefined : () => moveTo({ step: STEPS[STEPS.indexOf(step) - 1] });

  return { draft, today, step, focus, answers, faults, type, next, back, goToField };
}
