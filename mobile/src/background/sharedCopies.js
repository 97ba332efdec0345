import { AppState } from 'react-native';
import { dropSharedCopies } from '../services/shareFile';

const EVERY_MS = 60_000;

/** Clears away what was handed to the share sheet: at launch, on return to the app, and while it is open. */
export function clearSharedCopies() {
  const clear = () => dropSharedCopies().catch(() => {});
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && clear());
  const timer = setInterval(clear, EVERY_MS);
  clear();

  return () => {
    foreground.remove();
    clearInterval(timer);
  };
}
