// What runs on a timer. `run` is given an AbortSignal, which fires when the server stops.
import { removeUnusedPhotos } from './services/content/photos.js';
import { tidyDatabase } from './services/housekeeping.service.js';
import { forgetOldKeys } from './services/idempotency.service.js';
import { finishImports } from './services/imports/index.js';
import { checkReceipts } from './services/messages/pushReceipts.js';
import { remindEditors } from './services/permitMessages.js';
import { purgeDueAccounts } from './services/purge.service.js';
import { applyRetention } from './services/retention.service.js';
import { scrubEmbedded } from './services/scrub.service.js';
import { releaseDueUpdates } from './services/updates.service.js';

export const JOBS = {
  housekeeping: { everySeconds: 15 * 60, run: tidyDatabase },
  idempotencyKeys: { everySeconds: 24 * 60 * 60, run: forgetOldKeys },
  imports: { everySeconds: 60, run: finishImports },
  purge: { everySeconds: 24 * 60 * 60, run: purgeDueAccounts },
  receipts: { everySeconds: 5 * 60, run: checkReceipts },
  retention: { everySeconds: 6 * 60 * 60, run: applyRetention },
  scrub: { everySeconds: 7 * 24 * 60 * 60, run: scrubEmbedded },
  unusedPhotos: { everySeconds: 60 * 60, run: removeUnusedPhotos },
  updates: { everySeconds: 30, run: releaseDueUpdates },
  waitingPermits: { everySeconds: 60 * 60, run: remindEditors },
};
