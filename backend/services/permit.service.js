// What a visitor does with an application, and what they and editors read of it.
import { randomInt } from 'node:crypto';
import { qatarDate } from '#rules/common/dates.js';
import { tryCorrection } from '#rules/permit/corrections.js';
import { newReference } from '#rules/permit/document.js';
import { applicationFaults } from '#rules/permit/schemas.js';
import { canCorrect, isRepeatedSubmit } from '#rules/permit/states.js';
import { documentsByPath } from '#rules/permit/travellers.js';
import { loadPdf, PermitApplication } from '../models/permit.model.js';
import { invalid, notFound } from '../utils/errors.js';
import { requireVersion } from '../utils/validate.js';
import { ownRecords } from './ownRecords.service.js';
import {
  asOwner,
  documentsOf,
  findFor,
  forEditor,
  forOwner,
  recordChange,
  requireMove,
  stateForbids,
} from './permitAccess.js';
import { recordLooks } from './permitLooks.service.js';
import { tellApplicant, tellEditorsOfCorrection } from './permitMessages.js';

export async function readApplication(user, id) {
  const application = await findFor(user, id);
  return user.role === 'editor' ? forEditor(application) : forOwner(application);
}

/** An editor's look at their own application is a visitor's. */
const recordLook = (user, application, action) =>
  application.user_id !== user.id && recordLooks(user, [application.id], action);

export async function viewApplication(user, id) {
  const application = await readApplication(user, id);
  await recordLook(user, application, 'viewed');
  return application;
}

export async function readPdf(user, id, travellerId) {
  const application = await findFor(user, id);
  const content = await loadPdf(id, travellerId);
  if (!content) throw notFound('PDF');
  await recordLook(user, application, 'downloaded');
  return { application, content };
}

/** `{record, content}` of a document that was handed in. */
export async function readDocument(user, id, documentId) {
  const application = await findFor(user, id);
  if (!application.document_ids.includes(documentId)) throw notFound('document');
  const file = await ownRecords('permit-documents').readFile(application.user_id, documentId);
  await recordLook(user, application, 'downloaded');
  return file;
}

async function unusedReference() {
  const reference = newReference(randomInt);
  return (await PermitApplication.count({ where: { reference } })) ? unusedReference() : reference;
}

export const submit = (user, { id, version }) =>
  asOwner(user, id, async (application) => {
    if (isRepeatedSubmit(application, version)) return;
    requireVersion(application, version);
    requireMove(application, 'submitted', 'user');
    const now = new Date();
    const faults = applicationFaults(application, qatarDate(now));
    if (Object.keys(faults).length) throw invalid(faults);
    const documents = Object.values(documentsByPath(application, await documentsOf(application)));
    await recordChange(application, {
      state: 'submitted',
      reference: await unusedReference(),
      submitted_at: now,
      submitted_version: application.version,
      document_ids: documents.map((document) => document.id),
      edited_at: {},
    });
    await tellApplicant(application, 'submitted');
  });

export const withdraw = (user, { id, version }) =>
  asOwner(user, id, async (application) => {
    if (application.state === 'withdrawn') return;
    requireVersion(application, version);
    requireMove(application, 'withdrawn', 'user');
    await recordChange(application, { state: 'withdrawn' });
    // A draft that is dropped was never sent to anyone, so there is no news of it.
    if (application.submitted_at) await tellApplicant(application, 'withdrawn');
  });

export const correct = (user, { id, version, ...correction }) =>
  asOwner(user, id, async (application) => {
    requireVersion(application, version);
    if (!canCorrect(application))
      throw stateForbids(`An application that is ${application.state} cannot be corrected.`);
    const context = { documents: await documentsOf(application), today: qatarDate(new Date()) };
    const before = await forOwner(application);
    const { faults, corrected, changes } = tryCorrection(before, correction, context);
    if (faults) throw invalid(faults);
    const { events: _, ...changed } = corrected;
    const { question_id = null, note = null } = correction;
    await recordChange(application, changed, { details: { kind: 'correction', question_id, note, changes } });
    // One mail covers all that the visitor corrects before an editor next acts.
    if (before.attention !== 'corrected') await tellEditorsOfCorrection(application);
  });
