import { expenseSchema } from '#rules/spending/schemas.js';
import { ownRecords } from './ownRecords.service.js';

export const expenses = ownRecords({ section: 'expenses', schema: expenseSchema });
