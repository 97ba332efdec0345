// Whatever is typed or pasted, a parser answers: it neither throws nor hangs.
import vm from 'node:vm';
import fc from 'fast-check';
import { BOARDING_PASS, CALENDAR } from '../testing/bookingFiles.js';
import { ODD_CHARACTERS, TODAY, TYPED } from '../testing/ruleCases/inputs.js';
import { check } from './common/check.js';
import { date, email, instant, number, phone, time, webAddress } from './common/fields.js';
import { readCoordinates } from './common/geo.js';
import { searchWords } from './common/text.js';
import { rideTemplate, riyals } from './content/fields.js';
import { parseHours, printHours } from './content/hoursText.js';
import { readPassportLines } from './permit/passportLines.js';
import { faultsOf, machineSpelling, splitTyping } from './permit/wizard.js';
import { createCatalogue } from './places/catalogue.js';
import { hostOf } from './places/links.js';
import { readBoardingPass } from './plan/boardingPass.js';
import { readCalendar } from './plan/readCalendar.js';
import { expenseSchema, readingsOf, typedExpenseSchema } from './spending/schemas.js';
import { searchCountries } from './search/countries.js';
import { STARTER } from './starter/index.js';
import { listStations } from './transit/stations.js';
import { loadTimetable } from './transit/timetable.js';

const TEXTS = { ...TYPED, booking: [BOARDING_PASS, CALENDAR, '25.2867, 51.5333'] };

const LONG = 150_000;
/** One pass over a long text takes milliseconds, and a pattern that backtracks takes many times this. */
const HANG_MS = 5000;

const catalogue = createCatalogue(STARTER.places());
const timetable = loadTimetable(STARTER.transit());
const checking =
  (...schemas) =>
  (text) =>
    schemas.map((schema) => check(schema, text));
const expense = (text) => ({ amount: text, rate_to_qar: text, currency: 'QAR' });

const PARSERS = {
  amount: (text) => [
    check(expenseSchema, expense(text)),
    check(typedExpenseSchema, expense(text)),
    readingsOf(expense(text), 'amount'),
    checking(riyals(), number())(text),
  ],
  date: (text) => [
    checking(date(), time(), instant())(text),
    splitTyping({ date_of_birth: text }),
    faultsOf([{ arrival_date: text, passport_expiry: text }], TODAY),
  ],
  hours: (text) => [parseHours(text)].filter(Boolean).map(printHours),
  passport: (text) => readPassportLines(text, TODAY),
  search: (text) => [
    searchWords(text),
    searchCountries(text),
    catalogue.search(text),
    listStations(timetable, { query: text }),
    machineSpelling(text),
  ],
  booking: (text) => [readBoardingPass(text, TODAY), readCalendar(text), readCoordinates(text)],
  address: (text) => [checking(email(), phone(), webAddress(), rideTemplate())(text), hostOf(text)],
};

const odd = fc.oneof(fc.constantFrom(...ODD_CHARACTERS, '\ud800'), fc.string({ unit: 'binary' }));

describe.each(Object.entries(PARSERS))('%s', (kind, parse) => {
  const answers = (text) =>
    void expect(vm.runInNewContext('parse(text)', { parse, text }, { timeout: HANG_MS })).toBeDefined();

  test('text with slips in it', () => {
    const slips = fc.array(fc.tuple(fc.nat(90), fc.nat(5), odd), { maxLength: 4 });
    const slipped = (text, [at, cut, added], from = at % (text.length + 1)) =>
      text.slice(0, from) + added + text.slice(from + cut);
    const texts = fc
      .tuple(fc.constantFrom(...TEXTS[kind]), slips)
      .map(([text, all]) => all.reduce((sum, slip) => slipped(sum, slip), text));
    fc.assert(fc.property(texts, answers), { seed: 1, numRuns: 200 });
  });

  test('a good start, a very long run and a bad end', () => {
    const parts = fc.tuple(
      fc.constantFrom(...TEXTS[kind]),
      fc.nat(24),
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom(' x', '1', '!'),
    );
    const stretched = ([text, at, length, end]) => {
      const start = text.slice(0, 1 + (at % text.length));
      return answers(start.padEnd(LONG, start.slice(-length)) + end);
    };
    fc.assert(fc.property(parts, stretched), { seed: 1, numRuns: 25, endOnFailure: true });
  });

  test.each([
    ['1.', '0', '1'],
    ['P', '<', '!'],
    ['https://', 'a', ' b'],
  ])('%s, then many of %s, then %s', (start, run, end) => answers(start.padEnd(LONG, run) + end));
});
