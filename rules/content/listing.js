// How the console's lists are searched, filtered, ordered and paged.
import { choice, integer, line, record } from '../common/fields.js';
import { kept } from '../common/groups.js';
import { compareText, searchWords } from '../common/text.js';
import { ENTRY_KINDS } from '../entry/rule.js';
import { PLACE_SECTIONS } from '../places/sections.js';
import { countryNames } from '../search/countries.js';
import { createMatcher } from '../search/matcher.js';
import { isStale } from '../sim/offers.js';

export const PAGE_SIZE = 25;

const retired = (item) => !item.active;

/** `texts` are what a search reads, and what the list is ordered by unless there is an `order`. */
const LISTS = {
  places: {
    texts: (place) => [place.name_en, place.name_ar],
    filters: {
      no_hours: (place) => place.active && !place.open_24_7 && !place.hours,
      retired,
      ...Object.fromEntries(PLACE_SECTIONS.map((section) => [section, (place) => place.section === section])),
    },
  },
  'sim-offers': {
    texts: (offer) => [offer.operator, offer.name, offer.where_to_buy, offer.where_to_buy_ar],
    order: (offer) => `${offer.active ? 0 : 1} ${offer.operator.toLowerCase()} ${offer.price_qar.padStart(10, '0')}`,
    filters: { stale: (offer, today) => offer.active && isStale(offer, today), retired },
  },
  updates: {
    texts: (update) => [update.title_en, update.title_ar, update.body, update.body_ar],
    order: (update) => -new Date(update.published_at),
    filters: {
      urgent: (update) => update.urgent && !update.withdrawn,
      scheduled: (update) => !update.released && !update.withdrawn,
      pinned: (update) => update.pinned,
      withdrawn: (update) => update.withdrawn,
    },
  },
  embassies: {
    texts: (embassy) => [...countryNames(embassy.country), embassy.country, embassy.address],
    filters: { no_phone: (embassy) => !embassy.phone },
  },
  'entry-rules': {
    texts: (rule) => [...countryNames(rule.country), rule.country],
    filters: Object.fromEntries(ENTRY_KINDS.map((kind) => [kind, (rule) => rule.kind === kind])),
  },
  rides: { texts: (ride) => [ride.name, ride.name_ar], order: (ride) => ride.order },
  emergency: { texts: (service) => [service.kind, service.number] },
  holidays: { texts: (holiday) => [holiday.name_en, holiday.name_ar], order: (holiday) => holiday.start_date },
  'help-guides': { texts: (guide) => [guide.title_en, guide.title_ar, guide.keywords], order: (guide) => guide.order },
  notes: { texts: (note) => [note.key, note.text_en, note.text_ar] },
};

/** The only columns of a place that its list entry needs. */
export const LISTED_PLACE_COLUMNS = ['id', 'name_en', 'name_ar', 'section', 'active', 'open_24_7', 'hours'];

const filtersOf = (collection) => LISTS[collection].filters ?? {};

export const listQuerySchema = (collection) =>
  record({ q: line(100), filter: choice(Object.keys(filtersOf(collection))), cursor: integer(0, 10_000_000) });

/** A record, prepared for `listPage`. */
export function listEntry(collection, item) {
  const { texts, order } = LISTS[collection];
  const names = texts(item).filter(Boolean);
  return { item, names, key: order ? order(item) : searchWords(names.join(' ')).join(' ') };
}

export const inListOrder = (entries) =>
  entries.sort((a, b) => compareText(a.key, b.key) || compareText(a.item.id, b.item.id));

const matcherOf = kept((entries) => createMatcher(entries, ({ names }) => names), new WeakMap());

/** One page of `entries`, which are in list order; a search puts its best matches first. `counts` has the number of matches under each filter. */
export function listPage(collection, entries, { q, filter, cursor }, today) {
  const matches = [].concat(...matcherOf(entries)(q ?? '')).map(({ item }) => item);
  const groups = { all: matches };
  for (const [name, passes] of Object.entries(filtersOf(collection)))
    groups[name] = matches.filter((item) => passes(item, today));

  const found = groups[filter ?? 'all'];
  const end = (cursor ?? 0) + PAGE_SIZE;
  return {
    items: found.slice(end - PAGE_SIZE, end),
    cursor: end < found.length ? String(end) : null,
    total: found.length,
    counts: Object.fromEntries(Object.entries(groups).map(([name, items]) => [name, items.length])),
  };
}
