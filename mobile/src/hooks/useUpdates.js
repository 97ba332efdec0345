import { isStanding, newestFirst } from '@visitor-companion/rules/updates/order.js';
import { useEffect, useMemo, useState } from 'react';
import { onForeground } from '#services/foreground';
import { useGuide } from './useGuide';

const LONGEST_WAIT_MS = 60_000;

/** Official updates, newest first: `{updates, loading}`. */
export function useUpdates() {
  const { items, loading } = useGuide('updates');
  return { updates: useMemo(() => newestFirst(items), [items]), loading };
}

/** The urgent alerts that stand, newest first. Each leaves at its end, with or without a signal. */
export function useUrgentAlerts() {
  const { updates } = useUpdates();
  const [now, setNow] = useState(() => new Date());
  const alerts = updates.filter((update) => isStanding(update, now));
  const nextEnd = Math.min(...alerts.map(({ ends_at }) => Date.parse(ends_at)));

  useEffect(() => {
    if (nextEnd === Infinity) return undefined;
    // A timer stops while a phone sleeps, so none is trusted for long.
    const look = () => setNow(new Date());
    const timer = setTimeout(look, Math.min(nextEnd - Date.now(), LONGEST_WAIT_MS));
    const stopForeground = onForeground(look);
    return () => {
      clearTimeout(timer);
      stopForeground();
    };
  }, [nextEnd, now]);
  return alerts;
}
