import { createHash, randomInt } from 'node:crypto';
import { qatarDate } from '#rules/common/dates.js';
import { newReference, PDF_TYPE, pdfFault, pdfPath } from '#rules/permit/document.js';
import { applicationRefSchema, applicationSchema, replacementSchema, statusSchema } from '#rules/permit/schemas.js';
import { canMove, isRepeatedSubmit } from '#rules/permit/states.js';
import { newId, ownRow, put, Refusal, requireVersion, rowOf, rowsOf, valid } from '../state.js';

function requireMove(application, to, actor, version) {
  requireVersion(application, version);
  if (!canMove(application.state, to, actor)) throw new Refusal(409, 'state_forbids');
}

function submittedRow(state, id) {
  const row = rowOf(state, 'permits', id);
  if (!row?.submitted_at) throw new Refusal(404, 'not_found');
  return row;
}

const visibleRow = ({ state, user, params }) =>
  user.role === 'editor' && rowOf(state, 'permits', params.id)?.user_id !== user.id
    ? submittedRow(state, params.id)
    : ownRow(state, 'permits', user, params.id);

const forEditor = (state, row) => ({
  ...row,
  email: state.users.find(({ id }) => id === row.user_id).email,
  events: row.events.map((event) => ({ ...event, editor_email: state.eventEditors?.[event.id] ?? null })),
});

function change(state, row, fields, editor) {
  const event = {
    id: newId(),
    application_id: row.id,
    from_state: row.state,
    to_state: fields.state ?? row.state,
    at: new Date().toISOString(),
    actor: editor ? 'editor' : 'user',
  };
  (state.eventEditors ??= {})[event.id] = editor?.email;
  const changed = put(state, 'permits', { ...fields, id: row.id, events: [...row.events, event] });
  return editor ? forEditor(state, changed) : changed;
}

const plainNumber = (typed) => typed?.toUpperCase().replace(/[ ./-]/g, '');

function attachPdf(state, row, file, { permit_number, pdf_shared_with }) {
  const fault = pdfFault(file?.bytes);
  if (fault) throw new Refusal(422, 'invalid', { pdf: fault });
  const number = permit_number ?? row.permit_number;
  const digest = createHash('sha256').update(Buffer.from(file.bytes)).digest('hex');
  const others = rowsOf(state, 'permits').filter(
    (other) => other.user_id !== row.user_id || other.passport_number !== row.passport_number,
  );
  const taken = (code, { id, reference }) => new Refusal(409, code, undefined, { id, reference });
  const numbered = others.find((other) => plainNumber(other.permit_number) === plainNumber(number));
  if (numbered && number !== row.permit_number) throw taken('permit_number_taken', numbered);
  const filed = others.find((other) => other.permit_pdf_sha256 === digest);
  if (filed && filed.reference !== pdf_shared_with) throw taken('pdf_taken', filed);
  (state.pdfs ??= {})[row.id] = [...file.bytes];
  return { permit_pdf_sha256: digest, permit_pdf_path: pdfPath(row), permit_number: number };
}

export default {
  'visitor POST /permit/submit'({ state, user, body }) {
    const { id, version } = valid(applicationRefSchema, body);
    const row = ownRow(state, 'permits', user, id);
    if (isRepeatedSubmit(row, version)) return row;
    requireMove(row, 'submitted', 'user', version);
    valid(applicationSchema, row, { today: qatarDate(new Date()) });
    const receipt = { submitted_version: row.version, submitted_at: new Date().toISOString() };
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
    call.user.role === 'editor' ? forEditor(call.state, visibleRow(call)) : visibleRow(call),

  'visitor GET /permit/:id/pdf'(call) {
    const { id } = visibleRow(call);
    if (!call.state.pdfs?.[id]) throw new Refusal(404, 'not_found');
    return { type: PDF_TYPE, bytes: call.state.pdfs[id] };
  },

  'editor POST /editor/permits/:id/status'({ state, user, params, body, form }) {
    const { state: to, reason_rejected, version, ...permit } = valid(statusSchema, form ?? body);
    const row = submittedRow(state, params.id);
    requireMove(row, to, 'editor', version);
    const approval = to === 'approved' && attachPdf(state, row, form?.pdf, permit);
    return change(state, row, { state: to, ...approval, ...(to === 'rejected' && { reason_rejected }) }, user);
  },

  'editor PUT /editor/permits/:id/pdf'({ state, user, params, form }) {
    const { version, ...permit } = valid(replacementSchema, form);
    const row = submittedRow(state, params.id);
    requireVersion(row, version);
    if (row.state !== 'approved') throw new Refusal(409, 'state_forbids');
    return change(state, row, attachPdf(state, row, form?.pdf, permit), user);
  },
};
