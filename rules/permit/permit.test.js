import fc from 'fast-check';
import { passportLines } from '../../testing/permits.js';
import { aDraft } from '../../testing/samples.js';
import { check } from '../common/check.js';
import { answersToReuse } from './answers.js';
import { faultList } from './familyWizard.js';
import { readPassportLines } from './passportLines.js';
import { applicationSchema } from './schemas.js';
import { standingApplication } from './standing.js';
import { faultsOf, machineSpelling, newerTyping, pastedDate, shownAnswers, splitTyping } from './wizard.js';

const TODAY = '2027-03-10';
const SEEDED = { seed: 4, numRuns: 200 };
const DRAFT = aDraft({ arrival_date: '2027-08-31', departure_date: '2027-09-05', passport_expiry: '2030-01-01' });
const faults = (typing) => faultsOf([shownAnswers(DRAFT, typing)], TODAY);

describe('answers', () => {
  test.each([
    ['D’Souza', 'DSouza'],
    ["D'Souza", 'DSouza'],
    ['St. John, Jr.', 'St John Jr'],
    ['D5ouza', undefined],
  ])('case 1: %s is an error, and is offered as %s', (surname, offered) => {
    expect(faults({ surname })).toEqual({ surname: 'bad_name' });
    expect(machineSpelling(surname)).toBe(offered);
  });

  test('case 2: one name is enough when the holder says so, and none is an error', () => {
    expect(faults({ given_names: '', surname: 'Suryani' })).toEqual({ given_names: 'required' });
    expect(faults({ one_name: true, given_names: '5', surname: 'Suryani' })).toEqual({});
    expect(faults({ one_name: true, surname: ' ' })).toEqual({ surname: 'required' });
    expect(check(applicationSchema, { ...DRAFT, given_names: null }, { today: TODAY }).fields).toBeUndefined();
  });

  test.each(['Jose\u0301', 'Nguyễn', 'عبد الله', 'Ng', 'प्रिया'])('case 3: %s is accepted', (surname) => {
    expect([faults({ surname }), machineSpelling(surname)]).toEqual([{}, undefined]);
  });

  test('case 4: six months end with the month, and a fault leads to the passport step', () => {
    expect(faults({ passport_expiry: '2028-02-29' })).toEqual({});
    expect(faults({ passport_expiry: '2028-2-28' })).toEqual({ passport_expiry: 'expiry_too_soon' });
    expect(faultList(faults({ passport_expiry: '2028-02-28' }), [DRAFT])).toMatchObject([{ step: 'passport' }]);
  });

  test('case 5: what was typed is tidied for the draft, and half a date stays behind', () => {
    const typing = {
      passport_number: ' ab 012345 ',
      date_of_birth: '١٩٧٤-Aug-2',
      passport_expiry: '20-1-',
      surname: '',
    };
    expect(splitTyping(typing)).toEqual({
      values: { passport_number: 'AB012345', date_of_birth: '1974-08-02', surname: null },
      rest: { passport_expiry: '20-1-' },
    });
  });

  test.each([
    [{ date_of_birth: '74-8-12' }, 'bad_typed_date'],
    [{ date_of_birth: '2027-3-11' }, 'birth_in_future'],
    [{ passport_number: 'AB123' }, 'bad_passport_number'],
    [{ arrival_date: '2027-03-09' }, 'arrival_in_past'],
    [{ departure_date: '2027-08-31' }, 'departure_not_after_arrival'],
  ])('%j is %s', (typing, code) => {
    expect(faults(typing)).toEqual({ [Object.keys(typing)[0]]: code });
  });

  test('whatever the wizard lets through, the server accepts', () => {
    const name = fc.oneof(fc.constantFrom(' Ng ', 'Jose\u0301', ''), fc.string({ unit: 'grapheme', maxLength: 3 }));
    const born = fc.tuple(fc.nat(13), fc.nat(32)).map(([month, day]) => `1980-${month}-${day}`);
    const typings = fc.record({ one_name: fc.boolean(), given_names: name, surname: name, date_of_birth: born });
    fc.assert(
      fc.property(typings, (typing) => {
        fc.pre(!Object.keys(faults(typing)).length);
        const { values, rest } = splitTyping(typing);
        const saved = { ...DRAFT, ...values };
        expect([check(applicationSchema, saved, { today: TODAY }).value, rest]).toMatchObject([values, {}]);
      }),
      SEEDED,
    );
  });

  test('of typing and a change from another device, the newer wins', () => {
    const draft = { ...DRAFT, surname: 'There', updated_at: '2027-01-10T12:00:00Z' };
    const typing = { surname: 'Here', passport_number: 'NEW12345' };
    const typedAt = (time) => ({ typing, seen: DRAFT, typedAt: { surname: Date.parse(`2027-01-10T${time}Z`) } });
    expect(newerTyping(typedAt('11:00'), draft)).toEqual({ passport_number: 'NEW12345' });
    expect(newerTyping(typedAt('13:00'), draft)).toEqual(typing);
  });

  test.each([
    '12/08/1974',
    ' 12.8.1974 ',
    '12 AUG 1974',
    '12 AUG/AOÛT 1974',
    'August 12, 1974',
    '1974-08-12',
    '١٢/٠٨/١٩٧٤',
    '12081974',
    '19740812',
  ])('the pasted date %s is read whole', (text) => {
    const typing = { date_of_birth: Object.values(pastedDate(text)).join('-') };
    expect(splitTyping(typing).values).toEqual({ date_of_birth: '1974-08-12' });
  });

  test('a permit stands until its day of departure', () => {
    const permit = { state: 'approved', departure_date: '2027-03-14' };
    expect(standingApplication([permit], '2027-03-14')).toBe(permit);
    expect(standingApplication([permit], '2027-03-15')).toBeUndefined();
  });

  test('the standing application is the open one, or else the newest approved', () => {
    const closed = ['approved', 'approved', 'rejected'].map((state, at) => ({ state, created_at: `2027-0${at + 1}` }));
    expect(standingApplication(closed)).toBe(closed[1]);
    expect(standingApplication([...closed, { state: 'draft' }])).toEqual({ state: 'draft' });
    expect(answersToReuse({ ...DRAFT, state: 'approved' })).not.toHaveProperty('arrival_date');
  });
});

describe('passport lines', () => {
  const read = (holder) => readPassportLines(passportLines(holder), TODAY);
  const LINES = passportLines({ expiry: '2032-04-15' });

  test("ICAO's specimen is read, all but its invented country", () => {
    const specimen = 'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<\nL898902C36UTO7408122F1204159ZE184226B<<<<<10';
    expect(readPassportLines(specimen, TODAY)).toEqual({
      answers: {
        surname: 'ERIKSSON',
        given_names: 'ANNA MARIA',
        date_of_birth: '1974-08-12',
        passport_number: 'L898902C3',
        passport_expiry: '2012-04-15',
      },
      unread: ['nationality'],
      nameCut: false,
    });
  });

  test.each([
    ['lower case and stray spaces', ` ${LINES.toLowerCase().replace(/(.{5})/g, '$1 ')}\r\n`],
    ['no line break', LINES.replace('\n', ' ')],
    ['miscounted fillers', LINES.replace(/<{5,}/g, '<<<')],
    ['a scan of the whole page', `PASSPORT\nSverige\n${LINES.replace(/<</g, '«').replace('7408', '74O8')}\n2`],
  ])('%s make no difference', (_, text) => {
    expect(readPassportLines(text, TODAY)).toEqual({ ...readPassportLines(LINES, TODAY), unread: [] });
  });

  test.each([
    [{ names: 'SURYANI' }, { surname: 'SURYANI', given_names: null }],
    [{ names: '<<RAHUL' }, { surname: 'RAHUL', given_names: null }],
    [{ country: 'D' }, { nationality: 'DE' }],
    [{ country: 'GBN' }, { nationality: 'GB' }],
    [{ country: 'RKS' }, { nationality: 'XK' }],
    [{ country: 'XXB' }, { nationality: 'XX' }],
    [{ number: 'PA1234' }, { passport_number: 'PA1234' }],
    [{ born: '2027-03-10' }, { date_of_birth: '2027-03-10' }],
    [{ born: '1927-03-11' }, { date_of_birth: '1927-03-11' }],
  ])('%j', (holder, answers) => {
    expect(read(holder)).toMatchObject({ answers, unread: [], nameCut: false });
  });

  test('a name that fills its line, and an unknown birthday, are pointed out', () => {
    const long = read({ names: 'NILAVADHANANANDA<<CHAYAPA<DEJTHAMRONG<KRASUANG', born: '1980-<<-<<' });
    expect(long).toMatchObject({ nameCut: true, unread: ['date_of_birth'] });
  });

  test('any one wrong digit is caught, and its field named', () => {
    const places = {
      passport_number: [1, 2, 3, 4, 5, 6, 8, 9],
      date_of_birth: [13, 14, 15, 16, 17, 18, 19],
      passport_expiry: [21, 22, 23, 24, 25, 26, 27],
    };
    const [first, second] = LINES.split('\n');
    for (const [field, columns] of Object.entries(places))
      for (const at of columns)
        for (const digit of '0123456789'.replace(second[at], '')) {
          const slipped = `${first}\n${second.slice(0, at)}${digit}${second.slice(at + 1)}`;
          expect(readPassportLines(slipped, TODAY)).toEqual({ slips: [field] });
        }
  });

  test('any other text gets an answer, never an exception', () => {
    const damaged = fc.tuple(fc.nat(89), fc.nat(30), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(damaged, ([at, cut, text]) => {
        const { error, slips, answers } = readPassportLines(LINES.slice(0, at) + text + LINES.slice(at + cut), TODAY);
        expect([error, slips, answers].filter(Boolean)).toHaveLength(1);
      }),
      SEEDED,
    );
    expect(readPassportLines('hello', TODAY)).toEqual({ error: 'not_passport_lines' });
  });
});
