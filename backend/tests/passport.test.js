import sharp from 'sharp';
import { canDrawPassports, linesOf, passportPage, somePhotograph } from '#testing/passports/page.js';
import { SPECIMEN_HOLDER, specimenPage } from '#testing/passports/specimen.js';
import { query } from '../database/queries.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let visitor;
beforeAll(async () => (visitor = await backend.signIn()));

const send = (bytes, { as = visitor, key } = {}) =>
  as.post('/permit/read-passport', undefined, { form: { photo: { name: 'page.jpg', bytes } }, key });
async function read(picture) {
  const { body } = await send(picture.toBuffer ? await picture.toBuffer() : picture);
  return body.error ? (body.error.fields?.photo ?? body.error.code) : body;
}
const page = () => sharp(specimenPage().bytes);
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const covering = async (left, top, width, height) =>
  page().composite([{ input: await blank(width, height).png().toBuffer(), left, top }]);

test.each([
  ['turned a quarter', () => page().rotate(90)],
  ['upside down and askew, as a PNG', () => page().rotate(197, { background: '#543' }).png()],
  ['dim', () => page().linear(0.2, 0)],
  ['in grey', () => page().toColourspace('b-w')],
  ['of 12 megapixels, with its turn in its metadata', () => page().resize(4000, 3000).withMetadata({ orientation: 6 })],
])('a page that is %s is read', async (_, picture) => {
  expect(await read(picture())).toMatchObject(SPECIMEN_HOLDER);
});

test.each([
  ['an empty wall', () => blank(1600, 1200).jpeg(), 'no_passport_found'],
  ['a single pixel', () => blank(1, 1).png(), 'no_passport_found'],
  ['a page without its foot', () => page().extract({ left: 0, top: 0, width: 750, height: 400 }), 'no_passport_found'],
  ['a line without its end', () => page().extract({ left: 0, top: 0, width: 665, height: 528 }), 'lines_cut_off'],
  ['a finger over the number', () => covering(85, 465, 45, 26), 'lines_unclear'],
  ['half a file', () => specimenPage().bytes.subarray(0, 9000), 'unreadable_photo'],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_a_photo'],
  ['too many pixels', () => blank(8000, 7000).jpeg({ optimiseCoding: false }), 'too_many_pixels'],
  ['too many bytes', () => Buffer.alloc(20 * 2 ** 20 + 1), 'too_large'],
])('%s is refused with its cause', async (_, picture, cause) => {
  expect(await read(await picture())).toBe(cause);
});

test('with the first line hidden, the checked values are read and the names are not', async () => {
  expect(await read(await covering(0, 425, 750, 30))).toMatchObject({
    ...SPECIMEN_HOLDER,
    surname: null,
    given_names: null,
  });
});

test('an answer is not stored, even under an Idempotency-Key', async () => {
  expect((await send(specimenPage().bytes, { key: 'one' })).status).toBe(200);
  expect(await query('SELECT * FROM idempotency_keys')).toEqual([]);
});

test('an account gets sixty readings an hour, and others are not held up', async () => {
  const as = await backend.signIn();
  const statuses = [];
  for (let sent = 0; sent < 61; sent++) statuses.push((await send(Buffer.from('text'), { as })).status);
  expect(statuses).toEqual([...Array(60).fill(422), 429]);
  expect((await send(Buffer.from('text'))).status).toBe(422);
});

(canDrawPassports ? describe : describe.skip)('pages drawn in OCR-B (skipped without fonts-ocr-b)', () => {
  test('a photograph at a slant, in shade, is read', async () => {
    const { holder, photo } = await somePhotograph(1);
    const { passport_number, date_of_birth, passport_expiry } = holder;
    expect(await read(photo)).toMatchObject({ passport_number, date_of_birth, passport_expiry });
  });

  test.each([
    ['the number', 3],
    ['the composite check digit', 43],
  ])('one wrong digit in %s is never mended', async (_, place) => {
    const lines = [...linesOf(SPECIMEN_HOLDER)];
    lines[45 + place] = (Number(lines[45 + place]) + 1) % 10;
    expect(await read(await passportPage(SPECIMEN_HOLDER, { lines: lines.join('') }))).toBe('lines_unclear');
  });
});
