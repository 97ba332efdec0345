import fs from 'node:fs/promises';

const FLUSH_EVERY_BYTES = 2 ** 22;

/**
 * Writes `chunks` to a private file, flushing as it goes. Left to the system, a large file is flushed all at once, and
 * the embedded database's next commit, with every request behind it, waits for that.
 */
export async function writeSteadily(file, chunks) {
  const handle = await fs.open(file, 'w', 0o600);
  try {
    let unflushed = 0;
    for await (const chunk of chunks) {
      await handle.writeFile(chunk);
      unflushed += chunk.length;
      if (unflushed < FLUSH_EVERY_BYTES) continue;
      await handle.datasync();
      unflushed = 0;
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
}
