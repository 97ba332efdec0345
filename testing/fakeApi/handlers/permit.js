import { draftSchema } from '../../../rules/permit/schemas.js';
import { isOpen } from '../../../rules/permit/states.js';
import { Refusal, rowsOf } from '../state.js';
import { ownRecordHandlers } from './ownRecords.js';

function requireDraft(application) {
  if (application.state !== 'draft') throw new Refusal(409, 'not_a_draft');
}

export default ownRecordHandlers({
  section: 'permits',
  schema: draftSchema,
  beforeRemove: requireDraft,
  prepare(_values, { state, user, existing }) {
    if (existing) return requireDraft(existing);
    if (rowsOf(state, 'permits').some((other) => other.user_id === user.id && isOpen(other.state))) {
      throw new Refusal(409, 'open_application_exists');
    }
    const undecided = { reason_rejected: null, permit_pdf_path: null, permit_number: null, submitted_at: null };
    return { state: 'draft', ...undecided, created_at: new Date().toISOString() };
  },
});
