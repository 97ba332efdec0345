// The functions that other programs rely on. The app and the server import each file directly.
export { openState } from './places/hours.js';
export { nextDepartures } from './transit/departures.js';
export { planRoute } from './transit/planner.js';
export { loadTimetable } from './transit/timetable.js';
export { planTrip } from './plan/planner/index.js';
export { cheapestSimPlans } from './sim/advice.js';
export { spendingTotals } from './spending/totals.js';
export { searchPlaces } from './places/catalogue.js';
export { entryRule } from './entry/rule.js';
export { searchCountries } from './search/countries.js';
export { loadStreets } from './streets/load.js';
export { streetRoute } from './streets/route.js';
export { streetTimes } from './streets/times.js';
export { whereAmI } from './streets/whereAmI.js';
