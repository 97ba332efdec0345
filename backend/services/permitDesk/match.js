import pLimit from 'p-limit';
import { MOST_PAGES } from '#rules/permit/desk.js';
import { pdfFault } from '#rules/permit/document.js';
import { applicationsWithPassports } from '#backend/models/permitQueue.model.js';
import { invalid } from '#backend/utils/errors.js';
import { recordLooks } from '../permitLooks.service.js';
import { matchText, passportCandidates } from './matching.js';

const READING_MS = 30_000;
const POOL = {
  filename: new URL('pdfText.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
};
// A file's time starts with its turn.
const inTurn = pLimit(1);

let pool;

async function readText(bytes) {
  const { Piscina } = await import('piscina');
  pool ??= new Piscina(POOL);
  return pool.run({ bytes, mostPages: MOST_PAGES }, { signal: AbortSignal.timeout(READING_MS) }).catch((error) => {
    if (error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY') return { left: 'unreadable' };
    throw error;
  });
}

/** Whose permit a PDF is. The file is not kept, and no application changes. */
export async function matchPdf(editor, bytes) {
  const fault = pdfFault(bytes);
  if (fault) throw invalid({ pdf: fault });
  const { text, left } = await inTurn(() => readText(bytes));
  if (left) return { left };
  const match = matchText(text, await applicationsWithPassports(passportCandidates(text)), editor);
  if (match.application) await recordLooks(editor, [match.application.id], 'viewed');
  return match;
}
