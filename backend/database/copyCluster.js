import fs from 'node:fs/promises';
import path from 'node:path';
import { writeSteadily } from '../utils/writeSteadily.js';

const CONTROL_FILE = path.join('global', 'pg_control');
const LOG_FOLDER = 'pg_wal';
const SMALL_FILE_BYTES = 2 ** 20;

async function copyFile(from, to) {
  if ((await fs.stat(from)).size <= SMALL_FILE_BYTES) return fs.copyFile(from, to);
  const source = await fs.open(from);
  return writeSteadily(to, source.createReadStream({ highWaterMark: SMALL_FILE_BYTES })).finally(() => source.close());
}

/** A file that has gone since it was listed was dropped, which the log also says. */
async function copyTree(from, to, isWanted = () => true) {
  await fs.mkdir(to, { recursive: true, mode: 0o700 });
  for (const entry of (await fs.readdir(from, { withFileTypes: true })).filter(isWanted)) {
    const copy = entry.isDirectory() ? copyTree : copyFile;
    await copy(path.join(from, entry.name), path.join(to, entry.name)).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/**
 * Copies a cluster that is being written to, as PostgreSQL's own base backup does: first the note of its last
 * checkpoint, then the data, and last the log, up to the file that `currentLogFile()` names. Opening the copy replays
 * that log, as after a crash, which brings every page to one moment. No checkpoint may run meanwhile, since it would
 * discard the start of the log.
 */
export async function copyCluster(from, to, currentLogFile) {
  const control = await fs.readFile(path.join(from, CONTROL_FILE));
  await copyTree(from, to, ({ name }) => name !== LOG_FOLDER);
  const last = await currentLogFile();
  await copyTree(
    path.join(from, LOG_FOLDER),
    path.join(to, LOG_FOLDER),
    (entry) => entry.isDirectory() || entry.name <= last,
  );
  await fs.writeFile(path.join(to, CONTROL_FILE), control);
}
