import { cheapestSimPlans } from '@visitor-companion/rules/sim/advice.js';
import {
  coversTrip,
  dataOf,
  isOnSale,
  MAX_COMPARED,
  pricePerDay,
  pricePerGb,
  priceWithSim,
} from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { MeterBar } from '#components/MeterBar';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { Caption, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDays, formatQar } from '#i18n/format';
import { formatGb, fullOfferName, offerName, simName } from '#i18n/simOffers';
import { NeedLine } from '../components/NeedLine';
import { OfferMarks } from '../components/OfferMarks';
import { useNeed, useOffersFor, useStay } from '../hooks/useNeed';
import { styles } from '../index.styles';

function Columns({ offers, cell }) {
  return (
    <View style={styles.columns}>
      {offers.map((offer) => (
        <View key={offer.id} style={styles.column}>
          {cell(offer)}
        </View>
      ))}
    </View>
  );
}

/** One fact about each offer. With `amountOf` each gets a bar, ticked at `mark`. */
function Row({ offers, title, textOf, amountOf, mark, toneOf }) {
  const longest = amountOf && Math.max(mark ?? 0, ...offers.map(amountOf).filter(Number.isFinite));
  const cell = (offer) => (
    <>
      <Text variant="label" accessibilityHint={fullOfferName(offer)}>
        {textOf(offer)}
      </Text>
      {amountOf && <MeterBar share={amountOf(offer) / longest} mark={mark / longest} tone={toneOf?.(offer)} />}
    </>
  );
  return (
    <View style={styles.compared}>
      <Caption level={2}>{title}</Caption>
      <Columns offers={offers} cell={cell} />
    </View>
  );
}

function rowsFor(need, best, t) {
  const against = (amountOf, mark) => ({
    amountOf,
    mark,
    toneOf: (offer) => (amountOf(offer) >= mark ? 'success' : 'warning'),
  });
  const minutes = (field) => (offer) => offer[field] ?? t('common.notKnown');
  return [
    {
      title: t('connect.compare.data', { need: formatGb(need.gb) }),
      textOf: (offer) => formatGb(offer.data_gb),
      ...against(dataOf, need.gb),
    },
    {
      title: t('connect.compare.days', { need: formatDays(need.days) }),
      textOf: (offer) => formatDays(offer.validity_days),
      ...against((offer) => offer.validity_days, need.days),
    },
    {
      title: best ? t('connect.compare.priceAgainst', { best: formatQar(best) }) : t('connect.compare.price'),
      textOf: (offer) => formatQar(priceWithSim(offer)),
      amountOf: (offer) => Number(priceWithSim(offer)),
      mark: best && Number(best),
    },
    { title: t('connect.compare.perGb'), textOf: (offer) => (pricePerGb(offer) ? formatQar(pricePerGb(offer)) : '–') },
    { title: t('connect.compare.perDay'), textOf: (offer) => formatQar(pricePerDay(offer)) },
    { title: t('connect.compare.localMinutes'), textOf: minutes('local_minutes') },
    { title: t('connect.compare.internationalMinutes'), textOf: minutes('international_minutes') },
  ];
}

export default function SimCompare({ navigation, route }) {
  const t = useText();
  const need = useNeed(route.params);
  const { items, loading } = useOffersFor(need);
  const { today } = useStay();
  const offers = [...new Set(String(route.params?.ids).split(','))]
    .flatMap((id) => items.filter((offer) => offer.id === id && isOnSale(offer)))
    .slice(0, MAX_COMPARED);

  if (offers.length < 2)
    return (
      <Screen loading={loading}>
        <EmptyState
          icon="compare-horizontal"
          title={t('connect.compare.pick')}
          action={{ label: t('connect.offers.all'), onPress: () => navigation.popTo('SimOffers', need) }}
        />
      </Screen>
    );

  const [best] = cheapestSimPlans(items, need);
  const name = (offer) => (
    <View>
      <Caption>{simName(offer)}</Caption>
      <Text variant="strong">{offerName(offer)}</Text>
    </View>
  );
  const verdict = (offer) => (
    <Text variant="caption" tone={coversTrip(offer, need) ? 'success' : 'warning'}>
      {t(coversTrip(offer, need) ? 'connect.compare.enough' : 'connect.compare.notEnough')}
    </Text>
  );
  const link = (offer) => (
    <Button
      small
      kind="tonal"
      label={t('connect.compare.viewOffer', { name: fullOfferName(offer) })}
      onPress={() => navigation.navigate('SimOffer', { id: offer.id, owned: need.owned })}
    >
      {t('connect.compare.view')}
    </Button>
  );

  return (
    <Screen>
      <NeedLine need={need} />
      <Card>
        <Columns offers={offers} cell={name} />
        <Columns offers={offers} cell={verdict} />
        {rowsFor(need, best?.total_qar, t).map((row) => (
          <Row key={row.title} offers={offers} {...row} />
        ))}
        <Columns offers={offers} cell={(offer) => <OfferMarks offers={[offer]} today={today} />} />
        <Columns offers={offers} cell={link} />
      </Card>
    </Screen>
  );
}
