import { expenseSchema } from '#rules/spending/schemas.js';
import { ownRecordHandlers } from './ownRecords.js';

export default ownRecordHandlers({
  section: 'expenses',
  schema: expenseSchema,
  prepare: (_values, { existing }) => ({ created_at: existing?.created_at ?? new Date().toISOString() }),
});
