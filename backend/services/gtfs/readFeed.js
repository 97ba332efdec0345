import { isInQatar } from '#rules/common/geo.js';
import { FEED_PROBLEMS } from '#rules/content/importWords.js';
import { DAYS } from '#rules/transit/days.js';
import { packFeed } from '#rules/transit/pack.js';
import { gatherProblems, inEnglish } from '#backend/utils/fileProblems.js';
import { withArchive } from './archive.js';
import { chooseDates, defaultWeek, readCalendar } from './calendar.js';
import { otherTimeZones, readLines, readStops } from './network.js';
import { readStopTimes, timedCalls } from './stopTimes.js';
import { readTransfers } from './transfers.js';
import { readTranslations } from './translations.js';
import { readFrequencies, readTrips } from './trips.js';

const WARNINGS = {
  days_differ: (dates) => `These dates differ from other weeks, so an ordinary day was taken for each: ${dates}.`,
  other_time_zone: (zones) => `The feed keeps the time of ${zones}. Its times are shown unchanged, as Qatar time.`,
  outside_qatar: (count) => `Stops outside Qatar: ${count}.`,
  other_modes: (count) => `Lines left out because they are not bus, tram or metro: ${count}.`,
  unknown_transfers: (count) => `Rows of transfers.txt left out because they name an unknown stop: ${count}.`,
  on_demand_trips: (count) => `Trips left out because they run on demand (GTFS-Flex): ${count}.`,
  short_trips: (count) => `Trips left out because they have fewer than two stops: ${count}.`,
};

function requireFiles(archive, problems) {
  for (const file of ['stops.txt', 'routes.txt', 'trips.txt'])
    if (!archive.has(file)) problems.add('missing_file', { file });
  if (!archive.has('calendar.txt') && !archive.has('calendar_dates.txt'))
    problems.add('missing_file', { file: 'calendar.txt' });
  problems.stopIfAny();
}

/** What a trip shows at each stop, listed where it changes. */
function signsOf(trip, calls, translate) {
  const signs = [];
  calls.forEach(({ sign, sequence }, position) => {
    if (position && (sign === calls[position - 1].sign || position === calls.length - 1)) return;
    const { en, ar } = sign
      ? translate('stop_headsign', `${trip.id} ${sequence}`, sign)
      : translate('trip_headsign', trip.id, trip.headsign);
    if (en || position) signs.push(ar ? [position, en, ar] : [position, en]);
  });
  return signs;
}

/** A trip as `packFeed` takes it. */
function toPackable(trip, calls, translate) {
  const start = calls[0].departure;
  const last = calls.length - 1;
  const starts = trip.starts ? [...trip.starts] : [start];
  return {
    line: trip.line.id,
    stops: calls.map(({ stop }) => stop.id),
    arrivals: calls.map(({ arrival }) => Math.max(0, arrival - start)),
    departures: calls.map(({ arrival, departure }, position) => (position === last ? arrival : departure) - start),
    starts: DAYS.map((_, day) => (trip.days.includes(day) ? starts : [])),
    limits: calls.map(({ limits }) => limits),
    signs: signsOf(trip, calls, translate),
    estimated: trip.estimated,
  };
}

async function readTables(archive, problems) {
  const translate = await readTranslations(archive);
  const stops = await readStops(archive, translate, problems);
  const lines = await readLines(archive, translate);
  const calendar = await readCalendar(archive);
  problems.stopIfAny();
  const basics = { 'stops.txt': stops, 'routes.txt': lines, 'calendar.txt': calendar.services };
  for (const [file, records] of Object.entries(basics)) if (!records.size) problems.add('empty_file', { file });
  problems.stopIfAny();
  const trips = await readTrips(archive, { lines, services: calendar.services });
  await readFrequencies(archive, trips);
  problems.stopIfAny();
  return { translate, stops, lines, calendar, trips };
}

/** Checks every running trip, and finds the stops and lines that they use and how many run on each day. */
function surveyTrips(running, callsOf, { stops }, problems) {
  const survey = { trips: [], stops: new Set(), lines: new Set(), perDay: DAYS.map(() => 0) };
  for (const trip of running) {
    const calls = timedCalls(callsOf(trip), problems);
    if (!(calls?.length > 1)) continue;
    survey.trips.push(trip);
    survey.lines.add(trip.line);
    for (const { stop } of calls) survey.stops.add(stop);
    for (const day of trip.days) survey.perDay[day] += trip.starts?.size ?? 1;
  }
  problems.stopIfAny();
  if (!survey.trips.length) problems.fail('no_trips', { file: 'stop_times.txt' });
  for (const { station } of survey.stops) if (station) survey.stops.add(stops.get(station));
  return survey;
}

async function readArchive(archive, { name, week: chosenWeek, today }, problems, onProgress) {
  requireFiles(archive, problems);
  const tables = await readTables(archive, problems);
  const { calendar, translate } = tables;

  const week = chosenWeek ?? defaultWeek(calendar, today);
  const { dates, holidays, shown } = chooseDates(calendar, week);
  for (const service of calendar.services.values())
    service.days = [...DAYS.keys()].filter((day) => service.runsOn(dates[day]));
  for (const trip of tables.trips.values()) trip.days = trip.line.mode ? trip.service.days : [];
  const running = [...tables.trips.values()].filter(({ days }) => days.length);
  if (![...calendar.services.values()].some(({ days }) => days.length)) {
    problems.fail('no_service', { value: calendar.first && `${calendar.first} – ${calendar.last}` });
  }
  const zones = await otherTimeZones(archive, week);
  const callsOf = await readStopTimes(archive, tables);
  problems.stopIfAny();

  onProgress('packing', 0);
  const scheduled = running.filter(({ onDemand }) => !onDemand);
  const survey = surveyTrips(scheduled, callsOf, tables, problems);
  const { transfers, unknown } = await readTransfers(archive, tables, survey);
  problems.stopIfAny();
  function* packable() {
    for (const [index, trip] of survey.trips.entries()) {
      onProgress('packing', index / survey.trips.length);
      yield toPackable(trip, timedCalls(callsOf(trip), problems), translate);
    }
  }
  const stops = [...survey.stops];
  const items = packFeed({ feed: name, week, stops, lines: [...survey.lines], trips: packable(), transfers });

  const found = {
    days_differ: holidays.join(', '),
    other_time_zone: zones.join(', '),
    outside_qatar: stops.filter((stop) => !isInQatar(stop)).length,
    other_modes: [...tables.lines.values()].filter(({ mode }) => !mode).length,
    unknown_transfers: unknown,
    on_demand_trips: running.length - scheduled.length,
    short_trips: scheduled.length - survey.trips.length,
  };
  return {
    items,
    week,
    days: Object.fromEntries(
      Object.entries(shown).map(([label, day]) => [label, { date: dates[day], trips: survey.perDay[day] }]),
    ),
    warnings: Object.entries(found)
      .filter(([, value]) => value)
      .map(([code, value]) => ({ code, value, message: WARNINGS[code](value) })),
  };
}

/**
 * A GTFS zip as `{items, week, days, warnings}`, or a FileRefused. With no `week` it takes the week of `today`.
 * It keeps a processor busy throughout, so the server runs it in a worker.
 */
export function readFeed({ path, ...choices }, onProgress = () => {}) {
  const problems = gatherProblems(inEnglish(FEED_PROBLEMS));
  const onShare = (share) => onProgress('reading', share);
  return withArchive(path, problems, onShare, (archive) => readArchive(archive, choices, problems, onProgress));
}
