import { savePreferences } from '#services/preferences';
import { useGuestVisit } from './useGuestVisit';
import { useNationality } from './useNationality';

/** `{country, remember}`. `remember(code)` keeps one on the device; it is absent where a profile or a permit decides. */
export function useOwnCountry() {
  const country = useNationality();
  const visit = useGuestVisit();
  const remember = (nationality) => savePreferences({ visit: { ...visit, nationality } });
  return { country, remember: !country || country === visit.nationality ? remember : undefined };
}
