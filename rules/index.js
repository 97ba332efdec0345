// The functions that other programs rely on. The app and the server import each file directly.
export { openState } from './places/hours.js';
