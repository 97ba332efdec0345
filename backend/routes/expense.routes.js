import { expenseSchema } from '#rules/spending/schemas.js';
import { expenses } from '../services/expense.service.js';
import { ownRecordRoutes } from './ownRecords.js';

export default ownRecordRoutes({ section: 'expenses', noun: 'an expense', schema: expenseSchema, records: expenses });
