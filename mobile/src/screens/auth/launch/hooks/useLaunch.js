import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { startBackgroundWork } from '#background';
import { loadRefreshTime } from '#services/guide';
import { loadPreferences } from '#services/preferences';
import { restoreSession } from '#services/session';
import { startsInEmergency } from '../startsInEmergency';

// How long a touch holds the launch screen up, so that its tap is not lost. `down` has a limit because no touch-end comes
// for a view that was redrawn; `lifted` waits for the click that a browser sends just after the touch-end.
const COUNTS_FOR_MS = { down: 2000, lifted: 200 };

/** Reads what the first screen needs from the device. It never rejects, and never waits for the network. */
const readDevice = () => Promise.allSettled([loadPreferences(), restoreSession(), loadRefreshTime()]);

/** Calls `work` once the next frame is on the screen. Returns a function that calls it off. */
function afterPaint(work) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Whether a finger is on the view that is given `handlers`. */
function useTouch() {
  const [finger, setFinger] = useState();
  useEffect(() => {
    if (!finger) return;
    const timer = setTimeout(setFinger, COUNTS_FOR_MS[finger]);
    return () => clearTimeout(timer);
  }, [finger]);
  const lift = () => setFinger('lifted');
  const handlers = { onTouchStart: () => setFinger('down'), onTouchEnd: lift, onTouchCancel: lift };
  return { touched: Boolean(finger), handlers };
}

/**
 * The launch screen is painted first. The app starts behind it, in renders that give way to a tap.
 *
 *   cover     the launch screen's props, until the app is drawn and no finger is on it
 *   opening   where to draw the app: nowhere until the device is read, then 'usual' or 'emergency'
 *   onOpened  to be called once the app is drawn there, or has crashed
 */
export function useLaunch() {
  const [emergency, setEmergency] = useState(startsInEmergency);
  const reading = useRef();
  const [started, setStarted] = useState();
  const [opened, setOpened] = useState();
  const [lifted, setLifted] = useState(false);
  const { touched, handlers } = useTouch();

  const wanted = emergency ? 'emergency' : 'usual';
  const opening = started === wanted && wanted;
  if (!lifted && opened === wanted && !touched) setLifted(true);

  useEffect(() => {
    async function start() {
      await (reading.current ??= readDevice());
      startTransition(() => setStarted(wanted));
    }
    return afterPaint(start);
  }, [wanted]);
  useEffect(() => {
    if (!lifted) return;
    let stop = afterPaint(() => (stop = startBackgroundWork()));
    return () => stop();
  }, [lifted]);

  return {
    cover: lifted ? undefined : { emergency, onEmergency: () => setEmergency(true), ...handlers },
    opening,
    onOpened: useCallback(() => setOpened(opening), [opening]),
  };
}
