// The two machine-readable lines at the foot of a passport's photo page (ICAO Doc 9303, size TD3).
import countries from 'i18n-iso-countries/index.js';
import { parse } from 'mrz';
import { STATELESS } from '../common/countries.js';
import { isDate } from '../common/dates.js';
import { tidy } from '../common/text.js';

/** The largest picture that the server reads. A 50-megapixel phone's own pictures are within both. */
export const PASSPORT_PHOTO = { megabytes: 20, megapixels: 52 };

const WIDTH = 44;
/** The second line up to the expiry's check digit. What follows is not asked for, so a slip there does no harm. */
const NEEDED = 28;

/** Codes that passports use and ISO 3166 does not. */
const OWN_CODES = {
  DE: ['D'],
  GB: ['GBD', 'GBN', 'GBO', 'GBP', 'GBS'],
  XK: ['RKS', 'UNK'],
  [STATELESS]: ['XXA', 'XXB', 'XXC'],
};

/** Each answer with the parts of the second line that must be right for it. */
const CHECKED = {
  passport_number: ['documentNumber', 'documentNumberCheckDigit'],
  date_of_birth: ['birthDate', 'birthDateCheckDigit'],
  passport_expiry: ['expirationDate', 'expirationDateCheckDigit'],
};

/** A text scan may bring other lines of the page with it, and a paste may lose the line break. */
function findLines(text) {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => tidy(line, { compact: true, letters: 'upper' }).replace(/«/g, '<<').replace(/[‹>]/g, '<'))
    .filter(Boolean);
  const at = lines.findIndex((line) => /^P[A-Z0-9]*<[A-Z0-9<]*$/.test(line));
  if (at < 0) return [];
  const joined = lines[at].length > WIDTH + NEEDED;
  return joined ? [lines[at].slice(0, -WIDTH), lines[at].slice(-WIDTH)] : lines.slice(at, at + 2);
}

const words = (field) => tidy(field.replace(/</g, ' '));

function readNames(field) {
  const [first, ...others] = field.split('<<');
  const [surname, given = null] = [words(first), words(others.join(' '))].filter(Boolean);
  return { surname, given_names: given };
}

const readNationality = (code) =>
  Object.keys(OWN_CODES).find((country) => OWN_CODES[country].includes(code)) ?? countries.alpha3ToAlpha2(code);

/** A passport may leave a day or a month unknown. */
function readDate(century, digits) {
  const date = `${century}${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4)}`;
  return isDate(date) ? date : undefined;
}

function readBirth(digits, today) {
  const recent = readDate(20, digits);
  return recent > today ? readDate(19, digits) : recent;
}

/**
 * Returns one of:
 *   {error}    the text does not hold the two lines
 *   {slips}    the answers whose check digits or letters are wrong
 *   {answers, unread, nameCut}   `unread` lists answers that the lines do not give; `nameCut`: the name fills its line
 */
export function readPassportLines(text, today) {
  const [first, second] = findLines(text);
  if (!second || second.length < NEEDED) return { error: 'not_passport_lines' };
  return readLinePair(first, second, today);
}

/** The same from the lines themselves. With no `first`, the names are unread. */
export function readLinePair(first, second, today) {
  const { fields, details } = parse(
    [first?.slice(0, WIDTH) ?? 'P', second.slice(0, NEEDED)].map((line) => line.padEnd(WIDTH, '<')),
    { autocorrect: true },
  );
  const raw = (name) => details.find(({ field }) => field === name).ranges[0].raw;
  const names = raw('lastName');
  const slips = Object.keys(CHECKED).filter((answer) => CHECKED[answer].some((part) => !fields[part]));
  if (first && !/^<*[A-Z][A-Z<]*$/.test(names)) slips.unshift('surname');
  if (slips.length) return { slips };

  const read = {
    ...(first ? readNames(names) : { surname: undefined, given_names: undefined }),
    date_of_birth: readBirth(fields.birthDate, today),
    nationality: readNationality(words(raw('nationality'))),
    passport_number: fields.documentNumber.replace(/ /g, ''),
    passport_expiry: readDate(20, fields.expirationDate),
  };
  return {
    answers: Object.fromEntries(Object.entries(read).filter(([, value]) => value !== undefined)),
    unread: Object.keys(read).filter((answer) => read[answer] === undefined),
    nameCut: !names.endsWith('<'),
  };
}
