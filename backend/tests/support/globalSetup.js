export { prepareTemplate as default } from '#testing/scratchDatabase.js';
