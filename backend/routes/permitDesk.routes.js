import { id } from '#rules/common/fields.js';
import { ARCHIVE_TYPE, editorNoteSchema, savedReasonSchema, selectedSchema } from '#rules/permit/desk.js';
import { PDF_MEGABYTES } from '#rules/permit/document.js';
import * as desk from '../controllers/permitDesk.controller.js';
import { idParams } from './records.routes.js';

// None keeps its answer for an Idempotency-Key, which would store passport details and notes unsealed.
const byEditor = { access: 'editor', repeatable: true };
const notes = { ...byEditor, path: '/editor/permits/:id/notes', params: idParams };
const reason = { ...byEditor, path: '/editor/rejection-reasons/:id', params: idParams };

export default [
  {
    ...byEditor,
    method: 'post',
    path: '/editor/permits/review',
    summary: 'Take many applications under review. The answer lists those `taken`, and those `left` with the cause',
    body: selectedSchema,
    handle: desk.review,
  },
  {
    ...byEditor,
    method: 'post',
    path: '/editor/permits/archive',
    summary: 'A zip for the authority, with a row and a folder of documents for each traveller',
    body: selectedSchema,
    produces: ARCHIVE_TYPE,
    handle: desk.archive,
  },
  {
    ...byEditor,
    method: 'post',
    path: '/editor/permits/match',
    summary: 'The traveller whose passport number is in a PDF, and its permit number. Nothing is stored or decided',
    upload: { field: 'pdf', megabytes: PDF_MEGABYTES },
    handle: desk.match,
  },
  { ...notes, method: 'get', summary: 'The notes that only editors see', handle: desk.listNotes },
  {
    ...notes,
    method: 'post',
    summary: 'Add a note. Sending its `id` again changes nothing',
    body: editorNoteSchema.shape({ id: id().required() }),
    handle: desk.addNote,
  },
  {
    ...byEditor,
    method: 'delete',
    path: '/editor/permits/:id/notes/:note_id',
    summary: "Delete one's own note",
    params: idParams.shape({ note_id: id().required() }),
    status: 204,
    handle: desk.deleteNote,
  },
  {
    ...byEditor,
    method: 'get',
    path: '/editor/rejection-reasons',
    summary: 'The saved reasons for a rejection',
    handle: desk.listReasons,
  },
  { ...reason, method: 'put', summary: 'Save or change a reason', body: savedReasonSchema, handle: desk.saveReason },
  { ...reason, method: 'delete', summary: 'Delete a saved reason', status: 204, handle: desk.deleteReason },
];
