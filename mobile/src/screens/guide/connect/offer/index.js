import { isOnSale, priceWithSim } from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { fullOfferName } from '#i18n/simOffers';
import { layout } from '#styles/layout';
import { PriceSources } from '../components/OfferMarks';
import { OfferSummary } from '../components/OfferSummary';
import { PacksInUse } from '../components/PacksInUse';
import { WhereToBuy } from '../components/WhereToBuy';
import { useAddToPlan } from '../hooks/useAddToPlan';
import { useNeed, useOffersFor, useStay } from '../hooks/useNeed';

export default function SimOffer({ navigation, route }) {
  const t = useText();
  const { owned } = useNeed(route.params);
  const { items, loading } = useOffersFor({ owned });
  const { today, firstDay = today } = useStay();
  const { user } = useSession();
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

  const price = priceWithSim(offer);
  const recordPack = () => navigation.navigate('SimPack', { offerId: offer.id });
  const recordExpense = () => navigation.navigate('ExpenseForm', { simOfferId: offer.id, day: firstDay, price });
  const footer = isOnSale(offer) && (
    <View style={layout.wrap}>
      <Button style={layout.half} onPress={() => addToPlan({ what: fullOfferName(offer), qar: price, offer })}>
        {t('connect.addToPlan')}
      </Button>
      <Button kind="secondary" style={layout.half} onPress={user && price > 0 ? recordExpense : recordPack}>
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
        <PriceSources offers={[offer]} />
      </Card>
      {isOnSale(offer) && <WhereToBuy offer={offer} />}
      <Card>
        <LinkRow
          icon="cellphone-check"
          title={t('connect.offer.setUp')}
          hint={t('sim.setUp.hint')}
          onPress={() => navigation.navigate('SimSetUp', { kind: offer.kind })}
        />
        <LinkRow icon="gift-outline" title={t('sim.pack.free')} hint={t('sim.pack.freeHint')} onPress={recordPack} />
      </Card>
    </Screen>
  );
}
