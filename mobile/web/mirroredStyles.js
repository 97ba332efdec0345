// A phone swaps left and right in Arabic, and Paper relies on that. A browser swaps only start and end,
// so every style passes through here first (see metro.config.js).
import { preprocess as original } from 'react-native-web/dist/exports/StyleSheet/preprocess';

const SIDES = { left: 'start', right: 'end', Left: 'Start', Right: 'End' };
const logicalKeys = new Map();

function logicalKey(key) {
  if (!logicalKeys.has(key))
    logicalKeys.set(
      key,
      key.replace(/^left$|^right$|Left|Right/, (side) => SIDES[side]),
    );
  return logicalKeys.get(key);
}

export function preprocess(style, options) {
  const logical = {};
  for (const key in style)
    logical[logicalKey(key)] = key === 'textAlign' ? (SIDES[style[key]] ?? style[key]) : style[key];
  return original(logical, options);
}
