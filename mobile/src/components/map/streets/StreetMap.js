import { kept } from '@visitor-companion/rules/common/groups.js';
import { isWithin } from '@visitor-companion/rules/map/placement.js';
import { drawTile, TILE, tilesUnder } from '@visitor-companion/rules/map/tiles.js';
import { toFrame, toPlane } from '@visitor-companion/rules/map/view.js';
import { linesAt } from '@visitor-companion/rules/transit/stations.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimetable } from '#hooks/useTimetable';
import { colours, radius } from '#styles/theme';
import { lineColour } from '../../transit/looks';
import { boxAt, Name, OWN_LAYER } from '../Placed';
import { chooseNames, STATION } from './names';
import { SIDE, Tile } from './Tile';

const MOST_TILES_KEPT = 80;
/** Pixels per km from which stations are shown, and the metro is in full colour. */
const STATION_SCALE = 45;

const isRail = ({ mode }) => mode !== 'bus';

/** The pack has the tracks; the timetable has their colours, and the stations. */
const railwayOf = kept(
  ({ lineById, stops }) => ({
    colours: new Map([...lineById.values()].filter(isRail).map((line) => [line.name, line.colour])),
    stations: stops
      .filter((stop) => !stop.station)
      .map((stop) => ({ stop, line: linesAt(stop).find(isRail) }))
      .filter(({ line }) => line),
  }),
  new WeakMap(),
);

/** Draws each tile once, and forgets those drawn longest ago. */
function tileDrawer(streets, scale) {
  const drawings = new Map();
  return (key, tile) => {
    if (!drawings.has(key)) drawings.set(key, drawTile(streets, tile, scale));
    if (drawings.size > MOST_TILES_KEPT) drawings.delete(drawings.keys().next().value);
    return drawings.get(key);
  };
}

/** The ground of the size `drawn`, then `children`, then the names that fit in `frame` beside what is `taken`. */
export function StreetMap({ streets, view, frame, drawn, taken, hasRoute, children }) {
  const railway = railwayOf(useTimetable().timetable);
  const { scale } = view;
  const draw = useMemo(() => tileDrawer(streets, scale), [streets, scale]);
  const tiles = tilesUnder(view, drawn).map((tile) => {
    const key = `${scale} ${tile.column} ${tile.row}`;
    // On whole pixels, a tile stays sharp and is moved without being painted again.
    const [x, y] = [tile.column * TILE - Math.round(view.x * scale), tile.row * TILE - Math.round(view.y * scale)];
    return { ...tile, key, x, y, drawing: draw(key, tile) };
  });
  const stations = (scale < STATION_SCALE ? [] : railway.stations)
    .map((station) => ({ ...station, ...toFrame(view, toPlane(station.stop)) }))
    .filter(({ x, y }) => isWithin({ x, y, width: 0, height: 0 }, drawn));
  const names = tiles.flatMap(({ key, x, y, drawing }) =>
    drawing.names.map((name, index) => ({ ...name, key: `${key} ${index}`, x: x + name.x, y: y + name.y })),
  );

  return (
    <>
      {tiles.map(({ key, x, y, ...tile }) => (
        <View
          key={key}
          aria-hidden
          testID="map-tile"
          style={[boxAt({ x: x + SIDE / 2, y: y + SIDE / 2 }, SIDE), styles.tile]}
        >
          <Tile {...tile} scale={scale} metroColours={railway.colours} quietMetro={hasRoute || scale < STATION_SCALE} />
        </View>
      ))}
      {children}
      {stations.map(({ stop, line, ...at }) => (
        <View key={stop.id} style={[boxAt(at, STATION), styles.station, { borderColor: lineColour(line) }]} />
      ))}
      {chooseNames({ names, stations, taken, frame }).map(({ key, ...name }) => (
        <Name key={key} {...name} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { pointerEvents: 'none', ...OWN_LAYER },
  station: { pointerEvents: 'none', borderWidth: 2.5, borderRadius: radius.round, backgroundColor: colours.card },
});
