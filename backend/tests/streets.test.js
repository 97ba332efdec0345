// The pack's builder, judged by the routes that come of it.
import { distanceKm } from '#rules/common/geo.js';
import { loadStreets, streetRoute, streetTimes } from '#rules/index.js';
import { mapFeatures } from '#rules/streets/drawing.js';
import { createExtract } from '#testing/streets/extract.js';
import { hasPublicExtracts, MONACO } from '#testing/streets/publicExtracts.js';
import { packOf, TOWN, townStreets } from '#testing/streets/town.js';
import { seeded } from '#testing/transit/network.js';
import { draftPack } from '../services/streets/build.js';
import { readExtract } from '../services/streets/extract.js';
import { expectQuickest } from './support/expectQuickest.js';

const at = (row, column) => [25 + row / 500, 51 + column / 500];
const point = ([lat, lng]) => ({ lat, lng });
const ROAD = { highway: 'residential' };

/** A ring road with one way, `Short`, straight across it. Gives the route between the ends of that. */
function across(tags, barrier) {
  const made = createExtract();
  made.way({ ...ROAD, name: 'Ring' }, [at(0, 0), at(9, 0), at(9, 3), at(0, 3)]);
  made.way({ ...ROAD, name: 'Short', ...tags }, [at(0, 0), at(0, 1), at(0, 2), at(0, 3)]);
  if (barrier) made.node(barrier, at(0, 1));
  const streets = loadStreets(packOf(made));
  const ends = [at(0.5, 0), at(0.5, 3)].map(point);
  const takes = (mode, [from, to]) => streetRoute(streets, from, to, mode).metres < 1000;
  const found = { walk: takes('walk', ends), drive: takes('drive', ends), back: takes('drive', ends.reverse()) };
  return Object.keys(found).filter((key) => found[key]);
}

test.each([
  [{}, 'walk drive back'],
  [{ oneway: 'yes' }, 'walk drive'],
  [{ oneway: '-1' }, 'walk back'],
  [{ oneway: 'reversible' }, 'walk'],
  [{ junction: 'roundabout' }, 'walk drive'],
  [{ highway: 'motorway' }, 'drive'],
  [{ highway: 'motorway_link', oneway: 'no', foot: 'yes' }, 'drive back'],
  [{ highway: 'trunk', motorroad: 'yes' }, 'drive back'],
  [{ highway: 'footway' }, 'walk'],
  [{ highway: 'track' }, ''],
  [{ highway: 'construction' }, ''],
  [{ access: 'private' }, ''],
  [{ access: 'no', foot: 'yes' }, 'walk'],
  [{ motor_vehicle: 'no' }, 'walk'],
  [{ foot: 'no' }, 'drive back'],
])('a way tagged %j is open to: %s', (tags, open) => expect(across(tags).join(' ')).toBe(open));

test.each([
  [{ barrier: 'bollard' }, 'walk'],
  [{ barrier: 'gate' }, 'walk drive back'],
  [{ barrier: 'gate', access: 'private' }, ''],
])('a way through %j is open to: %s', (barrier, open) => expect(across({}, barrier).join(' ')).toBe(open));

test('a point snaps past a road that leads nowhere', () => {
  const made = createExtract();
  for (let row = 0; row < 30; row += 1) made.way({ ...ROAD, name: 'Main' }, [at(row, 0), at(row + 1, 0)]);
  made.way({ ...ROAD, name: 'Island' }, [at(5, 1), at(6, 1)]);
  made.way({ ...ROAD, name: 'Trap', oneway: 'yes' }, [at(7, 0), at(7, 1)]);
  const streets = loadStreets(packOf(made));
  for (const start of [at(5.5, 1), at(7, 1)])
    expect(streetRoute(streets, point(start), point(at(20, 0)), 'drive').steps).toMatchObject([{ name_en: 'Main' }]);
});

test('a pavement takes the name of its street in steps, though not on the map, and a path that leads away does not', () => {
  const made = createExtract();
  made.way({ ...ROAD, name: 'Main', foot: 'no' }, [at(0, 0), at(2, 0)]);
  made.way({ highway: 'footway' }, [at(0, 0.05), at(2, 0.05)]);
  made.way({ highway: 'footway' }, [at(2, 0.05), at(2, 2)]);
  const streets = loadStreets(packOf(made));
  const { steps } = streetRoute(streets, point(at(0, 0.05)), point(at(2, 2)), 'walk');
  expect(steps.map(({ turn, name_en }) => `${turn} ${name_en}`)).toEqual(['start Main', 'right null']);
  const { lines } = mapFeatures(streets, { south: 24, west: 50, north: 26, east: 52 }, 1);
  expect(lines.map(({ name_en }) => name_en)).toEqual([null, null, 'Main']);
});

describe('turn restrictions', () => {
  const SIZE = 5;

  /** A grid of one way for each block, with random speeds, one-way streets and restrictions through a node or a way. */
  function randomGrid(below) {
    const made = createExtract();
    const moves = [];
    for (let cell = 0; cell < SIZE * SIZE; cell += 1) {
      const [row, column] = [Math.floor(cell / SIZE), cell % SIZE];
      for (const [toRow, toColumn] of [
        [row + 1, column],
        [row, column + 1],
      ].filter((to) => Math.max(...to) < SIZE)) {
        const [from, to] = [at(row, column), at(toRow, toColumn)];
        const [highway, kmh] = [
          ['residential', 25],
          ['secondary', 50],
          ['service', 15],
        ][below(3)];
        const oneway = below(6) === 0;
        const way = made.way({ highway, ...(oneway && { oneway: 'yes' }) }, [from, to]);
        const seconds = (distanceKm(point(from), point(to)) * 3600) / kmh;
        moves.push({ way, from, to, seconds }, ...(oneway ? [] : [{ way, from: to, to: from, seconds }]));
      }
    }
    for (const move of moves)
      move.onwards = moves.filter(({ from }) => from[0] === move.to[0] && from[1] === move.to[1]);
    const rules = Array.from({ length: 14 }, () => {
      const run = [moves[below(moves.length)]];
      for (let more = 1 + below(2); more > 0; more -= 1) {
        const onwards = run.at(-1).onwards.filter(({ way }) => way !== run.at(-1).way);
        if (!onwards.length) return [];
        run.push(onwards[below(onwards.length)]);
      }
      const only = below(5) === 0;
      const via = run.length === 2 ? run[0].to : { ways: [run[1].way] };
      made.restrict(only ? 'only_straight_on' : 'no_left_turn', run[0].way, via, run.at(-1).way);
      return { run, only };
    }).flat();
    const breaks =
      (path) =>
      ({ run, only }) =>
        run.slice(0, -1).every((move, index) => move === path.at(index - run.length)) &&
        (path.at(-1) === run.at(-1)) !== only;
    return { made, moves, next: (path) => path.at(-1).onwards.filter((move) => !rules.some(breaks([...path, move]))) };
  }

  /** From the middle of one way to the middle of another, by Dijkstra over a driver's last two moves. */
  function lawfulSeconds({ moves, next }, from, to) {
    const open = moves.filter(({ way }) => way === from.way).map((move) => ({ path: [move], time: move.seconds / 2 }));
    const seen = new Set();
    let best = Infinity;
    while (open.length) {
      const { path, time } = open.sort((a, b) => b.time - a.time).pop();
      if (seen.size === seen.add(path.map((move) => moves.indexOf(move)).join()).size) continue;
      for (const move of next(path)) {
        if (move.way === to.way) best = Math.min(best, time + move.seconds / 2);
        open.push({ path: [path.at(-1), move], time: time + move.seconds });
      }
    }
    return best;
  }

  test('a drive is the quickest that breaks none', () => {
    const middle = ({ from, to }) => point([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]);
    let [compared, lengthened] = [0, 0];
    for (let seed = 1; seed <= 30; seed += 1) {
      const below = seeded(seed * 7919);
      const grid = randomGrid(below);
      const streets = loadStreets(packOf(grid.made));
      const free = loadStreets(packOf({ extract: { ...grid.made.extract, relations: [] } }));
      for (let pair = 0; pair < 15; pair += 1) {
        const [from, to] = [0, 1].map(() => grid.moves[below(grid.moves.length)]);
        const ends = [from, to].map(middle);
        const { seconds, line } = streetRoute(streets, ...ends, 'drive');
        // An end on a road that leads nowhere was moved to another.
        if (from.way === to.way || distanceKm(line[0], line[1]) + distanceKm(line.at(-2), line.at(-1)) > 0.001)
          continue;
        expect(Math.abs(seconds - lawfulSeconds(grid, from, to))).toBeLessThan(3);
        expect(streetTimes(streets, ends, 'drive')[0][1]).toBe(seconds);
        compared += 1;
        if (seconds > streetRoute(free, ...ends, 'drive').seconds) lengthened += 1;
      }
    }
    expect([compared > 300, lengthened > 50]).toEqual([true, true]);
  });
});

function groundAt(streets, { lat, lng }, scale = 5) {
  const holds = ({ rings: [ring] }) => {
    let inside = false;
    for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
      const share = (lat - ring[from + 1]) / (ring[to + 1] - ring[from + 1]);
      if (ring[from + 1] > lat !== ring[to + 1] > lat && ring[from] + share * (ring[to] - ring[from]) < lng)
        inside = !inside;
    }
    return inside;
  };
  return (
    mapFeatures(streets, { south: lat, north: lat, west: lng, east: lng }, scale).areas.findLast(holds)?.kind ?? 'sea'
  );
}

test('a coast that stops at the borders still encloses the land', () => {
  const spots = [TOWN.centre, { lat: 25.305, lng: 51.56 }, { lat: 25.265, lng: 51.505 }, { lat: 25.233, lng: 51.457 }];
  expect(spots.map((spot) => groundAt(townStreets(), spot))).toEqual(['land', 'sea', 'park', 'water']);
});

(hasPublicExtracts ? describe : describe.skip)('Monaco, where ../shared/osm is present', () => {
  let draft;
  let streets;
  beforeAll(async () => {
    draft = draftPack(await readExtract(MONACO));
    streets = loadStreets(draft.finish());
  });

  test('has roads, turn restrictions, land and sea', () => {
    expect(draft.counts.turn_restrictions).toBeGreaterThan(10);
    const [casino, palace] = [
      { lat: 43.7392, lng: 7.4281 },
      { lat: 43.7312, lng: 7.4204 },
    ];
    for (const mode of ['walk', 'drive']) {
      const { metres } = streetRoute(streets, casino, palace, mode);
      expect([metres > 1300, metres < 3500]).toEqual([true, true]);
    }
    expect(
      [
        { lat: 43.7345, lng: 7.4185 },
        { lat: 43.73, lng: 7.432 },
      ].map((spot) => groundAt(streets, spot)),
    ).toEqual(['land', 'sea']);
  });

  test('walks cost what Dijkstra finds', () => expectQuickest(streets, 'walk', { starts: 20, ends: 20 }));
});
