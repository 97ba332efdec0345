import { archiveLayout, SHEET_NAME } from '#backend/services/permitDesk/archiveLayout.js';
import { matchText } from '#backend/services/permitDesk/matching.js';
import { ARCHIVE_TYPE, editorNoteSchema, savedReasonSchema, selectedSchema } from '#rules/permit/desk.js';
import { pdfFault } from '#rules/permit/document.js';
import { zipOf } from '../../transit/zip.js';
import { Refusal, rowsOf, valid } from '../state.js';
import permit, { submittedRow } from './permit.js';
import { recordLook } from './permitQueue.js';

const selectedIds = (body) => [...new Set(valid(selectedSchema, body).ids)];

function notesOf({ state, user, params }) {
  if (submittedRow(state, params.id).user_id === user.id) throw new Refusal(403, 'own_application');
  return ((state.editorNotes ??= {})[params.id] ??= []);
}

const reasonsOf = (state) => (state.savedReasons ??= {});

export default {
  'editor POST /editor/permits/review'({ state, user, body }) {
    const outcome = { taken: [], left: [] };
    for (const id of selectedIds(body)) {
      try {
        const call = { state, user, params: { id }, body: { state: 'under_review' } };
        if (submittedRow(state, id).state !== 'under_review') permit['editor POST /editor/permits/:id/status'](call);
        outcome.taken.push(id);
      } catch (refusal) {
        outcome.left.push({ id, code: refusal.message });
      }
    }
    return outcome;
  },

  'editor POST /editor/permits/archive'({ state, user, body }) {
    const applications = selectedIds(body).map((id) => submittedRow(state, id));
    const gone = applications.find((one) => one.state === 'withdrawn' || one.erased_at);
    if (gone) throw new Refusal(409, 'not_for_authority', undefined, { id: gone.id, reference: gone.reference });
    for (const application of applications) recordLook(state, user, application, 'exported');
    const documents = rowsOf(state, 'permit-documents');
    const { sheet, folders, files } = archiveLayout(applications.map((application) => ({ application, documents })));
    const entries = [
      [SHEET_NAME, sheet],
      ...folders.map((folder) => [`${folder}/`, '']),
      ...files.map(({ path, document }) => [path, state.files[document.id].bytes]),
    ];
    return { type: ARCHIVE_TYPE, bytes: [...zipOf(Object.fromEntries(entries))] };
  },

  // It reads only what `aPdf` writes.
  'editor POST /editor/permits/match'({ state, user, form }) {
    const fault = pdfFault(form?.pdf?.bytes);
    if (fault) throw new Refusal(422, 'invalid', { pdf: fault });
    const lines = String(Buffer.from(form.pdf.bytes)).match(/(?<=\().*?(?=\) Tj)/g) ?? [];
    const submitted = rowsOf(state, 'permits').filter((row) => row.submitted_at);
    const match = matchText(lines.join('\n'), submitted, user);
    if (match.application) recordLook(state, user, match.application, 'viewed');
    return match;
  },

  'editor GET /editor/permits/:id/notes': (call) => ({ items: notesOf(call) }),

  'editor POST /editor/permits/:id/notes'(call) {
    const { text } = valid(editorNoteSchema, call.body);
    const [items, { id }] = [notesOf(call), call.body];
    if (!items.some((note) => note.id === id))
      items.push({ id, text, at: new Date().toISOString(), editor_email: call.user.email });
    return { items };
  },

  'editor DELETE /editor/permits/:id/notes/:note_id'(call) {
    const items = notesOf(call);
    const at = items.findIndex((note) => note.id === call.params.note_id && note.editor_email === call.user.email);
    if (at < 0) throw new Refusal(404, 'not_found');
    items.splice(at, 1);
  },

  'editor GET /editor/rejection-reasons': ({ state }) => ({ items: Object.values(reasonsOf(state)) }),
  'editor PUT /editor/rejection-reasons/:id': ({ state, params: { id }, body }) =>
    (reasonsOf(state)[id] = { id, ...valid(savedReasonSchema, body) }),
  'editor DELETE /editor/rejection-reasons/:id': ({ state, params }) => void delete reasonsOf(state)[params.id],
};
