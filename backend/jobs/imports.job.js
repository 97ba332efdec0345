import { IMPORT_SECTIONS } from '#rules/content/imports.js';
import { dropAbandonedPages, moveAllPages } from '../services/imports/staging.js';

export const everySeconds = 60;

/** Finishes what a server that stopped part-way through an import left. */
export async function run(signal) {
  for (const section of IMPORT_SECTIONS) await moveAllPages(section, signal);
  await dropAbandonedPages();
}
