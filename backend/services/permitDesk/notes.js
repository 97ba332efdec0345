// Notes are kept apart from the application and its events, so nothing that reaches the applicant can carry one.
import { inScope, query } from '#backend/database/queries.js';
import { openVault } from '#backend/database/vault.js';
import { ApiError, notFound } from '#backend/utils/errors.js';
import { findFor, stateForbids } from '../permitAccess.js';

const placeOf = (id) => `permit_notes/${id}`;

/** On their own application an editor is the applicant. */
async function anothers(editor, applicationId) {
  const application = await findFor(editor, applicationId);
  if (application.user_id === editor.id)
    throw new ApiError(403, 'own_application', "The notes on an editor's own application are for other editors.");
  return application;
}

/** Oldest first. */
export async function listNotes(editor, applicationId) {
  await anothers(editor, applicationId);
  const vault = await openVault();
  const rows = await query(
    `SELECT permit_notes.id, sealed, at, email AS editor_email FROM permit_notes
     LEFT JOIN users ON users.id = editor_id WHERE application_id = $1 ORDER BY at, permit_notes.id`,
    [applicationId],
  );
  return { items: rows.map(({ sealed, ...note }) => ({ ...note, text: vault.openJson(sealed, placeOf(note.id)) })) };
}

export async function addNote(editor, applicationId, { id, text }) {
  const { user_id: ownerId } = await anothers(editor, applicationId);
  await inScope(ownerId, async () => {
    if ((await findFor(editor, applicationId)).erased_at) throw stateForbids('An erased application takes no note.');
    await query(
      'INSERT INTO permit_notes (id, application_id, editor_id, sealed) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
      [id, applicationId, editor.id, (await openVault()).sealJson(text, placeOf(id))],
    );
  });
  return listNotes(editor, applicationId);
}

export async function deleteNote(editor, applicationId, id) {
  const deleted = await query(
    'DELETE FROM permit_notes WHERE id = $1 AND application_id = $2 AND editor_id = $3 RETURNING id',
    [id, applicationId, editor.id],
  );
  if (!deleted.length) throw notFound('note of yours');
}
