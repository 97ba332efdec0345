import { useNavigation } from '@react-navigation/native';
import { distanceKm } from '@visitor-companion/rules/common/geo.js';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { LocationPrompt } from '#components/LocationPrompt';
import { PlaceRow } from '#components/places/PlaceRow';
import { SectionHeading, Text } from '#components/Text';
import { useLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { openWebsite } from '#services/links';

/** Nearest first; with no position, in the editor's order. */
function Shops({ placeIds, onAddToPlan }) {
  const t = useText();
  const navigation = useNavigation();
  const { byId } = usePlaces();
  const location = useLocation();
  const now = useNow();
  const shops = placeIds
    .map((id) => byId.get(id))
    .filter((place) => place && place.active !== false)
    .map((place) => ({ place, km: location.fix ? distanceKm(location.fix, place) : undefined }))
    .sort((a, b) => (a.km ?? 0) - (b.km ?? 0));
  if (!shops.length) return null;

  const actionsFor = (place) => (
    <>
      <Button
        small
        kind="tonal"
        icon="directions"
        onPress={() => navigation.navigate('Route', { lat: place.lat, lng: place.lng, name: localised(place, 'name') })}
      >
        {t('common.directions')}
      </Button>
      <Button small kind="text" onPress={() => onAddToPlan(place.id)}>
        {t('connect.offer.buyHere')}
      </Button>
    </>
  );
  return (
    <>
      <LocationPrompt location={location} />
      {shops.map(({ place, km }) => (
        <PlaceRow key={place.id} place={place} km={km} at={now} actions={actionsFor(place)} />
      ))}
    </>
  );
}

export function WhereToBuy({ offer, onAddToPlan }) {
  const t = useText();
  const site = offer.url ? (
    <Button small kind="secondary" icon="open-in-new" onPress={() => openWebsite(offer.url)}>
      {t('connect.offer.site', { operator: offer.operator })}
    </Button>
  ) : undefined;
  return (
    <>
      <Card actions={site}>
        <SectionHeading>{t('connect.offer.where')}</SectionHeading>
        <Text>{localised(offer, 'where_to_buy') || t('connect.offer.askOperator')}</Text>
        <Text variant="small" soft>
          {t('connect.sellsNothing')}
        </Text>
      </Card>
      {offer.place_ids?.length > 0 && <Shops placeIds={offer.place_ids} onAddToPlan={onAddToPlan} />}
    </>
  );
}
