import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { aPlanItem, aTrip } from '../../testing/samples.js';
import { check } from '../common/check.js';
import { addDays } from '../common/dates.js';
import { distanceKm } from '../common/geo.js';
import { rangesOpeningOn } from '../places/hours.js';
import { STARTER } from '../starter/index.js';
import { planAsCalendar } from './asCalendar.js';
import { planAsText } from './asText.js';
import { countsByDay, itemsOutside, placeFields, shiftToFit, wordsOf } from './days.js';
import { idsByTime, slotFor } from './order.js';
import { planItemFormSchema, planItemSchema, tripSchema } from './schemas.js';
import { scheduleOf, stopsOf } from './stops.js';
import { CLOSE_KM, suggestPlaces } from './suggestions.js';
import { currentTrip, openingDay, tripDays } from './trips.js';
import { dayWarnings } from './warnings.js';

const [WED, THU, FRI] = ['2027-03-10', '2027-03-11', '2027-03-12'];
const trip = aTrip();
const places = STARTER.places();
const byId = new Map(places.map((place) => [place.id, place]));
const named = (name) => places.find((place) => place.name_en === name);
const museum = named('Museum of Islamic Art');
const souq = { ...named('Souq Waqif'), hours: null };
const mall = { ...named('Villaggio Mall'), hours: null };
for (const place of [souq, mall]) byId.set(place.id, place);

const at = (place, fields) => aPlanItem(trip, { day: THU, note: null, ...placeFields(place), ...fields });
const note = (fields) => aPlanItem(trip, { day: THU, ...fields });
const warningsFor = (items, context) => dayWarnings(stopsOf(items, byId), { trip, today: '2027-03-01', ...context });

describe('a trip', () => {
  test('lasts from one day to 365', () => {
    const ending = (days) => check(tripSchema, { start_date: WED, end_date: addDays(WED, days) }).fields;
    expect([-1, 0, 364, 365].map(ending)).toEqual([
      { end_date: 'end_before_start' },
      undefined,
      undefined,
      { end_date: 'trip_too_long' },
    ]);
  });

  test('the one under way opens first, on today; or else the next, on its first day', () => {
    const later = aTrip({ start_date: '2027-05-01', end_date: '2027-05-02' });
    const on = (today) => currentTrip([later, trip], today);
    expect(['2027-03-01', '2027-03-14', '2027-03-15', '2027-05-03'].map(on)).toEqual([trip, trip, later, undefined]);
    expect([openingDay(trip, FRI), openingDay(trip, '2027-03-01')]).toEqual([FRI, WED]);
  });

  test('case 6: shortening it leaves an item outside, on its own day', () => {
    const items = [note({ day: WED }), note({ day: '2027-03-14' })];
    const shorter = { ...trip, end_date: FRI };
    expect(tripDays(shorter)).toEqual([WED, THU, FRI]);
    expect(itemsOutside(shorter, items)).toEqual([items[1]]);
    expect(shiftToFit(shorter, items)).toBe(0);
    expect(shiftToFit({ start_date: '2027-03-17', end_date: '2027-03-21' }, items)).toBe(7);
  });

  test('a plan with an empty first day moves as far as the trip did, and is not guessed at', () => {
    const moved = { start_date: '2027-03-20', end_date: '2027-03-22' };
    const items = [note({ day: THU }), note({ day: FRI })];
    expect(shiftToFit({ ...moved, planned_from: WED }, items)).toBe(10);
    expect(shiftToFit(moved, items)).toBe(0);
  });

  test('case 9: days with no item are still days', () => {
    const counts = countsByDay([note({ day: WED }), note({ day: '2027-03-14' })]);
    expect(tripDays(trip).map((day) => counts.get(day) ?? 0)).toEqual([1, 0, 0, 0, 1]);
  });
});

describe('an item', () => {
  test('needs a place or a note in the form, but not when two devices have each cleared one', () => {
    const empty = note({ note: ' ' });
    expect(check(planItemFormSchema, empty).fields).toEqual({ note: 'place_or_note' });
    expect(check(planItemFormSchema, at(souq)).fields).toBeUndefined();
    expect(check(planItemSchema, empty).fields).toBeUndefined();
  });

  test('keeps its name when its place is retired, and raises no alarm', () => {
    const [stop] = stopsOf([at(museum, { day: WED })], new Map([[museum.id, { ...museum, active: false }]]));
    expect(wordsOf(stop.item, stop.place, 'ar').title).toBe(museum.name_ar);
    expect(dayWarnings([stop], { trip })).toEqual([[]]);
  });

  test('joins a day by its time', () => {
    const day = [note(), note({ time: '10:00' }), note(), note({ time: '19:00' })];
    expect(['09:00', '12:00', '20:00', null].map((time) => slotFor(day, time))).toEqual([1, 3, 4, 4]);
  });

  test('is reached from the last place, on foot if that is near', () => {
    const legs = scheduleOf(stopsOf([at(souq), note(), at(named('Gold Souq')), at(mall)], byId)).map(({ leg }) => leg);
    expect(legs).toMatchObject([undefined, undefined, { from: souq, mode: 'walk' }, { mode: 'drive' }]);
  });
});

describe('warnings', () => {
  test('the Museum of Islamic Art is shut on Wednesday, and on Friday morning', () => {
    expect(warningsFor([at(museum, { day: WED })])).toEqual([[{ kind: 'closed_all_day', fix: { day: THU } }]]);
    const onFriday = (time) => warningsFor([at(museum, { day: FRI, time })])[0];
    expect(onFriday('10:00')).toMatchObject([{ kind: 'closed_at_time', fix: { time: '13:30' } }]);
    expect(onFriday('19:00')).toMatchObject([{ kind: 'closed_at_time', fix: { time: '18:00' } }]);
    expect([onFriday('13:30'), onFriday(null)]).toEqual([[], []]);
  });

  test('a fix leads neither outside the trip nor into the past', () => {
    const ending = { start_date: '2027-03-08', end_date: WED };
    const fixOn = (today) => warningsFor([at(museum, { day: WED })], { trip: ending, today })[0][0].fix;
    expect([fixOn('2027-03-08'), fixOn(WED)]).toEqual([{ day: '2027-03-09' }, { edit: true }]);
  });

  test('unknown hours and the small hours of a late closing raise none', () => {
    const late = { ...souq, id: 'late', hours: { wed: ['18:00', '02:00'] } };
    byId.set(late.id, late);
    expect(warningsFor([at(late, { time: '01:00' }), at(souq, { time: '04:00' })])).toEqual([[], []]);
  });

  test('times that run backwards are sorted around the items with no time', () => {
    const items = [note({ time: '15:00' }), note(), note({ time: '09:00' })];
    expect(warningsFor(items)[2]).toEqual([{ kind: 'backwards', before: '15:00', fix: { sort: true } }]);
    expect(idsByTime(items)).toEqual([items[2].id, items[1].id, items[0].id]);
  });

  test('too little time counts the stay, the stops between and the way, and its fix clears it', () => {
    const day = (time) => [
      at(souq, { time: '10:00', stay_minutes: 60 }),
      note({ stay_minutes: 15 }),
      at(mall, { time }),
    ];
    const [warning] = warningsFor(day('11:20'))[2];
    expect(warning).toEqual({ kind: 'too_tight', short: 22, fix: { time: '11:45' } });
    expect(warningsFor(day(warning.fix.time)).flat()).toEqual([]);
  });

  test('the way may be made before a timed note, but it must be made', () => {
    const day = (first) => [at(souq, { time: first }), note({ time: '12:00' }), at(mall, { time: '12:05' })];
    expect(warningsFor(day('09:00')).flat()).toEqual([]);
    expect(warningsFor(day('11:55')).flat()).toMatchObject([{ kind: 'too_tight' }]);
  });
});

test.each(tripDays(trip))('suggestions for %s are well known, not shut, close together and not yet planned', (day) => {
  const first = suggestPlaces(places, day, new Set());
  const second = suggestPlaces(places, day, new Set(first.map(({ id }) => id)));
  expect(first).toHaveLength(4);
  expect(second.filter((place) => first.includes(place))).toEqual([]);
  for (const group of [first, second]) {
    expect(group.filter((place) => !place.well_known || rangesOpeningOn(place, day)?.length === 0)).toEqual([]);
    expect(group.some((centre) => group.every((place) => distanceKm(centre, place) <= CLOSE_KM))).toBe(true);
  }
  expect(suggestPlaces([], day, new Set())).toEqual([]);
});

describe('sharing', () => {
  const words = { language: 'en', heading: 'Qatar', untitled: 'Untitled', day: (day) => day, stay: (n) => `${n} min` };
  const NOW = new Date('2027-03-01T08:00:00Z');
  const eventsIn = (file) =>
    new ICAL.Component(ICAL.parse(file)).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  const readBack = (items, now = NOW) => eventsIn(planAsCalendar({ trip, items }, byId, words, now));

  test('the text lists each day in order', () => {
    const items = [note({ day: FRI, note: 'Pack\nPassports' }), at(museum, { time: '10:00', stay_minutes: 90 })];
    expect(planAsText({ trip, items }, byId, words)).toBe(
      `Qatar\n\n${THU}\n• 10:00 Museum of Islamic Art (90 min)\n\n${FRI}\n• Pack\n  Passports`,
    );
  });

  test('ical.js reads back Arabic, commas, line breaks, the place and an all-day item', () => {
    const text = `${'عشاء مع العائلة، ثم قهوة; '.repeat(9)}\nTickets, hats \\ water\nEND:VEVENT`;
    const [timed, untimed] = readBack([
      at(museum, { time: '23:30', stay_minutes: 90, note: text }),
      note({ day: FRI }),
    ]);
    expect([timed.summary, timed.location, timed.description]).toEqual([museum.name_en, museum.name_en, text]);
    expect(timed.component.getFirstPropertyValue('geo')).toEqual([museum.lat, museum.lng]);
    const span = (event) => [event.startDate, event.endDate].map(String);
    expect(span(timed)).toEqual(['2027-03-11T20:30:00Z', '2027-03-11T22:00:00Z']);
    expect(span(untimed)).toEqual([FRI, '2027-03-13']);
  });

  test('no line is over 75 bytes, and no letter is cut in two', () => {
    const text = 'عشاء مع العائلة 👨‍👩‍👧 夕食'.repeat(9);
    const file = planAsCalendar(
      { trip, items: [at(museum, { note: text })] },
      byId,
      { language: 'ar', heading: text },
      NOW,
    );
    expect(Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line)))).toBe(75);
    expect(eventsIn(Buffer.from(file).toString())[0].description).toBe(text);
  });

  test('any note comes back as it was typed', () =>
    fc.assert(
      fc.property(
        fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('\n', ',', ';', '\\n', ':'))),
        (parts) => {
          const text = `<${parts.join('')}>`;
          expect(readBack([note({ note: text })]).map((event) => event.description)).toEqual([text]);
        },
      ),
      { seed: 5 },
    ));

  test('a later export of a changed item replaces the earlier one', () => {
    const item = note({ note: 'One\rTwo' });
    const [before] = readBack([item]);
    const [after] = readBack([{ ...item, day: FRI }], new Date('2027-03-02T08:00:00Z'));
    expect([after.uid, after.description]).toEqual([before.uid, 'One\nTwo']);
    expect(after.sequence).toBeGreaterThan(before.sequence);
  });

  test.each(['Asia/Qatar', 'America/Los_Angeles', 'Pacific/Auckland'])('case 8: 01:00 stays 01:00 in %s', (TZ) => {
    const script = `
      import { planAsCalendar } from '${new URL('asCalendar.js', import.meta.url)}';
      console.log(planAsCalendar(${JSON.stringify({ trip, items: [note({ time: '01:00' })] })}, new Map(), { heading: 'Qatar' }, new Date()));`;
    const file = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      env: { TZ },
      encoding: 'utf8',
    });
    expect(eventsIn(file)[0].startDate.toJSDate()).toEqual(new Date('2027-03-11T01:00:00+03:00'));
  });
});
