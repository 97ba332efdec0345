import { countWork, listContent } from '../services/content/lists.js';
import { addPhoto, photoBytes } from '../services/content/photos.js';
import { createContent, findContent, removeContent, updateContent } from '../services/content/records.js';

export const handlersFor = (collection) => ({
  list: ({ query }) => listContent(collection, query),
  create: ({ body }) => createContent(collection, body),
  show: ({ params }) => findContent(collection, params.id),
  update: ({ params, body }) => updateContent(collection, params.id, body),
  remove: ({ params, query }) => removeContent(collection, params.id, query.version),
});

export const overview = () => countWork();
export const uploadPhoto = ({ file }) => addPhoto(file);

/** A photo never changes: another picture gets another id. */
export async function showPhoto({ params }, response) {
  const bytes = await photoBytes(params.id);
  response.set('Cache-Control', 'public, max-age=31536000, immutable').type('image/jpeg').send(bytes);
}
