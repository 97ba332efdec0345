import fc from 'fast-check';
import { matchText, passportCandidates, permitNumberIn } from '../services/permitDesk/matching.js';

const waiting = (passport_number, surname = 'Al-Ali') => ({
  id: passport_number,
  user_id: 'owner',
  state: 'under_review',
  reference: 'R',
  surname,
  passport_number,
});
const matched = (text, applications = [waiting('SP123456')], id = 'editor') => matchText(text, applications, { id });

test.each([
  'Passport No.:SP123456,',
  'passport sp 123456',
  'SP–123456',
  'رقم الجوازSP١٢٣٤٥٦',
  'ＳＰ１２３４５６',
  'SP123456<7SWE7408122F3001012<<<<<<<<<<<<<<04',
])('the passport number is found in %s', (text) => expect(passportCandidates(text)).toContain('SP123456'));

test('a part of a longer number is no match, and nor is a word', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{1,4}$/), fc.boolean(), (more, leads) => {
      expect(matched(leads ? `${more}SP123456` : `SP123456${more}`)).toEqual({ left: 'no_traveller' });
    }),
    { seed: 16 },
  );
  expect(matched('Entry permit SP123456', [waiting('PERMIT'), waiting('SP123456')]).traveller.id).toBe('SP123456');
});

test.each([
  ['Permit No: QA-2027/001234', 'QA-2027/001234'],
  ['Entry visa number 38202712 Date of issue 11/01/2027', '38202712'],
  ['Visa No. رقم التأشيرة : ٣٨٢٠٢٧١٢', '38202712'],
  ['38202712 : رقم التصريح', '38202712'],
  ['382027001234 :ةﺮﻴﺷﺄﺘﻟا ﻢﻗر', '382027001234'],
  ['Entry Permit Number\r\n\r\n38202712', '38202712'],
  ['Permit No 38202712\nQuote your permit number when you call.\nPermit no. 38202712', '38202712'],
  ['Application No: 38202712', null],
  ['Visa notice 38202712', null],
  ['Permit No: 2027 001234', null],
  ['File No Visa No\n555123 38202712', null],
  ['Visa No\nSP123456', null],
  ['Visa No\n11/01/2027', null],
  ['Visa No 38202712\nSponsor visa no 99887766', null],
])('the permit number in %j is %s', (text, number) => expect(permitNumberIn(text, 'SP123456')).toBe(number));

test.each([
  ['AL ALI SP123456. Entry may be refused at the border.', null],
  ['Receipt SP123456 for Smith', 'name_not_found'],
  ['ALALI SP123456 Status: Rejected', 'reads_as_refusal'],
  ['Al-Ali SP123456: your application has\nbeen refused', 'reads_as_refusal'],
])('the doubt about %j is %s', (text, doubt) => expect(matched(text).doubt).toBe(doubt));

test("an editor's own permit is left for another editor", () => {
  expect(matched('SP123456', undefined, 'owner').left).toBe('your_own');
});
