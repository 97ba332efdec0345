// What an offer gives and costs. Prices have two decimals, so sums in whole dirhams (a hundredth of a riyal) are exact.
import { daysBetween } from '../common/dates.js';
import { groupBy } from '../common/groups.js';
import { compareText } from '../common/text.js';

export const MAX_COMPARED = 3;
export const STALE_DAYS = 90;
/** The call minutes that an offer gives, and that a need may ask for. Unknown minutes count as none. */
export const MINUTES = ['local_minutes', 'international_minutes'];

export const toDirhams = (qar) => Math.round(Number(qar ?? 0) * 100);
export const toQar = (dirhams) => `${Math.floor(dirhams / 100)}.${String(dirhams % 100).padStart(2, '0')}`;

export const isOnSale = (offer) => offer.active !== false;
/** Whether its price was last checked more than `STALE_DAYS` before `today`, or never. */
export const isStale = (offer, today) => !offer.checked_on || daysBetween(offer.checked_on, today) > STALE_DAYS;
/** Infinity for an unlimited offer. */
export const dataOf = (offer) => offer.data_gb ?? Infinity;
/** Offers with the same key can follow each other on one SIM. */
export const simKey = (offer) => `${offer.kind} ${offer.operator.toLowerCase()}`;

/** An offer as it is priced for someone who has a SIM of each operator in `owned`. */
export const withOwnedSims = (offer, owned) =>
  owned.some((operator) => operator.toLowerCase() === offer.operator.toLowerCase())
    ? { ...offer, sim_fee_qar: '0.00' }
    : offer;

const dirhamsWithSim = (offer) => toDirhams(offer.price_qar) + toDirhams(offer.sim_fee_qar);
export const hasSimFee = (offer) => toDirhams(offer.sim_fee_qar) > 0;
/** What a new customer pays. The prices per day and per GB are of this too. */
export const priceWithSim = (offer) => toQar(dirhamsWithSim(offer));
export const pricePerDay = (offer) => toQar(Math.round(dirhamsWithSim(offer) / offer.validity_days));
/** Null where the data is unlimited, or there is none. */
export const pricePerGb = (offer) => (offer.data_gb ? toQar(Math.round(dirhamsWithSim(offer) / offer.data_gb)) : null);

/** Whether this one pack is enough for a need. */
export const coversTrip = (offer, need) =>
  offer.validity_days >= need.days &&
  dataOf(offer) >= need.gb &&
  MINUTES.every((field) => (offer[field] ?? 0) >= (need[field] ?? 0)) &&
  !(need.arrived && offer.abroad_only);

/** Each gives a number that is lowest for the offer to show first. */
const RANKS = {
  price: dirhamsWithSim,
  data: (offer) => -dataOf(offer),
  validity: (offer) => -offer.validity_days,
  value: (offer) => (dataOf(offer) ? dirhamsWithSim(offer) / dataOf(offer) : Infinity),
};
export const OFFER_ORDERS = Object.keys(RANKS);

export function sortOffers(offers, order) {
  const rank = RANKS[order];
  // Two infinite ranks subtract to NaN, which falls through as a tie does.
  return [...offers].sort(
    (a, b) => rank(a) - rank(b) || dirhamsWithSim(a) - dirhamsWithSim(b) || compareText(a.id, b.id),
  );
}

/** `kind` and `operator` keep only those; `covering` is a need that one pack must meet. */
export const filterOffers = (offers, { kind, operator, covering }) =>
  offers.filter(
    (offer) =>
      isOnSale(offer) &&
      (!kind || offer.kind === kind) &&
      (!operator || offer.operator === operator) &&
      (!covering || coversTrip(offer, covering)),
  );

/** Lists of items, one for each SIM that `offerOf(item)` names. */
export const groupBySim = (items, offerOf = (offer) => offer) => [
  ...groupBy(items, (item) => simKey(offerOf(item))).values(),
];
