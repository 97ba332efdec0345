// Seeded inputs for the rules. They are the same on Node and on Hermes.
import { addDays, toTime } from '#rules/common/dates.js';
import { manyPlaces } from '../manyPlaces.js';
import { seeded } from '../transit/network.js';

let next;
export const reseed = (name) =>
  (next = seeded([...name].reduce((sum, letter) => sum * 1.1 + letter.charCodeAt(0), 0) | 0));

export const below = (bound) => next(bound);
export const pick = (values) => values[below(values.length)];
export const oneOf =
  (...values) =>
  () =>
    pick(values);
export const upTo = (bound) => () => below(bound);
export const fixed = (value) => () => value;
export const many =
  (make, most = 12) =>
  () =>
    Array.from({ length: 1 + below(most) }, (_, index) => make(index));
/** A maker of objects, from a maker for each field. */
export const shaped = (makers) => () =>
  Object.fromEntries(Object.entries(makers).map(([field, make]) => [field, make()]));

export const TODAY = '2027-03-10';
export const UUID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';

export const yesOrNo = oneOf(true, false);
export const language = oneOf('en', 'ar');
export const id = () => `id-${below(1e6)}`;
export const day = () => addDays(TODAY, below(7) - 1);
export const anyDate = () => addDays('1996-01-29', below(15_000));
export const minutes = upTo(1440);
export const time = () => toTime(minutes());
export const instant = () => new Date(Date.UTC(2027, 2, 7, 0, below(7 * 1440), below(60)));
export const timestamp = () => instant().toISOString();
export const point = () => ({ lat: 25.2 + below(20_000) / 1e5, lng: 51.42 + below(15_000) / 1e5 });
export const fix = () => ({ ...point(), accuracy: below(90), at: instant().getTime() });

export const PLACES = manyPlaces(200).map((place, index) => ({ ...place, well_known: index % 9 === 0 }));
export const place = () => pick(PLACES);

/** What people type, by the parser that it is meant for. */
export const TYPED = {
  amount: ['12,50', '1,250', '1.250', '1.250,50', '1 250', '12,34,567', '٣٫٦٤', '-0.005', '1e3', '0.1000', '75'],
  date: ['2027-03-10', '2028-02-29', '2027-02-30', '1974-AUG-2', '٢٠٢٧-٠٣-١٠', '2027-03-10T08:00:00.123456+03:00'],
  hours: ['24/7', 'Sa-Th 09:00-13:00,16:00-22:00; Fr off', 'Mo-Fr 18:00–26:00، Su 7:00-9:30', 'Friday closed'],
  passport: [
    'P<SWEERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<\nL898902C36SWE7408122F3104150<<<<<<<<<<<<<<04',
    'p<d<<ng«wei\nl898902c36d<<7408122f3104150',
  ],
  search: [
    'Souq Waqif',
    'al wakra',
    'الدَّوْحَة',
    'مُستشفى حمد',
    'Café  İSTANBUL',
    'Straße ΟΔΟΣ',
    'O’Brien, Jose\u0301',
    '李 😀',
  ],
  address: [
    'https://user@www.example.test/a?b=c',
    'Anna@Example.test',
    '+974 (4439) 5777',
    'app://go?to={dropoff_name}',
  ],
};

export const ODD_CHARACTERS = [..."0.,-:;<@/ 'aP٠ال\n\t\0\u00a0\u0301\u0316\u200f\u2028\ufeff😀"];

/** A maker of texts of one kind, half of them with a slip. */
export const typed = (kind) => () => {
  const letters = [...pick(TYPED[kind])];
  if (yesOrNo()) letters.splice(below(letters.length), below(2), pick(ODD_CHARACTERS));
  return letters.join('');
};
export const words = typed('search');
export const anyText = () => typed(pick(Object.keys(TYPED)))();
