// Recipes for flights, stays and what is read into them.
import { dayFrame } from '#rules/plan/frame.js';
import { readCalendar } from '#rules/plan/readCalendar.js';
import { BOARDING_PASS, CALENDAR } from '../bookingFiles.js';
import {
  anyDate,
  day,
  fixed,
  id,
  instant,
  language,
  many,
  oneOf,
  place,
  PLACES,
  point,
  shaped,
  time,
  TODAY,
  upTo,
  words,
} from './inputs.js';

const airport = oneOf('DOH', 'DOH', 'LHR', 'SYD', 'DEL');
const flight = shaped({
  id,
  number: fixed('QR16'),
  booking_reference: words,
  from_airport: airport,
  to_airport: airport,
  departs_on: day,
  departs_time: time,
  arrives_on: day,
  arrives_time: time,
});
const stay = () => ({ id: id(), name: words(), ...point(), check_in: day(), check_out: day() });
const flights = many(flight, 3);
const stays = many(stay, 3);
const zone = oneOf('Europe/London', 'Australia/Sydney', 'Asia/Kathmandu', 'Nowhere');
const trip = fixed({ start_date: TODAY, end_date: '2027-03-14' });
const item = shaped({ id, day, position: upTo(5), place_id: () => place().id, note: words, time });
const plan = shaped({ trip, items: many(item, 3), flights, stays });
const placesById = fixed(new Map(PLACES.map((one) => [one.id, one])));
const named = (booking) => booking.number ?? booking.name;
const wording = () => ({
  language: language(),
  heading: words(),
  untitled: 'Stop',
  empty: 'Nothing',
  footer: 'Local times',
  day: String,
  stay: String,
  flight: named,
  stayAt: named,
  checkIn: named,
  checkOut: named,
});

export default {
  'plan/asCalendar.js': { planAsCalendar: [plan, placesById, wording, instant] },
  'plan/asPage.js': {
    planAsPage: [plan, placesById, wording],
    noticeAsPage: [shaped({ language, heading: words, text: words })],
  },
  'plan/asText.js': { planAsText: [plan, placesById, wording] },
  'plan/entries.js': { sharedItems: [plan], withoutReferences: [plan], entriesOf: [plan, placesById, wording] },
  'plan/flightTimes.js': {
    zoneOf: [airport],
    instantIn: [zone, day, time],
    clockIn: [zone, () => instant().getTime()],
    instantsOf: [flight],
    flightMinutes: [flight],
    landingDay: [flight],
  },
  'plan/boardingPass.js': { readBoardingPass: [oneOf(BOARDING_PASS, 'M1'), anyDate] },
  'plan/readCalendar.js': { readCalendar: [oneOf(CALENDAR, 'BEGIN:')] },
  'plan/additions.js': {
    additionsTo: [fixed({ held: {}, places: PLACES, today: '2027-01-11' }), () => readCalendar(CALENDAR)],
  },
  'account/schemas.js': { longCode: [fixed('bad_invite')] },
  'sync/records.js': {
    tripFieldOf: [oneOf('trips', 'stays')],
    describeChange: [fixed('stays'), fixed('update'), stay, fixed(['note'])],
  },
  'plan/schemas.js': { pointFields: [] },
  'plan/bookings.js': {
    landsInQatar: [flight],
    leavesQatar: [flight],
    dayInQatar: [flight],
    byTakeOff: [flight, flight],
    lacksTime: [flight],
    datesOf: [plan],
    isHotel: [place],
    stayFields: [place],
    byCheckIn: [stay, stay],
    stayOnNight: [stays, day],
    currentStay: [stays, day],
    placeOfStay: [stay],
    plateOf: [fixed({ zone: '61', building: '12' }), language],
    addressOf: [stay],
  },
  'plan/frame.js': {
    movementsOf: [flights, day],
    dayFrame: [shaped({ flights, stays }), day],
    stopoverOf: [flights],
    leavingFor: [() => dayFrame(plan(), day()), many(shaped({ place }))],
  },
};
