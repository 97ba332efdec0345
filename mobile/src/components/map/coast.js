import { COAST } from '@visitor-companion/rules/map/coast.data.js';
import { toPlane } from '@visitor-companion/rules/map/view.js';

const LONGEST_BEND_KM = 0.8;

/** A closed curve through the points of a ring, so that a coarse shore does not look cut with scissors. */
function shoreOf(ring) {
  const points = ring.map(([lat, lng]) => toPlane({ lat, lng }));
  const at = (index) => points[(index + points.length) % points.length];
  const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
  const written = ({ x, y }) => `${x.toFixed(3)} ${y.toFixed(3)}`;
  function handle(index, side) {
    const [behind, here, ahead] = [at(index - side), at(index), at(index + side)];
    const reach =
      Math.min(apart(here, ahead) / 3, apart(here, behind) / 2, LONGEST_BEND_KM) / (apart(behind, ahead) || 1);
    return { x: here.x + (ahead.x - behind.x) * reach, y: here.y + (ahead.y - behind.y) * reach };
  }
  const curves = points.map(
    (_, index) => `C${[handle(index, 1), handle(index + 1, -1), at(index + 1)].map(written).join(' ')}`,
  );
  return `M${written(at(0))}${curves.join('')}Z`;
}

/** In kilometres: the view moves and scales it, so a drag does not write it again. */
export const LAND = COAST.map(shoreOf).join('');
