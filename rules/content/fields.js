// Field types that only content has. Each `format` tells the console's form which control to draw.
import * as yup from 'yup';
import { isDate, isTime, WEEKDAYS } from '../common/dates.js';
import { date, decimal, id, line, list, number, record, rule, text } from '../common/fields.js';
import { isInQatar } from '../common/geo.js';
import { pairsOf } from '../places/hours.js';
import { isAppLink } from '../rides/links.js';

export const MAX_PHOTOS = 10;
export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_RANGES_A_DAY = 6;
export const PHOTO_PATH = '/api/photos/';
const RIDE_PLACEHOLDERS = ['pickup', 'dropoff'].flatMap((end) =>
  ['lat', 'lng', 'name'].map((part) => `{${end}_${part}}`),
);

export const paragraphs = (max) => text(max).meta({ format: 'multiline' });
export const placeIds = () => list(id().required(), 500).meta({ format: 'places' });

export const photos = () =>
  list(
    rule(line(100).required(), 'bad_photo', (path) =>
      /^\/api\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(path),
    ),
    MAX_PHOTOS,
  ).meta({ format: 'photos' });

const AMOUNT = /^(\d+)(?:\.(\d\d?)0*)?$/;
const withDirhams = (_, riyals, dirhams = '') => `${Number(riyals)}.${dirhams.padEnd(2, '0')}`;

/** Riyals as the database gives them back: `75` is `75.00`. A third decimal is refused, never rounded. */
export function riyals() {
  const amount = decimal().transform((value) =>
    typeof value === 'string' ? value.replace(AMOUNT, withDirhams) : value,
  );
  const checks = [
    ['negative', (value) => !value.startsWith('-')],
    ['too_precise', (value) => !/^\d+\.\d{3,}$/.test(value)],
    ['too_large', (value) => !(Number(value) > 100_000)],
  ];
  return checks.reduce((schema, [code, passes]) => rule(schema, code, passes), amount);
}

function positionFault(lat, lng) {
  if (!Number.isFinite(lat) || !Number.isFinite(lng) || isInQatar({ lat, lng })) return undefined;
  return isInQatar({ lat: lng, lng: lat }) ? 'position_swapped' : 'outside_qatar';
}

/** `lat` or `lng`. Both are given or neither, and together they lie in Qatar. */
export const coordinate = () =>
  number()
    .meta({ format: 'coordinate' })
    .test('position', (value, { parent: { lat, lng }, createError }) => {
      const fault = value === null && Number.isFinite(lat ?? lng) ? 'required' : positionFault(lat, lng);
      return !fault || createError({ message: fault });
    });

const isClock = (value) => typeof value === 'string' && isTime(value);
const isPair = (pair) =>
  Array.isArray(pair) && pair.length === 2 && isClock(pair[0]) && (isClock(pair[1]) || pair[1] === '24:00');
const isDay = ([day, entry]) =>
  WEEKDAYS.includes(day) && Array.isArray(entry) && entry.length <= MAX_RANGES_A_DAY && pairsOf(entry).every(isPair);
const isWeek = (hours) => typeof hours === 'object' && !Array.isArray(hours) && Object.entries(hours).every(isDay);

export const weeklyHours = () => rule(yup.mixed().nullable(), 'bad_hours', isWeek).meta({ format: 'hours' });

const hasDates = (period) => isDate(period?.from) && isDate(period?.to);
const period = record({
  from: date().required(),
  to: rule(date().required(), 'period_backwards', (to, { parent }) => !hasDates(parent) || parent.from <= to),
  hours: weeklyHours().required(),
}).required();

const noneOverlap = (periods) =>
  periods
    .filter(hasDates)
    .every((a, index, dated) => dated.slice(0, index).every((b) => a.to < b.from || b.to < a.from));

export const specialHours = () =>
  rule(list(period, 20), 'periods_overlap', noneOverlap).meta({
    format: 'special-hours',
  });

const hasKnownPlaceholders = (template) =>
  !/[{}]/.test(RIDE_PLACEHOLDERS.reduce((rest, name) => rest.split(name).join(''), template));

export const rideTemplate = () =>
  rule(rule(text(2000), 'bad_app_link', isAppLink), 'unknown_placeholder', hasKnownPlaceholders).meta({
    format: 'uri-template',
  });
