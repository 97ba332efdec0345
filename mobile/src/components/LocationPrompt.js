import { useText } from '#hooks/useText';
import { enableLocation, locate } from '#services/location';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says why a position from `useLocation` is missing or rough, with the way to mend it. */
export function LocationPrompt({ location: { status, fix } }) {
  const t = useText();
  const action = (label, onPress) => (
    <Button small kind="secondary" onPress={onPress}>
      {label}
    </Button>
  );
  if (fix)
    return fix.approximate ? (
      <Notice tone="neutral" icon="crosshairs-question">
        {t('location.approximate')}
      </Notice>
    ) : null;
  if (status === 'checking') return null;
  if (status === 'locating')
    return (
      <Notice tone="neutral" icon="crosshairs-gps">
        {t('location.locating')}
      </Notice>
    );
  if (status === 'unavailable')
    return (
      <Notice tone="warning" icon="crosshairs-off" actions={action(t('common.tryAgain'), locate)}>
        {t('location.unavailable')}
      </Notice>
    );
  return (
    <Notice icon="crosshairs-gps" actions={action(t('location.enable'), enableLocation)}>
      {t(status === 'denied' ? 'location.denied' : 'location.prompt')}
    </Notice>
  );
}
