import { FORBIDDEN } from '#rules/transit/format.js';
import { overLimit } from '#backend/utils/fileProblems.js';

const [TIMED, NEEDS_TIME, NOT_POSSIBLE] = [1, 2, 3];
const MOST_TRANSFERS = 500_000;

function secondsOf(row, type) {
  if (type === NOT_POSSIBLE) return FORBIDDEN;
  if (type === TIMED) return 0;
  return type === NEEDS_TIME ? row.integer('min_transfer_time', 0, 86_400, null) : null;
}

const strictness = ({ seconds }) => (seconds === FORBIDDEN ? Number.MAX_SAFE_INTEGER : (seconds ?? 0));

/** By id, the platforms that a stop or a station stands for. */
function platformsById(stops) {
  const platforms = new Map([...stops].map(({ id }) => [id, [id]]));
  for (const { id, station } of stops) if (station) platforms.get(station).push(id);
  for (const [id, ids] of platforms) if (ids.length > 1) platforms.set(id, ids.slice(1));
  return platforms;
}

/**
 * transfers.txt as `packFeed` takes it, between the `stops` and `lines` in use. As GTFS orders them, a row that names
 * lines comes before one that does not, and a platform's before its station's; among equals, the strictest is first.
 * `unknown` counts the rows that name a stop which the feed lacks.
 */
export async function readTransfers(archive, { trips, stops: known }, { stops, lines }) {
  const platforms = platformsById(stops);
  const lineIds = new Set([...lines].map(({ id }) => id));
  const transfers = [];
  let unknown = 0;

  await archive.eachRow('transfers.txt', ['transfer_type'], (row) => {
    const type = row.integer('transfer_type', 0, 5, 0);
    const seconds = secondsOf(row, type);
    // Single trips are not told apart on the phone. What restricts two trips restricts their lines; what eases the
    // change for them alone, such as staying on board, is left out.
    const namesTrip = row.raw('from_trip_id') || row.raw('to_trip_id');
    if (type > NOT_POSSIBLE || (namesTrip && type < NEEDS_TIME)) return;

    const lineAt = (end) => trips.get(row.raw(`${end}_trip_id`))?.line.id ?? (row.raw(`${end}_route_id`) || null);
    const isUnused = (end) => (lineAt(end) ? !lineIds.has(lineAt(end)) : row.raw(`${end}_trip_id`));
    if (isUnused('from') || isUnused('to')) return;

    const [fromId, toId, fromLine, toLine] = [
      row.id('from_stop_id'),
      row.id('to_stop_id'),
      lineAt('from'),
      lineAt('to'),
    ];
    if (!known.has(fromId) || !known.has(toId)) unknown += 1;
    for (const from of platforms.get(fromId) ?? []) {
      for (const to of platforms.get(toId) ?? []) {
        const rank = 3 * (Boolean(fromLine) + Boolean(toLine)) + (from === fromId) + (to === toId);
        transfers.push({ from, to, seconds, fromLine, toLine, rank });
      }
      if (transfers.length > MOST_TRANSFERS) throw overLimit(`${MOST_TRANSFERS.toLocaleString('en')} transfers`);
    }
  });
  return { transfers: transfers.sort((a, b) => b.rank - a.rank || strictness(b) - strictness(a)), unknown };
}
