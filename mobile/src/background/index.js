import { keepFresh } from '#services/refresh';
import { keepStreets } from '#services/streets';
import { followColourScheme } from './colourScheme';
import { keepLeaveReminders } from './leaveReminders';
import { keepPermitCopies } from './permitCopies';
import { listenForPermitPush } from './permitPush';
import { followNotifications } from './notifications';
import { followOtherTabs } from './otherTabs';
import { clearSharedCopies } from './sharedCopies';
import { keepSimReminders } from './simReminders';
import { keepAppOffline } from './serviceWorker';

/** Work that goes on behind every screen. Each task starts after the first screen is drawn, and returns its stop. */
export function startBackgroundWork() {
  const stops = [
    keepFresh,
    keepStreets,
    followColourScheme,
    followOtherTabs,
    keepAppOffline,
    keepPermitCopies,
    listenForPermitPush,
    followNotifications,
    keepSimReminders,
    keepLeaveReminders,
    clearSharedCopies,
  ].map((start) => start());
  return () => stops.forEach((stop) => stop?.());
}
