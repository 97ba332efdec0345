import { useIsFocused } from '@react-navigation/native';
import { landmarkFor } from '@visitor-companion/rules/emergency/position.js';
import { useEffect, useMemo } from 'react';
import { useGuide } from '#hooks/useGuide';
import { useLocation } from '#hooks/useLocation';
import { usePermit } from '#hooks/usePermit';
import { locate } from '#services/location';

const FOLLOW_MS = 30_000;

/** `{status, fix, landmark, stay}`. The fix follows a visitor who moves while the screen is in view. */
export function useWhereabouts() {
  const { status, fix } = useLocation();
  const places = useGuide('places').items;
  const { permit } = usePermit();
  const following = useIsFocused() && Boolean(fix);

  useEffect(() => {
    if (!following) return undefined;
    const timer = setInterval(locate, FOLLOW_MS);
    return () => clearInterval(timer);
  }, [following]);

  const landmark = useMemo(() => (fix ? landmarkFor(places, fix) : undefined), [places, fix]);
  return { status, fix, landmark, stay: permit?.stay_address };
}
