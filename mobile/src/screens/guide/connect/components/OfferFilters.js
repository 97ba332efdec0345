import { filterOffers } from '@visitor-companion/rules/sim/offers.js';
import { Chip, ChipBar } from '#components/Chips';
import { useText } from '#hooks/useText';

const KINDS = ['sim', 'esim'];

/** Chips for `filters`, as `filterOffers` takes them. Each counts the offers that it would leave. */
export function OfferFilters({ offers, need, filters, onChange }) {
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
