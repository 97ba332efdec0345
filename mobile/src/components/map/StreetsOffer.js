import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useText } from '#hooks/useText';
import { savePreferences } from '#services/preferences';
import { acceptStreets, newPackQuery } from '#services/streets';
import { Button } from '../Button';
import { Notice } from '../Notice';

/**
 * Asks before the street pack is fetched on a metered connection, and tells how the fetching goes. "Not now" puts it
 * away until there is a newer pack, except where it is `lasting`, as it should be beside a map.
 */
export function StreetsOffer({ lasting = false }) {
  const t = useText();
  const { data: pack } = useQuery(newPackQuery);
  const declined = useSelector((state) => state.preferences.declinedPrompts);
  if (!pack || (!lasting && declined?.streets === pack.etag)) return null;

  const actions = pack.state !== 'fetching' && (
    <>
      <Button small kind="secondary" onPress={() => void acceptStreets()}>
        {t('streets.download')}
      </Button>
      {!lasting && (
        <Button
          small
          kind="tonal"
          onPress={() => savePreferences({ declinedPrompts: { ...declined, streets: pack.etag } })}
        >
          {t('notifications.notNow')}
        </Button>
      )}
    </>
  );
  return (
    <Notice tone={pack.state === 'failed' ? 'warning' : 'info'} icon="map-outline" actions={actions}>
      {t(`streets.${pack.state}`, { megabytes: Math.ceil(pack.bytes / 1e6) })}
    </Notice>
  );
}
