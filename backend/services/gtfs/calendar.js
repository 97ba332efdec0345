import { addDays, WEEKDAYS, weekdayOf } from '#rules/common/dates.js';
import { DAYS, FRIDAY, SATURDAY, WORKING_DAYS } from '#rules/transit/days.js';

const ADDED = 1;

const sundayOf = (date) => addDays(date, -WEEKDAYS.indexOf(weekdayOf(date)));

/** `{services, first, last}`: each service's `runsOn(date)` by its id, and the dates that the feed covers. */
export async function readCalendar(archive) {
  const patterns = new Map();
  const exceptions = new Map();
  const ids = new Set();
  const dates = new Set();

  await archive.eachRow('calendar.txt', ['service_id', ...DAYS, 'start_date', 'end_date'], (row) => {
    const id = row.id('service_id');
    const [start, end] = [row.date('start_date'), row.date('end_date')];
    row.keep(patterns, id, { start, end, days: DAYS.map((column) => row.integer(column, 0, 1, 0)) }, 'service_id');
    ids.add(id);
    dates.add(start).add(end);
  });
  await archive.eachRow('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
    const [id, date, type] = [row.id('service_id'), row.date('date'), row.integer('exception_type', 1, 2)];
    row.keep(exceptions, `${date} ${id}`, type, 'date');
    ids.add(id);
    if (type === ADDED) dates.add(date);
  });

  const serviceOf = (id) => ({
    trips: 0,
    runsOn(date) {
      if (exceptions.has(`${date} ${id}`)) return exceptions.get(`${date} ${id}`) === ADDED;
      const { start, end, days } = patterns.get(id) ?? {};
      return start <= date && date <= end && days[WEEKDAYS.indexOf(weekdayOf(date))] === 1;
    },
  });
  const sorted = [...dates].sort();
  return { services: new Map([...ids].map((id) => [id, serviceOf(id)])), first: sorted[0], last: sorted.at(-1) };
}

/** This week; or the next, for a feed that starts part-way through this one. */
export function defaultWeek({ first }, today) {
  const week = sundayOf(today);
  return first > week && sundayOf(first) === week ? addDays(week, 7) : week;
}

/**
 * The working day whose services most of the five share. Where each date has services of its own, it is the one with
 * the commonest number of trips, or else the middle number. `key` is what tells two days apart in this feed.
 */
function usualOf(days) {
  const alike = (day, key) => days.filter((other) => other[key] === day[key]).length;
  const middle = days.map(({ trips }) => trips).sort((a, b) => a - b)[days.length >> 1];
  const offMiddle = ({ trips }) => Math.abs(trips - middle);
  const [usual] = [...days].sort(
    (a, b) =>
      alike(b, 'trips') - alike(a, 'trips') ||
      alike(b, 'services') - alike(a, 'services') ||
      offMiddle(a) - offMiddle(b),
  );
  return { usual, key: alike(usual, 'services') === 1 ? 'trips' : 'services' };
}

/**
 * `dates` has the date that stands for each day of the week. The timetable repeats every week, so a working day that is
 * like neither the usual one nor the same day a week away is one of the `holidays`, and that other week's stands in.
 * `shown` gives, by name, the days that a report lists: `weekday`, any working day unlike it, Friday and Saturday.
 */
export function chooseDates({ services, first, last }, week) {
  const used = [...services.values()].filter(({ trips }) => trips > 0);
  function on(date) {
    const running = used.map((service) => (service.runsOn(date) ? service.trips : 0));
    return { date, services: running.join(), trips: running.reduce((sum, trips) => sum + trips, 0) };
  }
  const days = WORKING_DAYS.map((day) => on(addDays(week, day)));
  const { usual, key } = usualOf(days);
  const isCovered = (date) => first <= date && date <= last;

  const taken = days.map((day) => {
    const weekAway = [addDays(day.date, 7), addDays(day.date, -7)].filter(isCovered).map(on);
    if ([usual, ...weekAway].some((other) => other[key] === day[key])) return day;
    return weekAway[0] ?? (isCovered(day.date) ? day : usual);
  });
  const listed = [...WORKING_DAYS.filter((day) => taken[day][key] !== usual[key]), FRIDAY, SATURDAY];
  return {
    dates: [...taken.map(({ date }) => date), addDays(week, FRIDAY), addDays(week, SATURDAY)],
    holidays: days.filter((day, at) => day !== taken[at]).map(({ date }) => date),
    shown: { weekday: days.indexOf(usual), ...Object.fromEntries(listed.map((day) => [DAYS[day], day])) },
  };
}
