import { store } from '../../store';
import { accountFolder } from '../account/disk';
import { storedRecord } from '../storage/records';

/**
 * Where the wizard stood on this device: `{draftId, seen, step, typing}`. `seen` is the draft's answers at the time,
 * and `typing` the answers that are in no draft yet.
 */
export const wizardProgress = () => storedRecord(`${accountFolder(store.getState().session.user)}/permit-wizard`);
