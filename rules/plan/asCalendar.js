import { createEvents } from 'ics';
import { addDays, qatarInstant } from '../common/dates.js';
import { wordsOf } from './days.js';
import { sharedItems } from './entries.js';
import { instantsOf } from './flightTimes.js';
import { stopOf } from './stops.js';

const USUAL_MINUTES = 60;
const MAX_LINE_BYTES = 75;

const dateParts = (date) => date.split('-').map(Number);
const inUtc = (at) => at.toISOString().replace(/[-:]|\.\d+/g, '');
/** The format allows no control character but a tab, and the library escapes only line feeds. */
const printable = (text) => text.replace(/\r\n?/g, '\n').replace(/[\0-\x08\x0b-\x1f\x7f]/g, '');

const bytesIn = (letter) => [0, 0x80, 0x800, 0x10000].filter((from) => letter.codePointAt(0) >= from).length;

/** The format limits a line in bytes, and the library folds it by letters, of which an Arabic one takes two. */
function foldedByBytes(file) {
  let used = 0;
  return Array.from(file.replace(/\r\n\t/g, ''), (letter) => {
    const bytes = bytesIn(letter);
    used = letter === '\r' || letter === '\n' ? 0 : used + bytes;
    if (used <= MAX_LINE_BYTES) return letter;
    used = 1 + bytes;
    return `\r\n ${letter}`;
  }).join('');
}

const wholeDays = (from, until) => ({ start: dateParts(from), end: dateParts(until), transp: 'TRANSPARENT' });
const geoOf = (point) => typeof point?.lat === 'number' && { geo: { lat: point.lat, lon: point.lng } };

function stopEvent(item, placesById, words) {
  const { place, at, stay } = stopOf(item, placesById);
  const title = printable(wordsOf(item, place, words.language).title);
  const after = (minutes) => inUtc(qatarInstant(item.day, at + minutes));
  return {
    id: item.id,
    title: title || words.untitled,
    description: printable(item.note ?? ''),
    ...(at === undefined
      ? wholeDays(item.day, addDays(item.day, 1))
      : { start: after(0), end: after(stay || USUAL_MINUTES) }),
    ...((item.place_id || place) && { location: title }),
    ...geoOf(place),
  };
}

/** A flight with one known end is an event at that end, and one with none takes its day. */
function flightEvents(flight, words) {
  const { departs, arrives } = instantsOf(flight);
  const start = departs ?? arrives;
  const day = flight.departs_on ?? flight.arrives_on;
  if (!day) return [];
  const end = arrives > start ? arrives : start + USUAL_MINUTES * 60_000;
  const when = start ? { start: inUtc(new Date(start)), end: inUtc(new Date(end)) } : wholeDays(day, addDays(day, 1));
  const onlyLanding = departs === undefined && arrives !== undefined;
  return [{ id: flight.id, title: words.flight(flight, onlyLanding), ...when }];
}

const stayEvent = (stay, words) => ({
  id: stay.id,
  title: printable(words.stayAt(stay)),
  location: printable(stay.address ?? stay.name),
  ...wholeDays(stay.check_in, stay.check_out > stay.check_in ? stay.check_out : addDays(stay.check_in, 1)),
  ...geoOf(stay),
});

/**
 * A plan, `{trip, items, flights, stays}`, as an iCalendar file with no booking references. Times are in UTC, so they
 * are right in any zone, and an item with no time is an all-day event. `words` is `{language, heading, untitled,
 * flight(flight, lands), stayAt(stay)}`.
 */
export function planAsCalendar(plan, placesById, words, now) {
  const events = [
    ...(plan.flights ?? []).flatMap((flight) => flightEvents(flight, words)),
    ...(plan.stays ?? []).map((stay) => stayEvent(stay, words)),
    ...sharedItems(plan).map((item) => stopEvent(item, placesById, words)),
  ].map(({ id, ...event }) => ({
    uid: `${id}@visitor-companion`,
    timestamp: inUtc(now),
    // A change made offline has no version yet, so it is the later export that replaces the earlier.
    sequence: Math.floor(now.getTime() / 60_000),
    ...event,
  }));
  const { error, value } = createEvents(events, {
    productId: '-//Visitor Companion//Trip plan//EN',
    calName: words.heading,
  });
  if (error) throw new Error(error.message);
  return foldedByBytes(value);
}
