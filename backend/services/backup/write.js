import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { settings } from '#backend/config/settings.js';
import { copyEmbedded } from '#backend/database/connection.js';
import { OperatorError } from '#backend/utils/errors.js';
import { workFileName, workFolder, writeWhole } from '#backend/utils/workFiles.js';
import { dumpTables } from './dump.js';

/** The embedded database has one connection, which a backup would hold against every request. A copy has its own. */
async function dumpCopy(file, key) {
  const dataDir = path.join(workFolder(), workFileName('copy'));
  try {
    await copyEmbedded(dataDir).catch((error) => {
      if (!error.syscall) throw error;
      throw new OperatorError(`A running server needs room in DATA_DIR for a copy of its database (${error.code}).`);
    });
    await once(new Worker(new URL('./worker.js', import.meta.url), { workerData: { dataDir, file, key } }), 'exit');
  } finally {
    await fs.promises.rm(dataDir, { recursive: true, force: true });
  }
}

/** The file appears only once it is whole. `serving` says that this process answers requests meanwhile. */
export async function writeBackup(file, { serving } = {}) {
  if (fs.existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const key = settings.dataKey;
  const dump = async (draft) => {
    // Made at once, so that a folder that cannot be written to is refused before the long work.
    await fs.promises.writeFile(draft, '', { mode: 0o600 });
    await (serving ? dumpCopy : dumpTables)(draft, key);
  };
  await writeWhole(file, dump).catch((error) => {
    throw error.syscall ? new OperatorError(`${file} could not be written (${error.code}).`) : error;
  });
}
