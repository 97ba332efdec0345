import { useNavigation } from '@react-navigation/native';
import { priceWithSim } from '@visitor-companion/rules/sim/offers.js';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { LocationPrompt } from '#components/LocationPrompt';
import { PlaceRow } from '#components/places/PlaceRow';
import { Hint, SectionHeading, Text } from '#components/Text';
import { WebsiteButton } from '#components/WebsiteButton';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { fullOfferName } from '#i18n/simOffers';
import { useAddToPlan } from '../hooks/useAddToPlan';
import { useShops } from '../hooks/useShops';
import { SourceLine } from './SourceLine';

const MOST_SHOPS = 5;

function Shop({ shop: { place, km }, onPlan }) {
  const t = useText();
  const navigation = useNavigation();
  const now = useNow();
  const actions = (
    <>
      <Button
        small
        kind="tonal"
        icon="directions"
        onPress={() => navigation.navigate('Route', { lat: place.lat, lng: place.lng, name: localised(place, 'name') })}
      >
        {t('common.directions')}
      </Button>
      {onPlan && (
        <Button small kind="text" onPress={() => onPlan(place.id)}>
          {t('connect.offer.buyHere')}
        </Button>
      )}
    </>
  );
  return (
    <PlaceRow place={place} km={km} at={now} actions={actions}>
      <SourceLine {...place} />
    </PlaceRow>
  );
}

/** The one shop to go to for the advised `offer`, if any is known. */
export function NearestShop({ offer }) {
  const t = useText();
  const { shopsOf, from } = useShops();
  const [shop] = shopsOf(offer);
  if (!shop) return null;
  return (
    <>
      <SectionHeading>{t(`sim.shops.${from}`)}</SectionHeading>
      <Shop shop={shop} />
    </>
  );
}

function Shops({ offer }) {
  const t = useText();
  const { shopsOf, from, location } = useShops();
  const addToPlan = useAddToPlan();
  const shops = shopsOf(offer).slice(0, MOST_SHOPS);
  if (!shops.length) return null;
  const plan = (placeId) => addToPlan({ what: fullOfferName(offer), qar: priceWithSim(offer), placeId });
  return (
    <>
      <LocationPrompt location={location} />
      <Text variant="label">{t(`sim.shops.${from}`)}</Text>
      {shops.map((shop) => (
        <Shop key={shop.place.id} shop={shop} onPlan={plan} />
      ))}
    </>
  );
}

export function WhereToBuy({ offer }) {
  const t = useText();
  const site = offer.url ? (
    <WebsiteButton url={offer.url}>{t('connect.offer.site', { operator: offer.operator })}</WebsiteButton>
  ) : undefined;
  return (
    <>
      <Card actions={site}>
        <SectionHeading>{t('connect.offer.where')}</SectionHeading>
        <Text>{localised(offer, 'where_to_buy') || t('connect.offer.askOperator')}</Text>
        <Hint>{t('connect.sellsNothing')}</Hint>
      </Card>
      <Shops offer={offer} />
    </>
  );
}
