// What an editor does with an application.
import { openPaths } from '#rules/permit/corrections.js';
import { pdfFault, pdfPath } from '#rules/permit/document.js';
import { outcomeOf, travellersOf, travellersWith, withOutcome } from '#rules/permit/travellers.js';
import { lockScope } from '../database/queries.js';
import { otherHolders, savePdf } from '../models/permit.model.js';
import { sha256 } from '../utils/cleanFile.js';
import { conflict, invalid } from '../utils/errors.js';
import { asEditor, recordChange, requireMove, stateForbids } from './permitAccess.js';
import { tellApplicant } from './permitMessages.js';

/** An application of one need not name its traveller. */
function findTraveller(application, travellerId) {
  const travellers = travellersOf(application);
  if (!travellerId && travellers.length > 1) throw invalid({ traveller_id: 'required' });
  const traveller = travellers.find(({ id }) => id === (travellerId ?? application.id));
  if (!traveller) throw invalid({ traveller_id: 'not_a_choice' });
  return traveller;
}

function taken(code, what, holder) {
  const refusal = conflict(code, `${what} belongs to application ${holder.reference}.`);
  return Object.assign(refusal, { details: holder });
}

/** A number is one person's. So is a file, unless the editor names the application that shares it. */
async function requireUnused(application, traveller, { permit_number: number, permit_pdf_sha256: digest }, sharedWith) {
  await lockScope('issued permits');
  const [numbered] =
    number === traveller.permit_number ? [] : await otherHolders(application, traveller, 'number', number);
  if (numbered) throw taken('permit_number_taken', 'This permit number', numbered);
  const filed = await otherHolders(application, traveller, 'pdf', digest);
  if (filed.length && !filed.some(({ reference }) => reference === sharedWith))
    throw taken('pdf_taken', 'This PDF', filed[0]);
}

/** Stores the file, and returns the traveller's fields that go with it. A new digest tells devices to fetch it. */
async function attachPdf(application, traveller, content, { permit_number, pdf_shared_with }) {
  const fault = pdfFault(content);
  if (fault) throw invalid({ pdf: fault });
  const issued = {
    permit_number: permit_number ?? traveller.permit_number,
    permit_pdf_path: pdfPath(application, traveller.id),
    permit_pdf_sha256: sha256(content),
  };
  await requireUnused(application, traveller, issued, pdf_shared_with);
  await savePdf(application.id, traveller.id, content, issued);
  return issued;
}

/** In a family each outcome is an event of its own, and the last is followed by the application's change of state. */
async function settle(application, traveller, outcome, editor) {
  const { state, ...changed } = withOutcome(application.toJSON(), traveller.id, outcome);
  const details = { kind: outcome.permit_number ? 'granted' : 'refused', traveller_id: traveller.id };
  const alone = !application.companions.length;
  if (!alone) await recordChange(application, changed, { editor, details });
  if (state === application.state) return;
  await recordChange(application, { ...(alone && changed), state }, { editor });
  const partly = state === 'approved' && travellersWith(application, 'rejected').length > 0;
  await tellApplicant(application, partly ? 'partly_approved' : state);
}

/**
 * Records one traveller's outcome on an application under review: `state` 'approved' with a `permit_number` and the
 * `pdf`, or 'rejected' with `reason_rejected`. A rejection that names no traveller is of all who have no outcome yet.
 * It joins an open transaction, so a batch can record many or none.
 */
export const recordOutcome = (
  editor,
  id,
  { state, traveller_id: travellerId, reason_rejected, version, ...permit },
  pdf,
) =>
  asEditor(editor, { id, version, action: state }, async (application) => {
    requireMove(application, state, 'editor');
    const everyone = state === 'rejected' && !travellerId;
    for (const traveller of everyone
      ? travellersWith(application, undefined)
      : [findTraveller(application, travellerId)]) {
      if (outcomeOf(traveller)) throw conflict('already_decided', 'This traveller has an outcome already.');
      const outcome = state === 'approved' ? await attachPdf(application, traveller, pdf, permit) : { reason_rejected };
      await settle(application, traveller, outcome, editor);
    }
  });

export const takeUnderReview = (editor, id, version) =>
  asEditor(editor, { id, version, action: 'under_review' }, async (application) => {
    requireMove(application, 'under_review', 'editor');
    await recordChange(application, { state: 'under_review' }, { editor });
    await tellApplicant(application, 'under_review');
  });

export const setStatus = (editor, id, body, pdf) =>
  body.state === 'under_review' ? takeUnderReview(editor, id, body.version) : recordOutcome(editor, id, body, pdf);

export const replacePdf = (editor, id, { version, traveller_id: travellerId, ...permit }, pdf) =>
  asEditor(editor, { id, version, action: 'replaced' }, async (application) => {
    const traveller = findTraveller(application, travellerId);
    if (outcomeOf(traveller) !== 'approved') throw stateForbids('Only a traveller who was approved has a PDF.');
    const issued = await attachPdf(application, traveller, pdf, permit);
    const details = application.companions.length ? { kind: 'replaced', traveller_id: traveller.id } : undefined;
    await recordChange(application, withOutcome(application.toJSON(), traveller.id, issued), { editor, details });
    await tellApplicant(application, 'replaced');
  });

export const ask = (editor, id, { fields, text, version }) =>
  asEditor(editor, { id, version, action: 'asked' }, async (application) => {
    const open = openPaths(application);
    if (!open.length) throw stateForbids(`An application that is ${application.state} takes no question.`);
    if (fields.some((path) => !open.includes(path))) throw invalid({ fields: 'not_a_choice' });
    const details = { kind: 'question', fields: open.filter((path) => fields.includes(path)), text };
    await recordChange(application, {}, { editor, details });
    await tellApplicant(application, 'question');
  });
