import { accountFolder } from '../account/disk';
import { currentUser } from '../session';
import { storedRecord } from '../storage/records';

/**
 * Where the wizard stood on this device: `{draftId, seen, step, typing}`. `seen` is the draft's answers at the time,
 * and `typing` the answers that are in no draft yet.
 */
export const wizardProgress = () => storedRecord(`${accountFolder(currentUser())}/permit-wizard`);
