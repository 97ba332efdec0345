// Recipes for the street pack.
import { snap } from '#rules/streets/ends.js';
import { townPack, townStreets } from '../streets/town.js';
import { below, fixed, many, oneOf, point, upTo } from './inputs.js';

const loaded = townStreets();
const streets = fixed(loaded);
const mode = oneOf('walk', 'drive');
const end = () => snap(loaded, point(), 'drive') ?? end();
const column = fixed(loaded.stops.point);
const box = () => [point()].map(({ lat, lng }) => ({ south: lat, west: lng, north: lat + 0.02, east: lng + 0.02 }))[0];
const stretch = (start) => ({ name: below(3), start, metres: below(60), seconds: below(60) });
const onFoot = { metres: 10, seconds: 7 };

export default {
  'map/tiles.js': {
    tilesUnder: [() => ({ x: below(9), y: below(9), scale: 1 + below(900) }), fixed({ width: 390, height: 600 })],
    drawTile: [streets, () => ({ column: below(3) - 1, row: below(3) - 1 }), oneOf(4, 60, 300)],
  },
  'streets/drawing.js': { mapFeatures: [streets, box, oneOf(2, 30, 100, 900)], mapBounds: [streets] },
  'streets/ends.js': {
    nodeOf: [streets, upTo(99)],
    walkingSeconds: [upTo(999)],
    secondsOn: [streets, fixed('walk'), upTo(99), upTo(999)],
    edgeCost: [streets, fixed('walk'), fixed(0), fixed(0)],
    snap: [streets, point, mode],
    directCost: [end, end],
    metresBeside: [end, end],
    journeySeconds: [mode, end, end, upTo(999)],
  },
  'streets/format.js': {
    read: [column, upTo(99)],
    countUpTo: [column, upTo(99)],
    checksumOf: [many(upTo(2 ** 30))],
  },
  'streets/load.js': {
    loadStreets: (load) => load(townPack()).labels,
    checkStreets: (check) => check(townPack()).labels,
  },
  'streets/route.js': { streetRoute: [streets, point, point, mode] },
  'streets/search.js': {
    quickestWay: [streets, fixed('drive'), () => end().leave, () => end().arrive],
    costTable: [streets, fixed('drive'), many(() => end().leave, 3), many(() => end().arrive, 3)],
  },
  'streets/shapes.js': {
    unitsOf: [streets, point],
    pointAt: [streets, upTo(999), upTo(999)],
    narrowingAt: [streets, upTo(999)],
    nameOf: [streets, upTo(20)],
    eachShape(each) {
      const shapes = [];
      each(loaded.lines0, 0, 0, below(3000), below(3000), (shape) => shapes.push(shape));
      return shapes;
    },
    metresAlong: [streets, upTo(9), upTo(20)],
    nearestSpot: [streets, point, upTo(900), fixed(() => 0)],
  },
  'streets/steps.js': {
    stepsOf: (steps) =>
      steps(loaded, [0, 1, 2, 3].map(point), [0, 1, 2].map(stretch), { before: onFoot, after: onFoot, seconds: 200 }),
  },
  'streets/times.js': { streetTimes: [streets, many(point, 4), mode] },
  'streets/whereAmI.js': { whereAmI: [streets, point] },
};
