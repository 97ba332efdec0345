import { createHash, randomInt } from 'node:crypto';
import { qatarDate } from '#rules/common/dates.js';
import { attentionOf, openPaths, tryCorrection } from '#rules/permit/corrections.js';
import { newReference, PDF_TYPE, pdfFault, pdfPath } from '#rules/permit/document.js';
import {
  applicationFaults,
  applicationRefSchema,
  correctionSchema,
  questionSchema,
  replacementSchema,
  statusSchema,
} from '#rules/permit/schemas.js';
import { canCorrect, canMove, isRepeatedSubmit } from '#rules/permit/states.js';
import {
  documentsByPath,
  handedIn,
  outcomeOf,
  travellersOf,
  travellersWith,
  withOutcome,
} from '#rules/permit/travellers.js';
import { newId, ownRow, put, Refusal, requireVersion, rowOf, rowsOf, valid } from '../state.js';
import { recordLook, samePassport } from './permitQueue.js';

function requireMove(application, to, actor, version) {
  requireVersion(application, version);
  if (!canMove(application.state, to, actor)) throw new Refusal(409, 'state_forbids');
}

export function submittedRow(state, id) {
  const row = rowOf(state, 'permits', id);
  if (!row?.submitted_at) throw new Refusal(404, 'not_found');
  return row;
}

function rowToDecide(state, editor, id) {
  const row = submittedRow(state, id);
  if (row.user_id === editor.id) throw new Refusal(403, 'own_application');
  return row;
}

function look(call, action) {
  const row = visibleRow(call);
  if (row.user_id !== call.user.id) recordLook(call.state, call.user, row, action);
  return row;
}

const visibleRow = ({ state, user, params }) =>
  user.role === 'editor' && rowOf(state, 'permits', params.id)?.user_id !== user.id
    ? submittedRow(state, params.id)
    : ownRow(state, 'permits', user, params.id);

const documentsOf = (state) => rowsOf(state, 'permit-documents');

const forEditor = (state, row) => ({
  ...row,
  email: state.users.find(({ id }) => id === row.user_id).email,
  language: state.users.find(({ id }) => id === row.user_id).language,
  same_passport: samePassport(state, row),
  documents: handedIn(row, documentsOf(state)),
  events: row.events.map((event) => ({ ...event, editor_email: state.eventEditors?.[event.id] ?? null })),
});

function change(state, row, fields, editor, details) {
  const event = {
    ...details,
    id: newId(),
    application_id: row.id,
    from_state: row.state,
    to_state: fields.state ?? row.state,
    at: new Date().toISOString(),
    actor: editor ? 'editor' : 'user',
  };
  (state.eventEditors ??= {})[event.id] = editor?.email;
  const changed = { ...row, ...fields, events: [...row.events, event] };
  return put(state, 'permits', { ...changed, attention: attentionOf(changed) });
}

const plainNumber = (typed) => typed?.toUpperCase().replace(/[ ./-]/g, '');

function findTraveller(row, travellerId) {
  if (!travellerId && row.companions.length) throw new Refusal(422, 'invalid', { traveller_id: 'required' });
  const traveller = travellersOf(row).find(({ id }) => id === (travellerId ?? row.id));
  if (!traveller) throw new Refusal(422, 'invalid', { traveller_id: 'not_a_choice' });
  return traveller;
}

function attachPdf(state, row, traveller, file, { permit_number, pdf_shared_with }) {
  const fault = pdfFault(file?.bytes);
  if (fault) throw new Refusal(422, 'invalid', { pdf: fault });
  const number = permit_number ?? traveller.permit_number;
  const digest = createHash('sha256').update(Buffer.from(file.bytes)).digest('hex');
  const others = rowsOf(state, 'permits')
    .flatMap((holder) => travellersOf(holder).map((one) => ({ ...holder, ...one, id: holder.id })))
    .filter((other) => other.user_id !== row.user_id || other.passport_number !== traveller.passport_number);
  const taken = (code, { id, reference }) => new Refusal(409, code, undefined, { id, reference });
  const numbered = others.find((other) => plainNumber(other.permit_number) === plainNumber(number));
  if (numbered && number !== traveller.permit_number) throw taken('permit_number_taken', numbered);
  const filed = others.filter((other) => other.permit_pdf_sha256 === digest);
  if (filed.length && !filed.some(({ reference }) => reference === pdf_shared_with)) throw taken('pdf_taken', filed[0]);
  const path = pdfPath(row, traveller.id);
  (state.pdfs ??= {})[path] = [...file.bytes];
  return { permit_pdf_sha256: digest, permit_pdf_path: path, permit_number: number };
}

function settle(state, row, traveller, outcome, editor) {
  const decided = withOutcome(row, traveller.id, outcome);
  if (!row.companions.length) return change(state, row, decided, editor);
  const details = { kind: outcome.permit_number ? 'granted' : 'refused', traveller_id: traveller.id };
  const changed = change(state, row, { ...decided, state: row.state }, editor, details);
  return decided.state === row.state ? changed : change(state, changed, { state: decided.state }, editor);
}

function download(call) {
  const bytes = call.state.pdfs?.[pdfPath(visibleRow(call), call.params.traveller_id)];
  if (!bytes) throw new Refusal(404, 'not_found');
  look(call, 'downloaded');
  return { type: PDF_TYPE, bytes };
}

export default {
  'visitor POST /permit/submit'({ state, user, body }) {
    const { id, version } = valid(applicationRefSchema, body);
    const row = ownRow(state, 'permits', user, id);
    if (isRepeatedSubmit(row, version)) return row;
    requireMove(row, 'submitted', 'user', version);
    const faults = applicationFaults(row, qatarDate(new Date()));
    if (Object.keys(faults).length) throw new Refusal(422, 'invalid', faults);
    const receipt = {
      submitted_version: row.version,
      submitted_at: new Date().toISOString(),
      document_ids: Object.values(documentsByPath(row, documentsOf(state))).map((document) => document.id),
      edited_at: {},
    };
    return change(state, row, { ...receipt, state: 'submitted', reference: newReference(randomInt) });
  },

  'visitor POST /permit/withdraw'({ state, user, body }) {
    const { id, version } = valid(applicationRefSchema, body);
    const row = ownRow(state, 'permits', user, id);
    if (row.state === 'withdrawn') return row;
    requireMove(row, 'withdrawn', 'user', version);
    return change(state, row, { state: 'withdrawn' });
  },

  'visitor GET /permit/:id': (call) =>
    call.user.role === 'editor' ? forEditor(call.state, look(call, 'viewed')) : visibleRow(call),

  'visitor GET /permit/:id/pdf': download,
  'visitor GET /permit/:id/travellers/:traveller_id/pdf': download,

  'visitor GET /permit/:id/documents/:document_id'(call) {
    if (!visibleRow(call).document_ids.includes(call.params.document_id)) throw new Refusal(404, 'not_found');
    look(call, 'downloaded');
    return call.state.files[call.params.document_id];
  },

  'visitor POST /permit/correct'({ state, user, body }) {
    const { id, version, ...correction } = valid(correctionSchema, body);
    const row = ownRow(state, 'permits', user, id);
    requireVersion(row, version);
    if (!canCorrect(row)) throw new Refusal(409, 'state_forbids');
    const context = { documents: documentsOf(state), today: qatarDate(new Date()) };
    const { faults, corrected, changes } = tryCorrection(row, correction, context);
    if (faults) throw new Refusal(422, 'invalid', faults);
    const { question_id = null, note = null } = correction;
    return change(state, row, corrected, undefined, { kind: 'correction', question_id, note, changes });
  },

  'editor POST /editor/permits/:id/questions'({ state, user, params, body }) {
    const { fields, text, version } = valid(questionSchema, body);
    const row = rowToDecide(state, user, params.id);
    requireVersion(row, version);
    const open = openPaths(row);
    if (!open.length) throw new Refusal(409, 'state_forbids');
    if (fields.some((path) => !open.includes(path))) throw new Refusal(422, 'invalid', { fields: 'not_a_choice' });
    const details = { kind: 'question', fields: open.filter((path) => fields.includes(path)), text };
    recordLook(state, user, row, 'asked');
    return forEditor(state, change(state, row, {}, user, details));
  },

  'editor POST /editor/permits/:id/status'({ state, user, params, body, form }) {
    const { state: to, traveller_id, reason_rejected, version, ...permit } = valid(statusSchema, form ?? body);
    let row = rowToDecide(state, user, params.id);
    requireMove(row, to, 'editor', version);
    if (to === 'under_review') {
      recordLook(state, user, row, to);
      return forEditor(state, change(state, row, { state: to }, user));
    }
    const everyone = to === 'rejected' && !traveller_id;
    for (const traveller of everyone ? travellersWith(row, undefined) : [findTraveller(row, traveller_id)]) {
      if (outcomeOf(traveller)) throw new Refusal(409, 'already_decided');
      const outcome = to === 'approved' ? attachPdf(state, row, traveller, form?.pdf, permit) : { reason_rejected };
      row = settle(state, row, traveller, outcome, user);
    }
    recordLook(state, user, row, to);
    return forEditor(state, row);
  },

  'editor PUT /editor/permits/:id/pdf'({ state, user, params, form }) {
    const { version, traveller_id, ...permit } = valid(replacementSchema, form);
    const row = rowToDecide(state, user, params.id);
    requireVersion(row, version);
    const traveller = findTraveller(row, traveller_id);
    if (outcomeOf(traveller) !== 'approved') throw new Refusal(409, 'state_forbids');
    const replaced = withOutcome(row, traveller.id, attachPdf(state, row, traveller, form?.pdf, permit));
    const details = row.companions.length ? { kind: 'replaced', traveller_id: traveller.id } : undefined;
    recordLook(state, user, row, 'replaced');
    return forEditor(state, change(state, row, replaced, user, details));
  },
};
