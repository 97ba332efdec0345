// The one way to tell a person something. A message is stored in the caller's transaction, and sent once that has
// committed. Where jobs do not run, as in most tests, `await sendQueued()` sends what is due.
export { queueMail } from './mailQueue.js';
export { queuePush } from './pushQueue.js';
export { sendQueued } from './sender.js';
