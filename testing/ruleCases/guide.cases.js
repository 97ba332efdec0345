// Recipes for places, emergency help, the map and rides.
import { codesOf } from '#rules/emergency/medicalCard.js';
import { createCatalogue } from '#rules/places/catalogue.js';
import { PLACE_SECTIONS, SUBCATEGORIES } from '#rules/places/sections.js';
import { STARTER } from '#rules/starter/index.js';
import {
  anyText,
  below,
  day,
  fix,
  fixed,
  instant,
  language,
  many,
  minutes,
  oneOf,
  pick,
  place,
  PLACES,
  point,
  shaped,
  time,
  typed,
  upTo,
  words,
  yesOrNo,
} from './inputs.js';

const catalogue = fixed(createCatalogue(PLACES));
const places = fixed(STARTER.places());
const section = oneOf(...PLACE_SECTIONS);
const query = () => pick([place().name_en, place().name_ar, words(), 'pharmacy']).slice(0, below(6));
const sometimes = (make) => () => (yesOrNo() ? make() : undefined);
const timedPlace = () => ({
  ...place(),
  special_hours: [{ from: day(), to: day(), hours: { thu: [time(), time()] } }],
});

const spot = shaped({ x: upTo(200), y: upTo(200) });
const box = () => ({ ...spot(), width: 20 + below(150), height: 20 + below(150), clear: 8 });
const frame = fixed({ width: 390, height: 600 });
const view = () => ({ ...spot(), scale: 10 ** (below(7) / 2) });

const contact = shaped({ name: sometimes(words), phone: sometimes(oneOf('+46701740605', '+442079460958')) });
const card = shaped({ id: fixed('card'), allergies: sometimes(words), contacts: many(contact, 2), received: yesOrNo });

const provider = oneOf(...STARTER.rides());
const rideEnd = () => ({ ...point(), name: sometimes(words)() });

export default {
  'starter/entryRules.data.js': { entryRules: (rules) => rules().slice(-3) },
  'entry/rule.js': {
    entryRule: [
      fixed(STARTER['entry-rules']()),
      shaped({ nationality: oneOf('SA', 'GB', 'IN', 'NG', 'XX'), days: upTo(99), stopover: yesOrNo }),
    ],
  },
  'places/catalogue.js': {
    kindTest: (test) =>
      many(place)().map(test({ subcategory: pick([null, ...SUBCATEGORIES.eat]), alwaysOpen: yesOrNo() })),
    searchPlaces: (search) => search(PLACES, query()).slice(0, 5),
    createCatalogue(create) {
      const { search, byName, byId } = create(PLACES);
      return [search(query(), { near: point(), limit: 5 }), byName(language(), section()), byId.size];
    },
  },
  'places/hours.js': {
    pairsOf: [() => place().hours?.sun],
    rangesOpeningOn: [timedPlace, day],
    specialOn: [timedPlace, day],
    openSpansOn: [timedPlace, day],
    openStatusOn: [timedPlace, day, minutes],
    openStatus: [timedPlace, instant],
    openState: [timedPlace, instant],
    weekAhead: [timedPlace, instant],
    openTest: (test) => many(timedPlace)().map(test(instant())),
  },
  'places/links.js': {
    placeLinks: [shaped({ section, url: typed('address'), booking_url: anyText })],
    hostOf: [typed('address')],
  },
  'places/list.js': {
    listOrigin: [catalogue, section, sometimes(point)],
    listPlaces: [catalogue, shaped({ section, query, language, origin: sometimes(point), openAt: sometimes(instant) })],
    listReach: [catalogue, shaped({ section, origin: sometimes(point), subcategory: sometimes(fixed('desert')) })],
    countInRange: [catalogue, section, sometimes(point)],
  },
  'places/nearest.js': { indexPositions: (index) => index(PLACES)(point(), { limit: 5 }) },
  'emergency/guides.js': { stepsField: (field) => field().isValidSync([{ text_en: words(), action: 'embassy' }]) },
  'emergency/medicalCard.js': {
    isBlankContact: [contact],
    isBlankCard: [card],
    cardsIn: [() => (yesOrNo() ? [card()] : { allergies: words(), contact_name: words() })],
    peopleToText: [many(card)],
    codesOf: [card],
    readCardCodes: [() => codesOf(card())],
  },
  'emergency/whereToGo.js': {
    whereToGo: [shaped({ places, age: oneOf('adults', 'children'), fix: sometimes(fix), at: instant })],
  },
  'emergency/nearestHelp.js': {
    nearestHelp: [shaped({ places, services: STARTER.emergency, fix: sometimes(fix), at: instant, language })],
  },
  'emergency/numbers.js': {
    emergencyNumber: [
      many(shaped({ kind: fixed('fire'), number: oneOf('112', '٩٩٩', null) }), 2),
      oneOf('fire', 'police'),
    ],
  },
  'emergency/position.js': {
    isListed: [place],
    plusCodeOf: [point],
    isStaleFix: [fix, instant],
    directionOf: [point, point],
    spokenMetres: [upTo(3000)],
    landmarkFor: [places, fix],
  },
  'map/placement.js': {
    gatherPins: [many(spot, 40), oneOf(0.5, 1, 4), fixed(30)],
    overlap: [box, box],
    isWithin: [box, frame],
    placeLabels: [many(box), many(box, 2), frame],
    fitNames: [many(() => ({ ...box(), text: words(), angle: below(3) - 1 })), many(box, 2), frame],
  },
  'map/view.js': {
    hasPosition: [sometimes(point)],
    toPlane: [point],
    fromPlane: [() => ({ x: below(99), y: below(99) })],
    toFrame: [view, spot],
    boundsOf: [shaped({ markers: many(point), lines: many(shaped({ points: many(point) })), you: sometimes(fix) })],
    fitView: [() => ({ south: 25.1, west: 51.3, north: point().lat, east: point().lng }), frame],
    panned: [view, upTo(99), upTo(99)],
    zoomed: [view, oneOf(0.5, 2)],
    scaleBar: [view, oneOf(100, 120)],
  },
  'rides/links.js': {
    isAppLink: [typed('address')],
    rideEnd: [upTo(120), upTo(200), words],
    endName: [rideEnd],
    isGoodPickup: [fix, instant],
    rideLink: [provider, shaped({ pickup: sometimes(rideEnd), dropoff: rideEnd })],
    takesDropoff: [provider],
    storeLink: [provider, oneOf('ios', 'android', 'web')],
    inOrder: [many(provider, 30)],
  },
};
