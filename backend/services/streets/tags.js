// What OpenStreetMap's tags mean for a traveller and for the map.
import { TRAIT } from '#rules/streets/format.js';

/** How each is drawn, and a car's usual km/h on it with no traffic. */
const HIGHWAYS = new Map(
  Object.entries({
    motorway: ['motorway', 100],
    motorway_link: ['secondary', 55],
    trunk: ['motorway', 80],
    trunk_link: ['secondary', 45],
    primary: ['primary', 60],
    primary_link: ['secondary', 40],
    secondary: ['secondary', 50],
    secondary_link: ['minor', 35],
    tertiary: ['secondary', 40],
    tertiary_link: ['minor', 30],
    unclassified: ['minor', 35],
    road: ['minor', 25],
    residential: ['minor', 25],
    living_street: ['minor', 10],
    service: ['service', 15],
    ...Object.fromEntries(
      ['track', 'path', 'footway', 'pedestrian', 'steps', 'cycleway', 'bridleway'].map((name) => [name, ['path', 0]]),
    ),
  }),
);
const RAILWAYS = ['subway', 'light_rail', 'tram', 'monorail'];
const SETTLEMENTS = new Map([
  ['city', 'city'],
  ['town', 'town'],
  ...['village', 'suburb', 'quarter', 'neighbourhood', 'hamlet'].map((name) => [name, 'district']),
]);

const ACCESS_KEYS = { walk: ['foot', 'access'], drive: ['motorcar', 'motor_vehicle', 'vehicle', 'access'] };
const OPEN = ['yes', 'permissive', 'designated', 'official', 'unknown'];
/** Open to those who have business there. A low speed keeps other drivers out. */
const FOR_CALLERS = ['destination', 'customers', 'taxi'];
const CALLERS_KMH = 8;
const STOP_CARS = [
  'bollard',
  'block',
  'jersey_barrier',
  'cycle_barrier',
  'stile',
  'turnstile',
  'kissing_gate',
  'chain',
];
const SHARE_OF_LIMIT = 0.85;
const LONGEST_NAME = 120;
const ARABIC = /[\u0600-\u06ff]/;

const accessOf = (tags, mode) => ACCESS_KEYS[mode].map((key) => tags[key]).find(Boolean);
const admits = (access = 'yes') => access.split(';').some((one) => OPEN.includes(one) || FOR_CALLERS.includes(one));
const isRoundabout = (tags) => tags.junction === 'roundabout' || tags.junction === 'circular';
const isMotorway = (tags) => tags.highway.startsWith('motorway') || tags.motorroad === 'yes';

/** Bits for forwards and backwards. A road whose direction changes with the hour is never relied on. */
function drivingWays(tags) {
  const implied = isRoundabout(tags) || tags.highway === 'motorway' ? 'yes' : 'no';
  const oneway = tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway ?? implied;
  if (['yes', 'true', '1'].includes(oneway)) return 1;
  if (['-1', 'reverse'].includes(oneway)) return 2;
  return oneway === 'reversible' ? 0 : 3;
}

function speedOf(tags, usual) {
  if (FOR_CALLERS.includes(accessOf(tags, 'drive'))) return CALLERS_KMH;
  const limit = Number.parseInt(tags.maxspeed, 10) * (tags.maxspeed?.includes('mph') ? 1.609 : 1);
  return limit >= 5 ? Math.round(Math.min(limit * SHARE_OF_LIMIT, usual * 1.2)) : usual;
}

/** `[English, Arabic]`, each empty where unknown. A road with only a number goes by that. */
export function namesOf(tags) {
  const local = tags.name ?? tags.ref ?? '';
  const english = tags['name:en'] ?? (ARABIC.test(local) ? '' : local);
  const arabic = tags['name:ar'] ?? (ARABIC.test(local) ? local : '');
  return [english, arabic].map((name) => name.trim().slice(0, LONGEST_NAME));
}

/** `{kind, walk, drive, kmh, traits}` of a way that is drawn as a line, or null. A mode has a bit for each direction. */
export function lineOf(tags) {
  if (!HIGHWAYS.has(tags.highway)) {
    const runs = RAILWAYS.includes(tags.railway) && !tags.service;
    return runs ? { kind: 'metro', walk: 0, drive: 0, kmh: 0, traits: 0 } : null;
  }
  const [kind, usual] = HIGHWAYS.get(tags.highway);
  const drives = usual && tags.service !== 'emergency_access' && admits(accessOf(tags, 'drive'));
  // A track across the desert is no walk to suggest, unless it is signed for walkers.
  const walks = !isMotorway(tags) && (tags.highway !== 'track' || tags.foot) && admits(accessOf(tags, 'walk'));
  const apart = isMotorway(tags) || (tags.tunnel && tags.tunnel !== 'no');
  return {
    kind,
    walk: walks ? 3 : 0,
    drive: drives ? drivingWays(tags) : 0,
    kmh: drives ? speedOf(tags, usual) : 0,
    traits:
      (apart ? TRAIT.APART : 0) |
      (isRoundabout(tags) ? TRAIT.ROUNDABOUT : 0) |
      (tags.highway === 'steps' ? TRAIT.STAIRS : 0),
  };
}

/** The modes that a node with these tags stops. */
export function barredAt(tags) {
  if (!tags.barrier) return [];
  const unsigned = (mode) => (mode === 'drive' && STOP_CARS.includes(tags.barrier) ? 'no' : 'yes');
  return Object.keys(ACCESS_KEYS).filter((mode) => !admits(accessOf(tags, mode) ?? unsigned(mode)));
}

/** 'no' or 'only' for a relation that restricts a car's turn, or null. */
export function restrictionOf(tags) {
  if (!tags.type?.startsWith('restriction') || /motorcar|motor_vehicle/.test(tags.except ?? '')) return null;
  const rule = tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? tags.restriction ?? '';
  return /^(no|only)_(?!.*on_red)/.exec(rule)?.[1] ?? null;
}

/** 'water', 'park' or null. */
export function areaOf(tags) {
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir') return 'water';
  return ['park', 'garden', 'golf_course'].includes(tags.leisure) ? 'park' : null;
}

export const settlementOf = (tags) => SETTLEMENTS.get(tags.place) ?? null;
