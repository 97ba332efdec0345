import { isOnSale, priceWithSim } from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { formatDate } from '#i18n/format';
import { fullOfferName } from '#i18n/simOffers';
import { layout } from '#styles/layout';
import { OfferSummary } from '../components/OfferSummary';
import { PacksInUse } from '../components/PacksInUse';
import { SetUpGuide } from '../components/SetUpGuide';
import { WhereToBuy } from '../components/WhereToBuy';
import { useAddToPlan } from '../hooks/useAddToPlan';
import { useNeed, useOffersFor, useStay } from '../hooks/useNeed';

export default function SimOffer({ navigation, route }) {
  const t = useText();
  const { owned } = useNeed(route.params);
  const { items, loading } = useOffersFor({ owned });
  const { today, firstDay = today } = useStay();
  const addToPlan = useAddToPlan();
  const offer = items.find(({ id }) => id === route.params.id);

  if (!offer)
    return (
      <Screen loading={loading}>
        <EmptyState
          icon="sim-off-outline"
          title={t('connect.offer.retired')}
          action={{ label: t('connect.offers.all'), onPress: () => navigation.popTo('SimOffers') }}
        />
      </Screen>
    );

  const plan = (placeId) => addToPlan({ what: fullOfferName(offer), qar: priceWithSim(offer), placeId });
  const footer = isOnSale(offer) && (
    <View style={layout.wrap}>
      <Button style={layout.half} onPress={() => plan()}>
        {t('connect.addToPlan')}
      </Button>
      <Button
        kind="secondary"
        style={layout.half}
        onPress={() =>
          navigation.navigate('ExpenseForm', { simOfferId: offer.id, day: firstDay, price: priceWithSim(offer) })
        }
      >
        {t('connect.bought.record')}
      </Button>
    </View>
  );

  return (
    <Screen footer={footer}>
      {!isOnSale(offer) && <Notice tone="warning">{t('connect.offer.retired')}</Notice>}
      <PacksInUse offerId={offer.id} today={today} />
      <Card>
        <OfferSummary offer={offer} today={today} />
        <IconRow icon="calendar-check-outline">
          {t('connect.offer.checked', {
            date: offer.checked_on ? formatDate(offer.checked_on) : t('common.notKnown'),
            source: offer.source || t('common.notKnown'),
          })}
        </IconRow>
      </Card>
      {isOnSale(offer) && <WhereToBuy offer={offer} onAddToPlan={plan} />}
      <SetUpGuide kind={offer.kind} />
    </Screen>
  );
}
