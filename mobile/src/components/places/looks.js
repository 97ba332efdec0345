import { SECTION_LOOKS } from '#styles/sections';

const ICONS = {
  luxury: 'crown-outline',
  apartment: 'office-building',
  hostel: 'bunk-bed',
  pharmacy: 'pill',
  health_centre: 'stethoscope',
  ambulance_station: 'ambulance',
  police_station: 'police-badge',
  fire_station: 'fire-truck',
  brand: 'tag',
  play_zone: 'teddy-bear',
  souq: 'storefront',
  supermarket: 'cart',
  atm: 'credit-card-outline',
  bank: 'bank',
  exchange: 'swap-horizontal',
  spa: 'spa',
  resort: 'palm-tree',
  cafe: 'coffee',
  fast_food: 'hamburger',
  cinema: 'movie-open',
  desert: 'weather-sunny',
  watersports: 'sail-boat',
  mobile_phone: 'cellphone',
  airport: 'airplane',
  mosque: 'mosque',
  indoor: 'bowling',
  outdoor: 'tree',
  gallery: 'image-frame',
  art: 'palette',
  heritage: 'castle',
};

/** `{icon, tone}`: the section's, with the subcategory's own icon where it has one. */
export function placeLook({ section, subcategory }) {
  const { icon = 'map-marker', tone = 'info' } = SECTION_LOOKS[section] ?? {};
  return { icon: ICONS[subcategory] ?? icon, tone };
}
