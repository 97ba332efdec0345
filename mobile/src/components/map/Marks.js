import { toFrame, toPlane } from '@visitor-companion/rules/map/view.js';
import { Circle, Path } from 'react-native-svg';
import { colours, size, space } from '#styles/theme';
import { Drawing } from './Placed';

const DOTS = [0.1, space.sm];

const pathOf = (view, points) =>
  points
    .map((point) => toFrame(view, point))
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');

/** One path for each colour, and one dot for each spot, however many markers share it. */
function dotPaths(dots) {
  const spots = new Map();
  for (const { x, y, colour } of dots) {
    if (!spots.has(colour)) spots.set(colour, new Set());
    spots.get(colour).add(`M${Math.round(x / 3) * 3} ${Math.round(y / 3) * 3}h0.1`);
  }
  return [...spots].map(([colour, moves]) => ({ colour, path: [...moves].join('') }));
}

/** What is drawn on the ground: routes, dots, and the circle that the visitor is in. */
export function Marks({ view, frame, lines, dots, you }) {
  const routes = lines.map(({ points, colour = colours.accent, dotted }) => ({
    colour,
    dotted,
    path: pathOf(view, points.map(toPlane)),
  }));
  const stroke = ({ colour, path, dotted }, index, width) => (
    <Path
      key={index}
      d={path}
      stroke={colour}
      strokeWidth={width}
      strokeDasharray={dotted ? DOTS : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
  return (
    <Drawing frame={frame}>
      {routes.map(({ path }, index) => stroke({ path, colour: colours.card }, index, size.stripe * 2))}
      {routes.map((route, index) => stroke(route, index, size.stripe + 1))}
      {dotPaths(dots).map((spots, index) => stroke(spots, index, space.sm - 1))}
      {you && <Circle cx={you.x} cy={you.y} r={you.radius} fill={colours.primary} fillOpacity={0.15} />}
    </Drawing>
  );
}
