// Recipes for flights, stays and what is read into them.
import { day, fixed, id, many, oneOf, point, shaped, time, words } from './inputs.js';

const airport = oneOf('DOH', 'DOH', 'LHR', 'SYD', 'DEL');
const flight = shaped({
  id,
  number: fixed('QR16'),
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

export default {
  'plan/schemas.js': { pointFields: [] },
  'plan/bookings.js': {
    landsInQatar: [flight],
    leavesQatar: [flight],
    byCheckIn: [stay, stay],
    stayOnNight: [stays, day],
    currentStay: [stays, day],
    placeOfStay: [stay],
  },
  'plan/frame.js': { movementsOf: [flights, day], dayFrame: [shaped({ flights, stays }), day] },
};
