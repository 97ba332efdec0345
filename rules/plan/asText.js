import { entriesOf } from './entries.js';

/**
 * A plan as a message. `plan` is `{trip, items, flights, stays}`, and `words` is `{language, heading, untitled,
 * day(date), stay(minutes), flight(flight, lands), checkIn(stay), checkOut(stay)}`. Booking references are left out.
 */
export function planAsText(plan, placesById, words) {
  const lines = [words.heading];
  let last;
  for (const { day, time, title, detail, minutes } of entriesOf(plan, placesById, words)) {
    if (day !== last) lines.push('', words.day(day));
    last = day;
    lines.push(['•', time, title, minutes && `(${words.stay(minutes)})`].filter(Boolean).join(' '));
    if (detail) lines.push(detail.replace(/^/gm, '  '));
  }
  return lines.join('\n');
}
