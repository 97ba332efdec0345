import { filterOffers, MAX_COMPARED, OFFER_ORDERS, sortOffers } from '@visitor-companion/rules/sim/offers.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Chip, ChipBar } from '#components/Chips';
import { ChoiceInput } from '#components/form/ChoiceField';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { fullOfferName } from '#i18n/simOffers';
import { toast } from '#services/feedback';
import { refreshAll } from '#services/refresh';
import { NeedLine } from '../components/NeedLine';
import { OfferSummary } from '../components/OfferSummary';
import { useNeed, useOffersFor, useStay } from '../hooks/useNeed';

function OfferCard({ offer, today, ticked, onTick, onPress }) {
  const t = useText();
  const where = localised(offer, 'where_to_buy');
  const tick = (
    <Chip
      selected={ticked}
      icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={t('connect.compare.tickOffer', { name: fullOfferName(offer) })}
      onPress={onTick}
    >
      {t('connect.compare.tick')}
    </Chip>
  );
  return (
    <Card testID="sim-offer" onPress={onPress} actions={tick}>
      <OfferSummary offer={offer} today={today} />
      {where ? <IconRow icon="store-outline">{where}</IconRow> : null}
    </Card>
  );
}

function NoOffers({ filters, onClear }) {
  const t = useText();
  if (!Object.values(filters).some(Boolean))
    return (
      <EmptyState
        icon="sim-off-outline"
        title={t('connect.offers.none')}
        action={{ label: t('common.tryAgain'), onPress: refreshAll }}
      >
        {t('connect.offers.noneHint')}
      </EmptyState>
    );
  return (
    <EmptyState
      icon="filter-off-outline"
      title={t('common.noMatches')}
      action={{ label: t('connect.offers.showAll'), onPress: onClear }}
    >
      {filters.kind === 'esim' ? t('connect.offers.noEsim') : filters.covering && t('connect.offers.noneCovers')}
    </EmptyState>
  );
}

const KINDS = ['sim', 'esim'];

/** Chips for `filters`, as `filterOffers` takes them. Each counts the offers that it would leave. */
function OfferFilters({ offers, need, filters, onChange }) {
  const t = useText();
  const operators = [...new Set(filterOffers(offers, {}).map((offer) => offer.operator))].sort();
  const chip = (field, value, label, selected = filters[field] === value) => (
    <Chip
      key={`${field} ${label}`}
      selected={selected}
      count={filterOffers(offers, { ...filters, [field]: value }).length}
      onPress={() => onChange({ ...filters, [field]: selected ? undefined : value })}
    >
      {label}
    </Chip>
  );
  return (
    <ChipBar>
      {chip('covering', need, t('connect.offers.covers'), Boolean(filters.covering))}
      {KINDS.map((kind) => chip('kind', kind, t(`connect.kinds.${kind}`)))}
      {operators.map((operator) => chip('operator', operator, operator))}
    </ChipBar>
  );
}

export default function SimOffers({ navigation, route }) {
  const t = useText();
  const need = useNeed(route.params);
  const { items, loading } = useOffersFor(need);
  const { today } = useStay();
  const [filters, setFilters] = useState({});
  const [order, setOrder] = useState('price');
  const [tickedIds, setTickedIds] = useState([]);
  const ticked = tickedIds.filter((id) => filterOffers(items, {}).some((offer) => offer.id === id));

  function tick({ id }) {
    if (ticked.includes(id)) setTickedIds(ticked.filter((other) => other !== id));
    else if (ticked.length < MAX_COMPARED) setTickedIds([...ticked, id]);
    else toast(t('connect.compare.full'));
  }

  const list = {
    data: sortOffers(filterOffers(items, filters), order),
    renderItem: ({ item }) => (
      <OfferCard
        offer={item}
        today={today}
        ticked={ticked.includes(item.id)}
        onTick={() => tick(item)}
        onPress={() => navigation.navigate('SimOffer', { id: item.id, owned: need.owned })}
      />
    ),
    ListEmptyComponent: <NoOffers filters={filters} onClear={() => setFilters({})} />,
  };
  const compare = ticked.length > 0 && (
    <Button
      icon="compare-horizontal"
      disabled={ticked.length < 2}
      onPress={() => navigation.navigate('SimCompare', { ...need, ids: ticked.join() })}
    >
      {ticked.length < 2 ? t('connect.compare.oneMore') : t('connect.compare.open', { total: ticked.length })}
    </Button>
  );

  return (
    <Screen
      loading={loading}
      onRefresh={refreshAll}
      top={<OfferFilters offers={items} need={need} filters={filters} onChange={setFilters} />}
      list={list}
      footer={compare}
    >
      <NeedLine need={need} />
      <ChoiceInput
        label={t('connect.offers.sortBy')}
        options={OFFER_ORDERS.map((value) => ({ value, label: t(`connect.offers.orders.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
    </Screen>
  );
}
