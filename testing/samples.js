import { v4 as uuid } from 'uuid';
import { addDays, qatarDate } from '#rules/common/dates.js';

export const inDays = (days) => addDays(qatarDate(new Date()), days);
export const anEmail = () => `visitor-${uuid().slice(0, 8)}@example.test`;

export const aTrip = (fields) => ({ id: uuid(), start_date: '2027-03-10', end_date: '2027-03-14', ...fields });
export const aPlanItem = (trip, fields) => ({
  id: uuid(),
  trip_id: trip.id,
  day: trip.start_date,
  note: 'Dinner',
  ...fields,
});

export const aFlight = (trip, fields) => ({
  id: uuid(),
  trip_id: trip.id,
  number: 'QR16',
  from_airport: 'LHR',
  to_airport: 'DOH',
  arrives_on: trip.start_date,
  arrives_time: '02:30',
  ...fields,
});
export const aStay = (trip, fields) => ({
  id: uuid(),
  trip_id: trip.id,
  name: 'Corniche Hotel',
  lat: 25.32,
  lng: 51.53,
  check_in: trip.start_date,
  check_out: trip.end_date,
  ...fields,
});

export const anExpense = (fields) => ({
  id: uuid(),
  amount: '100',
  currency: 'USD',
  rate_to_qar: '3.64',
  category: 'food',
  spent_on: '2027-03-11',
  ...fields,
});

/** A draft that can be submitted today. The holder is the specimen of ICAO Doc 9303. */
export const aDraft = (fields) => ({
  id: uuid(),
  given_names: 'Anna Maria',
  surname: 'Eriksson',
  date_of_birth: '1974-08-12',
  nationality: 'SE',
  passport_number: 'L898902C3',
  passport_expiry: inDays(900),
  arrival_date: inDays(30),
  departure_date: inDays(35),
  stay_address: 'Mandarin Oriental Doha',
  ...fields,
});
