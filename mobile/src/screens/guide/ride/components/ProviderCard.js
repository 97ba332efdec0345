import { endName, rideLink, storeLink, takesDropoff } from '@visitor-companion/rules/rides/links.js';
import { Platform, View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { LinkRow } from '#components/Rows';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { copyText, openWebsite } from '#services/links';
import { openUrl } from '#services/openUrl';
import { layout } from '#styles/layout';
import { SECTION_LOOKS } from '#styles/sections';

const ON_WEB = Platform.OS === 'web';

function system() {
  if (!ON_WEB) return Platform.OS;
  if (/Android/.test(navigator.userAgent)) return 'android';
  // An iPad's browser calls itself a Macintosh.
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'ios' : undefined;
}

export function ProviderCard({ provider, pickup, dropoff }) {
  const t = useText();
  const name = localised(provider, 'name');
  const link = rideLink(provider, { pickup, dropoff });
  const filled = link && dropoff && takesDropoff(provider);
  const openStore = () => openWebsite(storeLink(provider, system()));
  const open = async () => (link && (await openUrl(link))) || openStore();
  // A browser never says whether a deep link was taken, so there the store has a button of its own.
  const offersStore = Boolean(link) && ON_WEB;
  const offersCopy = Boolean(dropoff) && !filled;

  return (
    <Card testID="ride-provider">
      <LinkRow
        {...SECTION_LOOKS.ride}
        title={name}
        hint={t(filled ? 'rides.opensFilled' : link ? 'rides.opensApp' : 'rides.opensStore')}
        onPress={open}
      />
      {(offersStore || offersCopy) && (
        <View style={layout.wrap}>
          {offersCopy && (
            <Button kind="tonal" small icon="content-copy" onPress={() => copyText(endName(dropoff))}>
              {t('rides.copyDestination')}
            </Button>
          )}
          {offersStore && (
            <Button kind="tonal" small icon="download" onPress={openStore}>
              {t('rides.getApp', { name })}
            </Button>
          )}
        </View>
      )}
    </Card>
  );
}
