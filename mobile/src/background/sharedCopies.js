import { onForeground } from '#services/foreground';
import { dropSharedCopies } from '#services/shareFile';

const EVERY_MS = 60_000;

/** Clears away what was handed to the share sheet: at launch, on return to the app, and while it is open. */
export function clearSharedCopies() {
  const clear = () => dropSharedCopies().catch(() => {});
  const stopForeground = onForeground(clear);
  const timer = setInterval(clear, EVERY_MS);
  clear();

  return () => {
    stopForeground();
    clearInterval(timer);
  };
}
