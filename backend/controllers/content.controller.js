import { countWork, listContent } from '../services/content/lists.js';
import { addPhoto, photoBytes } from '../services/content/photos.js';
import { createContent, findContent, removeContent, updateContent } from '../services/content/records.js';

export const handlersFor = (section) => ({
  list: ({ query }) => listContent(section, query),
  create: ({ body }) => createContent(section, body),
  show: ({ params }) => findContent(section, params.id),
  update: ({ params, body }) => updateContent(section, params.id, body),
  remove: ({ params, query }) => removeContent(section, params.id, query.version),
});

export const overview = () => countWork();
export const uploadPhoto = ({ file }) => addPhoto(file);

/** A photo never changes: another picture gets another id. */
export async function showPhoto({ params }, response) {
  const bytes = await photoBytes(params.id);
  response.set('Cache-Control', 'public, max-age=31536000, immutable').type('image/jpeg').send(bytes);
}
