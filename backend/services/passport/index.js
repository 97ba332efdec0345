import os from 'node:os';
import { qatarDate } from '#rules/common/dates.js';
import { PASSPORT_PHOTO, readLinePair } from '#rules/permit/passportLines.js';
import { ApiError } from '#backend/utils/errors.js';
import { isPhoto } from '#backend/utils/isPhoto.js';
import { defineLimit } from '../limits.service.js';

const readings = defineLimit('passport-readings', 60, 60);
const POOL = {
  filename: new URL('readPicture.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: os.availableParallelism() > 2 ? 2 : 1,
  maxQueue: 16,
  idleTimeout: 60_000,
};

const REFUSALS = {
  required: 'Send the picture as "photo".',
  not_a_photo: 'The file is not a JPEG, PNG or WebP picture.',
  unreadable_photo: 'The picture is damaged.',
  too_many_pixels: `The picture has more than ${PASSPORT_PHOTO.megapixels} megapixels.`,
  no_passport_found: "No passport's two machine-readable lines were found. Show the whole photo page.",
  lines_cut_off: 'The lines run off the edge of the picture. Show the whole photo page.',
  lines_too_small: 'The lines are too small to read. Move closer.',
  lines_too_dark: 'The lines are too dark to read. Use more light.',
  lines_unclear: 'The lines could not be read with certainty. Hold still, and avoid glare and fingers.',
};
const refusal = (code) => new ApiError(422, 'invalid', REFUSALS[code], { photo: code });

let pool;

async function requirePicture(bytes) {
  if (!bytes) throw refusal('required');
  if (!(await isPhoto(bytes))) throw refusal('not_a_photo');
  // On Linux, sharp must also be loaded here before a worker may load it.
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(refusal('unreadable_photo')));
  if (width * height > PASSPORT_PHOTO.megapixels * 1e6) throw refusal('too_many_pixels');
}

async function readInPool(bytes) {
  const { Piscina } = await import('piscina');
  pool ??= new Piscina(POOL);
  if (pool.queueSize >= POOL.maxQueue) {
    throw Object.assign(
      new ApiError(503, 'reader_busy', 'Too many passports are waiting to be read. Try again shortly.'),
      {
        retryAfter: 10,
      },
    );
  }
  return pool.run(bytes);
}

/** Nothing of the picture or of the answer is kept. */
export async function readPassport(userId, bytes) {
  await readings.spend(userId);
  await requirePicture(bytes);
  const { names, numbers, crop, refusal: code } = await readInPool(bytes);
  if (code) throw refusal(code);
  const { answers, unread, nameCut } = readLinePair(names, numbers, qatarDate(new Date()));
  if (!answers) throw refusal('lines_unclear');
  return {
    ...Object.fromEntries(unread.map((field) => [field, null])),
    ...answers,
    name_cut: nameCut,
    lines_picture: `data:image/jpeg;base64,${Buffer.from(crop).toString('base64')}`,
  };
}
