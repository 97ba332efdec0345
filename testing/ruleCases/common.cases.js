// Recipes for the shared rules, accounts and the editors' content.
import * as fields from '#rules/common/fields.js';
import { parseHours } from '#rules/content/hoursText.js';
import { listEntry } from '#rules/content/listing.js';
import { CONTENT_COLLECTIONS } from '#rules/content/schemas.js';
import { STARTER } from '#rules/starter/index.js';
import {
  anyDate,
  anyText,
  day,
  fixed,
  id,
  instant,
  language,
  many,
  minutes,
  oneOf,
  pick,
  place,
  point,
  shaped,
  time,
  timestamp,
  typed,
  upTo,
  words,
  yesOrNo,
} from './inputs.js';

const withNoArguments = (...names) => Object.fromEntries(names.map((name) => [name, []]));
const collection = oneOf(...CONTENT_COLLECTIONS);
const entry = () => listEntry('places', place());
const SERVER_TIMES = ['2027-03-10T08:00:00Z', '2027-03-10T08:00:00.123456+03:00', '2027-03-10T08:00+03:00'];
const serverTime = () => pick([timestamp(), ...SERVER_TIMES]);

export default {
  'common/check.js': { check: [fields.decimal, typed('amount')] },
  'common/dates.js': {
    isDate: [typed('date')],
    isTime: [() => pick([time, anyText])()],
    qatarDate: [instant],
    qatarMinutes: [instant],
    qatarInstant: [anyDate, minutes],
    addDays: [anyDate, upTo(800)],
    addMonths: [anyDate, upTo(30)],
    daysBetween: [anyDate, anyDate],
    weekdayOf: [anyDate],
    toMinutes: [time],
    toTime: [upTo(2000)],
  },
  'common/groups.js': {
    kept: (kept) => many(words)().map(kept((text) => text.length)),
    groupBy: (groupBy) => [...groupBy([words(), words(), words()], (text) => text.length % 2)],
  },
  'common/fields.js': {
    ...withNoArguments('line', 'text', 'id', 'date', 'time', 'instant', 'email', 'phone', 'webAddress'),
    ...withNoArguments('decimal', 'positiveDecimal', 'number', 'flag', 'version'),
    rule: (rule) => rule(fields.line(), 'bad_url', fields.isWebAddress),
    verbatim: [fixed(20)],
    choice: [fixed(['souq waqif'])],
    isWebAddress: [typed('address')],
    integer: [fixed(0), fixed(60)],
    list: [fields.id, fixed(2)],
    record: [shaped({ day: fields.date })],
  },
  'common/phone.js': {
    readPhone: [oneOf('+44 (0)20 7946 0958', '4400 0001', '07700 900123', '999'), oneOf('QA', undefined)],
    withRingingPhones: [() => fields.record({ phone: fields.phone() })],
  },
  'common/geo.js': {
    distanceKm: [point, point],
    coordinatesOf: [point],
    readCoordinates: [oneOf('25.2867, 51.5333', '@25.1,51.2,17z', '25')],
    isInQatar: [shaped({ lat: oneOf(24, 25.3, 26), lng: oneOf(50.8, 51.5) })],
  },
  'common/text.js': {
    tidy: (tidy) => many(() => tidy(anyText(), { compact: yesOrNo(), letters: pick(['upper', 'lower', null]) }), 30)(),
    searchWords: [() => many(words)().join(' ')],
    foldedWords: [words],
    inLanguage: [place, fixed('name'), language],
    compareText: [words, words],
  },
  'account/deletion.js': { deletionDueAt: [serverTime], canCancelDeletion: [oneOf('2027-03-03T08:00:00Z'), instant] },
  'updates/order.js': {
    newestFirst: [many(shaped({ id, published_at: serverTime }))],
    pinnedFirst: [many(shaped({ id, pinned: oneOf(true, false) }))],
    isStanding: [shaped({ urgent: oneOf(true, false), ends_at: serverTime }), instant],
  },
  'search/spelling.js': {
    wordsOf: [anyText],
    isFiller: [oneOf('ar', 'the', 'souq'), fixed(0), fixed(['ar', 'rayyan'])],
    isArabic: [words],
    withoutArticle: [words],
    soundOf: (soundOf) => `${place().name_en} ${place().name_ar}`.toLowerCase().split(' ').map(soundOf),
    consonantsOf: [words],
    startsWithSlip: [fixed('sheraton'), oneOf('sheratn', 'shreaton', 'hilton')],
  },
  'search/matcher.js': { createMatcher: (create) => create(many(words, 30)(), (text) => [text])(words()) },
  'search/countries.js': {
    countryNamesIn: [language, oneOf('GB', 'EG')],
    countryNames: [oneOf('GB', 'EG', 'DE')],
    searchCountries: [oneOf('uk', 'مصري', 'Filipino', 'germny', 'united')],
  },
  'content/fields.js': {
    ...withNoArguments('placeIds', 'photos', 'riyals', 'weeklyHours', 'specialHours', 'rideTemplate'),
    paragraphs: [fixed(20)],
    coordinate: (coordinate) => fields.record({ lat: coordinate(), lng: coordinate() }),
  },
  'content/implied.js': { impliedChanges: [fixed('places'), place] },
  'content/hoursText.js': {
    hoursOf: [fixed(many(() => [time(), time()], 2))],
    parseHours: [typed('hours')],
    printHours: [() => parseHours(typed('hours')()) ?? place()],
  },
  'content/listing.js': {
    listQuerySchema: [fixed('places')],
    listEntry: (entryOf) => [collection()].map((name) => entryOf(name, pick(STARTER[name]()))),
    inListOrder: [many(entry)],
    listPage: [fixed('places'), many(entry, 40), shaped({ q: oneOf('', 'al', 'م'), filter: oneOf(null, 'eat') }), day],
  },
  'content/schemas.js': { blankRecord: [collection, instant] },
  'starter/places.js': { starterPlaces: (places) => pick(places()) },
  'starter/launch.js': { LAUNCH_STARTER: (starter) => pick(starter.updates()) },
  'starter/small.js': { SMALL_STARTER: (starter) => pick(starter.notes()) },
  'starter/index.js': { STARTER: (starter) => Object.values(starter).map((items) => pick(items())) },
};
