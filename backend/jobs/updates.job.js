import { releaseDueUpdates } from '../services/updates.service.js';

export const everySeconds = 30;
export const run = releaseDueUpdates;
