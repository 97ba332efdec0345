import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

const WORKER_MEGABYTES = 2048;

/**
 * Runs the module at `url` off the server's thread, and resolves to its first message that is not `{progress}`.
 * `tooLarge(limit)` makes the error for work that runs out of memory.
 */
export function inWorker(url, workerData, { onProgress, tooLarge }) {
  const worker = new Worker(url, { workerData, resourceLimits: { maxOldGenerationSizeMb: WORKER_MEGABYTES } });
  return new Promise((resolve, reject) => {
    worker.on('message', (message) => (message.progress ? onProgress(message.progress) : resolve(message)));
    worker.on('error', (error) =>
      reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge(`${WORKER_MEGABYTES} MB of memory`) : error),
    );
    worker.on('exit', () => reject(new Error('A worker stopped without an answer.')));
  }).finally(() => worker.terminate());
}

/** Imports take turns, since each may need much memory. */
export const inTurn = pLimit(1);
