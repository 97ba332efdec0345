import account from './account.js';
import auth from './auth.js';
import editor from './editor.js';
import map from './map.js';
import ownRecords from './ownRecords.js';
import passport from './passport.js';
import permit from './permit.js';
import permitDesk from './permitDesk.js';
import permitQueue from './permitQueue.js';
import security from './security.js';
import sharing from './sharing.js';
import sync from './sync.js';

/** Each file maps `'<access> <METHOD> <path>'` to a handler. */
export const HANDLERS = [
  account,
  auth,
  editor,
  map,
  ownRecords,
  passport,
  permit,
  permitDesk,
  permitQueue,
  security,
  sharing,
  sync,
];
