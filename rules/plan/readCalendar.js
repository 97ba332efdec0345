// Flights, stays and booked events from an iCalendar file, as airlines, hotel sites and mail programs write them.
import ICAL from 'ical.js';
import { addDays, isDate, MINUTES_PER_DAY } from '../common/dates.js';
import { isInQatar } from '../common/geo.js';
import { compareText, tidy } from '../common/text.js';
import { AIRPORT } from './bookings.js';
import { clockIn, instantIn, zoneOf } from './flightTimes.js';

export const MAX_CALENDAR_BYTES = 2_000_000;
const QATAR = 'Asia/Qatar';
const LONGEST_TITLE = 200;
const LONGEST_TEXT = 2000;

const FLIGHT_WORD = /\bflight\b|✈|رحلة (?:طيران|جوية)/i;
const FLIGHT_NUMBER = /\b([A-Z]{2}|[A-Z]\d|\d[A-Z]) ?0{0,3}(\d{1,4})\b(?![:.]\d)/;
const ROUTE = /\b([A-Z]{3}) ?(?:to|TO|إلى|[-–—→>/]{1,2}|✈\ufe0f?) ?([A-Z]{3})\b/;
const STAY = /^(?:stay(?:ing)? at|hotel(?: stay| booking)?:|reservation at|الإقامة في) ?(.+)/i;
const HOTEL_WORD = /\b(?:hotel|resort|suites|hostel|apartments?|airbnb)\b|فندق|منتجع/i;
const CHECK = /^check[- ]?(in|out)\b(?: at| from| of|:| -)? ?(.+)/i;
const REFERENCE =
  /(?:confirmation|booking|reservation|PNR|رقم الحجز)(?: (?:reference|ref\.?|number|code|no\.?))? ?[:#] ?([A-Z\d][A-Z\d.-]{3,28}[A-Z\d])/i;

/** `{date, time, instant}` as written. A whole day has no time, and a time with no zone has no instant. */
function momentOf(property) {
  const value = property?.getFirstValue();
  if (!value?.toICALString) return undefined;
  const [date, time] = [value.toString().slice(0, 10), value.toString().slice(11, 16)];
  if (value.isDate) return { date };
  const zone = property.getParameter('tzid');
  const defined = value.zone !== ICAL.Timezone.localTimezone;
  const instant = instantIn(zone, date, time) ?? (defined ? value.toUnixTime() * 1000 : undefined);
  return { date, time, instant, unknownZone: instant === undefined && zone };
}

function endOf(component, start) {
  const end = momentOf(component.getFirstProperty('dtend'));
  const seconds = component.getFirstPropertyValue('duration')?.toSeconds();
  if (end || !seconds) return end;
  if (!start.time) return { date: addDays(start.date, Math.round(seconds / 86_400)) };
  return start.instant === undefined ? undefined : { instant: start.instant + seconds * 1000 };
}

function eventOf(component) {
  const words = (name, most) => tidy(String(component.getFirstPropertyValue(name) ?? '').slice(0, most));
  const start = momentOf(component.getFirstProperty('dtstart'));
  if (!isDate(start?.date) || words('status', 20).toUpperCase() === 'CANCELLED') return [];
  const [lat, lng] = component.getFirstPropertyValue('geo') ?? [];
  const event = {
    title: words('summary', LONGEST_TITLE),
    location: words('location', LONGEST_TITLE),
    description: words('description', LONGEST_TEXT),
    point: isInQatar({ lat, lng }) ? { lat, lng } : undefined,
    repeats: component.hasProperty('rrule'),
  };
  const booking_reference = REFERENCE.exec(`${event.title} ${event.description}`)?.[1];
  return [{ ...event, booking_reference, start, end: endOf(component, start) }];
}

/** `[date, time]` at a place in `zone`. A time with no zone is taken to be that place's already. */
const localTo = (zone, at) => (at?.instant === undefined ? [at?.date, at?.time] : clockIn(zone, at.instant));

const airportsIn = (text, pattern) => [...text.matchAll(pattern)].map(([, code]) => code).filter(zoneOf);

function routeOf({ title, location, description }) {
  for (const text of [title, location, description]) {
    const joined = ROUTE.exec(text)?.slice(1) ?? [];
    const [from, to] = joined.length && joined.every(zoneOf) ? joined : airportsIn(text, /\(([A-Z]{3})\)/g);
    if (to && to !== from) return [from, to];
  }
  const from = /doha|hamad|الدوحة/i.test(location) ? AIRPORT.id : airportsIn(location, /\b([A-Z]{3})\)?$/g)[0];
  if (/to doha|إلى الدوحة/i.test(title)) return [from === AIRPORT.id ? undefined : from, AIRPORT.id];
  return [/from doha|doha to|من الدوحة/i.test(title) ? AIRPORT.id : from, undefined];
}

function flightOf(event) {
  const [from_airport, to_airport] = routeOf(event);
  const named = FLIGHT_WORD.test(event.title);
  const [, airline, digits] =
    FLIGHT_NUMBER.exec(event.title) ?? FLIGHT_NUMBER.exec(named ? event.description : '') ?? [];
  if (CHECK.test(event.title) || !(named ? from_airport || to_airport : airline && to_airport)) return undefined;
  const [departs_on, departs_time] = localTo(zoneOf(from_airport), event.start);
  const [arrives_on, arrives_time] = event.start.time ? localTo(zoneOf(to_airport), event.end) : [];
  const { booking_reference } = event;
  const number = airline && airline + digits;
  return { number, from_airport, to_airport, departs_on, departs_time, arrives_on, arrives_time, booking_reference };
}

function stayOf(event, events) {
  const { title, location, point, booking_reference } = event;
  const [, half, checkedInto] = CHECK.exec(title) ?? [];
  const [check_in] = localTo(QATAR, event.start);
  const isCheckOut = (other) => /^out$/i.test(CHECK.exec(other.title)?.[1]) && other.title.endsWith(checkedInto);
  const leaving = /^in$/i.test(half) && events.find((other) => other.start.date >= check_in && isCheckOut(other));
  const [check_out] = localTo(QATAR, leaving ? leaving.start : event.end);
  const name = checkedInto ?? STAY.exec(title)?.[1] ?? (HOTEL_WORD.test(title) && title);
  // One evening at a hotel's restaurant or spa is not a stay.
  const isShort = !leaving && event.start.time && event.end?.instant - event.start.instant < 12 * 3_600_000;
  if (!name || isShort || !(check_out > check_in) || /^out$/i.test(half)) return undefined;
  return { name, check_in, check_out, address: location, booking_reference, ...point };
}

function itemOf({ title, location, point, start, end }) {
  const [day, time] = localTo(QATAR, start);
  const instant = (at) => at?.instant ?? instantIn(QATAR, at?.date, at?.time);
  const minutes = Math.round((instant(end) - instant(start)) / 60_000);
  return {
    day,
    time,
    fixed: Boolean(time),
    stay_minutes: minutes > 0 ? Math.min(minutes, MINUTES_PER_DAY) : undefined,
    ...(point ? { place_name_en: title || location, ...point } : { note: [title, location].join('\n') }),
  };
}

/** A space at the end of a line counts only where the next line continues it. */
const withCleanLines = (text) =>
  text
    .trim()
    .split(/\r\n|\r|\n/)
    .map((line, index, lines) => (/^[ \t]/.test(lines[index + 1] ?? '') ? line : line.trimEnd()))
    .join('\n');

/** `{flights, stays, items, repeating}`, or `{error}`. `repeating` counts the events left out because they recur. */
export function readCalendar(text) {
  if (text.length > MAX_CALENDAR_BYTES) return { error: 'calendar_too_large' };
  let events;
  try {
    const parsed = ICAL.parse(withCleanLines(text));
    events = (typeof parsed[0] === 'string' ? [parsed] : parsed)
      .flatMap((calendar) => new ICAL.Component(calendar).getAllSubcomponents('vevent'))
      .flatMap(eventOf)
      .sort((a, b) => compareText(a.start.date, b.start.date));
  } catch {
    return { error: 'not_a_calendar' };
  }
  if (!events.length) return { error: 'not_a_calendar' };
  const zone = events.map(({ start, end }) => start.unknownZone || end?.unknownZone).find(Boolean);
  if (zone) return { error: 'unknown_zone', zone };

  const found = { flights: [], stays: [], items: [], repeating: 0 };
  const checks = events.filter(({ title }) => CHECK.test(title));
  for (const event of events) {
    const flight = flightOf(event);
    const stay = !flight && stayOf(event, checks);
    if (event.repeats) found.repeating += 1;
    else if (flight) found.flights.push(flight);
    else if (stay) found.stays.push(stay);
    else if (event.title && !CHECK.test(event.title)) found.items.push(itemOf(event));
  }
  return found;
}
