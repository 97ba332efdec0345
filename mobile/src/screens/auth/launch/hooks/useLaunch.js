import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { startBackgroundWork } from '#background';
import { afterPaint } from '#services/afterPaint';
import { readDevice } from '#services/launch';
import { startsInEmergency } from '../startsInEmergency';

// A finger's lift goes unheard if what it was on has been drawn anew. A browser sends its click a moment after the lift.
const COUNTS_FOR_MS = { down: 2000, lifted: 200 };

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
