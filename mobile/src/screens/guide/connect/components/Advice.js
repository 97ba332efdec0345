import { useNavigation } from '@react-navigation/native';
import { cheapestSimPlans, summariseBundle } from '@visitor-companion/rules/sim/advice.js';
import { groupAdvice } from '@visitor-companion/rules/sim/group.js';
import { isOnSale } from '@visitor-companion/rules/sim/offers.js';
import { gapBetween, nextOneUp, whyItWins } from '@visitor-companion/rules/sim/reasons.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { IconRow, LinkRow } from '#components/Rows';
import { useText } from '#hooks/useText';
import { formatDays, formatQar } from '#i18n/format';
import { simName } from '#i18n/simOffers';
import { useAddToPlan } from '../hooks/useAddToPlan';
import { styles } from '../index.styles';
import { bundleData, bundleName } from '../words';
import { BundleCard } from './BundleCard';
import { OfferMarks, PriceSources } from './OfferMarks';
import { OwnPrices } from './OwnPrices';
import { Priced } from './Priced';
import { NearestShop } from './WhereToBuy';

function WhyItWins({ offers, need, bundles }) {
  const t = useText();
  const [winner, second] = bundles;
  const { because, saves } = whyItWins(bundles);
  const next = nextOneUp(offers, need, winner);
  const gives = next && summariseBundle(next);
  return (
    <>
      <IconRow icon="trophy-outline" tone="success">
        {t(`sim.advice.wins.${because}`, { price: formatQar(saves), other: second && simName(second) })}
      </IconRow>
      {next && (
        <IconRow icon="arrow-up-circle-outline">
          {t('sim.advice.nextUp', {
            price: formatQar(gapBetween(next.total_qar, winner.total_qar)),
            data: bundleData(gives.gb),
            days: formatDays(gives.days),
            what: bundleName(next),
          })}
        </IconRow>
      )}
    </>
  );
}

/** One of `groupAdvice`'s ways, with a line for each SIM. */
function WayCard({ way: { way, total_qar, bundles }, cheapest, people, today }) {
  const t = useText();
  const navigation = useNavigation();
  const addToPlan = useAddToPlan();
  const extra = total_qar !== cheapest.total_qar && gapBetween(total_qar, cheapest.total_qar);
  const packs = bundles.flatMap((bundle) => bundle.packs);
  const nameOf = (at) => {
    if (way === 'hotspot') return t('sim.group.everyone');
    return at ? t('sim.group.person', { number: at + 1 }) : t('sim.group.you');
  };
  const ownedBy = (at) => (way === 'hotspot' ? people.flatMap(({ owned }) => owned) : people[at].owned);
  const plan = (
    <Button
      small
      kind={extra ? 'secondary' : 'primary'}
      icon="calendar-plus"
      onPress={() => addToPlan({ what: bundles.map(bundleName).join(' · '), qar: total_qar, offer: packs[0] })}
    >
      {t('connect.addToPlan')}
    </Button>
  );
  return (
    <Card testID="sim-way" tone={extra ? 'neutral' : 'success'} actions={plan}>
      <Priced
        title={t(`sim.group.${way}`)}
        total={total_qar}
        extra={extra}
        unproven={bundles.some(({ unproven }) => unproven)}
      />
      <View style={styles.receipt}>
        {bundles.map((bundle, at) => (
          <LinkRow
            key={at}
            title={`${nameOf(at)} · ${formatQar(bundle.total_qar)}`}
            hint={bundleName(bundle)}
            onPress={() => navigation.navigate('SimOffer', { id: bundle.packs[0].id, owned: ownedBy(at) })}
          />
        ))}
      </View>
      <IconRow icon={way === 'hotspot' ? 'access-point' : 'account-multiple-outline'}>
        {t(`sim.group.about.${way}`)}
      </IconRow>
      <PriceSources offers={packs} />
      <OfferMarks offers={packs} today={today} />
    </Card>
  );
}

/** What to buy, for one person by operator or for a group by way, with the nearest shop and the visitor's own prices. */
export function Advice({ offers, need, group, today }) {
  const t = useText();
  const { people } = group;
  const ways = people.length > 1 ? groupAdvice(offers, group) : [];
  const bundles = people.length > 1 ? [] : cheapestSimPlans(offers, need);
  const best = ways[0] ?? bundles[0];
  const firstPack = (ways[0]?.bundles ?? bundles)[0]?.packs[0];
  return (
    <>
      {ways.map((way) => (
        <WayCard key={way.way} way={way} cheapest={best} people={people} today={today} />
      ))}
      {bundles.map((bundle) => (
        <BundleCard key={bundle.operator + bundle.kind} bundle={bundle} cheapest={best} need={need} today={today}>
          {bundle === best && <WhyItWins offers={offers} need={need} bundles={bundles} />}
        </BundleCard>
      ))}
      {best ? (
        <NearestShop offer={firstPack} />
      ) : (
        <Notice tone="warning" title={t('connect.advice.nothingFits')}>
          {t(offers.some(isOnSale) ? 'connect.advice.askForLess' : 'connect.offers.noneHint')}
        </Notice>
      )}
      <OwnPrices best={best?.total_qar} days={need.days} people={people.length} />
    </>
  );
}
