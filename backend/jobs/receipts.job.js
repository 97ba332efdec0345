import { checkReceipts } from '../services/messages/pushReceipts.js';

export const everySeconds = 5 * 60;
export const run = checkReceipts;
