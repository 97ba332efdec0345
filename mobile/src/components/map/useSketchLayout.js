import { gatherPins, isWithin, overlap, placeLabels } from '@visitor-companion/rules/map/placement.js';
import { hasPosition, toFrame, toPlane } from '@visitor-companion/rules/map/view.js';
import { useMemo } from 'react';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { colours, size, space, type } from '#styles/theme';
import { PIN } from './Pin';

const WIDEST_LABEL = 150;
/** Pixels per km below which landmarks would only crowd the markers, or the names of districts. */
const LANDMARK_SCALE = { sketch: 20, streets: 90 };

/** A little over what the system's fonts need. */
export function widthOf(text, fontSize = type.caption.fontSize) {
  const count = (letters) => text.match(letters)?.length ?? 0;
  const ems =
    0.57 * text.length + 0.3 * count(/[mwMWسشصض]/g) + 0.15 * count(/[A-Zطظفق]/g) - 0.22 * count(/[ijlrtf .,()ال]/g);
  return ems * fontSize + space.md;
}

const square = (at, side) => ({ ...at, width: side, height: side });

/** Where a pin that stands for several markers says how many more. */
export const countBox = ({ x, y }) => ({ x: x + PIN / 2, y: y - PIN / 2, width: PIN, height: space.lg });

/** A label keeps to this box whatever the font, and is cut short if it must be. */
export function labelAt(at, key, text, clear, fontSize) {
  const wanted = widthOf(text, fontSize);
  const lines = wanted > WIDEST_LABEL ? 2 : 1;
  const width = lines > 1 ? Math.min(WIDEST_LABEL, wanted * 0.65) : wanted;
  return { ...at, key, text, clear, lines, width, height: lines * type.caption.lineHeight };
}

/** What a sketch shows in this view, in pixels from its middle. `covered` holds the boxes of its controls. */
export function useSketchLayout({ markers, you, view, frame, covered, hasStreets }) {
  const t = useText();
  const places = useGuide('places').items;
  const landmarks = useMemo(
    () => places.filter((place) => place?.well_known && place.active && !place.approximate && hasPosition(place)),
    [places],
  );
  const points = useMemo(() => markers.map((marker) => ({ ...toPlane(marker), marker })), [markers]);
  const gathered = useMemo(() => gatherPins(points, view.scale, size.touch), [points, view.scale]);

  const isInFrame = (at) => isWithin(square(at, 0), frame);
  const isFree = (at) => isWithin(square(at, PIN), frame) && !covered.some((box) => overlap(square(at, PIN), box));
  const pins = gathered
    .map(({ members, ...point }) => ({ ...toFrame(view, point), members }))
    .filter(isFree)
    .map(({ members, ...at }) => ({ ...at, markers: members.map(({ marker }) => marker) }));
  const dots = points
    .map((point) => ({ ...toFrame(view, point), colour: point.marker.colour ?? colours.accent }))
    .filter(isInFrame);
  const here = you && {
    ...toFrame(view, toPlane(you)),
    radius: Math.max(space.lg, ((you.accuracy ?? 0) / 1000) * view.scale),
  };
  const yours = here && isInFrame(here) ? [here] : [];

  const bearings = (view.scale < LANDMARK_SCALE[hasStreets ? 'streets' : 'sketch'] ? [] : landmarks)
    .map((place) => ({
      ...labelAt(toFrame(view, toPlane(place)), `near ${place.id}`, localised(place, 'name'), space.xs),
      faint: true,
      dot: { ...toFrame(view, toPlane(place)), colour: colours.outline },
    }))
    .filter((label) => isFree(label) && !dots.some((dot) => overlap(square(dot, PIN), square(label, PIN))))
    .filter(({ text }) => !pins.some((pin) => pin.markers[0].title === text));
  const obstacles = [
    ...covered,
    ...[...pins, ...yours].map((at) => square(at, PIN)),
    ...pins.filter((pin) => pin.markers.length > 1).map(countBox),
  ];
  const labels = placeLabels(
    [
      ...yours.map((at) => labelAt(at, 'you', t('map.you'), PIN / 2 + 1)),
      ...pins.map(({ x, y, markers: [{ id, title = '' }] }) => labelAt({ x, y }, `pin ${id}`, title, PIN / 2 + 1)),
      ...bearings,
    ],
    obstacles,
    frame,
  );

  return {
    pins,
    labels,
    taken: [...obstacles, ...labels],
    here: yours[0],
    dots: [...labels.flatMap(({ dot }) => dot ?? []), ...dots],
  };
}
