import { loadRefreshTime } from './guide';
import { loadPreferences } from './preferences';
import { restoreSession } from './session';

/** Reads what the first screen needs from the device. It never rejects, and never waits for the network. */
export const readDevice = () => Promise.allSettled([loadPreferences(), restoreSession(), loadRefreshTime()]);
