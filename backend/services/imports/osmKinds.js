// OpenStreetMap's tags, sorted into subcategories. The first key that an element has a listed value for decides.
// The query in docs/importing.md asks for these and no others.
export const OSM_KINDS = {
  leisure: {
    resort: 'resort',
    beach_resort: 'resort',
    water_park: 'theme_park',
    indoor_play: 'play_zone',
    amusement_arcade: 'play_zone',
    trampoline_park: 'play_zone',
    bowling_alley: 'indoor',
    ice_rink: 'indoor',
    escape_game: 'indoor',
    park: 'outdoor',
    golf_course: 'outdoor',
    marina: 'watersports',
    spa: 'spa',
  },
  amenity: {
    hospital: 'hospital',
    pharmacy: 'pharmacy',
    clinic: 'health_centre',
    police: 'police_station',
    fire_station: 'fire_station',
    atm: 'atm',
    bank: 'bank',
    bureau_de_change: 'exchange',
    restaurant: 'restaurant',
    cafe: 'cafe',
    ice_cream: 'cafe',
    fast_food: 'fast_food',
    food_court: 'fast_food',
    marketplace: 'souq',
    cinema: 'cinema',
    arts_centre: 'art',
    dive_centre: 'watersports',
    spa: 'spa',
    place_of_worship: 'mosque',
  },
  healthcare: { hospital: 'hospital', pharmacy: 'pharmacy', clinic: 'health_centre' },
  emergency: { ambulance_station: 'ambulance_station' },
  tourism: {
    hotel: 'hotel',
    motel: 'hotel',
    apartment: 'apartment',
    hostel: 'hostel',
    guest_house: 'hostel',
    museum: 'museum',
    gallery: 'gallery',
    artwork: 'art',
    theme_park: 'theme_park',
    zoo: 'outdoor',
    aquarium: 'indoor',
  },
  shop: {
    mall: 'mall',
    supermarket: 'supermarket',
    department_store: 'brand',
    clothes: 'brand',
    shoes: 'brand',
    jewelry: 'brand',
    perfumery: 'brand',
    electronics: 'brand',
    mobile_phone: 'mobile_phone',
  },
  natural: { beach: 'beach', dune: 'desert' },
  historic: {
    fort: 'heritage',
    castle: 'heritage',
    monument: 'heritage',
    ruins: 'heritage',
    archaeological_site: 'heritage',
  },
};

export function subcategoryOf(tags) {
  const valueOf = (name) => tags[name]?.split(';')[0].trim().toLowerCase();
  const key = Object.keys(OSM_KINDS).find((name) => Object.hasOwn(OSM_KINDS[name], valueOf(name)));
  const subcategory = OSM_KINDS[key]?.[valueOf(key)];
  if (subcategory === 'mosque' && valueOf('religion') !== 'muslim') return undefined;
  return subcategory === 'hotel' && /^[5-7]/.test(tags.stars) ? 'luxury' : subcategory;
}

/** Kinds that are worth finding though nobody has named them. */
export const PLAIN_NAMES = {
  atm: ['ATM', 'صراف آلي'],
  exchange: ['Currency exchange', 'صرافة'],
  pharmacy: ['Pharmacy', 'صيدلية'],
  police_station: ['Police station', 'مركز شرطة'],
  fire_station: ['Fire station', 'مركز إطفاء'],
  ambulance_station: ['Ambulance station', 'محطة إسعاف'],
};
