import { addPhoto, photoBytes } from '../services/content/photos.js';

export const upload = ({ file }) => addPhoto(file);

/** A photo never changes: another picture gets another id. */
export async function show({ params }, response) {
  const bytes = await photoBytes(params.id);
  response.set('Cache-Control', 'public, max-age=31536000, immutable').type('image/jpeg').send(bytes);
}
