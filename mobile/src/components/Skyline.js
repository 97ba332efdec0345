import { qatarMinutes } from '@visitor-companion/rules/common/dates.js';
import { useNow } from '#hooks/useNow';
import { Drawing } from './Drawing';

const DAY = require('../../assets/drawings/skyline-day.svg');
const NIGHT = require('../../assets/drawings/skyline-night.svg');
// Doha's sun keeps within about an hour of these all year.
const [DAWN, DUSK] = [5.5 * 60, 17.5 * 60];

/** Doha as it is now, by day or by night, for a blue ground. */
export function Skyline({ style }) {
  const minutes = qatarMinutes(useNow(300));
  const source = minutes >= DAWN && minutes < DUSK ? DAY : NIGHT;
  return <Drawing source={source} contentFit="contain" contentPosition="bottom" style={style} />;
}
