import fc from 'fast-check';
import { TOWN, townStreets } from '../../testing/streets/town.js';
import { fitNames } from './placement.js';
import { drawTile, PATH_UNITS_PER_PIXEL, TILE, tilesUnder } from './tiles.js';
import { fromPlane, toPlane } from './view.js';

const streets = townStreets();
const FRAME = { width: 390, height: 600 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 974, numRuns: 100 });
const tilesAt = (point, scale) => tilesUnder({ ...toPlane(point), scale }, FRAME);
const pointOf = ({ column, row }, { x, y }, scale) =>
  fromPlane({ x: (column * TILE + x) / scale, y: (row * TILE + y) / scale });
const shapesOf = (path) =>
  path
    .split('M')
    .slice(1)
    .map((shape) => shape.match(/-?\d+ -?\d+/g).map((pair) => pair.split(' ').map((n) => n / PATH_UNITS_PER_PIXEL)));

test('the tiles under a frame hold each of its pixels once', () =>
  holds(between(-80, 80), between(1, 1600), between(-194, 194), between(-299, 299), (km, scale, x, y) => {
    const [column, row] = [x, y].map((pixels) => Math.floor((km * scale + pixels) / TILE));
    const tiles = tilesUnder({ x: km, y: km, scale }, FRAME);
    return tiles.length <= 12 && tiles.filter((tile) => tile.column === column && tile.row === row).length === 1;
  }));

test('a street’s name lies on that street and along it, at any scale', () =>
  holds(between(90, 1600), (scale) => {
    const names = tilesAt(TOWN.centre, scale).flatMap((tile) =>
      drawTile(streets, tile, scale)
        .names.filter(({ name_en }) => /^(Street|Avenue)/.test(name_en))
        .map((name) => ({ ...name, ...pointOf(tile, name, scale) })),
    );
    expect(names.map(({ name_ar }) => name_ar)).toContain('شارع 8');
    for (const { name_en, lat, lng, angle } of names) {
      const [kind, number] = name_en.split(' ');
      expect(kind === 'Street' ? lat - 25.2 : lng - 51.42).toBeCloseTo(number / 100, 4);
      expect(Math.abs(angle)).toBeCloseTo(kind === 'Street' ? 0 : Math.PI / 2);
    }
  }));

test('from afar a tile has the main roads, the metro by name, and areas that cannot cancel each other', () => {
  const tile = { column: -1, row: 0 };
  const { areas, lines, known } = drawTile(streets, tile, 12);
  expect(lines.map(({ kind, name }) => name ?? kind)).toEqual(['primary', 'motorway', 'Town Line']);
  for (const [x, y] of shapesOf(lines[2].path).flat()) expect(pointOf(tile, { x, y }, 12).lng).toBeCloseTo(51.515, 3);
  expect(areas.map(({ kind }) => kind)).toEqual(['land', 'park', 'water']);
  for (const ring of areas.flatMap(({ path }) => shapesOf(path)))
    expect(ring.reduce((sum, [x, y], at) => sum + ring.at(at - 1)[0] * y - x * ring.at(at - 1)[1], 0)).toBeGreaterThan(
      0,
    );
  expect(pointOf(tile, known, 12).lng).toBeCloseTo(51.42, 1);
});

test('a name is left out where it crosses another, repeats one nearby, or leaves the frame', () => {
  const name = (text, x, y, angle) => ({ text, x, y, angle, width: 100, height: 18 });
  const names = [
    name('first', 0, 0, Math.PI / 4),
    name('crosses', 0, 30),
    name('beside', 40, -40, Math.PI / 4),
    name('first', 0, 150),
    name('first', 0, 280),
    name('outside', 160, 200),
    name('upright', 160, 200, Math.PI / 2),
    name('under a pin', -100, -200),
  ];
  const kept = fitNames(names, [{ x: -100, y: -200, width: 24, height: 24 }], FRAME);
  expect(kept).toEqual([0, 2, 4, 6].map((index) => names[index]));
});
