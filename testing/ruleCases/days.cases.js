// Recipes for the calendar, legs, fixes and made plans.
import { localDay } from '#rules/calendar/localDay.js';
import { addDays } from '#rules/common/dates.js';
import { settingOf } from '#rules/plan/fixes.js';
import { legBetween } from '#rules/plan/legs.js';
import { planTrip, withDefaults } from '#rules/plan/planner/index.js';
import { problemOf } from '#rules/plan/planner/problem.js';
import { INTERESTS, PACES } from '#rules/plan/planner/tastes.js';
import { HOLIDAYS } from '#rules/starter/holidays.data.js';
import { STARTER } from '#rules/starter/index.js';
import { loadTimetable } from '#rules/transit/timetable.js';
import { below, fixed, many, minutes, oneOf, place, PLACES, point, shaped, upTo, yesOrNo } from './inputs.js';

const travel = fixed({ timetable: loadTimetable(STARTER.transit()) });
const holidays = fixed(HOLIDAYS);
const day = oneOf('2027-02-19', '2027-02-20', '2027-03-10', '2027-07-15');
const local = () => localDay(day(), HOLIDAYS);
const trip = fixed({ start_date: '2027-02-01', end_date: '2027-07-31' });
const bookings = () => ({ stays: [{ id: 'stay', ...point(), check_in: '2027-02-01', check_out: '2027-07-31' }] });
const context = shaped({ trip, today: day, now: minutes, holidays, bookings, travel });
export const setting = () => settingOf(day(), context());
const stop = shaped({ item: shaped({ id: fixed('item'), day }), place, at: minutes, stay: oneOf(0, 60, 120) });
const spans = () => [0, 700].map((from) => [from + below(300), from + 300 + below(300)]);
const leg = () => legBetween(point(), point());

function wishes() {
  const start_date = day();
  return withDefaults({
    places: PLACES.slice(0, 30),
    start_date,
    end_date: addDays(start_date, below(2)),
    base: point(),
    interests: [oneOf(...INTERESTS)()],
    pace: oneOf(...Object.keys(PACES))(),
    children: yesOrNo(),
  });
}

export default {
  'calendar/holidays.js': { holidaysOn: [holidays, day], holidayInDoubt: [place, day, holidays] },
  'calendar/localDay.js': { isOutdoors: [place], localDay: [day, holidays], badHours: [place, local] },
  'calendar/prayers.js': { prayerTimes: [day] },
  'calendar/seasons.js': { isSummer: [day] },
  'plan/fixes.js': {
    settingOf: (rule) => rule(day(), context()).frame,
    laterTime: [stop, minutes, context],
    anotherTime: [stop, context],
    anotherDay: [stop, context],
    shorterStay: [stop, upTo(90)],
  },
  'plan/late.js': {
    runLate: [many(stop, 3), setting, shaped({ id: fixed('item'), minutes: upTo(120), now: minutes })],
  },
  'plan/readiness.js': {
    entryReadiness: [
      trip,
      shaped({ rules: fixed([{ country: 'GB', kind: 'waiver' }]), nationality: oneOf('GB', 'EG') }),
    ],
    nightsBooked: [trip, () => ({ flights: [], ...bookings() })],
  },
  'plan/today.js': {
    restOfDay: [many(stop, 3), setting, minutes],
    leaveReminders: (rule, stops = many(stop, 3)()) =>
      rule({ ...context(), stopsOn: () => stops }).map(({ leaveAt }) => leaveAt),
  },
  'plan/legs.js': {
    drivingMinutes: [point, point, travel],
    learnLegs: [many(point), travel],
    legBetween: [point, point, travel, shaped({ mode: oneOf(null, 'walk', 'transit'), day, by: minutes })],
    lengthOfLeg: [leg, travel],
    roadKm: [leg, travel],
  },
  'plan/spans.js': {
    roundUp: [minutes],
    roundDown: [minutes],
    within: [spans, upTo(700), minutes],
    without: [spans, shaped({ from: upTo(700), to: minutes })],
    goodSpans: [place, local],
    startsIn: [spans, upTo(200)],
  },
  'plan/planner/index.js': { withDefaults: [shaped({ children: yesOrNo })], planTrip: [wishes] },
  'plan/planner/openings.js': { effortOf: [minutes], openingsOf: [many(stop, 3), setting, wishes, yesOrNo] },
  'plan/planner/preview.js': {
    dayWith: (rule, given = wishes()) => rule([], planTrip(given), given.start_date),
    anotherPlan: (rule, given = wishes()) => rule(given, planTrip(given), []),
    swapStop: (rule, given = wishes(), made = planTrip(given)) => made.length && rule(given, made, made[0]),
  },
  'plan/planner/problem.js': { problemOf: (rule) => rule(wishes()).minutes },
  'plan/planner/search.js': { bestPlan: (rule) => rule(problemOf(wishes())).score },
  'plan/planner/shortlist.js': {
    bestSights: [many(place, 40), wishes, many(point, 2), fixed(1)],
    nearbyTables: [many(place, 40), many(point, 2), fixed(1)],
  },
  'plan/planner/tastes.js': {
    kindOf: [place],
    visitMinutes: [place],
    fameOf: [place],
    worthOf: [place, wishes],
    mealsOf: [local, yesOrNo],
  },
};
