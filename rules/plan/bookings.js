// Flights and stays, as the visitor enters them. A flight's dates and times are those of its own airport.
import { daysBetween, isDate } from '../common/dates.js';
import { date, id, line, phone, record, rule, text, time } from '../common/fields.js';
import { compareText } from '../common/text.js';
import { pointFields } from './schemas.js';

/** Hamad International, placed at the terminal's metro station. */
export const AIRPORT = {
  id: 'DOH',
  name_en: 'Hamad International Airport',
  name_ar: 'مطار حمد الدولي',
  lat: 25.25704,
  lng: 51.61486,
};

const code = (max, error, pattern) =>
  rule(line(max, { letters: 'upper', compact: true }), error, (value) => pattern.test(value));
const airport = () => code(40, 'bad_airport', /^[A-Z]{3}$/);
const plateNumber = () => code(40, 'bad_plate', /^\d{1,4}$/);

export const flightSchema = record({
  trip_id: id().required(),
  number: code(40, 'bad_flight', /^([A-Z\d]{2}|[A-Z]{3})\d{1,4}[A-Z]?$/),
  from_airport: airport(),
  to_airport: airport(),
  departs_on: date(),
  departs_time: time(),
  arrives_on: date(),
  arrives_time: time(),
  seat: line(40, { letters: 'upper' }),
  booking_reference: line(40),
});

/** `zone`, `street` and `building` are the three numbers on the blue plate of a building in Qatar. */
export const staySchema = record({
  trip_id: id().required(),
  place_id: id(),
  name: line().required(),
  name_ar: line(),
  ...pointFields(),
  check_in: date().required(),
  check_out: rule(
    date().required(),
    'out_before_in',
    (out, { parent }) => !isDate(parent.check_in) || !isDate(out) || daysBetween(parent.check_in, out) >= 0,
  ),
  address: text(500),
  zone: plateNumber(),
  street: plateNumber(),
  building: plateNumber(),
  phone: phone(),
  booking_reference: line(40),
  note: text(),
});

/** A ticket or confirmation, kept as a file. `booking_id` names its flight or stay, if it has one. */
export const ticketSchema = record({ trip_id: id().required(), booking_id: id(), name: line() });

export const landsInQatar = (flight) => flight.to_airport === AIRPORT.id;
export const leavesQatar = (flight) => flight.from_airport === AIRPORT.id;

/** The date of a flight's landing in Qatar or its take-off from there, if that is known. */
export const dayInQatar = (flight) =>
  (landsInQatar(flight) ? flight.arrives_on : leavesQatar(flight) ? flight.departs_on : null) ?? undefined;

const whenFlown = (flight) =>
  `${flight.departs_on ?? flight.arrives_on} ${flight.departs_on ? flight.departs_time : flight.arrives_time}`;
export const byTakeOff = (a, b) => compareText(whenFlown(a), whenFlown(b)) || compareText(a.id, b.id);

/** True while the plan cannot use a flight for want of its time in Qatar. */
export const lacksTime = (flight) =>
  (landsInQatar(flight) && !(flight.arrives_on && flight.arrives_time)) ||
  (leavesQatar(flight) && !(flight.departs_on && flight.departs_time));

/** The first and last days in Qatar that the bookings show, or undefined. */
export function datesOf({ flights = [], stays = [] }) {
  const days = [...flights.map(dayInQatar), ...stays.flatMap((stay) => [stay.check_in, stay.check_out])];
  const sorted = days.filter(Boolean).sort();
  return sorted.length ? { start_date: sorted[0], end_date: sorted[sorted.length - 1] } : undefined;
}

export const isHotel = (place) => place.section === 'stay' && place.subcategory !== 'airport';

/** What a stay takes from a place of the guide. */
export const stayFields = (place) => ({
  place_id: place.id,
  name: place.name_en,
  name_ar: place.name_ar ?? null,
  lat: place.lat,
  lng: place.lng,
  address: place.address ?? null,
  phone: place.phone ?? null,
});

export const byCheckIn = (a, b) => compareText(a.check_in, b.check_in) || compareText(a.id, b.id);

/** Where the night that begins on `day` is spent. Of two that overlap, the one entered later. */
export const stayOnNight = (stays, day) =>
  stays
    .filter((stay) => stay.check_in <= day && day < stay.check_out)
    .sort(byCheckIn)
    .pop();

/** The stay to name to a driver or a dispatcher: tonight's, the one being left, or else the next. */
export const currentStay = (stays, today) =>
  stayOnNight(stays, today) ?? stays.filter((stay) => stay.check_out >= today).sort(byCheckIn)[0];

/** A stay as the rules for places take it, or undefined while it is not on the map. */
export const placeOfStay = (stay) =>
  typeof stay?.lat === 'number'
    ? { id: stay.place_id ?? stay.id, name_en: stay.name, name_ar: stay.name_ar, lat: stay.lat, lng: stay.lng }
    : undefined;

export const PLATE_PARTS = ['zone', 'street', 'building'];
const PLATE_WORDS = {
  en: { zone: 'Zone', street: 'Street', building: 'Building', comma: ', ' },
  ar: { zone: 'منطقة', street: 'شارع', building: 'مبنى', comma: '، ' },
};

/** Zone 61, Street 850, Building 12, of whichever are known. */
export function plateOf(stay, language = 'en') {
  const words = PLATE_WORDS[language];
  const known = PLATE_PARTS.filter((field) => stay[field]);
  return known.map((field) => `${words[field]} ${stay[field]}`).join(words.comma);
}

/** A stay on one line, in English, for a permit or a dispatcher. */
export const addressOf = (stay) => [stay.name, plateOf(stay), stay.address].filter(Boolean).join(', ');
