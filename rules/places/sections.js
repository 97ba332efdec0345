/** Each section of the guide with its subcategories, in the order that the app shows them. */
export const SUBCATEGORIES = {
  stay: ['luxury', 'hotel', 'apartment', 'hostel', 'airport'],
  health: ['hospital', 'pharmacy', 'health_centre', 'ambulance_station', 'police_station', 'fire_station'],
  shop: ['mall', 'brand', 'play_zone', 'souq', 'supermarket', 'mobile_phone'],
  transact: ['atm', 'bank', 'exchange'],
  relax: ['spa', 'beach', 'resort'],
  eat: ['restaurant', 'cafe', 'fast_food'],
  enjoy: ['cinema', 'theme_park', 'desert', 'watersports', 'indoor', 'outdoor'],
  discover: ['museum', 'gallery', 'art', 'heritage', 'mosque'],
};

export const PLACE_SECTIONS = Object.keys(SUBCATEGORIES);
export const EMERGENCY_CARE = ['all', 'adults', 'children'];
