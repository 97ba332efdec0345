import { accountFolder } from '../account/disk';
import { currentUser } from '../session';
import { storedRecord } from '../storage/records';

/**
 * Where the wizard stood on this device: `{draftId, step, typing, typedAt, seen}`. `typing` is the answers that are in
 * no draft yet; `newerTyping` explains the last two.
 */
export const wizardProgress = () => storedRecord(`${accountFolder(currentUser())}/permit-wizard`);
