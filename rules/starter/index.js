// The content that a new database is seeded with and that the app carries for a first launch with no network.
// Each section is a function of no arguments that returns items as `/sync` does, with unknown values left out.
import { PLACES } from './places.data.js';
import { starterPlaces } from './places.js';
import { SMALL_STARTER } from './small.js';

const stationsOf = (kind) => PLACES.filter((place) => place.subcategory === `${kind}_station`).map(({ id }) => id);

export const STARTER = {
  places: starterPlaces,
  ...SMALL_STARTER,
  emergency: () =>
    SMALL_STARTER.emergency().map((service) => ({ ...service, station_place_ids: stationsOf(service.kind) })),
};
