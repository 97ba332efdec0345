import { useNavigation } from '@react-navigation/native';
import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { answersOf, differingFields, STEP_FIELDS, STEPS } from '@visitor-companion/rules/permit/answers.js';
import {
  faultsOf,
  firstUnfinished,
  newerTyping,
  shownAnswers,
  splitTyping,
} from '@visitor-companion/rules/permit/wizard.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useNow } from '#hooks/useNow';
import { saveChanges } from '#services/account';
import { creation, update } from '#services/account/changes';
import { toastFailure } from '#services/feedback';
import { wizardProgress } from '#services/permit/actions';

const stepOf = (field) => Object.keys(STEP_FIELDS).find((step) => STEP_FIELDS[step].includes(field));

/** This device's typing and step, unless they were for another draft or another device has since moved the draft on. */
function resume(draft, saved, today) {
  const own = !saved.draftId || saved.draftId === draft?.id;
  const typing = own ? newerTyping(saved, draft) : {};
  const inProgress =
    own && saved.step && (Object.keys(typing).length || !differingFields(draft ?? {}, saved.seen).length);
  const step = inProgress ? saved.step : firstUnfinished(faultsOf(shownAnswers(draft, typing), today));
  return { step, typing, typedAt: saved.typedAt, seen: answersOf(draft) };
}

/** Calls `work` when the screen is closed, and when the app is put away. */
function useLeaving(work) {
  const navigation = useNavigation();
  const leave = useEffectEvent(() => work().catch(toastFailure));
  useEffect(() => navigation.addListener('beforeRemove', () => leave()), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && leave());
    return () => subscription.remove();
  }, []);
}

/**
 * The wizard's place and answers. Each keystroke is kept on the device. Leaving, or moving between steps, saves the
 * draft. `focus` is the field that a step was opened for; from such a detour, Continue leads on to the review.
 */
export function useWizard(draft, saved) {
  const today = qatarDate(useNow());
  const [place, setPlace] = useState(() => resume(draft, saved, today));
  const { step, focus, typing, typedAt, seen } = place;
  const [progress] = useState(wizardProgress);
  if (differingFields(draft ?? {}, seen).length)
    setPlace({ ...place, typing: newerTyping(place, draft), seen: answersOf(draft) });
  const answers = shownAnswers(draft, typing);
  const faults = faultsOf(answers, today);

  useEffect(() => {
    progress.write({ draftId: draft?.id, seen, step, typing, typedAt }).catch(toastFailure);
  }, [progress, draft?.id, seen, step, typing, typedAt]);

  function type(values) {
    const times = Object.fromEntries(Object.keys(values).map((field) => [field, Date.now()]));
    setPlace((now) => ({ ...now, typing: { ...now.typing, ...values }, typedAt: { ...now.typedAt, ...times } }));
  }

  /** Moves into the draft what it can hold. Resolves to the progress that is left. */
  async function save() {
    const { values, rest } = splitTyping(typing);
    const after = { ...seen, ...values };
    const changed = differingFields(after, seen);
    const body = answersOf(after, changed);
    const change = changed.length ? (draft ? update('permits', draft.id, body) : creation('permits', body)) : undefined;
    if (change) await saveChanges(change);
    return { draftId: (change ?? draft)?.id, seen: after, step, typing: rest, typedAt };
  }
  useLeaving(() => save().then(progress.write));

  async function moveTo(to) {
    const { typing: rest } = await save();
    // Whatever was typed while the draft was being written stays on top of it.
    const isUnsaved = ([field, value]) => field in rest || value !== typing[field];
    const unsaved = (now) => Object.fromEntries(Object.entries(now.typing).filter(isUnsaved));
    setPlace((now) => ({ ...now, focus: undefined, ...to, typing: unsaved(now) }));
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
