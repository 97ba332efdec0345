import { RADIANS } from '../common/geo.js';
import { nameOf } from './shapes.js';

/** A stretch this short, such as the gap between two carriageways, is part of a turn and not a step. */
const LEAST_METRES = 25;
/** Streets of one name, or of none, are one step unless they meet at more than this many degrees. */
const BEND = 50;
const TURNS = [
  [20, () => 'straight'],
  [50, (side) => `slight_${side}`],
  [125, (side) => side],
  [160, (side) => `sharp_${side}`],
  [Infinity, () => 'u_turn'],
];

const bearing = (a, b) => Math.atan2((b.lng - a.lng) * Math.cos(a.lat * RADIANS), b.lat - a.lat) / RADIANS;

/** Degrees to the right, from the segment that ends at `before` to the one that starts at `after`. */
const angleBetween = (line, before, after) =>
  ((bearing(line[after], line[after + 1]) - bearing(line[before - 1], line[before]) + 540) % 360) - 180;

const turnOf = (angle) => TURNS.find(([most]) => Math.abs(angle) < most)[1](angle > 0 ? 'right' : 'left');

/**
 * What a person would be told: `[{turn, name_en, name_ar, metres, seconds, at}]`. The walks `before` and `after` count
 * in the first and last steps, and the steps' times add up to `seconds`.
 */
export function stepsOf(streets, line, stretches, { before, after, seconds }) {
  const step = { turn: 'start', name: null, at: line[0], ...before };
  const steps = [step];
  let left = 0;
  let circled = false;
  stretches.forEach((stretch, index) => {
    let last = steps[steps.length - 1];
    if (stretch.roundabout) circled = true;
    else if (stretch.metres >= LEAST_METRES) {
      if (last.name === null) last.name = stretch.name;
      else {
        const angle = angleBetween(line, left, stretch.start);
        if (circled || stretch.name !== last.name || Math.abs(angle) > BEND) {
          const turn = circled ? 'roundabout' : turnOf(angle);
          steps.push((last = { turn, name: stretch.name, at: line[stretch.start], metres: 0, seconds: 0 }));
        }
      }
      left = stretches[index + 1]?.start;
      circled = false;
    }
    last.metres += stretch.metres;
    last.seconds += stretch.seconds;
  });
  step.name ??= stretches[0].name;
  steps[steps.length - 1].metres += after.metres;
  steps[steps.length - 1].seconds += after.seconds;

  const scale = seconds / (steps.reduce((sum, one) => sum + one.seconds, 0) || 1);
  let elapsed = 0;
  return steps.map(({ turn, name, at, metres, seconds: own }) => {
    const began = Math.round(elapsed);
    elapsed += own * scale;
    const { name_en, name_ar } = nameOf(streets, name);
    return { turn, name_en, name_ar, metres: Math.round(metres), seconds: Math.round(elapsed) - began, at };
  });
}
