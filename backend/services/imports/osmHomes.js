// People bookmark their own homes in map apps that write to OpenStreetMap, as a guest house, an artwork or a castle.

/** Tags that a bookmark does not have. It may well have a phone and an address. */
const PUBLIC_TAGS = [
  'website',
  'contact:website',
  'brand',
  'wikidata',
  'wikipedia',
  'stars',
  'rooms',
  'heritage',
  'artwork_type',
  'artist_name',
];

const LODGING = /\b(hotel|hostel|motel|inn|suites|resort|guest ?house|aparthotel)\b|فندق|نزل|منتجع/i;
const LANDMARK =
  /\b(fort|castle|kalet|qal'?at|palace|towers?|monument|memorial|arch(es)?|statue|sculpture)\b|قلعة|قصر|برج|نصب|تمثال/i;
/** The tags that bookmarks are given, each with the words that make a name public all the same. */
const MISUSED = {
  tourism: { guest_house: LODGING, apartment: LODGING, hostel: LODGING, motel: LODGING, artwork: LANDMARK },
  historic: { castle: LANDMARK, monument: LANDMARK },
};

const HOME =
  /^(my[ _](home|house|room|place|flat|camp|villa)|home$)|\b(accomm?odation|labou?r camp|compo?ui?nd)\b|بيتنا|بيتي|منزلي/i;
const HOME_AS_HOTEL = /\b(room|mess|villa|flat|bldg|building|home)\b|شقة|فيلا|سكن/i;

export function isPrivateHome(tags) {
  if (PUBLIC_TAGS.some((key) => tags[key])) return false;
  const names = [tags['name:en'], tags.name, tags['name:ar']].filter(Boolean);
  const says = (words) => names.some((name) => words.test(name));
  if (says(HOME)) return true;
  if (tags.tourism === 'hotel') return says(HOME_AS_HOTEL) && !says(LODGING);
  const key = Object.keys(MISUSED).find((name) => Object.hasOwn(MISUSED[name], tags[name]));
  return Boolean(key) && !tags.amenity && !tags.shop && names.length > 0 && !says(MISUSED[key][tags[key]]);
}
