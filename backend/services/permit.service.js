import { draftSchema } from '../../rules/permit/schemas.js';
import { OPEN_STATES } from '../../rules/permit/states.js';
import { PermitApplication } from '../models/permit.model.js';
import { conflict } from '../utils/errors.js';
import { ownRecords } from './ownRecords.service.js';

function requireDraft(application) {
  if (application.state !== 'draft') throw conflict('not_a_draft', 'Only a draft can be changed or deleted.');
}

export const drafts = ownRecords({
  section: 'permits',
  schema: draftSchema,
  beforeRemove: requireDraft,
  async prepare(_values, { userId, existing }) {
    if (existing) requireDraft(existing);
    else if (await PermitApplication.count({ where: { user_id: userId, state: OPEN_STATES } })) {
      throw conflict('open_application_exists', 'There is already an open application.');
    }
  },
});
