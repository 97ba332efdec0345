import { fitNames, isWithin, overlap, placeLabels } from '@visitor-companion/rules/map/placement.js';
import { localised } from '#i18n/format';
import { space, type } from '#styles/theme';
import { NAME_STYLES } from '../Placed';
import { labelAt, widthOf } from '../useSketchLayout';

/** Where two names would touch, the earlier kind is kept. */
const RANKS = ['city', 'town', 'motorway', 'primary', 'district', 'secondary', 'minor'];
/** A street's name may overhang the straight stretch that it is written on. */
const OVERHANG = 1.6;
/** Kept clear around the name of an area, so that such names do not carpet the map. */
const AIR = space.xl;

export const STATION = space.sm + 2;

function boxOf({ kind, room, ...name }) {
  const text = localised(name, 'name');
  if (!room) {
    const box = labelAt(name, name.key, text, 0, NAME_STYLES[kind].fontSize);
    return { ...box, kind, height: box.height + (kind === 'district' ? AIR : 0) };
  }
  const width = widthOf(text, NAME_STYLES.street.fontSize);
  return width > room * OVERHANG
    ? []
    : { ...name, kind: 'street', text, lines: 1, width, height: type.caption.lineHeight };
}

/** Which stations and `names` of tiles are written, clear of what is `taken`. All are in pixels from the middle. */
export function chooseNames({ names, stations, taken, frame }) {
  const dots = stations.map(({ x, y }) => ({ x, y, width: STATION, height: STATION }));
  const ofStations = placeLabels(
    stations
      .filter((_, index) => !taken.some((box) => overlap(box, dots[index])))
      .map(({ stop, x, y }) => ({ ...labelAt({ x, y }, stop.id, localised(stop, 'name'), space.sm), kind: 'station' }))
      .filter((name, index, all) => all.findIndex(({ text }) => text === name.text) === index),
    [...taken, ...dots],
    frame,
  );
  const wanted = names
    .filter(({ x, y }) => isWithin({ x, y, width: 0, height: 0 }, frame))
    .sort((a, b) => RANKS.indexOf(a.kind) - RANKS.indexOf(b.kind) || (b.room ?? 0) - (a.room ?? 0))
    .flatMap(boxOf);
  return [...ofStations, ...fitNames(wanted, [...taken, ...dots, ...ofStations], frame)];
}
