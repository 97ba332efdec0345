// Files that are needed only while some work runs. Each name says which process made it, so that a later start can
// clear away what a killed process left.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { settings } from '../config/settings.js';

const WORK_FILE = /^visitor-companion-(upload|draft|copy)@(.*)@(\d+)@[\da-f-]{36}$/;
const DRAFT_ENDING = '.partial';

export const workFolder = () => (settings.usesDataDir ? settings.dataDir : os.tmpdir());
export const workFileName = (kind) => `visitor-companion-${kind}@${os.hostname()}@${process.pid}@${randomUUID()}`;

/** Has `write(draft)` make a file beside `file`, which takes that name only once it is whole. */
export async function writeWhole(file, write) {
  const draft = `${file}.${randomUUID()}${DRAFT_ENDING}`;
  const pointer = path.join(workFolder(), workFileName('draft'));
  await fs.writeFile(pointer, draft, { mode: 0o600, flush: true });
  try {
    await write(draft);
    await fs.rename(draft, file);
  } finally {
    await fs.rm(draft, { force: true }).finally(() => fs.rm(pointer));
  }
}

/** In a container, a new server gets the process id of the one before it. */
function hasEnded(pid) {
  try {
    return process.kill(pid, 0) && pid === process.pid;
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

async function remove(file, kind) {
  // Other users can write to the system's temporary folder.
  if ((await fs.lstat(file)).uid !== (process.getuid?.() ?? 0)) return;
  const draft = kind === 'draft' ? await fs.readFile(file, 'utf8') : '';
  if (draft.endsWith(DRAFT_ENDING)) await fs.rm(draft, { force: true });
  await fs.rm(file, { recursive: true });
}

/** Call it once the database is open: whoever holds the embedded one is alone in its folder. */
export async function clearAbandonedFiles() {
  for (const name of await fs.readdir(workFolder()).catch(() => [])) {
    const [, kind, host, pid] = WORK_FILE.exec(name) ?? [];
    const abandoned = kind && (!settings.databaseUrl || (host === os.hostname() && hasEnded(Number(pid))));
    // One that cannot be removed is no reason not to start. The next start tries again.
    if (abandoned) await remove(path.join(workFolder(), name), kind).catch(() => {});
  }
}
