import { v4 as uuid } from 'uuid';
import { anApplication, aPdf } from '#testing/permits.js';
import { editorsOnly } from '../support/access.js';

const submitted = (call) => async (owner, backend) => call((await anApplication('submitted', owner)).id, backend);
const selected = submitted((id) => ({ body: { ids: [id] } }));
const aNote = () => ({ id: uuid(), text: 'Rang the hotel' });
const atReason = (body) => () => ({ path: `/editor/rejection-reasons/${uuid()}`, body });

let author;
async function anothersNote(id, backend) {
  const [path, note] = [`/editor/permits/${id}/notes`, aNote()];
  await (author ??= await backend.signInEditor()).post(path, note);
  return { path: `${path}/${note.id}` };
}

export default {
  'POST /editor/permits/review': [editorsOnly(), selected],
  'POST /editor/permits/archive': [editorsOnly(), selected],
  'POST /editor/permits/match': [editorsOnly(), () => ({ form: { pdf: aPdf() } })],
  'GET /editor/permits/:id/notes': [editorsOnly(), submitted((id) => ({ path: `/editor/permits/${id}/notes` }))],
  'POST /editor/permits/:id/notes': [
    editorsOnly(),
    submitted((id) => ({ path: `/editor/permits/${id}/notes`, body: aNote() })),
  ],
  'DELETE /editor/permits/:id/notes/:note_id': [editorsOnly(404), submitted(anothersNote)],
  'GET /editor/rejection-reasons': [editorsOnly()],
  'PUT /editor/rejection-reasons/:id': [editorsOnly(), atReason({ text_en: 'No', text_ar: 'لا' })],
  'DELETE /editor/rejection-reasons/:id': [editorsOnly(204), atReason()],
};
