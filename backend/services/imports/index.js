// Every import goes one way: what the database holds is read, a worker compares the file with it, the pages of changes
// are staged, and one transaction switches them on. `kinds.js` says what differs from one kind of file to the next.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { inScope, query } from '#backend/database/queries.js';
import { ApiError, conflict } from '#backend/utils/errors.js';
import { nothingImported } from '#backend/utils/fileProblems.js';
import { validate } from '#backend/utils/validate.js';
import { newestTick } from '../sync/changes.js';
import { IMPORT_KINDS } from './kinds.js';
import { moveAllPages } from './staging.js';

const TRIES = 3;
const WORKER_MEGABYTES = 2048;

// Each import may need much memory.
const inTurn = pLimit(1);
const progressByName = new Map();

const collectionOf = (kind) => IMPORT_KINDS[kind].into ?? kind;

const tooLarge = (kind, limit) =>
  new ApiError(413, IMPORT_KINDS[kind].codes.tooLarge, `The file is larger than the limit of ${limit}.`);

async function readChanges(task, onProgress) {
  const { reader, codes, memory = WORKER_MEGABYTES } = IMPORT_KINDS[task.kind];
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: { reader, task },
    resourceLimits: { maxOldGenerationSizeMb: memory },
  });
  const { changes, refusal } = await new Promise((resolve, reject) => {
    worker.on('message', (message) => (message.progress ? onProgress(message.progress) : resolve(message)));
    worker.on('error', (error) =>
      reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge(task.kind, `${memory} MB of memory`) : error),
    );
    worker.on('exit', () => reject(new Error('A worker stopped without an answer.')));
  }).finally(() => worker.terminate());
  if (refusal)
    throw refusal.limit ? tooLarge(task.kind, refusal.limit) : nothingImported(codes.refused, refusal.errors);
  return changes;
}

/** Applies all of `changes`. Where somebody has written to the collection since `tick`, it applies none and gives false. */
export async function commitChanges({ kind, tick, changes, onProgress }) {
  const batch = randomUUID();
  const into = collectionOf(kind);
  try {
    for (const [number, { lastId, items }] of changes.pages.entries()) {
      onProgress?.({ stage: 'saving', percent: 90 + Math.floor((10 * number) / changes.pages.length) });
      const text = Buffer.from(items).toString();
      await query('INSERT INTO import_pages VALUES ($1, $2, $3, $4, $5)', [batch, number, into, lastId, text]);
      await nextTurn();
    }
    return await inScope(into, async () => {
      if ((await newestTick(into)) !== tick) return false;
      await IMPORT_KINDS[kind].switchOn({ ...changes, kind: into, batch });
      return true;
    });
  } finally {
    await query('DELETE FROM import_pages WHERE batch = $1 AND sync_tick IS NULL', [batch]);
  }
}

async function runImport({ dryRun, previewed, ...task }, onProgress) {
  const { kind } = task;
  for (let tries = 0; tries < TRIES; tries += 1) {
    onProgress({ stage: 'reading', percent: 0 });
    const tick = await newestTick(collectionOf(kind));
    const held = await IMPORT_KINDS[kind].held(task);
    const { report, ...changes } = await readChanges({ ...task, ...held, at: new Date() }, onProgress);
    if (previewed && previewed !== report.digest)
      throw conflict('preview_outdated', 'Nothing was imported, since the records changed after the preview.');
    const same = changes.pages.length === 0 && !changes.pack;
    if (dryRun || same || (await commitChanges({ kind, tick, changes, onProgress }))) {
      await moveAllPages(collectionOf(kind));
      return { dry_run: dryRun, ...report };
    }
  }
  throw conflict('import_overtaken', 'Nothing was imported, since editors kept changing these records. Try again.');
}

const progressKey = ({ kind, name }) => `${kind} ${name ?? ''}`;

/** `{stage, percent}` of this process's import of a `kind` and `name`. The stage is null where there is none. */
export const importProgress = (which) => progressByName.get(progressKey(which)) ?? { stage: null, percent: 0 };

/**
 * Imports the file at `path`, all or nothing, and gives the report. `dryRun` only reports. With `previewed`, an earlier
 * report's digest, it applies only what that report showed. The other options are those that the kind declares.
 */
export async function importFile({ kind, path, dryRun = false, previewed, onProgress, ...given }) {
  const { megabytes, options } = IMPORT_KINDS[kind];
  const task = { ...validate(options, given), kind, path, dryRun, previewed };
  if ((await fs.stat(path)).size > megabytes * 2 ** 20) throw tooLarge(kind, `${megabytes} MB`);
  function tell(progress) {
    progressByName.set(progressKey(task), progress);
    onProgress?.(progress);
  }
  tell({ stage: 'waiting', percent: 0 });
  return inTurn(() => runImport(task, tell)).finally(() => progressByName.delete(progressKey(task)));
}

/** Finishes or clears what a server that stopped part-way through an import left. */
export async function finishImports(signal) {
  for (const kind of Object.keys(IMPORT_KINDS)) await moveAllPages(kind, signal);
  await query("DELETE FROM import_pages WHERE sync_tick IS NULL AND created_at < now() - interval '1 day'");
}
