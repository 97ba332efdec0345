// The content that a new database is seeded with and that the app carries for a first launch with no network.
// Each section is a function of no arguments that returns items as `/sync` does, with unknown values left out.
import { estimatedFeed } from '../transit/estimate.js';
import { EMBASSIES } from './embassies.data.js';
import { EMERGENCY_SERVICES } from './emergency.data.js';
import { entryRules } from './entryRules.data.js';
import { HOLIDAYS } from './holidays.data.js';
import { NOTES } from './notes.data.js';
import { PLACES } from './places.data.js';
import { RIDE_PROVIDERS } from './rides.data.js';
import { SIM_OFFERS } from './simOffers.data.js';
import { METRO, TRAM } from './transit.data.js';
import { UPDATES } from './updates.data.js';

const PLACE_DEFAULTS = {
  approximate: false,
  open_24_7: false,
  special_hours: [],
  photos: [],
  well_known: false,
  outdoor: false,
  no_road: false,
  active: true,
};

const stationsOf = (kind) => PLACES.filter((place) => place.subcategory === `${kind}_station`).map(({ id }) => id);

export const STARTER = {
  places: () => PLACES.map((place) => ({ ...PLACE_DEFAULTS, ...place })),
  emergency: () => EMERGENCY_SERVICES.map((service) => ({ ...service, station_place_ids: stationsOf(service.kind) })),
  rides: () => RIDE_PROVIDERS,
  'sim-offers': () => SIM_OFFERS,
  updates: () => UPDATES,
  embassies: () => EMBASSIES.map((embassy) => ({ approximate: false, source: 'OpenStreetMap, Wikidata', ...embassy })),
  notes: () => NOTES,
  'entry-rules': entryRules,
  holidays: () => HOLIDAYS,
  transit: () => [METRO, TRAM].flatMap(estimatedFeed),
};
