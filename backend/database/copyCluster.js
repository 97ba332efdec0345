import fs from 'node:fs/promises';
import path from 'node:path';

const CONTROL_FILE = path.join('global', 'pg_control');
const LOG_FOLDER = 'pg_wal';

/** A file that has gone since it was listed was dropped, which the log also says. */
async function copyTree(from, to, except = []) {
  await fs.mkdir(to, { recursive: true, mode: 0o700 });
  const entries = await fs.readdir(from, { withFileTypes: true });
  for (const entry of entries.sort((a, b) => (a.name < b.name ? -1 : 1))) {
    const [source, target] = [path.join(from, entry.name), path.join(to, entry.name)];
    if (except.includes(source)) continue;
    const copying = entry.isDirectory()
      ? copyTree(source, target, except)
      : fs.copyFile(source, target, fs.constants.COPYFILE_FICLONE);
    await copying.catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/**
 * Copies a cluster that is being written to, as PostgreSQL's own base backup does: first the note of its last
 * checkpoint, then the data, and last the log. Opening the copy replays that log, as after a crash, which brings every
 * page to one moment. No checkpoint may run meanwhile, since it would discard the start of the log.
 */
export async function copyCluster(from, to) {
  const control = await fs.readFile(path.join(from, CONTROL_FILE));
  await copyTree(from, to, [path.join(from, LOG_FOLDER)]);
  await copyTree(path.join(from, LOG_FOLDER), path.join(to, LOG_FOLDER));
  await fs.writeFile(path.join(to, CONTROL_FILE), control);
}
