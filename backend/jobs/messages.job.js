import { keepSending } from '../services/messages/sender.js';

// Every process runs it, for as long as the process lives.
export const everySeconds = 0;
export const run = keepSending;
