import fc from 'fast-check';
import { BOARDING_PASS, CALENDAR, calendarOf } from '../../testing/bookingFiles.js';
import { aFlight, aPlanItem, aStay, aTrip } from '../../testing/samples.js';
import { check } from '../common/check.js';
import { addDays, toTime } from '../common/dates.js';
import { additionsTo } from './additions.js';
import { AIRPORT_ZONES } from './airportZones.js';
import { planAsCalendar } from './asCalendar.js';
import { planAsText } from './asText.js';
import { readBoardingPass } from './boardingPass.js';
import { AIRPORT, currentStay } from './bookings.js';
import { clockIn, flightFormSchema, flightMinutes, instantIn, landingDay } from './flightTimes.js';
import { dayFrame, leavingFor, stopoverOf } from './frame.js';
import { readCalendar } from './readCalendar.js';

const [WED, THU, FRI, SUN, MON] = ['2027-02-17', '2027-02-18', '2027-02-19', '2027-02-21', '2027-02-22'];
const trip = aTrip({ start_date: THU, end_date: MON });
const landing = (arrives_on, arrives_time) => aFlight(trip, { arrives_on, arrives_time });
const takeOff = (departs_on, departs_time) => ({ id: 'out', from_airport: 'DOH', departs_on, departs_time });
const hotel = aStay(trip, { booking_reference: 'SECRET1' });
const twenty = () => 20;

describe("a day's frame", () => {
  const frame = (day, flights, stays = [hotel]) => dayFrame({ flights, stays }, day, twenty);
  const family = [landing(THU, '02:30'), takeOff(MON, '20:15')];

  test('the first day starts after landing, the others at the hotel, and the last ends at the airport', () => {
    expect(frame(WED, family).away).toBe(true);
    expect(frame(THU, family).start).toMatchObject({ place: { name_en: 'Corniche Hotel' }, at: 4 * 60 + 20 });
    expect(frame(FRI, family)).toEqual({
      away: false,
      start: { place: expect.anything() },
      end: frame(THU, family).end,
    });
    expect(frame(MON, family).end).toMatchObject({ place: AIRPORT, by: 17 * 60 + 15 });
    expect(toTime(leavingFor(frame(MON, family), [], twenty).at)).toBe('16:55');
    expect(frame(addDays(MON, 1), family).away).toBe(true);
  });

  test('a flight at 01:30 ends the evening before, and one at 07:00 leaves that night at the hotel', () => {
    expect(frame(SUN, [takeOff(MON, '01:30')]).end).toMatchObject({ place: AIRPORT, by: 22 * 60 + 30 });
    expect(frame(SUN, [takeOff(MON, '07:00')]).end.place.name_en).toBe('Corniche Hotel');
  });

  test('a day that changes hotel starts at one and ends at the other', () => {
    const stays = [aStay(trip, { check_out: FRI }), aStay(trip, { name: 'Camp', check_in: FRI })];
    const { start, end } = frame(FRI, [], stays);
    expect([start.place.name_en, end.place.name_en]).toEqual(['Corniche Hotel', 'Camp']);
    expect([WED, FRI, MON, '2027-02-23'].map((day) => currentStay(stays, day)?.name)).toEqual([
      'Corniche Hotel',
      'Camp',
      'Camp',
      undefined,
    ]);
  });

  test('a stopover runs from the airport back to it, also across midnight', () => {
    const flights = [landing(THU, '18:00'), takeOff(FRI, '08:00')];
    expect(stopoverOf(flights)).toEqual({ day: THU, minutes: 14 * 60, from: 19 * 60, to: 29 * 60 });
    expect(frame(THU, flights, [])).toMatchObject({
      start: { place: AIRPORT, at: 19 * 60 },
      end: { place: AIRPORT, by: 29 * 60 },
    });
    expect([stopoverOf(family), stopoverOf([])]).toEqual([undefined, undefined]);
  });

  test('the days of a side trip are spent away', () => {
    const flights = [...family, takeOff(FRI, '09:00'), landing(SUN, '12:00')];
    expect([FRI, '2027-02-20', SUN].map((day) => frame(day, flights).away)).toEqual([false, true, false]);
  });
});

describe("airports' own times", () => {
  const london = { ...landing(THU, '02:30'), departs_on: WED, departs_time: '16:50' };

  test('02:30 in Doha is the day after leaving London, and summer time shortens nothing', () => {
    expect([landingDay(london), flightMinutes(london)]).toEqual([THU, 400]);
    expect(flightMinutes({ ...london, departs_on: '2027-07-01', arrives_on: '2027-07-02' })).toBe(460);
    expect(check(flightFormSchema, { ...london, arrives_on: WED }).fields).toEqual({
      arrives_on: 'impossible_landing',
    });
  });

  test('across the date line a flight lands the day before it left', () =>
    expect(
      landingDay({
        from_airport: 'AKL',
        to_airport: 'HNL',
        departs_on: THU,
        departs_time: '10:00',
        arrives_time: '20:00',
      }),
    ).toBe(WED));

  test("every airport's zone is known, and a clock reads back as it was set", () => {
    const zones = AIRPORT_ZONES.split('\n').map((row) => row.split(' ')[0]);
    expect(zones.filter((zone) => instantIn(zone, THU, '12:00') === undefined)).toEqual([]);
    const readsBack = (zone, days) => {
      const date = addDays(THU, days);
      expect(clockIn(zone, instantIn(zone, date, '12:00'))).toEqual([date, '12:00']);
    };
    fc.assert(fc.property(fc.constantFrom(...zones), fc.nat(1000), readsBack), { seed: 1 });
  });
});

describe('a boarding pass', () => {
  const flight = { number: 'QR16', from_airport: 'LHR', to_airport: 'DOH', departs_on: WED, seat: '32A' };

  test.each([
    ['as scanned', BOARDING_PASS],
    ['with its spaces squeezed', ` ${BOARDING_PASS.replace(/ +/g, ' ')}\n`],
    ['with unbreakable spaces', BOARDING_PASS.replaceAll(' ', '\u00a0')],
  ])('is read %s', (_, text) =>
    expect(readBoardingPass(text, THU)).toEqual({ flights: [{ ...flight, booking_reference: 'X7K2PQ' }] }),
  );

  test('holds each leg, in the year nearest the trip', () => {
    const two = 'M2ERIKSSON/ANNA       EX7K2PQ ARNLHRBA 0777 365Y012C0025 100X7K2PQ LHRDOHQR 0016 001Y032A0025 100';
    expect(readBoardingPass(two, '2028-01-02').flights.map(({ departs_on }) => departs_on)).toEqual([
      '2027-12-31',
      '2028-01-01',
    ]);
  });

  test('cut short or mistyped, it is refused or read, and nothing throws', () => {
    expect(readBoardingPass('https://example.test/pass', THU)).toEqual({ error: 'not_a_boarding_pass' });
    const answers = (at, cut, added) =>
      void expect(
        Object.keys(readBoardingPass(BOARDING_PASS.slice(0, at) + added + BOARDING_PASS.slice(at + cut), THU)),
      ).toHaveLength(1);
    fc.assert(fc.property(fc.nat(60), fc.nat(30), fc.string(), answers), { seed: 1, numRuns: 500 });
  });

  test('adds its seat to the flight that was typed', () => {
    const existing = { ...landing(THU, '02:30'), number: null };
    const context = { trip, held: { flights: [existing] }, places: [] };
    expect(additionsTo(context, readBoardingPass(BOARDING_PASS, THU)).additions).toMatchObject([
      { existing, values: { seat: '32A', number: 'QR16' } },
    ]);
  });
});

describe('a calendar file', () => {
  const context = { held: {}, places: [], today: '2027-01-11' };

  test("gives a trip: flights in their airports' times, the hotel, and a booked event that is fixed", () => {
    const { dates, additions, elsewhen } = additionsTo(context, readCalendar(CALENDAR));
    expect([dates, elsewhen]).toEqual([{ start_date: THU, end_date: MON }, 1]);
    expect(additions.map(({ values }) => values)).toMatchObject([
      { number: 'QR16', departs_time: '16:50', arrives_on: THU, arrives_time: '02:30', booking_reference: 'X7K2PQ' },
      { number: 'QR905', to_airport: 'SYD', departs_time: '20:15', arrives_time: '18:25' },
      { name: 'Corniche Hotel', check_out: MON, lat: 25.32, booking_reference: '4821.337.901' },
      { note: 'Dhow cruise', day: FRI, time: '19:00', stay_minutes: 90, fixed: true },
    ]);
  });

  test.each(['\n', '\r', '  \r\n'])('reads the same with lines that end in %j', (ending) =>
    expect(readCalendar(CALENDAR.replaceAll('\r\n', ending))).toEqual(readCalendar(CALENDAR)),
  );

  test('read twice, it adds nothing twice', () => {
    const held = { flights: [], stays: [], 'plan-items': [] };
    for (const { collection, values } of additionsTo(context, readCalendar(CALENDAR)).additions)
      held[collection].push(values);
    expect(additionsTo({ ...context, trip, held }, readCalendar(CALENDAR))).toMatchObject({ additions: [], known: 4 });
  });

  test('check-in and check-out make one stay; dinner at a hotel, and what is cancelled or repeats, make none', () => {
    const found = readCalendar(
      calendarOf(
        ['SUMMARY:Check-in: Camp', 'DTSTART:20270218T120000Z', 'DTEND:20270218T130000Z'],
        ['SUMMARY:Check-out: Camp', 'DTSTART:20270221T090000Z'],
        ['SUMMARY:Dinner at the Pearl Hotel', 'DTSTART:20270219T190000Z', 'DTEND:20270219T220000Z'],
        ['SUMMARY:Flight QR1 DOH-LHR', 'STATUS:CANCELLED', 'DTSTART:20270221T090000Z'],
        ['SUMMARY:Gym', 'RRULE:FREQ=DAILY', 'DTSTART:20270218T090000Z'],
      ),
    );
    expect(found).toMatchObject({
      flights: [],
      stays: [{ name: 'Camp', check_in: THU, check_out: SUN }],
      items: [{ time: '22:00' }],
      repeating: 1,
    });
  });

  test("Outlook's zone is read from the file, and one that nothing defines is named", () => {
    const file = calendarOf(['SUMMARY:Call', 'DTSTART;TZID=India Standard Time:20270219T120000']);
    expect(readCalendar(file)).toEqual({ error: 'unknown_zone', zone: 'India Standard Time' });
    const zone = `BEGIN:VTIMEZONE\nTZID:India Standard Time\nBEGIN:STANDARD\nDTSTART:16010101T000000
TZOFFSETFROM:+0530\nTZOFFSETTO:+0530\nEND:STANDARD\nEND:VTIMEZONE\nBEGIN:VEVENT`;
    expect(readCalendar(`\ufeff${file.replace('BEGIN:VEVENT', zone)}`).items).toMatchObject([{ time: '09:30' }]);
  });

  test('with any slip in it, it is read or refused, and nothing throws', () => {
    const answers = (at, cut, added) => {
      const found = readCalendar(CALENDAR.slice(0, at) + added + CALENDAR.slice(at + cut));
      expect(found.error ?? additionsTo(context, found).additions).toBeDefined();
    };
    fc.assert(fc.property(fc.nat(CALENDAR.length), fc.nat(4), fc.string(), answers), { seed: 1, numRuns: 400 });
  });
});

describe('an export', () => {
  const words = {
    language: 'en',
    heading: 'Qatar',
    day: String,
    flight: ({ number }) => `Flight ${number} LHR-DOH`,
    stayAt: ({ name }) => `Stay at ${name}`,
    checkIn: () => 'In',
    checkOut: () => 'Out',
  };
  const plan = {
    trip,
    items: [THU, '2027-03-01', null].map((day) => aPlanItem(trip, { day, position: 0 })),
    flights: [{ ...landing(THU, '02:30'), departs_on: WED, departs_time: '16:50', booking_reference: 'SECRET2' }],
    stays: [hotel],
  };

  test('as text has flights and stays, and no stop outside the dates', () =>
    expect(planAsText(plan, new Map(), words)).toBe(
      `Qatar\n\n${THU}\n• 02:30 Flight QR16 LHR-DOH\n• In\n• Dinner\n\n${MON}\n• Out`,
    ));

  test('as a calendar reads back the same, without booking references', () => {
    const file = planAsCalendar(plan, new Map(), words, new Date(0));
    expect(file).not.toContain('SECRET');
    expect(readCalendar(file)).toMatchObject({
      flights: [{ departs_on: WED, departs_time: '16:50', arrives_on: THU, arrives_time: '02:30' }],
      stays: [{ name: 'Corniche Hotel', check_in: THU, check_out: MON }],
      items: [{ day: THU }],
    });
  });
});
