import { byDayAndPosition, wordsOf } from './days.js';
import { stopOf } from './stops.js';

/** A plan as a message. `words` is `{language, heading, untitled, day(date), stay(minutes)}`. */
export function planAsText(tripItems, placesById, words) {
  const lines = [words.heading];
  let day;
  for (const item of [...tripItems].sort(byDayAndPosition)) {
    if (item.day !== day) lines.push('', words.day(item.day));
    day = item.day;
    const { title, detail } = wordsOf(item, stopOf(item, placesById).place, words.language);
    const stay = item.stay_minutes && `(${words.stay(item.stay_minutes)})`;
    lines.push(['•', item.time, title || words.untitled, stay].filter(Boolean).join(' '));
    if (detail) lines.push(detail.replace(/^/gm, '  '));
  }
  return lines.join('\n');
}
