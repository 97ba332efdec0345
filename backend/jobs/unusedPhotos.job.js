export { removeUnusedPhotos as run } from '../services/content/photos.js';

export const everySeconds = 60 * 60;
