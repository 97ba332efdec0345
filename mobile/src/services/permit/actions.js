import { answersOf, answersToReuse, differingFields } from '@visitor-companion/rules/permit/answers.js';
import { store } from '#store';
import { currentRecords, discardChange, retryChange, saveChanges, syncAccount } from '../account';
import { creation, update } from '../account/changes';
import { accountFolder } from '../account/disk';
import { api, ApiFailure } from '../api';
import { currentUser } from '../session';
import { storedRecord } from '../storage/records';

/**
 * Where the wizard stood on this device: `{draftId, step, typing, typedAt, seen}`. `typing` is the answers that are in
 * no draft yet; `newerTyping` explains the last two.
 */
export const wizardProgress = () => storedRecord(`${accountFolder(currentUser())}/permit-wizard`);

export const refreshPermits = () => syncAccount(['permits']);

const queuedFor = ({ id }) => store.getState().queue.filter((change) => change.id === id);

/** The application as the server holds it once every queued change has arrived. */
async function settled({ id }) {
  await refreshPermits();
  const current = currentRecords('permits').find((application) => application.id === id);
  if (!current) throw new ApiFailure(404, { code: 'not_found' });
  if (current.refused) throw new ApiFailure(current.refused.status, current.refused);
  return current;
}

/** Posts and then syncs, even after a failure: the server may have acted although its reply was lost. */
const act = (path, body) => api.post(path, body).finally(() => refreshPermits().catch(() => {}));

/** Submits exactly the answers of `reviewed`, or nothing. Resolves to the submitted application. */
export async function submitApplication(reviewed) {
  const current = await settled(reviewed);
  if (differingFields(current, reviewed).length) throw new ApiFailure(409, { code: 'stale_version' });
  return current.state === 'draft' ? act('/permit/submit', { id: current.id, version: current.version }) : current;
}

export async function withdrawApplication(application) {
  const { id, state } = await settled(application);
  if (state !== application.state && state !== 'withdrawn') throw new ApiFailure(409, { code: 'stale_version' });
  await act('/permit/withdraw', { id });
}

export async function applyAgain(earlier) {
  await wizardProgress().remove();
  await saveChanges(creation('permits', answersToReuse(earlier)));
}

export async function discardDraft(draft) {
  for (const change of queuedFor(draft)) await discardChange(change);
}

/** The server refused `draft` because `other` was open. Copies its answers onto `other` or, if that is gone, resends it. */
export async function keepDraft(draft, other) {
  if (!other) return retryChange(queuedFor(draft).find((change) => change.refused));
  await saveChanges(update('permits', other.id, answersOf(draft)));
  const progress = await wizardProgress().read();
  if (progress?.draftId === draft.id) await wizardProgress().write({ ...progress, draftId: other.id });
  await discardDraft(draft);
}
