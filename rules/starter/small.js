// All of the starter content but the places, which are too many for the app to load at launch.
import { estimatedFeed } from '../transit/estimate.js';
import { EMBASSIES } from './embassies.data.js';
import { EMERGENCY_SERVICES } from './emergency.data.js';
import { entryRules } from './entryRules.data.js';
import { HELP_GUIDES } from './helpGuides.data.js';
import { HOLIDAYS } from './holidays.data.js';
import { NOTES } from './notes.data.js';
import { RIDE_PROVIDERS } from './rides.data.js';
import { SIM_OFFERS } from './simOffers.data.js';
import { METRO, TRAM } from './transit.data.js';
import { UPDATES } from './updates.data.js';

export const SMALL_STARTER = {
  emergency: () => EMERGENCY_SERVICES.map((service) => ({ ...service, station_place_ids: [] })),
  rides: () => RIDE_PROVIDERS,
  'sim-offers': () => SIM_OFFERS,
  updates: () => UPDATES,
  embassies: () => EMBASSIES.map((embassy) => ({ approximate: false, source: 'OpenStreetMap, Wikidata', ...embassy })),
  notes: () => NOTES,
  'entry-rules': entryRules,
  holidays: () => HOLIDAYS,
  'help-guides': () => HELP_GUIDES,
  transit: () => [METRO, TRAM].flatMap(estimatedFeed),
};
