import { useNavigation } from '@react-navigation/native';
import { differingFields, draftOf, isSameDraft } from '@visitor-companion/rules/permit/answers.js';
import { newerFamilyTyping, splitFamilyTyping } from '@visitor-companion/rules/permit/familyWizard.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { saveChanges } from '#services/account';
import { creation, datedUpdate } from '#services/account/changes';
import { toastFailure } from '#services/feedback';
import { wizardProgress } from '#services/permit/actions';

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

function withTyping({ typing, typedAt } = {}, values) {
  const times = Object.fromEntries(Object.keys(values).map((field) => [field, Date.now()]));
  return { typing: { ...typing, ...values }, typedAt: { ...typedAt, ...times } };
}

/** Of the typing `now`, what was `left` by a save of the typing `then`, and whatever has been typed since. */
const unsaved = (now = {}, then = {}, left = {}) =>
  Object.fromEntries(Object.entries(now).filter(([field, value]) => field in left || value !== then[field]));

/**
 * The wizard's `place`, which starts as `start()`: its step and traveller, and what has been typed. Each keystroke is
 * kept on the device. Leaving, or `moveTo` another place, saves the draft.
 */
export function useTyping(draft, start) {
  const [place, setPlace] = useState(start);
  const [progress] = useState(wizardProgress);
  const { seen } = place;
  if (!isSameDraft(draft ?? {}, seen))
    setPlace({ ...place, ...newerFamilyTyping(place, draft), seen: draftOf(draft ?? {}) });

  useEffect(() => {
    progress.write({ ...place, draftId: draft?.id }).catch(toastFailure);
  }, [progress, draft?.id, place]);

  /** `who` is a companion's id, or nothing for the applicant and the shared answers. */
  const type = (who, values) =>
    setPlace((now) =>
      who
        ? { ...now, others: { ...now.others, [who]: withTyping(now.others?.[who], values) } }
        : { ...now, ...withTyping(now, values) },
    );

  // A second write may come before the first one's draft is on screen.
  const startedId = useRef();
  useEffect(() => void (startedId.current = undefined), [draft?.id]);

  /** Resolves to the id of the draft, which is started if there is none. */
  async function write(body) {
    const id = draft?.id ?? startedId.current;
    if (id && !Object.keys(body).length) return id;
    const change = id ? datedUpdate('permits', { ...seen, id }, body) : creation('permits', body);
    if (!id) startedId.current = change.id;
    await saveChanges(change).catch((failure) => {
      if (!id) startedId.current = undefined;
      throw failure;
    });
    return change.id;
  }

  /** Moves into the draft what it can hold, with `edit` made to it. Resolves to the progress that is left. */
  async function save(edit = (after) => after) {
    const { after: typed, ...left } = splitFamilyTyping(seen, place);
    const after = draftOf(edit(typed));
    const changed = differingFields(after, seen);
    if (!isSameDraft({ companions: after.companions }, { companions: seen.companions })) changed.push('companions');
    const draftId = changed.length
      ? await write(Object.fromEntries(changed.map((field) => [field, after[field]])))
      : draft?.id;
    return { ...place, ...left, draftId, seen: after };
  }
  useLeaving(() => save().then(progress.write));

  async function moveTo(to, edit) {
    const left = await save(edit);
    const kept = ([id, one]) => [
      id,
      { ...one, typing: unsaved(one.typing, place.others?.[id]?.typing, left.others[id]?.typing) },
    ];
    setPlace((now) => ({
      ...now,
      focus: undefined,
      ...to,
      typing: unsaved(now.typing, place.typing, left.typing),
      others: Object.fromEntries(Object.entries(now.others ?? {}).map(kept)),
    }));
  }

  return { place, type, moveTo, draftId: () => write({}) };
}
