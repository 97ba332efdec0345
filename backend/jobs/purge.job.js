import { purgeDueAccounts } from '../services/purge.service.js';

export const everySeconds = 24 * 60 * 60;
export const run = purgeDueAccounts;
