import { createEvents } from 'ics';
import { addDays, qatarInstant } from '../common/dates.js';
import { byDayAndPosition, wordsOf } from './days.js';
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

function whenOf({ item: { day }, at, stay }) {
  if (at === undefined) return { start: dateParts(day), end: dateParts(addDays(day, 1)), transp: 'TRANSPARENT' };
  return { start: inUtc(qatarInstant(day, at)), end: inUtc(qatarInstant(day, at + (stay || USUAL_MINUTES))) };
}

/**
 * A plan as an iCalendar file. Times are in UTC, so they are right in any zone, and an item with no time is an
 * all-day event. `words` is `{language, heading, untitled}`.
 */
export function planAsCalendar(tripItems, placesById, words, now) {
  const events = [...tripItems].sort(byDayAndPosition).map((item) => {
    const stop = stopOf(item, placesById);
    const title = printable(wordsOf(item, stop.place, words.language).title);
    return {
      uid: `${item.id}@visitor-companion`,
      timestamp: inUtc(now),
      // A change made offline has no version yet, so it is the later export that replaces the earlier.
      sequence: Math.floor(now.getTime() / 60_000),
      title: title || words.untitled,
      description: printable(item.note ?? ''),
      ...whenOf(stop),
      ...(item.place_id && { location: title }),
      ...(stop.place && { geo: { lat: stop.place.lat, lon: stop.place.lng } }),
    };
  });
  const { error, value } = createEvents(events, {
    productId: '-//Visitor Companion//Trip plan//EN',
    calName: words.heading,
  });
  if (error) throw new Error(error.message);
  return foldedByBytes(value);
}
