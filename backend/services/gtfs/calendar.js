import { addDays, WEEKDAYS, weekdayOf } from '#rules/common/dates.js';

const COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const ADDED = 1;
const WORKING_DAYS = 5;

const sundayOf = (date) => addDays(date, -WEEKDAYS.indexOf(weekdayOf(date)));

/** `{services, first, last}`: each service's `runsOn(date)` by its id, and the dates that the feed covers. */
export async function readCalendar(archive) {
  const patterns = new Map();
  const exceptions = new Map();
  const ids = new Set();
  const dates = new Set();

  await archive.eachRow('calendar.txt', ['service_id', ...COLUMNS, 'start_date', 'end_date'], (row) => {
    const id = row.id('service_id');
    const [start, end] = [row.date('start_date'), row.date('end_date')];
    row.keep(patterns, id, { start, end, days: COLUMNS.map((column) => row.integer(column, 0, 1, 0)) }, 'service_id');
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
 * The date that stands for each day type in a week, and the working days that differ from theirs. `weekday` is the
 * day whose services most of the five share. Where each date has its own, it is the one with the commonest number of
 * trips, or else the middle number, so that a holiday does not stand for the week.
 */
export function chooseDates({ services }, week) {
  const used = [...services.values()].filter(({ trips }) => trips > 0);
  const days = Array.from({ length: WORKING_DAYS }, (_, index) => {
    const date = addDays(week, index);
    const running = used.map((service) => (service.runsOn(date) ? service.trips : 0));
    return { date, services: running.join(), trips: running.reduce((sum, trips) => sum + trips, 0) };
  });
  const alike = (day, key) => days.filter((other) => other[key] === day[key]).length;
  const middle = days.map(({ trips }) => trips).sort((a, b) => a - b)[WORKING_DAYS >> 1];
  const offMiddle = ({ trips }) => Math.abs(trips - middle);
  const [usual] = [...days].sort(
    (a, b) =>
      alike(b, 'trips') - alike(a, 'trips') ||
      alike(b, 'services') - alike(a, 'services') ||
      offMiddle(a) - offMiddle(b),
  );

  const datesHaveOwnServices = alike(usual, 'services') === 1;
  const key = datesHaveOwnServices ? 'trips' : 'services';
  return {
    dates: { weekday: usual.date, friday: addDays(week, 5), saturday: addDays(week, 6) },
    unlike: days.filter((day) => day[key] !== usual[key]).map(({ date }) => date),
  };
}
