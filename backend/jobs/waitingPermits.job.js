export const everySeconds = 60 * 60;
export { remindEditors as run } from '../services/permitMessages.js';
