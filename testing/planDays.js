// Seeded days for the tests and the benchmarks of the trip plan. It runs on Hermes too.
import { toTime } from '#rules/common/dates.js';
import { stopsOf } from '#rules/plan/stops.js';

function seeded(seed) {
  let state = ((seed * 7919) % 2147483646) + 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  next();
  return next;
}

/** A first place, then in random order `free` places, `timed` places, and `notes` of which half have a time. */
export function randomDay(seed, { free, timed = 0, notes = 0 }) {
  const random = seeded(seed);
  const kinds = [...Array(free).fill('free'), ...Array(timed).fill('timed'), ...Array(notes).fill('note')]
    .map((kind) => ({ kind, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ kind }) => kind);
  const places = new Map();
  const spread = random() < 0.3 ? 0.03 : 0.15;
  const pace = 960 / (kinds.length + 1);
  const items = ['first', ...kinds].map((kind, position) => {
    const id = String(position);
    if (kind !== 'note')
      places.set(id, { id, active: true, lat: 25.25 + random() * spread, lng: 51.42 + random() * spread });
    const hasTime = kind === 'timed' || (kind !== 'free' && random() < 0.5);
    return {
      id,
      position,
      day: '2027-03-11',
      place_id: kind === 'note' ? null : id,
      time: hasTime ? toTime(Math.floor(420 + pace * (position + 1.5 * random() - 0.5))) : null,
      stay_minutes: random() < 0.7 ? Math.ceil(random() * pace) : null,
    };
  });
  return stopsOf(items, places);
}
