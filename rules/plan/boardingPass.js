// The text in a boarding pass's barcode, as IATA's Resolution 792 lays it out. It has no times, and no year.
import { decode } from 'bcbp';
import { addDays, daysBetween } from '../common/dates.js';

const LONGEST = 2000;
const NAME_LENGTH = 20;
const REFERENCE_LENGTH = 7;
/**
 * The format counts columns, but a message or a web page squeezes runs of spaces. This finds the fields of a single
 * flight all the same: booking reference, the two airports, airline, number and day, and the rest.
 */
const SQUEEZED = /^M1.{1,19}? E([A-Z\d]{5,7}) *([A-Z]{6})([A-Z\d]{2,3}) *(\d{4}[A-Z]?) *(\d{3}[A-Z].*)$/;
const IN_COLUMNS = /^M[1-4].{28}[A-Z]{6}[A-Z\d]{2}[A-Z\d ][ \d]{4}[A-Z\d ]\d{3}/;

function inColumns(text) {
  if (IN_COLUMNS.test(text)) return text;
  const [, reference, airports, airline, number, rest] = SQUEEZED.exec(text) ?? [];
  if (!rest) return undefined;
  const head = `M1${' '.repeat(NAME_LENGTH)}E${reference.padEnd(REFERENCE_LENGTH)}`;
  return `${head}${airports}${airline.padEnd(3)}${number.padEnd(5)}${rest.slice(0, 8)}`;
}

/** The date with this day of the year that is nearest to `near`. */
function dateNear(dayOfYear, near) {
  const year = Number(near.slice(0, 4));
  const distance = (date) => Math.abs(daysBetween(near, date));
  return [year - 1, year, year + 1]
    .map((one) => [one, addDays(`${one}-01-01`, dayOfYear - 1)])
    .filter(([one, date]) => date.startsWith(one))
    .map(([, date]) => date)
    .sort((a, b) => distance(a) - distance(b))[0];
}

const dayOfYearOf = (date) => Math.round((date - Date.UTC(date.getUTCFullYear(), 0, 0)) / 86_400_000);
const withoutZeros = (text) => text?.trim().replace(/^0+(?=.)/, '');

/** `{flights}`, or `{error}`. `near` is a date of the trip, which settles the year. */
export function readBoardingPass(typed, near) {
  const text =
    typed.length <= LONGEST &&
    inColumns(
      typed
        .trim()
        .replace(/\u00a0/g, ' ')
        .replace(/\r?\n/g, ''),
    );
  // A leap year, so that day 366 is read as itself.
  const legs = text ? decode(text, 2028).data.legs : [];
  const isWhole = (leg) => leg.flightNumber && leg.arrivalAirport && leg.flightDate?.getTime() > 0;
  if (!legs.length || !legs.every(isWhole)) return { error: 'not_a_boarding_pass' };
  return {
    flights: legs.map((leg) => ({
      number: `${leg.operatingCarrierDesignator}${withoutZeros(leg.flightNumber)}`,
      from_airport: leg.departureAirport,
      to_airport: leg.arrivalAirport,
      departs_on: dateNear(dayOfYearOf(leg.flightDate), near),
      seat: withoutZeros(leg.seatNumber),
      booking_reference: leg.operatingCarrierPNR,
    })),
  };
}
