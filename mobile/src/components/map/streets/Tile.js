import { PATH_UNITS_PER_PIXEL, TILE } from '@visitor-companion/rules/map/tiles.js';
import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colours, mapColours } from '#styles/theme';
import { LAND } from '../coast';

/** A little over a tile, so that no hairline shows between two. */
export const SIDE = TILE + 2;

/** Widths are pixels at USUAL_SCALE. They follow the scale more slowly than the ground does. */
const USUAL_SCALE = 250;
const GROWTH = 0.55;
const ROADS = {
  path: { width: 0.7, least: 0.7, colour: mapColours.path, dashed: true },
  service: { width: 1.3, least: 1, colour: mapColours.street },
  minor: { width: 2.4, least: 1, colour: mapColours.street, edge: mapColours.streetEdge },
  secondary: { width: 3.8, least: 1, colour: mapColours.street, edge: mapColours.streetEdge },
  primary: { width: 4.6, least: 0.9, colour: mapColours.main, edge: mapColours.mainEdge, far: mapColours.mainFar },
  motorway: {
    width: 5.4,
    least: 1.5,
    colour: mapColours.motorway,
    edge: mapColours.motorwayEdge,
    far: mapColours.motorwayFar,
  },
};
/** A road any thinner has no edges, and takes its `far` colour. */
const EDGED = 2.1;
const ROUNDED = { strokeLinecap: 'round', strokeLinejoin: 'round' };
/** Quicker to paint, and the same to the eye on a thin line. */
const PLAIN = { strokeLinejoin: 'bevel' };

/** `{path, colour, width, …}` in drawing order. Every edge lies under every road, so that junctions are open. */
function strokesOf(lines, scale, metroColours, quietMetro) {
  const grown = (scale / USUAL_SCALE) ** GROWTH;
  const [edges, roads, metro] = [[], [], []];
  for (const { kind, name, path } of lines) {
    if (kind === 'metro') {
      // Depots, and lines that the timetable lacks, have no colour.
      const colour = metroColours.get(name);
      if (!colour) metro.unshift({ path, colour: colours.outline, width: 1, opacity: 0.35 });
      else metro.push({ path, colour, width: Math.min(2.5, 1.25 + grown), opacity: quietMetro ? 0.4 : 0.9 });
      continue;
    }
    const { colour, edge, far = colour, dashed, least, ...usual } = ROADS[kind];
    const width = Math.max(least, usual.width * grown);
    if (edge && width >= EDGED) edges.push({ path, colour: edge, width: width + 1.3 });
    roads.push({ path, colour: width >= EDGED ? colour : far, width, dashed });
  }
  return [...edges, ...roads, ...metro];
}

/** So that no sea shows at the rim of the pack's land. */
const inset = ({ x, y, width, height }) => ({
  x: x + 1,
  y: y + 1,
  width: Math.max(0, width - 2),
  height: Math.max(0, height - 2),
});

/** A tile from `drawTile`. Beyond what the pack knows, it shows the sketch's coast. */
export const Tile = memo(function Tile({ column, row, scale, drawing, metroColours, quietMetro }) {
  const { known, areas, lines } = drawing;
  const isAllKnown = known.x < 0 && known.y < 0 && known.x + known.width > SIDE && known.y + known.height > SIDE;
  return (
    <Svg width={SIDE} height={SIDE}>
      <Rect width={SIDE} height={SIDE} fill={mapColours.water} />
      {!isAllKnown && (
        <>
          <Path
            d={LAND}
            transform={`translate(${-column * TILE} ${-row * TILE}) scale(${scale})`}
            fill={mapColours.land}
          />
          <Rect {...inset(known)} fill={mapColours.water} />
        </>
      )}
      <G transform={`scale(${1 / PATH_UNITS_PER_PIXEL})`} fill="none">
        {areas.map(({ kind, path }, index) => (
          <Path key={index} d={path} fill={mapColours[kind]} />
        ))}
        {strokesOf(lines, scale, metroColours, quietMetro).map(({ path, colour, width, opacity, dashed }, index) => (
          <Path
            key={index}
            d={path}
            stroke={colour}
            strokeWidth={width * PATH_UNITS_PER_PIXEL}
            strokeOpacity={opacity}
            {...(width >= EDGED ? ROUNDED : PLAIN)}
            strokeDasharray={dashed && [3 * PATH_UNITS_PER_PIXEL, 2 * PATH_UNITS_PER_PIXEL]}
          />
        ))}
      </G>
    </Svg>
  );
});
