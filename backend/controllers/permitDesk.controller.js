import { matchPdf } from '../services/permitDesk/match.js';
import * as notes from '../services/permitDesk/notes.js';
import * as reasons from '../services/permitDesk/reasons.js';
import { archiveOf, takeManyUnderReview } from '../services/permitDesk/selected.js';
import { sendStream } from '../utils/sendStream.js';

export const review = ({ user, body }) => takeManyUnderReview(user, body.ids);
export const match = ({ user, file }) => matchPdf(user, file?.buffer);

export async function archive({ user, body }, response) {
  const zip = await archiveOf(user, body.ids);
  await sendStream(zip, response.attachment('applications.zip'));
}

export const listNotes = ({ user, params }) => notes.listNotes(user, params.id);
export const addNote = ({ user, params, body }) => notes.addNote(user, params.id, body);
export const deleteNote = ({ user, params }) => notes.deleteNote(user, params.id, params.note_id);

export const listReasons = () => reasons.listReasons();
export const saveReason = ({ params, body }) => reasons.saveReason(params.id, body);
export const deleteReason = ({ params }) => reasons.deleteReason(params.id);
