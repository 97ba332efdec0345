// Draws passport pages for made-up holders, and photographs of them. Needs Debian's fonts-ocr-b.
import fs from 'node:fs';
import countries from 'i18n-iso-countries/index.js';
import sharp from 'sharp';
import { brightnessAt } from '#backend/services/passport/pixels.js';
import { addDays } from '#rules/common/dates.js';
import { passportLines } from '../permits.js';
import { seededRandom } from './random.js';

export const canDrawPassports = fs.existsSync('/usr/share/fonts/opentype/ocr-b/OCRB.otf');

/** A page is 125 mm by 88, drawn at ten pixels to the millimetre. */
const PAGE = { width: 1250, height: 880 };
const filled = (name) => (name ?? '').toUpperCase().replace(/[ -]/g, '<');

export const linesOf = (holder) =>
  passportLines({
    names: `${filled(holder.surname)}<<${filled(holder.given_names)}`,
    country: holder.nationality === 'DE' ? 'D' : countries.alpha2ToAlpha3(holder.nationality),
    number: holder.passport_number,
    born: holder.date_of_birth,
    expiry: holder.passport_expiry,
    personal: holder.personal,
  });

/** A JPEG of a flat page. `holder` has a traveller's six fields; `lines` replaces the two lines that they make. */
export function passportPage(holder, { hue = 200, lines = linesOf(holder) } = {}) {
  const waves = Array.from({ length: 40 }, (_, row) => `M0 ${row * 24} q156 -90 312 0 t312 0 t312 0 t312 0`);
  const details = Object.entries(holder).map(
    ([field, value], row) => `<text x="420" y="${170 + row * 70}" font-size="18">${field.replaceAll('_', ' ')}</text>
      <text x="420" y="${202 + row * 70}" font-size="30">${value ?? ''}</text>`,
  );
  const symbols = lines
    .split('\n')
    .flatMap((line, row) =>
      [...line].map(
        (symbol, at) => `<text x="${79 + at * 25.4}" y="${745 + row * 63}">&#${symbol.charCodeAt(0)};</text>`,
      ),
    );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE.width}" height="${PAGE.height}">
    <rect width="100%" height="100%" fill="hsl(${hue}, 45%, 88%)"/>
    <path d="${waves.join(' ')}" fill="none" stroke="hsl(${hue + 120}, 45%, 72%)" stroke-width="2"/>
    <rect x="60" y="170" width="310" height="410" fill="#bbb"/>
    <circle cx="215" cy="330" r="95" fill="#654"/><path d="M80 580 q135 -260 270 0" fill="#234"/>
    <g font-family="sans-serif" fill="#223">
      <text x="60" y="90" font-size="38">SPECIMEN PASSPORT · NOT VALID FOR ANY TRAVEL</text>${details.join('')}
    </g>
    <g font-family="OCR B" font-size="35" text-anchor="middle" fill="#181818">${symbols.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** A holder whose number and names may have any letter. */
export function madeUpHolder(seed) {
  const { between, oneOf, chance } = seededRandom(seed);
  const run = (symbols, least, most) => Array.from({ length: between(least, most + 1) }, () => oneOf(symbols)).join('');
  const [letters, digits] = ['ABCDEFGHIJKLMNOPQRSTUVWXYZ', '0123456789'];
  const number = chance(0.25) ? run(letters + digits, 9, 9) : run(letters, 0, 2) + run(digits, 7, 9);
  return {
    given_names: `${run(letters, 3, 8)} ${run(letters, 3, 8)}`,
    surname: run(letters, 2, 14),
    date_of_birth: addDays('1940-01-01', Math.floor(between(0, 31_000))),
    nationality: oneOf(['DE', 'IN', 'GB', 'NG', 'PH', 'EG', 'US', 'CN', 'BR', 'JO']),
    passport_number: number.slice(0, 9),
    passport_expiry: addDays('2027-01-01', Math.floor(between(0, 3650))),
    personal: chance(0.4) ? run(digits + 'ABZ', 6, 14) : '',
  };
}

/** How one photograph goes wrong. `fill` is the share of the frame's width that the page takes. */
export function someConditions(seed) {
  const { between, oneOf, chance } = seededRandom(seed + 1e6);
  return {
    degrees: oneOf([0, 0, 90, 180, 270]) + between(-15, 15),
    tilt: [between(-0.2, 0.2), between(-0.2, 0.2)],
    fill: between(0.5, 0.78),
    blur: between(0.3, 2),
    light: chance(0.25) ? between(0.2, 0.4) : between(0.6, 1.1),
    shade: between(0, 0.6),
    grain: between(0, 6),
    table: between(20, 230),
    width: chance(0.1) ? 4000 : oneOf([1100, 1600, 1600]),
    quality: Math.round(between(55, 92)),
    seed,
  };
}

/** A JPEG of `page` lying on a table: turned, seen at a slant, blurred, and with the edge of a shadow across it. */
export async function photograph(page, conditions) {
  const { degrees, tilt, fill, blur, light, shade, grain, table, width, quality, seed } = conditions;
  const { between } = seededRandom(seed);
  const { data, info } = await sharp(page).blur(blur).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const channels = [0, 1, 2].map((channel) => ({
    ...info,
    data: new Uint8Array(data.length / 3).map((_, at) => data[3 * at + channel]),
  }));
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const frame = Math.abs(cos) > Math.abs(sin) ? { width: 1600, height: 1200 } : { width: 1200, height: 1600 };
  const [edge, slope] = [between(0.2, 0.8) * frame.width, between(-1, 1)];
  const pixels = new Uint8ClampedArray(3 * frame.width * frame.height);
  for (let y = 0, at = 0; y < frame.height; y++) {
    for (let x = 0; x < frame.width; x++) {
      const right = (x - frame.width / 2) / (1600 * fill);
      const down = (y - frame.height / 2) / (1600 * fill);
      const zoom = info.width / (1 + tilt[0] * right + tilt[1] * down);
      const u = info.width / 2 + (right * cos + down * sin) * zoom;
      const v = info.height / 2 + (down * cos - right * sin) * zoom;
      const onPage = u >= 0 && v >= 0 && u < info.width && v < info.height;
      const shadow = Math.min(1, Math.max(0, (x - edge + slope * (y - frame.height / 2)) / 60));
      const speck = grain * (between(-1, 1) + between(-1, 1));
      for (const channel of channels) {
        pixels[at++] = (onPage ? brightnessAt(channel, u, v) : table) * light * (1 - shade * shadow) + speck;
      }
    }
  }
  return sharp(pixels, { raw: { ...frame, channels: 3 } })
    .resize(width, width, { fit: 'inside' })
    .jpeg({ quality })
    .toBuffer();
}

/** The `seed`th of an endless set of photographs, as `{holder, photo}`. */
export async function somePhotograph(seed) {
  const holder = madeUpHolder(seed);
  return {
    holder,
    photo: await photograph(await passportPage(holder, { hue: (seed * 47) % 360 }), someConditions(seed)),
  };
}
