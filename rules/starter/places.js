import { PLACES } from './places.data.js';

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

export const starterPlaces = () => PLACES.map((place) => ({ ...PLACE_DEFAULTS, ...place }));
