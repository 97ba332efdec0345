// All of the starter content but the places, which are too many for the app to load with the rest.
import { estimatedFeed } from '../transit/estimate.js';
import { EMBASSIES } from './embassies.data.js';
import { HELP_GUIDES } from './helpGuides.data.js';
import { HOLIDAYS } from './holidays.data.js';
import { LAUNCH_STARTER } from './launch.js';
import { NOTES } from './notes.data.js';
import { RIDE_PROVIDERS } from './rides.data.js';
import { SIM_OFFERS } from './simOffers.data.js';
import { METRO, TRAM } from './transit.data.js';

export const SMALL_STARTER = {
  ...LAUNCH_STARTER,
  rides: () => RIDE_PROVIDERS,
  'sim-offers': () => SIM_OFFERS,
  embassies: () => EMBASSIES.map((embassy) => ({ approximate: false, source: 'OpenStreetMap, Wikidata', ...embassy })),
  notes: () => NOTES,
  holidays: () => HOLIDAYS,
  'help-guides': () => HELP_GUIDES,
  transit: () => [METRO, TRAM].flatMap(estimatedFeed),
};
