// Who may see an application, what each of them is shown, and how a change to one is recorded.
import { attentionOf } from '#rules/permit/corrections.js';
import { canMove } from '#rules/permit/states.js';
import { handedIn } from '#rules/permit/travellers.js';
import { inScope } from '../database/queries.js';
import { addEvent, PermitApplication, saveApplication, withEvents } from '../models/permit.model.js';
import { withSamePassport } from '../models/permitQueue.model.js';
import { User } from '../models/user.model.js';
import { ApiError, conflict, notFound } from '../utils/errors.js';
import { requireVersion } from '../utils/validate.js';
import { ownRecords } from './ownRecords.service.js';
import { recordLooks } from './permitLooks.service.js';
import { COLLECTIONS } from './sync/collections.js';

/** All of an application's documents, without their files, whether or not they were handed in. */
export const documentsOf = ({ id }) =>
  COLLECTIONS['permit-documents'].model.findAll({ where: { application_id: id }, order: ['created_at'], raw: true });

export const forOwner = async (application) => (await withEvents([application.toJSON()]))[0];

export async function forEditor(application) {
  const { email, language } = await User.findByPk(application.user_id);
  const documents = handedIn(application, await documentsOf(application));
  const marked = await withSamePassport([{ ...application.toJSON(), email, language, documents }]);
  return (await withEvents(marked, { forEditors: true }))[0];
}

/** Its owner sees an application. Editors see it once it has been submitted. */
export async function findFor(user, id) {
  const application = await PermitApplication.findByPk(id);
  if (application?.user_id === user.id || (user.role === 'editor' && application?.submitted_at)) return application;
  throw notFound('application');
}

export const stateForbids = (message) => conflict('state_forbids', message);

export function requireMove(application, to, actor) {
  if (!canMove(application.state, to, actor))
    throw stateForbids(`An application that is ${application.state} cannot be made ${to} by its ${actor}.`);
}

/** Stores the application as `changed`, with its event, in the caller's transaction. */
export async function recordChange(application, changed, { editor, details } = {}) {
  const { state: to = application.state } = changed;
  await addEvent({ applicationId: application.id, from: application.state, to, editorId: editor?.id, details });
  const attention = attentionOf({ ...(await forOwner(application)), ...changed });
  // Written even for an event alone, which reaches the owner's devices only with its row.
  await saveApplication(application, { ...changed, attention });
}

function refuseErased({ erased_at: erased }) {
  if (erased) throw stateForbids('The details of this application have been erased.');
}

/** Every change runs under the owner's lock, so of two that race the second sees what the first did. */
export const asOwner = (user, id, change) =>
  inScope(user.id, async () => {
    const application = await ownRecords('permits').find(user.id, id);
    refuseErased(application);
    await change(application);
    return forOwner(application);
  });

/** `action` is what the record of looks calls the change. */
export async function asEditor(editor, { id, version, action }, change) {
  const { user_id: ownerId } = await findFor(editor, id);
  return inScope(ownerId, async () => {
    const application = await findFor(editor, id);
    if (!application.submitted_at) throw notFound('application');
    if (ownerId === editor.id)
      throw new ApiError(403, 'own_application', 'Another editor must deal with your own application.');
    requireVersion(application, version);
    refuseErased(application);
    await change(application);
    await recordLooks(editor, [id], action);
    return forEditor(application);
  });
}
