import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { qatarInstant, toMinutes } from '#rules/common/dates.js';
import { nextDepartures } from '#rules/transit/departures.js';
import { planRoute } from '#rules/transit/planner.js';
import { loadTimetable } from '#rules/transit/timetable.js';
import { SAMPLE_FEED } from '#testing/transit/sampleFeed.js';
import { zipOf } from '#testing/transit/zip.js';
import { readFeed } from '../services/gtfs/readFeed.js';

let folder;
beforeAll(async () => {
  folder = await fs.mkdtemp(path.join(os.tmpdir(), 'gtfs-'));
});
afterAll(() => fs.rm(folder, { recursive: true }));

async function readZip(bytes, options) {
  const file = path.join(folder, 'feed.zip');
  await fs.writeFile(file, bytes);
  return readFeed({ path: file, name: 'buses', week: '2027-03-07', ...options });
}

const read = (changes, options) => readZip(zipOf({ ...SAMPLE_FEED, ...changes }), options);
const edit = (file, from, to) => ({ [file]: SAMPLE_FEED[file].replace(from, to) });
const timetableOf = async (changes) => loadTimetable((await read(changes)).items);
const at = (time, date = '2027-03-10') => qatarInstant(date, toMinutes(time));
const times = (timetable, stop, when) => nextDepartures(timetable, stop, when).map(({ time }) => time);
const refusal = (reading) =>
  reading.then(
    () => null,
    (error) => error.refusal ?? Promise.reject(error),
  );

test('blank times, closed doors, times past midnight, frequencies, stations and translations', async () => {
  const timetable = await timetableOf();
  expect(times(timetable, 'well', at('09:00'))).toEqual(['09:55']);
  expect(times(timetable, 'west', at('00:20', '2027-03-12'))).toEqual(['00:40']);
  expect(times(timetable, 'hub', at('09:00'))).toEqual(['10:09', '10:16', '10:23']);
  expect(nextDepartures(timetable, 'west', at('09:00'))).toMatchObject([
    { towards: 'Hub, Central', towards_ar: 'المحطة المركزية', estimated: false },
    { towards: 'Hub by night' },
  ]);
  expect(timetable.stopById.get('west').name_ar).toBe('البوابة الغربية');
  expect(timetable.lineById.get('b2')).toMatchObject({ name: 'Beach Shuttle', name_ar: 'حافلة الشاطئ', mode: 'bus' });
  const { stopById } = timetable;
  expect(planRoute(timetable, stopById.get('west'), stopById.get('north'), at('09:00')).arrival).toBe('10:28');
});

test('a headway without exact times is an estimate', async () => {
  const timetable = await timetableOf(edit('frequencies.txt', '420,1', '420,'));
  expect(nextDepartures(timetable, 'hub', at('09:00'))[0].estimated).toBe(true);
});

test('a feed in Arabic with the older kind of translations has both names', async () => {
  const timetable = await timetableOf({
    ...edit('stops.txt', 'Old Well', 'البئر'),
    'translations.txt': 'trans_id,lang,translation\nالبئر,EN,The Well',
  });
  expect(timetable.stopById.get('well')).toMatchObject({ name: 'The Well', name_ar: 'البئر' });
});

describe('the days of a week', () => {
  const exceptions = (...rows) => ({ 'calendar_dates.txt': ['service_id,date,exception_type', ...rows].join('\n') });

  test('a holiday does not stand for the working days, and is reported', async () => {
    const { days, warnings } = await read(exceptions('work,20270307,2', 'work,20270313,1'));
    expect(days).toMatchObject({
      weekday: { date: '2027-03-08', trips: 5 },
      friday: { trips: 3 },
      saturday: { trips: 5 },
    });
    expect(warnings).toMatchObject([{ code: 'days_differ', value: '2027-03-07' }]);
  });

  const lateBus = {
    ...edit('trips.txt', 'work,night', 'late,night'),
    ...edit('calendar.txt', /$/, 'late,0,0,0,1,0,0,0,20200101,29991231\n'),
  };

  test.each([
    ['by the calendar', lateBus],
    ['though a holiday falls on that Thursday', { ...lateBus, ...exceptions('late,20270311,2', 'work,20270311,2') }],
    [
      'by its dates',
      { ...edit('trips.txt', 'work,night', 'late,night'), ...exceptions('late,20270311,1', 'late,20270318,1') },
    ],
  ])('a trip that runs on Thursdays only, %s, is offered on Thursdays only', async (_, changes) => {
    const { items, days } = await read(changes);
    const timetable = loadTimetable(items);
    const week = [14, 15, 16, 17, 18, 19, 20].map((date) =>
      times(timetable, 'west', at('09:00', `2027-03-${date}`)).join(),
    );
    expect(week).toEqual(['09:50', '09:50', '09:50', '09:50', '09:50,00:40', '', '']);
    expect(days).toMatchObject({ weekday: { trips: 4 }, thursday: { trips: 5 } });
  });

  test('a feed may have only dates', async () => {
    const dates = ['07', '08', '09', '10'].map((day) => `work,202703${day},1`);
    const { days } = await read({ 'calendar.txt': null, ...exceptions(...dates, 'daily,20270312,1') });
    expect(days).toMatchObject({ weekday: { trips: 2 }, friday: { trips: 3 }, saturday: { trips: 0 } });
  });

  test('with no week chosen, it is the first whole one from this week on', async () => {
    const weekOf = async (changes) => (await read(changes, { week: null, today: '2027-03-10' })).week;
    expect(await weekOf()).toBe('2027-03-07');
    expect(await weekOf(edit('calendar.txt', /20200101/g, '20270310'))).toBe('2027-03-14');
  });

  test("a week outside the feed is refused with the feed's dates", async () => {
    const { errors } = await refusal(read(edit('calendar.txt', /29991231/g, '20201231')));
    expect(errors).toMatchObject([{ code: 'no_service', value: '2020-01-01 – 2020-12-31' }]);
  });
});

// The bus reaches Bay A at 10:10. Bay B is four minutes away, and its shuttles arrive at 10:28 and 10:35.
test.each([
  ['forbids the change', 'no_journey', 'hub-a,hub-b,3'],
  ['forbids changes in the station', 'no_journey', 'hub,hub,3'],
  ['forbids only the way back', '10:28', 'hub-b,hub-a,3'],
  ['needs 600 s', '10:35', 'hub-a,hub-b,2,600'],
  ['gives the platforms less time than their station', '10:28', 'hub,hub,2,600\nhub-a,hub-b,2,360'],
  ['forbids it between these lines', 'no_journey', 'hub,hub,2,60\nhub,hub,3,,b1,b2'],
  ['forbids it between other lines', '10:28', 'hub,hub,3,,b2,b1'],
  ['needs 600 s after this trip', '10:35', 'hub-a,hub-b,2,600,,,morning'],
  ['holds the shuttle for the bus at a far stop', '10:21', 'well,hub-b,1'],
  ['names what is not in use, or staying on board', '10:28', 'gone,hub,3\nhub,hub,3,,b9\n,,4,,,,morning,shuttle'],
])('where transfers.txt %s, the answer is %s', async (_, expected, rows) => {
  const header =
    'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,to_route_id,from_trip_id,to_trip_id';
  const timetable = await timetableOf({ 'transfers.txt': `${header}\n${rows}` });
  const [from, to] = ['west', 'north'].map((id) => timetable.stopById.get(id));
  const { arrival, reason } = planRoute(timetable, from, to, at('09:00'));
  expect(arrival ?? reason).toBe(expected);
  expect(times(timetable, 'hub', at('09:00'))).toEqual(['10:09', '10:16', '10:23']);
});

test.each([
  ['"Old" Well', '"Old" Well'],
  ['The "Old" Well', 'The "Old" Well'],
  ['"The ""Old"" Well"', 'The "Old" Well'],
  ['"The "Old" Well"', expect.stringMatching(/^"?The "Old" Well"?$/)],
])('a stop name written as %s is read', async (written, name) => {
  const timetable = await timetableOf(edit('stops.txt', 'Old Well', written));
  expect(timetable.stopById.get('well')).toMatchObject({ name, lat: 25.7 });
});

test('trips on demand are left out whole, and counted', async () => {
  const { items, warnings } = await read({
    ...edit('trips.txt', /$/, 'b1,work,window,\nb1,work,area,\n'),
    'stop_times.txt': `${SAMPLE_FEED['stop_times.txt'].replace('\n', ',start_pickup_drop_off_window,location_id\n')}
window,,,west,1,2,1,08:00:00
window,,,north,2,1,2,08:00:00
area,11:00:00,11:00:00,west,1
area,,,,2,2,2,11:00:00,zone
area,12:00:00,12:00:00,north,3`,
  });
  expect(items).toEqual((await read()).items);
  expect(warnings).toMatchObject([{ code: 'on_demand_trips', value: 2 }]);
});

const everyFile = (change) => Object.fromEntries(Object.entries(SAMPLE_FEED).map(([name, text]) => change(name, text)));
const everyText = (change) => everyFile((name, text) => [name, change(text)]);
const withSeparator = (separator) => (text) => text.replace(/,(?! )/g, separator);

test.each([
  [
    'inside a folder',
    { ...everyFile((name, text) => [`gtfs/${name.toUpperCase()}`, text]), '__MACOSX/gtfs/._stops.txt': '' },
  ],
  ['with a byte-order mark and Windows line ends', everyText((text) => `\ufeff${text.replaceAll('\n', '\r\n')}`)],
  ['with semicolons and decimal commas', everyText((text) => withSeparator(';')(text).replace(/(\d)\.(\d)/g, '$1,$2'))],
  ['with tabs', everyText(withSeparator('\t'))],
  ['with spaces around values', everyText(withSeparator(' , '))],
  ['with a title and empty rows', everyText((text) => `Exported list\n\n${text.replaceAll('\n', '\n,,\n\n')}`)],
  ['with a header in capitals', everyText((text) => text.replace(/.*/, (header) => header.toUpperCase()))],
  [
    'with its rows reversed and repeated',
    everyText((text) => text.replace(/\n([^]*)/, (_, rows) => `\n${rows.split('\n').reverse().join('\n')}\n${rows}`)),
  ],
  [
    'with dates, times and colours as a spreadsheet leaves them',
    everyText((text) =>
      text
        .replaceAll('20200101', '2020-01-01')
        .replace(/(:\d\d):00/g, '$1')
        .replace('009530', '9530'),
    ),
  ],
])('a feed %s gives the same timetable', async (_, files) => {
  expect((await readZip(zipOf(files))).items).toEqual((await read()).items);
});

test.each([
  ['missing_file', 'routes.txt', { 'routes.txt': null }],
  ['empty_file', 'stops.txt', edit('stops.txt', /\n[^]*/, '')],
  ['several_feeds', '', { 'old/stop_times.txt': '' }],
  ['missing_column', 'stops.txt 1 stop_lon', edit('stops.txt', 'stop_lon', 'longitude')],
  ['not_utf8', 'stops.txt', { 'stops.txt': Buffer.from(SAMPLE_FEED['stops.txt'].replace('Old', 'Öld'), 'latin1') }],
  ['bad_csv', 'stops.txt 8', edit('stops.txt', 'North Beach', '"North Beach')],
  ['extra_cells', 'routes.txt 2', edit('routes.txt', 'Gate to', 'Gate, to')],
  ['required', 'stops.txt 3 stop_name', edit('stops.txt', 'Old Well', '')],
  ['bad_number', 'stops.txt 2 stop_lat', edit('stops.txt', '25.70000', '257')],
  ['swapped_position', 'stops.txt 2 stop_lat', edit('stops.txt', '25.70000,51.40000', '51.40000,25.70000')],
  ['repeated_id', 'stops.txt 3 stop_id', edit('stops.txt', 'well,', 'west,')],
  ['unknown_id', 'stops.txt 5 parent_station', edit('stops.txt', '0,hub', '0,west')],
  ['bad_date', 'calendar.txt 2 start_date', edit('calendar.txt', '20200101', '01/02/2020')],
  ['unknown_id', 'trips.txt 4 service_id', edit('trips.txt', 'daily', 'dayly')],
  ['not_a_platform', 'stop_times.txt 4 stop_id', edit('stop_times.txt', 'hub-a', 'hub')],
  ['time_goes_back', 'stop_times.txt 7 arrival_time', edit('stop_times.txt', /25:00:00/g, '01:00:00')],
  ['no_end_time', 'stop_times.txt 4 arrival_time', edit('stop_times.txt', /10:10:00/g, '')],
  ['repeated_id', 'stop_times.txt 3 stop_sequence', edit('stop_times.txt', 'well,2', 'well,1')],
  ['bad_number', 'frequencies.txt 2 headway_secs', edit('frequencies.txt', '420', '0')],
  ['no_trips', 'stop_times.txt', { 'stop_times.txt': '' }],
])('%s is reported at %s', async (code, where, changes) => {
  const { errors } = await refusal(read(changes));
  const places = errors.map((error) => [error.code, [error.file, error.row, error.column].filter(Boolean).join(' ')]);
  expect(places).toEqual([[code, where]]);
});

test('a file that is no zip, or that misstates its size, is refused', async () => {
  for (const bytes of ['stop_id,stop_name', zipOf(SAMPLE_FEED, { 'stops.txt': 60 })]) {
    expect((await refusal(readZip(bytes))).errors).toMatchObject([{ code: 'not_a_zip' }]);
  }
});

test('reading stops at the hundredth error, and at too many trips', async () => {
  expect((await refusal(read(edit('stops.txt', /$/, 'x\n'.repeat(5000))))).errors).toHaveLength(100);
  const everySecond = 'shuttle,0:00:00,47:00:00,1,\n'.repeat(12);
  expect(await refusal(read(edit('frequencies.txt', /$/, everySecond)))).toEqual({ limit: '2,000,000 trips' });
});

test('what is left out or looks foreign is a warning', async () => {
  const { warnings } = await read({
    ...edit('agency.txt', 'Asia/Qatar', 'Asia/Dubai'),
    ...edit('routes.txt', '700', '4'),
    ...edit('stops.txt', '51.40000', '55.3'),
    ...edit('trips.txt', /$/, 'b1,work,empty,\n'),
    'transfers.txt': 'from_stop_id,to_stop_id,transfer_type\nhub-a,hbu-b,3',
  });
  expect(warnings.map(({ code, value }) => `${code} ${value}`)).toEqual([
    'other_time_zone Asia/Dubai',
    'outside_qatar 1',
    'other_modes 1',
    'unknown_transfers 1',
    'short_trips 1',
  ]);
});
