import { randomUUID } from 'node:crypto';
import { PHOTO_PATH } from '#rules/content/fields.js';
import { inScope, query } from '#backend/database/queries.js';
import { invalid, notFound } from '#backend/utils/errors.js';
import { isPhoto } from '#backend/utils/isPhoto.js';

const LONGEST_SIDE = 1600;
const MAX_PIXELS = 210_000_000;

/** An upright JPEG. sharp writes no metadata unless asked to, so the camera's position is gone. */
async function redraw(bytes) {
  if (!(await isPhoto(bytes))) throw invalid({ photo: 'not_a_photo' });
  const { default: sharp } = await import('sharp');
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer()
    .catch(() => Promise.reject(invalid({ photo: 'unreadable_photo' })));
}

export async function addPhoto(file) {
  if (!file) throw invalid({ photo: 'required' });
  const id = randomUUID();
  await query('INSERT INTO photos (id, bytes) VALUES ($1, $2)', [id, await redraw(file.buffer)]);
  return { id, path: PHOTO_PATH + id };
}

export async function photoBytes(id) {
  const [photo] = await query('SELECT bytes FROM photos WHERE id = $1', [id]);
  if (!photo) throw notFound('photo');
  return photo.bytes;
}

export async function requirePhotos(paths) {
  const ids = [...new Set(paths)].map((path) => path.slice(PHOTO_PATH.length));
  const found = await query('SELECT id FROM photos WHERE id = ANY ($1::uuid[])', [ids]);
  if (found.length < ids.length) throw invalid({ photos: 'bad_photo' });
}

/** Spares photos under a week old, which an unsaved form may hold. The lock stops a place from adding one meanwhile. */
export const removeUnusedPhotos = () =>
  inScope('places', () =>
    query(
      `DELETE FROM photos WHERE created_at < now() - interval '7 days'
        AND NOT EXISTS (SELECT FROM places, unnest(places.photos) AS path WHERE path = $1 || photos.id::text)`,
      [PHOTO_PATH],
    ),
  );
