import { useText } from '#hooks/useText';
import { formatAge } from '#i18n/format';
import { enableLocation, locate } from '#services/location';
import { Notice } from './Notice';

const ENABLE = { label: 'location.enable', onPress: enableLocation };
const RETRY = { label: 'common.tryAgain', onPress: locate };

/** By the key of its words in `location`. */
const PROMPTS = {
  unasked: { icon: 'crosshairs-gps', action: ENABLE },
  denied: { icon: 'crosshairs-gps', action: ENABLE },
  off: { tone: 'warning', icon: 'crosshairs-off', action: ENABLE },
  locating: { tone: 'neutral', icon: 'crosshairs-gps' },
  unavailable: { tone: 'warning', icon: 'crosshairs-off', action: RETRY },
  stale: { tone: 'warning', icon: 'clock-alert-outline' },
  approximate: { tone: 'neutral', icon: 'crosshairs-question' },
};

/** Says why a position from `useLocation` is missing, old or rough, with the way to mend it. */
export function LocationPrompt({ location: { status, fix, stale } }) {
  const t = useText();
  const names = [status, stale && 'stale', fix?.approximate && 'approximate'].filter((name) => name in PROMPTS);
  return names.map((name) => {
    const { action, ...look } = PROMPTS[name];
    const offer = action && { label: t(action.label), onPress: action.onPress };
    return (
      <Notice key={name} {...look} action={offer}>
        {t(`location.${name}`, { age: fix && formatAge(fix.at) })}
      </Notice>
    );
  });
}
