import { createHash, randomInt } from 'node:crypto';
import { qatarDate } from '#rules/common/dates.js';
import { newReference, pdfFault, pdfPath } from '#rules/permit/document.js';
import { applicationSchema } from '#rules/permit/schemas.js';
import { canMove, isRepeatedSubmit } from '#rules/permit/states.js';
import { inScope, lockScope } from '../database/queries.js';
import { addEvent, loadPdf, otherHolder, PermitApplication, savePdf, withEvents } from '../models/permit.model.js';
import { User } from '../models/user.model.js';
import { conflict, invalid, notFound } from '../utils/errors.js';
import { requireVersion, validate } from '../utils/validate.js';
import { ownRecords } from './ownRecords.service.js';
import { tellApplicant } from './permitMessages.js';

const drafts = ownRecords('permits');

const forOwner = async (application) => (await withEvents([application.toJSON()]))[0];

async function forEditor(application) {
  const { email } = await User.findByPk(application.user_id);
  return (await withEvents([{ ...application.toJSON(), email }], { forEditors: true }))[0];
}

/** Its owner sees an application. Editors see it once it has been submitted. */
async function findFor(user, id) {
  const application = await PermitApplication.findByPk(id);
  if (application?.user_id === user.id || (user.role === 'editor' && application?.submitted_at)) return application;
  throw notFound('application');
}

export async function readApplication(user, id) {
  const application = await findFor(user, id);
  return user.role === 'editor' ? forEditor(application) : forOwner(application);
}

export async function readPdf(user, id) {
  const application = await findFor(user, id);
  const content = await loadPdf(id);
  if (!content) throw notFound('PDF');
  return { application, content };
}

function requireMove(application, to, actor) {
  if (!canMove(application.state, to, actor))
    throw conflict(
      'state_forbids',
      `An application that is ${application.state} cannot be made ${to} by its ${actor}.`,
    );
}

/** The change, its event, and its mail and push, all in the caller's transaction. */
async function recordChange(application, changes, editor) {
  const from = application.state;
  await application.update(changes);
  await addEvent({ applicationId: application.id, from, to: application.state, editorId: editor?.id });
  // A draft that is dropped was never sent to anyone, so there is no news of it.
  if (application.submitted_at)
    await tellApplicant(application, from === application.state ? 'replaced' : application.state);
}

/** Every change runs under the owner's lock, so of two that race the second sees what the first did. */
const asOwner = (user, id, change) =>
  inScope(user.id, async () => {
    const application = await drafts.find(user.id, id);
    await change(application);
    return forOwner(application);
  });

async function asEditor(editor, id, version, change) {
  const { user_id: ownerId } = await findFor(editor, id);
  return inScope(ownerId, async () => {
    const application = await findFor(editor, id);
    if (!application.submitted_at) throw notFound('application');
    requireVersion(application, version);
    await recordChange(application, await change(application), editor);
    return forEditor(application);
  });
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
    validate(applicationSchema, application.toJSON(), { today: qatarDate(now) });
    await recordChange(application, {
      state: 'submitted',
      reference: await unusedReference(),
      submitted_at: now,
      submitted_version: application.version,
    });
  });

export const withdraw = (user, { id, version }) =>
  asOwner(user, id, async (application) => {
    if (application.state === 'withdrawn') return;
    requireVersion(application, version);
    requireMove(application, 'withdrawn', 'user');
    await recordChange(application, { state: 'withdrawn' });
  });

function taken(code, what, holder) {
  const refusal = conflict(code, `${what} belongs to application ${holder.reference}.`);
  return Object.assign(refusal, { details: holder });
}

/** A number is one person's. So is a file, unless the editor names the application that shares it. */
async function requireUnused(application, { permit_number: number, permit_pdf_sha256: digest }, sharedWith) {
  await lockScope('issued permits');
  const numbered = number !== application.permit_number && (await otherHolder(application, 'number', number));
  if (numbered) throw taken('permit_number_taken', 'This permit number', numbered);
  const filed = await otherHolder(application, 'pdf', digest);
  if (filed && filed.reference !== sharedWith) throw taken('pdf_taken', 'This PDF', filed);
}

/** Stores the file, and returns the application's fields that go with it. A new digest tells devices to fetch it. */
async function attachPdf(application, content, { permit_number, pdf_shared_with }) {
  const fault = pdfFault(content);
  if (fault) throw invalid({ pdf: fault });
  const issued = {
    permit_number: permit_number ?? application.permit_number,
    permit_pdf_path: pdfPath(application),
    permit_pdf_sha256: createHash('sha256').update(content).digest('hex'),
  };
  await requireUnused(application, issued, pdf_shared_with);
  await savePdf(application.id, content);
  return issued;
}

export const setStatus = (editor, id, { state, reason_rejected, version, ...permit }, pdf) =>
  asEditor(editor, id, version, async (application) => {
    requireMove(application, state, 'editor');
    if (state === 'approved') return { state, ...(await attachPdf(application, pdf, permit)) };
    return state === 'rejected' ? { state, reason_rejected } : { state };
  });

export const replacePdf = (editor, id, { version, ...permit }, pdf) =>
  asEditor(editor, id, version, (application) => {
    if (application.state !== 'approved') throw conflict('state_forbids', 'Only an approved application has a PDF.');
    return attachPdf(application, pdf, permit);
  });
