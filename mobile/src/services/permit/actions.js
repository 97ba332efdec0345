import { answersToReuse, draftFor, draftOf, isSameDraft } from '@visitor-companion/rules/permit/answers.js';
import { documentsByPath, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { store } from '#store';
import { currentRecords, discardChange, retryChange, saveChanges, syncAccount } from '../account';
import { creation, parentNamedBy, update } from '../account/changes';
import { accountFolder } from '../account/disk';
import { api, ApiFailure } from '../api';
import { currentUser } from '../session';
import { storedRecord } from '../storage/records';
import { carryDocuments, documentsOf } from './documents';

/**
 * Where the wizard stood on this device: `{draftId, step, who, seen}` and what has been typed that is in no draft yet,
 * as rules/permit/familyWizard.js describes it.
 */
export const wizardProgress = () => storedRecord(`${accountFolder(currentUser())}/permit-wizard`);

export const refreshPermits = () => syncAccount(['permits']);

const queuedFor = ({ id }) =>
  store.getState().queue.filter((change) => [change.id, parentNamedBy(change)].includes(id));

/** The application as the server holds it once every queued change has arrived. */
async function settled({ id }, { withDocuments } = {}) {
  await refreshPermits();
  const current = currentRecords('permits').find((application) => application.id === id);
  if (!current) throw new ApiFailure(404, { code: 'not_found' });
  if (current.refused) throw new ApiFailure(current.refused.status, current.refused);
  const { refused } = Object.values(documentsByPath(current, documentsOf(current))).find((one) => one.refused) ?? {};
  if (withDocuments && refused) throw new ApiFailure(refused.status, { code: 'document_refused' });
  return current;
}

/** Posts and then syncs, even after a failure: the server may have acted although its reply was lost. */
const act = (path, body, options) => api.post(path, body, options).finally(() => refreshPermits().catch(() => {}));

/** Submits exactly the answers of `reviewed`, or nothing. Resolves to the submitted application. */
export async function submitApplication(reviewed) {
  const current = await settled(reviewed, { withDocuments: true });
  if (!isSameDraft(current, reviewed)) throw new ApiFailure(409, { code: 'stale_version' });
  return current.state === 'draft' ? act('/permit/submit', { id: current.id, version: current.version }) : current;
}

export async function withdrawApplication(application) {
  const { id, state } = await settled(application);
  if (state !== application.state && state !== 'withdrawn') throw new ApiFailure(409, { code: 'stale_version' });
  await act('/permit/withdraw', { id });
}

/** The same `key` makes a second try after a lost reply harmless. */
export async function sendCorrection(application, correction, key) {
  await settled(application, { withDocuments: true });
  await act('/permit/correct', { id: application.id, ...correction }, { key });
}

/** Starts a draft from an earlier application: for all of it, or for `some` of its travellers on the same journey. */
export async function applyAgain(earlier, some) {
  await wizardProgress().remove();
  const draft = creation('permits', some ? draftFor(some) : answersToReuse(earlier));
  await saveChanges(draft);
  const ids = (some ?? travellersOf(earlier)).map(({ id }, index) => [id, index ? id : draft.id]);
  await carryDocuments(earlier, draft, Object.fromEntries(ids), Boolean(draft.body.arrival_date));
}

export async function discardDraft(draft) {
  for (const change of queuedFor(draft)) await discardChange(change);
}

/** The server refused `draft` because `other` was open. Copies its answers onto `other` or, if that is gone, resends it. */
export async function keepDraft(draft, other) {
  if (!other)
    return Promise.all(
      queuedFor(draft)
        .filter((change) => change.refused)
        .map(retryChange),
    );
  await saveChanges(update('permits', other.id, draftOf(draft)));
  const ids = travellersOf(draft).map(({ id }, index) => [id, index ? id : other.id]);
  await carryDocuments(draft, other, Object.fromEntries(ids), true);
  const progress = await wizardProgress().read();
  if (progress?.draftId === draft.id) await wizardProgress().write({ ...progress, draftId: other.id });
  await discardDraft(draft);
}
